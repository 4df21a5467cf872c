import {
  filterTemporaryFiles,
  listTemporaryFilesBefore,
  registerTemporaryFiles,
  unregisterTemporaryFiles,
} from '@/database/temporary-file-repository';
import { getFilePaths, type Screenshot } from '@/domain/images/screenshot';
import { DAY_MS } from '@/domain/time/duration';
import type { FileWriter } from '@/services/file-store';
import type { WorkflowContext } from '@/workflows/workflow-context';

const ORPHAN_RETENTION_MS = DAY_MS;

/** Call this before writing files. They are removed later unless a screenshot row claims them. */
export function reserveTemporaryFiles(context: WorkflowContext, paths: string[]): Promise<void> {
  return registerTemporaryFiles(context.database, paths, context.services.clock.getTime());
}

/** Ignores each path that a screenshot row has claimed. */
export async function deleteTemporaryFiles(
  { database, services }: WorkflowContext,
  paths: string[],
): Promise<void> {
  const temporaryPaths = await filterTemporaryFiles(database, paths);
  if (temporaryPaths.length === 0) return;
  for (const path of temporaryPaths) await services.fileStore.deleteFile(path);
  await unregisterTemporaryFiles(database, temporaryPaths);
}

/** Deletes the files of `screenshot` unless it was saved. It logs a failure, and never rejects. */
export async function deleteUnsavedFiles(
  context: WorkflowContext,
  screenshot: Pick<Screenshot, 'imagePath' | 'thumbnailPath'>,
): Promise<void> {
  const deletion = deleteTemporaryFiles(context, getFilePaths(screenshot));
  await context.services.logger.logRejection('deleteTemporaryFiles', deletion);
}

/** Runs at start-up only, when no import or undo can still need an old file. */
export async function deleteOrphanFiles(context: WorkflowContext): Promise<void> {
  const cutoffAt = context.services.clock.getTime() - ORPHAN_RETENTION_MS;
  await deleteTemporaryFiles(context, await listTemporaryFilesBefore(context.database, cutoffAt));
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
