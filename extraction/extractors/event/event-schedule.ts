import type { Draft } from '@/domain/leaves/draft';
import {
  addDays,
  countDaysBetween,
  getStartTimestamp,
  shiftDate,
  type DateValue,
} from '@/domain/time/date-value';
import { createUncertainField } from '@/extraction/extractor';
import type { DateMention } from '@/extraction/extractors/event/date-role';
import { resolvePeriod } from '@/extraction/extractors/event/event-period';
import type { EventPlan } from '@/extraction/extractors/event/event-plan';
import { listCandidateTimes } from '@/extraction/extractors/event/meridiem';
import { hasUnreadDigits, hasUnreadSchedule } from '@/extraction/extractors/event/unread-text';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import {
  MAX_SUGGESTION_COUNT,
  rankCandidates,
  removeDuplicateValues,
} from '@/extraction/ranking/rank-candidates';
import weights from '@/extraction/weights/event/start-check.generated.json';

const MAX_SUGGESTED_MENTION_COUNT = 12;

const MAX_NEAR_DAY_COUNT = 180;
/** A start that is more likely than this to be wrong is marked "Check this". */
const MAX_ERROR_PROBABILITY = 0.16;

const START_CHECK = {
  name: 'event/start-check',
  fieldName: 'start',
  isCheck: true,
  weights,
  priors: {
    isNone: -3.5,
    hasConfirmedWeekday: -1,
    hasYear: -0.3,
    isPast: 2,
    isDistant: 1.5,
    isDisplayType: 0.5,
    hasUnrelatedLabel: 2.5,
    hasNoTime: 0.5,
    hasTimeRange: -0.5,
    isOddTime: 2,
    hasUnreadDigits: 1.5,
    noiseShare: 1.5,
  },
};

interface EventSchedule extends Pick<Draft, 'uncertainFields' | 'suggestions'> {
  start: DateValue | null;
  end: DateValue | null;
}

function listAlternativeDates({ day, source }: EventPlan, date: string): string[] {
  if (day === null) return [addDays(date, 1)];
  // Unlike a message, a page does not say in which week it was written.
  const isWeekUnknown = source === 'page' && day.dateForm === 'weekday';
  const dates = [day.date ?? date, ...day.alternativeDates];
  return isWeekUnknown ? [...dates, addDays(date, 7)] : dates;
}

/** Estimates whether a page's start was misread or wrongly chosen. */
function isLikelyWrong(
  document: ScreenDocument,
  { day, time }: EventPlan,
  start: DateValue,
): boolean {
  const { dateContext, paragraphs } = document;
  const dayCount = countDaysBetween(dateContext.referenceDate, day?.endDate ?? start.date);
  const features = {
    isNone: true,
    hasConfirmedWeekday: day?.isWeekdayConfirmed,
    hasYear: day?.hasYear,
    isPast: dayCount < 0,
    isDistant: dayCount > MAX_NEAR_DAY_COUNT,
    isDisplayType: (day?.line.relativeHeight ?? 1) > 1.5,
    hasUnrelatedLabel: day?.role === 'unrelated' || day?.role === 'end',
    hasNoTime: start.time === null && !day?.endDate,
    hasTimeRange: Boolean(time?.endTime),
    isOddTime: start.time !== null && (start.time < '05:00' || /[^05]$/.test(start.time)),
    hasUnreadDigits: hasUnreadDigits({ day, time }, document),
    noiseShare: paragraphs.filter(({ text }) => text.length <= 3).length / paragraphs.length,
  };
  const { candidates } = rankCandidates(document, START_CHECK, [
    { value: start, features: {} },
    { value: null, features },
  ]);
  return candidates.some(
    ({ value, probability }) => value === null && probability > MAX_ERROR_PROBABILITY,
  );
}

function isLowConfidenceStart(
  document: ScreenDocument,
  plan: EventPlan,
  start: DateValue,
): boolean {
  if (plan.day?.isGarbled || plan.time?.isGarbled) return true;
  // The words that qualify a day, such as "next", are read only in English.
  const isContextUnknown =
    document.input.isCaptureTimeEstimated || document.dateContext.isForeignText;
  if (isContextUnknown && !isCalendarForm(plan.day?.dateForm)) return true;
  return (
    hasUnreadSchedule(plan, document) ||
    (plan.source === 'page' && isLikelyWrong(document, plan, start))
  );
}

/** Returns a plan's start and end, with their suggestions and uncertain fields. */
export function resolveEventSchedule(
  document: ScreenDocument,
  mentions: DateMention[],
  plan: EventPlan,
): EventSchedule {
  const { day, time } = plan;
  if (day === null && time === null)
    return { start: null, end: null, uncertainFields: [], suggestions: {} };
  const { start, end } = resolvePeriod(plan, document);
  const applyMention = (mention: DateMention): DateValue => ({
    ...start,
    date: mention.date ?? start.date,
    time: listCandidateTimes(mention, plan, document).at(0) ?? start.time,
  });
  const listOthers = (value: DateValue, candidates: DateValue[]): DateValue[] =>
    removeDuplicateValues([value, ...candidates]).slice(1, 1 + MAX_SUGGESTION_COUNT);

  const alternatives = listOthers(start, [
    ...listAlternativeDates(plan, start.date).map((date) => ({ ...start, date })),
    ...plan.competingMentions.map(applyMention),
    ...listCandidateTimes(time, plan, document).map((candidate) => ({ ...start, time: candidate })),
  ]);
  const otherValues = mentions
    .slice(0, MAX_SUGGESTED_MENTION_COUNT)
    .filter(({ role }) => role !== 'unrelated')
    .map(applyMention);
  const laterValues = otherValues.filter(
    (value) => getStartTimestamp(value) > getStartTimestamp(start),
  );
  const otherEnds = alternatives.flatMap(({ date }) =>
    end && date !== start.date ? shiftDate(end, countDaysBetween(start.date, date)) : [],
  );
  const sourceText = [...new Set([day?.text, time?.text])].filter(Boolean).join(' … ');
  const isLowConfidence = isLowConfidenceStart(document, plan, start);
  const isUncertain = isLowConfidence || alternatives.length > 0;
  const isEndUncertain =
    otherEnds.length > 0 || (isLowConfidence && end !== null && plan.source === 'page');
  return {
    start,
    end,
    uncertainFields: [
      ...(isUncertain ? [createUncertainField('start', sourceText, alternatives)] : []),
      ...(isEndUncertain ? [createUncertainField('end', sourceText, otherEnds)] : []),
    ],
    suggestions: {
      start: listOthers(start, otherValues),
      end: listOthers(end ?? start, laterValues),
    },
  };
}
