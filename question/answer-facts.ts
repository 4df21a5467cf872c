import type { LeafDetails, LeafFields, LeafKind } from '@/domain/leaves/leaf-fields';
import { getOpeningStatusText } from '@/domain/opening-hours';
import { getFieldLabels, listLeafFacts, type LeafFact } from '@/domain/presentation/leaf-facts';
import type { TimeContext } from '@/domain/time/date-value';
import { describeRoute } from '@/domain/trips/trip-route';
import type { Intent } from '@/question/intents';

/** Facts that are computed from fields. */
const DERIVED_FIELD_NAMES: Partial<Record<LeafKind, string[]>> = {
  trip: ['route', 'duration'],
  place: ['openingStatus'],
};

function formatLocation(name: string | null, code: string | null): string | null {
  return name && code ? `${name} (${code})` : (name ?? code);
}

function listTripFacts(fields: LeafFields<'trip'>, time: TimeContext): LeafFact[] {
  const origin = formatLocation(fields.originName, fields.originCode);
  const destination = formatLocation(fields.destinationName, fields.destinationCode);
  return [
    { fieldName: 'route', label: 'From', value: origin },
    { fieldName: 'route', label: fields.mode === 'stay' ? 'Where' : 'To', value: destination },
    { fieldName: 'duration', label: 'Lasts', value: describeRoute(fields, time).duration },
  ].filter((fact): fact is LeafFact => fact.value !== null);
}

function listPlaceFacts({ hours }: LeafFields<'place'>, time: TimeContext): LeafFact[] {
  if (hours.length === 0) return [];
  return [
    { fieldName: 'openingStatus', label: 'Right now', value: getOpeningStatusText(hours, time) },
  ];
}

/** True when the leaf has a field for `intent`, even an empty one. */
export function hasIntentField(leaf: LeafDetails, { fieldNames }: Intent): boolean {
  const labels = getFieldLabels(leaf);
  return fieldNames.some(
    (name) => name in labels || DERIVED_FIELD_NAMES[leaf.kind]?.includes(name),
  );
}

/** Returns the facts of `fieldNames` in that order, without empty or repeated values. */
export function listAnswerFacts(
  leaf: LeafDetails,
  fieldNames: string[],
  time: TimeContext,
): LeafFact[] {
  if (fieldNames.length === 0) return [];
  const facts = [
    ...listLeafFacts(leaf, time),
    ...(leaf.kind === 'trip' ? listTripFacts(leaf.fields, time) : []),
    ...(leaf.kind === 'place' ? listPlaceFacts(leaf.fields, time) : []),
  ];
  const latestPrice = facts.find(({ fieldName }) => fieldName === 'lastPrice')?.value;
  return [...new Set(fieldNames)]
    .flatMap((name) => facts.filter(({ fieldName }) => fieldName === name))
    .filter(({ fieldName, value }) => fieldName !== 'price' || value !== latestPrice);
}
