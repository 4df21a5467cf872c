import { z } from 'zod';

import { timeOfDaySchema } from '@/domain/time/date-value';

const partialDateSchema = z.object({
  date: z.iso.date().nullable(),
  time: timeOfDaySchema.nullable(),
  /** True for "Friday", which can also be that day of a later week. */
  isWeekday: z.boolean().default(false),
  /** True for "8:30", which can also be 20:30. */
  isMeridiemMissing: z.boolean().default(false),
});
/** A date, a time or both, as printed. The plan that it refers to supplies the rest. */
export type PartialDate = z.infer<typeof partialDateSchema>;

/** An arrival is the end of a journey, but the start of a stay or the day of a parcel. */
const timeRoleSchema = z.enum(['start', 'end', 'departure', 'arrival', 'boarding']);
export type TimeRole = z.infer<typeof timeRoleSchema>;

const noticeChangeSchema = z.discriminatedUnion('type', [
  partialDateSchema.extend({
    type: z.literal('time'),
    role: timeRoleSchema,
    /** Null unless a zone is printed. */
    timeZone: z.string().nullable().default(null),
  }),
  z.object({
    type: z.literal('shift'),
    role: timeRoleSchema,
    minutes: z.int(),
    /** True for "a further hour", which counts from the current time instead of the schedule. */
    isAdditional: z.boolean().optional(),
  }),
  z.object({
    type: z.literal('text'),
    fieldName: z.enum(['gate', 'seat', 'terminal', 'venue', 'address']),
    value: z.string(),
  }),
  z.object({ type: z.enum(['cancellation', 'reinstatement', 'delivery']) }),
]);
export type NoticeChange = z.infer<typeof noticeChangeSchema>;

const topicSchema = z.enum(['flight', 'train', 'coach', 'ferry', 'stay', 'car', 'parcel', 'event']);
export type NoticeTopic = z.infer<typeof topicSchema>;

const optionalText = z.string().nullable().default(null);

export const noticeSchema = z.object({
  /** In reading order, so the newest message of a thread is last. */
  changes: z.array(noticeChangeSchema).default([]),
  /** True when its new times are a delay, which leaves the original schedule as it was. */
  isDelay: z.boolean().default(false),
  /** True when it announces a change and then prints the whole plan, so the draft is the change. */
  isRestatement: z.boolean().default(false),
  /** True when it is about every leg of a booking. */
  isWholeBooking: z.boolean().default(false),
  /** The flight, train or tracking number that it is about. */
  identifier: optionalText,
  /** The flight or train number that a rebooking replaces. */
  replacedIdentifier: optionalText,
  topics: z.array(topicSchema).default([]),
  /** What it cancels or moves: "dinner", "insurance", "dad flight". Empty when that can be any plan. */
  changedNouns: z.array(z.string()).default([]),
  /** The name in a chat's header. */
  correspondent: optionalText,
  /** The phone's zone, for a plan that has no date to take a zone from. */
  timeZone: z.string().default('UTC'),
  /** The dates that are not new values. `isExplicit` marks one that is said to be the plan's. */
  subjectDates: z.array(partialDateSchema.extend({ isExplicit: z.boolean() })).default([]),
});
/** What a screenshot states about a plan that was made earlier. */
export type Notice = z.infer<typeof noticeSchema>;

export function createNotice(values: z.input<typeof noticeSchema>): Notice {
  return noticeSchema.parse(values);
}

/** True when the last statement about the plan's status cancels it. A new time reinstates it. */
export function isCancellation({ changes }: Pick<Notice, 'changes'>): boolean {
  return changes.filter(({ type }) => type !== 'text').at(-1)?.type === 'cancellation';
}

/** "171" is "Amtrak 171", but "BA 178" is not "AA 178". */
export function isSameIdentifier(first: string, second: string): boolean {
  const [shorter, longer] = [first, second]
    .map((identifier) => identifier.replace(/\W/g, '').toUpperCase())
    .sort((left, right) => left.length - right.length);
  return longer.endsWith(shorter) && !/\d/.test(longer.slice(0, -shorter.length));
}
