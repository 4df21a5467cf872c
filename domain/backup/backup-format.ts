import { z } from 'zod';

import { branchSchema } from '@/domain/branches/branch';
import { getFilePaths, screenshotSchema } from '@/domain/images/screenshot';
import { version1LeafSchema } from '@/domain/leaves/leaf-upgrade';
import { tripGroupSchema } from '@/domain/trips/trip-group';

/** A backup is a tar file: the manifest, pages of leaves with their images, then the checksums. */
export const BACKUP_MANIFEST = { format: 'nableaf-backup', version: 2 } as const;
export const MANIFEST_NAME = 'manifest.json';
export const CHECKSUMS_NAME = 'checksums.json';
export const PAGE_NAME_PREFIX = 'leaves-';
export const ENTRY_NAME_PATTERN = /^(images\/|thumbnails\/)?[\w-]+\.\w+$/;

export const manifestSchema = z.object({
  format: z.literal(BACKUP_MANIFEST.format),
  version: z.int().positive(),
  /** Whether sensitive leaves needed authentication. Version 1 did not record it. */
  isLockEnabled: z.boolean().nullable().default(null),
});

/** The SHA-256 digest of every other entry, by name. */
export const checksumsSchema = z.record(z.string(), z.string());

// Files named after their screenshot cannot overwrite those of another one.
const backupScreenshotSchema = screenshotSchema.refine((screenshot) =>
  getFilePaths(screenshot).every((path) => path.includes(`/${screenshot.id}.`)),
);

const backupRecordSchema = z
  .object({ leaf: version1LeafSchema, screenshots: z.array(backupScreenshotSchema) })
  .refine(({ leaf, screenshots }) =>
    getFilePaths(leaf).every((path) => screenshots.flatMap(getFilePaths).includes(path)),
  );
export type BackupRecord = z.infer<typeof backupRecordSchema>;

/** A page holds every row that its leaves refer to, so it is restored in its own transaction. */
export const backupPageSchema = z.object({
  branches: z.array(branchSchema),
  tripGroups: z.array(tripGroupSchema),
  records: z.array(backupRecordSchema),
});
export type BackupPage = z.infer<typeof backupPageSchema>;

export function listPageFiles({ records }: BackupPage): string[] {
  return records.flatMap(({ screenshots }) => screenshots.flatMap(getFilePaths));
}
