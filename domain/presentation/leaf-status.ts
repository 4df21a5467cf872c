import type { LeafTone } from '@/constants/theme';
import type { ArchiveReason, Leaf, LeafSchedule } from '@/domain/leaves/leaf';
import { getFreeAccessEndAt } from '@/domain/leaves/leaf-access';
import { isDeliveredParcel, type LeafKind, type TripFields } from '@/domain/leaves/leaf-fields';
import { isMultiDayPeriod, type LeafPeriod } from '@/domain/leaves/leaf-period';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { capitalizeText, joinTextParts } from '@/domain/presentation/text-format';
import {
  countDaysBetween,
  createDateValue,
  getEndTimestamp,
  type TimeContext,
} from '@/domain/time/date-value';
import { DAY_MS } from '@/domain/time/duration';
import { formatCountdown, formatTimestamp, formatTimeUntil } from '@/domain/time/relative-time';

const UPCOMING_WINDOW_MS = 7 * DAY_MS;
const EXPIRING_WINDOW_MS = 5 * DAY_MS;
const DATED_KINDS: readonly LeafKind[] = ['event', 'trip', 'parcel'];

export const TRIP_WORDING = {
  flight: { start: 'Departs', end: 'Lands', ended: 'Landed', atEnd: 'on landing' },
  train: { start: 'Departs', end: 'Arrives', ended: 'Arrived', atEnd: 'on arrival' },
  coach: { start: 'Departs', end: 'Arrives', ended: 'Arrived', atEnd: 'on arrival' },
  ferry: { start: 'Departs', end: 'Arrives', ended: 'Arrived', atEnd: 'on arrival' },
  stay: { start: 'Check-in', end: 'Check-out', ended: 'Checked out', atEnd: 'at check-out' },
  car: { start: 'Pick-up', end: 'Return', ended: 'Returned', atEnd: 'on return' },
} satisfies Record<TripFields['mode'], Record<string, string>>;

const ARCHIVE_REASON_LABELS: Record<ArchiveReason, string> = {
  manual: 'You let it fall',
  completed: 'Done',
  cancelled: 'Cancelled',
  outdated: 'Out of date when caught',
  eventEnded: 'Event ended',
  tripEnded: 'Trip ended',
  parcelDelivered: 'Delivery day passed',
  codeExpired: 'Code expired',
  inactive: 'Unopened for 30 days',
};

type StatusInput = LeafSchedule & Pick<LeafSummary, 'kind' | 'period' | 'details'>;

/** Returns the verb for the start of a trip's period, which can be its boarding time. */
export function getTripStartVerb({ mode, departAt, boardingAt }: TripFields): string {
  return boardingAt?.time && !departAt?.time ? 'Boards' : TRIP_WORDING[mode].start;
}

export function getLeafTone(leaf: LeafSchedule, now: number): LeafTone {
  const state = getLeafState(leaf, now);
  if (state !== 'pending') return state === 'due' ? 'due' : 'expiring';
  const { dueAt, archiveAt } = leaf;
  if (dueAt !== null) return now >= dueAt - UPCOMING_WINDOW_MS ? 'upcoming' : 'pending';
  return archiveAt !== null && now >= archiveAt - EXPIRING_WINDOW_MS ? 'expiring' : 'pending';
}

export function isDateMissing({ kind, period }: Pick<StatusInput, 'kind' | 'period'>): boolean {
  return period === null && DATED_KINDS.includes(kind);
}

/** Returns the 1-based calendar day of the period that contains `timestamp`. */
function getDayNumber({ start }: LeafPeriod, timestamp: number): number {
  return countDaysBetween(start.date, createDateValue(timestamp, start.timeZone).date) + 1;
}

export function countPeriodDays(period: LeafPeriod): number {
  if (period.end === null || !isMultiDayPeriod(period)) return 1;
  return getDayNumber(period, getEndTimestamp(period.end) - 1);
}

function getArchiveReasonText({ archiveReason, details, period }: StatusInput): string {
  if (details?.kind === 'product' && details.fields.isPurchased) return 'You bought it';
  if (isDeliveredParcel(details)) return 'Delivered';
  if (archiveReason === 'tripEnded' && details?.kind === 'trip' && period?.end) {
    return TRIP_WORDING[details.fields.mode].ended;
  }
  return ARCHIVE_REASON_LABELS[archiveReason ?? 'manual'];
}

function formatArchiveCountdown({ archiveAt, period }: StatusInput, time: TimeContext): string {
  if (archiveAt === null) return '';
  if (period?.start.time !== null) return `Falls ${formatTimeUntil(archiveAt, time)}`;
  // A whole-day leaf is archived at midnight, which belongs to the day that it ends.
  const lastDay = { ...createDateValue(archiveAt - 1, period.start.timeZone), time: null };
  return `Falls ${formatCountdown(lastDay, time)}`;
}

function getUndatedText(leaf: StatusInput, time: TimeContext): string {
  const isExpiring = getLeafTone(leaf, time.now) === 'expiring';
  const text = joinTextParts([
    isDateMissing(leaf) && 'Needs a date',
    isExpiring && formatArchiveCountdown(leaf, time),
  ]);
  return text || 'Fresh';
}

function getInProgressText(leaf: StatusInput, period: LeafPeriod, time: TimeContext): string {
  const { details } = leaf;
  const { start, end } = period;
  if (details?.kind === 'trip' && end?.time && getEndTimestamp(end) - time.now <= DAY_MS) {
    return `${TRIP_WORDING[details.fields.mode].end} ${formatCountdown(end, time)}`;
  }
  const dayNumber = getDayNumber(period, time.now);
  const dayCount = countPeriodDays(period);
  if (dayCount > 1) return `Day ${dayNumber} of ${dayCount}`;
  // A parcel, and a trip without an arrival, stay active for a while after their day.
  const isAfterStartDay = leaf.kind !== 'event' && end === null && dayNumber > 1;
  if (isAfterStartDay) return formatArchiveCountdown(leaf, time);
  return start.time === null ? 'Today' : 'Happening now';
}

/** Returns the state in words: "In 10 hours", "Day 2 of 3", or why the leaf was archived. */
export function getLeafStatusText(leaf: StatusInput, time: TimeContext): string {
  const { kind, details, dueAt, period } = leaf;
  if (getLeafState(leaf, time.now) === 'archived') return getArchiveReasonText(leaf);
  if (dueAt === null || period === null) return getUndatedText(leaf, time);
  if (isDeliveredParcel(details)) return 'Delivered';
  if (time.now >= dueAt) return kind === 'note' ? 'Overdue' : getInProgressText(leaf, period, time);
  const countdown = formatCountdown(period.start, time);
  if (kind === 'note') return `Due ${countdown}`;
  return kind === 'code' ? `Expires ${countdown}` : capitalizeText(countdown);
}

/** Returns "Locks tomorrow at 10:00 AM", for the free tier. */
export function getFreeAccessText(leaf: Pick<Leaf, 'lastImportedAt'>, time: TimeContext): string {
  const endAt = getFreeAccessEndAt(leaf);
  return time.now < endAt ? `Locks ${formatTimestamp(endAt, time)}` : 'Locked. Opens with Pro';
}
