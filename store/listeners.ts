import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { databaseApi } from '@/store/api/database-api';
import { permissionApi } from '@/store/api/permission-api';
import { dataChanged } from '@/store/data-changed';
import type { AppDispatch, RootState } from '@/store/root-reducer';
import { settingsUpdated } from '@/store/settings-slice';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';
import type { WorkflowContext } from '@/workflows/workflow-context';

const selectStorageStatus = databaseApi.endpoints.initializeStorage.select();

export function createListeners(context: WorkflowContext): Middleware {
  const { startListening, middleware } = createListenerMiddleware<RootState, AppDispatch>();
  const { requestNotificationPermission, requestLocationPermission } = permissionApi.endpoints;

  startListening({
    predicate: (action, state, previous) =>
      dataChanged.match(action) ||
      // Cached summaries are redacted for the tier that fetched them.
      state.settings.isPro !== previous.settings.isPro,
    effect: (_action, { dispatch }) => {
      dispatch(databaseApi.util.invalidateTags(['Database']));
    },
  });

  startListening({
    matcher: isAnyOf(
      dataChanged,
      settingsUpdated,
      requestNotificationPermission.matchFulfilled,
      requestLocationPermission.matchFulfilled,
    ),
    effect: async (_action, { getState }) => {
      if (selectStorageStatus(getState()).isSuccess)
        await context.services.logger.logRejection('reconcileOutputs', reconcileOutputs(context));
    },
  });

  return middleware;
}
