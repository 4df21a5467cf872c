import type { Leaf } from '@/domain/leaves/leaf';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import { DAY_MS } from '@/domain/time/duration';
import { PLAN_KINDS } from '@/domain/updates/plan-fields';

const PARCEL_RADIUS_MS = 30 * DAY_MS;
/** How far from its own date a plan looks for an earlier version of itself. */
const SEARCH_RADII_MS: Partial<Record<LeafKind, number>> = {
  event: 8 * DAY_MS,
  trip: 3 * DAY_MS,
  parcel: PARCEL_RADIUS_MS,
};
const NOTICE_LOOKAHEAD_MS = 366 * DAY_MS;

interface CandidateScope {
  kinds: readonly LeafKind[];
  startAt: number;
  endAt: number;
}

/** Returns the kinds and dates of the leaves that `leaf` needs to be compared with. */
export function getCandidateScope({ kind, dueAt, capturedAt, revisions }: Leaf): CandidateScope {
  const notice = revisions.at(0)?.notice;
  if (notice) {
    const isParcel = notice.topics.includes('parcel');
    const kinds = PLAN_KINDS.filter(
      (name) =>
        (name !== 'parcel' || isParcel) &&
        (name !== 'event' || notice.identifier === null || notice.topics.includes('event')),
    );
    const startAt = capturedAt - (isParcel ? PARCEL_RADIUS_MS : DAY_MS);
    return { kinds, startAt, endAt: capturedAt + NOTICE_LOOKAHEAD_MS };
  }
  const radiusMs = SEARCH_RADII_MS[kind] ?? 0;
  const centerAt = dueAt ?? capturedAt;
  return {
    kinds: radiusMs === 0 ? [] : [kind],
    startAt: centerAt - radiusMs,
    endAt: centerAt + radiusMs,
  };
}
