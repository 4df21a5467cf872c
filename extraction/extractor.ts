import type { LeafContent, UncertainField } from '@/domain/leaves/draft';
import type { ScreenDocument } from '@/extraction/layout/screen-document';

/** The scale that every kind's score uses. The highest score decides the kind. */
export const SCORES = {
  /** A note always scores this, so weaker evidence for another kind gives a note. */
  note: 30,
  /** The kind's key value, or several of its keywords: a date and time; a price. */
  plausible: 45,
  /** The key value with supporting keywords: a price and "Add to basket". */
  likely: 65,
  /** Evidence that no other kind shows: a boarding-pass barcode; ingredients and steps. */
  certain: 90,
} as const;

/** `extractDrafts` sets `isSensitive`, and trims and shortens the title. */
export type ExtractedDraft = LeafContent & { isTicket?: boolean };

export interface Extractor {
  /** Returns a value on the `SCORES` scale. It runs on every screenshot, so it must be cheap. */
  scoreDocument: (document: ScreenDocument) => number;
  /**
   * Runs for the best-scoring kind, or for the kind that the user chose. Returns at least one
   * draft of the kind, with empty fields when the document has no values for them.
   */
  extractDrafts: (document: ScreenDocument) => ExtractedDraft[];
}

/** One row of a scoring table. A negative weight is evidence against the kind. */
export interface Signal {
  /** Without the `g` flag. */
  pattern: RegExp;
  weight: number;
}

/** Adds the weight of each signal that occurs in `text`, once. */
export function sumSignalWeights(signals: readonly Signal[], text: string): number {
  return signals.reduce((sum, { pattern, weight }) => (pattern.test(text) ? sum + weight : sum), 0);
}

export function createUncertainField(
  fieldName: string,
  sourceText: string | null,
  alternatives: UncertainField['alternatives'] = [],
): UncertainField {
  return { fieldName, sourceText, alternatives };
}
