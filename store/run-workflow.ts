import type { AppThunk } from '@/store/root-reducer';
import type { WorkflowContext } from '@/workflows/workflow-context';

export type Workflow<Arguments extends unknown[], Result> = (
  context: WorkflowContext,
  ...parameters: Arguments
) => Result;

export function runWorkflow<Arguments extends unknown[], Result>(
  workflow: Workflow<Arguments, Result>,
  ...parameters: Arguments
): AppThunk<Result> {
  return (_dispatch, _getState, { context }) => workflow(context, ...parameters);
}
