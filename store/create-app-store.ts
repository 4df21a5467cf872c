import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { createDatabase } from '@/database/database';
import type { Services } from '@/services/services';
import { databaseApi } from '@/store/api/database-api';
import { deviceApi } from '@/store/api/device-api';
import { createListeners } from '@/store/listeners';
import { createRootReducer, type AppDispatch, type RootState } from '@/store/root-reducer';
import { leafUnlocked } from '@/store/session-slice';
import { settingsUpdated } from '@/store/settings-slice';
import type { ThunkExtra } from '@/store/thunk-extra';
import { timeUpdated } from '@/store/time-slice';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** One store serves the screens and the background tasks of a process. */
export function createAppStore(services: Services): AppStore {
  const context: WorkflowContext = {
    services,
    database: createDatabase(services.sqlConnection, services.logger),
    deletedLeaves: new Map(),
    getSettings: () => store.getState().settings,
    updateSettings: (changes) => store.dispatch(settingsUpdated(changes)),
    getUnlockedLeafIds: () => store.getState().session.unlockedLeafIds,
    markLeafUnlocked: (leafId) => store.dispatch(leafUnlocked(leafId)),
    notifyDataChanged: () => {
      store.dispatch(databaseApi.util.invalidateTags(['Database']));
      store.dispatch(timeUpdated(getTimeContext(context)));
    },
  };
  const extraArgument: ThunkExtra = { context, waitForSettings: () => rehydration };

  const store: AppStore = configureStore({
    reducer: createRootReducer(services.settingsStorage),
    preloadedState: { time: getTimeContext(context) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk every cached leaf on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(context))
        .concat(databaseApi.middleware, deviceApi.middleware),
  });
  const rehydration = new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}
