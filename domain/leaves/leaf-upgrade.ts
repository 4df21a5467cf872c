import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '@/domain/leaves/draft';
import { leafSchema, type Leaf } from '@/domain/leaves/leaf';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import { computeLeafSchedule } from '@/domain/leaves/lifecycle';
import { protectStoredLeaf } from '@/domain/secrets/leaf-privacy';
import { dateValueSchema } from '@/domain/time/date-value';
import { formatRentalTitle } from '@/domain/trips/trip-mode';
import { getFieldValue, setFieldValues } from '@/domain/updates/plan-fields';
import { createRevision, type Revision } from '@/domain/updates/revision';

const changedValueSchema = z.union([dateValueSchema, z.string()]).nullable();
const fieldChangeSchema = z.object({
  fieldName: z.string(),
  previousValue: changedValueSchema,
  value: changedValueSchema,
});

/** Reads a leaf of any version, and keeps the two version 1 fields that `revisions` replaced. */
export const version1LeafSchema = leafSchema.and(
  z.object({
    /** By field name, the capture time of the later screenshot that set it. */
    fieldCapturedAt: z.record(z.string(), z.number()).optional(),
    lastUpdate: z.object({ capturedAt: z.number(), changes: z.array(fieldChangeSchema) }).nullish(),
  }),
);
type Version1Leaf = z.infer<typeof version1LeafSchema>;

/** Version 1 gave a plan one of these titles when its screenshot also had a secret. */
const SECRET_TITLES = [
  'Wi-Fi password',
  'Recovery key',
  'Password',
  'Bank details',
  'Card details',
  'Private details',
];

function renameStayField(fieldName: string): string {
  return fieldName === 'destinationName' ? 'providerName' : fieldName;
}

function renameStayEntry<Entry extends { fieldName: string }>(entry: Entry): Entry {
  return { ...entry, fieldName: renameStayField(entry.fieldName) };
}

/** Version 1 stored the name of a stay's property in `destinationName`, which is now its city. */
function upgradeStay(leaf: Version1Leaf): Version1Leaf {
  if (leaf.kind !== 'trip' || leaf.fields.mode !== 'stay') return leaf;
  const { fields, fieldCapturedAt = {}, lastUpdate } = leaf;
  return {
    ...leaf,
    fields: { ...fields, providerName: fields.destinationName, destinationName: null },
    uncertainFields: leaf.uncertainFields.map(renameStayEntry),
    editedFields: leaf.editedFields.map(renameStayField),
    fieldCapturedAt: Object.fromEntries(
      Object.entries(fieldCapturedAt).map(([name, time]) => [renameStayField(name), time]),
    ),
    lastUpdate: lastUpdate && { ...lastUpdate, changes: lastUpdate.changes.map(renameStayEntry) },
  };
}

function derivePlanTitle({ kind, fields }: Leaf): string | null {
  if (kind === 'event') return fields.venue && `Event at ${fields.venue}`;
  if (kind === 'parcel') return fields.carrier && `${fields.carrier} parcel`;
  if (kind !== 'trip') return null;
  if (fields.mode === 'stay') return fields.providerName && formatRentalTitle(fields);
  const destination = fields.destinationName ?? fields.destinationCode;
  return destination ? `Trip to ${destination}` : fields.flightNumber;
}

function upgradeTitle(leaf: Version1Leaf): Version1Leaf {
  if (!SECRET_TITLES.includes(leaf.title) || leaf.editedFields.includes('title')) return leaf;
  return { ...leaf, title: derivePlanTitle(leaf)?.trim().slice(0, MAX_TITLE_LENGTH) || leaf.title };
}

/** Gives each value the age that it had, and keeps the last update undoable. */
function createRevisions(
  leaf: Leaf,
  { fieldCapturedAt = {}, lastUpdate }: Version1Leaf,
): Revision[] {
  const { imagePath, capturedAt, editedFields, lastOpenedAt } = leaf;
  const changes = (lastUpdate?.changes ?? []).filter(({ fieldName, value }) =>
    isSameValue(getFieldValue(leaf, fieldName), value),
  );
  const previousValues = changes.map(({ fieldName, previousValue }) => [fieldName, previousValue]);
  const content = setFieldValues(leaf, Object.fromEntries(previousValues));
  const changedNames = changes.map(({ fieldName }) => fieldName);
  const captures = [...new Set(Object.values(fieldCapturedAt))].map((statedAt) => ({
    imagePath,
    statedAt,
    content,
    fieldNames: Object.keys(fieldCapturedAt).filter(
      (name) => fieldCapturedAt[name] === statedAt && !changedNames.includes(name),
    ),
  }));
  // Version 1 did not record which screenshot made the update, so undo detaches none.
  const update = {
    imagePath: `${imagePath}#update`,
    statedAt: Math.max(capturedAt, lastUpdate?.capturedAt ?? 0),
    content: leaf,
    fieldNames: changedNames,
  };
  // It did not record the time of an edit either, which is at most the last opening.
  const edit = {
    isEdit: true,
    imagePath,
    statedAt: lastOpenedAt,
    content: leaf,
    fieldNames: editedFields,
  };
  const laterRevisions = [...captures, update, edit].filter(
    ({ fieldNames }) => fieldNames.length > 0,
  );
  if (laterRevisions.length === 0) return [];
  return [{ imagePath, statedAt: capturedAt, content }, ...laterRevisions].map(createRevision);
}

/** Converts a leaf from a version 1 database or backup. Each new field already has its default. */
export function upgradeLeaf(storedLeaf: Version1Leaf): Leaf {
  const version1Leaf = upgradeTitle(upgradeStay(storedLeaf));
  const leaf = protectStoredLeaf(leafSchema.parse(version1Leaf));
  // Version 1 stored a failed recognition as a note without text.
  const recognitionFailureCount = leaf.kind === 'note' && leaf.rawText === '' ? 1 : 0;
  const revisions = createRevisions(leaf, version1Leaf);
  return { ...leaf, ...computeLeafSchedule(leaf), recognitionFailureCount, revisions };
}
