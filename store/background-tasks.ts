import pTimeout from 'p-timeout';

import { MINUTE_MS } from '@/domain/time/duration';
import { databaseApi } from '@/store/api/database-api';
import type { AppThunk } from '@/store/root-reducer';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';
import { refreshInputs } from '@/workflows/refresh-inputs';
import { presentNearbyReminder } from '@/workflows/reminders/nearby-reminders';
import { refreshPosition } from '@/workflows/reminders/position';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** A stalled input must not keep the outputs from being reconciled. */
export const HEADLESS_TASK_TIMEOUT_MS = 3 * MINUTE_MS;

/** The system may start the process for a task alone, and suspends it when the promise settles. */
function runHeadlessTask(
  task: (context: WorkflowContext) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { context, flushSettings }) => {
    const { logger } = context.services;
    try {
      await dispatch(databaseApi.endpoints.initializeStorage.initiate()).unwrap();
      const completion = pTimeout(task(context), { milliseconds: HEADLESS_TASK_TIMEOUT_MS });
      await logger.logRejection('runHeadlessTask', completion);
      await logger.logRejection('reconcileOutputs', reconcileOutputs(context));
    } finally {
      await flushSettings();
      await logger.flushEntries();
    }
  };
}

export function runBackgroundTasks(): AppThunk<Promise<void>> {
  return runHeadlessTask(refreshInputs);
}

export function handleGeofenceEntry(leafId: string): AppThunk<Promise<void>> {
  return runHeadlessTask(async (context) => {
    await presentNearbyReminder(context, leafId);
    // The device has moved, so other places may now be the nearest.
    await refreshPosition(context);
  });
}
