import { composePattern, createGlobalPattern, findMatches } from '@/domain/pattern';
import { addDays } from '@/domain/time/date-value';
import {
  collectEntities,
  createEntity,
  isOverlapping,
  type Entity,
} from '@/extraction/entities/entity';
import type { DateEntity } from '@/extraction/entities/find-entities';
import { hasDirectLabel } from '@/extraction/entities/labels';
import type { Choice } from '@/extraction/extractors/trip/choice';
import {
  findColumnRoles,
  hasInlineLabel,
  type LabelEntity,
  type LabelledDocument,
} from '@/extraction/extractors/trip/context';
import {
  getRowOffset,
  isLeftColumn,
  listOnRow,
  sortEntities,
} from '@/extraction/extractors/trip/position';
import { findLineAbove } from '@/extraction/layout/neighbors';
import type { Paragraph, ScreenDocument } from '@/extraction/layout/screen-document';
import type { LabelRole } from '@/extraction/lexicon/labels';
import { CLOCK_TIME } from '@/extraction/parsers/dates/clock-time';
import { isNamedForm, type DatePhrase } from '@/extraction/parsers/dates/date-phrase';
import { getSpan, getTextAfter } from '@/extraction/parsers/dates/date-token';
import { parseDates } from '@/extraction/parsers/dates/parse-dates';
import { maskSpans } from '@/extraction/parsers/dates/token-mask';
import { repairClockDigits } from '@/extraction/parsers/digit-repair';

/** The label roles of each role that a day or a time can have. The first match decides. */
const LABELS_BY_ROLE = {
  boarding: ['boarding'],
  checkIn: ['checkIn'],
  checkOut: ['checkOut'],
  departure: ['departure'],
  arrival: ['arrival'],
  return: ['return'],
  unrelated: ['cutoff', 'travelTime', 'issueDate', 'record', 'expiry', 'deadline', 'openingHours'],
} satisfies Record<string, LabelRole[]>;

export type ScheduleRole = keyof typeof LABELS_BY_ROLE;

/** One day or one time. A phrase such as "12 Mar, 21:30 - 09:35" has several. */
export interface ScheduleEntity extends Entity {
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  phrase: DateEntity;
  isRangeEnd: boolean;
  /** The role that its own label gives. */
  role?: ScheduleRole;
}

export type Schedule = Record<'days' | 'times', ScheduleEntity[]>;

/** On a ticket a number alone is a count or a code, never an hour. */
const CLOCK = createGlobalPattern(
  composePattern`${CLOCK_TIME}|\d\d?(?:[.hu]\d\d(?!\.?\d)| uhr)|^\d{3,4}[ap]?\b(?![-/.])|noon|midnight`,
);
/** "2130", "21.30", "21h30" and "930P", which can also be a year, a price, a duration and a code. */
const TIME_WITHOUT_COLON =
  /\b(?<![$£€₹] ?|\d[:.,/]|\b\w{2,3}-)(?:(?:[01]\d|2[0-3])[.h]?[0-5]\d(?=h?\b)|(?:1[0-2]|[1-9])[0-5]\d[ap]\b)(?![:.,/]\d|-\d\d\b| ?(?:€|min|[ap]?m\b))/gi;
/** In a framed or cropped image, the clock of the status bar can be in these first rows. */
export const MAX_CLOCK_ROW_INDEX = 2;
const COMPACT_RANGE = /\b\d{4}-\d{4}\b/;
const COMPACT_DATE = /\b[0-3]\d[adfjmnos0]\w[a-z](?:\d\d)?\b/i;
const LABELLED_NUMBER = /\b(?:terminal|gate|seat|platform|coach|car|zone):? \d+\b(?![:./]\d)/gi;

/** Digits alone are a time before "H", after a label, or in a reservation system's "BA 178 12MAR JFKLHR 2130". */
function isTime(document: ScreenDocument, number: Entity, hasFlight: boolean): boolean {
  const [{ dates }, { text }] = [document, number.paragraph];
  const day = dates.find((phrase) => phrase.date && isOverlapping(phrase, number));
  if (day && (day.index === number.index || day.date?.startsWith(number.text))) return false;
  if (/\D/.test(number.text))
    return !dates.some(
      ({ text: date, line }) => line.rowIndex > MAX_CLOCK_ROW_INDEX && /\d:\d\d/.test(date),
    );
  if (/^(?:h|-\d{4} ?h(?:rs)?)\b/i.test(getTextAfter(text, number))) return true;
  const dateAbove = dates.find(
    ({ line, time }) => !time && line === findLineAbove(document, number.line),
  );
  const isLabelled = hasDirectLabel(
    number.label ? number : (dateAbove ?? number),
    'departure',
    'arrival',
    'boarding',
  );
  if (isLabelled && (number.label?.position === 'inline' || text === number.text)) return true;
  const isCompact = COMPACT_RANGE.test(text) || COMPACT_DATE.test(text.slice(0, number.index));
  return hasFlight && isCompact && !/\d:\d\d/.test(text);
}

/** Returns the dates and times of `paragraph`, read with the conventions of tickets. */
function readPhrases(
  document: ScreenDocument,
  paragraph: Paragraph,
  flights: Entity[],
): DatePhrase[] {
  const { text } = paragraph;
  const phrases = document.dates.filter((date) => date.paragraph === paragraph);
  if (!/\d/.test(text)) return phrases;
  const ownFlights = flights.filter((flight) => flight.paragraph === paragraph);
  const times = findMatches(maskSpans(text, ownFlights), TIME_WITHOUT_COLON)
    .map((match) => createEntity(document, paragraph, getSpan(match)))
    .filter((number) => isTime(document, number, ownFlights.length > 0))
    .flatMap((number) => {
      const clockText = number.text.replace(/[.h]?(\d\d[ap]?)$/i, ':$1');
      return parseDates(clockText, document.dateContext).map((time) => ({ ...time, ...number }));
    });
  // "QF 12 - 14 May" and "Terminal 2 - 10 Jun" are not ranges of days.
  const spans = [...ownFlights, ...times, ...findMatches(text, LABELLED_NUMBER).map(getSpan)];
  const maskedText = maskSpans(text, spans);
  const isMisread = phrases.some((phrase) => !maskedText.includes(phrase.text));
  return [...(isMisread ? parseDates(maskedText, document.dateContext) : phrases), ...times];
}

function listDays(phrase: DateEntity): ScheduleEntity[] {
  return [phrase.date, phrase.endDate].flatMap((value, index) =>
    value === null ? [] : { ...phrase, phrase, value, isRangeEnd: index === 1 },
  );
}

function listTimes(document: ScreenDocument, phrase: DateEntity): ScheduleEntity[] {
  const clocks = findMatches(repairClockDigits(phrase.text), CLOCK).map(getSpan);
  return [phrase.time, phrase.endTime].flatMap((value, index) => {
    const clock = clocks.at(-index);
    if (value === null || clock === undefined) return [];
    const span = { index: phrase.index + clock.index, endIndex: phrase.index + clock.endIndex };
    const entity = createEntity(document, phrase.paragraph, span);
    return { ...entity, phrase, value, isRangeEnd: index === 1 };
  });
}

/** Two columns can be out of line by a row, and the left one is still read first. */
function orderColumns(times: ScheduleEntity[]): ScheduleEntity[] {
  const orderedTimes: ScheduleEntity[] = [];
  for (const [index, time] of times.entries()) {
    const isLeft = index > 0 && isLeftColumn(time, times[index - 1]);
    orderedTimes.splice(index - Number(isLeft && listOnRow(times, time).length === 1), 0, time);
  }
  return orderedTimes;
}

function getRole(labelRoles: readonly LabelRole[] = []): ScheduleRole | undefined {
  const roles = Object.keys(LABELS_BY_ROLE) as ScheduleRole[];
  return roles.find((role) => LABELS_BY_ROLE[role].some((name) => labelRoles.includes(name)));
}

function addRoles(document: LabelledDocument, entities: ScheduleEntity[]): ScheduleEntity[] {
  const labels = document.labelEntities.filter(({ categories }) => getRole(categories));

  /** Pairs a row's values with a row of as many headings: "Boards Departs" with "9:10 9:50". */
  function findTableHeading(entity: ScheduleEntity): LabelEntity | undefined {
    const row = listOnRow(entities, entity);
    const last = labels.filter((term) => term.isHeading && getRowOffset(term, entity) < 0).at(-1);
    if (!last || row.length === 1 || listOnRow(labels, last).length !== row.length) return;
    const previous = entities[entities.indexOf(row[0]) - 1];
    const isHeadingUsed = row.length === 2 && previous && getRowOffset(previous, last) > 0;
    return isHeadingUsed ? undefined : listOnRow(labels, last)[row.indexOf(entity)];
  }

  function findRole(entity: ScheduleEntity): ScheduleRole | undefined {
    const { label, index, date } = entity.phrase;
    const role = getRole(label?.roles);
    const isNear = role !== 'unrelated' || label?.wordDistance === 0;
    if (role && isNear && hasInlineLabel(document, entity.phrase)) return role;
    // Beside a time alone, "Paid" is a badge.
    if (date === null && label?.roles.includes('record')) return;
    if (label?.position === 'below') return role;
    const columnRole = getRole(findColumnRoles(document, entity.phrase));
    return (
      getRole(findTableHeading(entity)?.categories) ??
      (columnRole === 'unrelated' && !label ? undefined : columnRole) ??
      (label?.position === 'before' || index === 0 ? role : undefined)
    );
  }

  return entities.map((entity) => ({ ...entity, role: findRole(entity) }));
}

export function findSchedule(document: LabelledDocument, flights: Entity[]): Schedule {
  const phrases = collectEntities(document, (paragraph) =>
    readPhrases(document, paragraph, flights),
  );
  const times = sortEntities(phrases.flatMap((phrase) => listTimes(document, phrase)));
  return {
    days: addRoles(document, sortEntities(phrases.flatMap(listDays))),
    times: addRoles(document, orderColumns(times)),
  };
}

/** True when `day` and `time` are printed as one value: "12 Mar, 21:30". */
export function isSameValue(day: ScheduleEntity, time: ScheduleEntity): boolean {
  return day.phrase === time.phrase && day.isRangeEnd === time.isRangeEnd;
}

/** Marks a printed day that has two interpretations, that is past, or that depends on an estimated capture time. */
export function addAlternativeDates(
  { days, input, dateContext }: ScreenDocument & Schedule,
  day: Choice,
): Choice {
  const phrases = days.map(({ phrase }) => phrase).filter(({ date }) => date === day.value);
  if (phrases.length === 0) return day;
  const isAmbiguous = phrases.every(({ alternativeDates }) => alternativeDates.length > 0);
  const isPast = (day.value ?? '') < addDays(dateContext.referenceDate, -1);
  const isRelative = phrases.every(({ dateForm }) => isNamedForm(dateForm));
  return {
    value: day.value,
    suggestions: [...(isAmbiguous ? phrases[0].alternativeDates : []), ...day.suggestions],
    isUncertain:
      day.isUncertain || isAmbiguous || isPast || (isRelative && !!input.isCaptureTimeEstimated),
    sourceText: phrases[0].text,
  };
}
