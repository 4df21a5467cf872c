import { concatBytes } from '@noble/hashes/utils.js';

import { listTemporaryFilesWithPrefix } from '@/database/temporary-file-repository';
import type { FileWriter } from '@/services/file-store';
import { deleteTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** Part of the backup format, because each chunk of an entry is encrypted separately. */
export const CHUNK_BYTES = 4_000_000;
/** Starts the path of every file that an export or restore writes for itself. */
export const WORK_FILE_PREFIX = 'temporary/nableaf-backup-';

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ByteRange {
  uri: string;
  offset: number;
  byteCount: number;
}

export interface ChunkTransform {
  inputChunkBytes: number;
  transformChunk(chunk: Uint8Array, index: number, chunkCount: number): Promise<Uint8Array>;
}

const IDENTITY_TRANSFORM: ChunkTransform = {
  inputChunkBytes: CHUNK_BYTES,
  transformChunk: async (chunk) => chunk,
};

/** The caller must hold `backupMutex`. */
export async function deleteWorkFiles(context: WorkflowContext): Promise<void> {
  const paths = await listTemporaryFilesWithPrefix(context.database, WORK_FILE_PREFIX);
  await deleteTemporaryFiles(context, paths);
}

/** Returns exactly `byteCount` bytes. One read of a document provider's file can give fewer. */
export async function readByteRange(
  context: WorkflowContext,
  { uri, offset, byteCount }: ByteRange,
): Promise<Uint8Array> {
  const bytes = await context.services.fileStore.readBytes(uri, offset, byteCount);
  if (bytes.length === byteCount) return bytes;
  if (bytes.length === 0) throw new Error(`"${uri}" ends before offset ${offset + byteCount}`);
  const remainder = { uri, offset: offset + bytes.length, byteCount: byteCount - bytes.length };
  return concatBytes(bytes, await readByteRange(context, remainder));
}

export async function copyByteRange(
  context: WorkflowContext,
  range: ByteRange,
  writer: FileWriter,
  { inputChunkBytes, transformChunk }: ChunkTransform = IDENTITY_TRANSFORM,
): Promise<void> {
  const chunkCount = Math.ceil(range.byteCount / inputChunkBytes);
  for (let index = 0; index < chunkCount; index += 1) {
    const start = index * inputChunkBytes;
    const byteCount = Math.min(inputChunkBytes, range.byteCount - start);
    const chunk = await readByteRange(context, {
      ...range,
      offset: range.offset + start,
      byteCount,
    });
    await writer.writeBytes(await transformChunk(chunk, index, chunkCount));
  }
}
