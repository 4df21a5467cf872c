import { countDaysBetween } from '@/domain/time/date-value';
import { hasLabel } from '@/extraction/entities/labels';
import type { Selection } from '@/extraction/extractors/trip/choice';
import { findContext } from '@/extraction/extractors/trip/context';
import {
  isSameLocation,
  isWrittenRoute,
  type LocationEntity,
} from '@/extraction/extractors/trip/locations';
import {
  compareEntities,
  getRowOffset,
  isSameColumn,
  listOnRow,
  listPairs,
  measureDistance,
  measureSize,
} from '@/extraction/extractors/trip/position';
import {
  MAX_CLOCK_ROW_INDEX,
  type ScheduleEntity,
} from '@/extraction/extractors/trip/schedule-entities';
import type { TripDocument } from '@/extraction/extractors/trip/trip-document';
import { isCentered } from '@/extraction/layout/box';
import { parseMinutes } from '@/extraction/parsers/dates/clock-time';
import { isNamedForm } from '@/extraction/parsers/dates/date-phrase';
import { getTextBefore } from '@/extraction/parsers/dates/date-token';
import { scoreFeatures, type Candidate } from '@/extraction/ranking/rank-candidates';
import weights from '@/extraction/weights/trip/times.generated.json';

/** A leg's departure and arrival. Either can be missing. */
export interface TimePair extends Candidate<keyof typeof PRIORS> {
  start?: ScheduleEntity;
  end?: ScheduleEntity;
}

const PRIORS = {
  isOneTime: -3.5,
  labelCount: 2,
  hasWrongLabel: -5,
  hasUnknownLabel: -3,
  size: 1,
  locationDistance: -0.7,
  routeDistance: -1,
  flightDistance: -0.5,
  isSameRow: 1.5,
  splitsRow: -2,
  sizeDifference: -2,
  skippedCount: -1.5,
  hasOneDate: -1.5,
  spansDays: -7,
  isTooShort: -4,
};
export const TIMES_DECISION = {
  name: 'trip/times',
  fieldName: 'departAt|arriveAt',
  priors: PRIORS,
  weights,
};

const MAX_DELAY_MINUTES = 120;
const MIN_LEG_MINUTES = 10;
const MAX_PAIR_DISTANCE = 4;
/** How far under the best pair's score another can be: without and with other evidence for its leg. */
const MAX_SCORE_GAP = { alone: 3, supported: 8 };
const LEG_ROLES = ['departure', 'arrival', 'return'];

/** A coach has a pick-up and a drop-off. */
const COACH_ROLES = ['checkIn', 'checkOut'];

/** Each rule is true when `times[index]`, which has no label, belongs to no leg. */
type ExclusionRule = (document: TripDocument, times: ScheduleEntity[], index: number) => boolean;

/** "2:10pm (14:10)" is one time, and a pass can repeat its boarding time. */
const isRepetition: ExclusionRule = (document, times, index) => {
  const { value, paragraph } = times[index];
  const isBracketed = /[(/] ?$/.test(getTextBefore(paragraph.text, times[index]));
  const others = isBracketed
    ? times.slice(0, index)
    : document.times.filter(({ role }) => role === 'boarding');
  return others.some((other) => other.value === value);
};

/** "Be there by 21:30", "Cancel before 22:00". */
const isDeadline: ExclusionRule = (document, times, index) =>
  findContext(document, times[index], 1).includes('limit');

/** A clock over the content, or the time at which a message was sent or a pass was saved. */
const isTimestamp: ExclusionRule = ({ flights, locations, days, dateContext }, times, index) => {
  const [time, { date }] = [times[index], times[index].phrase];
  if (index > 0 || listOnRow(times, time).length > 1) return false;
  const isWholeLine = time.phrase.text === time.line.text;
  if (
    isWholeLine &&
    isNamedForm(time.phrase.dateForm) &&
    isCentered(time.line) &&
    time.line.rowIndex <= MAX_CLOCK_ROW_INDEX
  )
    return true;
  if (date !== null && times.length === 1) {
    return days.some(
      (day) => day.value !== date && day.label && listOnRow(flights, day).length > 0,
    );
  }
  const isOverRoute = locations.every(
    (end) => !end.airports[0]?.isMajor || getRowOffset(end, time) > 1,
  );
  const isFirstRow = time.line.rowIndex === 0 && date === null && isWholeLine;
  return (
    isOverRoute &&
    (isFirstRow ||
      (time.value === dateContext.referenceTime && time.line.rowIndex <= MAX_CLOCK_ROW_INDEX))
  );
};

/** "02:05" between two airport codes, or between "10:15" and "12:20" in any two zones. */
const isDuration: ExclusionRule = ({ airports, flightNumbers }, times, index) => {
  const time = times[index];
  if (time.phrase.date !== null || /m$/i.test(time.text) || times.length < 3) return false;
  const sides = listOnRow(airports, time).map((code) => Math.sign(compareEntities(code, time)));
  const rowTimeCount = listOnRow(times, time).length;
  if (sides.join() === '-1,1' && rowTimeCount === 1) return true;
  if (rowTimeCount === 2 || times.some(({ isRangeEnd }) => isRangeEnd)) return false;
  if (index % 3 !== 1 || times.length !== 3 * Math.max(1, flightNumbers.length)) return false;
  const [start, duration, end] = times.slice(index - 1).map(({ value }) => parseMinutes(value));
  return (start + duration - end) % 60 === 0;
};

/** A list of calling points has one time and a new location on each row, while a change repeats its station. */
const isIntermediateStop: ExclusionRule = ({ locations, flightNumbers }, times, index) => {
  const stops = times.flatMap((time) => listOnRow(locations, time).slice(0, 1));
  const findStopIndex = (location: LocationEntity): number =>
    stops.findIndex((stop) => isSameLocation(stop, location));
  const isStopList =
    stops.length === times.length &&
    stops.every((stop, stopIndex) => findStopIndex(stop) === stopIndex);
  if (times.length < 3 || flightNumbers.length > 1 || !isStopList) return false;
  // A heading such as "York to Durham" selects a part of the list.
  const endIndexes = listPairs(locations, 1)
    .filter(([origin, destination]) => isWrittenRoute(origin, destination))
    .map((route) => route.map(findStopIndex))
    .find(([originIndex, destinationIndex]) => originIndex >= 0 && originIndex < destinationIndex);
  return !(endIndexes ?? [0, times.length - 1]).includes(index);
};

function listLegTimes(document: TripDocument): ScheduleEntity[] {
  const times = document.times.filter(
    ({ role }) =>
      !role ||
      LEG_ROLES.includes(role) ||
      (document.mode === 'coach' && COACH_ROLES.includes(role)),
  );
  const contexts = times.map(({ phrase }) => findContext(document, phrase, 3));
  const [revised, timetable, former] = ['revised', 'timetable', 'former'].map((category) =>
    times.filter((_, index) => contexts[index].includes(category)),
  );
  // A status page prints the timetable's times as well as the revised ones.
  const replaced = [...former, ...(revised.length >= timetable.length ? timetable : [])];
  return [isRepetition, isDeadline, isTimestamp, isDuration, isIntermediateStop].reduce(
    (remaining, isExcluded) =>
      remaining.filter(({ role }, index) => role || !isExcluded(document, remaining, index)),
    times.filter((time) => !replaced.includes(time) || revised.includes(time) || time.isRangeEnd),
  );
}

function computePairFeatures(
  times: ScheduleEntity[],
  start: ScheduleEntity,
  end: ScheduleEntity,
): TimePair['features'] {
  const [startDate, endDate] = [start.phrase.date, end.phrase.date];
  const minutes = parseMinutes(end.value) - parseMinutes(start.value);
  const rowDistance = Math.abs(getRowOffset(end, start));
  return {
    isSameRow: rowDistance === 0 && !end.isRangeEnd,
    splitsRow:
      listOnRow(times, start).indexOf(start) % 2 === 1 ||
      (rowDistance > 0 && listOnRow(times, end).length > 1),
    sizeDifference: Math.abs(measureSize(start) - measureSize(end)),
    skippedCount: times.indexOf(end) - times.indexOf(start) - 1,
    // A live time is printed under or beside the timetable's.
    isTooShort:
      isSameColumn(start, end) &&
      end.text === end.line.text &&
      rowDistance <= 2 &&
      minutes > -MAX_DELAY_MINUTES &&
      minutes < MIN_LEG_MINUTES,
    hasOneDate: !startDate !== !endDate && start.paragraph !== end.paragraph,
    spansDays:
      !end.role &&
      rowDistance > 0 &&
      !!startDate &&
      !!endDate &&
      Math.abs(countDaysBetween(startDate, endDate) - 1) > 2,
  };
}

export function listEnds(pair: Pick<TimePair, 'start' | 'end'> | null): ScheduleEntity[] {
  return [pair?.start ?? [], pair?.end ?? []].flat();
}

/** Returns the distance within which `times` have two different locations. */
function measureRouteDistance(locations: LocationEntity[], times: ScheduleEntity[]): number {
  const distances = locations.map((location) => measureDistance(location, times));
  const nearest = locations[distances.indexOf(Math.min(...distances))];
  const others = distances.filter((_, index) => !isSameLocation(locations[index], nearest));
  return others.length > 0 ? Math.min(...others) : 0;
}

function listCandidates({ flights, locations }: TripDocument, times: ScheduleEntity[]): TimePair[] {
  const certainFlights = flights.filter(({ isCertain }) => isCertain);
  const tripParagraphs = [...flights, ...locations].map(({ paragraph }) => paragraph);
  const hasUnknownLabel = ({ role, phrase, paragraph }: ScheduleEntity): boolean =>
    !(role || hasLabel(phrase, 'start') || tripParagraphs.includes(paragraph)) &&
    /[a-z]{3}\W*$/i.test(getTextBefore(paragraph.text, phrase));
  const pairs = [
    ...listPairs(times, MAX_PAIR_DISTANCE),
    ...times.map((time) => (time.role === 'arrival' ? [undefined, time] : [time])),
  ];
  return pairs.map(([start, end]) => {
    const ends = listEnds({ start, end });

    const getMean = (measure: (time: ScheduleEntity) => number): number =>
      ends.reduce((sum, time) => sum + measure(time), 0) / ends.length;
    const features = {
      ...(start && end ? computePairFeatures(times, start, end) : { isOneTime: true }),
      labelCount: Number(start?.role === 'departure') + Number(end?.role === 'arrival'),
      hasWrongLabel: start?.role === 'arrival' || (end?.role === 'departure' && !end.isRangeEnd),
      hasUnknownLabel: ends.some(hasUnknownLabel),
      size: getMean(measureSize),
      locationDistance: getMean((time) => measureDistance(time, locations)),
      routeDistance: measureRouteDistance(locations, ends),
      flightDistance: getMean((time) => measureDistance(time, certainFlights)),
    };
    return { value: `${start?.value ?? ''}|${end?.value ?? ''}`, features, start, end };
  });
}

function scorePair({ features }: TimePair): number {
  return scoreFeatures(TIMES_DECISION, features);
}

/** Returns the pairs that do not overlap in `times` and have the highest total score for each time. */
function findBestPairs(times: ScheduleEntity[], candidates: TimePair[]): TimePair[] {
  const minScore = Math.max(...candidates.map(scorePair)) - MAX_SCORE_GAP.supported;
  // best[count] is the best selection among the first `count` times.
  const best = [{ total: 0, pairs: [] as TimePair[] }];
  for (const [index, time] of times.entries()) {
    best.push(best[index]);
    for (const pair of candidates.filter(({ start, end }) => (end ?? start) === time)) {
      const ends = listEnds(pair);
      const earlier = best[times.indexOf(ends[0])];
      const total = earlier.total + ends.length * (scorePair(pair) - minScore);
      if (total > best[index + 1].total)
        best[index + 1] = { total, pairs: [...earlier.pairs, pair] };
    }
  }
  return best[times.length].pairs;
}

/** Returns the departure and arrival times of each leg, in reading order. */
export function selectLegTimes(document: TripDocument): Selection<TimePair>[] {
  const times = listLegTimes(document);
  const candidates = listCandidates(document, times);
  const pairs = findBestPairs(times, candidates);
  const ranked = [...pairs].sort((first, second) => scorePair(second) - scorePair(first));
  const isShared = (pair: TimePair, name: 'start' | 'end'): boolean =>
    pairs.some(
      (other) =>
        other.end && other.value !== pair.value && other[name]?.value === pair[name]?.value,
    );
  const supportedPairs = pairs.filter(
    (pair) =>
      (scorePair(ranked[0]) - scorePair(pair) < MAX_SCORE_GAP.alone &&
        (pair.end || pair.start?.role === ranked[0].start?.role)) ||
      ranked.indexOf(pair) < document.flightNumbers.length,
  );
  // The summary of a journey has the departure of one leg and the arrival of another.
  const legs = supportedPairs.filter((pair) => !(isShared(pair, 'start') && isShared(pair, 'end')));
  return legs.map((selected, index) => {
    const takenTimes = supportedPairs.filter((pair) => pair !== selected).flatMap(listEnds);
    const available = candidates.filter(
      (pair) => !listEnds(pair).some((time) => takenTimes.includes(time)),
    );
    if (index === 0) document.onDecision?.(TIMES_DECISION, available);
    return { decision: TIMES_DECISION, selected, candidates: available };
  });
}
