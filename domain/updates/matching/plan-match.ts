import type { LeafFields } from '@/domain/leaves/leaf-fields';
import { getLocalTimeMs, getStartTimestamp, type DateValue } from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { isJourney } from '@/domain/trips/trip-mode';
import { isSameLocalTime } from '@/domain/updates/apply-notice';
import { listRevisions } from '@/domain/updates/apply-update';
import {
  compareIdentifiers,
  compareLists,
  compareReferences,
  compareTexts,
  isCapturedTogether,
  listKnownStarts,
  type Agreement,
  type Confidence,
  type Match,
  type ParsedLeaf,
} from '@/domain/updates/matching/match';
import { isDateAssumed } from '@/domain/updates/merge-content';
import { isSameName, isShorterForm, listNameWords } from '@/domain/updates/names';
import { computeMentionShare, splitWords } from '@/domain/words';

type Trip = ParsedLeaf<'trip'>;
type Event = ParsedLeaf<'event'>;

/** A departure that differs by more is nearer to that of another day. */
const MAX_DELAY_MS = 12 * HOUR_MS;

interface PlanEvidence {
  identifier: Agreement;
  reference: Agreement;
  day: Agreement;
  time: Agreement;
  /** False when they were captured together, so that a difference is not a change. */
  canHaveChanged: boolean;
}

export function compareEndpoints(
  first: LeafFields<'trip'>,
  second: LeafFields<'trip'>,
  side: 'origin' | 'destination',
): Agreement {
  const name = compareTexts(first[`${side}Name`], second[`${side}Name`], isSameName);
  // One airport has several names: "London" and "Heathrow".
  const isNameDecisive = name > 0 || first.mode !== 'flight';
  return compareTexts(first[`${side}Code`], second[`${side}Code`]) || (isNameDecisive ? name : 0);
}

function isUndatedCaptureOf(leaf: ParsedLeaf, { dueAt }: ParsedLeaf): boolean {
  const isNear = dueAt !== null && Math.abs(dueAt - leaf.capturedAt) <= DAY_MS;
  return leaf.kind === 'trip' && isNear && listRevisions(leaf).every(isDateAssumed);
}

function collectEvidence(first: ParsedLeaf, second: ParsedLeaf): PlanEvidence {
  const [starts, otherStarts] = [first, second].map(listKnownStarts);
  const isSameDay = (start: DateValue, other: DateValue): boolean =>
    start.date === other.date ||
    (first.kind === 'trip' &&
      start.time !== null &&
      other.time !== null &&
      Math.abs(getLocalTimeMs(start) - getLocalTimeMs(other)) < MAX_DELAY_MS);
  const isUndated = isUndatedCaptureOf(first, second) || isUndatedCaptureOf(second, first);
  return {
    identifier: compareIdentifiers(first, second),
    reference: compareReferences(first, second),
    day: isUndated ? 1 : compareLists(starts, otherStarts, isSameDay),
    time: compareLists(
      starts.filter(({ time }) => time !== null),
      otherStarts.filter(({ time }) => time !== null),
      (start, other) =>
        isSameLocalTime(start, other) || getStartTimestamp(start) === getStartTimestamp(other),
    ),
    canHaveChanged: !isCapturedTogether(first, second),
  };
}

function matchJourneys({ fields }: Trip, other: Trip, evidence: PlanEvidence): Confidence | null {
  const { identifier, reference, day, time, canHaveChanged } = evidence;
  const origin = compareEndpoints(fields, other.fields, 'origin');
  const destination = compareEndpoints(fields, other.fields, 'destination');
  if (reference > 0 && time > 0 && identifier >= 0) return 'certain';
  if (origin < 0 || destination < 0) return null;
  const route = origin + destination;
  // A codeshare has another number, but the same route and time.
  if (time > 0 && route === 2 && (identifier === 0 || reference > 0)) return 'certain';
  if (identifier < 0) return time > 0 && route === 2 && canHaveChanged ? 'likely' : null;
  if (identifier > 0 && day > 0) return 'certain';
  if (reference <= 0 || identifier + route === 0) return null;
  if (day >= 0 && time === 0) return 'certain';
  // A rail booking can hold the same journey on several days.
  return canHaveChanged && (day > 0 || fields.mode === 'flight') ? 'likely' : 'possible';
}

function matchRentals({ fields }: Trip, other: Trip, evidence: PlanEvidence): Confidence | null {
  const { reference, day } = evidence;
  const provider = compareTexts(fields.providerName, other.fields.providerName, isSameName);
  if (fields.mode !== other.fields.mode) return null;
  if (reference > 0) return provider >= 0 || day > 0 ? 'certain' : 'possible';
  if (provider <= 0 || day < 0) return null;
  return reference === 0 ? 'likely' : 'possible';
}

/** Returns how much of the title of `leaf`, without its venue, the text of `other` mentions. */
export function computeTitleShare(leaf: ParsedLeaf, other: ParsedLeaf): number {
  const venueWords = leaf.kind === 'event' ? listNameWords(leaf.fields.venue) : [];
  const carrierWords = leaf.kind === 'parcel' ? listNameWords(leaf.fields.carrier) : [];
  const titleWords = listNameWords(leaf.title).filter((word) => !carrierWords.includes(word));
  const ownWords = titleWords.filter((word) => !venueWords.includes(word));
  const textWords = other.listWords();
  return computeMentionShare(ownWords.length > 0 ? ownWords : titleWords, textWords);
}

export function isVenueMentioned({ fields }: Event, other: ParsedLeaf): boolean {
  return computeMentionShare(listNameWords(fields.venue).slice(0, 2), other.listWords()) === 1;
}

/** True for "Checkup for Mia" and "Checkup for Oscar", which differ only in whom they are for. */
function hasParallelTitles(first: ParsedLeaf, second: ParsedLeaf): boolean {
  const [words, otherWords] = [splitWords(first.title), splitWords(second.title)];
  const differences = words.filter((word, index) => word !== otherWords[index]);
  const isParallel =
    words[0] === otherWords[0] && words.length === otherWords.length && differences.length === 1;
  return isParallel && !second.listWords().includes(differences[0]);
}

function matchEvents(first: Event, second: Event, evidence: PlanEvidence): Confidence | null {
  const { reference, day, time, canHaveChanged } = evidence;
  const titleShare = Math.max(computeTitleShare(first, second), computeTitleShare(second, first));
  const isSameTitle = titleShare === 1;
  const venue =
    isVenueMentioned(first, second) || isVenueMentioned(second, first)
      ? 1
      : compareTexts(first.fields.venue, second.fields.venue, isSameName);
  if (hasParallelTitles(first, second)) return time > 0 ? 'possible' : null;
  if (reference > 0 && time > 0) return 'certain';
  if (time > 0 && (venue > 0 ? titleShare > 0 || canHaveChanged : titleShare >= 0.5)) {
    return venue < 0 || (reference < 0 && !isSameTitle) ? 'possible' : 'likely';
  }
  // Two showings that are both named after their venue are not one that moved.
  const canBeRetimed =
    canHaveChanged &&
    [first, second].every(
      ({ title, fields }) =>
        !isShorterForm(title, fields.venue) && (venue > 0 || listNameWords(title).length > 1),
    );
  if (!isSameTitle) return venue > 0 && day > 0 ? 'possible' : null;
  if (day > 0 && venue >= 0 && reference >= 0 && (time === 0 || canBeRetimed)) {
    return 'likely';
  }
  if (reference > 0 && canHaveChanged) return 'likely';
  return venue > 0 || day > 0 ? 'possible' : null;
}

function matchParcels(
  first: ParsedLeaf,
  second: ParsedLeaf,
  evidence: PlanEvidence,
): Confidence | null {
  const { identifier, reference, day, canHaveChanged } = evidence;
  if (identifier !== 0) return identifier > 0 ? 'certain' : null;
  const isSameTitle =
    Math.max(computeTitleShare(first, second), computeTitleShare(second, first)) === 1;
  // One order can come in several parcels.
  if (reference !== 0) return reference > 0 && canHaveChanged ? 'likely' : null;
  if (!isSameTitle) return null;
  return day > 0 && canHaveChanged ? 'likely' : 'possible';
}

function assessPlans(
  first: ParsedLeaf,
  second: ParsedLeaf,
  evidence: PlanEvidence,
): Confidence | null {
  if (first.kind === 'event' && second.kind === 'event')
    return matchEvents(first, second, evidence);
  if (first.kind === 'parcel') return matchParcels(first, second, evidence);
  if (first.kind !== 'trip' || second.kind !== 'trip') return null;
  return isJourney(first.fields) && isJourney(second.fields)
    ? matchJourneys(first, second, evidence)
    : matchRentals(first, second, evidence);
}

/** True for two journeys with different numbers and routes, which no other evidence can outweigh. */
function isOtherService(first: ParsedLeaf, second: ParsedLeaf): boolean {
  if (first.kind !== 'trip' || second.kind !== 'trip') return false;
  if (!isJourney(first.fields) || !isJourney(second.fields)) return false;
  const isOtherRoute =
    compareEndpoints(first.fields, second.fields, 'origin') < 0 ||
    compareEndpoints(first.fields, second.fields, 'destination') < 0;
  return isOtherRoute && compareIdentifiers(first, second) < 0;
}

/** Compares two leaves that each describe a plan. Passengers are compared separately. */
export function matchPlans(first: ParsedLeaf, second: ParsedLeaf): Match | null {
  if (first.kind !== second.kind || isOtherService(first, second)) return null;
  const evidence = collectEvidence(first, second);
  const { identifier, reference, day, time } = evidence;
  // After a cancellation, another booking or another time is a new plan.
  const isCancelled = first.cancelledAt !== null || second.cancelledAt !== null;
  if (isCancelled && (reference < 0 || day < 0 || time < 0)) return null;
  const confidence = assessPlans(first, second, evidence);
  return confidence && { confidence, score: identifier + reference + day + time };
}
