import { z } from 'zod';

import { backupRecordSchema, type BackupRecord } from '@/domain/backup/backup-format';
import { screenshotSchema, type Screenshot } from '@/domain/images/screenshot';
import { draftSchema } from '@/domain/leaves/draft';
import { createLeaf } from '@/domain/leaves/leaf-creation';

/** Requires only what identifies a record and its images. */
const damagedRecordSchema = z.object({
  leaf: z.looseObject({
    id: z.string(),
    rawText: z.string().catch(''),
    fields: z.record(z.string(), z.unknown()).catch({}),
    // A leaf that has lost its flag may have been sensitive.
    isSensitive: z.preprocess((value) => Boolean(value ?? true), z.boolean()).catch(true),
  }),
  screenshots: z
    .array(
      screenshotSchema.extend({
        lines: screenshotSchema.shape.lines.catch([]),
        barcodes: screenshotSchema.shape.barcodes.catch([]),
      }),
    )
    .min(1),
});
type DamagedLeaf = z.infer<typeof damagedRecordSchema>['leaf'];

function createNoteRecord(
  { id, rawText, isSensitive }: DamagedLeaf,
  screenshots: Screenshot[],
): BackupRecord {
  const [screenshot] = screenshots;
  const draft = draftSchema.parse({
    kind: 'note',
    title: 'Recovered leaf',
    fields: {},
    uncertainFields: [],
    isSensitive,
    isTicket: false,
  });
  const origin = { id, screenshot, rawText, editedFields: [], now: screenshot.capturedAt };
  return { leaf: createLeaf(draft, origin), screenshots };
}

/**
 * Rebuilds a record that `backupRecordSchema` rejects. It starts as a note of its screenshots, and
 * takes each stored value that leaves it valid. Returns null when it has no usable screenshot.
 */
export function recoverRecord(value: unknown): BackupRecord | null {
  const damaged = damagedRecordSchema.safeParse(value).data;
  if (damaged === undefined) return null;
  let record = createNoteRecord(damaged.leaf, damaged.screenshots);
  function assignIfValid(changes: object): void {
    const candidate = { ...record, leaf: { ...record.leaf, ...changes } };
    record = backupRecordSchema.safeParse(candidate).data ?? record;
  }

  const { fields, ...properties } = damaged.leaf;
  for (const name of Object.keys(properties)) assignIfValid({ [name]: properties[name] });
  for (const name of Object.keys(fields)) {
    assignIfValid({ fields: { ...record.leaf.fields, [name]: fields[name] } });
  }
  return backupRecordSchema.safeParse(record).data ?? null;
}
