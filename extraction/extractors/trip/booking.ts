import { composePattern, findMatches } from '@/domain/pattern';
import { splitWords } from '@/domain/words';
import { findAirportsByName } from '@/extraction/airports/airport-table';
import {
  collectEntities,
  findLabelledTexts,
  isOverlapping,
  type Entity,
} from '@/extraction/entities/entity';
import { hasDirectLabel, hasLabel } from '@/extraction/entities/labels';
import { chooseValue, createChoice, type Choice } from '@/extraction/extractors/trip/choice';
import { computeLabelFeatures, LABEL_PRIORS } from '@/extraction/extractors/trip/context';
import { isTicketWord, parsePassengerName } from '@/extraction/extractors/trip/parsers/name-parser';
import { compareEntities, listPairs } from '@/extraction/extractors/trip/position';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';
import { GIVEN_NAMES } from '@/extraction/lexicon/trip/given-names';
import { HONORIFIC, PROPERTY_WORD } from '@/extraction/lexicon/trip/trip-words';
import { getSpan, getTextBefore } from '@/extraction/parsers/dates/date-token';
import { NONE_CANDIDATE, scoreFeatures, type Features } from '@/extraction/ranking/rank-candidates';
import passengerWeights from '@/extraction/weights/trip/passenger.generated.json';
import referenceWeights from '@/extraction/weights/trip/reference.generated.json';

const REFERENCE_DECISION = {
  name: 'trip/reference',
  fieldName: 'bookingReference',
  weights: referenceWeights,
  priors: {
    ...LABEL_PRIORS,
    isNone: 3.4,
    hasCarrierLabel: 3,
    hasNumberLabel: 2,
    hasTicketLabel: -2,
    isFlightTicketNumber: -7,
    followsIssuer: 3,
    isLocator: 1.5,
    isUnlabelledCode: 3.5,
    isWordLike: -1.5,
    isShort: -3.5,
    isFlightNumber: -6,
    isLaterValue: -1,
  },
};
const PASSENGER_DECISION = {
  name: 'trip/passenger',
  fieldName: 'passengerName',
  weights: passengerWeights,
  priors: { isNone: 2, hasLabel: 4, hasNameForm: 4, hasGivenName: 4, isLaterValue: -1.5 },
};

const REFERENCE_ROLES = ['reference', 'ticketNumber', 'orderNumber'] as const;
const REFERENCE =
  /\b(?<![@$£€₹+]|\d[:,])(?:\d{3,4}(?: \d{3,4}){1,3}\b|[a-z\d]+(?:-[a-z\d]+|\.\d{3,})*)(?![\w@']|[:,.]\d|\.[a-z]{3}\b)/gi;
/** "#83312907", "AMADEUS: K2M9QD" and "DL/GH7TY2". */
const ISSUER_PREFIX = /(?:[#:]|: ?[a-z\d]{2}\/) ?$/i;
const UNLABELLED_FORM = /^(?=.{4}).*\d|^(?=.{6}$).*[^aeiouy]{4}/i;
const CODE_FORM = /^[a-z]{2,4}-\d{5,}$|^(?=\w{6,8}$)(?=[a-z]).*\d[a-z]/i;
const WORD_ENDING = /[aeiou].*(?:ed|ing|ion)$/i;
const GREETING = /^(?:dear|hello|hi),? /i;
const NAME_FORM = composePattern`^${HONORIFIC}|^[a-z-]+\/[a-z ]+$`;
const PLACE_WORD = composePattern`${PROPERTY_WORD}|\b(?:airport|international|intl|station|kennedy|gaulle)\b`;

/** Without a digit, a reference is five to ten capitals that end their clause and are no known word. */
function isReferenceForm(
  { hasCapitals }: TripDocument,
  { 0: text, input, index }: RegExpExecArray,
): boolean {
  if (/\d/.test(text)) return text.length >= 2 && text.length <= 24;
  if (
    !/^[a-z]{5,8}$|^(?=.*[^aeiouy]{5})[a-z]{9,10}$/i.test(text) ||
    (hasCapitals && text !== text.toUpperCase())
  )
    return false;
  const isWord = isTicketWord(text.toLowerCase()) || WORD_ENDING.test(text);
  const isInSentence =
    /^ [a-z]/i.test(input.slice(index + text.length)) && !/[:#] ?$/.test(input.slice(0, index));
  return (
    !isWord &&
    !(isInSentence && /[aeiou].*[aeiou]/i.test(text)) &&
    findAirportsByName(text, 'major').length === 0
  );
}

function computeReferenceFeatures(
  document: TripDocument,
  entity: Entity,
): Features<keyof typeof REFERENCE_DECISION.priors> {
  const { text, paragraph } = entity;
  const hasTicketLabel = hasLabel(entity, ...REFERENCE_ROLES) && !hasLabel(entity, 'reference');
  const isWordLike = !/\d|[^aeiouy]{4}/i.test(text);
  return {
    ...computeLabelFeatures(document, entity, ...REFERENCE_ROLES),
    hasCarrierLabel: hasLabel(entity, 'carrierReference'),
    hasNumberLabel: hasLabel(entity, 'bookingNumber', 'ticketNumber'),
    hasTicketLabel,
    isFlightTicketNumber:
      hasTicketLabel &&
      (document.mode === 'flight' ? /^[\d -]{10,}$/ : /^\d{3}-\d{10}$/).test(text),
    followsIssuer: ISSUER_PREFIX.test(getTextBefore(paragraph.text, entity)),
    isLocator: !isWordLike && /^(?=.*[a-z])\w{6}$/i.test(text),
    isWordLike: isWordLike && (text.length === 6 ? 1 : 3),
    isUnlabelledCode:
      !entity.label &&
      CODE_FORM.test(text) &&
      !document.flights.some((flight) => isOverlapping(flight, entity)),
    isShort: text.length < 5,
    isFlightNumber: document.flights.some(
      (flight) => flight.isCertain && isOverlapping(flight, entity),
    ),
  };
}

/** Chooses the reference of each leg or stay, given the row on which each starts. */
export function chooseBookingReferences(document: TripDocument, startRows: number[]): Choice[] {
  const otherValues = [
    ...document.dates,
    ...document.amounts.filter(({ isAmbiguous }) => !isAmbiguous),
  ];
  const candidates = collectEntities(document, ({ text }) =>
    findMatches(text, REFERENCE)
      .filter((match) => isReferenceForm(document, match))
      .map(getSpan),
  )
    .filter(
      (entity) =>
        hasLabel(entity, ...REFERENCE_ROLES) ||
        UNLABELLED_FORM.test(entity.text) ||
        /[:/] ?$/.test(getTextBefore(entity.paragraph.text, entity)),
    )
    .filter(
      (entity) =>
        !otherValues.some(
          (other) => isOverlapping(other, entity) && other.text.includes(entity.text),
        ),
    )
    .map((entity) => {
      const features = computeReferenceFeatures(document, entity);
      const score = scoreFeatures(REFERENCE_DECISION, features);
      return { value: entity.text.toUpperCase(), features, score, row: entity.line.rowIndex };
    });
  const noneScore = scoreFeatures(REFERENCE_DECISION, NONE_CANDIDATE.features);
  const minScore = Math.max(noneScore, ...candidates.map(({ score }) => score - 1));
  const likely = candidates.filter(({ score }) => score >= minScore);
  // A list of bookings has one reference between each two starts.
  const countBetween = ([first, second]: number[]): number =>
    likely.filter(({ row }) => first <= row && row < second).length;
  const isList =
    likely.length === startRows.length &&
    listPairs(startRows, 1).every((rows) => countBetween(rows) === 1);
  return startRows.map((_, index) => {
    const preferred = likely.at(isList ? index : 0)?.value;
    const ownCandidates = candidates
      .filter((item) => !isList || item.value === preferred || !likely.includes(item))
      .map(({ value, features }) => ({
        value,
        features: { ...features, isLaterValue: value !== (preferred ?? value) },
      }));
    return chooseValue(index === 0 ? document : {}, REFERENCE_DECISION, [
      ...ownCandidates,
      NONE_CANDIDATE,
    ]);
  });
}

/** `barcodeName` is exact, but a barcode holds only 20 characters of it. */
export function choosePassengerName(document: TripDocument, barcodeName?: string | null): Choice {
  const texts = [
    ...collectEntities(document, ({ text }) => [
      { index: GREETING.exec(text)?.[0].length ?? 0, endIndex: text.length },
    ]),
    ...findLabelledTexts(document, 'passenger').filter(({ index }) => index > 0),
  ];
  const names = texts.sort(compareEntities).flatMap((entity) => {
    const value = parsePassengerName(entity.text);
    return value?.includes(' ') && !PLACE_WORD.test(value) ? { entity, value } : [];
  });
  if (barcodeName) {
    const words = splitWords(barcodeName);
    const fullName = names.find(({ value }) =>
      words.every((word) => splitWords(value).join('').includes(word)),
    )?.value;
    return createChoice(fullName && fullName.length > barcodeName.length ? fullName : barcodeName);
  }
  const candidates = names
    .map(({ entity, value }) => ({
      value,
      hasLabel: hasDirectLabel(entity, 'passenger'),
      hasNameForm:
        NAME_FORM.test(entity.text) &&
        !document.locations.some((end) => end.airports[0] && isOverlapping(end, entity)),
      hasGivenName: GIVEN_NAMES.has(splitWords(value)[0]),
    }))
    .filter((name) => name.hasLabel || name.hasNameForm || name.hasGivenName)
    .map(({ value, ...features }, index) => ({
      value,
      features: { ...features, isLaterValue: index > 0 },
    }));
  return chooseValue(document, PASSENGER_DECISION, [...candidates, NONE_CANDIDATE]);
}
