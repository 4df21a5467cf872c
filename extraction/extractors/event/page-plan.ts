import { getWeekday } from '@/domain/time/date-value';
import { findEnd } from '@/extraction/extractors/event/event-end';
import {
  countRangeDays,
  getPrefix,
  isPast,
  MIN_LONG_RUN_DAYS,
  type DateMention,
  type EventPlan,
  type RankedMention,
} from '@/extraction/extractors/event/event-plan';
import { listTimeInterpretations } from '@/extraction/extractors/event/meridiem';
import { getDistance } from '@/extraction/layout/box';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { getUpcomingWeekday, isDistantGuess } from '@/extraction/parsers/dates/calendar';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { rankCandidates, type Features } from '@/extraction/ranking/rank-candidates';
import dayWeights from '@/extraction/weights/event/day.generated.json';
import timeWeights from '@/extraction/weights/event/time.generated.json';

/** In units of the image width. */
const MAX_NEIGHBOR_DISTANCE = 0.08;
/** Each time's am or pm can need a search of the whole text. */
const MAX_TIME_COUNT = 30;

const SHARED_PRIORS = {
  hasStartLabel: 2,
  hasEntryLabel: -3,
  hasEndLabel: -4.5,
  hasUnrelatedLabel: -5.5,
  isTimestamp: -1.5,
  size: 1.2,
  isFirst: 1,
};
const DAY_DECISION = {
  name: 'event/day',
  fieldName: 'start',
  weights: dayWeights,
  priors: {
    ...SHARED_PRIORS,
    isCalendarDate: 3.3,
    isDayOfMonth: 1.5,
    hasConfirmedWeekday: 1,
    hasTime: 1.5,
    isNearTime: 1,
    isRange: 1.5,
    isPast: -3.5,
    isDistant: -2,
    hasOtherLabel: -3.5,
    isTodayAlone: -1,
  },
};
const TIME_DECISION = {
  name: 'event/time',
  fieldName: 'start',
  isCheck: true,
  weights: timeWeights,
  priors: {
    ...SHARED_PRIORS,
    isNone: -4.5,
    isNoneForLongRun: 3,
    isInDayPhrase: 2,
    distanceFromDay: -2.5,
    isAboveDay: -0.7,
    isRange: 1,
    isInPhoneZone: 4,
    isBareNumber: -2,
    isBeforeDawn: -1.5,
    isDefaultTime: -5,
    isMeridiemMissing: -0.7,
  },
};

function computeSharedFeatures(
  { role, line, time }: DateMention,
  index: number,
): Features<keyof typeof SHARED_PRIORS> {
  return {
    hasStartLabel: role === 'start',
    hasEntryLabel: role === 'entry',
    hasEndLabel: role === 'end',
    hasUnrelatedLabel: role === 'unrelated',
    isTimestamp: /[^059]$/.test(time ?? '') || line.interfaceRole !== undefined,
    size: Math.max(-1, Math.min(1, Math.log(line.relativeHeight))),
    isFirst: index === 0 && role !== 'entry',
  };
}

function isNeighbor({ line }: DateMention, { paragraph }: DateMention): boolean {
  return getDistance(line, paragraph) < MAX_NEIGHBOR_DISTANCE;
}

/** True for "Saturday" on a page whose `day` is a Saturday, or a range that includes one. */
function isWeekdayOf({ date, dateForm }: DateMention, day: DateMention): boolean {
  if (!date || !day.date || dateForm !== 'weekday' || day.dateForm === 'weekday') return false;
  return getUpcomingWeekday(day.date, getWeekday(date)) <= (day.endDate ?? day.date);
}

function rankDays(document: ScreenDocument, mentions: DateMention[]): RankedMention[] {
  const { dateContext } = document;
  const ownDays = mentions.filter((day) => day.role !== 'unrelated' && !isPast(day, dateContext));
  const candidates = mentions
    .filter((mention) => mention.date && !ownDays.some((day) => isWeekdayOf(mention, day)))
    .map((mention, index) => {
      const { date, dateForm, endDate, time } = mention;
      const features = {
        ...computeSharedFeatures(mention, index),
        isCalendarDate: isCalendarForm(dateForm),
        isDayOfMonth: dateForm === 'dayOfMonth',
        hasConfirmedWeekday: mention.isWeekdayConfirmed,
        hasTime: time !== null,
        isNearTime: !time && mentions.some((other) => !other.date && isNeighbor(other, mention)),
        isRange: endDate !== null && isCalendarForm(dateForm),
        isPast: isPast(mention, dateContext),
        isDistant: isDistantGuess(mention, dateContext),
        // "Kit collection: 4 May". The label of a start is a common one.
        hasOtherLabel: mention.role === 'unknown' && /[a-z] ?: ?$/i.test(getPrefix(mention)),
        isTodayAlone: date === dateContext.referenceDate && time === null,
      };
      return { mention, value: date, features };
    });
  return rankCandidates(document, DAY_DECISION, candidates).candidates;
}

/** "Tuesday, 4pm" with "14 December" is that day's time, not the upcoming Tuesday's. */
function canBeOnDay(mention: DateMention, day: DateMention | null): boolean {
  if (!mention.date || !day?.date || mention.date === day.date) return true;
  return isWeekdayOf(mention, day) || (mention.dateForm === 'weekday' && isNeighbor(mention, day));
}

function rankTimes(
  document: ScreenDocument,
  mentions: DateMention[],
  day: DateMention | null,
): RankedMention[] {
  const times = mentions
    .filter((item) => item.time && canBeOnDay(item, day))
    .slice(0, MAX_TIME_COUNT);
  const hasStartTime = times.some(({ role }) => role === 'start' || role === 'unknown');
  const candidates = times.map((mention, index) => {
    const { text, time, line, isMeridiemMissing } = mention;
    const features = {
      ...computeSharedFeatures(mention, index),
      hasEntryLabel: mention.role === 'entry' && hasStartTime,
      hasUnrelatedLabel: mention.role === 'unrelated' && mention !== day,
      isInDayPhrase: mention.date === day?.date,
      distanceFromDay: day ? Math.min(1, getDistance(line, day.paragraph)) : 0,
      isAboveDay: day !== null && line.bottom < day.paragraph.top,
      isRange: mention.endTime !== null,
      isInPhoneZone:
        mention.timeZone === document.input.timeZone &&
        times.some((other) => other.timeZone && other.timeZone !== mention.timeZone),
      isBareNumber:
        isMeridiemMissing && times[0].role !== 'entry' && /^(?:\d+|[a-z]+)$/i.test(text),
      isBeforeDawn: !isMeridiemMissing && (time ?? '') < '05:00',
      isDefaultTime: text.includes('00:00:00'),
      isMeridiemMissing,
    };
    // A page can print the start alone, and again with its end.
    const range = times.find(
      (other) => other.time === time && other.endTime && other.role !== 'unrelated',
    );
    const [value] = listTimeInterpretations({ source: 'page', day, time: mention }, document);
    return { mention: mention.endTime ? mention : (range ?? mention), value, features };
  });
  const features = { isNone: true, isNoneForLongRun: countRangeDays(day) >= MIN_LONG_RUN_DAYS };
  const none = { mention: null, value: null, features };
  return rankCandidates(document, TIME_DECISION, [...candidates, none]).candidates;
}

/** Chooses the day of a ticket, email, poster or listing, then its time, then its end. */
export function findPagePlan(document: ScreenDocument, mentions: DateMention[]): EventPlan {
  const days = rankDays(document, mentions);
  const day = days.at(0)?.mention ?? null;
  const times = rankTimes(document, mentions, day);
  const plan: EventPlan = { source: 'page', day, time: times[0].mention, end: null, days, times };
  const end = findEnd(document, mentions, plan);
  // The end is no alternative to the start.
  const removeEnd = (ranked: RankedMention[], part: 'date' | 'time'): RankedMention[] =>
    ranked.filter(
      ({ mention }, index) => index === 0 || !end?.[part] || mention?.[part] !== end[part],
    );
  return { ...plan, end, days: removeEnd(days, 'date'), times: removeEnd(times, 'time') };
}
