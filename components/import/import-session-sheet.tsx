import type { ReactNode } from 'react';

import { useLeafEditor } from '@/components/editor/use-leaf-editor';
import { BulkSummaryView } from '@/components/import/bulk-summary-view';
import { ImportFailureView } from '@/components/import/import-failure-view';
import { ImportProgressView } from '@/components/import/import-progress-view';
import { ReviewFooter } from '@/components/import/review-footer';
import { ReviewView } from '@/components/import/review-view';
import { SimilarEventSheet } from '@/components/import/similar-event-sheet';
import { useImportSession } from '@/components/import/use-import-session';
import { useReviewActions } from '@/components/import/use-review-actions';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Sheet } from '@/components/ui/sheet';
import type { QueuedImport } from '@/store/import-queue-slice';

/** Every stage renders in the same sheet, which resizes instead of closing and opening again. */
export function ImportSessionSheet({ request }: { request: QueuedImport }): ReactNode {
  const editor = useLeafEditor();
  const session = useImportSession(request, editor.loadDrafts);
  const review = useReviewActions(editor, session);
  const { state } = session;
  const isBulkRunning = state.stage === 'bulk';
  const handleClose = isBulkRunning ? session.stopBulkImport : review.closeReview;

  function renderContent(): ReactNode {
    switch (state.stage) {
      case 'review':
        return <ReviewView editor={editor} screenshot={state.screenshot} />;
      case 'summary':
        return <BulkSummaryView summary={state.summary} />;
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
    if (state.stage === 'summary')
      return <PrimaryButton label="Done" onPress={session.closeSession} />;
    if (state.stage !== 'review') return null;
    return (
      <ReviewFooter
        editor={editor}
        isSaving={review.isSaving}
        onSave={() => review.saveDrafts(state.screenshot)}
        onDiscard={() => review.discardDrafts(state.screenshot)}
      />
    );
  }

  return (
    <>
      <Sheet
        isOpen={state.stage !== 'starting'}
        canDragToClose={!isBulkRunning && !editor.hasChanges && !review.isSaving}
        footer={renderFooter()}
        onClose={handleClose}
      >
        {renderContent()}
      </Sheet>
      {state.stage === 'review' && review.similarEvent && (
        <SimilarEventSheet
          event={review.similarEvent}
          onChoose={(choice) => review.saveDrafts(state.screenshot, choice)}
          onClose={review.dismissSimilarEvent}
        />
      )}
    </>
  );
}
