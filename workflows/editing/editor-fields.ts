import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { EVENT_LABELS, getTripLabels } from '@/domain/presentation/field-labels';
import type { DateValue } from '@/domain/time/date-value';
import type { FieldInputs, FieldNameOf } from '@/workflows/editing/field-codecs';

export type TextInputType =
  | 'title'
  | 'name'
  | 'multiline'
  | 'uppercase'
  | 'verbatim'
  | 'airport'
  | 'link'
  | 'phone'
  | 'integer';

type FieldControl =
  | { name: FieldNameOf<string> | 'title'; type: TextInputType }
  | { name: FieldNameOf<DateValue | null>; type: 'dateTime' | 'date' }
  | { name: 'mode' | 'codeType'; type: 'choice' }
  | { name: 'isDelivered'; type: 'switch' }
  | { name: 'repeatWeekdays'; type: 'weekdays' }
  | { name: 'price'; type: 'price' }
  | { name: 'hours'; type: 'hours' };

interface FieldOptions {
  placeholder?: string;
  /** An empty minor field is hidden until the user asks for more details. */
  isMinor?: boolean;
  /** The minimum share of a row. Defaults to the whole row. */
  width?: 'third' | 'half' | 'twoThirds';
}

export type EditorField = FieldControl & FieldOptions & { label: string };
export type DateEditorField = Extract<EditorField, { type: 'dateTime' | 'date' }>;

export function isDateField(field: EditorField): field is DateEditorField {
  return field.type === 'dateTime' || field.type === 'date';
}

/** The values that decide which fields a form has. */
interface FormVariant extends Pick<FieldInputs, 'mode' | 'codeType' | 'repeatWeekdays'> {
  kind: LeafKind;
}

const TITLE_FIELD: EditorField = { name: 'title', type: 'title', label: 'Title' };
const TEXT_FIELD: EditorField = { name: 'text', type: 'multiline', label: 'Text' };

const COORDINATES_FIELD: EditorField = {
  name: 'coordinates',
  type: 'verbatim',
  label: 'Map pin',
  placeholder: 'Paste a map link or coordinates',
  isMinor: true,
};

const FIELDS_BY_KIND: Record<Exclude<LeafKind, 'trip' | 'code'>, EditorField[]> = {
  event: [
    { name: 'start', type: 'dateTime', label: EVENT_LABELS.start },
    { name: 'end', type: 'dateTime', label: EVENT_LABELS.end, isMinor: true },
    { name: 'repeatWeekdays', type: 'weekdays', label: 'Repeats weekly', isMinor: true },
    { name: 'repeatUntil', type: 'date', label: 'Until', placeholder: 'No last day' },
    { name: 'venue', type: 'name', label: EVENT_LABELS.venue },
    { name: 'address', type: 'name', label: 'Address', isMinor: true },
    { name: 'meetingUrl', type: 'link', label: 'Meeting link', isMinor: true },
    { name: 'travelMinutes', type: 'integer', label: 'Travel time in minutes', isMinor: true },
    COORDINATES_FIELD,
  ],
  note: [
    { name: 'deadline', type: 'dateTime', label: 'Due', placeholder: 'No deadline' },
    TEXT_FIELD,
  ],
  place: [
    { name: 'address', type: 'name', label: 'Address' },
    { name: 'phoneNumber', type: 'phone', label: 'Phone', isMinor: true },
    { name: 'hours', type: 'hours', label: 'Opening hours' },
    COORDINATES_FIELD,
  ],
  product: [
    { name: 'price', type: 'price', label: 'Price' },
    { name: 'storeUrl', type: 'link', label: 'Store link' },
  ],
  parcel: [
    { name: 'expectedDate', type: 'date', label: 'Delivery day' },
    { name: 'carrier', type: 'name', label: 'Carrier' },
    { name: 'trackingNumber', type: 'uppercase', label: 'Tracking number' },
    { name: 'trackingUrl', type: 'link', label: 'Tracking link' },
    { name: 'isDelivered', type: 'switch', label: 'Delivered' },
  ],
  recipe: [
    { name: 'ingredients', type: 'multiline', label: 'Ingredients', placeholder: 'One per line' },
    { name: 'steps', type: 'multiline', label: 'Steps', placeholder: 'One per line' },
  ],
  article: [
    { name: 'url', type: 'link', label: 'Link' },
    { name: 'minutes', type: 'integer', label: 'Reading time in minutes' },
  ],
  custom: [TEXT_FIELD],
};

const TRIP_FIELDS: (FieldControl & FieldOptions)[] = [
  { name: 'mode', type: 'choice' },
  { name: 'providerName', type: 'name' },
  { name: 'originName', type: 'name', width: 'twoThirds' },
  { name: 'originCode', type: 'airport', width: 'third' },
  { name: 'destinationName', type: 'name', width: 'twoThirds' },
  { name: 'destinationCode', type: 'airport', width: 'third' },
  { name: 'departAt', type: 'dateTime' },
  { name: 'arriveAt', type: 'dateTime' },
  { name: 'address', type: 'name' },
  { name: 'flightNumber', type: 'uppercase', width: 'half' },
  { name: 'serviceNumber', type: 'uppercase', width: 'half' },
  { name: 'bookingReference', type: 'uppercase', width: 'half' },
  { name: 'boardingAt', type: 'dateTime', isMinor: true },
  { name: 'terminal', type: 'uppercase', width: 'third', isMinor: true },
  { name: 'gate', type: 'uppercase', width: 'third', isMinor: true },
  { name: 'seat', type: 'uppercase', width: 'third', isMinor: true },
  { name: 'passengerName', type: 'name', isMinor: true },
];

const EXPIRY_FIELD: EditorField = { name: 'expiresAt', type: 'dateTime', label: 'Expires' };

const FIELDS_BY_CODE_TYPE: Record<FormVariant['codeType'], EditorField[]> = {
  discount: [{ name: 'codeText', type: 'uppercase', label: 'Discount code' }, EXPIRY_FIELD],
  wifi: [
    { name: 'networkName', type: 'verbatim', label: 'Network' },
    { name: 'codeText', type: 'verbatim', label: 'Password' },
    { ...EXPIRY_FIELD, isMinor: true },
  ],
  qr: [
    { name: 'codeText', type: 'verbatim', label: 'QR content' },
    { ...EXPIRY_FIELD, isMinor: true },
  ],
};

function listTripFields(mode: FormVariant['mode']): EditorField[] {
  const labels = { ...getTripLabels(mode), mode: 'Type of trip' };
  return TRIP_FIELDS.flatMap((field) => {
    const label = labels[field.name as keyof typeof labels];
    return label === undefined ? [] : { ...field, label };
  });
}

function listKindFields({ kind, mode, codeType, repeatWeekdays }: FormVariant): EditorField[] {
  if (kind === 'trip') return listTripFields(mode);
  if (kind === 'code') {
    return [
      { name: 'codeType', type: 'choice', label: 'Type of code' },
      ...FIELDS_BY_CODE_TYPE[codeType],
    ];
  }
  return FIELDS_BY_KIND[kind].filter(
    ({ name }) => name !== 'repeatUntil' || repeatWeekdays.length > 0,
  );
}

/** Returns a form's fields in display order. */
export function listEditorFields(variant: FormVariant): EditorField[] {
  return [TITLE_FIELD, ...listKindFields(variant)];
}
