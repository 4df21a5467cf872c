import { Mutex } from 'async-mutex';

import type { Logger } from '@/services/logger';
import type { WorkflowContext } from '@/workflows/workflow-context';

type Task = (context: WorkflowContext) => Promise<void>;

/** Runs the tasks of a queue one at a time. A new task replaces one that has not started. */
export function enqueueTask(
  { state }: WorkflowContext,
  queueName: string,
  task: () => Promise<void>,
): Promise<void> {
  const queue = state.taskQueuesByName.get(queueName) ?? {
    mutex: new Mutex(),
    nextTask: task,
    nextRun: null,
  };
  state.taskQueuesByName.set(queueName, queue);
  queue.nextTask = task;
  queue.nextRun ??= queue.mutex.runExclusive(() => {
    queue.nextRun = null;
    return queue.nextTask();
  });
  return queue.nextRun;
}

/** Runs `task` one call at a time. Calls that arrive during a run share one further run. */
export function coalesceTask(queueName: string, task: Task): Task {
  return (context) => enqueueTask(context, queueName, () => task(context));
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
