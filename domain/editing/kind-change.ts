import type { EditedContent, LeafContent } from '@/domain/leaves/draft';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import { dateValueSchema } from '@/domain/time/date-value';

/** Stored values by field name or "title". */
export type FieldValues = Record<string, unknown>;

/** Fields that have the same meaning in different kinds, the preferred target first. */
const EQUIVALENT_FIELDS = [
  ['start', 'departAt', 'deadline', 'expiresAt', 'expectedDate'],
  ['end', 'arriveAt'],
  ['venue', 'destinationName', 'address'],
  ['url', 'storeUrl', 'trackingUrl', 'meetingUrl'],
];

/** `expectedDate` has no time, so it neither receives one nor removes that of `targetValue`. */
function convertValue(
  value: unknown,
  sourceName: string,
  targetName: string,
  targetValue: unknown,
): unknown {
  if (targetName === 'expectedDate') return { ...dateValueSchema.parse(value), time: null };
  if (sourceName !== 'expectedDate') return value;
  return {
    ...dateValueSchema.parse(targetValue ?? value),
    date: dateValueSchema.parse(value).date,
  };
}

/** Returns what the user entered in `source`, under the matching field names of `target`. */
export function mapEditedValues(source: EditedContent, target: LeafContent): FieldValues {
  const targetValues: FieldValues = { ...target.fields, title: target.title };
  const entries = Object.entries({ ...source.fields, title: source.title }).flatMap(
    ([name, value]) => {
      if (value === null || !source.editedFields.includes(name)) return [];
      const equivalentNames = EQUIVALENT_FIELDS.find((names) => names.includes(name)) ?? [];
      const targetNames = [name, ...equivalentNames].filter((other) => other in targetValues);
      // A venue that became the address of a place must not return as the address of the event.
      const isPresent = targetNames.some((other) => isSameValue(targetValues[other], value));
      if (targetNames.length === 0 || isPresent) return [];
      const [targetName] = targetNames;
      // A venue or destination substitutes for a missing address, but is less exact than one.
      if (targetName === 'address' && name !== 'address' && targetValues.address !== null)
        return [];
      return [[targetName, convertValue(value, name, targetName, targetValues[targetName])]];
    },
  );
  return Object.fromEntries(entries);
}
