import type { LeafOfKind } from '@/domain/leaves/leaf';
import { createWordSet } from '@/domain/pattern';
import { compareLists, compareTexts, isCapturedTogether } from '@/domain/updates/matching/match';
import { splitWords } from '@/domain/words';

type Trip = LeafOfKind<'trip'>;

const HONORIFICS = createWordSet('mr mrs ms miss mx dr mstr master');

function splitPassengerName(name: string): string[] {
  const words = splitWords(name).filter((word) => !HONORIFICS.has(word));
  // A middle initial would match a relative's first name.
  const fullWords = words.filter((word) => word.length > 1);
  return fullWords.length >= 2 ? fullWords : words;
}

/** Returns the words of the shorter name that the other lacks, and those of the longer one. */
function listUnmatchedWords(first: string, second: string): [string[], string[]] {
  const [shorter, longer] = [first, second]
    .map(splitPassengerName)
    .sort((left, right) => left.length - right.length);
  return [
    shorter.filter((word) => !longer.includes(word)),
    longer.filter((word) => !shorter.includes(word)),
  ];
}

// Airlines reorder, abbreviate and truncate names: "SMITH/JONATH MR" is "Jonathan A Smith".
function isCompatibleName(first: string, second: string): boolean {
  const [words, otherWords] = listUnmatchedWords(first, second);
  return words.every((word) =>
    otherWords.some((other) => other.startsWith(word) || word.startsWith(other)),
  );
}

/** A name that a barcode has cut to an initial can be a relative's too. */
function isSameFullName(first: string, second: string): boolean {
  const isFull = (name: string): boolean =>
    splitPassengerName(name).filter((word) => word.length > 1).length >= 2;
  return isFull(first) && isFull(second) && listUnmatchedWords(first, second)[0].length === 0;
}

/** Returns the printed words that complete a name which a barcode truncated. */
function listNameCompletions({ fields, rawText }: Trip): string[] {
  const textWords = splitWords(rawText);
  const stems = splitPassengerName(fields.passengerName ?? '').filter(
    (word) => !textWords.includes(word),
  );
  return textWords.filter((word) => stems.some((stem) => word.startsWith(stem)));
}

/** Compares two leaves of one departure. Without other evidence, two seats are two passengers. */
export function isSamePassenger(first: Trip, second: Trip): boolean {
  const [fields, otherFields] = [first.fields, second.fields];
  const name = compareTexts(fields.passengerName, otherFields.passengerName, isCompatibleName);
  if (name < 0) return false;
  if (compareTexts(fields.seat, otherFields.seat) >= 0) return true;
  if (compareTexts(fields.bookingReference, otherFields.bookingReference) < 0) return false;
  const areTickets = fields.ticketImagePath !== null && otherFields.ticketImagePath !== null;
  if (areTickets) {
    return (
      compareTexts(fields.passengerName, otherFields.passengerName, isSameFullName) > 0 &&
      compareLists(listNameCompletions(first), listNameCompletions(second), Object.is) >= 0
    );
  }
  return name > 0 || !isCapturedTogether(first, second);
}
