import { refreshEntitlement, subscribeToPurchases } from '@/workflows/billing';
import { importNewScreenshots } from '@/workflows/import/auto-import';
import { refreshPosition } from '@/workflows/reminders/position';
import {
  scanWatchedDirectory,
  subscribeToWatchedDirectory,
} from '@/workflows/system/directory-import';
import { subscribeToWatchReports } from '@/workflows/system/watch-reports';
import { settleTasks, startSubscriptions } from '@/workflows/task-runner';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Each reads one thing that may have changed outside the app. */
const REFRESH_TASKS: ((context: WorkflowContext) => Promise<void>)[] = [
  importNewScreenshots,
  refreshEntitlement,
  refreshPosition,
  scanWatchedDirectory,
];

/** Each listens while the app runs, and returns a function that stops it. */
const SUBSCRIPTIONS: ((context: WorkflowContext) => () => void)[] = [
  subscribeToPurchases,
  subscribeToWatchedDirectory,
  subscribeToWatchReports,
];

/** Runs at launch, on foreground and in the periodic background task. */
export function refreshInputs(context: WorkflowContext): Promise<void> {
  return settleTasks(REFRESH_TASKS.map(async (refresh) => refresh(context)));
}

export function subscribeToInputs(context: WorkflowContext): () => void {
  return startSubscriptions(SUBSCRIPTIONS, context);
}
