import { z } from 'zod';

import { FIELD_SCHEMAS, type OpeningInterval } from '@/domain/leaves/leaf-fields';
import {
  getCurrencyExponent,
  getMajorUnits,
  moneySchema,
  type Money,
  parseAmount,
} from '@/domain/money';
import { dateValueSchema } from '@/domain/time/date-value';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import {
  parseCodeInput,
  parseFlightNumberInput,
  parseLinkInput,
  parseMinutesInput,
} from '@/workflows/editing/input-parsers';

const AMOUNT = /^[.,]?\d[\d.,' ]{0,14}$/;

interface PriceInput {
  amount: string;
  currency: string;
}

/** The days that share one opening interval. */
export interface HoursGroup extends Omit<OpeningInterval, 'day'> {
  days: number[];
}

function rejectInput(payload: z.core.ParsePayload, message: string): never {
  payload.issues.push({ code: 'custom', message, input: payload.value });
  return z.NEVER;
}

/** Blank text decodes to null. Other text that `parseText` refuses gives `errorMessage`. */
function createTextCodec<Value>(
  parseText: (text: string) => Value | null,
  errorMessage: string,
  formatValue: (value: Value) => string = String,
): z.ZodType<Value | null, string> {
  return z.codec(z.string(), z.custom<Value | null>(), {
    decode: (text, payload) =>
      text.trim() === '' ? null : (parseText(text.trim()) ?? rejectInput(payload, errorMessage)),
    encode: (value) => (value === null ? '' : formatValue(value)),
  });
}

function decodePrice(input: PriceInput, payload: z.core.ParsePayload): Money | null {
  const amount = input.amount.trim();
  if (amount === '') return null;
  const currency = parseCodeInput(input.currency);
  if (currency === null) return rejectInput(payload, 'Use a three-letter currency, such as EUR.');
  const price = AMOUNT.test(amount) ? parseAmount(amount, currency) : null;
  return price ?? rejectInput(payload, 'Enter an amount, such as 24.99.');
}

function encodePrice(price: Money | null): PriceInput {
  if (price === null) return { amount: '', currency: '' };
  const { currency } = price;
  return { amount: getMajorUnits(price).toFixed(getCurrencyExponent(currency)), currency };
}

function decodeHours(groups: HoursGroup[], payload: z.core.ParsePayload): OpeningInterval[] {
  if (groups.some(({ days }) => days.length === 0)) {
    return rejectInput(payload, 'Choose the days for these hours, or remove them.');
  }
  return groups
    .flatMap(({ days, open, close }) => days.map((day) => ({ day, open, close })))
    .sort((first, second) => first.day - second.day || first.open.localeCompare(second.open));
}

function encodeHours(intervals: OpeningInterval[]): HoursGroup[] {
  const groups = new Map<string, HoursGroup>();
  for (const { day, open, close } of intervals) {
    const key = `${open} ${close}`;
    groups.set(key, { days: [...(groups.get(key)?.days ?? []), day], open, close });
  }
  return [...groups.values()];
}

const date = dateValueSchema.nullable();
const text = z.codec(z.string(), z.string().nullable(), {
  decode: (input) => input.trim() || null,
  encode: (value) => value ?? '',
});
const lines = z.codec(z.string(), z.array(z.string()), {
  decode: (input) => input.split('\n').flatMap((line) => line.trim() || []),
  encode: (items) => items.join('\n'),
});
const link = createTextCodec(parseLinkInput, 'Enter a web link, such as example.com/page.');
const minutes = createTextCodec(parseMinutesInput, 'Enter whole minutes, such as 25.');
const airportCode = createTextCodec(parseCodeInput, 'Use three letters, such as LHR.');

/** Converts each editable field between its input's value and its stored value. */
export const FIELD_CODECS = {
  start: date,
  end: date,
  repeatWeekdays: FIELD_SCHEMAS.event.shape.repeatWeekdays.unwrap(),
  repeatUntil: date,
  venue: text,
  meetingUrl: link,
  travelMinutes: minutes,
  coordinates: createTextCodec(
    parseCoordinates,
    'Paste coordinates or a full map link. A short link holds no position.',
    ({ latitude, longitude }) => `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`,
  ),
  mode: FIELD_SCHEMAS.trip.shape.mode.unwrap(),
  bookingReference: text,
  flightNumber: createTextCodec(parseFlightNumberInput, 'Enter a flight, such as BA 178.'),
  serviceNumber: text,
  providerName: text,
  originCode: airportCode,
  destinationCode: airportCode,
  originName: text,
  destinationName: text,
  departAt: date,
  arriveAt: date,
  boardingAt: date,
  terminal: text,
  gate: text,
  seat: text,
  passengerName: text,
  text: z.string(),
  deadline: date,
  address: text,
  phoneNumber: text,
  hours: z.codec(z.custom<HoursGroup[]>(), FIELD_SCHEMAS.place.shape.hours.unwrap(), {
    decode: decodeHours,
    encode: encodeHours,
  }),
  price: z.codec(z.custom<PriceInput>(), moneySchema.nullable(), {
    decode: decodePrice,
    encode: encodePrice,
  }),
  storeUrl: link,
  carrier: text,
  trackingNumber: text,
  trackingUrl: link,
  expectedDate: date,
  isDelivered: z.boolean(),
  ingredients: lines,
  steps: lines,
  url: link,
  minutes,
  codeType: FIELD_SCHEMAS.code.shape.codeType.unwrap(),
  codeText: text,
  networkName: text,
  expiresAt: date,
};

export type FieldName = keyof typeof FIELD_CODECS;
export type FieldInputs = { [Name in FieldName]: z.input<(typeof FIELD_CODECS)[Name]> };

/** The names of the fields whose input holds a `Value`. */
export type FieldNameOf<Value> = {
  [Name in FieldName]: FieldInputs[Name] extends Value ? Name : never;
}[FieldName];
