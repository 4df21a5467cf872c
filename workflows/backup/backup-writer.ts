import { CHECKSUMS_NAME, isEncryptedEntry } from '@/domain/backup/backup-format';
import { encodeTarHeader, getPaddingLength, TAR_BLOCK_BYTES } from '@/domain/backup/tar-header';
import type { Cipher } from '@/services/cipher';
import type { FileWriter } from '@/services/file-store';
import { createEncryptor, getEncryptedSize } from '@/workflows/backup/backup-encryption';
import {
  copyByteRange,
  WORK_FILE_PREFIX,
  type ChunkTransform,
} from '@/workflows/backup/file-streams';
import { deleteTemporaryFiles, writeTemporaryFile } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** An entry's name decides whether it is encrypted. */
export interface BackupWriter {
  /** Adds the file at `path` once. Returns its hash, or null when it is missing or empty. */
  addFile(name: string, path: string): Promise<string | null>;
  addJson(name: string, value: unknown): Promise<void>;
  /** Adds the checksums and the end marker. */
  finishBackup(): Promise<void>;
}

export function createBackupWriter(
  context: WorkflowContext,
  writer: FileWriter,
  cipher: Cipher | null,
): BackupWriter {
  const { fileStore } = context.services;
  const hashesByName: Record<string, string> = {};

  function getEncryptor(name: string): ChunkTransform | undefined {
    if (!isEncryptedEntry(name)) return undefined;
    if (cipher === null) throw new Error(`Entry "${name}" requires a passphrase`);
    return createEncryptor(cipher, name);
  }

  async function addFile(name: string, path: string): Promise<string | null> {
    if (name in hashesByName) return hashesByName[name];
    const uri = fileStore.getUri(path);
    const fileSize = await fileStore.getFileSize(uri);
    if (!fileSize) return null;
    hashesByName[name] = await fileStore.computeHash(uri);
    const encryptor = getEncryptor(name);
    const byteCount = encryptor ? getEncryptedSize(fileSize) : fileSize;
    await writer.writeBytes(encodeTarHeader({ name, byteCount }));
    await copyByteRange(context, { uri, offset: 0, byteCount: fileSize }, writer, encryptor);
    await writer.writeBytes(new Uint8Array(getPaddingLength(byteCount)));
    return hashesByName[name];
  }

  // The bytes pass through a file because the file store hashes files natively.
  async function addJson(name: string, value: unknown): Promise<void> {
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    const path = `${WORK_FILE_PREFIX}entry`;
    await writeTemporaryFile(context, path, (entryWriter) => entryWriter.writeBytes(bytes));
    await addFile(name, path);
    await deleteTemporaryFiles(context, [path]);
  }

  async function finishBackup(): Promise<void> {
    // The hash of an encrypted entry would confirm a guess of its content.
    const checksums = Object.entries(hashesByName).map(([name, hash]) => [
      name,
      isEncryptedEntry(name) ? null : hash,
    ]);
    await addJson(CHECKSUMS_NAME, Object.fromEntries(checksums));
    await writer.writeBytes(new Uint8Array(2 * TAR_BLOCK_BYTES));
  }

  return { addFile, addJson, finishBackup };
}
