import type { Screenshot } from '@/domain/images/screenshot';
import { leafContentSchema, type Draft, type LeafContent } from '@/domain/leaves/draft';
import { leafSchema, type Leaf } from '@/domain/leaves/leaf';
import { isSensitiveContent } from '@/domain/leaves/leaf-edit';
import { computeLeafSchedule, NO_SCHEDULE } from '@/domain/leaves/lifecycle';

export interface LeafOrigin {
  id: string;
  screenshot: Pick<Screenshot, 'imagePath' | 'thumbnailPath' | 'capturedAt'>;
  rawText: string;
  /** What the user changed while reviewing the draft. */
  editedFields: string[];
  now: number;
}

/** Returns the editable part of a draft. A ticket's image becomes its `ticketImagePath`. */
export function getDraftContent(draft: Draft, imagePath: string): LeafContent {
  const content = leafContentSchema.parse(draft);
  if (!draft.isTicket) return content;
  return leafContentSchema.parse({
    ...content,
    fields: { ...content.fields, ticketImagePath: imagePath },
  });
}

export function createLeaf(
  draft: Draft,
  { id, screenshot, rawText, editedFields, now }: LeafOrigin,
): Leaf {
  const leaf = leafSchema.parse({
    ...NO_SCHEDULE,
    ...getDraftContent(draft, screenshot.imagePath),
    id,
    rawText,
    branchId: null,
    tripGroupId: null,
    imagePath: screenshot.imagePath,
    thumbnailPath: screenshot.thumbnailPath,
    capturedAt: screenshot.capturedAt,
    importedAt: now,
    lastImportedAt: now,
    lastOpenedAt: now,
    manuallyArchivedAt: null,
    restoredAt: null,
    isSensitive: draft.isSensitive || isSensitiveContent(draft),
    visibleLabel: null,
    editedFields,
    fieldCapturedAt: {},
    lastUpdate: null,
  });
  return { ...leaf, ...computeLeafSchedule(leaf) };
}
