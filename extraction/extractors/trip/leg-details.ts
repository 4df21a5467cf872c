import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { collectEntities, isOverlapping, type Entity } from '@/extraction/entities/entity';
import { hasLabel } from '@/extraction/entities/labels';
import { chooseValue, type Choice, type TripChoices } from '@/extraction/extractors/trip/choice';
import { computeLabelFeatures, LABEL_PRIORS } from '@/extraction/extractors/trip/context';
import { findOwningLeg, type LegOutline } from '@/extraction/extractors/trip/leg-outlines';
import { NUMBER_END } from '@/extraction/extractors/trip/parsers/flight-number-parser';
import { formatName } from '@/extraction/extractors/trip/parsers/name-parser';
import { compareEntities, getRowOffset, sortEntities } from '@/extraction/extractors/trip/position';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';
import type { LabelRole } from '@/extraction/lexicon/labels';
import { TRAIN_TYPE } from '@/extraction/lexicon/trip/trip-words';
import { getSpan, getTextBefore } from '@/extraction/parsers/dates/date-token';
import { repairDigits } from '@/extraction/parsers/digit-repair';
import { NONE_CANDIDATE, type Decision } from '@/extraction/ranking/rank-candidates';
import gateWeights from '@/extraction/weights/trip/gate.generated.json';
import seatWeights from '@/extraction/weights/trip/seat.generated.json';
import serviceWeights from '@/extraction/weights/trip/service.generated.json';
import terminalWeights from '@/extraction/weights/trip/terminal.generated.json';

interface DetailField extends Decision {
  role: LabelRole;
  /** Every form that the value can have, and the one that identifies it without a label. */
  form: RegExp;
  typicalForm: RegExp;
  formatValue: (text: string) => string;
}

const PRIORS = {
  ...LABEL_PRIORS,
  isNone: 4,
  hasTypicalForm: 2,
  isOnlyTypicalCell: 3,
  isNewValue: 3,
  isLaterValue: -3,
  isAtDestination: -4,
};

const NEW_VALUE_PREFIX = /(?:\bto|\bnow|→) (?:gate )?$/i;
/** A letter is a value only at the end of its clause. */
const LETTER = /(?<!n\/)(?!n\/a)[a-z](?:\/[a-z])?(?= ?[,·•|)]|$| gate)/;

function createForm(pattern: RegExp): RegExp {
  return createGlobalPattern(
    composePattern`(?<![\w'$£€₹+]|\d[:.,]|\b\w{1,3}-)${pattern}${NUMBER_END}(?!')`,
  );
}

function formatCode(text: string): string {
  return text.replace(/[ -]/, '').toUpperCase();
}

const FIELDS: DetailField[] = [
  {
    name: 'trip/gate',
    fieldName: 'gate',
    priors: PRIORS,
    weights: gateWeights,
    role: 'gate',
    form: createForm(
      composePattern`[a-z]{1,2}-?\d{1,3}[a-z]?|[a-hj-z] \d{1,3}|\d{1,3}(?:[a-g]\d?)?|${LETTER}`,
    ),
    typicalForm: /^[a-hj-n]\d\d?$/i,
    formatValue: formatCode,
  },
  {
    name: 'trip/seat',
    fieldName: 'seat',
    priors: PRIORS,
    weights: seatWeights,
    role: 'seat',
    form: createForm(/\d{1,3}[ -]?[a-l]|(?:[il]\d|\do)[a-k]|\d{1,3}|[a-z]-?\d{1,2}/),
    typicalForm: /^0?[1-9]\d?[a-fjk]$/i,
    formatValue: (text) =>
      formatCode(text.replace(/^\w\w(?=[a-k]$)/i, repairDigits)).replace(/^0+(?=\d)/, ''),
  },
  {
    name: 'trip/terminal',
    fieldName: 'terminal',
    priors: { ...PRIORS, hasTypicalForm: 5.5 },
    weights: terminalWeights,
    role: 'terminal',
    form: createForm(composePattern`t?\d{1,2}[a-z]?|north|south|${LETTER}`),
    typicalForm: /^t\d$/i,
    formatValue: (text) =>
      /th$/i.test(text) ? formatName(text) : formatCode(text.replace(/^t(?=\d)/i, '')),
  },
  {
    name: 'trip/service',
    fieldName: 'serviceNumber',
    priors: { ...PRIORS, hasTypicalForm: 8 },
    weights: serviceWeights,
    role: 'vehicle',
    form: createForm(composePattern`(?:${TRAIN_TYPE} |[a-z]{1,3})?\d{1,5}`),
    typicalForm: composePattern`^${TRAIN_TYPE} \d+$|^[012]\d{4}$`,
    formatValue: (text) => text,
  },
];

/** True for a gate or terminal that is in the destination's column, or follows the destination. */
function isAtDestination({ rows }: TripDocument, { route }: LegOutline, entity: Entity): boolean {
  const { origin, destination } = route.selected ?? {};
  if (!origin || !destination || compareEntities(entity, destination) < 0) return false;
  if (entity.label?.position !== 'inline' || origin.paragraph === destination.paragraph)
    return false;
  const { lines, text } = rows[entity.line.rowIndex];
  if (getRowOffset(origin, destination) === 0)
    return entity.line.left > 0.45 && (lines.length === 1 || hasLabel(entity, 'terminal'));
  return getRowOffset(entity, destination) <= 2 && !/seat|board|gate/i.test(text);
}

function chooseDetail(
  document: TripDocument,
  outlines: LegOutline[],
  outline: LegOutline,
  field: DetailField,
): Choice {
  const { role, form, typicalForm, formatValue } = field;
  const { days, times, flights, labelEntities } = document;
  const otherValues = [...days, ...times, ...flights.filter(({ isCertain }) => isCertain)];
  const labels = labelEntities.filter(({ categories }) => categories.includes(role));
  const entities = collectEntities(document, ({ text }) => findMatches(text, form).map(getSpan))
    .filter(
      (entity) =>
        typicalForm.test(entity.text) ||
        labels.some((label) => Math.abs(getRowOffset(entity, label)) <= 2),
    )
    .filter((entity) => !otherValues.some((other) => isOverlapping(other, entity)))
    .filter((entity) => findOwningLeg(document, outlines, entity) === outline);
  let hasLabelledValue = false;
  const candidates = sortEntities(entities).map((entity) => {
    const { paragraph, line, text } = entity;
    const hasTypicalForm = typicalForm.test(text);
    const features = {
      ...computeLabelFeatures(document, entity, role),
      hasTypicalForm,
      isOnlyTypicalCell:
        hasTypicalForm && text === line.text && labels.length === 0 && flights.length > 0,
      isNewValue: hasTypicalForm && NEW_VALUE_PREFIX.test(getTextBefore(paragraph.text, entity)),
      isLaterValue: hasLabelledValue,
      isAtDestination:
        (role === 'gate' || role === 'terminal') && isAtDestination(document, outline, entity),
    };
    hasLabelledValue ||= !!(
      features.isAfterLabel ||
      features.isUnderLabel ||
      (hasTypicalForm && labels.length === 0)
    );
    return { value: formatValue(text), features };
  });
  return chooseValue(outline === outlines[0] ? document : {}, field, [
    ...candidates,
    NONE_CANDIDATE,
  ]);
}

/** Chooses the gate, seat and terminal of `outline`, and the service number unless it is a flight. */
export function chooseDetails(
  document: TripDocument,
  outlines: LegOutline[],
  outline: LegOutline,
): TripChoices {
  const fields = FIELDS.filter(({ role }) => role !== 'vehicle' || document.mode !== 'flight');
  return Object.fromEntries(
    fields.map((field) => [field.fieldName, chooseDetail(document, outlines, outline, field)]),
  );
}
