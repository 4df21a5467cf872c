import { formatAppLink } from '@/domain/app-link';
import type { Coordinates } from '@/domain/leaves/leaf-fields';
import type { LeafPeriod } from '@/domain/leaves/leaf-period';
import { expandOccurrences, type LeafSummary } from '@/domain/leaves/leaf-summary';
import { listLeafActions } from '@/domain/leaves/primary-action';
import { findQuietPeriod } from '@/domain/reminders/quiet-hours';
import { REMINDER_ACTION_TYPES, type Reminder } from '@/domain/reminders/reminder';
import {
  formatBeforeBody,
  formatCustomBody,
  formatExpiryBody,
  formatLeaveBody,
  formatTicketBody,
} from '@/domain/reminders/reminder-text';
import { getLeaveAt, getTravelMinutes } from '@/domain/reminders/travel-time';
import {
  getStartTimestamp,
  shiftDate,
  type DateValue,
  type TimeContext,
} from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { DAYS_PER_WEEK } from '@/domain/time/week';
import { getTicketWindow } from '@/domain/trips/ticket-window';

const EVENT_LEAD_TIME_MS = HOUR_MS;
const TRIP_LEAD_TIME_MS = DAY_MS;
const CODE_EXPIRY_LEAD_TIME_MS = DAY_MS;
/** How long before the quiet hours a reminder fires when it would have fired inside them. */
const QUIET_HOURS_LEAD_TIME_MS = HOUR_MS;
/** Exceeds every lead time before `dueAt`, apart from a travel time that the user set. */
const MAX_LEAD_TIME_MS = 52 * HOUR_MS;
/** The same for an event with a start time, which the longest estimated travel time determines. */
const MAX_TIMED_EVENT_LEAD_TIME_MS = 4 * HOUR_MS;
const MORNING_TIME = '09:00';
/** With two reminders each, this many occurrences fill a plan. */
const MAX_OCCURRENCE_COUNT = 30;

type DatedSummary = LeafSummary & { dueAt: number; period: LeafPeriod };

/** The text is the slow part, so a plan completes only the candidates that it selects. */
export interface ReminderCandidate extends Pick<Reminder, 'id' | 'type' | 'fireAt'> {
  /** Until this timestamp, the reminder is still presented when `fireAt` has passed. */
  lateUntil: number | null;
  completeReminder(fireTime: TimeContext): Reminder;
}

interface CandidateOptions extends Pick<Reminder, 'type' | 'fireAt'> {
  /** An id is delivered once. By default it ends in `dueAt`, so that a new date fires again. */
  idSuffix?: string;
  lateUntil?: number | null;
  formatBody(fireTime: TimeContext): string;
}

function getFingerprint({ title, isSensitive, dueAt }: LeafSummary): string {
  return JSON.stringify([title, isSensitive, dueAt]);
}

/** True when its leaf has since been archived, deleted, renamed, moved or made sensitive. */
export function isReminderStale(
  { leafId, leafFingerprint }: Reminder,
  activeLeaves: readonly LeafSummary[],
  now: number,
): boolean {
  if (leafId === null) return false;
  const leaf = activeLeaves.find(({ id }) => id === leafId);
  const occurrences = leaf ? expandOccurrences(leaf, now, MAX_OCCURRENCE_COUNT) : [];
  return !occurrences.some((occurrence) => getFingerprint(occurrence) === leafFingerprint);
}

export function createLeafReminder(
  leaf: LeafSummary,
  content: Pick<Reminder, 'type' | 'fireAt' | 'body'>,
): Reminder {
  const { id: leafId, title } = leaf;
  const actionTypes = listLeafActions(leaf, content.fireAt).map(({ type }) => type);
  return {
    id: `${content.type}:${leafId}`,
    leafId,
    leafFingerprint: getFingerprint(leaf),
    title,
    url: formatAppLink({ target: content.type === 'ticket' ? 'ticket' : 'leaf', leafId }),
    actionType: REMINDER_ACTION_TYPES.find((type) => actionTypes.includes(type)),
    ...content,
  };
}

function createCandidate(leaf: LeafSummary, options: CandidateOptions): ReminderCandidate {
  const { type, fireAt, idSuffix = `:${leaf.dueAt}`, lateUntil = null, formatBody } = options;
  const id = `${type}:${leaf.id}${idSuffix}`;
  // Until the user answers, either of two similar leaves can be the outdated one.
  const warning = leaf.similarLeafIds.length > 0 ? 'This plan may have changed. ' : '';
  const completeReminder = (fireTime: TimeContext): Reminder => ({
    ...createLeafReminder(leaf, {
      type,
      fireAt: fireTime.now,
      body: warning + formatBody(fireTime),
    }),
    id,
  });
  return { id, type, fireAt, lateUntil, completeReminder };
}

/** Returns 09:00 in the zone of `value`, `dayOffset` days after its date. */
export function getMorningTimestamp(value: DateValue, dayOffset: number): number {
  return getStartTimestamp({ ...shiftDate(value, dayOffset), time: MORNING_TIME });
}

function listBeforeOptions(leaf: DatedSummary): CandidateOptions[] {
  const { start } = leaf.period;
  const leadTimeMs = leaf.kind === 'trip' ? TRIP_LEAD_TIME_MS : EVENT_LEAD_TIME_MS;
  return [
    {
      type: 'before',
      fireAt: start.time === null ? getMorningTimestamp(start, -1) : leaf.dueAt - leadTimeMs,
      // An online event has no leave reminder that would be presented late in its place.
      lateUntil: leaf.isOnline ? leaf.dueAt : null,
      formatBody: (fireTime) => formatBeforeBody(leaf, start, fireTime),
    },
  ];
}

function listLeaveOptions(leaf: DatedSummary, position: Coordinates | null): CandidateOptions[] {
  const fireAt = getLeaveAt(leaf, position);
  if (fireAt === null) return [];
  const formatBody = (fireTime: TimeContext): string =>
    formatLeaveBody(leaf.period.start, getTravelMinutes(leaf, position), fireTime);
  return [{ type: 'leave', fireAt, lateUntil: leaf.dueAt, formatBody }];
}

function listTicketOptions(leaf: DatedSummary): CandidateOptions[] {
  const window = getTicketWindow(leaf);
  if (window === null) return [];
  const { startAt, endAt } = window;
  const formatBody = ({ locale }: TimeContext): string => formatTicketBody(window, locale);
  // Without a suffix, a delay does not repeat the reminder.
  return [{ type: 'ticket', idSuffix: '', fireAt: startAt, lateUntil: endAt, formatBody }];
}

function listExpiryTimes({ kind, dueAt, period: { start } }: DatedSummary): number[] {
  if (kind === 'code') return [dueAt - CODE_EXPIRY_LEAD_TIME_MS];
  return start.time === null
    ? [getMorningTimestamp(start, -1), getMorningTimestamp(start, 0)]
    : [dueAt - DAY_MS, dueAt - HOUR_MS];
}

/** For a code's expiry and a note's deadline. Only the last reminder is presented late. */
function listExpiryOptions(leaf: DatedSummary, timeZone: string): CandidateOptions[] {
  return listExpiryTimes(leaf).map((fireAt, index, fireTimes) => {
    const quietPeriod = findQuietPeriod(fireAt, timeZone);
    return {
      type: leaf.kind === 'code' ? 'codeExpiry' : 'deadline',
      idSuffix: `:${leaf.dueAt}:${index}`,
      fireAt: quietPeriod === null ? fireAt : quietPeriod.startAt - QUIET_HOURS_LEAD_TIME_MS,
      lateUntil: index === fireTimes.length - 1 ? leaf.dueAt : null,
      formatBody: (fireTime) => formatExpiryBody(leaf, leaf.period.start, fireTime),
    };
  });
}

function isDated(leaf: LeafSummary): leaf is DatedSummary {
  return leaf.dueAt !== null && leaf.period !== null;
}

function listDatedCandidates(
  leaf: DatedSummary,
  position: Coordinates | null,
  timeZone: string,
): ReminderCandidate[] {
  const optionList =
    leaf.kind === 'code' || leaf.kind === 'note'
      ? listExpiryOptions(leaf, timeZone)
      : [
          ...listBeforeOptions(leaf),
          ...listLeaveOptions(leaf, position),
          ...listTicketOptions(leaf),
        ];
  return optionList.map((options) => createCandidate(leaf, options));
}

/** It describes the occurrence that is current when it fires. */
function listCustomCandidates(
  fireAt: number | null,
  occurrences: LeafSummary[],
): ReminderCandidate[] {
  if (fireAt === null) return [];
  const leaf = occurrences.find(({ archiveAt }) => archiveAt === null || fireAt < archiveAt);
  if (leaf === undefined) return [];
  const formatBody = (fireTime: TimeContext): string => formatCustomBody(leaf, fireTime);
  return [createCandidate(leaf, { type: 'custom', idSuffix: `:${fireAt}`, fireAt, formatBody })];
}

/** Returns a lower bound on `fireAt` in `listLeafReminders`, which is far slower to call. */
export function getEarliestFireAt(leaf: LeafSummary): number {
  const { dueAt, travelMinutes, customReminderAt } = leaf;
  if (dueAt === null) return customReminderAt ?? Infinity;
  const isTimedEvent = leaf.kind === 'event' && Boolean(leaf.period?.start.time);
  const maxLeadTimeMs = isTimedEvent ? MAX_TIMED_EVENT_LEAD_TIME_MS : MAX_LEAD_TIME_MS;
  const leadTimeMs = maxLeadTimeMs + (travelMinutes ?? 0) * MINUTE_MS;
  return Math.min(dueAt - leadTimeMs, customReminderAt ?? Infinity);
}

/** Returns a number of occurrences that includes each one with a reminder before `cutoffAt`. */
function getOccurrenceCount(leaf: LeafSummary, cutoffAt: number): number {
  if (leaf.recurrence === null) return 1;
  const weekCount = Math.ceil((cutoffAt - getEarliestFireAt(leaf)) / (DAYS_PER_WEEK * DAY_MS)) + 1;
  return Math.min(weekCount * leaf.recurrence.weekdays.length, MAX_OCCURRENCE_COUNT);
}

/**
 * Returns the timed reminders of `leaf`, past ones and disabled types included. It may omit those
 * from `cutoffAt` on.
 */
export function listLeafReminders(
  leaf: LeafSummary,
  position: Coordinates | null,
  { now, timeZone }: TimeContext,
  cutoffAt = Infinity,
): ReminderCandidate[] {
  const occurrences = expandOccurrences(leaf, now, getOccurrenceCount(leaf, cutoffAt));
  return occurrences
    .filter(isDated)
    .flatMap((occurrence) => listDatedCandidates(occurrence, position, timeZone))
    .concat(listCustomCandidates(leaf.customReminderAt, occurrences));
}
