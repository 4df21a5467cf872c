import { Mutex } from 'async-mutex';

import type { WorkflowContext } from '@/workflows/workflow-context';

type Task = (context: WorkflowContext) => Promise<void>;

interface TaskQueue {
  mutex: Mutex;
  queuedRun: Promise<void> | null;
}

/** Runs `task` one call at a time. Calls that arrive during a run share one further run. */
export function coalesceTask(task: Task): Task {
  const queues = new WeakMap<WorkflowContext, TaskQueue>();
  return (context) => {
    const queue = queues.get(context) ?? { mutex: new Mutex(), queuedRun: null };
    queues.set(context, queue);
    queue.queuedRun ??= queue.mutex.runExclusive(() => {
      queue.queuedRun = null;
      return task(context);
    });
    return queue.queuedRun;
  };
}

/** Waits for unattended work. A failure is logged and does not affect the other promises. */
export async function settleTasks(promises: Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(promises)) {
    if (result.status === 'rejected') console.warn('Unattended task failed:', result.reason);
  }
}

/** Starts each subscription, logging one that throws. Returns a function that stops them all. */
export function startSubscriptions<Argument>(
  subscriptions: readonly ((argument: Argument) => () => void)[],
  argument: Argument,
): () => void {
  const removers = subscriptions.flatMap((subscribe) => {
    try {
      return subscribe(argument);
    } catch (error) {
      console.warn('Subscription failed to start:', error);
      return [];
    }
  });
  return () => removers.forEach((removeListener) => removeListener());
}
