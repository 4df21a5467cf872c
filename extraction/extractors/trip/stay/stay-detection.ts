import { createWordPattern, createWordSet } from '@/domain/pattern';
import { findFlightMentions } from '@/extraction/extractors/trip/mentions/flight-mentions';
import { findStayDates } from '@/extraction/extractors/trip/stay/stay-dates';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { countKeywords } from '@/extraction/layout/word-count';

/** A screenshot with none of these words is not parsed any further. */
const STAY_KEYWORDS = createWordSet('check checkin checkout night nights stay hotel');
/** Flights and conferences also have a check-in, but none of these. */
const OVERNIGHT = createWordPattern('check[ -]?out, nights?, stay, reservation at');

export function isStay(document: ScreenDocument): boolean {
  const { words, text, dates } = document;
  if (dates.length === 0 || countKeywords(document, STAY_KEYWORDS) === 0 || !OVERNIGHT.test(text))
    return false;
  // A flight's confirmation often advertises hotels.
  if (words.has('flight') && findFlightMentions(document).length > 0) return false;
  const { checkIn, checkOut } = findStayDates(document);
  return Boolean(checkIn.date && checkOut.date);
}
