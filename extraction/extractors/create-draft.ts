import { leafDetailsSchema, type LeafFields, type LeafKind } from '@/domain/leaves/leaf-fields';
import type { ExtractedDraft } from '@/extraction/extractor';
import type { Ranking } from '@/extraction/ranking/rank-candidates';
import { createReviewHints, type FieldCandidate } from '@/extraction/ranking/review-hints';

const DEFAULT_TITLES: Partial<Record<LeafKind, string>> = {
  article: 'Article',
  place: 'Place',
  product: 'Product',
  recipe: 'Recipe',
};

type FieldRanking = Ranking<FieldCandidate> | string[];

/** Fills each field of `rankings` with its best value and suggests the others. An array is in order of rank. */
export function createDraft<Kind extends LeafKind>(
  kind: Kind,
  titles: string[],
  rankings: { [Name in keyof LeafFields<Kind>]?: FieldRanking },
  otherFields: Partial<LeafFields<Kind>> = {},
): ExtractedDraft {
  const fields: Record<string, unknown> = { ...otherFields };
  for (const [name, ranking] of Object.entries<FieldRanking | undefined>(rankings)) {
    fields[name] = Array.isArray(ranking) ? ranking[0] : ranking?.best?.value;
  }
  const hints = createReviewHints({ title: titles, ...rankings });
  const title = titles[0] ?? DEFAULT_TITLES[kind] ?? '';
  return { ...leafDetailsSchema.parse({ kind, fields }), title, ...hints };
}
