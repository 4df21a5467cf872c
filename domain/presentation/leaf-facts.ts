import { locateDate } from '@/domain/leaves/date-location';
import type { LeafContent } from '@/domain/leaves/draft';
import type { LeafDetails, LeafFields, LeafKind } from '@/domain/leaves/leaf-fields';
import { formatMoney, type Money } from '@/domain/money';
import { formatWeeklyHours } from '@/domain/opening-hours';
import { EVENT_LABELS, getTripLabels } from '@/domain/presentation/field-labels';
import { formatAbsoluteDate } from '@/domain/time/date-format';
import type { DateValue, TimeContext } from '@/domain/time/date-value';

/** A field that has a value, as text. */
export interface LeafFact {
  fieldName: string;
  label: string;
  value: string;
}

type FactValue = string | number | string[] | DateValue | Money;
type FieldLabels<Kind extends LeafKind> = Partial<Record<keyof LeafFields<Kind>, string>>;

export const CODE_TEXT_LABELS = { discount: 'Discount code', wifi: 'Password', qr: 'QR content' };

const FIELD_LABELS: { [Kind in Exclude<LeafKind, 'trip' | 'code'>]: FieldLabels<Kind> } = {
  event: { ...EVENT_LABELS, address: 'Address', meetingUrl: 'Link' },
  note: { text: 'Text', deadline: 'Due' },
  place: { address: 'Address', phoneNumber: 'Phone', hours: 'Opening hours' },
  product: { price: 'Price', lastPrice: 'Latest price', storeUrl: 'Store link' },
  parcel: {
    expectedDate: 'Delivery day',
    carrier: 'Carrier',
    trackingNumber: 'Tracking number',
    trackingUrl: 'Tracking link',
  },
  recipe: { ingredients: 'Ingredients', steps: 'Steps' },
  article: { url: 'Link', minutes: 'Minutes to read' },
  custom: { text: 'Text' },
};

export function getFieldLabels({ kind, fields }: LeafDetails): Record<string, string> {
  if (kind === 'trip') return getTripLabels(fields.mode);
  if (kind !== 'code') return FIELD_LABELS[kind];
  return {
    networkName: 'Network',
    codeText: CODE_TEXT_LABELS[fields.codeType],
    expiresAt: 'Expires',
  };
}

export function formatFieldValue(
  value: FactValue,
  fieldName: string,
  { fields }: LeafDetails,
  time: TimeContext,
): string {
  if (typeof value !== 'object') return String(value);
  if (Array.isArray(value)) return value.join('\n');
  if ('currency' in value) return formatMoney(value, time.locale);
  return formatAbsoluteDate(locateDate(value, fieldName, fields), time);
}

function getFieldValues({ kind, fields }: LeafDetails, locale: string): object {
  if (kind !== 'place' || fields.hours.length === 0) return fields;
  const rows = formatWeeklyHours(fields.hours, locale);
  return { ...fields, hours: rows.map(({ days, hours }) => `${days} ${hours}`) };
}

export function listLeafFacts(details: LeafDetails, time: TimeContext): LeafFact[] {
  const values = getFieldValues(details, time.locale) as Record<string, FactValue | null>;
  return Object.entries(getFieldLabels(details))
    .map(([fieldName, label]) => ({
      fieldName,
      label,
      value: formatFieldValue(values[fieldName] ?? '', fieldName, details, time),
    }))
    .filter(({ value }) => value !== '');
}

/** Returns one "label: value" entry for each fact. */
export function formatLeafFacts(details: LeafDetails, time: TimeContext): string {
  return listLeafFacts(details, time)
    .map(({ label, value }) => `${label}:${value.includes('\n') ? '\n' : ' '}${value}`)
    .join('\n');
}

/** A code or a note is copied without labels, so that it can be pasted into a form. */
export function getClipboardText(leaf: LeafContent, time: TimeContext): string {
  if (leaf.kind === 'code' && leaf.fields.codeText) return leaf.fields.codeText;
  if ('text' in leaf.fields && leaf.fields.text) return leaf.fields.text;
  return `${leaf.title}\n${formatLeafFacts(leaf, time)}`.trimEnd();
}
