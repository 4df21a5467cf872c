import { locateDate } from '@/domain/leaves/date-location';
import type { Draft, FieldValue, LeafContent } from '@/domain/leaves/draft';
import { isSameValue } from '@/domain/leaves/leaf-edit';
import { formatMoney, moneySchema } from '@/domain/money';
import { formatDateDifference } from '@/domain/presentation/field-change-text';
import { dateValueSchema, type TimeContext } from '@/domain/time/date-value';

export const MAX_SHOWN_SUGGESTION_COUNT = 3;

/** False for an empty value, and for a list or position. */
export function isFieldValue(value: unknown): value is FieldValue {
  if (typeof value === 'string') return value !== '';
  if (typeof value === 'number') return value > 0;
  return (
    value !== null &&
    [dateValueSchema, moneySchema].some((schema) => schema.safeParse(value).success)
  );
}

/** Returns the draft's own value for `fieldName`, then its other values, without duplicates. */
export function listCandidateValues(draft: Draft, fieldName: string): FieldValue[] {
  const ownValues: Record<string, unknown> = { ...draft.fields, title: draft.title };
  const values = [
    [ownValues[fieldName]].filter(isFieldValue),
    draft.uncertainFields.find((field) => field.fieldName === fieldName)?.alternatives ?? [],
    draft.suggestions[fieldName] ?? [],
  ].flat();
  return values.filter(
    (value, index) => values.findIndex((other) => isSameValue(other, value)) === index,
  );
}

/** Returns the suggestions for saved `content`, from the drafts that its screenshots give now. */
export function collectSuggestions(content: LeafContent, drafts: Draft[]): Draft['suggestions'] {
  return Object.fromEntries(
    ['title', ...Object.keys(content.fields)].map((name) => [
      name,
      drafts.flatMap((draft) => listCandidateValues(draft, name)),
    ]),
  );
}

/** A date on the day of the form's current value gives only its time. */
export function formatSuggestion(
  value: FieldValue,
  fieldName: string,
  formValues: Record<string, unknown>,
  time: TimeContext,
): string {
  if (typeof value === 'string') return value;
  // The only numeric fields hold minutes.
  if (typeof value === 'number') return `${value} min`;
  if ('currency' in value) return formatMoney(value, time.locale);
  const currentDate = dateValueSchema.safeParse(formValues[fieldName]).data ?? null;
  return formatDateDifference(locateDate(value, fieldName, formValues), currentDate, time);
}
