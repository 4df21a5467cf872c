import { SCORES, sumSignalWeights } from '@/extraction/extractor';
import type { Signal } from '@/extraction/extractor';
import { BOOKING, SHOPPING } from '@/extraction/extractors/trip/booking-signals';
import { findFlightMentions } from '@/extraction/extractors/trip/mentions/flight-mentions';
import { findStayDates, NIGHT_COUNT } from '@/extraction/extractors/trip/stay/stay-dates';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { countKeywords } from '@/extraction/layout/word-count';
import { createWordPattern, createWordSet } from '@/extraction/parsers/pattern';

/** A screenshot with none of these words is not parsed any further. */
const STAY_KEYWORDS = createWordSet('check checkin checkout night nights stay hotel');
const LODGING = createWordPattern('hotel, hostel, inn, resort, rooms?, host(?:ed)?, stay, guests?');
const STAY_SIGNALS: readonly Signal[] = [
  { pattern: BOOKING, weight: 25 },
  { pattern: createWordPattern('check[ -]?in, your stay'), weight: 15 },
  { pattern: createWordPattern('check[ -]?out'), weight: 15 },
  { pattern: NIGHT_COUNT, weight: 15 },
  { pattern: LODGING, weight: 15 },
];
/** Flights and conferences also have a check-in, but none of these. */
const OVERNIGHT = createWordPattern('check[ -]?out, nights?, stay, reservation at');
const MIN_KEYWORD_WEIGHT = 45;
const DATE_WEIGHT = 20;

export function scoreStay(document: ScreenDocument): number {
  const { words, text, dates } = document;
  if (dates.length === 0 || countKeywords(document, STAY_KEYWORDS) === 0) return 0;
  const keywordWeight = sumSignalWeights(STAY_SIGNALS, text);
  if (keywordWeight < MIN_KEYWORD_WEIGHT || !OVERNIGHT.test(text)) return 0;
  if (SHOPPING.test(text) && !BOOKING.test(text)) return 0;
  // A flight's confirmation often advertises hotels.
  if (words.has('flight') && findFlightMentions(document).length > 0) return 0;
  const { checkIn, checkOut } = findStayDates(document);
  return checkIn.date && checkOut.date ? Math.min(SCORES.certain, keywordWeight + DATE_WEIGHT) : 0;
}
