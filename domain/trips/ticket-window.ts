import type { LeafFields } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { HOUR_MS } from '@/domain/time/duration';

const TICKET_LEAD_TIME_MS = 4 * HOUR_MS;

/** The interval in which a trip's gate, seat and ticket are shown outside its detail screen. */
export interface TicketWindow {
  leaf: LeafSummary;
  fields: LeafFields<'trip'>;
  startAt: number;
  /** Exclusive. */
  endAt: number;
}

/** Returns null for a stay, an undated trip, a redacted leaf and every other kind. */
export function getTicketWindow(leaf: LeafSummary): TicketWindow | null {
  const { details, dueAt, archiveAt } = leaf;
  if (details?.kind !== 'trip' || details.fields.mode === 'stay') return null;
  if (dueAt === null || archiveAt === null) return null;
  return { leaf, fields: details.fields, startAt: dueAt - TICKET_LEAD_TIME_MS, endAt: archiveAt };
}

/** Returns the windows that contain `now`, in the order of `leaves`. */
export function findOpenTicketWindows(leaves: readonly LeafSummary[], now: number): TicketWindow[] {
  return leaves
    .flatMap((leaf) => getTicketWindow(leaf) ?? [])
    .filter(({ startAt, endAt }) => startAt <= now && now < endAt);
}
