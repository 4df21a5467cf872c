import { addDays, type DateValue } from '@/domain/time/date-value';
import { DUE_DATE_PRIORS, listDueDates } from '@/extraction/entities/due-dates';
import { listCategories } from '@/extraction/entities/term-context';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { PARCEL_WORDS } from '@/extraction/lexicon/parcel-words';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { rankField, type FieldCandidate } from '@/extraction/ranking/review-hints';
import weights from '@/extraction/weights/parcel/expected-date.generated.json';

const WEEKDAY_ALONE = /^[a-z]{3,6}day(?:$| at)/i;

const priors = {
  ...DUE_DATE_PRIORS,
  'nearest.forecast': 4,
  'nearest.outForDelivery': 4,
  'nearest.earlierStage': -3,
  'nearest.unrelated': -3,
  isRelative: 1.5,
  isTimeAlone: -4.5,
  isCounted: -5,
  isDayDelivered: 8,
  isImpliedToday: 2.5,
  isNone: 1,
};
const DECISION = { name: 'parcel/expected-date', fieldName: 'expectedDate', priors, weights };

/** A statement decides. Without one, the first stage on the screen is the current one. */
function hasStatus(
  { paragraphs }: ScreenDocument,
  status: 'delivered' | 'outForDelivery',
): boolean {
  const statuses = paragraphs
    .filter(({ text }) => !/^delivered to:?$/i.test(text))
    .map((paragraph) => [...listCategories([paragraph], PARCEL_WORDS), 'condition'])
    .flatMap((categories) => categories.slice(0, categories.indexOf('condition')))
    .filter((category) => category !== 'unrelated');
  return statuses.includes(status) || statuses[0] === `${status}Stage`;
}

/** `dates` ranks the day on which the parcel is expected, or on which it was delivered. */
export function readDelivery(document: ScreenDocument): {
  dates: Ranking<FieldCandidate<DateValue>>;
  isDelivered: boolean;
} {
  const { referenceDate, timeZone } = document.dateContext;
  const createDay = (date: string): DateValue => ({ date, time: null, timeZone });
  const hasDeliveredStatus = hasStatus(document, 'delivered');
  const candidates = listDueDates(document, PARCEL_WORDS).map((day): FieldCandidate<DateValue> => {
    const { value, entity, features } = day;
    // "Delivered Monday" is last Monday, while the date parser looks ahead.
    const isLastWeek =
      hasDeliveredStatus && value.date > referenceDate && WEEKDAY_ALONE.test(entity.text);
    const date = addDays(value.date, isLastWeek ? -7 : 0);
    const followsDelivered = features['nearest.delivered'] || features['nearest.deliveredStage'];
    return {
      ...day,
      value: createDay(date),
      alternatives: day.alternatives?.map((other) => createDay(other.date)),
      features: { ...features, isDayDelivered: followsDelivered && date <= referenceDate },
    };
  });
  // A thread of messages also holds the status of an earlier parcel.
  const isAwaited = candidates.some(
    ({ value, features }) => features['nearest.forecast'] && value && value.date > referenceDate,
  );
  if (!isAwaited && (hasDeliveredStatus || hasStatus(document, 'outForDelivery'))) {
    const features = { isImpliedToday: true };
    candidates.push({ value: createDay(referenceDate), isLowConfidence: true, features });
  }
  const dates = rankField(document, DECISION, candidates);
  return {
    dates,
    isDelivered: (hasDeliveredStatus && !isAwaited) || !!dates.best?.features.isDayDelivered,
  };
}
