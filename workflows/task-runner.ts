import { Mutex } from 'async-mutex';

import type { Logger } from '@/services/logger';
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

/** Starts each subscription, logging one that throws. Returns a function that stops them all. */
export function startSubscriptions<Argument>(
  logger: Logger,
  subscriptions: readonly ((argument: Argument) => () => void)[],
  argument: Argument,
): () => void {
  const removers = subscriptions.flatMap((subscribe) => {
    try {
      return subscribe(argument);
    } catch (error) {
      logger.logError('startSubscription', error);
      return [];
    }
  });
  return () => removers.forEach((removeListener) => removeListener());
}
