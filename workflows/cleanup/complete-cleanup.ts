import { insertUserAction } from '@/database/user-action-repository';
import { requestReviewIfDue } from '@/workflows/review-prompt';
import { commitChanges, type WorkflowContext } from '@/workflows/workflow-context';

/** Records a finished cleanup. It never rejects, so it cannot fail that cleanup. */
export async function completeCleanup(context: WorkflowContext): Promise<void> {
  context.updateSettings({ lastCleanupAt: context.services.clock.getTime() });
  await context.services.logger.logRejection(
    'insertUserAction',
    commitChanges(context, (transaction, performedAt) =>
      insertUserAction(transaction, { type: 'cleanup', leaf: null, performedAt }),
    ),
  );
  await requestReviewIfDue(context);
}
