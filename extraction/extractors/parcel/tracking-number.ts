import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasDirectLabel, hasLabel } from '@/extraction/entities/labels';
import { findLineBelow } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import { SHORT_WORD } from '@/extraction/lexicon/parcel-words';
import type { CarrierName } from '@/extraction/parsers/carrier-table';
import type { TextSpan } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import {
  FULLY_LISTED_CARRIERS,
  normalizeTrackingNumber,
  parseTrackingNumber,
} from '@/extraction/parsers/tracking-number-parser';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/parcel/tracking-number.generated.json';

const PLAUSIBLE_LENGTH = /^.{6,40}$/;
const MIN_USUAL_LENGTH = 10;
const MAX_CANDIDATE_COUNT = 30;
/** A group has a digit, and is no part of a time, a date or a decimal. */
const GROUP = /(?:[a-z]{1,4}-)?[a-z]{0,8}\d[a-z\d]{0,40}(?:-[a-z\d]{1,10}){0,6}\b(?![:/.,]\d)/;
const LETTERS = composePattern`(?!${SHORT_WORD})[a-z]{1,4}\b`;
const GROUPS = composePattern`${GROUP}(?: (?:(?=\w\w? )${LETTERS} )?${GROUP}){0,11}`;
/** A number can be one group, several, several with letters around them, spaced characters or GS1 fields. */
const NUMBER_PATTERNS = [
  composePattern`\b${GROUP}`,
  composePattern`\b${GROUPS}`,
  composePattern`\b(?:(?:[a-z] ){2,3}|${LETTERS} )?${GROUPS}`,
  composePattern`\b(?:(?:[a-z] ){2}|(?=\w\w? )${LETTERS} )?${GROUPS}(?: [a-z] [a-z]\b| (?=\w\w?\b)${LETTERS})`,
  /\b\w(?: \w\b){7,40}|\((?:420|00|9\d)\)[\d ()]{18,44}\d/,
].map(createGlobalPattern);

/** A whole word at the start, or a group after one that is long enough by itself. */
const NEIGHBOR = /^[a-z]{3,} |\w{10} /i;

const priors = {
  hasValidFormat: 7,
  hasTrackingLabel: 5,
  hasOtherLabel: -5,
  isOtherValue: -4,
  isShort: -3,
  isPartOfLongerNumber: -1.5,
  includesNeighbor: -3,
  isNone: -2,
};
const DECISION = { name: 'parcel/tracking-number', fieldName: 'trackingNumber', priors, weights };

export interface TrackingCandidate extends FieldCandidate<string, keyof typeof priors> {
  /** The carrier that the number's format implies. */
  carrier?: CarrierName | null;
}

function findNumberSpans({ text }: Paragraph): TextSpan[] {
  if (!/\d\w? ?\d/.test(text)) return [];
  const matches = NUMBER_PATTERNS.flatMap((pattern) => findMatches(text, pattern)).filter(
    ([number]) => PLAUSIBLE_LENGTH.test(normalizeTrackingNumber(number)),
  );
  return [...new Map(matches.map((match) => [match[0], getSpan(match)])).values()];
}

function parseCandidate(text: string, carriers: CarrierName[]): TrackingCandidate {
  const match = parseTrackingNumber(text, carriers);
  const value = match?.trackingNumber ?? normalizeTrackingNumber(text);
  return {
    value,
    carrier: match?.carrier,
    sourceText: text,
    isLowConfidence: match ? !match.isValid : FULLY_LISTED_CARRIERS.includes(carriers[0]),
    features: {
      hasValidFormat: match?.isValid,
      isShort: value.replaceAll('-', '').length < MIN_USUAL_LENGTH,
    },
  };
}

function listPrintedNumbers(
  document: ScreenDocument,
  entities: Entity[],
  carriers: CarrierName[],
): TrackingCandidate[] {
  const { dates, amounts, addresses, phoneNumbers } = document;
  const otherValues = [...dates, ...amounts, ...addresses, ...phoneNumbers];
  return entities.map((entity) => {
    const { text } = entity;
    const candidate = parseCandidate(text, carriers);
    const covers = (other: Entity): boolean =>
      other !== entity && other.text.length >= text.length && isOverlapping(other, entity);
    const features = {
      ...candidate.features,
      hasTrackingLabel: hasLabel(entity, 'trackingNumber'),
      hasOtherLabel: hasDirectLabel(entity, 'orderNumber', 'phoneNumber', 'otherAddress'),
      isOtherValue: !candidate.carrier && !/^\w{10,}$/.test(text) && otherValues.some(covers),
      isPartOfLongerNumber: entities.some((other) => covers(other) && !NEIGHBOR.test(other.text)),
      includesNeighbor: candidate.carrier === undefined && NEIGHBOR.test(text),
    };
    const isGuess = !features.hasValidFormat && !features.hasTrackingLabel;
    return { ...candidate, features, isLowConfidence: candidate.isLowConfidence || isGuess };
  });
}

/** `carriers` are those that the text names. */
export function rankTrackingNumbers(
  document: ScreenDocument,
  carriers: CarrierName[],
): Ranking<TrackingCandidate> {
  const entities = collectEntities(document, findNumberSpans).slice(0, MAX_CANDIDATE_COUNT);
  const wrappedTexts = entities.flatMap(({ text, line }) => {
    const textBelow = findLineBelow(document, line)?.text ?? '';
    return /^\w*\d\w*$/.test(textBelow) ? text + textBelow : [];
  });
  const verifiedNumbers = [...document.input.barcodes, ...wrappedTexts]
    .filter((text) => PLAUSIBLE_LENGTH.test(text))
    .map((text) => parseCandidate(text, carriers))
    .filter(({ features }) => features.hasValidFormat);
  return rankField(document, DECISION, [
    ...verifiedNumbers,
    ...listPrintedNumbers(document, entities, carriers),
  ]);
}
