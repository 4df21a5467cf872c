import type { Storage } from 'redux-persist';

import { AppError, type AppErrorCode } from '@/domain/app-error';
import {
  compactLogEntries,
  describeError,
  logEntrySchema,
  type LogEntry,
} from '@/domain/log-entry';
import type { Clock } from '@/services/clock';

/** Accepts only a string literal, so a name that is built from user data does not compile. */
type OperationName<Name extends string> = object extends Record<Name, true> ? never : Name;

/** A bounded error log that stays on the device. See `describeError` for what an entry holds. */
export interface Logger {
  logError<Name extends string>(operation: OperationName<Name>, error: unknown): void;
  /** Resolves to the result of `promise`. If that rejects, logs the error and resolves to null. */
  logRejection<Name extends string, Result>(
    operation: OperationName<Name>,
    promise: Promise<Result>,
  ): Promise<Result | null>;
  /** Returns the entries of this and earlier processes, oldest first. */
  listEntries(): Promise<LogEntry[]>;
  /** Resolves when the pending writes have ended. */
  flushEntries(): Promise<void>;
}

export type LoggedErrorListener = (operation: string, error: unknown) => void;

const STORAGE_KEY = 'errorLog';

/** These follow from a choice of the user or a normal state of the device, and are not logged. */
const EXPECTED_ERROR_CODES: readonly AppErrorCode[] = [
  'authenticationRequired',
  'authenticationUnavailable',
  'leafNotFound',
  'noScreenshots',
  'offline',
  'photoAccessDenied',
  'photoAccessLimited',
  'upgradeRequired',
];

export function createLogger(
  storage: Storage,
  clock: Pick<Clock, 'getTime'>,
  onErrorLogged?: LoggedErrorListener,
): Logger {
  let entries: LogEntry[] = [];
  let hasReadStorage = false;
  let lastWrite = Promise.resolve();

  function addEntry(operation: string, error: unknown): void {
    const entry = { operation, description: describeError(error), occurrenceCount: 1 };
    entries = compactLogEntries([...entries, { ...entry, lastOccurredAt: clock.getTime() }]);
  }

  async function writeEntries(): Promise<void> {
    if (!hasReadStorage) {
      const json: string | null = await storage.getItem(STORAGE_KEY);
      // A failed read is retried. Invalid content is replaced by the next write.
      hasReadStorage = true;
      const storedEntries = logEntrySchema.array().parse(JSON.parse(json ?? '[]'));
      entries = compactLogEntries([...storedEntries, ...entries]);
    }
    await storage.setItem(STORAGE_KEY, JSON.stringify(entries));
  }

  function enqueueWrite(): Promise<void> {
    lastWrite = lastWrite.then(writeEntries).catch((error: unknown) => addEntry('writeLog', error));
    return lastWrite;
  }

  function logError(operation: string, error: unknown): void {
    if (error instanceof AppError && EXPECTED_ERROR_CODES.includes(error.code)) return;
    addEntry(operation, error);
    void enqueueWrite();
    onErrorLogged?.(operation, error);
  }

  return {
    logError,
    logRejection: (operation, promise) =>
      promise.catch((error: unknown) => {
        logError(operation, error);
        return null;
      }),
    async listEntries() {
      await enqueueWrite();
      return entries;
    },
    flushEntries: () => lastWrite,
  };
}
