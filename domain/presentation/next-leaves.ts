import { LEAF_FILTERS } from '@/domain/leaves/leaf-filters';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafStatusText } from '@/domain/presentation/leaf-status';
import { formatDateValue } from '@/domain/time/date-format';
import type { TimeContext } from '@/domain/time/date-value';
import { findOpenTicketWindows } from '@/domain/trips/ticket-window';

const MAX_ROW_COUNT = 3;
/** A ticket card is about this many rows high. */
const ROWS_PER_TICKET = 2;

/** `leaves` is in order of urgency. Returns the first dated ones that have no ticket card. */
export function listNextLeaves(leaves: readonly LeafSummary[], now: number): LeafSummary[] {
  const ticketLeaves = findOpenTicketWindows(leaves, now).map(({ leaf }) => leaf);
  const rowCount = Math.max(MAX_ROW_COUNT - ROWS_PER_TICKET * ticketLeaves.length, 1);
  return leaves
    .filter((leaf) => LEAF_FILTERS.upcoming(leaf) && !ticketLeaves.includes(leaf))
    .slice(0, rowCount);
}

/** Returns "Tonight, 8:00 PM", or the status once that time has passed. */
export function formatNextTime(leaf: LeafSummary, time: TimeContext): string {
  const { dueAt, period } = leaf;
  const isInFuture = period !== null && dueAt !== null && time.now < dueAt;
  return isInFuture ? formatDateValue(period.start, time) : getLeafStatusText(leaf, time);
}
