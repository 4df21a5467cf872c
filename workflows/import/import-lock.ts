import type { WorkflowContext } from '@/workflows/workflow-context';

/**
 * Keeps automatic imports from saving, which would turn the reviewed screenshot into a duplicate
 * and drop the user's edits. Returns a function that releases the lock.
 */
export async function acquireReviewLock({ state }: WorkflowContext): Promise<() => void> {
  const lock = state.importLock;
  lock.reviewCount += 1;
  const releaseMutex = await lock.mutex.acquire();
  return () => {
    lock.reviewCount -= 1;
    releaseMutex();
  };
}

export function isReviewOpen({ state }: WorkflowContext): boolean {
  return state.importLock.reviewCount > 0;
}

/** A review waits for `task`, so it must make no file or recognition call, which can stall. */
export function runOutsideReview<Result>(
  { state }: WorkflowContext,
  task: () => Promise<Result>,
): Promise<Result> {
  return state.importLock.mutex.runExclusive(task);
}
