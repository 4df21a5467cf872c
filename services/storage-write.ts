import { Paths } from 'expo-file-system';

import { AppError, serializeError } from '@/domain/app-error';

// Android's and SQLite's messages. iOS localises its own, so there the free space decides.
const STORAGE_FULL_MESSAGE = /ENOSPC|No space left on device|database or disk is full/;
const MIN_AVAILABLE_BYTES = 10 * 1024 * 1024;

/** Runs `write`, and converts a failure on a full device to the `storageFull` error. */
export async function runStorageWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const { message } = serializeError(error);
    if (STORAGE_FULL_MESSAGE.test(message) || Paths.availableDiskSpace < MIN_AVAILABLE_BYTES) {
      throw new AppError('storageFull', message, { cause: error });
    }
    throw error;
  }
}
