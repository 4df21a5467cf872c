import { startupApi } from '@/store/api/startup-api';
import type { AppThunk } from '@/store/root-reducer';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';
import { refreshInputs } from '@/workflows/refresh-inputs';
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

export function handleGeofenceEntry(_leafId: string): AppThunk<Promise<void>> {
  return runHeadlessTask(refreshInputs);
}
