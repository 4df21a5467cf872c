import { createFields, type Coordinates } from '@/domain/leaf-fields';
import {
  SCORES,
  sumSignalWeights,
  type ExtractedDraft,
  type Extractor,
  type Signal,
} from '@/extraction/extractor';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import { joinText } from '@/extraction/layout/rows';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle } from '@/extraction/layout/title';
import { countKeywords } from '@/extraction/layout/word-count';
import { findAddress } from '@/extraction/parsers/address-parser';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { parseOpeningHours, type OpeningHours } from '@/extraction/parsers/opening-hours-parser';
import { composePattern, createWordPattern, createWordSet } from '@/extraction/parsers/pattern';
import { findPhoneNumber } from '@/extraction/parsers/phone-number-parser';

const VENUE_KEYWORDS = createWordSet(`
  restaurant cafe caf coffee bar pub bistro brasserie trattoria pizzeria taqueria diner deli bakery
  brewery winery grill kitchen cuisine museum gallery library bookshop bookstore park garden gardens beach
  temple attraction landmark hotel salon spa gym pharmacy clinic market station zoo`);
const LISTING_KEYWORDS = createWordSet(
  'directions website call reviews address hours menu nearby places overview',
);
const MENU_SECTION = createWordPattern(`
  menu, starters?, appeti[sz]ers, (?:small|large) plates, mains?(?: courses?)?, entr[eé]es, sides, desserts?,
  puddings, drinks, beverages, cocktails, wines?, antipasti, primi, secondi, dolci, pasta, pizzas?, salads,
  soups, sandwiches, burgers, tacos, curries, breads, noodles, snacks, specials, breakfast, brunch, coffee`);
const MENU_HEADING = composePattern`^(?:[a-z]+ (?:& |and )?)?${MENU_SECTION}$`;
const MENU_TITLE = /^[\w '&-]{1,40} menu$/i;
const MENU_ITEM = /[a-z)].{0,40}[ .][$£€₹]?\d{1,4}(?:[.,]\d{1,2})?(?: ?€|\/-)?$/i;
const OPENING_STATUS = createWordPattern(`
  open(?:ing)? (?:now|hours|times|until|daily|24), (?:closes|opens) (?:at |soon|\\d+\\w*), closed now,
  (?:business|store|trading) hours, timings`);
const RATING = /\b[1-5]\.\d\b[^\n\d]{0,12}\(\d/;
const SIGNALS: Signal[] = [
  { pattern: OPENING_STATUS, weight: 20 },
  {
    pattern: createWordPattern(
      'get directions, (?:similar|nearby) places, dine-in, find us, visit us, dropped pin, street view, suggest an edit',
    ),
    weight: 20,
  },
  { pattern: composePattern`${RATING}|\d ?(?:mi|km|m) away\b`, weight: 8 },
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
];
const WEIGHTS = {
  address: 32,
  coordinates: 32,
  weeklyHours: 36,
  singleDayHours: 22,
  menu: 45,
  venueKeyword: 8,
  perListingKeyword: 5,
  calendarDate: -20,
};
const MAX_LISTING_KEYWORD_COUNT = 4;
const MIN_RESULT_COUNT = 3;
const MIN_MENU_ITEM_COUNT = 3;

const NON_NAME_TEXT = composePattern`${MENU_HEADING}|${OPENING_STATUS}|^(?:hours|address|location|contact|closed|open|directions)\b|^(?:find|visit) us|\d ?[ap]m\b|\d:\d\d`;
const NAME_BEFORE_ADDRESS =
  /(?:^|called |try )(?!it's)((?:[\w'&]+ ){0,2}[\w'&]+)(?:,| -| at| on) $/i;
const NAME_AFFIX = /^(?:visit|welcome to) | (?:- )?menu$/i;

function findHours(document: ScreenDocument): OpeningHours {
  return parseOpeningHours(joinText(document.rows, '\n'));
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

function isMenu(document: ScreenDocument): boolean {
  return (
    document.lines.some(({ text }) => MENU_HEADING.test(text) || MENU_TITLE.test(text)) &&
    document.rows.filter(({ text }) => MENU_ITEM.test(text.slice(-40))).length >=
      MIN_MENU_ITEM_COUNT
  );
}

/** A time range beside a calendar date is an event's, unless it repeats on several days. */
function scoreHours(document: ScreenDocument): number {
  const { intervals, isEveryDayAssumed } = findHours(document);
  const dayCount = new Set(intervals.map(({ day }) => day)).size;
  if (dayCount > 1 && !isEveryDayAssumed) return WEIGHTS.weeklyHours;
  if (document.dates.some(({ dateForm }) => dateForm === 'monthName' || dateForm === 'numeric')) {
    return WEIGHTS.calendarDate;
  }
  return dayCount > 0 ? WEIGHTS.singleDayHours : 0;
}

function isResultList(document: ScreenDocument): boolean {
  return document.rows.filter(({ text }) => RATING.test(text)).length >= MIN_RESULT_COUNT;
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
    WEIGHTS.perListingKeyword * listingKeywordCount +
    (countKeywords(document, VENUE_KEYWORDS) > 0 ? WEIGHTS.venueKeyword : 0) +
    (findPlaceAddress(document) === null ? 0 : WEIGHTS.address) +
    (findCoordinates(document) === null ? 0 : WEIGHTS.coordinates) +
    (isMenu(document) ? WEIGHTS.menu : 0);
  return Math.min(score, SCORES.certain);
}

/** Reads "Kinka" from "Kinka, 218 Bedford Ave" in a chat, which has no heading. */
function findNameBeforeAddress(document: ScreenDocument, address: string | null): string | null {
  if (address === null) return null;
  const message = document.messages.find(({ paragraph }) => paragraph.text.includes(address));
  return NAME_BEFORE_ADDRESS.exec(message?.paragraph.text.split(address, 1)[0] ?? '')?.[1] ?? null;
}

function findPlaceName(document: ScreenDocument, address: string | null): string | null {
  const isName = ({ text }: Paragraph): boolean =>
    !NON_NAME_TEXT.test(text) && !address?.includes(text);
  const labelledName = findLabelledValue(document, {
    label: /^name(?::|$)/i,
    parseValue: (text) => text,
  });
  return (
    labelledName ??
    findNameBeforeAddress(document, address) ??
    findTitle(document, isName)?.replace(NAME_AFFIX, '') ??
    null
  );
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
      uncertainFields: isEveryDayAssumed
        ? [{ fieldName: 'hours', sourceText: null, alternatives: [] }]
        : [],
    },
  ];
}

export const placeExtractor: Extractor = { scoreDocument: scorePlace, extractDrafts: extractPlace };
