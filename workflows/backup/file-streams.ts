import type { FileWriter } from '@/services/file-store';
import { reserveTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

const CHUNK_BYTES = 4_000_000;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

interface ByteRange {
  uri: string;
  offset: number;
  byteCount: number;
}

/** `path` must be reserved as a temporary file. */
export async function writeReservedFile<Result>(
  context: WorkflowContext,
  path: string,
  writeContent: (writer: FileWriter) => Promise<Result>,
): Promise<Result> {
  const writer = await context.services.fileStore.openWriter(path);
  try {
    return await writeContent(writer);
  } finally {
    await writer.closeFile();
  }
}

export async function writeTemporaryFile<Result>(
  context: WorkflowContext,
  path: string,
  writeContent: (writer: FileWriter) => Promise<Result>,
): Promise<Result> {
  await reserveTemporaryFiles(context, [path]);
  return writeReservedFile(context, path, writeContent);
}

export async function copyByteRange(
  { services }: WorkflowContext,
  { uri, offset, byteCount }: ByteRange,
  writer: FileWriter,
): Promise<void> {
  let copiedByteCount = 0;
  while (copiedByteCount < byteCount) {
    const length = Math.min(CHUNK_BYTES, byteCount - copiedByteCount);
    const chunk = await services.fileStore.readBytes(uri, offset + copiedByteCount, length);
    if (chunk.length === 0) throw new Error(`"${uri}" ends before offset ${offset + byteCount}`);
    await writer.writeBytes(chunk);
    copiedByteCount += chunk.length;
  }
}
