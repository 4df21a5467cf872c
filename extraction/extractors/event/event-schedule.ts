import type { Draft } from '@/domain/leaves/draft';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import type { LeafPeriod } from '@/domain/leaves/leaf-period';
import { addDays, getWeekday, type DateValue } from '@/domain/time/date-value';
import { DAYS_PER_WEEK } from '@/domain/time/week';
import { createUncertainField } from '@/extraction/extractor';
import { getPlanDay, resolvePeriod } from '@/extraction/extractors/event/event-period';
import { getUnreadText, type EventPlan } from '@/extraction/extractors/event/event-plan';
import { listWeekdayDates } from '@/extraction/extractors/event/guessed-dates';
import { listTimeInterpretations } from '@/extraction/extractors/event/meridiem';
import { isStartUncertain } from '@/extraction/extractors/event/start-check';
import { findWeeklyFields, type WeeklyFields } from '@/extraction/extractors/event/weekly-rule';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import { getUpcomingWeekday } from '@/extraction/parsers/dates/calendar';
import { MAX_SUGGESTION_COUNT, removeDuplicateValues } from '@/extraction/ranking/rank-candidates';

/** A value is marked "Check this" above this total probability of the other interpretations. */
const MAX_TOTAL_ALTERNATIVE_PROBABILITY = 0.15;
/** "Check this" offers the other interpretations that are at least this likely. */
const MIN_ALTERNATIVE_PROBABILITY = 0.1;
const NEXT_WEEK_QUESTION = /\b(?:next week(?:end)?|the week after)\?/i;

interface EventSchedule extends Pick<Draft, 'uncertainFields' | 'suggestions'> {
  fields: Partial<LeafFields<'event'>>;
}

type Interpretation = LeafPeriod & { probability: number };

/** Returns the plan's day, followed by the other days that its words can mean. */
function listDayInterpretations(plan: EventPlan, document: ScreenDocument): string[] {
  const { day, source } = plan;
  const date = getPlanDay(plan, document);
  if (day === null) return [date, addDays(date, 1)];
  // A weekday on a line of its own selects the order of day and month.
  const weekday = document.dates.find(({ dateForm }) => dateForm === 'weekday')?.date;
  const confirmed = day.alternativeDates.find(
    (other) => weekday && getWeekday(other) === getWeekday(weekday),
  );
  if (confirmed && day.dateForm === 'numeric') return [confirmed, date];
  if (day.dateForm !== 'weekday' || /this|next/i.test(day.text))
    return [date, ...day.alternativeDates];
  if (source === 'page') return listWeekdayDates(document, day, date);
  const isInNextWeek =
    date <= getUpcomingWeekday(document.dateContext.referenceDate, 0) &&
    document.paragraphs.some((item) => NEXT_WEEK_QUESTION.test(getUnreadText(document, item)));
  return isInNextWeek ? [addDays(date, DAYS_PER_WEEK), date] : [date, ...day.alternativeDates];
}

/** Combines each interpretation of each candidate day with each of each candidate time. The chosen one is first. */
function listInterpretations(plan: EventPlan, document: ScreenDocument): Interpretation[] {
  const days = [
    { mention: plan.day, probability: plan.days.at(0)?.probability ?? 1 },
    ...plan.days.slice(1, 1 + MAX_SUGGESTION_COUNT).filter(({ mention }) => mention),
  ];
  const times = plan.times
    .filter(({ mention }, index) => mention !== null || index === 0)
    .slice(0, 1 + MAX_SUGGESTION_COUNT);
  return days.flatMap((day, dayIndex) =>
    // The times were ranked for the chosen day, so another day keeps its own.
    (dayIndex > 0 && day.mention?.time ? [{ ...day, probability: 1 }] : times).flatMap((time) => {
      const choice = { ...plan, day: day.mention, time: time.mention };
      const dates = (choice.day ?? choice.time) ? listDayInterpretations(choice, document) : [];
      const clockTimes = choice.time ? listTimeInterpretations(choice, document) : [null];
      const probability = (day.probability * time.probability) / dates.length / clockTimes.length;
      return dates.flatMap((date) =>
        clockTimes.map((clockTime) => ({
          ...resolvePeriod(choice, document, date, clockTime),
          probability,
        })),
      );
    }),
  );
}

function listOtherValues(
  name: keyof LeafPeriod,
  periods: LeafPeriod[],
  best?: LeafPeriod,
): DateValue[] {
  const values = removeDuplicateValues([best, ...periods].flatMap((item) => item?.[name] ?? []));
  return values.filter((value) => value !== best?.[name]).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the plan's period with each later day or time of the screenshot as its end. */
function listLongerPeriods(
  plan: EventPlan,
  document: ScreenDocument,
  start: DateValue,
): LeafPeriod[] {
  return [...plan.times, ...plan.days]
    .flatMap(({ mention }) => mention ?? [])
    .filter(
      (end) =>
        (end.date ?? '') > start.date || (end.endTime ?? end.time ?? '') > (start.time ?? ''),
    )
    .slice(0, 1 + MAX_SUGGESTION_COUNT)
    .map((end) => resolvePeriod({ ...plan, end }, document, start.date));
}

/** The rule gives a weekly plan's day, so only its time has other interpretations. */
function createWeeklySchedule(
  fields: WeeklyFields,
  plan: EventPlan,
  document: ScreenDocument,
): EventSchedule {
  const periods = listInterpretations(plan, document).map(({ start: { time } }) => ({
    start: { ...fields.start, time },
    end: null,
  }));
  const starts = listOtherValues('start', periods, fields);
  const isGuess = listTimeInterpretations(plan, document).length > 1;
  const uncertainField = createUncertainField('start', plan.time?.text ?? null, starts.slice(0, 1));
  return {
    fields,
    uncertainFields: isGuess ? [uncertainField] : [],
    suggestions: { start: starts },
  };
}

/** Returns a plan's dates, with their suggestions and uncertain fields. */
export function resolveEventSchedule(document: ScreenDocument, plan: EventPlan): EventSchedule {
  const weeklyFields = findWeeklyFields(document, plan);
  if (weeklyFields) return createWeeklySchedule(weeklyFields, plan, document);
  const interpretations = listInterpretations(plan, document);
  const best = (plan.day ?? plan.time) ? interpretations.shift() : undefined;
  interpretations.sort((first, second) => second.probability - first.probability);
  const starts = listOtherValues('start', interpretations, best);
  if (!best) return { fields: {}, uncertainFields: [], suggestions: { start: starts } };

  const { start, end } = best;
  const isUncertain = best.probability <= 0.5 || isStartUncertain(document, plan, start);
  const sourceText = [...new Set([plan.day?.text, plan.time?.text])].filter(Boolean).join(' … ');
  const uncertainFields = (['start', 'end'] as const).flatMap((name) => {
    const otherInterpretations = interpretations.filter(
      (interpretation) => listOtherValues(name, [interpretation], best).length > 0,
    );
    const probability = otherInterpretations.reduce(
      (sum, competitor) => sum + competitor.probability,
      0,
    );
    if (best[name] === null || (!isUncertain && probability <= MAX_TOTAL_ALTERNATIVE_PROBABILITY))
      return [];
    const alternatives = otherInterpretations.filter(
      (competitor) => competitor.probability >= MIN_ALTERNATIVE_PROBABILITY,
    );
    return createUncertainField(name, sourceText, listOtherValues(name, alternatives, best));
  });
  const ends = listOtherValues(
    'end',
    [...listLongerPeriods(plan, document, start), ...interpretations],
    best,
  );
  return { fields: { start, end }, uncertainFields, suggestions: { start: starts, end: ends } };
}
