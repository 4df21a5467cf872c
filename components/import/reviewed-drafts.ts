import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import {
  getEditedContent,
  listEditedContents,
  type EditorEntry,
} from '@/workflows/editing/editor-entry';
import type { ReviewedDraft } from '@/workflows/updates/plan-import';

export function getReviewedDraft(entry: EditorEntry): ReviewedDraft {
  return { ...entry.original, ...getEditedContent(entry), targetLeafId: entry.targetLeafId };
}

/** Saving confirms the uncertain fields of a single draft. A checklist may not have shown them. */
export function listReviewedDrafts({ entries, otherKindEntries }: LeafEditor): ReviewedDraft[] {
  const otherKindContents = listEditedContents(otherKindEntries);
  return entries
    .filter(({ isIncluded }) => isIncluded)
    .map((entry) => ({
      ...getReviewedDraft(entry),
      otherKindContents,
      ...(entries.length === 1 && { uncertainFields: [] }),
    }));
}
