import { configureStore, type Store } from '@reduxjs/toolkit';

import { createDatabase } from '@/database/database';
import type { Services } from '@/services/services';
import { databaseApi } from '@/store/api/database-api';
import { deviceApi } from '@/store/api/device-api';
import { dataChanged } from '@/store/data-changed';
import { createListeners } from '@/store/listeners';
import { createRootReducer, type AppDispatch, type RootState } from '@/store/root-reducer';
import { leafUnlocked } from '@/store/session-slice';
import { createSettingsPersistence } from '@/store/settings-persistence';
import { settingsUpdated } from '@/store/settings-slice';
import type { ThunkExtra } from '@/store/thunk-extra';
import { createProcessState } from '@/workflows/process-state';
import { getTimeContext, type WorkflowContext } from '@/workflows/workflow-context';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** One store serves the screens and the background tasks of a process. */
export function createAppStore(services: Services): AppStore {
  const context: WorkflowContext = {
    services,
    database: createDatabase(services.sqlConnection, services.logger),
    state: createProcessState(),
    getSettings: () => store.getState().settings,
    updateSettings: (changes) => store.dispatch(settingsUpdated(changes)),
    getUnlockedLeafIds: () => store.getState().session.unlockedLeafIds,
    markLeafUnlocked: (leafId) => store.dispatch(leafUnlocked(leafId)),
    notifyDataChanged: () => store.dispatch(dataChanged(getTimeContext(context))),
  };
  const {
    reducer: settingsReducer,
    loadSettings,
    flushSettings,
  } = createSettingsPersistence(services);
  const extraArgument: ThunkExtra = {
    context,
    waitForSettings: () => loadSettings(store),
    flushSettings,
  };

  const store: AppStore = configureStore({
    reducer: createRootReducer(settingsReducer),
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
  return store;
}
