import { DETECTED_KINDS } from '@/extraction/kind/kind-priors';
import type { TermWeights } from '@/extraction/kind/term-scores';

/** A term of fewer sources says more about those sources than about a kind. */
const MIN_SOURCE_COUNT = 3;
/** Added to every count, so that a term that a kind never used does not rule the kind out. */
const SMOOTHING = 0.05;
/** The change of a weight's digit when a count is e times as large. */
const DIGIT_SCALE = 1.5;
const MAX_DIGIT = 9;

export interface TermExample {
  terms: string[];
  kind: string;
  source: string;
  weight: number;
}

function formatDigits(counts: number[]): string {
  const logCounts = counts.map((count) => DIGIT_SCALE * Math.log(count + SMOOTHING));
  const minLogCount = Math.min(...logCounts);
  return logCounts.map((value) => Math.min(MAX_DIGIT, Math.round(value - minLogCount))).join('');
}

/** Fits a multinomial naive Bayes model in which every kind has the same total count. */
export function fitTermWeights(examples: TermExample[]): TermWeights {
  const usageByTerm = new Map<string, { counts: number[]; sources: Set<string> }>();
  const totals = DETECTED_KINDS.map(() => 0);
  for (const { terms, kind, source, weight } of examples) {
    const kindIndex = DETECTED_KINDS.findIndex((detectedKind) => detectedKind === kind);
    const increment = weight / Math.sqrt(terms.length);
    for (const term of terms) {
      const usage = usageByTerm.get(term) ?? { counts: totals.map(() => 0), sources: new Set() };
      usage.counts[kindIndex] += increment;
      usage.sources.add(source);
      usageByTerm.set(term, usage);
      totals[kindIndex] += increment;
    }
  }

  const meanTotal = totals.reduce((sum, total) => sum + total) / totals.length;
  const scales = totals.map((total) => (total > 0 ? meanTotal / total : 0));
  const entries = [...usageByTerm]
    .filter(([, { sources }]) => sources.size >= MIN_SOURCE_COUNT)
    .map(([term, { counts }]) => [
      term,
      formatDigits(counts.map((count, index) => count * scales[index])),
    ]);
  return Object.fromEntries(entries);
}
