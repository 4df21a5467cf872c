import type { WorkflowContext } from '@/workflows/workflow-context';

/** The extra argument of every thunk, query and listener. */
export interface ThunkExtra {
  context: WorkflowContext;
  /** Resolves when the persisted settings are in the store. */
  waitForSettings(): Promise<void>;
}
