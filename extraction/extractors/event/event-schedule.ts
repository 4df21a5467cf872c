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
import { listTimeReadings } from '@/extraction/extractors/event/meridiem';
import { hasUnreadSchedule } from '@/extraction/extractors/event/unread-text';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { isCalendarForm } from '@/extraction/parsers/dates/date-phrase';
import { MAX_SUGGESTION_COUNT, removeDuplicateValues } from '@/extraction/ranking/rank-candidates';

const MAX_SUGGESTED_MENTION_COUNT = 12;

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

function isStartDoubtful(plan: EventPlan, document: ScreenDocument): boolean {
  const isRelative = !isCalendarForm(plan.day?.dateForm);
  // The words that qualify a day, such as "next", are read only in English.
  const isContextUnknown =
    document.input.isCaptureTimeEstimated || document.dateContext.isForeignText === true;
  return hasUnreadSchedule(plan, document) || (isRelative && isContextUnknown);
}

/** Returns a plan's start and end, their other readings, and any doubt about the start. */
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
    time: listTimeReadings(mention, plan, document).at(0) ?? start.time,
  });
  const listOthers = (value: DateValue, readings: DateValue[]): DateValue[] =>
    removeDuplicateValues([value, ...readings]).slice(1, 1 + MAX_SUGGESTION_COUNT);

  const alternatives = listOthers(start, [
    ...listAlternativeDates(plan, start.date).map((date) => ({ ...start, date })),
    ...plan.competingMentions.map(applyMention),
    ...listTimeReadings(time, plan, document).map((reading) => ({ ...start, time: reading })),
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
  const isUncertain = alternatives.length > 0 || isStartDoubtful(plan, document);
  return {
    start,
    end,
    uncertainFields: [
      ...(isUncertain ? [createUncertainField('start', sourceText, alternatives)] : []),
      ...(otherEnds.length > 0 ? [createUncertainField('end', sourceText, otherEnds)] : []),
    ],
    suggestions: {
      start: listOthers(start, otherValues),
      end: listOthers(end ?? start, laterValues),
    },
  };
}
