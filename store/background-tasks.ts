import { startupApi } from '@/store/api/startup-api';
import type { AppThunk } from '@/store/root-reducer';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';
import { refreshInputs } from '@/workflows/refresh-inputs';
import { presentNearbyReminder } from '@/workflows/reminders/nearby-reminders';
import { refreshPosition } from '@/workflows/reminders/position';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** The system may start the process for a task alone, and suspends it when the promise settles. */
function runHeadlessTask(
  task: (context: WorkflowContext) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { context }) => {
    await dispatch(startupApi.endpoints.initializeStorage.initiate()).unwrap();
    await task(context);
    await reconcileOutputs(context);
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
