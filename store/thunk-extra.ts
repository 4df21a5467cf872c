import type { WorkflowContext } from '@/workflows/workflow-context';

/** The extra argument of every thunk, query and listener. */
export interface ThunkExtra {
  context: WorkflowContext;
  /** Resolves when the persisted settings are in the store. Rejects if reading them fails. */
  waitForSettings(): Promise<void>;
  /** Resolves when every change to the settings has been written. */
  flushSettings(): Promise<void>;
}
