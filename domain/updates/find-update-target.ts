import type { Leaf } from '@/domain/leaves/leaf';
import { HOUR_MS } from '@/domain/time/duration';
import { isJourney } from '@/domain/trips/trip-mode';
import { listRevisions } from '@/domain/updates/apply-update';
import {
  compareReferences,
  CONFIDENCES,
  parseLeafText,
  type Confidence,
  type Match,
  type ParsedLeaf,
} from '@/domain/updates/matching/match';
import type { NoticeSource } from '@/domain/updates/matching/notice-evidence';
import { matchNotice } from '@/domain/updates/matching/notice-match';
import { isSamePassenger } from '@/domain/updates/matching/passenger-match';
import { matchPlans } from '@/domain/updates/matching/plan-match';
import { isRebookedFrom } from '@/domain/updates/matching/rebooking-match';
import { isCancellation } from '@/domain/updates/notice';
import { sortRevisions } from '@/domain/updates/revision';
import { computeMentionShare, splitWords } from '@/domain/words';

/** A notice is more often captured before its plan than after it. */
const NOTICE_LEAD_TIME_MS = 6 * HOUR_MS;

export interface UpdateMatch extends Match {
  leaf: Leaf;
}

function listNoticeSources(leaf: ParsedLeaf): NoticeSource[] {
  return sortRevisions(leaf.revisions).flatMap((revision) =>
    revision.notice && revision.fieldNames === null
      ? { leaf, revision, notice: revision.notice }
      : [],
  );
}

/** True when every screenshot of the leaf is a notice, so the plan itself may be another leaf. */
export function isNoticeOnly(leaf: Leaf): boolean {
  return sortRevisions(listRevisions(leaf)).every(
    ({ notice, fieldNames }) => notice !== null || fieldNames !== null,
  );
}

function compareMatches(first: Match, second: Match): number {
  const getRank = ({ confidence }: Match): number => CONFIDENCES.indexOf(confidence);
  return getRank(first) - getRank(second) || second.score - first.score;
}

/** Compares two leaves as departures or events, whoever they are for. */
function matchLeaves(first: ParsedLeaf, second: ParsedLeaf): Match | null {
  const [older, newer] = first.capturedAt <= second.capturedAt ? [first, second] : [second, first];
  const [notice, plan] = isNoticeOnly(newer) ? [newer, older] : [older, newer];
  // A notice is compared as a plan too when it is the older one, or when it repeats the same start.
  const arePlans =
    notice === older ||
    (older.dueAt !== null && older.dueAt === newer.dueAt && newer.cancelledAt === null);
  const sources = isNoticeOnly(notice) ? listNoticeSources(notice) : [];
  const matches = [
    ...sources.map((source) => matchNotice(source, plan)),
    arePlans ? matchPlans(older, newer) : null,
  ].filter((match) => match !== null);
  return matches.sort(compareMatches).at(0) ?? null;
}

function isForAnotherPassenger(first: Leaf, second: Leaf): boolean {
  if (first.kind !== 'trip' || second.kind !== 'trip' || !isJourney(first.fields)) return false;
  // The seat that was read from a notice can be the old one or the new one.
  const [leaf, other] = [first, second].map((trip) =>
    isNoticeOnly(trip) && trip.fields.ticketImagePath === null
      ? { ...trip, fields: { ...trip.fields, seat: null } }
      : trip,
  );
  return !isSamePassenger(leaf, other);
}

/** Prefers the passenger whose name or seat `incoming` prints. */
function scorePassenger(leaf: Leaf, incoming: Leaf): number {
  if (leaf.kind !== 'trip') return 0;
  const seat = incoming.kind === 'trip' ? incoming.fields.seat : null;
  const words = splitWords(`${incoming.rawText} ${seat ?? ''}`);
  const { passengerName, seat: storedSeat } = leaf.fields;
  return computeMentionShare(splitWords(`${passengerName ?? ''} ${storedSeat ?? ''}`), words);
}

/** True when two parcels, or two events of one day, fit equally well, so that either is a guess. */
function isAmbiguous([best, next]: UpdateMatch[]): boolean {
  if (next === undefined || compareMatches(best, next) !== 0) return false;
  const [leaf, other] = [best.leaf, next.leaf];
  if (isNoticeOnly(leaf) || isNoticeOnly(other)) return false;
  if (leaf.kind === 'parcel') return best.confidence === 'likely';
  return (
    leaf.kind === 'event' &&
    other.kind === 'event' &&
    leaf.fields.start?.date === other.fields.start?.date
  );
}

/**
 * Returns the leaves that can be the same plan as `incoming`, the best first. A sensitive leaf is
 * matched only by an identifier, because a suggestion would reveal its content.
 */
export function listUpdateMatches(candidates: readonly Leaf[], incoming: Leaf): UpdateMatch[] {
  const parsedIncoming = parseLeafText(incoming);
  const expectedAt = incoming.capturedAt + NOTICE_LEAD_TIME_MS;
  const getDistanceMs = ({ leaf }: UpdateMatch): number =>
    Math.abs((leaf.dueAt ?? leaf.capturedAt) - expectedAt);
  const matches = candidates
    .flatMap((leaf) => {
      const match = matchLeaves(parseLeafText(leaf), parsedIncoming);
      return match === null || isForAnotherPassenger(leaf, incoming) ? [] : { ...match, leaf };
    })
    .filter(({ leaf, confidence }) => !leaf.isSensitive || confidence === 'certain')
    .sort(
      (first, second) =>
        compareMatches(first, second) ||
        scorePassenger(second.leaf, incoming) - scorePassenger(first.leaf, incoming) ||
        getDistanceMs(first) - getDistanceMs(second),
    );
  return isAmbiguous(matches)
    ? matches.map((match) => ({ ...match, confidence: 'possible' }))
    : matches;
}

/** Returns the leaf that `incoming` updates, or null when no match reaches `minConfidence`. */
export function findUpdateTarget(
  candidates: readonly Leaf[],
  incoming: Leaf,
  minConfidence: Confidence,
): Leaf | null {
  const match = listUpdateMatches(candidates, incoming).at(0);
  const maxRank = CONFIDENCES.indexOf(minConfidence);
  return match && CONFIDENCES.indexOf(match.confidence) <= maxRank ? match.leaf : null;
}

/** Returns the leaves of the other passengers on the departure of `leaf`. */
export function findFellowPassengers(candidates: readonly Leaf[], leaf: Leaf): Leaf[] {
  if (leaf.kind !== 'trip' || !isJourney(leaf.fields)) return [];
  const parsedLeaf = parseLeafText(leaf);
  return candidates.filter(
    (other) =>
      other.id !== leaf.id &&
      matchPlans(parseLeafText(other), parsedLeaf)?.confidence === 'certain',
  );
}

function isBookingCancellationOf({ leaf, notice }: NoticeSource, plan: ParsedLeaf): boolean {
  const isWholeBooking = notice.isWholeBooking && isCancellation(notice);
  const isLeg = plan.kind === 'trip' && isJourney(plan.fields);
  return isWholeBooking && isLeg && compareReferences(leaf, plan) > 0;
}

/** Returns the notice of `leaf` that ends another leg, `plan`: a rebooking, or a cancelled booking. */
export function findReplacingNotice(leaf: Leaf, plan: Leaf): NoticeSource | null {
  if (plan.kind !== 'trip' || leaf.revisions.length === 0) return null;
  const leg = parseLeafText(plan);
  return (
    listNoticeSources(parseLeafText(leaf)).find(
      (source) => isRebookedFrom(source, leg) || isBookingCancellationOf(source, leg),
    ) ?? null
  );
}
