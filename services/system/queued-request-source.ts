import { Mutex } from 'async-mutex';

import type { ExternalRequest, ExternalRequestSource } from '@/services/external-request';
import type { Logger } from '@/services/logger';

interface RequestQueue {
  /** Removes the pending requests from native storage and returns them. */
  takeRequests(): Promise<ExternalRequest[]>;
  addChangeListener(listener: () => void): { remove(): void };
}

/** Drains `queue` on subscription, which covers a cold start, and after each change. */
export function createQueuedRequestSource(
  logger: Logger,
  queue: RequestQueue,
): ExternalRequestSource {
  const mutex = new Mutex();
  // Holds requests for the next listener when this one is removed during `takeRequests`.
  const undeliveredRequests: ExternalRequest[] = [];

  return (listener) => {
    let isSubscribed = true;

    async function deliverRequests(): Promise<void> {
      undeliveredRequests.push(...(await queue.takeRequests()));
      if (isSubscribed) undeliveredRequests.splice(0).forEach((request) => listener(request));
    }

    function drainQueue(): void {
      void logger.logRejection('readExternalRequests', mutex.runExclusive(deliverRequests));
    }

    const subscription = queue.addChangeListener(drainQueue);
    drainQueue();
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}
