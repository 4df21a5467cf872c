import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getEndTimestamp } from '@/domain/time/date-value';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { isJourney } from '@/domain/trips/trip-mode';

const TICKET_LEAD_TIME_MS = 4 * HOUR_MS;
/** A departure that moves further from the start of its window is a new plan, not a delay. */
const MAX_OPEN_TIME_MS = 36 * HOUR_MS;
/** Covers a pass that gives only its boarding time, and a short delay that nobody reported. */
const DEPARTURE_MARGIN_MS = 30 * MINUTE_MS;

/** The interval in which a trip's gate, seat and ticket are shown outside its detail screen. */
export interface TicketWindow {
  leaf: LeafSummary;
  fields: LeafFields<'trip'>;
  startAt: number;
  /** When the leg can be taken to have left. */
  departureAt: number;
  /** Exclusive. */
  endAt: number;
}

function getWindowStartAt(dueAt: number, ticketOpenedAt: number | null): number {
  const isKeptOpen = ticketOpenedAt !== null && dueAt - ticketOpenedAt <= MAX_OPEN_TIME_MS;
  return Math.min(dueAt - TICKET_LEAD_TIME_MS, isKeptOpen ? ticketOpenedAt : dueAt);
}

/** Returns the changed `leaf`, with the ticket window of `previous` if that had started. */
export function keepTicketWindowOpen(leaf: Leaf, previous: Leaf, now: number): Leaf {
  if (previous.kind !== 'trip' || previous.dueAt === null) return leaf;
  const startAt = getWindowStartAt(previous.dueAt, previous.ticketOpenedAt);
  return startAt <= now ? { ...leaf, ticketOpenedAt: startAt } : leaf;
}

/** Returns null for a stay, car hire, an undated trip, a redacted leaf and every other kind. */
export function getTicketWindow(leaf: LeafSummary): TicketWindow | null {
  const { details, period, dueAt, archiveAt, ticketOpenedAt } = leaf;
  if (details?.kind !== 'trip' || !isJourney(details.fields)) return null;
  if (period === null || dueAt === null || archiveAt === null) return null;
  const startAt = getWindowStartAt(dueAt, ticketOpenedAt);
  const departureAt = Math.min(getEndTimestamp(period.start) + DEPARTURE_MARGIN_MS, archiveAt);
  return { leaf, fields: details.fields, startAt, departureAt, endAt: archiveAt };
}

/** Orders the open windows: the next leg to depart, then the legs that have left, latest first. */
export function sortOpenWindows(windows: readonly TicketWindow[], now: number): TicketWindow[] {
  // Of two passengers on one departure, the one who was imported first is usually the user.
  const openWindows = windows
    .filter(({ startAt, endAt }) => startAt <= now && now < endAt)
    .sort((first, second) => first.leaf.importedAt - second.leaf.importedAt);
  const upcoming = openWindows.filter(({ departureAt }) => now < departureAt);
  const departed = openWindows.filter(({ departureAt }) => now >= departureAt);
  return [
    ...upcoming.sort((first, second) => first.departureAt - second.departureAt),
    ...departed.sort((first, second) => second.departureAt - first.departureAt),
  ];
}

/** Returns the windows that contain `now`, with the next leg to depart first. */
export function findOpenTicketWindows(leaves: readonly LeafSummary[], now: number): TicketWindow[] {
  const startedWindows = leaves
    .filter(
      ({ kind, dueAt, ticketOpenedAt }) =>
        kind === 'trip' && dueAt !== null && getWindowStartAt(dueAt, ticketOpenedAt) <= now,
    )
    .flatMap((leaf) => getTicketWindow(leaf) ?? []);
  return sortOpenWindows(startedWindows, now);
}

/** Returns when a later leg replaces `leaf` on a surface that shows one at a time. */
export function getTicketReplacedAt(
  leaf: LeafSummary,
  leaves: readonly LeafSummary[],
): number | null {
  const window = getTicketWindow(leaf);
  if (window === null) return null;
  const laterStarts = leaves
    .flatMap((other) => getTicketWindow(other) ?? [])
    .filter(({ departureAt }) => departureAt > window.departureAt)
    .map(({ startAt }) => Math.max(startAt, window.departureAt));
  return Math.min(window.endAt, ...laterStarts);
}
