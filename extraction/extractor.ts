import type { Draft, LeafContent, UncertainField } from '@/domain/leaves/draft';
import type { ScreenDocument } from '@/extraction/layout/screen-document';
import type { Features } from '@/extraction/ranking/rank-candidates';

/** `extractDrafts` sets `isSensitive`, and trims and shortens the title. */
export type ExtractedDraft = LeafContent &
  Partial<Pick<Draft, 'isTicket' | 'suggestions' | 'notice' | 'sentAt'>>;

export interface Extractor {
  /** Returns the evidence for the kind decision that needs this kind's own parsers. It runs on every screenshot. */
  computeKindFeatures?: (document: ScreenDocument) => Features;
  /**
   * Runs for the best-scoring kind, or for the kind that the user chose. Returns at least one
   * draft of the kind, with empty fields when the document has no values for them.
   */
  extractDrafts: (document: ScreenDocument) => ExtractedDraft[];
}

export function createUncertainField(
  fieldName: string,
  sourceText: string | null,
  alternatives: UncertainField['alternatives'] = [],
): UncertainField {
  return { fieldName, sourceText, alternatives };
}
