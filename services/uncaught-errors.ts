import pTimeout from 'p-timeout';

import { SECOND_MS } from '@/domain/time/duration';
import type { Logger } from '@/services/logger';

export const FLUSH_TIMEOUT_MS = 2 * SECOND_MS;

/** React Native calls this function too, but does not declare its type. */
declare const HermesInternal: {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

/** Logs the exceptions and promise rejections that no other code handles. Call it once. */
export function logUncaughtErrors(logger: Logger): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError('uncaughtException', error);
    // `defaultHandler` ends the process when `isFatal` is true, so the entry is written first.
    const write = pTimeout(logger.flushEntries(), {
      milliseconds: FLUSH_TIMEOUT_MS,
      message: false,
    });
    void write.then(() => defaultHandler(error, isFatal));
  });

  // React Native enables the tracker only in a development build.
  HermesInternal.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => logger.logError('unhandledRejection', error),
  });
}
