import type { Coordinates } from '@/domain/leaves/leaf-fields';
import { memoizeByObject } from '@/domain/memoize-function';
import { getWeekday } from '@/domain/time/date-value';
import { findLabelledTexts, type Entity } from '@/extraction/entities/entity';
import { hasLabel } from '@/extraction/entities/labels';
import { findNames } from '@/extraction/entities/names';
import { listCategories, matchEntities } from '@/extraction/entities/term-context';
import { rankTitles } from '@/extraction/entities/titles';
import { createUncertainField, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
import { createDraft } from '@/extraction/extractors/create-draft';
import { getHorizontalOverlap } from '@/extraction/layout/box';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import { joinText } from '@/extraction/layout/rows';
import type { ScreenDocument, TextRow } from '@/extraction/layout/screen-document';
import { hasHeadingSize } from '@/extraction/layout/title';
import { STREET_TYPE } from '@/extraction/lexicon/address-words';
import { WEEKDAY_PREFIXES } from '@/extraction/lexicon/date-words';
import { MENU_WORDS, PLACE_TITLE_WORDS } from '@/extraction/lexicon/place-words';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { parseOpeningHours, type OpeningHours } from '@/extraction/parsers/opening-hours-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/place/address.generated.json';

const MIN_MENU_ITEM_COUNT = 3;
/** Three digits before a hyphen are part of a phone number. */
const TIME_RANGE_HINT =
  /(?:\d[hap]?(?<!\b\d{3})|[ap]\.?m\.?|noon) ?(?:-|to|till?|until|bis|à) ?(?:\d|noon|mid)|ing hours|24 hours/i;
const WEEKDAY_ROW = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z.]* ?){3,7}$/i;
const COORDINATES_HINT = /\d\.\d{4}|°.*[ns]/i;
const TRAILING_PRICE = /(?:[a-z)][ .]{1,12}|[$£€₹] ?)\d{1,4}(?:[.,]\d{1,2})?(?: ?€|\/-)?$/i;
/** "Shibuya, Tokyo" can be an address, although the address parser finds no evidence for it. */
const SHORT_LIST = /(?<=^|: )(?=.*[a-z])[^,:!?·•()]{3,36}(?:, [^,:!?·•()]{1,28}){1,5}$/gi;
const NAME_AFFIX = /^(?:visit|welcome to|name:) | (?:- )?menu$/i;
const RATING = /^\W*[1-5][.,]\d(?![\d.,])|\d reviews/i;
const GAP_BEFORE_ADDRESS = /^(?:,| [-·•]| at| on) $/i;

const priors = {
  isParsed: 5,
  hasAddressLabel: 2,
  hasStreet: 2.5,
  isPartial: -6,
  readingOrder: -1.5,
  isNone: 1.5,
};
const DECISION = { name: 'place/address', fieldName: 'address', priors, weights };

type Address = Entity & FieldCandidate<string>;

function listAddresses(document: ScreenDocument): Address[] {
  const { addresses, dates } = document;
  const otherTexts = [
    ...findLabelledTexts(document, 'address'),
    ...matchEntities(document, SHORT_LIST),
  ]
    .filter(({ line }) => ![...dates, ...addresses].some((entity) => entity.line === line))
    .map((entity) => ({ ...entity, address: entity.text }));
  return [...addresses, ...otherTexts].map(({ address: value, ...entity }, index) => {
    const isParsed = index < addresses.length;
    const features = {
      isParsed,
      hasAddressLabel: hasLabel(entity, 'address', 'venue') && value.includes(' '),
      hasStreet: !isParsed && (/\d/.test(value) || STREET_TYPE.test(value)),
      // A card often gives the street in its header, and the whole address further down.
      isPartial: addresses.some(({ address }) => address !== value && address.includes(value)),
      readingOrder: isParsed && Math.log2(1 + index),
    };
    return { ...entity, value, isLowConfidence: !isParsed, features };
  });
}

/** Reads "Kinka" from "dinner at Kinka?" and from "Kinka, 218 Bedford Ave". */
function listNamesInSentences(document: ScreenDocument): string[] {
  const isChat = document.messages.length > 0;
  if (!isChat && document.paragraphs.some(hasHeadingSize)) return [];
  return findNames(document).flatMap(({ cues, paragraph, endIndex, text }) => {
    const address = document.addresses.find((entity) => entity.paragraph === paragraph);
    const gap = paragraph.text.slice(endIndex, address?.index ?? 0);
    return GAP_BEFORE_ADDRESS.test(gap) || (isChat && cues.includes('at')) ? text : [];
  });
}

function listPlaceNames(document: ScreenDocument, address: Address | null): string[] {
  const details = document.lines.filter((line) => line === address?.line || RATING.test(line.text));
  const headings = rankTitles(document, {
    words: PLACE_TITLE_WORDS,
    anchors: details.slice(0, 1),
    isExcluded: ({ value }) => address?.value?.includes(value) ?? false,
  }).map((heading) => heading.replace(NAME_AFFIX, ''));
  return [...listNamesInSentences(document), ...headings, address?.value ?? []].flat();
}

/** Returns the text of each row, with a table that has one column a day turned into one row a day. */
function listHoursRows(rows: TextRow[]): string[] {
  const texts = rows.map(({ text }) => text);
  const index = rows.findIndex(({ text, lines }) => lines.length > 2 && WEEKDAY_ROW.test(text));
  if (index === -1) return texts;
  // The opening and closing times can be in separate rows.
  const timeRows = rows.slice(index + 1, index + (/-|to/i.test(texts[index + 1] ?? '') ? 2 : 3));
  const cells = timeRows.flatMap(({ lines }) => lines);
  const columns = rows[index].lines.map((day) => {
    const times = cells.filter((cell) => getHorizontalOverlap(cell, day) > 0);
    return `${day.text} ${joinText(times, '-')}`;
  });
  return [...texts.slice(0, index), ...columns, ...texts.slice(index + 1 + timeRows.length)];
}

const findHours = memoizeByObject(({ rows, dateContext }: ScreenDocument): OpeningHours => {
  const weekdayName = WEEKDAY_PREFIXES[getWeekday(dateContext.referenceDate)];
  const text = listHoursRows(rows).join('\n');
  return parseOpeningHours(text.replace(/^today\b/gim, weekdayName));
});

function findCoordinates(document: ScreenDocument): Coordinates | null {
  const { input, text } = document;
  if (input.barcodes.length === 0 && !COORDINATES_HINT.test(text)) return null;
  return parseCoordinates([...input.barcodes, ...findDocumentLinks(document), text].join('\n'));
}

function isMenu({ rows, paragraphs }: ScreenDocument): boolean {
  const pricedRows = rows.filter(({ text }) => /[\d€-]$/.test(text) && TRAILING_PRICE.test(text));
  if (pricedRows.length < MIN_MENU_ITEM_COUNT) return false;
  const categories = listCategories(paragraphs, MENU_WORDS);
  const isAboutFood = categories.includes('section') || categories.length >= MIN_MENU_ITEM_COUNT;
  return isAboutFood && !categories.includes('otherList');
}

function computeKindFeatures(document: ScreenDocument): Features {
  // An event has one day and its times, so it needs no parsing here.
  const isOneDate = document.dates.length === 1 && isCalendarForm(document.dates[0].dateForm);
  const hours = !isOneDate && TIME_RANGE_HINT.test(document.text) ? findHours(document) : null;
  const dayCount = new Set(hours?.intervals.map(({ day }) => day)).size;
  return {
    hasWeeklyHours: dayCount > 1 && !hours?.isEveryDayAssumed,
    hasCoordinates: findCoordinates(document) !== null,
    isMenu: isMenu(document),
  };
}

function extractPlace(document: ScreenDocument): ExtractedDraft[] {
  const address = rankField(document, DECISION, listAddresses(document));
  const titles = listPlaceNames(document, address.best);
  const phoneNumber = document.phoneNumbers.map(({ text }) => text);
  const { intervals: hours, isEveryDayAssumed, hasUnreadTimes } = findHours(document);
  const coordinates = findCoordinates(document);
  const draft = createDraft('place', titles, { address, phoneNumber }, { hours, coordinates });
  if (isEveryDayAssumed || (hasUnreadTimes && hours.length > 0)) {
    draft.uncertainFields.push(createUncertainField('hours', null));
  }
  return [draft];
}

export const placeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractPlace };
