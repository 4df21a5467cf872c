import type { Leaf, LeafOfKind } from '@/domain/leaves/leaf';
import { computeLeafSchedule } from '@/domain/leaves/lifecycle';
import { protectStoredLeaf } from '@/domain/secrets/leaf-privacy';

function renameStayField(fieldName: string): string {
  return fieldName === 'destinationName' ? 'providerName' : fieldName;
}

function renameStayEntry<Entry extends { fieldName: string }>(entry: Entry): Entry {
  return { ...entry, fieldName: renameStayField(entry.fieldName) };
}

/** Version 1 stored the name of a stay's property in `destinationName`, which is now its city. */
function upgradeStay(leaf: LeafOfKind<'trip'>): Leaf {
  const { fields, lastUpdate } = leaf;
  return {
    ...leaf,
    fields: { ...fields, providerName: fields.destinationName, destinationName: null },
    uncertainFields: leaf.uncertainFields.map(renameStayEntry),
    editedFields: leaf.editedFields.map(renameStayField),
    fieldCapturedAt: Object.fromEntries(
      Object.entries(leaf.fieldCapturedAt).map(([name, time]) => [renameStayField(name), time]),
    ),
    lastUpdate: lastUpdate && { ...lastUpdate, changes: lastUpdate.changes.map(renameStayEntry) },
  };
}

/**
 * Converts a leaf from a version 1 database or backup. `leaf` has been parsed by `leafSchema`, so
 * each new field already has its default.
 */
export function upgradeLeaf(leaf: Leaf): Leaf {
  const isStay = leaf.kind === 'trip' && leaf.fields.mode === 'stay';
  const upgradedLeaf = protectStoredLeaf(isStay ? upgradeStay(leaf) : leaf);
  return { ...upgradedLeaf, ...computeLeafSchedule(upgradedLeaf) };
}
