import type { DirectoryFile } from '@/services/system/system-services';
import { importScreenshot } from '@/workflows/import/import-screenshot';
import { coalesceTask } from '@/workflows/task-runner';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** A file counts as fully written when its size and modification time last this long. */
const WRITE_SETTLE_DELAY_MS = 1000;
// macOS writes a screenshot under a name that starts with a dot, then renames it.
const IMAGE_NAME_PATTERN = /^[^.].*\.(png|jpe?g|heic|heif|webp)$/i;

function getFileVersion({ uri, size, modifiedAt }: DirectoryFile): string {
  return `${size} ${modifiedAt} ${uri}`;
}

async function listImageFiles(context: WorkflowContext): Promise<DirectoryFile[]> {
  const { isPro, watchedDirectory } = context.getSettings();
  const { directoryWatcher } = context.services.system;
  if (!isPro || watchedDirectory === null || directoryWatcher === null) return [];
  return (await directoryWatcher.listFiles(watchedDirectory.bookmark))
    .filter(({ name }) => IMAGE_NAME_PATTERN.test(name))
    .filter(({ modifiedAt }) => modifiedAt >= watchedDirectory.selectedAt)
    .sort((first, second) => first.modifiedAt - second.modifiedAt);
}

/** Waits, then returns those of `files` that have not changed. */
async function selectUnchangedFiles(
  context: WorkflowContext,
  files: DirectoryFile[],
): Promise<DirectoryFile[]> {
  await new Promise((resolve) => setTimeout(resolve, WRITE_SETTLE_DELAY_MS));
  const currentVersions = new Set((await listImageFiles(context)).map(getFileVersion));
  return files.filter((file) => currentVersions.has(getFileVersion(file)));
}

/** Imports each new image once it is fully written. The next scan retries a failed import. */
export const scanWatchedDirectory = coalesceTask('scanWatchedDirectory', async (context) => {
  const { importedFileVersions } = context.state;
  const attemptedVersions = new Set(importedFileVersions);

  async function importFile(file: DirectoryFile): Promise<void> {
    attemptedVersions.add(getFileVersion(file));
    const source = { uri: file.uri, assetId: null, capturedAt: file.modifiedAt };
    await importScreenshot(context, source, { isAutomatic: true });
    importedFileVersions.add(getFileVersion(file));
  }

  while (true) {
    const files = await listImageFiles(context);
    const newFiles = files.filter((file) => !attemptedVersions.has(getFileVersion(file)));
    if (newFiles.length === 0) return;
    for (const file of await selectUnchangedFiles(context, newFiles)) {
      await context.services.logger.logRejection('importWatchedFile', importFile(file));
    }
  }
});

export function subscribeToWatchedDirectory(context: WorkflowContext): () => void {
  const { directoryWatcher } = context.services.system;
  if (directoryWatcher === null) return () => {};
  return directoryWatcher.addChangeListener(
    () =>
      void context.services.logger.logRejection(
        'scanWatchedDirectory',
        scanWatchedDirectory(context),
      ),
  );
}

/** Opens the directory picker. Cancelling keeps the current directory. */
export async function chooseWatchedDirectory(context: WorkflowContext): Promise<void> {
  const { clock, system } = context.services;
  const directory = await system.directoryWatcher?.pickDirectory();
  if (!directory) return;
  context.updateSettings({ watchedDirectory: { ...directory, selectedAt: clock.getTime() } });
}
