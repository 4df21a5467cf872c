import { formatAppLink } from '@/domain/app-link';
import type { Coordinates, LeafKind } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import type { Reminder } from '@/domain/reminders/reminder';
import {
  formatBeforeBody,
  formatCodeExpiryBody,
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
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { getTicketWindow } from '@/domain/trips/ticket-window';

const EVENT_LEAD_TIME_MS = HOUR_MS;
const TRIP_LEAD_TIME_MS = DAY_MS;
const CODE_EXPIRY_LEAD_TIME_MS = DAY_MS;
const PREVIOUS_DAY_REMINDER_TIME = '09:00';

/** The body is the slow part, so a plan formats it only for the reminders that it selects. */
export interface ReminderCandidate extends Omit<Reminder, 'body'> {
  formatBody(): string;
}

export function completeReminder({ formatBody, ...reminder }: ReminderCandidate): Reminder {
  return { ...reminder, body: formatBody() };
}

export function createLeafReminder<Content extends Pick<Reminder, 'type' | 'fireAt'>>(
  { id: leafId, title }: Pick<LeafSummary, 'id' | 'title'>,
  content: Content,
): Content & Omit<Reminder, 'body'> {
  const url = formatAppLink({ target: content.type === 'ticket' ? 'ticket' : 'leaf', leafId });
  return { id: `${content.type}:${leafId}`, leafId, title, url, ...content };
}

function getBeforeFireAt(kind: LeafKind, start: DateValue): number {
  if (start.time === null) {
    return getStartTimestamp({ ...shiftDate(start, -1), time: PREVIOUS_DAY_REMINDER_TIME });
  }
  return getStartTimestamp(start) - (kind === 'trip' ? TRIP_LEAD_TIME_MS : EVENT_LEAD_TIME_MS);
}

function createBeforeReminder(leaf: LeafSummary, time: TimeContext): ReminderCandidate | null {
  if (leaf.kind === 'code' || leaf.period === null) return null;
  const { start } = leaf.period;
  const fireAt = getBeforeFireAt(leaf.kind, start);
  const formatBody = (): string => formatBeforeBody(leaf, start, { ...time, now: fireAt });
  return createLeafReminder(leaf, { type: 'before', fireAt, formatBody });
}

function createLeaveReminder(
  leaf: LeafSummary,
  position: Coordinates | null,
  time: TimeContext,
): ReminderCandidate | null {
  const fireAt = getLeaveAt(leaf, position);
  if (fireAt === null || leaf.period === null) return null;
  const { start } = leaf.period;
  const fireTime = { ...time, now: Math.max(fireAt, time.now) };
  const formatBody = (): string =>
    formatLeaveBody(start, getTravelMinutes(leaf, position), fireTime);
  const reminder = createLeafReminder(leaf, { type: 'leave', fireAt, formatBody });
  // An id is delivered once, so a new start time fires again and a new estimate does not.
  return { ...reminder, id: `${reminder.id}:${leaf.dueAt}` };
}

function createTicketReminder(leaf: LeafSummary, time: TimeContext): ReminderCandidate | null {
  const window = getTicketWindow(leaf);
  if (window === null) return null;
  const formatBody = (): string => formatTicketBody(window, time.locale);
  return createLeafReminder(leaf, { type: 'ticket', fireAt: window.startAt, formatBody });
}

function createCodeExpiryReminder(leaf: LeafSummary, time: TimeContext): ReminderCandidate | null {
  if (leaf.kind !== 'code' || leaf.dueAt === null || leaf.period === null) return null;
  const fireAt = leaf.dueAt - CODE_EXPIRY_LEAD_TIME_MS;
  const { start } = leaf.period;
  const formatBody = (): string => formatCodeExpiryBody(start, { ...time, now: fireAt });
  return createLeafReminder(leaf, { type: 'codeExpiry', fireAt, formatBody });
}

/** Returns every timed reminder of `leaf`, past ones and disabled types included. */
export function listLeafReminders(
  leaf: LeafSummary,
  position: Coordinates | null,
  time: TimeContext,
): ReminderCandidate[] {
  return [
    createBeforeReminder(leaf, time),
    createLeaveReminder(leaf, position, time),
    createTicketReminder(leaf, time),
    createCodeExpiryReminder(leaf, time),
  ].filter((reminder) => reminder !== null);
}
