import { z } from 'zod';

import { moneySchema } from '@/domain/money';
import { dateValueSchema, timeOfDaySchema } from '@/domain/time/date-value';

export const LEAF_KINDS = [
  'event',
  'trip',
  'note',
  'place',
  'product',
  'parcel',
  'recipe',
  'article',
  'code',
  'custom',
] as const;
export type LeafKind = (typeof LEAF_KINDS)[number];

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** 0 is Sunday. */
const weekdaySchema = z.int().min(0).max(6);

const openingIntervalSchema = z.object({
  day: weekdaySchema,
  open: timeOfDaySchema,
  /** On the next day when it is not after `open`, so 00:00 to 00:00 is 24 hours. */
  close: timeOfDaySchema,
});
export type OpeningInterval = z.infer<typeof openingIntervalSchema>;

const optionalText = z.string().nullable().default(null);
const optionalDate = dateValueSchema.nullable().default(null);
const optionalMoney = moneySchema.nullable().default(null);
const optionalCoordinates = coordinatesSchema.nullable().default(null);
const optionalMinutes = z.int().nonnegative().nullable().default(null);
const textFieldsSchema = z.object({ text: z.string().default('') });

export const FIELD_SCHEMAS = {
  event: z.object({
    /** For a weekly event, `start` and `end` are those of the first occurrence. */
    start: optionalDate,
    /** For a whole-day range, the last day. */
    end: optionalDate,
    /** Empty unless the event repeats weekly. */
    repeatWeekdays: z.array(weekdaySchema).default([]),
    /** The last day on which an occurrence can start. */
    repeatUntil: optionalDate,
    venue: optionalText,
    address: optionalText,
    /** The link that joins an online event. */
    meetingUrl: optionalText,
    ticketImagePath: optionalText,
    coordinates: optionalCoordinates,
    /** The user's travel time, used when the distance to the venue is unknown. */
    travelMinutes: optionalMinutes,
  }),
  trip: z.object({
    mode: z.enum(['flight', 'train', 'coach', 'ferry', 'stay', 'car']).default('flight'),
    bookingReference: optionalText,
    /** Airline designator, a space, then the number without leading zeros: "BA 178". */
    flightNumber: optionalText,
    /** The number of a train, coach or ferry: "ICE 512". */
    serviceNumber: optionalText,
    /** IATA airport codes. */
    originCode: optionalText,
    destinationCode: optionalText,
    /** City or station. A stay has only `destinationName`, which is its city. */
    originName: optionalText,
    destinationName: optionalText,
    /** The name of a stay's property, or the car hire company. */
    providerName: optionalText,
    /** The address of a stay, or of a car's pick-up. */
    address: optionalText,
    /** For a stay, check-in and check-out. For a car, pick-up and return. */
    departAt: optionalDate,
    arriveAt: optionalDate,
    boardingAt: optionalDate,
    terminal: optionalText,
    /** For a train, the platform. */
    gate: optionalText,
    seat: optionalText,
    passengerName: optionalText,
    ticketImagePath: optionalText,
  }),
  note: textFieldsSchema.extend({ deadline: optionalDate }),
  place: z.object({
    address: optionalText,
    phoneNumber: optionalText,
    hours: z.array(openingIntervalSchema).default([]),
    coordinates: optionalCoordinates,
  }),
  product: z.object({
    /** The price in the screenshot. */
    price: optionalMoney,
    /** The price at the most recent price check. */
    lastPrice: optionalMoney,
    storeUrl: optionalText,
    isPriceWatched: z.boolean().default(false),
    isPurchased: z.boolean().default(false),
  }),
  parcel: z.object({
    carrier: optionalText,
    trackingNumber: optionalText,
    trackingUrl: optionalText,
    expectedDate: optionalDate,
    isDelivered: z.boolean().default(false),
  }),
  recipe: z.object({
    ingredients: z.array(z.string()).default([]),
    steps: z.array(z.string()).default([]),
    madeCount: z.int().nonnegative().default(0),
  }),
  article: z.object({ url: optionalText, minutes: optionalMinutes }),
  code: z.object({
    codeType: z.enum(['discount', 'wifi', 'qr']).default('discount'),
    /** The discount code, the Wi-Fi password or the QR payload. */
    codeText: optionalText,
    networkName: optionalText,
    expiresAt: optionalDate,
  }),
  custom: textFieldsSchema,
} satisfies Record<LeafKind, z.ZodObject>;

export type LeafFields<Kind extends LeafKind> = z.infer<(typeof FIELD_SCHEMAS)[Kind]>;

export type TripFields = LeafFields<'trip'>;

export const leafDetailsSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('event'), fields: FIELD_SCHEMAS.event }),
  z.object({ kind: z.literal('trip'), fields: FIELD_SCHEMAS.trip }),
  z.object({ kind: z.literal('note'), fields: FIELD_SCHEMAS.note }),
  z.object({ kind: z.literal('place'), fields: FIELD_SCHEMAS.place }),
  z.object({ kind: z.literal('product'), fields: FIELD_SCHEMAS.product }),
  z.object({ kind: z.literal('parcel'), fields: FIELD_SCHEMAS.parcel }),
  z.object({ kind: z.literal('recipe'), fields: FIELD_SCHEMAS.recipe }),
  z.object({ kind: z.literal('article'), fields: FIELD_SCHEMAS.article }),
  z.object({ kind: z.literal('code'), fields: FIELD_SCHEMAS.code }),
  z.object({ kind: z.literal('custom'), fields: FIELD_SCHEMAS.custom }),
]);
/** A kind with its fields. Checking `kind` narrows `fields`. */
export type LeafDetails = z.infer<typeof leafDetailsSchema>;

/** Returns the fields of `kind`, with the default for each one that `values` omits. */
export function createFields<Kind extends LeafKind>(
  kind: Kind,
  values: Partial<LeafFields<Kind>> = {},
): LeafFields<Kind> {
  return { ...FIELD_SCHEMAS[kind].parse({}), ...values } as LeafFields<Kind>;
}

export function isDeliveredParcel(details: LeafDetails | null): boolean {
  return details?.kind === 'parcel' && details.fields.isDelivered;
}
