import type { Draft, FieldValue } from '@/domain/leaves/draft';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { getMajorUnits } from '@/domain/money';
import { getStartTimestamp, type DateValue } from '@/domain/time/date-value';
import { getUtcOffsetMs } from '@/domain/time/time-zone';

interface SerializedDraft {
  kind: LeafKind;
  title: string;
  sensitive: boolean;
  uncertainFields: string[];
  fields: Record<string, unknown>;
  suggestions: Record<string, unknown[]>;
}

const OUTPUT_FIELD_NAMES: Record<string, string | undefined> = {
  bookingReference: 'bookingRef',
  flightNumber: 'flightNo',
  originCode: 'origin',
  destinationCode: 'destination',
  trackingNumber: 'trackingNo',
};

export function getOutputFieldName(fieldName: string): string {
  return OUTPUT_FIELD_NAMES[fieldName] ?? fieldName;
}

export function isDateValue(value: unknown): value is DateValue {
  return typeof value === 'object' && value !== null && 'timeZone' in value;
}

/** Returns "2027-03-05T19:30-05:00", or "2027-03-05" for a whole day. */
export function serializeDateValue(value: DateValue): string {
  if (value.time === null) return value.date;
  const offsetMs = getUtcOffsetMs(getStartTimestamp(value), value.timeZone);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return `${value.date}T${value.time}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

function getDerivedFields({ kind, fields }: Draft): Record<string, unknown> {
  if (kind === 'product') {
    const { price } = fields;
    return { price: price && getMajorUnits(price), currency: price?.currency ?? null };
  }
  if (kind === 'recipe') {
    return { ingredientCount: fields.ingredients.length, stepCount: fields.steps.length };
  }
  return {};
}

function serializeSuggestion(value: FieldValue): string | number {
  if (typeof value !== 'object') return value;
  return isDateValue(value) ? serializeDateValue(value) : getMajorUnits(value);
}

/** Converts a draft to the output format of the `extract` command. */
export function serializeDraft(draft: Draft): SerializedDraft {
  const entries = Object.entries(draft.fields).map(([name, value]) => [
    getOutputFieldName(name),
    isDateValue(value) ? serializeDateValue(value) : value,
  ]);
  return {
    kind: draft.kind,
    title: draft.title,
    sensitive: draft.isSensitive,
    uncertainFields: draft.uncertainFields.map(({ fieldName }) => getOutputFieldName(fieldName)),
    fields: { ...Object.fromEntries(entries), ...getDerivedFields(draft) },
    suggestions: Object.fromEntries(
      Object.entries(draft.suggestions).map(([name, values]) => [
        getOutputFieldName(name),
        values.map(serializeSuggestion),
      ]),
    ),
  };
}
