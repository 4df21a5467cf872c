import { formatAppLink } from '@/domain/app-link';
import {
  getStartTimestamp,
  shiftDate,
  type DateValue,
  type TimeContext,
} from '@/domain/date-value';
import { DAY_MS, HOUR_MS } from '@/domain/duration';
import type { Coordinates, LeafKind } from '@/domain/leaf-fields';
import type { LeafSummary } from '@/domain/leaf-summary';
import type { Reminder } from '@/domain/reminder';
import {
  formatBeforeBody,
  formatCodeExpiryBody,
  formatLeaveBody,
  formatTicketBody,
} from '@/domain/reminder-text';
import { getTicketWindow } from '@/domain/ticket-window';
import { getLeaveAt, getTravelMinutes } from '@/domain/travel-time';

const EVENT_LEAD_TIME_MS = HOUR_MS;
const TRIP_LEAD_TIME_MS = DAY_MS;
const CODE_EXPIRY_LEAD_TIME_MS = DAY_MS;
const PREVIOUS_DAY_REMINDER_TIME = '09:00';

export function createLeafReminder(
  leaf: Pick<LeafSummary, 'id' | 'title'>,
  { type, fireAt, body }: Pick<Reminder, 'type' | 'fireAt' | 'body'>,
): Reminder {
  const url = formatAppLink({ target: type === 'ticket' ? 'ticket' : 'leaf', leafId: leaf.id });
  return { id: `${type}:${leaf.id}`, type, leafId: leaf.id, fireAt, title: leaf.title, body, url };
}

function getBeforeFireAt(kind: LeafKind, start: DateValue): number {
  if (start.time === null) {
    return getStartTimestamp({ ...shiftDate(start, -1), time: PREVIOUS_DAY_REMINDER_TIME });
  }
  return getStartTimestamp(start) - (kind === 'trip' ? TRIP_LEAD_TIME_MS : EVENT_LEAD_TIME_MS);
}

function createBeforeReminder(leaf: LeafSummary, time: TimeContext): Reminder | null {
  if (leaf.kind === 'code' || leaf.period === null) return null;
  const fireAt = getBeforeFireAt(leaf.kind, leaf.period.start);
  const body = formatBeforeBody(leaf, leaf.period.start, { ...time, now: fireAt });
  return createLeafReminder(leaf, { type: 'before', fireAt, body });
}

function createLeaveReminder(
  leaf: LeafSummary,
  position: Coordinates | null,
  time: TimeContext,
): Reminder | null {
  const fireAt = getLeaveAt(leaf, position);
  if (fireAt === null || leaf.period === null) return null;
  const travelMinutes = getTravelMinutes(leaf, position);
  const fireTime = { ...time, now: Math.max(fireAt, time.now) };
  const body = formatLeaveBody(leaf.period.start, travelMinutes, fireTime);
  const reminder = createLeafReminder(leaf, { type: 'leave', fireAt, body });
  // An id is delivered once, so a new start time fires again and a new estimate does not.
  return { ...reminder, id: `${reminder.id}:${leaf.dueAt}` };
}

function createTicketReminder(leaf: LeafSummary, time: TimeContext): Reminder | null {
  const window = getTicketWindow(leaf);
  if (window === null) return null;
  const body = formatTicketBody(window, time.locale);
  return createLeafReminder(leaf, { type: 'ticket', fireAt: window.startAt, body });
}

function createCodeExpiryReminder(leaf: LeafSummary, time: TimeContext): Reminder | null {
  if (leaf.kind !== 'code' || leaf.dueAt === null || leaf.period === null) return null;
  const fireAt = leaf.dueAt - CODE_EXPIRY_LEAD_TIME_MS;
  const body = formatCodeExpiryBody(leaf.period.start, { ...time, now: fireAt });
  return createLeafReminder(leaf, { type: 'codeExpiry', fireAt, body });
}

/** Returns every timed reminder of `leaf`, past ones and disabled types included. */
export function listLeafReminders(
  leaf: LeafSummary,
  position: Coordinates | null,
  time: TimeContext,
): Reminder[] {
  return [
    createBeforeReminder(leaf, time),
    createLeaveReminder(leaf, position, time),
    createTicketReminder(leaf, time),
    createCodeExpiryReminder(leaf, time),
  ].filter((reminder) => reminder !== null);
}
