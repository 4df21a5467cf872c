import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { serializeError, type SerializedAppError } from '@/domain/app-error';
import type { ThunkExtra } from '@/store/thunk-extra';
import type { WorkflowContext } from '@/workflows/workflow-context';

type QueryFn<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: SerializedAppError }>;

/** Adapts a workflow to an RTK Query `queryFn`. The workflow must not resolve to undefined. */
export function createQueryFn<Result, Argument = void>(
  workflow: (context: WorkflowContext, argument: Argument, signal: AbortSignal) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, api) => {
    const { context, waitForSettings } = api.extra as ThunkExtra;
    try {
      await waitForSettings();
      // Immer visits every nested value of an object that is not frozen.
      return { data: Object.freeze(await workflow(context, argument, api.signal)) };
    } catch (error) {
      context.services.logger.logError('runQuery', error);
      return { error: serializeError(error) };
    }
  };
}
