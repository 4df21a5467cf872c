import {
  combineReducers,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';

import { databaseApi } from '@/store/api/database-api';
import { deviceApi } from '@/store/api/device-api';
import { sessionSlice } from '@/store/session-slice';
import { settingsSlice } from '@/store/settings-slice';
import type { ThunkExtra } from '@/store/thunk-extra';
import { timeSlice } from '@/store/time-slice';

/** A new setting needs only a default. Renaming or retyping one needs a version and a migration. */
const SETTINGS_VERSION = 1;

const reducers = {
  settings: settingsSlice.reducer,
  session: sessionSlice.reducer,
  time: timeSlice.reducer,
  databaseApi: databaseApi.reducer,
  deviceApi: deviceApi.reducer,
};

export type RootState = { [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]> };
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export function createRootReducer(storage: Storage): Reducer<RootState> {
  // With a timeout, a slow read would rehydrate the defaults and overwrite the stored settings.
  const config = { key: 'settings', version: SETTINGS_VERSION, storage, timeout: 0 };
  const settings = persistReducer(config, reducers.settings) as Reducer<RootState['settings']>;
  return combineReducers({ ...reducers, settings });
}
