import { composePattern, createWordPattern } from '@/domain/pattern';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { maskDates, splitSegments } from '@/extraction/extractors/event/masked-text';
import { findContentBottom } from '@/extraction/extractors/event/page-plan';
import { findVenuePhrases, type VenueCandidate } from '@/extraction/extractors/event/venue-phrase';
import { FUNCTION_WORDS, VENUE_TYPE } from '@/extraction/extractors/event/vocabulary';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import { findLineAbove, findLineBefore, findLineBelow } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { formatTitle, isProminent, isReadable } from '@/extraction/layout/title';
import { findAddress } from '@/extraction/parsers/address-parser';

const MAX_VENUE_LENGTH = 90;
const MIN_WEIGHT = 2;
/** Smaller text under "Location" is a label on a map. */
const MIN_VALUE_HEIGHT = 0.75;
const WEIGHTS = {
  labelled: 10,
  labelledSingleWord: 2,
  venueType: 4,
  aboveAddress: 4.5,
  address: 3.5,
  besideDate: 2.3,
  repeated: 2,
  articleOrLocality: 1,
  prominentHeading: -3,
  plainHeading: -2.2,
  perImageWidthFromDate: -1,
};

/** In order of preference. */
const VENUE_LABELS = [
  /^\W*(?:event )?(?:venue|location|where|place|meeting point)(?: name)?(?: ?[:-]|$)/i,
  /^\W*(?:cinema|theat(?:re|er)|restaurant|clinic|office|room)(?: name)?(?: ?:|$)/i,
];

const DURATION = /^\d+ ?(?:h|min)/i;
const OTHER_LABEL =
  /^(?:categor(?:y|ies)|genres?|tags|track|type|organi[sz]ers?|speakers?|hosted by):?$/i;
const NON_VENUE_START = createWordPattern(`
  date, time, when, where, venue, location, address, price, seats?, row, section, gates?, tickets?, starts?, ends?, kick[ -]?off,
 
  order, booking, confirmation, guests?, table, view, show, get, add, open, see, buy, book, share,
  join, find, about, hosted, organi[sz]e[dr], presented, by, from, to, with, feat, featuring,
  doors, free, rsvp, dress, bring, details, directions, map, tb[acd], general, admission, all,
  dear, hi, hello, in, \\w+ (?:standard |daylight )?time, no, repeats?, every, alert, reminders?,
  edit, delete, cancel, modify, manage, save, register,
  \\d+ (?:guests?|people|tickets?|going|min\\w*|hours?|spots?|adults?|x)`);
const NEXT_LABEL = composePattern` ${NON_VENUE_START}:`;
const NON_VENUE_LINE = composePattern`^\W*${NON_VENUE_START}|^${VENUE_TYPE}'s|[$£€₹!?@]|^(?!the ).*:|\b20\d\d\b|\b(?:presents?|to follow)\b|\.com\b`;

function isName(text: string): boolean {
  const functionWords = text
    .toLowerCase()
    .split(' ')
    .filter((word) => FUNCTION_WORDS.has(word) && word !== 'and');
  return (
    text.length <= MAX_VENUE_LENGTH &&
    /\p{L}{4}|^the /iu.test(text) &&
    functionWords.length <= Number(text.includes(' ')) &&
    !NON_VENUE_LINE.test(text) &&
    !/(?:^| )at /i.test(text)
  );
}

/** Reads "Venue: Elm Hall", and the line below or beside "Location". */
export function listLabelledVenues(document: ScreenDocument): VenueCandidate[] {
  const dateLines = new Set(document.dates.map(({ line }) => line));
  const parseValue = (text: string, line: TextLine): VenueCandidate | null => {
    const name = formatTitle(text.split(NEXT_LABEL, 1)[0]);
    if (!/[a-z]{3}/i.test(name) || NON_VENUE_LINE.test(name)) return null;
    if (dateLines.has(line) || line.relativeHeight <= MIN_VALUE_HEIGHT) return null;
    const isSingleWordLine = text === line.text && !name.includes(' ');
    return { name, weight: isSingleWordLine ? WEIGHTS.labelledSingleWord : WEIGHTS.labelled };
  };
  return VENUE_LABELS.flatMap((label) => findLabelledValue(document, { label, parseValue }) ?? []);
}

function scoreName(name: string, nextText: string, isBesideDate: boolean): number {
  const formWeight = /^the |^\D.*, \w/i.test(name) ? WEIGHTS.articleOrLocality : 0;
  if (findAddress([name]) !== null) {
    const hasName = VENUE_TYPE.test(name) || /^\D+, \d/.test(name);
    return hasName ? WEIGHTS.aboveAddress : WEIGHTS.address;
  }
  const isAboveAddress = /^\d/.test(nextText) && findAddress([nextText]) !== null;
  const addressWeight = isAboveAddress ? WEIGHTS.aboveAddress : 0;
  if (!name.includes(' ')) return addressWeight;
  // "Music in the Park" names an event, not its venue.
  const hasVenueType = VENUE_TYPE.test(name) && !/ in the /i.test(name);
  return (
    formWeight +
    addressWeight +
    (hasVenueType ? WEIGHTS.venueType : 0) +
    (isBesideDate ? WEIGHTS.besideDate : 0)
  );
}

/** Returns the paragraphs that hold or follow the date. A name precedes it in a calendar entry, or with "The". */
function findDateNeighbors(
  { words }: ScreenDocument,
  paragraphs: Paragraph[],
  dateParagraphs: Paragraph[],
): Paragraph[] {
  return paragraphs.filter(
    (paragraph, index) =>
      dateParagraphs.includes(paragraph) ||
      dateParagraphs.includes(paragraphs[index - 1]) ||
      (dateParagraphs.includes(paragraphs[index + 1]) &&
        (words.has('alert') || /^the /i.test(paragraph.text))),
  );
}

function hasOtherLabel(document: ScreenDocument, { lines: [line] }: Paragraph): boolean {
  const labels = [findLineBefore(document, line), findLineAbove(document, line)];
  return labels.some((label) => label !== null && OTHER_LABEL.test(label.text));
}

function getHeadingWeight(heading: Paragraph): number {
  return isProminent(heading) ? WEIGHTS.prominentHeading : WEIGHTS.plainHeading;
}

/** Lists the unlabelled venues of a page. Its `heading` is one only when the evidence is strong. */
export function listPageVenues(
  document: ScreenDocument,
  { day, time, end }: EventPlan,
  heading: Paragraph | null,
): VenueCandidate[] {
  const contentBottom = findContentBottom(document);
  const maskedTexts = maskDates(document);
  const dateParagraphs = [day, time, end].flatMap((mention) => mention?.paragraph ?? []);
  const paragraphs = document.paragraphs
    .filter(({ top }) => top < contentBottom)
    .filter(
      (paragraph) =>
        dateParagraphs.includes(paragraph) ||
        (isReadable(paragraph) && !hasOtherLabel(document, paragraph)),
    );
  const bodyParagraphs = paragraphs.filter(
    (paragraph) => paragraph !== heading && !DURATION.test(paragraph.text),
  );
  const dateNeighbors = findDateNeighbors(document, bodyParagraphs, dateParagraphs);

  const lineTexts = new Set(document.lines.map(({ text }) => text.toLowerCase()));

  const candidates = paragraphs.flatMap((paragraph) => {
    const text = maskedTexts.get(paragraph) ?? '';
    const nextText = findLineBelow(document, paragraph.lines[0])?.text ?? '';
    const headingWeight = paragraph === heading ? getHeadingWeight(heading) : 0;
    const names = splitSegments(text)
      .filter(isName)
      .map((name) => ({
        name,
        weight: scoreName(name, nextText, dateNeighbors.includes(paragraph)) + headingWeight,
      }));
    // "Your table at Lupa" is confirmed by a line that says only "Lupa".
    const phrases = findVenuePhrases(text).map(({ name, weight }) => ({
      name,
      weight: weight + (lineTexts.has(name.toLowerCase()) && name !== text ? WEIGHTS.repeated : 0),
    }));
    const distance = day ? Math.min(1, Math.abs(paragraph.top - day.line.top)) : 0;
    return [...names, ...phrases].map(({ name, weight }) => ({
      name,
      weight: weight + WEIGHTS.perImageWidthFromDate * distance,
    }));
  });
  return candidates.filter(({ weight }) => weight >= MIN_WEIGHT);
}
