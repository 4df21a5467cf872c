import type { FieldChange, Leaf, MergeableValue } from '@/domain/leaves/leaf';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import type { LeafFields, LeafKind } from '@/domain/leaves/leaf-fields';
import { getStartTimestamp, type DateValue } from '@/domain/time/date-value';
import { delayTrip } from '@/domain/trips/trip-delay';

type TripFields = LeafFields<'trip'>;
type FieldValues = Record<string, MergeableValue | null>;

const MERGEABLE_FIELDS: { [Kind in LeafKind]?: (keyof LeafFields<Kind>)[] } = {
  event: ['start', 'end', 'venue'],
  trip: [
    'gate',
    'seat',
    'terminal',
    'departAt',
    'boardingAt',
    'arriveAt',
    'bookingReference',
    'passengerName',
    'originCode',
    'originName',
    'destinationCode',
    'destinationName',
    'ticketImagePath',
  ],
};

function getFieldValue(leaf: Leaf, fieldName: string): MergeableValue | null {
  return (leaf.fields as FieldValues)[fieldName];
}

function setFieldValues(leaf: Leaf, entries: [string, MergeableValue | null][]): Leaf {
  return { ...leaf, fields: { ...leaf.fields, ...Object.fromEntries(entries) } } as Leaf;
}

/** Ranks a blank below a date alone, and a date alone below every other value. */
function getPrecision(value: MergeableValue | null): number {
  if (value === null) return 0;
  return typeof value === 'object' && value.time === null ? 1 : 2;
}

function shouldReplaceField(existing: Leaf, incoming: Leaf, fieldName: string): boolean {
  if (incoming.editedFields.includes(fieldName)) return getFieldValue(incoming, fieldName) !== null;
  if (existing.editedFields.includes(fieldName)) return false;
  const precision = getPrecision(getFieldValue(incoming, fieldName));
  const existingPrecision = getPrecision(getFieldValue(existing, fieldName));
  if (precision === 0 || precision !== existingPrecision) return precision > existingPrecision;
  return incoming.capturedAt >= (existing.fieldCapturedAt[fieldName] ?? existing.capturedAt);
}

// Without an airport, extraction assumes the phone's zone. The other screenshot may know the real one.
function adoptAirportZones(leaf: Leaf, other: Leaf): Leaf {
  if (leaf.kind !== 'trip' || other.kind !== 'trip') return leaf;
  const hasOrigin = (fields: TripFields): boolean => !!(fields.originCode ?? fields.originName);
  const timeZone = (other.fields.departAt ?? other.fields.boardingAt)?.timeZone;
  if (hasOrigin(leaf.fields) || !hasOrigin(other.fields) || timeZone === undefined) return leaf;
  const setZone = (value: DateValue | null): DateValue | null => value && { ...value, timeZone };
  const fieldNames = (['departAt', 'boardingAt'] as const).filter(
    (name) => !leaf.editedFields.includes(name),
  );
  return setFieldValues(
    leaf,
    fieldNames.map((name) => [name, setZone(leaf.fields[name])]),
  );
}

// A delay notice gives only the new departure. An unchanged arrival would archive the leaf in flight.
function applyDepartureDelay(existing: Leaf, incoming: Leaf): Leaf {
  if (existing.kind !== 'trip' || incoming.kind !== 'trip') return existing;
  const [previous, next] = [existing.fields.departAt, incoming.fields.departAt];
  if (!previous?.time || !next?.time) return existing;
  const delayed = delayTrip(existing.fields, getStartTimestamp(next) - getStartTimestamp(previous));
  const fieldNames = (['boardingAt', 'arriveAt'] as const).filter(
    (name) => !existing.editedFields.includes(name),
  );
  return setFieldValues(
    existing,
    fieldNames.map((name) => [name, delayed[name]]),
  );
}

function listChanges(previous: Leaf, next: Leaf, fieldNames: string[]): FieldChange[] {
  return fieldNames.flatMap((fieldName) => {
    const previousValue = getFieldValue(previous, fieldName);
    const value = getFieldValue(next, fieldName);
    return value === null || isSameValue(value, previousValue)
      ? []
      : { fieldName, previousValue, value };
  });
}

/** Updates `existing` from another screenshot of the same trip or event. Blanks erase nothing. */
export function mergeLeaf(existing: Leaf, incoming: Leaf): Leaf {
  const fieldNames: string[] = MERGEABLE_FIELDS[existing.kind] ?? [];
  const replacedNames = fieldNames.filter((name) => shouldReplaceField(existing, incoming, name));
  const source = adoptAirportZones(incoming, existing);
  const target = adoptAirportZones(existing, incoming);
  const merged = setFieldValues(
    replacedNames.includes('departAt') ? applyDepartureDelay(target, source) : target,
    replacedNames.map((name) => [name, getFieldValue(source, name)]),
  );
  const changes = listChanges(existing, merged, fieldNames);
  const hasNewRoute = changes.some(
    ({ fieldName, previousValue }) => fieldName === 'destinationName' && previousValue === null,
  );
  const usesIncomingTitle =
    incoming.editedFields.includes('title') ||
    (hasNewRoute && !existing.editedFields.includes('title'));
  const { capturedAt, importedAt } = incoming;
  return {
    ...merged,
    title: usesIncomingTitle ? incoming.title : existing.title,
    rawText: `${existing.rawText}\n\n${incoming.rawText}`,
    isSensitive: existing.isSensitive || incoming.isSensitive,
    lastImportedAt: importedAt,
    lastOpenedAt: importedAt,
    uncertainFields: [
      ...existing.uncertainFields.filter(({ fieldName }) => !replacedNames.includes(fieldName)),
      ...incoming.uncertainFields.filter(({ fieldName }) => replacedNames.includes(fieldName)),
    ],
    editedFields: [...new Set([...existing.editedFields, ...incoming.editedFields])],
    fieldCapturedAt: {
      ...existing.fieldCapturedAt,
      ...Object.fromEntries(replacedNames.map((name) => [name, capturedAt])),
    },
    lastUpdate: changes.length === 0 ? existing.lastUpdate : { capturedAt, changes },
  };
}

/** Returns the changes of the last update that no later edit has replaced. */
export function listCurrentChanges(leaf: Leaf): FieldChange[] {
  return (leaf.lastUpdate?.changes ?? []).filter(({ fieldName, value }) =>
    isSameValue(getFieldValue(leaf, fieldName), value),
  );
}

/** The screenshot stays attached, so it is neither lost nor imported again. */
export function revertLastUpdate(leaf: Leaf): Leaf {
  const revertedLeaf = setFieldValues(
    leaf,
    listCurrentChanges(leaf).map(({ fieldName, previousValue }) => [fieldName, previousValue]),
  );
  return { ...revertedLeaf, lastUpdate: null };
}
