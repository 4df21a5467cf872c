import { z } from 'zod';

import { branchSchema } from '@/domain/branches/branch';
import { getFilePaths, screenshotSchema, type Screenshot } from '@/domain/images/screenshot';
import { version1LeafSchema } from '@/domain/leaves/leaf-upgrade';
import { tripGroupSchema } from '@/domain/trips/trip-group';

/** A backup is a tar file: the manifest, pages of leaves with their images, then the checksums. */
export const BACKUP_MANIFEST = { format: 'nableaf-backup', version: 2 } as const;
export const MANIFEST_NAME = 'manifest.json';
export const CHECKSUMS_NAME = 'checksums.json';
/** The entries whose names start with this are encrypted. */
export const ENCRYPTED_PREFIX = 'private/';
export const PAGE_NAME_PATTERN = /^(private\/)?leaves-\d+\.json$/;
export const ENTRY_NAME_PATTERN = /^(private\/)?(images\/|thumbnails\/)?[\w-]+\.\w+$/;

const encryptionSchema = z.object({
  salt: z.string(),
  /** Derived with the key, so that a wrong passphrase is told apart from a damaged file. */
  verifier: z.string(),
});
export type Encryption = z.infer<typeof encryptionSchema>;

export const manifestSchema = z.object({
  format: z.literal(BACKUP_MANIFEST.format),
  version: z.int().positive(),
  /** Whether sensitive leaves needed authentication. Version 1 did not record it. */
  isLockEnabled: z.boolean().nullable().default(null),
  /** Gives the number of leaves that a truncated file lacks. Version 1 did not record it. */
  leafCount: z.int().nullable().default(null),
  /** Null when no entry is encrypted. */
  encryption: encryptionSchema.nullable().default(null),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The SHA-256 digest of every other entry, by name. An encrypted one has its own tags instead. */
export const checksumsSchema = z.record(z.string(), z.string().nullable());

// Files named after their screenshot cannot overwrite those of another one.
const backupScreenshotSchema = screenshotSchema.refine((screenshot) =>
  getFilePaths(screenshot).every(
    (path) => ENTRY_NAME_PATTERN.test(path) && path.includes(`/${screenshot.id}.`),
  ),
);

export const backupRecordSchema = z
  .object({ leaf: version1LeafSchema, screenshots: z.array(backupScreenshotSchema) })
  .refine(({ leaf, screenshots }) =>
    getFilePaths(leaf).every((path) => screenshots.flatMap(getFilePaths).includes(path)),
  );
export type BackupRecord = z.infer<typeof backupRecordSchema>;

/** A page holds every row that its leaves refer to, so it is restored in its own transaction. */
export const backupPageSchema = z.object({
  branches: z.array(branchSchema),
  tripGroups: z.array(tripGroupSchema),
  /** Each is validated on its own, so that an invalid one does not affect the others. */
  records: z.array(z.unknown()),
});
export interface BackupPage extends z.infer<typeof backupPageSchema> {
  records: BackupRecord[];
}

export function isEncryptedEntry(name: string): boolean {
  return name.startsWith(ENCRYPTED_PREFIX);
}

export function isImageEntry(name: string): boolean {
  return /^(private\/)?(images|thumbnails)\//.test(name);
}

export function listPageScreenshots({ records }: BackupPage): Screenshot[] {
  const screenshots = records.flatMap((record) => record.screenshots);
  return [...new Map(screenshots.map((screenshot) => [screenshot.id, screenshot])).values()];
}
