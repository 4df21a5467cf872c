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
  | 'offline'
  | 'backupCorrupt'
  | 'backupVersionUnsupported'
  | 'databaseVersionUnsupported'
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

export function serializeError(error: unknown): SerializedAppError {
  return {
    code: error instanceof AppError ? error.code : 'unexpected',
    message: error instanceof Error ? error.message : String(error),
  };
}
