import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import {
  collectEntities,
  createEntity,
  isOverlapping,
  type Entity,
} from '@/extraction/entities/entity';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { hasDirectLabel, hasLabel, type Label } from '@/extraction/entities/labels';
import { matchEntities } from '@/extraction/entities/term-context';
import { SIDES, type Pair, type Side, type TripEntity } from '@/extraction/extractors/trip/pairs';
import {
  countRowsTo,
  getRowOffset,
  listOnRow,
  sortEntities,
} from '@/extraction/extractors/trip/position';
import {
  listLabelEntities,
  listLabels,
  type LabelledDocument,
} from '@/extraction/extractors/trip/ticket-labels';
import type { Paragraph } from '@/extraction/layout/screen-document';
import type { LabelRole } from '@/extraction/lexicon/labels';
import { NON_LEG_DURATION_CUE } from '@/extraction/lexicon/trip/trip-words';
import { CLOCK_TIME } from '@/extraction/parsers/dates/clock-time';
import { isCalendarForm, type DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { getSpan } from '@/extraction/parsers/dates/date-token';
import { parseDurationMinutes } from '@/extraction/parsers/dates/duration';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';
import { repairClockDigits } from '@/extraction/parsers/digit-repair';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** One day, YYYY-MM-DD, or one time, HH:mm. A phrase such as "12 Mar, 21:30 - 09:35" has several. */
export interface ScheduleEntity extends TripEntity {
  phrase: DateEntity;
  isRangeEnd: boolean;
}

export type SideRoles = Record<Side, LabelRole[]>;

export interface Schedule {
  days: ScheduleEntity[];
  times: ScheduleEntity[];
  /** The printed durations of legs, such as "2h 15m". */
  durations: (Entity & { minutes: number })[];
  /** The printed lengths of stays. */
  nightCounts: number[];
}

/** In a framed or cropped image, the clock of the status bar can be in these first rows. */
export const MAX_CLOCK_ROW_INDEX = 2;
const MIN_TABLE_COLUMN_COUNT = 3;
const TRAVEL_ROLES: LabelRole[] = ['departure', 'arrival', 'boarding', 'checkIn', 'checkOut'];
const NOTE_ROLES = ['cutoff', 'travelTime', 'issueDate', 'record', 'expiry', 'deadline'] as const;

/** On a ticket a number alone is a count or a code, never an hour. */
const CLOCK = createGlobalPattern(
  composePattern`${CLOCK_TIME}|\d\d?(?:[:.hu]\d\d(?!\.?\d)| uhr)|^\d{3,4}[ap]?\b(?![-/.])|noon|midnight`,
);
/** "2130", "21.30", "21h30" and "930P", which can also be a year, a price, a duration and a code. */
const TIME_WITHOUT_COLON =
  /\b(?<![$£€₹] ?|\d[:.,/]|\b\w{2,3}-)(?:[0-2]\d[.h]?[0-5]\d(?=h?\b)|1?\d[0-5]\d[ap]\b)(?![:.,/]\d|\. \d|-\d\d\b| ?(?:€|min|[ap]?m\b))/gi;
const DURATION = /\b\d\d? ?h[a-z]{0,4},? ?\d\d? ?m(?:in[a-z]*)?\b/gi;
const NIGHT_COUNT =
  /\b\d\d?(?=[ -]?(?:night|n[äa]cht|nuit|noche|nott[ei]|noite))|(?<=^nights\W+)\d\d?$/gim;
const NEXT_DAY = /\b(?:next|following) (?:day|morning)\b/i;
const COMPACT_DATE = /^\d\d[a-z0]{3}(?:\d\d)?\b/i;
const LABELLED_NUMBER = /\b(?:terminal|gate|seat|platform|coach|car|zone):? \d+\b(?![:./]\d)/gi;

/** Digits alone are a time before "hrs", after a label or a day, or beside a reservation system's "12MAR". */
function isTime({ dates }: LabelledDocument, number: Entity): boolean {
  const { text, paragraph, label } = number;
  const day = dates.find((phrase) => phrase.date && isOverlapping(phrase, number));
  if (day && (day.index === number.index || day.date?.startsWith(text))) return false;
  if (/^(?:-\d{4})? ?h(?:rs)?\b/i.test(paragraph.text.slice(number.endIndex))) return true;
  const isLabelValue = label?.position === 'inline' || text === paragraph.text;
  if (isLabelValue && hasDirectLabel(number, ...TRAVEL_ROLES)) return true;
  const ownDays = dates.filter((phrase) => phrase.date && phrase.paragraph === paragraph);
  if (ownDays.some(({ endIndex }) => endIndex + 1 === number.index)) return true;
  if (dates.some((date) => date.line.rowIndex > MAX_CLOCK_ROW_INDEX && /\d:\d\d/.test(date.text)))
    return false;
  const compactDates = dates.filter((date) => COMPACT_DATE.test(date.text));
  return /\D/.test(text) || countRowsTo(number, compactDates) <= (text === paragraph.text ? 1 : 0);
}

/** Returns the dates and times of `paragraph`, read with the conventions of tickets. */
function readPhrases(
  document: LabelledDocument,
  paragraph: Paragraph,
  flights: Entity[],
): DatePhrase[] {
  const { text } = paragraph;
  const phrases = document.dates.filter((date) => date.paragraph === paragraph);
  if (!/\d/.test(text)) return phrases;
  const ownFlights = flights.filter((flight) => flight.paragraph === paragraph);
  const times = findMatches(maskSpans(text, ownFlights), TIME_WITHOUT_COLON)
    .map((match) => createEntity(document, paragraph, getSpan(match)))
    .filter((number) => isTime(document, number))
    .flatMap((number) => {
      const clockText = number.text.replace(/[.h]?(\d\d[ap]?)$/i, ':$1');
      return parseDates(clockText, document.dateContext).map((time) => ({ ...time, ...number }));
    });
  // "QF 12 - 14 May" and "Terminal 2 - 10 Jun" are not ranges of days.
  const spans = [...ownFlights, ...times, ...findMatches(text, LABELLED_NUMBER).map(getSpan)];
  const maskedText = maskSpans(text, spans);
  const isMisread = phrases.some((phrase) => !maskedText.includes(phrase.text));
  // A page without a day probably has an ambiguous one, such as "27.04".
  const allowsGuesses = !document.dates.some(({ date }) => date);
  const context = { ...document.dateContext, allowsGuesses };
  return [...(isMisread || allowsGuesses ? parseDates(maskedText, context) : phrases), ...times];
}

function listDays({ dateContext }: LabelledDocument, phrase: DateEntity): ScheduleEntity[] {
  return [phrase.date, phrase.endDate].flatMap((value, index) => {
    if (value === null) return [];
    const features = {
      hasDateLabel: hasLabel(phrase, 'start'),
      isNamedDay: !isCalendarForm(phrase.dateForm),
      isInRange: phrase.endDate !== null,
      isPast: value < dateContext.referenceDate,
    };
    return { ...phrase, phrase, value, features, isRangeEnd: index === 1 };
  });
}

function listTimes(document: LabelledDocument, phrase: DateEntity): ScheduleEntity[] {
  const clocks = findMatches(repairClockDigits(phrase.text), CLOCK).map(getSpan);
  const { label, paragraph } = phrase;
  return [phrase.time, phrase.endTime].flatMap((value, index) => {
    const clock = clocks.at(-index);
    if (value === null || clock === undefined) return [];
    const span = { index: phrase.index + clock.index, endIndex: phrase.index + clock.endIndex };
    const entity = { ...createEntity(document, paragraph, span), label };
    return { ...entity, phrase, value, features: {}, isRangeEnd: index === 1 };
  });
}

/** A timeline has the label after the time: "07:45 Gate closes". */
function findTrailingLabel(document: LabelledDocument, entity: Entity): Label | null {
  const rowText = document.rows[entity.line.rowIndex].text;
  const term = listLabelEntities(document, [...TRAVEL_ROLES, 'cutoff']).find(({ text }) =>
    rowText.startsWith(`${entity.text} ${text}`),
  );
  const isOnlyValue = !/\d/.test(rowText.slice(entity.text.length));
  return term && isOnlyValue
    ? { roles: term.categories, position: 'inline', wordDistance: 0 }
    : null;
}

/** In a table, the times of a row take the headings in order: "Boards Departs Lands". */
function findColumnLabel(document: LabelledDocument, time: Entity, row: Entity[]): Label | null {
  if (row.length < MIN_TABLE_COLUMN_COUNT) return null;
  const headings = listLabelEntities(document, [...TRAVEL_ROLES, ...NOTE_ROLES]).filter(
    (term) => term.isHeading && getRowOffset(term, time) < 0 && !/date/i.test(term.text),
  );
  const [lastRow, wrappedRow] = [0, 1].map((rowCount) =>
    headings.filter((term) => countRowsTo(term, headings.slice(-1)) <= rowCount),
  );
  if (lastRow.length > row.length || wrappedRow.length < row.length) return null;
  const heading = (lastRow.length === row.length ? lastRow : wrappedRow)[row.indexOf(time)];
  return { roles: heading.categories, position: 'above', wordDistance: 0 };
}

function addLabel(
  document: LabelledDocument,
  entity: ScheduleEntity,
  row: Entity[] = [],
): ScheduleEntity {
  const label = findColumnLabel(document, entity, row) ?? findTrailingLabel(document, entity);
  return { ...entity, label: label ?? listLabels(document, entity).at(0) ?? null };
}

/** After "9 April", the days "Sat", "the 12th" and "the next morning" count from that date. */
function resolveAfter(
  phrase: DateEntity,
  earlier: DateEntity[],
  document: LabelledDocument,
): DateEntity {
  const { dateForm, text } = phrase;
  if (dateForm !== 'dayOfMonth' && dateForm !== 'weekday' && !NEXT_DAY.test(text)) return phrase;
  const referenceDate = earlier
    .filter((item) => isCalendarForm(item.dateForm) && item.line.left < phrase.line.right)
    .at(-1)?.date;
  if (!referenceDate || referenceDate <= document.dateContext.referenceDate) return phrase;
  const context = { ...document.dateContext, referenceDate };
  const { date, endDate } = parseDates(text, context).at(0) ?? phrase;
  return { ...phrase, date, endDate };
}

export function findSchedule(document: LabelledDocument, flights: Entity[]): Schedule {
  const phrases = collectEntities(document, (item) => readPhrases(document, item, flights)).map(
    (phrase, index, all) => resolveAfter(phrase, all.slice(0, index), document),
  );
  const days = sortEntities(phrases.flatMap((phrase) => listDays(document, phrase)));
  const times = sortEntities(phrases.flatMap((phrase) => listTimes(document, phrase)));
  return {
    days: days.map((day) => addLabel(document, day)),
    times: times.map((time) => addLabel(document, time, listOnRow(times, time))),
    durations: matchEntities(document, DURATION)
      .filter(({ line }) => !NON_LEG_DURATION_CUE.test(document.rows[line.rowIndex].text))
      .map((duration) => ({ ...duration, minutes: parseDurationMinutes(duration.text) ?? 0 })),
    nightCounts: findMatches(document.text, NIGHT_COUNT).map(Number),
  };
}

/** Gives each entity the side that its label has in `roles`. Any other label of a date counts against it. */
export function addSides(entities: ScheduleEntity[], roles: SideRoles): ScheduleEntity[] {
  return entities.map((entity) => {
    const side = SIDES.find((name) => hasLabel(entity, ...roles[name]));
    // Beside a time alone, "Paid" is a badge.
    const isBadge =
      !entity.phrase.date && entity.label?.position !== 'inline' && hasLabel(entity, 'record');
    const hasNoteLabel = hasDirectLabel(entity, ...NOTE_ROLES) && !isBadge;
    const hasOtherLabel = !side && (hasNoteLabel || hasLabel(entity, ...TRAVEL_ROLES));
    const features = { ...entity.features, hasOtherLabel };
    return { ...entity, features, side: entity.isRangeEnd && side === 'start' ? undefined : side };
  });
}

/** Compares a leg's days with its times, or its times with its days. "12 Mar, 21:30" joins the two. */
export function compareWithAnchors(
  pair: Pair<ScheduleEntity>,
  anchors: Pair<ScheduleEntity>,
): Features {
  const joins = SIDES.flatMap((side) => {
    const [phrase, anchor] = [pair[side]?.phrase, anchors[side] ?? anchors.start];
    return phrase?.date && phrase.time ? phrase === anchor?.phrase : [];
  });
  return {
    joinedCount: joins.filter((isOwn) => isOwn).length,
    otherJoinedCount: joins.filter((isOwn) => !isOwn).length,
    isOnAnchorRow: pair.start && anchors.start && getRowOffset(pair.start, anchors.start) === 0,
  };
}
