import { isSameName } from '@/domain/leaves/event-match';
import type { FieldChange, Leaf, MergeableValue } from '@/domain/leaves/leaf';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import type { LeafFields, LeafKind } from '@/domain/leaves/leaf-fields';
import { mergePrivacy } from '@/domain/secrets/leaf-privacy';
import { getStartTimestamp, moveWithStart, type DateValue } from '@/domain/time/date-value';
import { alignFlight } from '@/domain/trips/flight-alignment';
import { delayTrip } from '@/domain/trips/trip-delay';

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

function isDateOnly(value: MergeableValue): boolean {
  return typeof value === 'object' && value.time === null;
}

/** True when `leaf` has a certain value that `other` lists as one of its uncertain readings. */
function resolvesUncertainty(leaf: Leaf, other: Leaf, fieldName: string): boolean {
  const [uncertainty, otherUncertainty] = [leaf, other].map(({ uncertainFields }) =>
    uncertainFields.find((field) => field.fieldName === fieldName),
  );
  if (uncertainty !== undefined || otherUncertainty === undefined) return false;
  const readings = [getFieldValue(other, fieldName), ...otherUncertainty.alternatives];
  return readings.some((reading) => isSameValue(reading, getFieldValue(leaf, fieldName)));
}

function isRescheduledEvent(existing: Leaf, incoming: Leaf): boolean {
  if (existing.kind !== 'event' || incoming.kind !== 'event') return false;
  return existing.fields.start?.date !== incoming.fields.start?.date;
}

function shouldReplaceField(existing: Leaf, incoming: Leaf, fieldName: string): boolean {
  const value = getFieldValue(incoming, fieldName);
  const existingValue = getFieldValue(existing, fieldName);
  if (value === null) return false;
  if (incoming.editedFields.includes(fieldName)) return true;
  if (existing.editedFields.includes(fieldName)) return false;
  if (existingValue === null || resolvesUncertainty(incoming, existing, fieldName)) return true;
  if (resolvesUncertainty(existing, incoming, fieldName)) return false;
  if (isDateOnly(value) !== isDateOnly(existingValue) && !isRescheduledEvent(existing, incoming)) {
    return isDateOnly(existingValue);
  }
  return incoming.capturedAt >= (existing.fieldCapturedAt[fieldName] ?? existing.capturedAt);
}

// A notice gives only the new start. An unchanged end would archive the leaf at the wrong time.
function moveDependentDates(leaf: Leaf, other: Leaf): Leaf {
  const entries: [string, DateValue | null][] = [];
  if (leaf.kind === 'event' && other.kind === 'event') {
    entries.push(['end', moveWithStart(leaf.fields.end, leaf.fields.start, other.fields.start)]);
  }
  if (leaf.kind === 'trip' && other.kind === 'trip') {
    const [previous, next] = [leaf.fields.departAt, other.fields.departAt];
    if (!previous?.time || !next?.time) return leaf;
    const delayed = delayTrip(leaf.fields, getStartTimestamp(next) - getStartTimestamp(previous));
    entries.push(['boardingAt', delayed.boardingAt], ['arriveAt', delayed.arriveAt]);
  }
  const uneditedEntries = entries.filter(([name]) => !leaf.editedFields.includes(name));
  return setFieldValues(leaf, uneditedEntries);
}

function mergeFields(existing: Leaf, incoming: Leaf, fieldNames: string[]): Leaf {
  const replacedNames = fieldNames.filter((name) => shouldReplaceField(existing, incoming, name));
  const startName = existing.kind === 'trip' ? 'departAt' : 'start';
  const isStartReplaced = replacedNames.includes(startName);
  // A start that was only misread, as an edit or a resolved uncertainty implies, moves nothing.
  const isStartOutdated =
    !isStartReplaced &&
    !existing.editedFields.includes(startName) &&
    !resolvesUncertainty(existing, incoming, startName);
  const target = isStartReplaced ? moveDependentDates(existing, incoming) : existing;
  const source = isStartOutdated ? moveDependentDates(incoming, existing) : incoming;
  return {
    ...setFieldValues(
      target,
      replacedNames.map((name) => [name, getFieldValue(source, name)]),
    ),
    uncertainFields: [
      ...existing.uncertainFields.filter(({ fieldName }) => !replacedNames.includes(fieldName)),
      ...incoming.uncertainFields.filter(({ fieldName }) => replacedNames.includes(fieldName)),
    ],
    fieldCapturedAt: {
      ...existing.fieldCapturedAt,
      ...Object.fromEntries(replacedNames.map((name) => [name, incoming.capturedAt])),
    },
  };
}

function alignLeaf(leaf: Leaf, other: Leaf): Leaf {
  return leaf.kind === 'trip' && other.kind === 'trip' ? alignFlight(leaf, other) : leaf;
}

function clearStaleCoordinates(previous: Leaf, next: Leaf): Leaf {
  if (previous.kind !== 'event' || next.kind !== 'event') return next;
  const { venue } = previous.fields;
  if (venue === null || isSameName(venue, next.fields.venue)) return next;
  return { ...next, fields: { ...next.fields, coordinates: null } };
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
  const merged = mergeFields(
    alignLeaf(existing, incoming),
    alignLeaf(incoming, existing),
    fieldNames,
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
    ...clearStaleCoordinates(existing, merged),
    title: usesIncomingTitle ? incoming.title : existing.title,
    rawText: `${existing.rawText}\n\n${incoming.rawText}`,
    ...mergePrivacy(existing, incoming),
    lastImportedAt: importedAt,
    lastOpenedAt: importedAt,
    editedFields: [...new Set([...existing.editedFields, ...incoming.editedFields])],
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
  const changes = listCurrentChanges(leaf);
  const revertedLeaf = setFieldValues(
    leaf,
    changes.map(({ fieldName, previousValue }) => [fieldName, previousValue]),
  );
  const uncertainFields = leaf.uncertainFields.filter((field) =>
    changes.every(({ fieldName }) => fieldName !== field.fieldName),
  );
  return { ...revertedLeaf, uncertainFields, lastUpdate: null };
}
