import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { getLeafStatusText, getLeafTone } from '@/domain/presentation/leaf-status';
import { formatTime } from '@/domain/time/date-format';
import { createDateValue, type TimeContext } from '@/domain/time/date-value';
import { getDayOffset } from '@/domain/time/relative-time';
import { sortTimeline } from '@/domain/trips/trip-timeline';

/** The two lines with which Home says what is next. */
export interface HomeHeadline {
  subject: string;
  status: string;
}

/** Lower ranks first. A leaf about to start outranks one in progress, which needs no reminder. */
function getHeadlineRank(leaf: LeafSummary, now: number): number {
  if (getLeafState(leaf, now) === 'archived') return Infinity;
  switch (getLeafTone(leaf, now)) {
    case 'due':
      return leaf.dueAt !== null && now < leaf.dueAt ? 0 : 1;
    case 'upcoming':
      return 2;
    case 'expiring':
      return 3;
    case 'pending':
      return leaf.dueAt === null ? Infinity : 4;
  }
}

/** `leaves` is in order of urgency. Returns null when none is dated or expiring. */
export function findHeadlineLeaf(leaves: readonly LeafSummary[], now: number): LeafSummary | null {
  let bestLeaf: LeafSummary | null = null;
  let bestRank = Infinity;
  for (const leaf of leaves) {
    const rank = getHeadlineRank(leaf, now);
    if (rank < bestRank) [bestLeaf, bestRank] = [leaf, rank];
  }
  if (bestLeaf?.kind !== 'trip' || bestLeaf.period === null) return bestLeaf;
  // A check-in time can precede the departure of the journey that leads to it.
  const { date } = bestLeaf.period.start;
  const sameDayLeaves = leaves.filter(
    (leaf) => leaf.period?.start.date === date && getHeadlineRank(leaf, now) === bestRank,
  );
  return sortTimeline(sameDayLeaves)[0];
}

function getLeaveText(leaveAt: number, time: TimeContext): string | null {
  if (time.now >= leaveAt) return 'Time to leave';
  if (getDayOffset(leaveAt, time) > 0) return null;
  return `Leave around ${formatTime(createDateValue(leaveAt, time.timeZone).time, time.locale)}`;
}

/** `leaveAt` is the estimated departure time for `leaf`, or null when there is none. */
export function getHomeHeadline(
  leaf: LeafSummary | null,
  leaveAt: number | null,
  time: TimeContext,
): HomeHeadline {
  if (leaf === null) return { subject: 'Nothing is ripening', status: 'All quiet for now' };
  const status = getLeafStatusText(leaf, time);
  if (leaf.dueAt === null) return { subject: `Drying: ${leaf.title}`, status };
  if (time.now >= leaf.dueAt) return { subject: leaf.title, status };
  const leaveText = leaveAt === null ? null : getLeaveText(leaveAt, time);
  return { subject: `Next: ${leaf.title}`, status: leaveText ?? status };
}
