import { countCompletedActions } from '@/database/user-action-repository';
import { DAY_MS } from '@/domain/time/duration';
import type { WorkflowContext } from '@/workflows/workflow-context';

const MIN_ACTION_COUNT = 8;
const PROMPT_INTERVAL_MS = 120 * DAY_MS;

async function requestReview(context: WorkflowContext): Promise<void> {
  const { appState, clock, storeReview } = context.services;
  if ((await countCompletedActions(context.database)) < MIN_ACTION_COUNT) return;
  const now = clock.getTime();
  const { lastReviewPromptAt } = context.getSettings();
  if (lastReviewPromptAt !== null && now - lastReviewPromptAt < PROMPT_INTERVAL_MS) return;
  // The system's prompt needs a foreground scene.
  if (appState.getStatus() !== 'active') return;
  context.updateSettings({ lastReviewPromptAt: now });
  await storeReview.requestReview();
}

/** Call this after a completed action. It never rejects, so it cannot fail that action. */
export async function requestReviewIfDue(context: WorkflowContext): Promise<void> {
  await context.services.logger.logRejection('requestReview', requestReview(context));
}
