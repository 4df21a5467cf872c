import { createFields, type Coordinates } from '@/domain/leaves/leaf-fields';
import { getWeekday } from '@/domain/time/date-value';
import { listCategories } from '@/extraction/entities/term-context';
import { createUncertainField, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
import { rankAddresses } from '@/extraction/extractors/place/address';
import { listPlaceNames } from '@/extraction/extractors/place/place-title';
import { getHorizontalOverlap } from '@/extraction/layout/box';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import { joinText } from '@/extraction/layout/rows';
import type { ScreenDocument, TextRow } from '@/extraction/layout/screen-document';
import { WEEKDAY_PREFIXES } from '@/extraction/lexicon/date-words';
import { MENU_WORDS } from '@/extraction/lexicon/place-words';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { parseOpeningHours, type OpeningHours } from '@/extraction/parsers/opening-hours-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';
import { createReviewHints } from '@/extraction/ranking/review-hints';

const TIME_RANGE_HINT =
  /(?:\d[hap]?|[ap]\.?m\.?|noon) ?(?:-|to|till?|until|bis|à) ?(?:\d|noon|mid)|ing hours|24 hours/i;
const WEEKDAY_ROW = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z.]* ?){3,7}$/i;
const COORDINATES_HINT = /\d\.\d{4}|°.*[ns]/i;
const TRAILING_PRICE = /(?:[a-z)][ .]{1,12}|[$£€₹] ?)\d{1,4}(?:[.,]\d{1,2})?(?: ?€|\/-)?$/i;
const MIN_MENU_ITEM_COUNT = 3;

/** Returns the text of the rows, with a table that has one column a day turned into one row a day. */
function readHoursText(rows: TextRow[]): string {
  const texts = rows.map(({ text }) => text);
  const index = rows.findIndex(({ text, lines }) => lines.length > 2 && WEEKDAY_ROW.test(text));
  if (index === -1) return texts.join('\n');
  // The opening and closing times can be in separate rows.
  const timeRows = rows.slice(index + 1, index + (/-|to/i.test(texts[index + 1] ?? '') ? 2 : 3));
  const cells = timeRows.flatMap(({ lines }) => lines);
  const columns = rows[index].lines.map((day) => {
    const times = cells.filter((cell) => getHorizontalOverlap(cell, day) > 0);
    return `${day.text} ${joinText(times, '-')}`;
  });
  texts.splice(index, 1 + timeRows.length, ...columns);
  return texts.join('\n');
}

function findHours(document: ScreenDocument): OpeningHours {
  const weekdayName = WEEKDAY_PREFIXES[getWeekday(document.dateContext.referenceDate)];
  return parseOpeningHours(readHoursText(document.rows).replace(/^today\b/gim, weekdayName));
}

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
  return {
    hasWeeklyHours:
      new Set(hours?.intervals.map(({ day }) => day)).size > 1 && !hours?.isEveryDayAssumed,
    hasCoordinates: findCoordinates(document) !== null,
    isMenu: isMenu(document),
  };
}

function extractPlace(document: ScreenDocument): ExtractedDraft[] {
  const address = rankAddresses(document);
  const titles = listPlaceNames(document, address.best);
  const phoneNumbers = document.phoneNumbers.map(({ text }) => text);
  const { intervals, isEveryDayAssumed, hasUnreadTimes } = findHours(document);
  const fields = createFields('place', {
    address: address.best?.value,
    phoneNumber: phoneNumbers[0],
    hours: intervals,
    coordinates: findCoordinates(document),
  });
  const hints = createReviewHints({ title: titles, address, phoneNumber: phoneNumbers });
  if (isEveryDayAssumed || (hasUnreadTimes && intervals.length > 0)) {
    hints.uncertainFields.push(createUncertainField('hours', null));
  }
  return [{ kind: 'place', title: titles[0], fields, ...hints }];
}

export const placeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractPlace };
