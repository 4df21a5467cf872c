export interface StoredFile {
  path: string;
  modifiedAt: number;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  closeFile(): Promise<void>;
}

/**
 * A `path` is relative to the app's documents directory, whose location can change on update.
 * A `uri` is absolute and may point outside the app. Writing creates parent directories.
 */
export interface FileStore {
  getUri(path: string): string;
  getAvailableBytes(): Promise<number>;
  /** Returns null when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Returns the SHA-256 digest in lower-case hexadecimal. */
  computeHash(uri: string): Promise<string>;
  copyFile(sourceUri: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns no files when the directory does not exist. Not recursive. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
}
