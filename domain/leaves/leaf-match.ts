import type { LeafContent } from '@/domain/leaves/draft';
import type { Leaf } from '@/domain/leaves/leaf';
import { getLeafPeriod } from '@/domain/leaves/leaf-period';
import { DAY_MS } from '@/domain/time/duration';
import { splitWords } from '@/domain/words';

const HONORIFICS = new Set(['mr', 'mrs', 'ms', 'miss', 'mx', 'dr', 'mstr', 'master']);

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
function isSamePassenger(firstName: string | null, secondName: string | null): boolean {
  if (firstName === null || secondName === null) return true;
  const [shorterName, longerName] = [firstName, secondName]
    .map(splitPassengerName)
    .sort((first, second) => first.length - second.length);
  return shorterName.every((word) =>
    longerName.some((other) => other.startsWith(word) || word.startsWith(other)),
  );
}

// A gate-change message prints no date. It is about the departure nearest to its capture time.
function isUndatedNoticeOf(notice: Leaf, flight: Leaf): boolean {
  const start = getLeafPeriod(notice)?.start;
  const isUncertain = notice.uncertainFields.some(({ fieldName }) => fieldName === 'departAt');
  if (start !== undefined && (start.time !== null || !isUncertain)) return false;
  return flight.dueAt !== null && Math.abs(flight.dueAt - notice.capturedAt) <= DAY_MS;
}

// Bulk import runs newest first, so the notice can be either leaf.
function isSameDepartureDay(existing: Leaf, incoming: Leaf): boolean {
  const date = getLeafPeriod(incoming)?.start.date;
  if (date !== undefined && date === getLeafPeriod(existing)?.start.date) return true;
  return isUndatedNoticeOf(incoming, existing) || isUndatedNoticeOf(existing, incoming);
}

/** Both leaves must have the same flight number, which the caller's query ensures. */
export function isSameFlight(existing: Leaf, incoming: Leaf): boolean {
  if (existing.kind !== 'trip' || incoming.kind !== 'trip') return false;
  return (
    isSameDepartureDay(existing, incoming) &&
    !hasConflict(existing.fields.originCode, incoming.fields.originCode) &&
    !hasConflict(existing.fields.destinationCode, incoming.fields.destinationCode) &&
    isSamePassenger(existing.fields.passengerName, incoming.fields.passengerName)
  );
}

function isSameName(first: string | null, second: string | null): boolean {
  const [shorterName, longerName] = [splitWords(first ?? ''), splitWords(second ?? '')].sort(
    (left, right) => left.length - right.length,
  );
  return shorterName.length > 0 && shorterName.every((word) => longerName.includes(word));
}

/** True when two events agree on at least two of title, venue and day. */
export function isSimilarEvent(first: LeafContent, second: LeafContent): boolean {
  if (first.kind !== 'event' || second.kind !== 'event') return false;
  const agreements = [
    isSameName(first.title, second.title),
    isSameName(first.fields.venue, second.fields.venue),
    first.fields.start !== null && first.fields.start.date === second.fields.start?.date,
  ];
  return agreements.filter(Boolean).length >= 2;
}
