import {
  addDays,
  countDaysBetween,
  getEndTimestamp,
  getStartTimestamp,
} from '@/domain/time/date-value';
import {
  choosePart,
  chooseValue,
  combineDayAndTime,
  type Choice,
  type Selection,
  type TripChoices,
} from '@/extraction/extractors/trip/choice';
import {
  getRowOffset,
  isSameColumn,
  listOnRow,
  listPairs,
  measureDistance,
} from '@/extraction/extractors/trip/position';
import {
  addAlternativeDates,
  isSameValue,
  type ScheduleEntity,
  type ScheduleRole,
} from '@/extraction/extractors/trip/schedule-entities';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';
import { isNamedForm } from '@/extraction/parsers/dates/date-phrase';
import {
  NONE_CANDIDATE,
  rankCandidates,
  type Candidate,
} from '@/extraction/ranking/rank-candidates';
import dayWeights from '@/extraction/weights/trip/stay-days.generated.json';
import timeWeights from '@/extraction/weights/trip/stay-time.generated.json';

type StayEnd = 'start' | 'end';
export type StayDays = Candidate & Partial<Record<StayEnd, ScheduleEntity>>;

const DAYS_DECISION = {
  name: 'trip/stay-days',
  fieldName: 'departAt|arriveAt',
  weights: dayWeights,
  priors: {
    isOneDay: -5,
    isRange: 1.5,
    isSameRow: 1.5,
    rowDistance: -0.7,
    labelCount: 2,
    wrongLabelCount: -3,
    isPast: -1.5,
  },
};
const TIME_DECISION = {
  name: 'trip/stay-time',
  fieldName: 'departAt',
  weights: timeWeights,
  priors: {
    isNone: 0.5,
    isWithDay: 4,
    isWithOtherDay: -3,
    hasLabel: 4,
    hasWrongLabel: -4,
    isUnderDay: 2.5,
    isInnerRangeEnd: -3,
  },
};

const MAX_PAIR_DISTANCE = 4;
/** In a list of bookings, each stay has at least this share of the best one's probability. */
const MIN_PROBABILITY_SHARE = 0.1;
const NIGHT_COUNT = /\b(\d\d?)[ -](?:nights?|n[äa]chte?n?|nuits?|noches?|nott[ei]|noites?)\b/i;
/** A guest arrives at the start of a stay, and departs at its end. */
const ROLES_BY_END = { start: ['checkIn', 'arrival'], end: ['checkOut', 'departure', 'return'] };

function isRoleOf(end: StayEnd, role?: ScheduleRole): boolean {
  return role !== undefined && ROLES_BY_END[end].includes(role);
}

function createCandidate(
  { dateContext }: TripDocument,
  start: ScheduleEntity,
  end?: ScheduleEntity,
): StayDays {
  const labelCount = Number(isRoleOf('start', start.role)) + Number(isRoleOf('end', end?.role));
  const labelledDays = [start, end].filter((day) => day?.role && !day.isRangeEnd);
  const features = {
    isOneDay: !end,
    isRange: start.phrase === end?.phrase,
    isSameRow: end && getRowOffset(start, end) === 0,
    rowDistance: end && measureDistance(start, [end]),
    labelCount,
    wrongLabelCount: Math.max(0, labelledDays.length - labelCount),
    isPast: start.value < dateContext.referenceDate,
  };
  return { value: `${start.value}|${end?.value ?? ''}`, features, start, end };
}

/** Selects the first and last day of each stay. Without any day, the one selection is empty. */
export function selectStayDays(document: TripDocument): Selection<StayDays>[] {
  // "Friday" counts only when no calendar date is printed.
  const calendarDays = document.days.filter(
    ({ phrase, role }) => !isNamedForm(phrase.dateForm) && role !== 'unrelated',
  );
  const days = calendarDays.length > 0 ? calendarDays : document.days;
  const minDayCount = document.mode === 'car' ? 0 : 1;
  const candidates = [...listPairs(days, MAX_PAIR_DISTANCE), ...days.map((day) => [day])]
    .filter(([start, end]) => !end || countDaysBetween(start.value, end.value) >= minDayCount)
    .map(([start, end]) => createCandidate(document, start, end));
  const [best, ...others] = rankCandidates(document, DAYS_DECISION, candidates).candidates;
  const isBefore = ({ end }: StayDays, { start }: StayDays): boolean =>
    !!end && !!start && end.value <= start.value;
  const stays = [best ?? null];
  for (const stay of others.filter(
    ({ probability }) => probability >= MIN_PROBABILITY_SHARE * best.probability,
  )) {
    const isLabelled = stay.features.isRange || stay.features.labelCount === 2;
    if (
      isLabelled &&
      !stay.features.isPast &&
      stays.every((other) => isBefore(stay, other) || isBefore(other, stay))
    )
      stays.push(stay);
  }
  return stays.map((selected) => ({
    decision: DAYS_DECISION,
    selected,
    candidates: stays.length > 1 ? [selected] : candidates,
  }));
}

function chooseTime(document: TripDocument, end: StayEnd, day?: ScheduleEntity): Choice {
  const candidates = document.times.map((time) => {
    const { phrase, role, isRangeEnd } = time;
    const rowTimes = listOnRow(document.times, time).filter((other) => !other.isRangeEnd);
    const rowOffset = day ? getRowOffset(time, day) : Infinity;
    const isWithDay = day && (phrase.endDate ? isSameValue(day, time) : phrase === day.phrase);
    const isInColumn =
      rowTimes.length === 2
        ? rowTimes[Number(end === 'end')].phrase === phrase
        : rowOffset === 0 || (day && isSameColumn(time, day));
    const features = {
      isWithDay,
      isWithOtherDay: !isWithDay && phrase.date !== null && phrase.date !== day?.value,
      hasLabel: isRoleOf(end, role),
      hasWrongLabel: role && !isRoleOf(end, role) && !isWithDay,
      isUnderDay: isInColumn && rowOffset >= 0 && rowOffset <= 2,
      // Check-in "14:00 - 22:00" starts the stay at 14:00, and check-out "07:00 - 11:00" ends it at 11:00.
      isInnerRangeEnd: phrase.endTime !== null && isRangeEnd === (end === 'start'),
    };
    return { value: time.value, features };
  });
  return chooseValue(end === 'start' ? document : {}, TIME_DECISION, [
    ...candidates,
    NONE_CANDIDATE,
  ]);
}

export function chooseStayDates(
  document: TripDocument,
  stay: Selection<StayDays>,
  timeZones: Record<StayEnd, string>,
): TripChoices {
  const nightCount = Number(NIGHT_COUNT.exec(document.text)?.[1] ?? 0);
  const { start: firstDay } = stay.selected ?? {};
  const isHourlyHire = document.mode === 'car' && !!firstDay?.phrase.endTime && !firstDay.role;
  const [departAt, arriveAt] = (['start', 'end'] as const).map((end) => {
    const day = stay.selected?.[end] ?? (isHourlyHire ? firstDay : undefined);
    const date = choosePart(stay, (days) => days[end]?.value);
    if (firstDay && (nightCount || isHourlyHire))
      date.value ??= addDays(firstDay.value, nightCount);
    return combineDayAndTime(
      addAlternativeDates(document, date),
      chooseTime(document, end, day),
      timeZones[end],
    );
  });
  const isReversed =
    departAt.value &&
    arriveAt.value &&
    getStartTimestamp(departAt.value) >= getEndTimestamp(arriveAt.value);
  return isReversed ? { departAt } : { departAt, arriveAt };
}
