import type { ReactNode } from 'react';

import { useLeafEditor } from '@/components/editor/use-leaf-editor';
import { ImportFailureView } from '@/components/import/import-failure-view';
import { ImportProgressView } from '@/components/import/import-progress-view';
import { PrivacyNotice } from '@/components/import/privacy-notice';
import { ReviewFooter } from '@/components/import/review-footer';
import { ReviewView } from '@/components/import/review-view';
import { useImportSession } from '@/components/import/use-import-session';
import { useReviewActions } from '@/components/import/use-review-actions';
import { Sheet } from '@/components/ui/sheet';
import type { Screenshot } from '@/domain/images/screenshot';
import { useWorkflow } from '@/hooks/use-workflow';
import type { QueuedImport } from '@/store/import-queue-slice';
import { discardImport } from '@/workflows/import/prepare-import';
import { saveImport, type SavedLeaf } from '@/workflows/import/save-import';
import type { ReviewedDraft } from '@/workflows/updates/plan-import';

/** Every stage renders in the same sheet, which resizes instead of closing and opening again. */
export function ImportSessionSheet({ request }: { request: QueuedImport }): ReactNode {
  const editor = useLeafEditor();
  const session = useImportSession(request, editor.loadDrafts);
  const review = useReviewActions(editor, session.closeSession);
  const storeImport = useWorkflow(saveImport);
  const dismissImport = useWorkflow(discardImport);
  const { state } = session;
  const handleClose = (): void => review.closeReview();

  async function storeDrafts(
    screenshot: Screenshot,
    [firstDraft, ...otherDrafts]: ReviewedDraft[],
    candidateIds?: string[],
  ): Promise<SavedLeaf[]> {
    // The other drafts search again, because saving the first can change their candidates.
    const result = await storeImport(screenshot, [{ ...firstDraft, candidateIds }, ...otherDrafts]);
    if (result.status === 'saved') return result.leaves;
    session.openDuplicate(result.leafId);
    return [];
  }

  function renderContent(): ReactNode {
    switch (state.stage) {
      case 'review':
        return (
          <ReviewView editor={editor} screenshot={state.screenshot}>
            <PrivacyNotice privacy={review.privacy} screenshot={state.screenshot} />
          </ReviewView>
        );
      case 'failed':
        return <ImportFailureView code={state.code} session={session} />;
      case 'starting':
      case 'locating':
        return <ImportProgressView progress={null} onCancel={handleClose} />;
      default:
        return <ImportProgressView progress={state} onCancel={handleClose} />;
    }
  }

  function renderFooter(): ReactNode {
    if (state.stage !== 'review') return null;
    return (
      <ReviewFooter
        editor={editor}
        screenshot={state.screenshot}
        isSaving={review.isSaving}
        onSave={(candidateIds) =>
          review.saveDrafts((drafts) => storeDrafts(state.screenshot, drafts, candidateIds))
        }
        onDiscard={() => review.closeReview(() => dismissImport(state.screenshot))}
      />
    );
  }

  return (
    <Sheet
      isOpen={state.stage !== 'starting'}
      canDragToClose={!editor.hasChanges && !review.isSaving}
      footer={renderFooter()}
      onClose={handleClose}
    >
      {renderContent()}
    </Sheet>
  );
}
