import { hasFreeAccessEnded } from '@/database/leaf-repository';
import type { AppStatus } from '@/services/app-state';
import { deviceApi } from '@/store/api/device-api';
import { leafApi } from '@/store/api/leaf-api';
import type { AppThunk } from '@/store/root-reducer';
import { appStatusChanged } from '@/store/session-slice';
import { timeUpdated } from '@/store/time-slice';
import { eraseDeletedData } from '@/workflows/erase-deleted-data';
import { finalizeExpiredDeletions } from '@/workflows/leaves/delete-leaf';
import { listActiveSummaries } from '@/workflows/leaves/leaf-queries';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';
import { refreshInputs, subscribeToInputs } from '@/workflows/refresh-inputs';
import { getTimeContext } from '@/workflows/workflow-context';

const selectActiveLeaves = leafApi.endpoints.listActiveLeaves.select();

function handleClockTick(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { context }) => {
    const previousTime = getState().time;
    const time = getTimeContext(context);
    dispatch(timeUpdated(time));
    const hasDataChanged =
      time.now < previousTime.now ||
      time.timeZone !== previousTime.timeZone ||
      time.locale !== previousTime.locale ||
      (await listActiveSummaries(context)) !== selectActiveLeaves(getState()).data ||
      (await hasFreeAccessEnded(context.database, previousTime.now, time.now));
    if (hasDataChanged) context.notifyDataChanged();
    else if (time.now >= context.state.nextReconcileAt) await reconcileOutputs(context);
    await finalizeExpiredDeletions(context);
  };
}

function handleAppStatus(status: AppStatus): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { context, flushSettings }) => {
    dispatch(appStatusChanged(status));
    if (status === 'background') {
      void context.services.logger.logRejection('eraseDeletedData', eraseDeletedData(context));
    }
    // Timers stop in the background, where the system may end the process.
    if (status !== 'active') return flushSettings();
    context.notifyDataChanged();
    dispatch(deviceApi.util.invalidateTags(['Device']));
    await refreshInputs(context);
  };
}

/** Call this once storage is initialised. Returns a function that removes the listeners. */
export function subscribeToDevice(): AppThunk<() => void> {
  return (dispatch, _getState, { context }) => {
    const { appState, clock, logger } = context.services;
    const removers = [
      clock.addTickListener(
        () => void logger.logRejection('handleClockTick', dispatch(handleClockTick())),
      ),
      appState.addStatusListener((status) => void dispatch(handleAppStatus(status))),
      subscribeToInputs(context),
    ];
    void dispatch(handleAppStatus(appState.getStatus()));
    return () => removers.forEach((removeListener) => removeListener());
  };
}
