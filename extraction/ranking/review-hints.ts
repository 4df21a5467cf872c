import type { FieldValue, UncertainField } from '@/domain/leaves/draft';
import { createUncertainField, type ExtractedDraft } from '@/extraction/extractor';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import {
  NONE_CANDIDATE,
  rankCandidates,
  type Candidate,
  type Decision,
  type Ranking,
} from '@/extraction/ranking/rank-candidates';

export interface FieldCandidate<
  Value extends FieldValue = FieldValue,
  Name extends string = string,
> extends Candidate<Name> {
  value: Value | null;
  /** The recognised phrase that the value came from. */
  sourceText?: string;
  /** True for a value that needs "Check this" even when it is the only candidate. */
  isLowConfidence?: boolean;
  /** Other interpretations of `sourceText`, which also make the value uncertain. */
  alternatives?: Value[];
}

/** Ranks `candidates` against leaving the field empty. */
export function rankField<Name extends string, Item extends Candidate<NoInfer<Name>>>(
  document: ScreenDocument,
  decision: Decision<Name | 'isNone'>,
  candidates: Item[],
): Ranking<Item> {
  // The empty candidate never becomes `best`, so it needs no other property of `Item`.
  return rankCandidates<string, Candidate>(document, decision, [
    ...candidates,
    NONE_CANDIDATE,
  ]) as Ranking<Item>;
}

function listUncertainFields(
  fieldName: string,
  ranking: Ranking<FieldCandidate>,
): UncertainField[] {
  const { best, isUncertain, suggestions } = ranking;
  const needsReview = isUncertain || best?.isLowConfidence || Boolean(best?.alternatives?.length);
  if (best === null || fieldName === 'title' || !needsReview) return [];
  const alternatives = [...(best.alternatives ?? []), ...suggestions.slice(0, Number(isUncertain))];
  return [createUncertainField(fieldName, best.sourceText ?? null, alternatives)];
}

/**
 * Returns a draft's suggestions and "Check this" marks. The keys are field names or "title".
 * An array holds a certain value and then its suggestions.
 */
export function createReviewHints(
  rankingsByName: Record<string, Ranking<FieldCandidate> | string[]>,
): Required<Pick<ExtractedDraft, 'uncertainFields' | 'suggestions'>> {
  const uncertainFields: UncertainField[] = [];
  const suggestions: Record<string, FieldValue[]> = {};
  for (const [name, ranking] of Object.entries(rankingsByName)) {
    const isList = Array.isArray(ranking);
    suggestions[name] = isList
      ? ranking.filter((text) => text !== ranking[0])
      : ranking.suggestions;
    if (!isList) uncertainFields.push(...listUncertainFields(name, ranking));
  }
  return { uncertainFields, suggestions };
}
