import { listScreenshotPaths } from '@/database/backup-repository';
import { DAY_MS } from '@/domain/time/duration';
import type { WorkflowContext } from '@/workflows/workflow-context';

export const QUARANTINE_DAY_COUNT = 30;
/** The time of the quarantine follows it in a directory's name. */
const DIRECTORY_PREFIX = 'damaged-database-';
/** The quarantined database was the only record of its files in these. */
const FILE_DIRECTORIES = ['images', 'thumbnails', 'temporary'];

export function quarantineDatabase({ services }: WorkflowContext): Promise<void> {
  return services.sqlConnection.quarantineDatabase(DIRECTORY_PREFIX + services.clock.getTime());
}

async function deleteUnreferencedFiles(context: WorkflowContext): Promise<void> {
  const { fileStore } = context.services;
  const referencedPaths = new Set(await listScreenshotPaths(context.database));
  for (const directory of FILE_DIRECTORIES) {
    const paths = (await fileStore.listDirectory(directory))
      .map((name) => `${directory}/${name}`)
      .filter((path) => !referencedPaths.has(path));
    for (const path of paths) await fileStore.deleteFile(path);
  }
}

/**
 * Deletes the quarantined databases and their images once the newest has expired. Runs at start-up
 * only, when no import, restore or undo needs a file that has no row.
 */
export async function deleteExpiredQuarantine(context: WorkflowContext): Promise<void> {
  const { clock, fileStore } = context.services;
  const names = (await fileStore.listDirectory('')).filter((name) =>
    name.startsWith(DIRECTORY_PREFIX),
  );
  const cutoffAt = clock.getTime() - QUARANTINE_DAY_COUNT * DAY_MS;
  const isExpired = (name: string): boolean =>
    Number(name.slice(DIRECTORY_PREFIX.length)) <= cutoffAt;
  if (names.length === 0 || !names.every(isExpired)) return;
  // The directories go last, so that an interrupted run is repeated.
  await deleteUnreferencedFiles(context);
  for (const name of names) await fileStore.deleteDirectory(name);
}
