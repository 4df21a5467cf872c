import type { z } from 'zod';

import { AppError, serializeError } from '@/domain/app-error';
import {
  BACKUP_MANIFEST,
  backupPageSchema,
  backupRecordSchema,
  CHECKSUMS_NAME,
  checksumsSchema,
  ENTRY_NAME_PATTERN,
  isEncryptedEntry,
  isImageEntry,
  MANIFEST_NAME,
  manifestSchema,
  PAGE_NAME_PATTERN,
  type BackupPage,
  type Manifest,
} from '@/domain/backup/backup-format';
import { recoverRecord } from '@/domain/backup/recover-record';
import { decodeTarHeader, getPaddingLength, TAR_BLOCK_BYTES } from '@/domain/backup/tar-header';
import { upgradeLeaf } from '@/domain/leaves/leaf-upgrade';
import { parseJson } from '@/domain/parse-json';
import type { Cipher } from '@/services/cipher';
import { createDecryptor } from '@/workflows/backup/backup-encryption';
import {
  CHUNK_BYTES,
  copyByteRange,
  readByteRange,
  WORK_FILE_PREFIX,
  type ByteRange,
  type ProgressListener,
} from '@/workflows/backup/file-streams';
import { requireFreeSpace } from '@/workflows/free-space';
import { reserveTemporaryFiles, writeReservedFile } from '@/workflows/temporary-files';
import type { WorkflowContext } from '@/workflows/workflow-context';

/** A record takes this many times its JSON size in the database, with its indexes. */
const DATABASE_SIZE_FACTOR = 3;

interface PackedEntry extends ByteRange {
  name: string;
}

export interface UnpackedEntry {
  /** A temporary file. */
  path: string;
  /** The SHA-256 digest of that file. */
  checksum: string;
}

/** By entry name. */
type UnpackedEntries = Map<string, UnpackedEntry>;

async function readJson<Value>(
  context: WorkflowContext,
  range: ByteRange,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const value = parseJson(new TextDecoder().decode(await readByteRange(context, range)), schema);
  if (value === null) throw new AppError('backupCorrupt', `The JSON in "${range.uri}" is invalid`);
  return value;
}

async function getFileRange({ services }: WorkflowContext, uri: string): Promise<ByteRange> {
  return { uri, offset: 0, byteCount: (await services.fileStore.getFileSize(uri)) ?? 0 };
}

async function readJsonEntry<Value>(
  context: WorkflowContext,
  { path }: UnpackedEntry,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const range = await getFileRange(context, context.services.fileStore.getUri(path));
  return readJson(context, range, schema);
}

function requireEntry(entries: UnpackedEntries, name: string): UnpackedEntry {
  const entry = entries.get(name);
  if (entry === undefined) throw new AppError('backupCorrupt', `Entry "${name}" is missing`);
  return entry;
}

/** Returns null at the end of the archive, and for an entry that the file's end truncates. */
async function readHeader(
  context: WorkflowContext,
  { uri, byteCount: fileSize }: ByteRange,
  headerOffset: number,
): Promise<PackedEntry | null> {
  const offset = headerOffset + TAR_BLOCK_BYTES;
  if (offset > fileSize) return null;
  const range = { uri, offset: headerOffset, byteCount: TAR_BLOCK_BYTES };
  const header = decodeTarHeader(await readByteRange(context, range));
  if (header === null || offset + header.byteCount > fileSize) return null;
  if (!ENTRY_NAME_PATTERN.test(header.name)) {
    throw new AppError('backupCorrupt', `The header at offset ${headerOffset} is invalid`);
  }
  return { ...header, uri, offset };
}

/** Reads only the start of the file. Rejects unless it is a backup of a supported version. */
export async function readManifest(context: WorkflowContext, uri: string): Promise<Manifest> {
  const entry = await readHeader(context, await getFileRange(context, uri), 0);
  if (entry?.name !== MANIFEST_NAME || entry.byteCount > CHUNK_BYTES) {
    throw new AppError('backupCorrupt', `The first entry is not a valid "${MANIFEST_NAME}"`);
  }
  const manifest = await readJson(context, entry, manifestSchema);
  if (manifest.version <= BACKUP_MANIFEST.version) return manifest;
  const message = `version ${manifest.version} exceeds the supported version ${BACKUP_MANIFEST.version}`;
  throw new AppError('backupVersionUnsupported', message);
}

async function listPackedEntries(context: WorkflowContext, uri: string): Promise<PackedEntry[]> {
  const file = await getFileRange(context, uri);
  const entries: PackedEntry[] = [];
  let entry = await readHeader(context, file, 0);
  while (entry !== null) {
    entries.push(entry);
    const nextOffset: number = entry.offset + entry.byteCount + getPaddingLength(entry.byteCount);
    entry = await readHeader(context, file, nextOffset);
  }
  return entries;
}

function estimateRestoredSize(entries: PackedEntry[]): number {
  return entries.reduce(
    (total, { name, byteCount }) =>
      total + byteCount * (PAGE_NAME_PATTERN.test(name) ? 1 + DATABASE_SIZE_FACTOR : 1),
    0,
  );
}

/** Returns null for an image that fails decryption. */
async function unpackEntry(
  context: WorkflowContext,
  { name, ...range }: PackedEntry,
  path: string,
  cipher: Cipher | null,
): Promise<UnpackedEntry | null> {
  const { fileStore } = context.services;
  const decryptor = cipher && isEncryptedEntry(name) ? createDecryptor(cipher, name) : undefined;
  try {
    await writeReservedFile(context, path, (writer) =>
      copyByteRange(context, range, writer, decryptor),
    );
  } catch (error) {
    if (isImageEntry(name) && serializeError(error).code === 'backupCorrupt') return null;
    throw error;
  }
  return { path, checksum: await fileStore.computeHash(fileStore.getUri(path)) };
}

/** Copies each entry to a work file. Without `cipher`, it skips the encrypted ones. */
export async function unpackBackup(
  context: WorkflowContext,
  uri: string,
  cipher: Cipher | null,
  onProgress: ProgressListener,
): Promise<UnpackedEntries> {
  const packedEntries = (await listPackedEntries(context, uri)).filter(
    ({ name }) => cipher !== null || !isEncryptedEntry(name),
  );
  await requireFreeSpace(context, estimateRestoredSize(packedEntries));
  const paths = packedEntries.map((_entry, index) => `${WORK_FILE_PREFIX}entry-${index}`);
  await reserveTemporaryFiles(context, paths);

  const entries: UnpackedEntries = new Map();
  for (const [index, packedEntry] of packedEntries.entries()) {
    const entry = await unpackEntry(context, packedEntry, paths[index], cipher);
    if (entry !== null) entries.set(packedEntry.name, entry);
    onProgress((index + 1) / packedEntries.length);
  }
  return entries;
}

/**
 * Returns the names of the pages in a file that ends before its checksums. Their schema still
 * validates the pages, and `contentHash` the images.
 */
export function listUnverifiedPages(entries: UnpackedEntries): string[] {
  const names = [...entries.keys()].filter((name) => PAGE_NAME_PATTERN.test(name));
  if (names.length === 0) throw new AppError('backupCorrupt', 'The file has 0 complete pages');
  return names;
}

/**
 * Removes each damaged image from `entries`, so that it is restored as a missing one. Rejects when
 * another entry is missing or damaged. Returns the names of the pages.
 */
export async function verifyEntries(
  context: WorkflowContext,
  entries: UnpackedEntries,
  isDecrypted: boolean,
): Promise<string[]> {
  const checksums = await readJsonEntry(
    context,
    requireEntry(entries, CHECKSUMS_NAME),
    checksumsSchema,
  );
  const names = Object.keys(checksums).filter((name) => isDecrypted || !isEncryptedEntry(name));
  for (const name of names) {
    const entry = entries.get(name);
    if (entry && (isEncryptedEntry(name) || entry.checksum === checksums[name])) continue;
    if (!isImageEntry(name)) {
      throw new AppError(
        'backupCorrupt',
        `Entry "${name}" is missing or does not match its checksum`,
      );
    }
    entries.delete(name);
  }
  return names.filter((name) => PAGE_NAME_PATTERN.test(name));
}

/** Returns the valid and recovered records of a page in the current format. */
export async function readPage(
  context: WorkflowContext,
  entries: UnpackedEntries,
  name: string,
  version: number,
): Promise<BackupPage & { invalidCount: number; hadSensitiveLeaf: boolean }> {
  const page = await readJsonEntry(context, requireEntry(entries, name), backupPageSchema);
  const records = page.records.flatMap(
    (record) => backupRecordSchema.safeParse(record).data ?? recoverRecord(record) ?? [],
  );
  return {
    ...page,
    records:
      version === 1
        ? records.map((record) => ({ ...record, leaf: upgradeLeaf(record.leaf) }))
        : records,
    invalidCount: page.records.length - records.length,
    hadSensitiveLeaf: records.some(({ leaf }) => leaf.isSensitive),
  };
}
