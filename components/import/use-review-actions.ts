import { useState } from 'react';

import { useDiscardConfirmation } from '@/components/editor/use-discard-confirmation';
import type { LeafEditor } from '@/components/editor/use-leaf-editor';
import { useAction } from '@/components/feedback/use-action';
import { formatSaveResult } from '@/components/import/import-text';
import { listReviewedDrafts } from '@/components/import/reviewed-drafts';
import type { ImportSession } from '@/components/import/use-import-session';
import { showToast } from '@/components/ui/toast';
import type { Screenshot } from '@/domain/images/screenshot';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useWorkflow } from '@/hooks/use-workflow';
import { findSimilarEvent } from '@/workflows/import/find-similar-event';
import { discardImport } from '@/workflows/import/prepare-import';
import { saveImport, type ReviewedDraft, type SavedLeaf } from '@/workflows/import/save-import';
import { undoLeafUpdate } from '@/workflows/leaves/leaf-commands';

/** Without `targetLeafId`, both events are kept. */
export type SimilarEventChoice = Pick<ReviewedDraft, 'targetLeafId'>;

interface ReviewActions {
  isSaving: boolean;
  /** Set while the user is asked whether to update this event. */
  similarEvent: LeafSummary | null;
  dismissSimilarEvent(): void;
  saveDrafts(screenshot: Screenshot, choice?: SimilarEventChoice): void;
  /** Also excludes the screenshot from automatic import. */
  discardDrafts(screenshot: Screenshot): void;
  closeReview(): void;
}

export function useReviewActions(editor: LeafEditor, session: ImportSession): ReviewActions {
  const confirmDiscard = useDiscardConfirmation();
  const findEvent = useWorkflow(findSimilarEvent);
  const storeImport = useWorkflow(saveImport);
  const dismissImport = useWorkflow(discardImport);
  const undoUpdate = useWorkflow(undoLeafUpdate);
  const [similarEvent, setSimilarEvent] = useState<LeafSummary | null>(null);

  const [undoUpdates] = useAction(async (leaves: SavedLeaf[]) => {
    for (const { leafId } of leaves) await undoUpdate(leafId);
    showToast({ message: 'Update undone' });
  });

  function reportSave(leaves: SavedLeaf[]): void {
    const changedLeaves = leaves.filter(({ hasChanges }) => hasChanges);
    const undoAction = { label: 'Undo', onPress: () => undoUpdates(changedLeaves) };
    showToast({
      message: formatSaveResult(leaves),
      action: changedLeaves.length > 0 ? undoAction : undefined,
    });
  }

  const [saveDrafts, isSaving] = useAction(
    async (screenshot: Screenshot, choice?: SimilarEventChoice) => {
      if (!(await editor.validateForm())) return;
      const [firstDraft, ...laterDrafts] = listReviewedDrafts(editor.entries);
      const event = choice === undefined ? await findEvent(firstDraft) : null;
      if (event !== null) return setSimilarEvent(event);
      const result = await storeImport(screenshot, [{ ...firstDraft, ...choice }, ...laterDrafts]);
      if (result.status === 'duplicate') return session.openDuplicate(result.leafId);
      session.closeSession();
      reportSave(result.leaves);
    },
  );

  async function confirmClose(): Promise<boolean> {
    return !isSaving && (!editor.hasChanges || confirmDiscard());
  }

  const [discardDrafts] = useAction(async (screenshot: Screenshot) => {
    if (!(await confirmClose())) return;
    await dismissImport(screenshot);
    session.closeSession();
  });

  const [closeReview] = useAction(async () => {
    if (await confirmClose()) session.closeSession();
  });

  const dismissSimilarEvent = (): void => setSimilarEvent(null);
  return { isSaving, similarEvent, dismissSimilarEvent, saveDrafts, discardDrafts, closeReview };
}
