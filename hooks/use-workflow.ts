import { useCallback } from 'react';

import { useAppDispatch } from '@/hooks/use-app-dispatch';
import { runWorkflow, type Workflow } from '@/store/run-workflow';

/** Binds a workflow to the app's context. The result is stable for a module-level workflow. */
export function useWorkflow<Arguments extends unknown[], Result>(
  workflow: Workflow<Arguments, Result>,
): (...parameters: Arguments) => Result {
  const dispatch = useAppDispatch();
  return useCallback(
    (...parameters) => dispatch(runWorkflow(workflow, ...parameters)),
    [dispatch, workflow],
  );
}
