import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { splitWords } from '@/domain/words';
import { findAirportsByKey, findAirportsByName } from '@/extraction/airports/airport-table';
import {
  collectEntities,
  findLabelledTexts,
  isOverlapping,
  type Entity,
} from '@/extraction/entities/entity';
import { hasLabel } from '@/extraction/entities/labels';
import { chooseSide, type TripChoices } from '@/extraction/extractors/trip/choice';
import { DECISIONS } from '@/extraction/extractors/trip/decisions';
import type { Leg } from '@/extraction/extractors/trip/legs';
import {
  createSingle,
  isAtEnd,
  listEnds,
  type Pair,
  type TripEntity,
} from '@/extraction/extractors/trip/pairs';
import { isWholeCode } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import {
  formatName,
  isTicketWord,
  parsePassengerName,
} from '@/extraction/extractors/trip/parsers/name-parser';
import {
  countRowsTo,
  getPrefix,
  getSuffix,
  sortEntities,
} from '@/extraction/extractors/trip/position';
import { assignToLegs } from '@/extraction/extractors/trip/selection';
import {
  computeLabelFeatures,
  findContext,
  listLabelEntities,
  MAX_LABEL_ROW_DISTANCE,
} from '@/extraction/extractors/trip/ticket-labels';
import { isRental, type Mode, type TripDocument } from '@/extraction/extractors/trip/trip-document';
import type { LabelRole } from '@/extraction/lexicon/labels';
import { GIVEN_NAMES } from '@/extraction/lexicon/trip/given-names';
import { HONORIFIC, PLACE_WORD, TRAIN_TYPE } from '@/extraction/lexicon/trip/trip-words';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { repairDigits } from '@/extraction/parsers/digit-repair';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** A value that its label or its form identifies. */
interface Detail {
  roles: LabelRole[];
  findEntities: (document: TripDocument) => Entity[];
  /** True for a form or position that makes `entity` a candidate without a label nearby. */
  isTypical: (entity: Entity, document: TripDocument) => boolean;
  /** Returns null for text that cannot be the value. */
  readValue: (text: string) => string | null;
  computeFeatures?: (entity: Entity, document: TripDocument) => Features;
}

/** "#83312907", "AMADEUS: K2M9QD" and "DL/GH7TY2". */
const ISSUER_PREFIX = /(?:[#:]|: ?[a-z\d]{2}\/) ?$/i;
const NUMBER_SIGN = /(?:#|^id:?) ?$/i;
/** "Coach C, 52", and the "B2/41" of Indian railways. */
const CARRIAGE_PREFIX = /\b(?:coach \w\w?,|[absm]\d\d?[/,]?) ?$/i;
const MIN_USUAL_REFERENCE_LENGTH = 5;
const ADDRESS_ROLES = ['address', 'directions'] as const;
const LOWER_CASE_WORD = /^(?![Nn]orth|[Ss]outh)[A-Z]?[a-z]{4,}$/;
const GREETING = /^(?:dear|hello|hi),? /i;
const NAME_FORM = composePattern`^${HONORIFIC}|^[a-z-]+\/ ?[a-z ]+$`;
/** A letter is a value only at the end of its clause. */
const LETTER = /(?<!n\/)(?!n\/a)[a-z](?:\/[a-z])?(?= ?[,·•|)]|$| gate)/;

/** Returns a function that finds the words with `form` that are no part of a date, price or flight number. */
function createCodeFinder(form: RegExp): Detail['findEntities'] {
  const pattern = createGlobalPattern(composePattern`\b${form}\b`);
  return (document) => {
    const isCode = (match: RegExpExecArray): boolean =>
      !(document.hasCapitals && LOWER_CASE_WORD.test(match[0])) && isWholeCode(match);
    const prices = document.amounts.filter(({ isAmbiguous }) => !isAmbiguous);
    const others = [
      ...document.days,
      ...document.times.map(({ phrase }) => phrase),
      ...document.flights,
      ...prices,
    ];
    return collectEntities(document, ({ text }) =>
      findMatches(text, pattern).filter(isCode).map(getSpan),
    ).filter(
      (code) => !others.some((item) => isOverlapping(item, code) && item.text.includes(code.text)),
    );
  };
}

function formatCode(text: string): string {
  return text.replace(/[ -]/, '').toUpperCase();
}

function isKnownWord(text: string): boolean {
  return (
    isTicketWord(text.toLowerCase()) ||
    /^\D*[aeiou]\D*(?:ed|ing|ion)$|^\d+(?:st|nd|rd|th)$/i.test(text) ||
    findAirportsByKey(text.toLowerCase(), 'major').length > 0
  );
}

/** True for "K7PQ2M", "XKTQRM", "RS-40-1172" and "#83312907". */
function isTypicalReference(entity: Entity): boolean {
  const { text } = entity;
  const isLocator = /^(?=\w{6,12}$)\d?[a-z].*[1-9][a-z]|^[a-z]?[^\daeiouy]{5}[a-z]?$/i.test(text);
  const isSerial =
    /[a-z]/i.test(text) && text.replace(/\D/g, '').length >= MIN_USUAL_REFERENCE_LENGTH;
  return (
    text.length > MIN_USUAL_REFERENCE_LENGTH &&
    (isLocator || isSerial || NUMBER_SIGN.test(getPrefix(entity)))
  );
}

function computeReferenceFeatures(entity: Entity, { mode }: TripDocument): Features {
  const { text } = entity;
  const isWordLike = !/\d|[^aeiouy]{4}/i.test(text);
  return {
    hasCarrierLabel: hasLabel(entity, 'carrierReference'),
    hasNumberLabel: hasLabel(entity, 'bookingNumber', 'ticketNumber'),
    hasTicketLabel: hasLabel(entity, 'ticketNumber', 'orderNumber'),
    isFlightTicketNumber: (mode === 'flight' ? /^\d{3}-?\d{10}$/ : /^\d{3}-\d{10}$/).test(text),
    followsIssuer: ISSUER_PREFIX.test(getPrefix(entity)),
    isWordLike: isWordLike && (text.length === 6 ? 1 : 3),
    isWordInPhrase: isWordLike && /^:? [a-z]/i.test(getSuffix(entity)),
    isLocator: !isWordLike && /^(?=.*[a-z])\w{6}$/i.test(text),
    missingLength: Math.max(0, MIN_USUAL_REFERENCE_LENGTH - text.length),
  };
}

const DETAILS = {
  gate: {
    roles: ['gate'],
    findEntities: createCodeFinder(
      composePattern`[a-z]{1,2}-?\d{1,3}[a-z]?|[a-hj-z] \d{1,3}|\d{1,3}(?:[a-g]\d?)?|${LETTER}`,
    ),
    // A flight tracker has the gate as a badge at the right of the time.
    isTypical: (gate, { times, words }) =>
      /^[a-hj-n]\d\d?$/i.test(gate.text) ||
      (words.has('terminal') &&
        /^\d\d$/.test(gate.line.text) &&
        gate.line.left > 0.7 &&
        countRowsTo(gate, times) <= 1),
    readValue: formatCode,
  },
  seat: {
    roles: ['seat'],
    findEntities: createCodeFinder(/\d{1,3}[ -]?[a-l]|(?:[il]\d|\do)[a-k]|\d{1,3}|[a-z]-?\d{1,2}/),
    isTypical: (seat) =>
      /^0?[1-9]\d?[a-fjk]$/i.test(seat.text) || CARRIAGE_PREFIX.test(getPrefix(seat)),
    computeFeatures: (seat, { mode }) => ({
      followsCarriage: mode === 'train' && CARRIAGE_PREFIX.test(getPrefix(seat)),
    }),
    readValue: (text) =>
      formatCode(text.replace(/^\w\w(?=[a-k]$)/i, repairDigits)).replace(/^0+(?=\d)/, ''),
  },
  terminal: {
    roles: ['terminal'],
    findEntities: createCodeFinder(composePattern`t?\d{1,2}[a-z]?|north|south|${LETTER}`),
    isTypical: ({ text }) => /^t\d$/i.test(text),
    readValue: (text) =>
      /th$/i.test(text) ? formatName(text) : formatCode(text.replace(/^t(?=\d)/i, '')),
  },
  service: {
    roles: ['vehicle'],
    findEntities: createCodeFinder(composePattern`(?:${TRAIN_TYPE} |[a-z]{1,3})?\d{1,5}`),
    isTypical: ({ text }) => / |^[012]\d{4}$/.test(text),
    readValue: (text) => text,
  },
  reference: {
    roles: ['reference', 'ticketNumber', 'orderNumber'],
    findEntities: createCodeFinder(
      /\d{3,4}(?: \d{3,4}){1,3}|(?=[a-z-]*\d)[a-z\d]{1,24}(?:-[a-z\d]+|\.\d{3,})*|[a-z]{5,10}/,
    ),
    isTypical: isTypicalReference,
    readValue: (text) => (text.length < 2 || isKnownWord(text) ? null : text.toUpperCase()),
    computeFeatures: computeReferenceFeatures,
  },
  passenger: {
    roles: ['passenger'],
    findEntities: (document) => [
      ...collectEntities(document, ({ text }) => [
        { index: GREETING.exec(text)?.[0].length ?? 0, endIndex: text.length },
      ]),
      ...findLabelledTexts(document, 'passenger').filter(({ index }) => index > 0),
    ],
    isTypical: ({ text }) =>
      (NAME_FORM.test(text) && findAirportsByName(text.split('/')[0], 'major').length === 0) ||
      GIVEN_NAMES.has(splitWords(text)[0]),
    readValue: (text) => {
      const name = parsePassengerName(text);
      return name?.includes(' ') && !PLACE_WORD.test(name) ? name : null;
    },
  },
  address: {
    roles: [...ADDRESS_ROLES, 'venue', 'checkIn'],
    findEntities: (document) =>
      document.addresses.length > 0
        ? document.addresses.map((entity) => ({ ...entity, text: entity.address }))
        : ADDRESS_ROLES.flatMap((role) => findLabelledTexts(document, role)).filter(({ text }) =>
            text.includes(','),
          ),
    computeFeatures: (entity) => ({ hasOtherLabel: hasLabel(entity, 'otherAddress') }),
    isTypical: () => true,
    readValue: (text) => text,
  },
} satisfies Record<string, Detail>;

type DetailName = keyof typeof DETAILS;

function listDetailNames(mode: Mode): DetailName[] {
  if (isRental(mode)) return ['reference', 'passenger', 'address'];
  const names: DetailName[] = ['reference', 'passenger', 'gate', 'terminal', 'seat'];
  return mode === 'flight' ? names : [...names, 'service'];
}

/** True for "changed to B31" and "New gate B31". */
function isNewValue(document: TripDocument, entity: Entity): boolean {
  const isAfterArrow = /(?:\bto|→) (?:gate )?$/i.test(getPrefix(entity));
  return isAfterArrow || findContext(document, entity, 2).includes('revised');
}

function listCandidates(document: TripDocument, detail: Detail): TripEntity[] {
  const { roles, findEntities, isTypical, readValue, computeFeatures } = detail;
  const labels = listLabelEntities(document, roles);
  const entities = findEntities(document).filter(
    (entity) =>
      isTypical(entity, document) || countRowsTo(entity, labels) <= MAX_LABEL_ROW_DISTANCE,
  );
  return sortEntities(entities).flatMap((entity) => {
    const { text, line } = entity;
    const [value, hasTypicalForm] = [readValue(text), isTypical(entity, document)];
    if (value === null) return [];
    const labelFeatures = computeLabelFeatures(document, entity, roles);
    const features = {
      ...labelFeatures,
      ...computeFeatures?.(entity, document),
      hasTypicalForm,
      // On a train, "3A" can be a class and "G5" a service.
      isOverland: document.mode !== 'flight',
      isUnlabelledCode: hasTypicalForm && !entity.label && !labelFeatures.hasLabel,
      isTypicalCell: hasTypicalForm && text === line.text && !entity.label,
      isNewValue: hasTypicalForm && isNewValue(document, entity),
    };
    return { ...entity, value, features };
  });
}

/** Chooses the labelled fields of each of `legs`. */
export function chooseDetails(document: TripDocument, legs: Leg[]): TripChoices[] {
  const anchors = legs.map((leg) => [leg.times, leg.flight, leg.route, leg.days].flatMap(listEnds));
  const choices = legs.map(() => ({}));
  for (const name of listDetailNames(document.mode)) {
    const entities = listCandidates(document, DETAILS[name]);
    const likely = entities.filter(({ features }) => features.hasLabel || features.hasTypicalForm);
    const computeLegFeatures = ({ start, value }: Pair, legIndex: number): Features => {
      if (!start) return {};
      // Each leg has an equal share of the values, and takes the first of two passengers' seats.
      const expected = likely.at(Math.floor((legIndex * likely.length) / legs.length));
      return {
        isLaterValue: expected && expected.value !== value,
        isAtDestination: isAtEnd(start, legs[legIndex].route),
      };
    };
    const [decision, pairs] = [DECISIONS[name], entities.map(createSingle)];
    assignToLegs(document, decision, anchors, pairs, computeLegFeatures).forEach(
      (selection, index) =>
        Object.assign(choices[index], { [decision.fieldName]: chooseSide(selection) }),
    );
  }
  return choices;
}
