import { createFields } from '@/domain/leaves/leaf-fields';
import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { formatDate } from '@/domain/time/date-format';
import { createUncertainField, SCORES, sumSignalWeights } from '@/extraction/extractor';
import type { ExtractedDraft, Extractor, Signal } from '@/extraction/extractor';
import { EMPTY_PLAN } from '@/extraction/extractors/event/event-plan';
import { findVenue } from '@/extraction/extractors/event/venue';
import { readHoursText } from '@/extraction/extractors/place/hours-table';
import { isMenu, MENU_HEADING } from '@/extraction/extractors/place/menu';
import {
  BYLINE,
  hasUpcomingDateTime,
  isResultList,
  RATING,
} from '@/extraction/extractors/shared-signals';
import { findLabelledValue, findLineAbove } from '@/extraction/layout/labelled-value';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle, hasHeadingSize } from '@/extraction/layout/title';
import { countKeywords } from '@/extraction/layout/word-count';
import { findAddress } from '@/extraction/parsers/address-parser';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { parseOpeningHours } from '@/extraction/parsers/opening-hours-parser';
import type { OpeningHours } from '@/extraction/parsers/opening-hours-parser';
import { composePattern, createWordPattern, createWordSet } from '@/extraction/parsers/pattern';
import { findPhoneNumber } from '@/extraction/parsers/phone-number-parser';

const VENUE_KEYWORDS = createWordSet(`
  restaurant cafe caf coffee bar pub bistro brasserie trattoria pizzeria taqueria diner deli bakery
  brewery winery grill kitchen cuisine museum gallery library bookshop bookstore park garden gardens beach
  temple attraction landmark hotel salon spa gym pharmacy clinic market station zoo`);
const LISTING_KEYWORDS = createWordSet(
  'directions website call reviews address hours menu nearby places overview navigate',
);
const OPENING_STATUS = createWordPattern(`
  open(?:ing)? (?:now|hours|times|until|daily|24), (?:closes|opens) (?:at |soon|tomorrow|\\d+\\w*), closed now,
  (?:business|store|trading) hours, timings, by appointment`);
const MAP_ACTION = createWordPattern(`
  get directions, (?:similar|nearby) places, (?:view|show|open) (?:on|in) (?:\\w+ )?maps?, route (?:to|from),
  dropped pin, street view, suggest an edit, find us, visit us, plan your visit, dine-in, call\\swebsite`);
const SIGNALS: Signal[] = [
  { pattern: OPENING_STATUS, weight: 20 },
  { pattern: MAP_ACTION, weight: 20 },
  { pattern: composePattern`${RATING}|\d ?(?:mi|km|m) away\b`, weight: 14 },
  {
    pattern: createWordPattern(
      'your (?:reservation|booking|appointment|order), confirmed, confirmation, rsvp, invite[sd]?, table for',
    ),
    weight: -30,
  },
  {
    pattern: createWordPattern(
      '(?:ship|deliver|bill)(?:ping|y|ing)? (?:to|address), unsubscribe, sub-?total, receipt, invoice, balance',
    ),
    weight: -55,
  },
  {
    pattern: createWordPattern('shifts?, rota, timetable, downtime, alarms?, do not disturb'),
    weight: -15,
  },
  { pattern: BYLINE, weight: -35 },
];
const WEIGHTS = {
  address: 32,
  coordinates: 32,
  weeklyHours: 36,
  singleDayHours: 22,
  menu: 45,
  venueKeyword: 12,
  perListingKeyword: 5,
  calendarDate: -20,
  upcomingDateTime: -30,
};
const MAX_LISTING_KEYWORD_COUNT = 4;
const PERSONAL_PLAN = /\b(?:i'm|i am|(?:i|we)(?:'ll| will) be) (?:at|in)\b/i;

const PAGE_HEADING = createWordPattern(`
  hours, address, (?:our )?locations?, contact, closed, open, directions, (?:find|visit|about) us,
  liked by, when we, plan your visit, (?:restaurant|place|store|business) (?:details?|info)`);
const NON_NAME_TEXT = composePattern`${MENU_HEADING}|${OPENING_STATUS}|^${PAGE_HEADING}|\d ?[ap]m\b|\d:\d\d|\?$`;
const NAME_BEFORE_ADDRESS =
  /(?:^|called |try )(?!it's)((?:[\w'&]+ ){0,2}[\w'&]+)(?:,| -| at| on) $/i;
const NAME_AFFIX = /^(?:visit|welcome to) | (?:- )?menu$/i;

function findHours(document: ScreenDocument): OpeningHours {
  const getWeekdayName = (): string =>
    formatDate(document.dateContext.referenceDate, 'weekday', 'en');
  return parseOpeningHours(readHoursText(document).replace(/^today\b/gim, getWeekdayName));
}

function findPlaceAddress(document: ScreenDocument): string | null {
  const parseValue = (text: string): string | null =>
    /[a-z],|\d [a-z]|[a-z] \d/i.test(text) ? text : null;
  return (
    findAddress(document.lines.map(({ text }) => text)) ??
    findLabelledValue(document, { label: /^address(?::|$)/i, parseValue })
  );
}

function findCoordinates(document: ScreenDocument): Coordinates | null {
  return parseCoordinates(
    [...document.input.barcodes, ...findDocumentLinks(document), document.text].join('\n'),
  );
}

/** A time range beside a calendar date is an event's, unless it repeats on several days. */
function scoreHours(document: ScreenDocument): number {
  const { intervals, isEveryDayAssumed } = findHours(document);
  const dayCount = new Set(intervals.map(({ day }) => day)).size;
  if (dayCount > 1 && !isEveryDayAssumed) return WEIGHTS.weeklyHours;
  if (document.dates.some(({ dateForm }) => isCalendarForm(dateForm))) {
    return WEIGHTS.calendarDate;
  }
  return dayCount > 0 && !PERSONAL_PLAN.test(document.text) ? WEIGHTS.singleDayHours : 0;
}

function scorePlace(document: ScreenDocument): number {
  if (isResultList(document)) return 0;
  const listingKeywordCount = Math.min(
    countKeywords(document, LISTING_KEYWORDS),
    MAX_LISTING_KEYWORD_COUNT,
  );
  const score =
    sumSignalWeights(SIGNALS, document.text) +
    scoreHours(document) +
    (hasUpcomingDateTime(document) ? WEIGHTS.upcomingDateTime : 0) +
    WEIGHTS.perListingKeyword * listingKeywordCount +
    (countKeywords(document, VENUE_KEYWORDS) > 0 ? WEIGHTS.venueKeyword : 0) +
    (findPlaceAddress(document) === null ? 0 : WEIGHTS.address) +
    (findCoordinates(document) === null ? 0 : WEIGHTS.coordinates) +
    (isMenu(document) ? WEIGHTS.menu : 0);
  return Math.min(score, SCORES.certain);
}

/** Reads "Kinka" from "Kinka, 218 Bedford Ave", or in a chat from the line above the address. */
function findNameBeforeAddress(document: ScreenDocument, address: string | null): string | null {
  if (address === null) return null;
  const line = document.lines.find(({ text }) => text.includes(address));
  if (line === undefined) return null;
  const [textBefore] = line.text.split(address, 1);
  if (textBefore !== '') return NAME_BEFORE_ADDRESS.exec(textBefore)?.[1] ?? null;
  return document.messages.length > 0 ? (findLineAbove(document, line)?.text ?? null) : null;
}

/** Reads "Kinka" from the message "dinner at Kinka?". */
function findNameInChat(document: ScreenDocument): string | null {
  if (document.messages.length === 0) return null;
  return findVenue(document, { ...EMPTY_PLAN, source: 'conversation' }, null)?.name ?? null;
}

function findPlaceName(document: ScreenDocument, address: string | null): string | null {
  const isName = ({ text }: Paragraph): boolean =>
    !NON_NAME_TEXT.test(text) && !(address && (address.includes(text) || text.startsWith(address)));
  const name =
    findLabelledValue(document, { label: /^name(?::|$)/i, parseValue: (text) => text }) ??
    findTitle(document, (paragraph) => hasHeadingSize(paragraph) && isName(paragraph)) ??
    findNameBeforeAddress(document, address) ??
    findNameInChat(document) ??
    findTitle(document, isName);
  return name?.replace(NAME_AFFIX, '') ?? null;
}

function extractPlace(document: ScreenDocument): ExtractedDraft[] {
  const address = findPlaceAddress(document);
  const { intervals, isEveryDayAssumed } = findHours(document);
  return [
    {
      kind: 'place',
      title: findPlaceName(document, address) ?? address ?? 'Place',
      fields: createFields('place', {
        address,
        phoneNumber: findPhoneNumber(document.text, document.input.locale),
        hours: intervals,
        coordinates: findCoordinates(document),
      }),
      uncertainFields: isEveryDayAssumed ? [createUncertainField('hours', null)] : [],
    },
  ];
}

export const placeExtractor: Extractor = { scoreDocument: scorePlace, extractDrafts: extractPlace };
