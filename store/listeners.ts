import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { databaseApi } from '@/store/api/database-api';
import { permissionApi } from '@/store/api/permission-api';
import { startupApi } from '@/store/api/startup-api';
import type { AppDispatch, RootState } from '@/store/root-reducer';
import { settingsUpdated } from '@/store/settings-slice';
import { timeUpdated } from '@/store/time-slice';
import { reconcileOutputs } from '@/workflows/reconcile-outputs';
import type { WorkflowContext } from '@/workflows/workflow-context';

const selectStorageStatus = startupApi.endpoints.initializeStorage.select();

export function createListeners(context: WorkflowContext): Middleware {
  const { startListening, middleware } = createListenerMiddleware<RootState, AppDispatch>();
  const { requestNotificationPermission, requestLocationPermission } = permissionApi.endpoints;

  startListening({
    // Each write, clock tick and foreground dispatches `timeUpdated`.
    matcher: isAnyOf(
      timeUpdated,
      settingsUpdated,
      requestNotificationPermission.matchFulfilled,
      requestLocationPermission.matchFulfilled,
    ),
    effect: async (_action, { getState }) => {
      if (selectStorageStatus(getState()).isSuccess)
        await context.services.logger.logRejection('reconcileOutputs', reconcileOutputs(context));
    },
  });

  startListening({
    // Cached summaries are redacted for the tier that fetched them.
    predicate: (_action, state, previous) => state.settings.isPro !== previous.settings.isPro,
    effect: (_action, { dispatch }) => {
      dispatch(databaseApi.util.invalidateTags(['Database']));
    },
  });

  return middleware;
}
