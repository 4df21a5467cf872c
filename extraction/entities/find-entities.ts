import type { Money } from '@/domain/money';
import { findMatches } from '@/domain/pattern';
import { collectEntities, type Entity, type LabelledLayout } from '@/extraction/entities/entity';
import {
  findAirportCodes,
  type Location,
} from '@/extraction/extractors/trip/parsers/airport-parser';
import { findLineBelow } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenLayout, TextLine } from '@/extraction/layout/screen-document';
import { applyReferenceDate } from '@/extraction/layout/timestamp';
import { STREET_TYPE } from '@/extraction/lexicon/address-words';
import { isNumberToken } from '@/extraction/lexicon/lexicon';
import { readAddress } from '@/extraction/parsers/address-parser';
import type { DatePhrase, TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { findLinks } from '@/extraction/parsers/link-parser';
import { findMoneyMatches } from '@/extraction/parsers/money-parser';
import { findPhoneNumber } from '@/extraction/parsers/phone-number-parser';

const MAX_ADDRESS_LINE_COUNT = 4;
const MAX_ADDRESS_LINE_LENGTH = 200;
const ADDRESS_HINT = /\d,? \S*[a-z]|[a-z][,.]? \d|,.*,/i;
const CODE = /\b(?=[a-z-]*\d)[a-z\d][a-z\d-]{2,38}[a-z\d]\b/gi;
const TIME_QUESTION = /\bwhat time\b|^when\b/i;

export type DateEntity = Entity & DatePhrase;

/** Every list is in reading order, and aims for recall: a decision chooses among its items. */
export interface Entities {
  /** Text in the form and position of an IATA airport code. */
  airports: (Entity & Location)[];
  /** Dates, times and ranges, without message timestamps, day separators and an email's sent date. */
  dates: DateEntity[];
  amounts: (Entity & { money: Money; isAmbiguous: boolean })[];
  /** `address` includes the lines that continue it. */
  addresses: (Entity & { address: string })[];
  links: (Entity & { url: string })[];
  phoneNumbers: Entity[];
  /** Words of four or more characters with a digit: references, tracking numbers, discount codes. */
  codes: Entity[];
}

function locateText({ text }: Paragraph, value: string, fromIndex = 0): TextSpan {
  const index = Math.max(fromIndex, text.indexOf(value, fromIndex));
  return { index, endIndex: Math.min(text.length, index + value.length) };
}

function findDates(layout: LabelledLayout): DateEntity[] {
  const { messages, paragraphs, dateContext, emailTimestampLine } = layout;
  const sentDates = new Map(messages.map(({ paragraph, sentDate }) => [paragraph, sentDate]));
  const dates = collectEntities(layout, (paragraph, paragraphIndex) => {
    // A chat's header can name a day, as in "Sunday Runners".
    if (messages.length > 0 && !sentDates.has(paragraph)) return [];
    const { text, tokens } = paragraph;
    // A number that answers "what time" is an hour, as it is in the question "7?".
    const isTimeAnswer =
      /^[\d.]+$/.test(text) && TIME_QUESTION.test(paragraphs[paragraphIndex - 1]?.text ?? '');
    const context = applyReferenceDate(dateContext, sentDates.get(paragraph));
    return parseDates(isTimeAnswer ? `${text}?` : text, context, tokens);
  });
  return dates.filter(({ line }) => line !== emailTimestampLine);
}

function listLinesBelow(layout: ScreenLayout, line: TextLine, count: number): string[] {
  const below = count > 0 ? findLineBelow(layout, line) : null;
  return below === null ? [] : [below.text, ...listLinesBelow(layout, below, count - 1)];
}

function findAddresses(layout: LabelledLayout): Entities['addresses'] {
  const addresses = collectEntities(layout, (paragraph) =>
    paragraph.lines.flatMap((line) => {
      const { text } = line;
      if (text.length > MAX_ADDRESS_LINE_LENGTH) return [];
      if (!ADDRESS_HINT.test(text) && !STREET_TYPE.test(text)) return [];
      const address = readAddress(text, listLinesBelow(layout, line, MAX_ADDRESS_LINE_COUNT - 1));
      if (address === null) return [];
      const { index } = locateText(paragraph, address.split(',')[0], paragraph.text.indexOf(text));
      return { index, endIndex: Math.min(paragraph.text.length, index + address.length), address };
    }),
  );
  // The later lines of an address can also be read as one.
  return addresses.filter(({ address }, index) => !addresses[index - 1]?.address.includes(address));
}

function findParagraphLinks(paragraph: Paragraph): (TextSpan & { url: string })[] {
  if (!/\.[a-z]/i.test(paragraph.text)) return [];
  return paragraph.text
    .split(' ')
    .flatMap((word) => findLinks(word).map((url) => ({ ...locateText(paragraph, word), url })));
}

export function findEntities(layout: LabelledLayout): Entities {
  const { locale } = layout.input;
  const numericLayout = {
    ...layout,
    paragraphs: layout.paragraphs.filter(({ tokens }) => tokens.some(isNumberToken)),
  };
  return {
    airports: collectEntities(layout, ({ text }) =>
      findAirportCodes(layout.hasCapitals ? text : text.toUpperCase()),
    ),
    dates: findDates(layout),
    amounts: collectEntities(numericLayout, ({ text }) => findMoneyMatches(text, locale)),
    addresses: findAddresses(layout),
    links: collectEntities(layout, findParagraphLinks),
    phoneNumbers: collectEntities(numericLayout, (paragraph) => {
      const phoneNumber = findPhoneNumber(paragraph.text, locale);
      return phoneNumber === null ? [] : [locateText(paragraph, phoneNumber)];
    }),
    codes: collectEntities(numericLayout, ({ text }) => findMatches(text, CODE).map(getSpan)),
  };
}
