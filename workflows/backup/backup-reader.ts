import type { z } from 'zod';

import { AppError } from '@/domain/app-error';
import {
  BACKUP_MANIFEST,
  backupPageSchema,
  CHECKSUMS_NAME,
  checksumsSchema,
  ENTRY_NAME_PATTERN,
  listPageFiles,
  MANIFEST_NAME,
  manifestSchema,
  PAGE_NAME_PREFIX,
} from '@/domain/backup/backup-format';
import { decodeTarHeader, getPaddingLength, TAR_BLOCK_BYTES } from '@/domain/backup/tar-header';
import {
  copyByteRange,
  writeReservedFile,
  type ProgressListener,
} from '@/workflows/backup/file-streams';
import { reserveTemporaryFiles } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

const PATHS_PER_RESERVATION = 100;

interface UnpackedEntry {
  /** A temporary file. */
  path: string;
  byteCount: number;
  checksum: string;
}

/** By entry name. */
export type UnpackedEntries = Map<string, UnpackedEntry>;

export function requireEntry(entries: UnpackedEntries, name: string): UnpackedEntry {
  const entry = entries.get(name);
  if (entry === undefined) throw new AppError('backupCorrupt', `Entry "${name}" is missing`);
  return entry;
}

export async function readJsonEntry<Value>(
  { services }: WorkflowContext,
  { path, byteCount }: UnpackedEntry,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const bytes = await services.fileStore.readBytes(services.fileStore.getUri(path), 0, byteCount);
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    throw new AppError('backupCorrupt', `The entry at path "${path}" is invalid`, { cause });
  }
}

export async function readManifest(
  context: WorkflowContext,
  entries: UnpackedEntries,
): Promise<z.infer<typeof manifestSchema>> {
  return readJsonEntry(context, requireEntry(entries, MANIFEST_NAME), manifestSchema);
}

async function requireSupportedVersion(
  context: WorkflowContext,
  entries: UnpackedEntries,
): Promise<void> {
  const { version } = await readManifest(context, entries);
  if (version <= BACKUP_MANIFEST.version) return;
  const message = `version ${version} exceeds the supported version ${BACKUP_MANIFEST.version}`;
  throw new AppError('backupVersionUnsupported', message);
}

/** Each commit waits for the disk, so one serves many entries. Orphan removal drops unused paths. */
async function reservePathBatch(context: WorkflowContext): Promise<string[]> {
  const prefix = `temporary/${context.services.createUuid()}`;
  const paths = Array.from({ length: PATHS_PER_RESERVATION }, (_, index) => `${prefix}-${index}`);
  await reserveTemporaryFiles(context, paths);
  return paths;
}

/** Fills `entries` as it goes, so that the caller can remove their files after a failure too. */
export async function unpackBackup(
  context: WorkflowContext,
  uri: string,
  entries: UnpackedEntries,
  onProgress: ProgressListener,
): Promise<void> {
  const { fileStore } = context.services;
  const fileSize = (await fileStore.getFileSize(uri)) ?? 0;
  let headerOffset = 0;
  let reservedPaths: string[] = [];
  while (headerOffset < fileSize) {
    const header = decodeTarHeader(await fileStore.readBytes(uri, headerOffset, TAR_BLOCK_BYTES));
    if (header === null) return;
    const { name, byteCount } = header;
    const range = { uri, offset: headerOffset + TAR_BLOCK_BYTES, byteCount };
    if (
      !ENTRY_NAME_PATTERN.test(name) ||
      entries.has(name) ||
      range.offset + byteCount > fileSize
    ) {
      throw new AppError('backupCorrupt', `The header at offset ${headerOffset} is invalid`);
    }
    const pathIndex = entries.size % PATHS_PER_RESERVATION;
    if (pathIndex === 0) reservedPaths = await reservePathBatch(context);
    const entry = { path: reservedPaths[pathIndex], byteCount, checksum: '' };
    entries.set(name, entry);
    await writeReservedFile(context, entry.path, (writer) => copyByteRange(context, range, writer));
    entry.checksum = await fileStore.computeHash(fileStore.getUri(entry.path));
    if (headerOffset === 0) await requireSupportedVersion(context, entries);
    headerOffset = range.offset + byteCount + getPaddingLength(byteCount);
    onProgress(headerOffset / fileSize);
  }
}

/** Checks every checksum, record and image reference. Returns the entries that are pages. */
export async function validateBackup(
  context: WorkflowContext,
  entries: UnpackedEntries,
): Promise<UnpackedEntry[]> {
  const checksumsEntry = requireEntry(entries, CHECKSUMS_NAME);
  const checksums = await readJsonEntry(context, checksumsEntry, checksumsSchema);
  const pageEntries: UnpackedEntry[] = [];
  for (const [name, checksum] of Object.entries(checksums)) {
    const entry = requireEntry(entries, name);
    if (entry.checksum !== checksum) {
      throw new AppError('backupCorrupt', `Entry "${name}" does not match checksum ${checksum}`);
    }
    if (!name.startsWith(PAGE_NAME_PREFIX)) continue;
    const page = await readJsonEntry(context, entry, backupPageSchema);
    for (const path of listPageFiles(page)) requireEntry(entries, path);
    pageEntries.push(entry);
  }
  return pageEntries;
}
