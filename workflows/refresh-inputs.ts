import { refreshEntitlement, subscribeToPurchases } from '@/workflows/billing';
import { importNewScreenshots } from '@/workflows/import/auto-import';
import { runBulkImport } from '@/workflows/import/bulk-import';
import { retryFailedRecognitions } from '@/workflows/import/retry-recognition';
import { refreshPosition } from '@/workflows/reminders/position';
import {
  scanWatchedDirectory,
  subscribeToWatchedDirectory,
} from '@/workflows/system/directory-import';
import { subscribeToWatchReports } from '@/workflows/system/watch-reports';
import { startSubscriptions } from '@/workflows/task-runner';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Each listens while the app runs, and returns a function that stops it. */
const SUBSCRIPTIONS: ((context: WorkflowContext) => () => void)[] = [
  subscribeToPurchases,
  subscribeToWatchedDirectory,
  subscribeToWatchReports,
];

/** Reads what may have changed outside the app: at launch, on foreground and periodically. */
export async function refreshInputs(context: WorkflowContext): Promise<void> {
  const { logger } = context.services;
  await Promise.all([
    logger.logRejection('importNewScreenshots', importNewScreenshots(context)),
    logger.logRejection('retryFailedRecognitions', retryFailedRecognitions(context)),
    logger.logRejection('runBulkImport', runBulkImport(context)),
    refreshEntitlement(context),
    logger.logRejection('refreshPosition', refreshPosition(context)),
    logger.logRejection('scanWatchedDirectory', scanWatchedDirectory(context)),
  ]);
}

export function subscribeToInputs(context: WorkflowContext): () => void {
  return startSubscriptions(context.services.logger, SUBSCRIPTIONS, context);
}
