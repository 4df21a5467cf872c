import type { EventPlan } from '@/extraction/event/event-plan';
import { findContentBottom } from '@/extraction/event/page-plan';
import { findVenuePhrases, readName, type VenueCandidate } from '@/extraction/event/venue-phrase';
import { ACTIVITY, FUNCTION_WORDS, TABLE_BOOKING, VENUE_TYPE } from '@/extraction/event/vocabulary';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { formatTitle, isReadable } from '@/extraction/layout/title';
import { findAddress } from '@/extraction/parsers/address-parser';
import { MASK, maskSpans } from '@/extraction/parsers/dates/token-mask';
import { composePattern, createWordPattern } from '@/extraction/parsers/pattern';

const MAX_VENUE_LENGTH = 90;
const MIN_PAGE_WEIGHT = 2;
const MIN_CERTAIN_WEIGHT = 3;
const LINE_WEIGHTS = {
  venueType: 4,
  aboveAddress: 4.5,
  address: 3.5,
  besideDate: 2.3,
  locality: 1,
  title: -3,
  perImageWidthFromDate: -1,
};
const LABEL_WEIGHTS = { name: 10, singleWord: 2 };
const MESSAGE_WEIGHTS = { answer: 3, besideDate: 1, latest: 1.5 };

/** In order of preference. */
const VENUE_LABELS = [
  /^\W*(?:event )?(?:venue|location|where|place|meeting point)(?: name)?(?: ?[:-]|$)/i,
  /^\W*(?:cinema|theat(?:re|er)|restaurant|clinic|office|room)(?: name)?(?: ?:|$)/i,
];

const NON_VENUE_START = createWordPattern(`
  date, time, when, where, venue, location, address, price, seats?, row, section, gate, tickets?, order, booking, confirmation, guests?, table,
  view, show, get, add, open, see, buy, book, share, join, find, about, hosted, organi[sz]e[dr], presented, by, from, to, with, feat, featuring,
  doors, free, rsvp, dress, bring, details, directions, map, tb[acd], general, admission, all, dear, hi, hello, in, \\w+ (?:standard |daylight )?time,
  no, repeats?, every, alert, reminders?, edit, delete, cancel, modify, manage, save, register, \\d+ (?:guests?|people|tickets?|going|min\\w*|hours?|spots?|adults?|x)`);
const NON_VENUE_LINE = composePattern`^\W*${NON_VENUE_START}|[$£€₹!?@:]|\b20\d\d\b|\bpresents?\b|\.com\b`;
const SEGMENT_SEPARATOR = composePattern`${MASK}+| [·•|] `;

interface Venue {
  name: string;
  isCertain: boolean;
}

/** Returns each paragraph's text with its dates masked. */
export function maskDates({ paragraphs, dates }: ScreenDocument): Map<Paragraph, string> {
  const texts = new Map(paragraphs.map((paragraph) => [paragraph, paragraph.text]));
  for (const date of dates)
    texts.set(date.paragraph, maskSpans(texts.get(date.paragraph) ?? '', [date]));
  return texts;
}

/** Returns the parts of a masked paragraph between its dates and separators. */
export function splitSegments(maskedText: string): string[] {
  return maskedText
    .split(SEGMENT_SEPARATOR)
    .map(formatTitle)
    .filter((segment) => /[a-z]{2}/i.test(segment));
}

function isName(text: string): boolean {
  const functionWords = text
    .toLowerCase()
    .split(' ')
    .filter((word) => FUNCTION_WORDS.has(word) && word !== 'and');
  return (
    text.length <= MAX_VENUE_LENGTH &&
    functionWords.length <= Number(text.includes(' ')) &&
    !NON_VENUE_LINE.test(text) &&
    !/(?:^| )at /i.test(text)
  );
}

function findLabelledVenue(document: ScreenDocument, label: RegExp): VenueCandidate | null {
  const dateLines = new Set(document.dates.map(({ line }) => line));
  return findLabelledValue(document, {
    label,
    parseValue: (text, line) => {
      const name = formatTitle(text);
      // Small text under "Location" is usually a label on a map.
      const isValid =
        /[a-z]{3}/i.test(name) &&
        !NON_VENUE_LINE.test(name) &&
        !dateLines.has(line) &&
        line.relativeHeight > 0.75;
      return isValid
        ? {
            name,
            weight:
              name.includes(' ') || text !== line.text
                ? LABEL_WEIGHTS.name
                : LABEL_WEIGHTS.singleWord,
          }
        : null;
    },
  });
}

function scoreVenueLine(name: string, nextText: string, isBesideDate: boolean): number {
  if (findAddress([name]) !== null)
    return LINE_WEIGHTS.address + (/^\d/.test(name) ? 0 : LINE_WEIGHTS.locality);
  const isAboveAddress = /^\d/.test(nextText) && findAddress([nextText]) !== null;
  return (
    (VENUE_TYPE.test(name) && name.includes(' ') && !/ in the /i.test(name)
      ? LINE_WEIGHTS.venueType
      : 0) +
    (isAboveAddress ? LINE_WEIGHTS.aboveAddress : 0) +
    (isBesideDate && name.includes(' ') && !ACTIVITY.test(name) ? LINE_WEIGHTS.besideDate : 0) +
    (/^the |, [a-z]/i.test(name) ? LINE_WEIGHTS.locality : 0)
  );
}

function listPageCandidates(
  document: ScreenDocument,
  plan: EventPlan,
  title: Paragraph | null,
): VenueCandidate[] {
  const contentBottom = findContentBottom(document);
  const maskedTexts = maskDates(document);
  const dateParagraphs = [plan.day, plan.time, plan.end].map((mention) => mention?.paragraph);
  const paragraphs = document.paragraphs.filter(
    (paragraph) =>
      paragraph.top < contentBottom &&
      (dateParagraphs.includes(paragraph) || isReadable(paragraph)),
  );
  return paragraphs.flatMap((paragraph, index) => {
    const text = maskedTexts.get(paragraph) ?? '';
    const previous = paragraphs[paragraphs[index - 1] === title ? index - 2 : index - 1];
    const next = /^the /i.test(text) ? paragraphs[index + 1] : undefined;
    const isBesideDate = [paragraph, previous, next].some(
      (other) => other && dateParagraphs.includes(other),
    );
    const lineCandidates = splitSegments(text)
      .filter(isName)
      .map((name) => ({
        name,
        weight:
          scoreVenueLine(name, paragraphs[index + 1]?.text ?? '', isBesideDate) +
          (paragraph === title ? LINE_WEIGHTS.title : 0),
      }));
    const distance = Math.min(1, Math.abs(paragraph.top - (plan.day?.line.top ?? paragraph.top)));
    return [...lineCandidates, ...findVenuePhrases(text)].map(({ name, weight }) => ({
      name,
      weight: weight + LINE_WEIGHTS.perImageWidthFromDate * distance,
    }));
  });
}

/** Reads a name that is a whole message, or a whole question: "Dishoom?". */
function readAnswer(text: string): string | null {
  const name = readName(text);
  return name.length > 2 && name.length >= text.length - 2 && !ACTIVITY.test(name) ? name : null;
}

function listConversationCandidates(
  document: ScreenDocument,
  { day, time }: EventPlan,
): VenueCandidate[] {
  return [...maskDates(document)].flatMap(([paragraph, text], index, entries) => {
    const isAfterQuestion = index > 0 && /\bwhere\b/i.test(entries[index - 1][1]);
    const answer = isAfterQuestion && paragraph.relativeHeight > 0.9 ? readAnswer(text) : null;
    const names = answer === null ? [] : [{ name: answer, weight: MESSAGE_WEIGHTS.answer }];
    const isBesideDate = paragraph === day?.paragraph || paragraph === time?.paragraph;
    const bonus =
      (MESSAGE_WEIGHTS.latest * index) / entries.length +
      (isBesideDate ? MESSAGE_WEIGHTS.besideDate : 0);
    return [...names, ...findVenuePhrases(text)].map(({ name, weight }) => ({
      name,
      weight: weight + bonus,
    }));
  });
}

/** `title` is the page's heading, which is a venue only when the evidence is strong. */
export function findVenue(
  document: ScreenDocument,
  plan: EventPlan,
  title: Paragraph | null,
): Venue | null {
  const candidates =
    plan.source === 'conversation'
      ? listConversationCandidates(document, plan)
      : listPageCandidates(document, plan, title).filter(({ weight }) => weight >= MIN_PAGE_WEIGHT);
  const rankedCandidates = [
    ...VENUE_LABELS.map((label) => findLabelledVenue(document, label)),
    ...candidates,
  ]
    .filter((candidate) => candidate !== null)
    .sort((first, second) => second.weight - first.weight);
  const best = rankedCandidates.at(0);
  const isCertain = best !== undefined && best.weight >= MIN_CERTAIN_WEIGHT;
  // A table booking is headed by the restaurant's name.
  if (
    !isCertain &&
    title !== null &&
    title.relativeHeight > 1.1 &&
    TABLE_BOOKING.test(document.text)
  ) {
    return { name: formatTitle(title.text), isCertain: true };
  }
  return best ? { name: best.name, isCertain } : null;
}
