import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { isOverdue } from '@/domain/leaves/lifecycle';
import { getTripStartVerb } from '@/domain/presentation/leaf-status';
import { joinTextParts } from '@/domain/presentation/text-format';
import { createTicketContent } from '@/domain/system/ticket-content';
import { getStartTimestamp, type DateValue, type TimeContext } from '@/domain/time/date-value';
import { formatTimestamp, formatTimestampDay } from '@/domain/time/relative-time';
import type { TicketWindow } from '@/domain/trips/ticket-window';

// A notification is read some time after it fires, so no body contains a countdown.
// `fireTime.now` is the reminder's `fireAt`, from which "tomorrow" is counted.

function formatDatePhrase(value: DateValue, fireTime: TimeContext): string {
  const timestamp = getStartTimestamp(value);
  return value.time === null
    ? formatTimestampDay(timestamp, fireTime, value.timeZone)
    : formatTimestamp(timestamp, fireTime, value);
}

function getStartVerb({ kind, details }: LeafSummary): string {
  if (kind === 'parcel') return 'Expected';
  return details?.kind === 'trip' ? getTripStartVerb(details.fields) : 'Starts';
}

export function formatBeforeBody(
  leaf: LeafSummary,
  start: DateValue,
  fireTime: TimeContext,
): string {
  const { details } = leaf;
  return joinTextParts([
    `${getStartVerb(leaf)} ${formatDatePhrase(start, fireTime)}`,
    details?.kind === 'event' && details.fields.venue,
    details?.kind === 'trip' && details.fields.flightNumber,
    details?.kind === 'parcel' && details.fields.carrier,
  ]);
}

export function formatLeaveBody(
  start: DateValue,
  travelMinutes: number,
  fireTime: TimeContext,
): string {
  const datePhrase = formatDatePhrase(start, fireTime);
  return `Time to leave. It starts ${datePhrase}, an estimated ${travelMinutes} min away.`;
}

export function formatTicketBody(window: TicketWindow, locale: string): string {
  const { schedule, summary } = createTicketContent(window, locale);
  return joinTextParts([schedule, summary]);
}

/** For a code's expiry and a note's deadline. */
export function formatExpiryBody(
  leaf: LeafSummary,
  expiry: DateValue,
  fireTime: TimeContext,
): string {
  const datePhrase = formatDatePhrase(expiry, fireTime);
  if (isOverdue(leaf, fireTime.now)) return `Overdue. It was due ${datePhrase}.`;
  if (leaf.kind === 'note') return `Due ${datePhrase}.`;
  return expiry.time === null
    ? `The last day to use this code is ${datePhrase}.`
    : `This code expires ${datePhrase}.`;
}

export function formatCustomBody(leaf: LeafSummary, fireTime: TimeContext): string {
  const { kind, dueAt, period } = leaf;
  if (dueAt !== null && period !== null) {
    if (kind === 'code' || kind === 'note') return formatExpiryBody(leaf, period.start, fireTime);
    if (fireTime.now < dueAt) return formatBeforeBody(leaf, period.start, fireTime);
  }
  return 'You asked to be reminded of this.';
}
