import { hasLeafTransition } from '@/database/leaf-repository';
import type { AppStatus } from '@/services/app-state';
import { databaseApi } from '@/store/api/database-api';
import { deviceApi } from '@/store/api/device-api';
import type { AppThunk } from '@/store/root-reducer';
import { appStatusChanged } from '@/store/session-slice';
import { timeUpdated } from '@/store/time-slice';
import { eraseDeletedData } from '@/workflows/erase-deleted-data';
import { finalizeExpiredDeletions } from '@/workflows/leaves/delete-leaf';
import { hasOrderTransition } from '@/workflows/leaves/leaf-queries';
import { refreshInputs, subscribeToInputs } from '@/workflows/refresh-inputs';
import { getTimeContext } from '@/workflows/workflow-context';

function handleClockTick(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { context }) => {
    const previousTime = getState().time;
    const time = getTimeContext(context);
    dispatch(timeUpdated(time));
    const isCacheStale =
      time.now < previousTime.now ||
      time.timeZone !== previousTime.timeZone ||
      hasOrderTransition(context, previousTime.now, time.now) ||
      (await hasLeafTransition(context.database, previousTime.now, time.now));
    if (isCacheStale) dispatch(databaseApi.util.invalidateTags(['Database']));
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
