import type { Screenshot } from '@/domain/images/screenshot';
import { leafContentSchema, type Draft, type LeafContent } from '@/domain/leaves/draft';
import { leafSchema, type Leaf } from '@/domain/leaves/leaf';
import { computeLeafSchedule, NO_SCHEDULE } from '@/domain/leaves/lifecycle';
import { detectVisibleLabel } from '@/domain/secrets/leaf-privacy';
import { isCancellation } from '@/domain/updates/notice';
import { PLAN_KINDS } from '@/domain/updates/plan-fields';
import { createRevision, type Revision } from '@/domain/updates/revision';

interface LeafOrigin {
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

function createRevisions(draft: Draft, { screenshot, editedFields, now }: LeafOrigin): Revision[] {
  const { notice, sentAt, continuedImagePaths } = draft;
  if (!notice && !sentAt && !continuedImagePaths && editedFields.length === 0) return [];
  const { imagePath, capturedAt: statedAt } = screenshot;
  const content = getDraftContent(draft, imagePath);
  const capture = createRevision({
    imagePath,
    statedAt,
    sentAt,
    content,
    notice,
    continuedImagePaths,
  });
  if (editedFields.length === 0) return [capture];
  return [
    capture,
    createRevision({ isEdit: true, imagePath, statedAt: now, content, fieldNames: editedFields }),
  ];
}

/** A cancellation that was read as a note stays active, because it is not the plan itself. */
export function isCancelledDraft({ kind, notice }: Draft): boolean {
  return PLAN_KINDS.includes(kind) && !!notice && isCancellation(notice);
}

/** `draft.isSensitive` is final, because the user can choose "Not private" during review. */
export function createLeaf(draft: Draft, origin: LeafOrigin): Leaf {
  const { id, screenshot, rawText, editedFields, now } = origin;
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
    revisions: createRevisions(draft, origin),
    cancelledAt: isCancelledDraft(draft) ? Math.min(screenshot.capturedAt, now) : null,
  });
  return { ...leaf, ...computeLeafSchedule(leaf) };
}
