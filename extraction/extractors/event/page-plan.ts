import { countDaysBetween, getWeekday } from '@/domain/time/date-value';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import { resolvePeriod } from '@/extraction/extractors/event/event-period';
import { EMPTY_PLAN, type EventPlan } from '@/extraction/extractors/event/event-plan';
import { findEventWords } from '@/extraction/extractors/event/event-words';
import { listCandidateTimes } from '@/extraction/extractors/event/meridiem';
import { getDistance, getVerticalGap } from '@/extraction/layout/box';
import { findLineAbove, findLineBefore } from '@/extraction/layout/neighbors';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { isDistantGuess } from '@/extraction/parsers/dates/calendar';
import { isCalendarForm, type DateContext } from '@/extraction/parsers/dates/date-phrase';
import {
  NONE_CANDIDATE,
  rankCandidates,
  type Candidate,
  type Ranking,
} from '@/extraction/ranking/rank-candidates';
import dayWeights from '@/extraction/weights/event/day.generated.json';
import endWeights from '@/extraction/weights/event/end.generated.json';
import timeWeights from '@/extraction/weights/event/time.generated.json';

/** In units of the image width. */
const MAX_NEIGHBOR_DISTANCE = 0.08;
/** The times beside such a range are opening hours. */
const MIN_LONG_RUN_DAYS = 14;
/** Each candidate's am or pm can need a search of the whole text, so a long page has limits. */
const MAX_CANDIDATE_COUNT = { times: 30, ends: 8 };
const MIN_COMPETING_PROBABILITY = 0.2;
const COUNTDOWN = /^(?:with)?in\b|later$|from now$/i;

const DAY_DECISION = {
  name: 'event/day',
  fieldName: 'start',
  weights: dayWeights,
  priors: {
    hasMonthName: 3.5,
    isNumeric: 3,
    isDayOfMonth: 1.5,
    hasConfirmedWeekday: 1,
    hasTime: 1.5,
    isNearTime: 1,
    isRange: 1.5,
    isPast: -3.5,
    isDistant: -2,
    hasStartLabel: 1.5,
    hasEndLabel: -3,
    hasUnrelatedLabel: -5,
    hasEntryLabel: -1.5,
    isCountdown: -3,
    hasOtherLabel: -3,
    isTimestamp: -2.5,
    isTodayAlone: -1,
    size: 1.2,
    isFirst: 0.7,
  },
};
const TIME_DECISION = {
  name: 'event/time',
  fieldName: 'start',
  weights: timeWeights,
  priors: {
    isNone: -3.5,
    isNoneForLongRun: 3,
    isInDayPhrase: 2,
    distanceFromDay: -2.5,
    isAboveDay: -0.7,
    hasStartLabel: 2,
    hasEntryLabel: -3,
    hasEndLabel: -5,
    hasUnrelatedLabel: -6,
    isRange: 1,
    isBareNumber: -2,
    isOddMinute: -1.5,
    isBeforeDawn: -1.5,
    isDefaultTime: -5,

    isMeridiemMissing: -0.7,
    size: 1,
    isFirst: 1.2,
  },
};
const END_DECISION = {
  name: 'event/end',
  fieldName: 'end',
  weights: endWeights,
  priors: {
    isNone: 3,
    hasEndLabel: 5,
    followsRangeSeparator: 4,
    isNextPhrase: 1,
    isBesideStart: 3,
    repeatsStartDay: 3,
    isInCalendarEntry: 3,
    hasOtherLabel: -4,
    distanceFromStart: -2,
  },
};

type MentionRanking = Ranking<Candidate & { mention: DateMention | null }>;

function isPastMention(
  mention: DateMention,
  { referenceDate, referenceTime }: DateContext,
): boolean {
  const lastTime = mention.isMeridiemMissing ? null : (mention.endTime ?? mention.time);
  return (
    `${mention.endDate ?? mention.date} ${lastTime ?? '24:00'}` <
    `${referenceDate} ${referenceTime}`
  );
}

function isOddMinute({ time }: DateMention): boolean {
  return /[^059]$/.test(time ?? '');
}

/** True for "Kit collection: 4 May". The label of a start is a common one. */
function hasOtherLabel({ role, textBefore }: DateMention): boolean {
  return role === 'unknown' && /[a-z] ?: ?$/i.test(textBefore);
}

function measureSize({ line }: DateMention): number {
  return Math.max(-1, Math.min(1, Math.log(line.relativeHeight)));
}

function rankDays(document: ScreenDocument, mentions: DateMention[]): MentionRanking {
  const times = mentions.filter(({ date, time }) => date === null && time !== null);
  const candidates = mentions
    .filter(({ date }) => date !== null)
    .map((mention, index) => ({
      mention,
      value: mention.date,
      features: {
        hasMonthName: mention.dateForm === 'monthName',
        isNumeric: mention.dateForm === 'numeric',
        isDayOfMonth: mention.dateForm === 'dayOfMonth',
        hasConfirmedWeekday: mention.isWeekdayConfirmed,
        hasTime: mention.time !== null,
        isNearTime:
          mention.time === null &&
          times.some(({ line }) => getDistance(line, mention.paragraph) < MAX_NEIGHBOR_DISTANCE),
        isRange: mention.endDate !== null && isCalendarForm(mention.dateForm),
        isPast: isPastMention(mention, document.dateContext),
        isDistant: isDistantGuess(mention, document.dateContext),
        hasStartLabel: mention.role === 'start',
        hasEndLabel: mention.role === 'end',
        hasUnrelatedLabel: mention.role === 'unrelated',
        hasEntryLabel: mention.role === 'entry',
        isCountdown: COUNTDOWN.test(mention.text),
        hasOtherLabel: hasOtherLabel(mention),
        isTimestamp: isOddMinute(mention) || mention.line.interfaceRole !== undefined,
        isTodayAlone: mention.date === document.dateContext.referenceDate && mention.time === null,
        size: measureSize(mention),
        isFirst: index === 0,
      },
    }));
  return rankCandidates(document, DAY_DECISION, candidates);
}

/** "Tuesday, 4pm" with "14 December" is that day's time, not the upcoming Tuesday's. */
function canBeOnDay({ date, dateForm, line }: DateMention, day: DateMention): boolean {
  if (date === null || date === day.date) return true;
  if (dateForm !== 'weekday' || day.date === null) return false;
  const isAdjacent =
    day.endDate === null && getDistance(line, day.paragraph) < MAX_NEIGHBOR_DISTANCE;
  return isAdjacent || getWeekday(date) === getWeekday(day.date);
}

function rankTimes(
  document: ScreenDocument,
  mentions: DateMention[],
  day: DateMention | null,
): MentionRanking {
  const candidates = mentions
    .filter((mention) => mention.time !== null && (day === null || canBeOnDay(mention, day)))
    .slice(0, MAX_CANDIDATE_COUNT.times)
    .map((mention, index) => ({
      mention,
      value: listCandidateTimes(mention, { ...EMPTY_PLAN, day, time: mention }, document)[0],
      features: {
        isInDayPhrase: mention.date === day?.date,
        distanceFromDay: day ? Math.min(1, getDistance(mention.line, day.paragraph)) : 0,
        isAboveDay: day !== null && mention.line.bottom < day.paragraph.top,
        hasStartLabel: mention.role === 'start',
        hasEntryLabel: mention.role === 'entry',
        hasEndLabel: mention.role === 'end',
        hasUnrelatedLabel: mention.role === 'unrelated' && mention !== day,
        isRange: mention.endTime !== null,
        isBareNumber: /^(?:\d+|[a-z]+)$/i.test(mention.text) && mention.isMeridiemMissing,
        isOddMinute: isOddMinute(mention),
        isBeforeDawn: !mention.isMeridiemMissing && (mention.time ?? '') < '05:00',
        isDefaultTime: mention.text.includes('00:00:00'),

        isMeridiemMissing: mention.isMeridiemMissing,
        size: measureSize(mention),
        isFirst: index === 0,
      },
    }));
  const dayCount = day?.date && day.endDate ? countDaysBetween(day.date, day.endDate) : 0;
  const features = { isNone: true, isNoneForLongRun: dayCount >= MIN_LONG_RUN_DAYS };
  return rankCandidates(document, TIME_DECISION, [
    ...candidates,
    { mention: null, value: null, features },
  ]);
}

/** Gives a day the time that is printed in a cell beside or under it. */
function attachTime(day: DateMention, mentions: DateMention[]): DateMention {
  const time = mentions.find(
    ({ date, line }) =>
      date === null &&
      line.index >= day.line.index &&
      (line.rowIndex === day.line.rowIndex || getDistance(line, day.line) < MAX_NEIGHBOR_DISTANCE),
  );
  return day.time !== null || !time
    ? day
    : { ...day, time: time.time, isMeridiemMissing: time.isMeridiemMissing };
}

/** Ranks the ends that are printed apart from the start: "Ends 11pm", or a calendar entry's second row. */
function rankEnds(
  document: ScreenDocument,
  mentions: DateMention[],
  plan: EventPlan,
): MentionRanking {
  const start = plan.time ?? plan.day;

  const firstIndex = mentions.findIndex((mention) => mention === plan.day || mention === plan.time);
  const laterMentions = mentions
    .slice(firstIndex)
    .filter((mention) => mention !== plan.day && mention !== plan.time);
  const isCalendarEntry =
    laterMentions.filter(({ date }) => date !== null).length === 1 &&
    findEventWords(...document.paragraphs).has('calendarEntry');
  const candidates = laterMentions
    .slice(0, MAX_CANDIDATE_COUNT.ends)
    .flatMap((printedMention, index) => {
      const mention = attachTime(printedMention, laterMentions);
      const { end } = resolvePeriod({ ...plan, end: mention }, document);
      if (start === null || end === null) return [];
      const { role, line, paragraph, textBefore, date } = mention;
      const isAlone = !/\w{3}/.test(textBefore);
      const rangeStart = (date === null ? null : plan.day) ?? start;
      const gap = `${rangeStart.paragraph.text.slice(rangeStart.endIndex)}  ${paragraph.text.slice(0, mention.index)}`;
      const features = {
        hasEndLabel: role === 'end',
        followsRangeSeparator:
          /^ *(?:-|to:?) *(?:\S )?$/i.test(gap) ||
          [findLineBefore, findLineAbove].some((findLine) =>
            /^to:?$/i.test(findLine(document, line)?.text ?? ''),
          ),
        isNextPhrase: index === 0,
        isBesideStart: isAlone && rangeStart.paragraph.lines.at(-1)?.rowIndex === line.rowIndex,
        repeatsStartDay: isAlone && date === plan.day?.date,
        isInCalendarEntry: isAlone && index === 0 && isCalendarEntry,
        hasOtherLabel: role === 'unrelated' || role === 'entry' || start.role === 'entry',
        distanceFromStart: Math.min(1, Math.max(0, getVerticalGap(line, start.line))),
      };
      return { mention, value: end, features };
    });
  return rankCandidates(document, END_DECISION, [
    ...candidates,
    { ...NONE_CANDIDATE, mention: null },
  ]);
}

/** Chooses the day of a ticket, email, poster or listing, then its time, then its end. */
export function findPagePlan(document: ScreenDocument, mentions: DateMention[]): EventPlan {
  const days = rankDays(document, mentions);
  const day = days.best?.mention ?? null;
  const times = rankTimes(document, mentions, day);
  const start = times.best?.mention ?? null;
  const range = mentions.find(
    (mention) =>
      mention.time === start?.time && mention.endTime !== null && mention.role !== 'unrelated',
  );
  const plan = { ...EMPTY_PLAN, day, time: start?.endTime ? start : (range ?? start) };
  const isRange = Boolean(day?.endDate ?? plan.time?.endTime);
  const end = isRange ? null : (rankEnds(document, mentions, plan).best?.mention ?? null);
  const isTimeList =
    times.candidates.filter(({ mention }) => mention?.role === 'unknown' && mention.date === null)
      .length > 1 && !plan.time?.endTime;
  const competingMentions = [days, times]
    .flatMap((ranking) =>
      ranking.candidates
        .slice(1, 2)
        .filter(
          ({ probability }) =>
            probability > MIN_COMPETING_PROBABILITY || (ranking === times && isTimeList),
        ),
    )
    .flatMap(({ mention }) => mention ?? [])
    .filter(({ line }) => line.rowIndex !== end?.line.rowIndex);
  return { ...plan, end, competingMentions };
}
