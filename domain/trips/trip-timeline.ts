import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getStartTimestamp } from '@/domain/time/date-value';
import { isJourney } from '@/domain/trips/trip-mode';

interface TimelineDay {
  /** The local date on which its leaves start. Null for the undated ones. */
  date: string | null;
  leaves: LeafSummary[];
}

function isRental({ details }: LeafSummary): boolean {
  return details?.kind === 'trip' && !isJourney(details.fields);
}

/** Orders by start, with undated leaves last. A stay or a car follows the journey that arrives on its first day. */
export function sortTimeline(leaves: readonly LeafSummary[]): LeafSummary[] {
  const arrivals = leaves
    .filter((leaf) => leaf.kind === 'trip' && !isRental(leaf))
    .flatMap(({ period }) => period?.end ?? period?.start ?? []);

  // `dueAt` would misplace a leg that was restored after its arrival.
  function getSortTimestamp(leaf: LeafSummary): number {
    if (leaf.period === null) return Number.MAX_SAFE_INTEGER;
    const { start } = leaf.period;
    const precedingArrivals = isRental(leaf)
      ? arrivals.filter(({ date }) => date === start.date)
      : [];
    return Math.max(
      getStartTimestamp(start),
      ...precedingArrivals.map((arrival) => getStartTimestamp(arrival) + 1),
    );
  }

  return [...leaves].sort((first, second) => getSortTimestamp(first) - getSortTimestamp(second));
}

/** Splits leaves that are in timeline order wherever the day changes. */
export function groupTimelineDays(leaves: readonly LeafSummary[]): TimelineDay[] {
  const days: TimelineDay[] = [];
  for (const leaf of leaves) {
    const date = leaf.period?.start.date ?? null;
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.leaves.push(leaf);
    else days.push({ date, leaves: [leaf] });
  }
  return days;
}
