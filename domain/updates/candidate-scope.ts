import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { DAY_MS } from '@/domain/time/duration';
import { PLAN_KINDS } from '@/domain/updates/plan-fields';

/** How far from its own date a plan looks for an earlier version of itself. */
const SEARCH_RADII_MS: Partial<Record<LeafKind, number>> = {
  event: 8 * DAY_MS,
  trip: 3 * DAY_MS,
  parcel: 30 * DAY_MS,
};
const NOTICE_LOOKBEHIND_MS = 30 * DAY_MS;
const NOTICE_LOOKAHEAD_MS = 366 * DAY_MS;

interface CandidateScope {
  kinds: readonly LeafKind[];
  startAt: number;
  endAt: number;
}

/** Returns the kinds and dates of the leaves that `leaf` needs to be compared with. */
export function getCandidateScope({ kind, dueAt, capturedAt, revisions }: Leaf): CandidateScope {
  if (revisions.some(({ notice }) => notice !== null)) {
    const [startAt, endAt] = [capturedAt - NOTICE_LOOKBEHIND_MS, capturedAt + NOTICE_LOOKAHEAD_MS];
    return { kinds: PLAN_KINDS, startAt, endAt };
  }
  const radiusMs = SEARCH_RADII_MS[kind] ?? 0;
  const centerAt = dueAt ?? capturedAt;
  return {
    kinds: radiusMs === 0 ? [] : [kind],
    startAt: centerAt - radiusMs,
    endAt: centerAt + radiusMs,
  };
}
