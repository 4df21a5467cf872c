import { useDiscardConfirmation } from '@/components/editor/use-discard-confirmation';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { useAction } from '@/components/feedback/use-action';
import { formatSaveResult } from '@/components/import/import-text';
import { listReviewedDrafts } from '@/components/import/reviewed-drafts';
import { useReviewPrivacy, type ReviewPrivacy } from '@/components/import/use-review-privacy';
import { showToast } from '@/components/ui/toast';
import { useWorkflow } from '@/hooks/use-workflow';
import type { SavedLeaf } from '@/workflows/import/save-import';
import type { ReviewedDraft } from '@/workflows/updates/plan-import';
import { undoUpdate } from '@/workflows/updates/undo-update';

interface ReviewActions {
  isSaving: boolean;
  privacy: ReviewPrivacy;
  /** Validates the form, calls `storeDrafts`, closes the review and reports the saved leaves. */
  saveDrafts(storeDrafts: (drafts: ReviewedDraft[]) => Promise<SavedLeaf[]>): void;
  /** Asks first when input would be lost. */
  closeReview(onBeforeClose?: () => Promise<void>): void;
}

export function useReviewActions(editor: LeafEditor, onClose: () => void): ReviewActions {
  const confirmDiscard = useDiscardConfirmation();
  const runUndo = useWorkflow(undoUpdate);
  const privacy = useReviewPrivacy(editor);

  const [startUndo] = useAction(async (imagePath: string) => {
    await runUndo(imagePath);
    showToast({ message: 'Update undone' });
  });

  function reportSave(leaves: SavedLeaf[]): void {
    const imagePath = leaves.find(({ isUpdate }) => isUpdate)?.undoImagePath;
    showToast({
      message: formatSaveResult(leaves),
      action: imagePath ? { label: 'Undo', onPress: () => startUndo(imagePath) } : undefined,
    });
  }

  const [saveDrafts, isSaving] = useAction(
    async (storeDrafts: (drafts: ReviewedDraft[]) => Promise<SavedLeaf[]>) => {
      if (!(await editor.validateForm())) return;
      const { isSensitive } = privacy;
      const leaves = await storeDrafts(
        listReviewedDrafts(editor).map((draft) => ({ ...draft, isSensitive })),
      );
      onClose();
      if (leaves.length > 0) reportSave(leaves);
    },
  );

  const [closeReview] = useAction(async (onBeforeClose?: () => Promise<void>) => {
    if (isSaving || (editor.hasChanges && !(await confirmDiscard()))) return;
    await onBeforeClose?.();
    onClose();
  });

  return { isSaving, privacy, saveDrafts, closeReview };
}
