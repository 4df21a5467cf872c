import { listBranches } from '@/database/branch-repository';
import { selectLeaves } from '@/database/leaf-repository';
import { listLeafScreenshots } from '@/database/screenshot-repository';
import { getFilePaths } from '@/domain/images/screenshot';
import type { TestContext } from '@/test/create-test-context';
import { unlockBackup } from '@/workflows/backup/backup-encryption';
import { exportBackup, isPassphraseRequired } from '@/workflows/backup/export-backup';
import { pickBackup, restoreBackup, type RestoreSummary } from '@/workflows/backup/restore-backup';

/** The backup fixtures are encrypted with this value, so it must not change. */
export const TEST_PASSPHRASE = 'otter lantern café';

/** Reads every leaf with the hashes of its files. Rejects when one of those files is missing. */
export async function readLeavesWithHashes({ database, services: { fileStore } }: TestContext) {
  const leaves = await selectLeaves(database, 'ORDER BY id', []);
  return Promise.all(
    leaves.map(async (leaf) => {
      const paths = [leaf, ...(await listLeafScreenshots(database, leaf.id))].flatMap(getFilePaths);
      const hashes = paths.map((path) => fileStore.computeHash(fileStore.getUri(path)));
      return { leaf, fileHashes: await Promise.all(hashes) };
    }),
  );
}

export async function readStoredData(context: TestContext) {
  return {
    leaves: await readLeavesWithHashes(context),
    branches: await listBranches(context.database),
    tripGroups: await context.database.selectRows('SELECT * FROM trip_groups ORDER BY id'),
  };
}

/** Returns the paths of all files in the app's documents directory. */
export function listDocumentPaths({ services: { fileStore } }: TestContext): string[] {
  const documentsUri = fileStore.getUri('');
  return [...fileStore.files.keys()]
    .filter((uri) => uri.startsWith(documentsUri))
    .map((uri) => uri.slice(documentsUri.length))
    .sort();
}

export async function createBackupBytes(context: TestContext): Promise<Uint8Array> {
  const passphrase = (await isPassphraseRequired(context)) ? TEST_PASSPHRASE : null;
  await exportBackup(context, () => {}, passphrase);
  const { documents, fileStore } = context.services;
  return fileStore.readFile(documents.sharedFiles[documents.sharedFiles.length - 1].uri);
}

/** Puts a file outside the app and selects it in the file picker. Returns its URI. */
export function addPickedFile({ services }: TestContext, bytes: Uint8Array): string {
  const uri = 'file:///downloads/picked-file';
  services.fileStore.writeFile(uri, bytes);
  services.documents.pickerSelection = uri;
  return uri;
}

/** Restores every leaf, the encrypted ones too. */
export async function restoreBytes(
  context: TestContext,
  bytes: Uint8Array,
): Promise<RestoreSummary> {
  const uri = addPickedFile(context, bytes);
  const encryption = (await pickBackup(context))?.encryption;
  const cipher = encryption ? await unlockBackup(context, encryption, TEST_PASSPHRASE) : null;
  return restoreBackup(context, uri, () => {}, cipher);
}
