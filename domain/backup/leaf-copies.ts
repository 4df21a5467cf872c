import { editedContentSchema } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { listChangedFields } from '@/domain/leaves/leaf-edit';
import { TRIP_GROUP_KINDS } from '@/domain/trips/trip-group';
import { addRevisions, listRevisions, recordEdit } from '@/domain/updates/apply-update';
import { findUpdateTarget } from '@/domain/updates/find-update-target';
import { setFieldValues } from '@/domain/updates/plan-fields';
import type { Revision } from '@/domain/updates/revision';

/** Each import stores its image under a new path, so `ticketImagePath` is not compared. */
function listDifferences(leaf: Leaf, other: Leaf): string[] {
  const names = listChangedFields({ original: other, edited: leaf });
  return names.filter((name) => name !== 'ticketImagePath');
}

/** Returns the names of the values that the user set on `leaf` and that differ on `other`. */
function listOwnEdits(leaf: Leaf, other: Leaf): string[] {
  const editedNames = [
    ...leaf.editedFields,
    ...leaf.revisions.flatMap(({ isEdit, fieldNames }) => (isEdit ? (fieldNames ?? []) : [])),
    ...(leaf.otherKindContents.length > 0 ? ['kind'] : []),
  ];
  if (editedNames.length === 0) return [];
  return listDifferences(leaf, other).filter((name) => editedNames.includes(name));
}

function differsOnlyByEdits(leaf: Leaf, other: Leaf): boolean {
  const editedNames = [...listOwnEdits(leaf, other), ...listOwnEdits(other, leaf)];
  return listDifferences(leaf, other).every((name) => editedNames.includes(name));
}

/** One image can give several legs or events, which differ in both title and start. */
function isOtherPlan(leaf: Leaf, other: Leaf): boolean {
  const hasSeveralPlans = leaf.kind === other.kind && ['trip', 'event'].includes(leaf.kind);
  return hasSeveralPlans && leaf.title !== other.title && leaf.dueAt !== other.dueAt;
}

type CopyPredicate = (leaf: Leaf, other: Leaf, isOnlyPair: boolean) => boolean;

/**
 * The predicates for whether two leaves of one image are copies, strictest first. `isOnlyPair` is true
 * when that image has no other unmatched leaf on either side.
 */
export const COPY_PREDICATES: readonly CopyPredicate[] = [
  (leaf, other) => listDifferences(leaf, other).length === 0,
  (leaf, other) => findUpdateTarget([other], leaf, 'certain') !== null,
  differsOnlyByEdits,
  (leaf, other) => findUpdateTarget([other], leaf, 'likely') !== null,
  (leaf, other, isOnlyPair) => isOnlyPair && !isOtherPlan(leaf, other),
];

export function replaceFilePaths(leaf: Leaf, newPaths: ReadonlyMap<unknown, string>): Leaf {
  if (newPaths.size === 0) return leaf;
  return JSON.parse(
    JSON.stringify(leaf),
    (_key, value: unknown) => newPaths.get(value) ?? value,
  ) as Leaf;
}

function getRevisionKey({ isEdit, statedAt, imagePath, fieldNames }: Revision): string {
  return isEdit ? String(statedAt) : `${imagePath}:${fieldNames}`;
}

/** Adds the screenshots and edits that only `source` has. Both must use the same file paths. */
function addMissingRevisions(leaf: Leaf, source: Leaf, now: number): Leaf {
  // A change of kind restarts the revisions, so the two lists cannot be compared.
  if (leaf.otherKindContents.length + source.otherKindContents.length > 0) return leaf;
  const keys = listRevisions(leaf).map(getRevisionKey);
  const revisions = listRevisions(source).filter(
    (revision) => !keys.includes(getRevisionKey(revision)),
  );
  if (revisions.length === 0) return leaf;
  const texts = [leaf, source].flatMap(({ rawText }) => rawText.split('\n\n'));
  const editedFields = [...new Set([...leaf.editedFields, ...source.editedFields])];
  return addRevisions(
    { ...leaf, editedFields, rawText: [...new Set(texts)].join('\n\n') },
    revisions,
    now,
  );
}

/** Like `addMissingRevisions`, but the edits of `leaf` also take precedence over a later screenshot. */
function mergeKeepingEdits(leaf: Leaf, source: Leaf, now: number): Leaf {
  const merged = addMissingRevisions(leaf, source, now);
  if (merged === leaf) return leaf;
  const editedNames = listOwnEdits(leaf, source);
  const entries = Object.entries(leaf.fields).filter(([name]) => editedNames.includes(name));
  return recordEdit(
    merged,
    { ...merged, ...setFieldValues(merged, Object.fromEntries(entries)) },
    now,
  );
}

/** Returns null when both were edited and neither descends from the other. */
function mergeCopyContent(stored: Leaf, restored: Leaf, now: number): Leaf | null {
  if (listOwnEdits(restored, stored).length === 0) return mergeKeepingEdits(stored, restored, now);
  if (listOwnEdits(stored, restored).length === 0) return mergeKeepingEdits(restored, stored, now);
  return stored.id === restored.id ? addMissingRevisions(stored, restored, now) : null;
}

/** A leaf that was imported again lacks what the user chose for its copy in the backup. */
function inheritUserState(leaf: Leaf, restored: Leaf): Leaf {
  const canBeGrouped = TRIP_GROUP_KINDS.includes(leaf.kind);
  return {
    ...leaf,
    tripGroupId: canBeGrouped ? (restored.tripGroupId ?? leaf.tripGroupId) : null,
    branchId: leaf.branchId ?? restored.branchId,
    completedAt: leaf.completedAt ?? restored.completedAt,
    customReminderAt: leaf.customReminderAt ?? restored.customReminderAt,
    calendarEntryStartAt: leaf.calendarEntryStartAt ?? restored.calendarEntryStartAt,
    calendarEntryJson: leaf.calendarEntryJson ?? restored.calendarEntryJson,
    isAutoArchiveDisabled: leaf.isAutoArchiveDisabled || restored.isAutoArchiveDisabled,
  };
}

function inheritPrivacy(leaf: Leaf, other: Leaf): Leaf {
  if (leaf.isSensitive || !other.isSensitive) return leaf;
  return { ...leaf, isSensitive: true, visibleLabel: other.visibleLabel };
}

/**
 * Returns what a stored leaf and its copy from a backup become: one leaf with the stored id, or
 * both when each has its own edits. The screenshots of `restored` belong to the last one.
 */
export function mergeCopies(stored: Leaf, restored: Leaf, now: number): Leaf[] {
  const content = mergeCopyContent(stored, restored, now);
  if (content === null) return [inheritPrivacy(stored, restored), inheritPrivacy(restored, stored)];
  const merged: Leaf = {
    ...inheritPrivacy(stored, restored),
    ...editedContentSchema.parse(content),
    rawText: content.rawText,
    imagePath: content.imagePath,
    thumbnailPath: content.thumbnailPath,
    capturedAt: content.capturedAt,
    cancelledAt: content.cancelledAt,
    otherKindContents: content.otherKindContents,
    revisions: content.revisions,
  };
  return [stored.id === restored.id ? merged : inheritUserState(merged, restored)];
}
