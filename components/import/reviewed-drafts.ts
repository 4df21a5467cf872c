import { readFormContent } from '@/components/editor/leaf-form';
import type { EditorEntry } from '@/components/editor/use-leaf-editor';
import { listChangedFields } from '@/domain/leaves/leaf-edit';
import { hasNewSecret } from '@/domain/secrets/leaf-secrets';
import type { ReviewedDraft } from '@/workflows/import/save-import';

export function getReviewedDraft({ original, values }: EditorEntry): ReviewedDraft {
  const edited = readFormContent(original, values);
  return {
    ...original,
    ...edited,
    isSensitive: original.isSensitive || hasNewSecret(edited, original, ''),
    editedFields: listChangedFields({ original, edited }),
  };
}

/** Saving confirms the uncertain fields of a single draft. Those of a leg may not have been seen. */
export function listReviewedDrafts(entries: EditorEntry[]): ReviewedDraft[] {
  const drafts = entries.filter(({ isIncluded }) => isIncluded).map(getReviewedDraft);
  return entries.length === 1 ? [{ ...drafts[0], uncertainFields: [] }] : drafts;
}
