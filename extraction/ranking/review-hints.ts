import type { FieldValue, UncertainField } from '@/domain/leaves/draft';
import { createUncertainField, type ExtractedDraft } from '@/extraction/extractor';
import type { Candidate, Ranking } from '@/extraction/ranking/rank-candidates';

export interface FieldCandidate<
  Value extends FieldValue = FieldValue,
  Name extends string = string,
> extends Candidate<Name> {
  value: Value | null;
  /** The recognised phrase that the value came from. */
  sourceText?: string;
  /** True for a value that needs "Check this" even when it has no rival. */
  isDoubtful?: boolean;
  /** Other readings of `sourceText`, which also make the value doubtful. */
  alternatives?: Value[];
}

function listUncertainFields(
  fieldName: string,
  ranking: Ranking<FieldCandidate>,
): UncertainField[] {
  const { best, isUncertain, suggestions } = ranking;
  const isDoubtful = isUncertain || best?.isDoubtful || Boolean(best?.alternatives?.length);
  if (best === null || fieldName === 'title' || !isDoubtful) return [];
  const alternatives = [...(best.alternatives ?? []), ...suggestions.slice(0, Number(isUncertain))];
  return [createUncertainField(fieldName, best.sourceText ?? null, alternatives)];
}

/** Returns a draft's suggestions and "Check this" marks. The keys are field names or "title". */
export function createReviewHints(
  rankingsByName: Record<string, Ranking<FieldCandidate>>,
): Required<Pick<ExtractedDraft, 'uncertainFields' | 'suggestions'>> {
  const entries = Object.entries(rankingsByName);
  return {
    uncertainFields: entries.flatMap(([name, ranking]) => listUncertainFields(name, ranking)),
    suggestions: Object.fromEntries(entries.map(([name, ranking]) => [name, ranking.suggestions])),
  };
}

/** For a field that needs no decision: `value` is certain, and the rest of `values` are suggestions. */
export function createUnscoredRanking(
  value: string | null,
  values: string[],
): Ranking<FieldCandidate<string>> {
  return {
    candidates: [],
    best: value === null ? null : { value, features: {} },
    suggestions: values.filter((other) => other !== value),
    isUncertain: false,
  };
}
