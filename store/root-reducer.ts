import {
  combineReducers,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { PersistState } from 'redux-persist';

import type { Settings } from '@/domain/settings';
import { databaseApi } from '@/store/api/database-api';
import { deviceApi } from '@/store/api/device-api';
import { importQueueSlice } from '@/store/import-queue-slice';
import { sessionSlice } from '@/store/session-slice';
import type { ThunkExtra } from '@/store/thunk-extra';
import { timeSlice } from '@/store/time-slice';

export interface RootState {
  settings: Settings & { _persist: PersistState };
  session: ReturnType<typeof sessionSlice.reducer>;
  time: ReturnType<typeof timeSlice.reducer>;
  importQueue: ReturnType<typeof importQueueSlice.reducer>;
  databaseApi: ReturnType<typeof databaseApi.reducer>;
  deviceApi: ReturnType<typeof deviceApi.reducer>;
}
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export function createRootReducer(
  settingsReducer: Reducer<RootState['settings']>,
): Reducer<RootState, UnknownAction, Pick<RootState, 'time'>> {
  return combineReducers({
    settings: settingsReducer,
    session: sessionSlice.reducer,
    time: timeSlice.reducer,
    importQueue: importQueueSlice.reducer,
    databaseApi: databaseApi.reducer,
    deviceApi: deviceApi.reducer,
  });
}
