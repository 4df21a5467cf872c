import { composePattern, createGlobalPattern } from '@/domain/pattern';
import { isOverlapping, type Entity } from '@/extraction/entities/entity';
import { describeEntity, matchEntities } from '@/extraction/entities/term-context';
import { findLineBelow } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { PARCEL_WORDS } from '@/extraction/lexicon/parcel-words';
import * as parser from '@/extraction/parsers/tracking-number-parser';
import type { Features, Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/parcel/tracking-number.generated.json';

const MAX_CANDIDATE_COUNT = 30;
const MIN_USUAL_LENGTH = 10;
const PLAUSIBLE_NUMBER = /^(?=.*\d).{6,50}$/;
/** A group has a digit, and is no part of a time, a date or a decimal. */
const GROUP = /[a-z]*\d\w*\b(?![:/.,]\d)/;
/** A function word beside a number is not its prefix or suffix. */
const LETTERS = /(?!i[dfnst]?\b|[nt]o|nr|by|o[fnr]|a[mst]|pm)(?:[a-z]{1,2}|tb[acm])\b/;
/** "9400 1118 9922", "(420) 97301" and "RR 1234 5678 5 GB". */
const GROUPED_NUMBERS = [
  composePattern`\b${GROUP}(?:\)? \(?${GROUP}){1,11}`,
  composePattern`\b(?:${LETTERS}|${GROUP})(?: (?:${LETTERS}|${GROUP})){1,13}`,
].map(createGlobalPattern);

const priors = {
  'label.trackingNumber': 5,
  'label.orderNumber': -5,
  'label.phoneNumber': -5,
  hasValidFormat: 7,
  isOtherValue: -4,
  isShort: -3,
  isPartOfLongerNumber: -1.5,
  includesNeighbor: -3,
  isNone: -2,
};
const DECISION = { name: 'parcel/tracking-number', fieldName: 'trackingNumber', priors, weights };

/** `carrier` is the one that the number's format implies. */
export type TrackingNumber = FieldCandidate<string> & { carrier?: string | null };

function parseCandidate(text: string, carriers: string[]): TrackingNumber {
  const match = parser.parseTrackingNumber(text, carriers);
  const value = match?.trackingNumber ?? parser.normalizeTrackingNumber(text);
  return {
    value,
    carrier: match?.carrier,
    sourceText: text,
    isLowConfidence: match ? !match.isValid : parser.FULLY_LISTED_CARRIERS.includes(carriers[0]),
    features: {
      hasValidFormat: match?.isValid,
      isShort: value.replaceAll('-', '').length < MIN_USUAL_LENGTH,
      includesNeighbor: !match && /\w{10} \w/.test(text),
    },
  };
}

/** `carriers` are those that the text names. */
export function rankTrackingNumbers(
  document: ScreenDocument,
  carriers: string[],
): Ranking<TrackingNumber> {
  const { codes, dates, amounts, addresses, phoneNumbers, input } = document;
  const otherValues = [...dates, ...amounts, ...addresses, ...phoneNumbers];
  const groups = GROUPED_NUMBERS.flatMap((pattern) => matchEntities(document, pattern));
  const numbers = [...codes, ...groups].filter(({ text }) => PLAUSIBLE_NUMBER.test(text));
  const printedNumbers = numbers.slice(0, MAX_CANDIDATE_COUNT).map((entity) => {
    const { text } = entity;
    const candidate = parseCandidate(text, carriers);
    const isWithin = (others: Entity[], minLength: number): boolean =>
      others.some((other) => other.text.length >= minLength && isOverlapping(other, entity));
    const features: Features = {
      ...candidate.features,
      ...describeEntity(document, entity, PARCEL_WORDS),
      isOtherValue:
        !candidate.carrier && !/\w{10}/.test(text) && isWithin(otherValues, text.length),
      isPartOfLongerNumber: isWithin(numbers, text.length + 1),
    };
    const isGuess = !features.hasValidFormat && !features['label.trackingNumber'];
    return { ...candidate, features, isLowConfidence: candidate.isLowConfidence || isGuess };
  });
  // A barcode, or a number that wraps, counts only in a known format.
  const wrappedTexts = numbers.flatMap(({ text, line }) => {
    const textBelow = findLineBelow(document, line)?.text ?? '';
    return /^\w*\d\w*$/.test(textBelow) ? text + textBelow : [];
  });
  const verifiedNumbers = [...input.barcodes, ...wrappedTexts]
    .filter((text) => PLAUSIBLE_NUMBER.test(text))
    .map((text) => parseCandidate(text, carriers))
    .filter(({ features }) => features.hasValidFormat);
  return rankField(document, DECISION, [...verifiedNumbers, ...printedNumbers]);
}
