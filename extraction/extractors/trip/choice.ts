import type { FieldValue } from '@/domain/leaves/draft';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import type { DateValue } from '@/domain/time/date-value';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import {
  rankCandidates,
  type Candidate,
  type Decision,
  type TextCandidate,
} from '@/extraction/ranking/rank-candidates';

export type TripFields = LeafFields<'trip'>;

/** The result for one field. */
export interface Choice<Value extends FieldValue = string> {
  value: Value | null;
  suggestions: Value[];
  isUncertain: boolean;
  /** The printed text, where it differs from `value`. */
  sourceText?: string;
}

/** The result for one draft. */
export type TripChoices = { [Name in keyof TripFields]?: Choice<NonNullable<TripFields[Name]>> };

/** The candidate that a leg takes, among those that no other leg takes. */
export interface Selection<Item extends Candidate> {
  decision: Decision;
  selected: Item | null;
  candidates: readonly Item[];
}

export function createChoice<Value extends FieldValue>(
  value: Value | null,
  isUncertain = false,
): Choice<Value> {
  return { value, suggestions: [], isUncertain };
}

export function chooseValue(
  document: Pick<ScreenDocument, 'onDecision'>,
  decision: Decision,
  candidates: readonly TextCandidate[],
): Choice {
  const { best, suggestions, isUncertain } = rankCandidates(document, decision, candidates);
  return { value: best?.value ?? null, suggestions, isUncertain };
}

/** Ranks one part of the candidates, such as a route's origin. Candidates that agree on it add up. */
export function choosePart<Item extends Candidate>(
  { decision, selected, candidates }: Selection<Item>,
  getPart: (candidate: Item) => string | null | undefined,
): Choice {
  const value = (selected && getPart(selected)) ?? null;
  const parts = candidates.map((item) => ({ ...item, value: getPart(item) ?? null }));
  const best = chooseValue({}, decision, parts);
  const suggestions = [best.value ?? [], best.suggestions].flat().filter((part) => part !== value);
  return { value, suggestions, isUncertain: best.isUncertain || best.value !== value };
}

/** Joins the choices of a day and a time. Each suggestion differs from the value in one of the two. */
export function combineDayAndTime(day: Choice, clock: Choice, timeZone: string): Choice<DateValue> {
  const createValue = (date: string | null, time: string | null): DateValue[] =>
    date === null ? [] : [{ date, time, timeZone }];
  const otherDays = day.suggestions.flatMap((date) => createValue(date, clock.value));
  const otherTimes = clock.suggestions.flatMap((time) => createValue(day.value, time));
  const [first, second] = day.isUncertain ? [otherDays, otherTimes] : [otherTimes, otherDays];
  return {
    value: createValue(day.value, clock.value).at(0) ?? null,
    suggestions: [...first.slice(0, 2), ...second, ...first.slice(2)],
    isUncertain: day.isUncertain || clock.isUncertain,
    sourceText: day.sourceText,
  };
}
