import { addDays } from '@/domain/time/date-value';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { hasLabel } from '@/extraction/entities/labels';
import { getHeight } from '@/extraction/layout/box';
import type { Paragraph, ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { isMessageList } from '@/extraction/layout/timestamp';
import { hasHeadingSize } from '@/extraction/layout/title';
import { FUNCTION_WORDS } from '@/extraction/lexicon/interface-words';
import type { LabelRole } from '@/extraction/lexicon/labels';
import { findTerms } from '@/extraction/lexicon/lexicon';
import { TOPICS, type Topic } from '@/extraction/lexicon/topics';
import { isDistantGuess } from '@/extraction/parsers/dates/calendar';
import { isCalendarForm, isNamedForm } from '@/extraction/parsers/dates/date-phrase';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** In units of the image width. Body text on a phone is about 0.035. */
const MIN_DISPLAY_HEIGHT = 0.06;
const PROMINENCE = { heading: 2, prose: 0.6 };
const TYPICAL_WORD_COUNT = 40;
const MAX_COUNT_SCALE = 1.5;
const MAX_NEAR_DAY_COUNT = 60;
const MAX_FARE_ROW_DISTANCE = 1;
const MIN_LIST_LENGTH = 3;
const MIN_HEADLINE_WORD_COUNT = 4;
const MIN_PROSE_WORD_COUNT = 12;
const MIN_PROSE_LINE_WORD_COUNT = 6;
const MIN_WORD_LENGTH = 4;
const MIN_DISPLAY_LINE_COUNT = 2;
const LINES_PER_PARAGRAPH = 3;

const RATING = /\b[1-5][.,]\d\b[^\n\d]{0,12}\(\d|★ ?(?:★|[1-5][.,]\d\b)|\b[1-5][.,]\d ?★/;
/** Part of a flight number, a gate, a seat or a reference. */
const BOOKING_NUMBER = /\d{3}|[a-z]\d|\d[a-z]|\b(?!by|in)[a-z]{2} \d/i;
const DISCOUNT = /\d ?% ?(?:off|discount|cashback)|[$£€₹]\d+ off\b/i;
const CALENDAR_ROW = /^(?:\d\d? ){3,}\d\d?$/;
const NUMERIC_LINE = /^(?!.*[a-z]{3}).*\d/i;
const SEARCH_BUTTON = /^(?:search|(?:search|find) (?:now|[a-z]{3,}s))$/i;
const BYLINE =
  /(?:^|[·•|] )(?:written |words |story )?by:? (?!the |an? |\w+ing )[a-z.'-]+ [a-z.'-]+/im;

/** The second occurrence of something is weaker evidence than the first: 1, 1.6, 2, 2.3. */
export function dampCount(count: number): number {
  return Math.log2(1 + count);
}

function countDistinct<Item>(items: Item[], getKey: (item: Item) => unknown): number {
  return dampCount(new Set(items.map(getKey)).size);
}

/** A phrase says more about the screenshot in a heading than in the middle of a long paragraph. */
function getProminence(paragraph: Paragraph): number {
  if (hasHeadingSize(paragraph)) return PROMINENCE.heading;
  return paragraph.tokens.length >= MIN_PROSE_WORD_COUNT ? PROMINENCE.prose : 1;
}

/** Counts the distinct phrases of each topic. A long text has more of every topic, so its counts are scaled down. */
function computeTopicFeatures({ paragraphs, words }: ScreenDocument): Features<Topic> {
  const seenPhrases = new Set<string>();
  const counts = new Map<Topic, number>();
  for (const paragraph of paragraphs) {
    for (const { categories, index, endIndex } of findTerms(TOPICS, paragraph.tokens)) {
      const phrase = paragraph.text.slice(index, endIndex).toLowerCase();
      if (seenPhrases.has(phrase)) continue;
      seenPhrases.add(phrase);
      for (const topic of categories)
        counts.set(topic, (counts.get(topic) ?? 0) + getProminence(paragraph));
    }
  }
  const scale = Math.min(MAX_COUNT_SCALE, Math.sqrt(TYPICAL_WORD_COUNT / words.size));
  return Object.fromEntries([...counts].map(([topic, count]) => [topic, dampCount(scale * count)]));
}

function computeDateFeatures({ dates, dateContext }: ScreenDocument): Features {
  const { referenceDate } = dateContext;
  const getLastDate = ({ date, endDate }: DateEntity): string => endDate ?? date ?? '';
  const times = dates.filter(
    (date) => date.time !== null && !hasLabel(date, 'record', 'openingHours'),
  );
  const calendarDates = dates.filter(({ dateForm }) => isCalendarForm(dateForm));
  const namedDays = dates.filter(({ dateForm }) => isNamedForm(dateForm));
  const pastDates = calendarDates.filter(
    (date) => getLastDate(date) < referenceDate || isDistantGuess(date, dateContext),
  );
  const upcomingDates = calendarDates.filter(
    (date) =>
      getLastDate(date) > referenceDate &&
      !pastDates.includes(date) &&
      !hasLabel(date, 'deadline', 'expiry', 'record', 'delivery', 'onSale', 'openingHours', 'end'),
  );
  const lastNearDate = addDays(referenceDate, MAX_NEAR_DAY_COUNT);
  const hasDateWithLabel = (...roles: LabelRole[]): boolean =>
    dates.some((date) => hasLabel(date, ...roles));
  return {
    hasUpcomingDate: upcomingDates.length > 0,
    hasNearDate: calendarDates.some(
      ({ date }) => date !== null && date > referenceDate && date <= lastNearDate,
    ),
    hasUpcomingDateAndTime: upcomingDates.length > 0 && times.length > 0,
    hasNamedDayAndTime: times.some(({ dateForm, endDate }) => isNamedForm(dateForm) && !endDate),
    hasTimeRange: times.some(
      ({ endTime, endDate, dateForm }) => endTime !== null && !(endDate && dateForm === 'weekday'),
    ),
    hasTodaysDate: calendarDates.some(({ date }) => date === referenceDate),
    hasOnlyPastDates: pastDates.length > 0 && pastDates.length === calendarDates.length,
    listsNextDays: [1, 2, 3].every((offset) =>
      dates.some(({ date }) => date === addDays(referenceDate, offset)),
    ),
    hasManyNamedDays: new Set(namedDays.map(({ date }) => date)).size >= MIN_LIST_LENGTH,
    hasManyTimes: times.length > upcomingDates.length + MIN_LIST_LENGTH,
    timeCount: countDistinct(times, ({ time }) => time),
    hasExpiryDate: hasDateWithLabel('expiry'),
    hasDeliveryDate: hasDateWithLabel('delivery'),
    hasTravelDate: hasDateWithLabel('departure', 'boarding', 'checkOut'),
  };
}

function computeValueFeatures(document: ScreenDocument): Features {
  const { text, input, airports, dates } = document;
  const ratingCount = document.rows.filter((row) => RATING.test(row.text)).length;
  const amounts = document.amounts.filter(({ isAmbiguous }) => !isAmbiguous);
  const priceRowIndexes = new Set(amounts.map(({ line }) => line.rowIndex));
  const fareCount = [...priceRowIndexes].filter((rowIndex) =>
    dates.some(
      ({ time, line }) =>
        time !== null && Math.abs(line.rowIndex - rowIndex) <= MAX_FARE_ROW_DISTANCE,
    ),
  ).length;
  const hasReference = document.codes.some((code) => hasLabel(code, 'reference'));
  return {
    hasAmount: amounts.length > 0,
    hasOnePrice:
      amounts.length > 0 && amounts.length <= MIN_LIST_LENGTH && priceRowIndexes.size <= 2,
    isFareList: fareCount >= MIN_LIST_LENGTH && !hasReference,
    hasNoDateOrNumber: dates.length === 0 && !/\d/.test(text),
    hasNoBookingValue:
      !BOOKING_NUMBER.test(text) &&
      !dates.some(({ time, dateForm }) => time !== null || isCalendarForm(dateForm)),
    hasAddress: document.addresses.some((address) => !hasLabel(address, 'otherAddress')),
    hasPhoneNumber: document.phoneNumbers.length > 0,
    hasLink: document.links.length > 0,
    hasPricedLink: document.links.some(({ line }) =>
      amounts.some((amount) => Math.abs(amount.line.rowIndex - line.rowIndex) === 1),
    ),
    hasReference,
    hasBarcode: input.barcodes.length > 0,
    isMostlyBarcode:
      input.barcodes.length > 0 && dates.length === 0 && document.words.size < TYPICAL_WORD_COUNT,
    hasRating: ratingCount > 0,
    hasManyRatings: ratingCount >= MIN_LIST_LENGTH,
    hasDiscount: DISCOUNT.test(text),
    hasByline: BYLINE.test(text),
    airportCount: countDistinct(airports, ({ name }) => name),
  };
}

function isProseLine({ text }: TextLine): boolean {
  const words = text.toLowerCase().split(' ');
  return (
    words.length >= MIN_PROSE_LINE_WORD_COUNT &&
    words.some((word) => word === 'the' || FUNCTION_WORDS.has(word))
  );
}

/** The rows of a list repeat lines that differ only in their numbers. */
function countRepeatedShapes(lines: TextLine[]): number {
  const counts = new Map<string, number>();
  for (const { text } of lines) {
    const shape = text.toLowerCase().replace(/\d[\d.,]*/g, '#');
    if (text.length >= MIN_WORD_LENGTH && /[a-z]/.test(shape))
      counts.set(shape, (counts.get(shape) ?? 0) + 1);
  }
  return [...counts.values()].filter((count) => count >= MIN_LIST_LENGTH).length;
}

function computeLayoutFeatures(document: ScreenDocument): Features {
  const { lines, rows, paragraphs, interfaceRoles, words, dates, dateContext } = document;
  const wordLines = lines.filter(({ text }) => text.length >= MIN_WORD_LENGTH);
  const proseLineCount = lines.filter(isProseLine).length;
  const numericLineCount = lines.filter(({ text }) => NUMERIC_LINE.test(text)).length;
  const displayLineCount = wordLines.filter((line) => getHeight(line) >= MIN_DISPLAY_HEIGHT).length;
  const headline = paragraphs.find(
    (paragraph) => hasHeadingSize(paragraph) && paragraph.tokens.length >= MIN_HEADLINE_WORD_COUNT,
  );
  const isDateline = ({ date, dateForm }: DateEntity): boolean =>
    dateForm === 'monthName' && (date ?? '') <= dateContext.referenceDate;
  return {
    isChat: document.messages.length > 0,
    isMessageList: isMessageList(document),
    isLockScreen: interfaceRoles.has('lockScreen'),
    isSocialPost: interfaceRoles.has('account'),
    isPoster: displayLineCount >= MIN_DISPLAY_LINE_COUNT && !interfaceRoles.has('statusBar'),
    // A search field is at the top of a screen, and a form's button is below its fields.
    hasSearchButton: rows.slice(MIN_LIST_LENGTH).some(({ text }) => SEARCH_BUTTON.test(text)),
    isCalendarGrid: rows.filter(({ text }) => CALENDAR_ROW.test(text)).length > 1,
    numericLineShare: numericLineCount / Math.max(1, lines.length),
    largestTextSize: dampCount(Math.max(0, ...wordLines.map(getHeight)) / MIN_DISPLAY_HEIGHT),
    addressesReader: words.has('your') || words.has('you'),
    hasHeadline: headline !== undefined,
    hasDateline:
      headline !== undefined && (dates.some(isDateline) || interfaceRoles.has('postAge')),
    proseLineCount: dampCount(proseLineCount / LINES_PER_PARAGRAPH),
    proseShare: proseLineCount >= LINES_PER_PARAGRAPH && proseLineCount / wordLines.length,
    repeatedShapeCount: dampCount(countRepeatedShapes(lines)),
  };
}

/** Returns the evidence for the kind that needs no extractor's own parsers. */
export function computeDocumentFeatures(document: ScreenDocument): Features {
  return {
    bias: true,
    ...computeTopicFeatures(document),
    ...computeDateFeatures(document),
    ...computeValueFeatures(document),
    ...computeLayoutFeatures(document),
  };
}
