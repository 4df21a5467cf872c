import { createFields, type Coordinates } from '@/domain/leaves/leaf-fields';
import { composePattern, createWordPattern } from '@/domain/pattern';
import { formatDate } from '@/domain/time/date-format';
import { createUncertainField, type ExtractedDraft, type Extractor } from '@/extraction/extractor';
import { EMPTY_PLAN } from '@/extraction/extractors/event/event-plan';
import { findVenue } from '@/extraction/extractors/event/venue';
import { readHoursText } from '@/extraction/extractors/place/hours-table';
import { isMenu, MENU_HEADING } from '@/extraction/extractors/place/menu';
import { findLabelledValue } from '@/extraction/layout/labelled-value';
import { findLineAbove } from '@/extraction/layout/neighbors';
import { findDocumentLinks } from '@/extraction/layout/page-link';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { findTitle, hasHeadingSize } from '@/extraction/layout/title';
import { findAddress } from '@/extraction/parsers/address-parser';
import { parseCoordinates } from '@/extraction/parsers/coordinates-parser';
import { parseOpeningHours, type OpeningHours } from '@/extraction/parsers/opening-hours-parser';
import { findPhoneNumber } from '@/extraction/parsers/phone-number-parser';
import type { Features } from '@/extraction/ranking/rank-candidates';

const OPENING_STATUS = createWordPattern(`
  open(?:ing)? (?:now|hours|times|until|daily|24), (?:closes|opens) (?:at |soon|tomorrow|\\d+\\w*), closed now,
  (?:business|store|trading) hours, timings, by appointment`);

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

function computeKindFeatures(document: ScreenDocument): Features {
  const { intervals, isEveryDayAssumed } = findHours(document);
  return {
    hasWeeklyHours: new Set(intervals.map(({ day }) => day)).size > 1 && !isEveryDayAssumed,
    hasCoordinates: findCoordinates(document) !== null,
    isMenu: isMenu(document),
  };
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

export const placeExtractor: Extractor = { computeKindFeatures, extractDrafts: extractPlace };
