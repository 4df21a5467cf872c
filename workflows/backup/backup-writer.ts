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
    // One missing image must not prevent a backup of its leaf and of all the others.
    if (byteCount === null) return addBytes(name, new Uint8Array());
    checksums[name] = await fileStore.computeHash(uri);
    await writer.writeBytes(encodeTarHeader({ name, byteCount }));
    await copyByteRange(context, { uri, offset: 0, byteCount }, writer);
    await writer.writeBytes(new Uint8Array(getPaddingLength(byteCount)));
  }

  // The bytes pass through a file because the file store hashes files natively.
  async function addBytes(name: string, bytes: Uint8Array): Promise<void> {
    const path = `temporary/${context.services.createUuid()}`;
    await writeTemporaryFile(context, path, (entryWriter) => entryWriter.writeBytes(bytes));
    await addEntry(name, path);
    await deleteTemporaryFiles(context, [path]);
  }

  function addJson(name: string, value: unknown): Promise<void> {
    return addBytes(name, new TextEncoder().encode(JSON.stringify(value)));
  }

  async function finishBackup(): Promise<void> {
    await addJson(CHECKSUMS_NAME, checksums);
    await writer.writeBytes(new Uint8Array(2 * TAR_BLOCK_BYTES));
  }

  return { addFile: (path) => addEntry(path, path), addJson, finishBackup };
}
