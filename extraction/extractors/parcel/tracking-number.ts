import {
  composePattern,
  createGlobalPattern,
  createWordPattern,
  findMatches,
} from '@/domain/pattern';
import { findLabelledValue, findLabelledValues } from '@/extraction/layout/labelled-value';
import { findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import type { CarrierName } from '@/extraction/parsers/carrier-table';
import {
  normalizeTrackingNumber,
  parseTrackingNumber,
  type TrackingMatch,
} from '@/extraction/parsers/tracking-number-parser';

const NUMBER_WORD = /(?:number|num|no|nr|id|code|ref|reference)\b|#/;
const PARCEL_NOUN = createWordPattern(
  'parcel, package, shipment, consignment, article, delivery, docket',
);
const TRACKING_NOUN = createWordPattern('tracking, awb, (?:air ?)?waybill');
const TRACKING_LABEL = composePattern`${TRACKING_NOUN}(?: ?${NUMBER_WORD})?|${PARCEL_NOUN} ?${NUMBER_WORD}`;
const OTHER_NOUN = createWordPattern(
  'order, invoice, account, customer, phone, tel, mobile, call, contact, sku',
);
const OTHER_LABEL = composePattern`${OTHER_NOUN}(?: ?${NUMBER_WORD}| us)?(?: on| at| is)?(?=[\s.:#+]*(?:$|[a-z-]{0,5}\d))`;

/** A group has a digit, and is no part of a time, a date or a decimal. */
const GROUP = /(?:[a-z]{1,3}-|[a-z]{0,8})\d[a-z\d]{0,40}(?:-\d{1,10}){0,6}\b(?![:/.,]\d)/;
/** Captures a prefix of letters, the groups and a suffix of letters: "RR 1234 5678 5 GB". */
const IDENTIFIER = createGlobalPattern(
  composePattern`\b([a-z]{1,4} )?(${GROUP}(?: (?:[a-z]{2} )?${GROUP}){0,11})( [a-z]{1,2}\b)?`,
);
const SENTENCE_WORD = createWordPattern(`
  is, no, id, by, to, on, at, in, of, or, as, it, am, pm, via, for, ref, the, and, awb, ups, dhl, dpd,
  gls, tnt, [a-z]{4}`);
const IDENTIFIER_HINT = /\d ?\d ?\d/;
const LETTER_SPACED_RUN = /\b\w(?: \w\b){7,40}/;
const MIN_LENGTH = { labelled: 8, unlabelled: 10 };
const MAX_LENGTH = 40;
const MAX_LINE_LENGTH = 400;

function findIdentifiers(text: string): RegExpExecArray[] {
  if (text.length > MAX_LINE_LENGTH || !IDENTIFIER_HINT.test(text)) return [];
  return findMatches(text.replace(LETTER_SPACED_RUN, normalizeTrackingNumber), IDENTIFIER);
}

/** A later group of digits alone is the end of a longer number. */
function isSelfContained(group: string, index: number): boolean {
  return index === 0 || /[a-z]/i.test(group);
}

function findKnownFormats(text: string, carriers: CarrierName[]): TrackingMatch[] {
  return findIdentifiers(text)
    .flatMap(([whole, prefix = '', groups, suffix = '']) => [
      ...new Set([
        whole,
        prefix + groups,
        groups + suffix,
        groups,
        ...groups.split(' ').filter(isSelfContained),
      ]),
    ])
    .filter((candidate) => candidate.length >= MIN_LENGTH.unlabelled)
    .flatMap((candidate) => parseTrackingNumber(candidate, carriers) ?? []);
}

/** Drops the words and numbers of the surrounding sentence from a match of `IDENTIFIER`. */
function trimIdentifier([, prefix = '', groups, suffix = '']: RegExpExecArray): string {
  const wholeGroup = groups.split(' ', 1).find(({ length }) => length >= MIN_LENGTH.unlabelled);
  const parts = wholeGroup ? [wholeGroup] : [prefix, groups.split(SENTENCE_WORD, 1)[0], suffix];
  return normalizeTrackingNumber(parts.filter((part) => !SENTENCE_WORD.test(part)).join(''));
}

function findUnknownFormat(text: string, minLength: number): TrackingMatch | null {
  const trackingNumber = findIdentifiers(text)
    .map(trimIdentifier)
    .filter((identifier) => identifier.length <= MAX_LENGTH)
    .find((identifier) => identifier.replaceAll('-', '').length >= minLength);
  return trackingNumber ? { trackingNumber, carrier: null, isValid: true } : null;
}

/** Returns a valid number in a distinctive format or in a format of one of `carriers`. */
function findValidNumber(texts: string[], carriers: CarrierName[]): TrackingMatch | null {
  return (
    texts.flatMap((text) => findKnownFormats(text, carriers)).find(({ isValid }) => isValid) ?? null
  );
}

function findLabelledNumber(
  document: ScreenDocument,
  carriers: CarrierName[],
): TrackingMatch | null {
  const parseValue = (text: string, line: TextLine): TrackingMatch | null => {
    const [value] = text.split(OTHER_LABEL, 1);
    const wrappedValue = value + (findLineBelow(document, line)?.text ?? '');
    return (
      findValidNumber([value, wrappedValue], carriers) ??
      findKnownFormats(value, carriers)[0] ??
      findUnknownFormat(value, MIN_LENGTH.labelled)
    );
  };
  return findLabelledValue(document, { label: TRACKING_LABEL, parseValue });
}

/** Returns a number whose format alone shows that it belongs to a parcel. */
export function findDistinctiveNumber(document: ScreenDocument): TrackingMatch | null {
  return findValidNumber(
    [...document.input.barcodes, ...document.paragraphs.map(({ text }) => text)],
    [],
  );
}

function findUnlabelledNumber(
  document: ScreenDocument,
  carriers: CarrierName[],
): TrackingMatch | null {
  const parseValue = (text: string): string | null => (IDENTIFIER_HINT.test(text) ? text : null);
  const otherValues = findLabelledValues(document, { label: OTHER_LABEL, parseValue });
  const otherTextByLine = new Map(otherValues.map(({ valueLine, value }) => [valueLine, value]));
  const texts = document.lines.map((line) =>
    line.text.replace(otherTextByLine.get(line) ?? '', ''),
  );
  return (
    findValidNumber(texts, carriers) ??
    texts.map((text) => findUnknownFormat(text, MIN_LENGTH.unlabelled)).find(Boolean) ??
    null
  );
}

/** For a document that is about a parcel. `carriers` are those that its text names. */
export function findTrackingNumber(
  document: ScreenDocument,
  carriers: CarrierName[],
): TrackingMatch | null {
  return (
    findDistinctiveNumber(document) ??
    findLabelledNumber(document, carriers) ??
    findUnlabelledNumber(document, carriers)
  );
}
