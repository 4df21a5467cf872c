import type { Leaf, LeafOfKind } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { getLocalTimeMs } from '@/domain/time/date-value';
import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { isUndatedNotice } from '@/domain/trips/flight-alignment';
import { splitWords } from '@/domain/words';

type Trip = LeafOfKind<'trip'>;

const HONORIFICS = new Set(['mr', 'mrs', 'ms', 'miss', 'mx', 'dr', 'mstr', 'master']);
/** A departure that differs by more is nearer to the flight of another day. */
const MAX_DELAY_MS = 12 * HOUR_MS;
/** A notice is more often captured before its departure than after it. */
const NOTICE_LEAD_TIME_MS = 6 * HOUR_MS;

function hasConflict(first: string | null, second: string | null): boolean {
  return first !== null && second !== null && first.toUpperCase() !== second.toUpperCase();
}

function splitPassengerName(name: string): string[] {
  const words = splitWords(name).filter((word) => !HONORIFICS.has(word));
  // A middle initial would match a relative's first name.
  const fullWords = words.filter((word) => word.length > 1);
  return fullWords.length >= 2 ? fullWords : words;
}

// Airlines reorder, abbreviate and truncate names: "SMITH/JONATH MR" is "Jonathan A Smith".
function isSamePassenger({ fields: first }: Trip, { fields: second }: Trip): boolean {
  if (first.passengerName === null || second.passengerName === null) return true;
  const [shorterName, longerName] = [first.passengerName, second.passengerName]
    .map(splitPassengerName)
    .sort((left, right) => left.length - right.length);
  const unmatchedWords = shorterName.filter((word) => !longerName.includes(word));
  // On two tickets for different seats, "Paul" is not a truncation of "Paula".
  if (first.ticketImagePath && second.ticketImagePath && hasConflict(first.seat, second.seat)) {
    return unmatchedWords.length === 0;
  }
  const remainingWords = longerName.filter((word) => !shorterName.includes(word));
  return unmatchedWords.every((word) =>
    remainingWords.some((other) => other.startsWith(word) || word.startsWith(other)),
  );
}

function isUndatedNoticeOf(notice: Trip, { dueAt }: Trip): boolean {
  return isUndatedNotice(notice) && dueAt !== null && Math.abs(dueAt - notice.capturedAt) <= DAY_MS;
}

function isSameDeparture(first: Trip, second: Trip): boolean {
  // Bulk import runs newest first, so the notice can be either leaf.
  if (isUndatedNoticeOf(first, second) || isUndatedNoticeOf(second, first)) return true;
  const [start, otherStart] = [getLeafPeriod(first)?.start, getLeafPeriod(second)?.start];
  if (start === undefined || otherStart === undefined) return false;
  if (start.date === otherStart.date) return true;
  const delayMs = Math.abs(getLocalTimeMs(start) - getLocalTimeMs(otherStart));
  return start.time !== null && otherStart.time !== null && delayMs < MAX_DELAY_MS;
}

function isSameLeg(first: Trip, second: Trip): boolean {
  return (
    isSameDeparture(first, second) &&
    !hasConflict(first.fields.originCode, second.fields.originCode) &&
    !hasConflict(first.fields.destinationCode, second.fields.destinationCode)
  );
}

function estimateDepartureAt(leaf: Trip): number {
  const isTimeUnknown = isUndatedNotice(leaf) && !getLeafPeriod(leaf)?.start.time;
  return leaf.dueAt === null || isTimeUnknown ? leaf.capturedAt + NOTICE_LEAD_TIME_MS : leaf.dueAt;
}

function hasPassengerFields({ fields }: Trip): boolean {
  return [fields.passengerName, fields.seat, fields.ticketImagePath].some(
    (value) => value !== null,
  );
}

/** Returns the leaves that have the value of `incoming` in `fieldName`, or all when none has. */
function narrowByField(
  leaves: Trip[],
  incoming: Trip,
  fieldName: 'bookingReference' | 'seat',
): Trip[] {
  const value = incoming.fields[fieldName];
  const equalLeaves = leaves.filter(({ fields }) => value !== null && fields[fieldName] === value);
  return equalLeaves.length > 0 ? equalLeaves : leaves;
}

/**
 * Returns the leaves that `incoming` updates: one, or those of every passenger for a notice such as
 * a gate change. `candidates` must have its flight number, which the caller's query ensures.
 */
export function findMatchingFlights(candidates: readonly Leaf[], incoming: Trip): Trip[] {
  const departureAt = estimateDepartureAt(incoming);
  const getDistanceMs = (leaf: Trip): number => Math.abs(estimateDepartureAt(leaf) - departureAt);
  const matches = candidates
    .filter((leaf) => leaf.kind === 'trip')
    .filter((leaf) => isSameLeg(leaf, incoming) && isSamePassenger(leaf, incoming))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  const legLeaves = matches.filter((leaf) => leaf === matches[0] || isSameLeg(leaf, matches[0]));
  const leaves = narrowByField(legLeaves, incoming, 'bookingReference');
  return hasPassengerFields(incoming)
    ? narrowByField(leaves, incoming, 'seat').slice(0, 1)
    : leaves;
}
