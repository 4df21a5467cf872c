import type { Screenshot } from '@/domain/images/screenshot';
import { leafContentSchema, type Draft, type LeafContent } from '@/domain/leaves/draft';
import { leafSchema, type Leaf } from '@/domain/leaves/leaf';
import { computeLeafSchedule, NO_SCHEDULE } from '@/domain/leaves/lifecycle';
import { detectVisibleLabel } from '@/domain/secrets/leaf-privacy';

export interface LeafOrigin {
  id: string;
  screenshot: Pick<Screenshot, 'imagePath' | 'thumbnailPath' | 'capturedAt'> &
    Partial<Pick<Screenshot, 'barcodes'>>;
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

/** `draft.isSensitive` is final, because the user can choose "Not private" during review. */
export function createLeaf(
  draft: Draft,
  { id, screenshot, rawText, editedFields, now }: LeafOrigin,
): Leaf {
  const recognizedText = [rawText, ...(screenshot.barcodes ?? [])].join('\n');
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
    isSensitive: draft.isSensitive,
    visibleLabel: draft.isSensitive ? detectVisibleLabel(draft, recognizedText) : null,
    editedFields,
    otherKindContents: draft.otherKindContents,
    fieldCapturedAt: {},
    lastUpdate: null,
  });
  return { ...leaf, ...computeLeafSchedule(leaf) };
}
