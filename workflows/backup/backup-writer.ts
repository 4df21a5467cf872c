import { AppError } from '@/domain/app-error';
import { CHECKSUMS_NAME } from '@/domain/backup/backup-format';
import { encodeTarHeader, getPaddingLength, TAR_BLOCK_BYTES } from '@/domain/backup/tar-header';
import type { FileWriter } from '@/services/file-store';
import { copyByteRange, writeTemporaryFile } from '@/workflows/backup/file-streams';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

interface BackupWriter {
  /** Adds a file of the file store under its own path, once. */
  addFile(path: string): Promise<void>;
  addJson(name: string, value: unknown): Promise<void>;
  /** Adds the checksums and the end marker. */
  finishBackup(): Promise<void>;
}

export function createBackupWriter(context: WorkflowContext, writer: FileWriter): BackupWriter {
  const { fileStore } = context.services;
  const checksums: Record<string, string> = {};

  async function addEntry(name: string, path: string): Promise<void> {
    if (name in checksums) return;
    const uri = fileStore.getUri(path);
    const byteCount = await fileStore.getFileSize(uri);
    if (byteCount === null) throw new AppError('fileNotFound', `No file exists at path "${path}"`);
    checksums[name] = await fileStore.computeHash(uri);
    await writer.writeBytes(encodeTarHeader({ name, byteCount }));
    await copyByteRange(context, { uri, offset: 0, byteCount }, writer);
    await writer.writeBytes(new Uint8Array(getPaddingLength(byteCount)));
  }

  // The text passes through a file because the file store hashes files natively.
  async function addJson(name: string, value: unknown): Promise<void> {
    const path = `temporary/${context.services.createUuid()}.json`;
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    await writeTemporaryFile(context, path, (jsonWriter) => jsonWriter.writeBytes(bytes));
    await addEntry(name, path);
    await deleteTemporaryFiles(context, [path]);
  }

  async function finishBackup(): Promise<void> {
    await addJson(CHECKSUMS_NAME, checksums);
    await writer.writeBytes(new Uint8Array(2 * TAR_BLOCK_BYTES));
  }

  return { addFile: (path) => addEntry(path, path), addJson, finishBackup };
}
