import type { FieldValue } from '@/domain/leaves/draft';
import type { LeafFields } from '@/domain/leaves/leaf-fields';
import type { Side, TripEntity } from '@/extraction/extractors/trip/pairs';
import type { Selection } from '@/extraction/extractors/trip/selection';
import { rankCandidates } from '@/extraction/ranking/rank-candidates';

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

/** Ranks candidates that another decision has already scored. */
const BY_SCORE = { name: 'trip/side', fieldName: '', priors: { score: 1 }, weights: {} };

export function createChoice<Value extends FieldValue = string>(
  value: Value | null = null,
  suggestions: Value[] = [],
  isUncertain = false,
): Choice<Value> {
  return { value, suggestions, isUncertain };
}

/** Reads one side of `selection`, such as a route's origin. Candidates that agree on it add up. */
export function chooseSide<Item extends TripEntity>(
  selection: Selection<Item>,
  side: Side = 'start',
  getValue = (entity: Item): string | null => entity.value,
): Choice {
  const [{ value }, ...candidates] = [selection, ...selection.candidates].map((pair) => ({
    value: pair[side] ? getValue(pair[side]) : null,
    features: { score: pair.score },
  }));
  const { best, suggestions, isUncertain } = rankCandidates({}, BY_SCORE, candidates);
  const others = [best?.value ?? [], suggestions].flat().filter((other) => other !== value);
  return createChoice(value, others, isUncertain || (best?.value ?? null) !== value);
}
