import { Mutex } from 'async-mutex';

import type { Database } from '@/database/database';
import type { WorkflowContext } from '@/workflows/workflow-context';

interface ImportLock {
  mutex: Mutex;
  reviewCount: number;
}

// The key is the database, because a batch runs on a copy of the context.
const locks = new WeakMap<Database, ImportLock>();

function getLock({ database }: WorkflowContext): ImportLock {
  const lock = locks.get(database) ?? { mutex: new Mutex(), reviewCount: 0 };
  locks.set(database, lock);
  return lock;
}

/**
 * Waits for the automatic import in progress and blocks later ones, which would turn the reviewed
 * screenshot into a duplicate and drop the user's edits. Returns a function that releases the lock.
 */
export async function acquireReviewLock(context: WorkflowContext): Promise<() => void> {
  const lock = getLock(context);
  lock.reviewCount += 1;
  const releaseMutex = await lock.mutex.acquire();
  return () => {
    lock.reviewCount -= 1;
    releaseMutex();
  };
}

export function isReviewOpen(context: WorkflowContext): boolean {
  return getLock(context).reviewCount > 0;
}

export function runOutsideReview<Result>(
  context: WorkflowContext,
  task: () => Promise<Result>,
): Promise<Result> {
  return getLock(context).mutex.runExclusive(task);
}
