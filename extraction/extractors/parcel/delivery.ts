import { shiftDate, type DateValue } from '@/domain/time/date-value';
import { LAST_DAY_PRIORS, listLastDays, type LastDay } from '@/extraction/entities/last-days';
import { findTermContext, listCategories } from '@/extraction/entities/term-context';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { PARCEL_STATUS_WORDS } from '@/extraction/lexicon/parcel-words';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/parcel/expected-date.generated.json';

const WEEKDAY_ALONE = /^(?:mon|tues|wednes|thurs|fri|satur|sun)day(?:$| at)/i;
const ADDRESS_LABEL = /^delivered to:?$/i;

const priors = {
  ...LAST_DAY_PRIORS,
  isPast: -1.5,
  isTimeAlone: -3,
  isCounted: -5,
  isCountdown: 0,
  isOnlyUpcomingDate: 2.5,
  followsForecast: 4,
  followsOtherStatus: -3,
  isDayDelivered: 8,
  isImpliedToday: 2.5,
  isNone: 1.5,
};
const DECISION = { name: 'parcel/expected-date', fieldName: 'expectedDate', priors, weights };

type DeliveryCandidate = FieldCandidate<DateValue, keyof typeof priors>;
type ParcelStatus = 'inTransit' | 'outForDelivery' | 'delivered';

/** A statement decides. Without one, the first stage on the screen is the current one. */
function findStatus({ paragraphs }: ScreenDocument): ParcelStatus {
  const statuses = paragraphs
    .filter(({ text }) => !ADDRESS_LABEL.test(text))
    .map((paragraph) => listCategories([paragraph], PARCEL_STATUS_WORDS))
    .flatMap((items) =>
      items.includes('condition') ? items.slice(0, items.indexOf('condition')) : items,
    )
    .filter((status) => status !== 'unrelated');
  if (statuses.includes('delivered') || statuses[0] === 'deliveredStage') return 'delivered';
  const isOutForDelivery =
    statuses.includes('outForDelivery') || statuses[0] === 'outForDeliveryStage';
  return isOutForDelivery ? 'outForDelivery' : 'inTransit';
}

/** "Delivered Monday" is last Monday, while the date parser looks ahead. */
function moveWeekdayToPast(day: LastDay, referenceDate: string): LastDay {
  const isUpcomingWeekday = day.value.date > referenceDate && WEEKDAY_ALONE.test(day.entity.text);
  return isUpcomingWeekday ? { ...day, value: shiftDate(day.value, -7) } : day;
}

function createCandidate(document: ScreenDocument, day: LastDay): DeliveryCandidate {
  const { referenceDate, timeZone } = document.dateContext;
  const removeTime = ({ date }: DateValue): DateValue => ({ date, time: null, timeZone });
  const status = findTermContext(document, PARCEL_STATUS_WORDS, day.entity).before.at(-1);
  const followsDelivered = status === 'delivered' || status === 'deliveredStage';
  return {
    ...day,
    value: removeTime(day.value),
    alternatives: day.alternatives?.map(removeTime),
    features: {
      ...day.features,
      followsForecast: status === 'forecast' || status === 'outForDelivery',
      followsOtherStatus: status === 'earlierStage' || status === 'unrelated',
      isDayDelivered: followsDelivered && day.value.date <= referenceDate,
    },
  };
}

/** `ranking` holds the day on which the parcel is expected, or on which it was delivered. */
export function readDelivery(document: ScreenDocument): {
  ranking: Ranking<DeliveryCandidate>;
  isDelivered: boolean;
} {
  const { referenceDate: date, timeZone } = document.dateContext;
  const statedStatus = findStatus(document);
  const candidates = listLastDays(document)
    .map((day) => (statedStatus === 'delivered' ? moveWeekdayToPast(day, date) : day))
    .map((day) => createCandidate(document, day));
  // A thread of messages also holds the status of an earlier parcel.
  const isAwaited = candidates.some(
    ({ value, features }) => features.followsForecast && value && value.date > date,
  );
  const status = isAwaited ? 'inTransit' : statedStatus;
  if (status !== 'inTransit') {
    const value = { date, time: null, timeZone };
    candidates.push({ value, isLowConfidence: true, features: { isImpliedToday: true } });
  }
  const ranking = rankField(document, DECISION, candidates);
  const isDelivered = status === 'delivered' || Boolean(ranking.best?.features.isDayDelivered);
  return { ranking, isDelivered };
}
