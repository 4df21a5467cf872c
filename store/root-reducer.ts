import {
  combineReducers,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, type PersistState, type Storage } from 'redux-persist';

import type { Settings } from '@/domain/settings';
import { databaseApi } from '@/store/api/database-api';
import { deviceApi } from '@/store/api/device-api';
import { importQueueSlice } from '@/store/import-queue-slice';
import { sessionSlice } from '@/store/session-slice';
import { settingsSlice } from '@/store/settings-slice';
import type { ThunkExtra } from '@/store/thunk-extra';
import { timeSlice } from '@/store/time-slice';

/** A new setting needs only a default. Renaming or retyping one needs a version and a migration. */
const SETTINGS_VERSION = 1;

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
  storage: Storage,
): Reducer<RootState, UnknownAction, Pick<RootState, 'time'>> {
  // With a timeout, a slow read would rehydrate the defaults and overwrite the stored settings.
  const config = { key: 'settings', version: SETTINGS_VERSION, storage, timeout: 0 };
  return combineReducers({
    settings: persistReducer(config, settingsSlice.reducer),
    session: sessionSlice.reducer,
    time: timeSlice.reducer,
    importQueue: importQueueSlice.reducer,
    databaseApi: databaseApi.reducer,
    deviceApi: deviceApi.reducer,
  });
}
