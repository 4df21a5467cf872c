/** The failures that have their own message on screen. */
export type AppErrorCode =
  | 'photoAccessDenied'
  | 'photoAccessLimited'
  | 'noScreenshots'
  | 'assetInCloud'
  | 'fileTooLarge'
  | 'imageTooLarge'
  | 'unsupportedFile'
  | 'corruptImage'
  | 'fileNotFound'
  | 'storageFull'
  | 'leafNotFound'
  | 'upgradeRequired'
  | 'authenticationRequired'
  | 'authenticationUnavailable'
  | 'offline'
  | 'storeUnavailable'
  | 'storeTimeout'
  | 'backupCorrupt'
  | 'backupVersionUnsupported'
  | 'databaseVersionUnsupported'
  | 'databaseUnreadable'
  | 'unexpected';

/** `message` is for developers. Screens choose their text by `code`. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export interface SerializedAppError {
  code: AppErrorCode;
  message: string;
}

// SQLite, Android and iOS report a full device only in the message.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;
const DATABASE_CORRUPT_PATTERN = /disk image is malformed|malformed database|not a database/i;

export function serializeError(error: unknown): SerializedAppError {
  if (error instanceof AppError) return { code: error.code, message: error.message };
  const message = error instanceof Error ? error.message : String(error);
  if (DATABASE_CORRUPT_PATTERN.test(message)) return { code: 'databaseUnreadable', message };
  return { code: STORAGE_FULL_PATTERN.test(message) ? 'storageFull' : 'unexpected', message };
}
