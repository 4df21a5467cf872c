import type { TermWeights } from '@/extraction/ranking/term-scores';

/** A term of fewer sources says more about those sources than about a class. */
const MIN_SOURCE_COUNT = 3;
/** Rarer word pairs would make the weights half as large again, and no more accurate. */
const MIN_PAIR_SOURCE_COUNT = 5;
/** Added to every count, so that a term that a class never used does not rule the class out. */
const SMOOTHING = 0.05;
/** The change of a weight's digit when a count is e times as large. */
const DIGIT_SCALE = 1.5;
const MAX_DIGIT = 9;

export interface TermExample {
  terms: string[];
  className: string;
  source: string;
  weight: number;
}

function formatDigits(counts: number[]): string {
  const logCounts = counts.map((count) => DIGIT_SCALE * Math.log(count + SMOOTHING));
  const minLogCount = Math.min(...logCounts);
  return logCounts.map((value) => Math.min(MAX_DIGIT, Math.round(value - minLogCount))).join('');
}

/** Fits a multinomial naive Bayes model in which every class has the same total count. */
export function fitTermWeights(examples: TermExample[], classes: readonly string[]): TermWeights {
  const usageByTerm = new Map<string, { counts: number[]; sources: Set<string> }>();
  const totals = classes.map(() => 0);
  for (const { terms, className, source, weight } of examples) {
    const classIndex = classes.indexOf(className);
    const increment = weight / Math.sqrt(terms.length);
    for (const term of terms) {
      const usage = usageByTerm.get(term) ?? { counts: totals.map(() => 0), sources: new Set() };
      usage.counts[classIndex] += increment;
      usage.sources.add(source);
      usageByTerm.set(term, usage);
      totals[classIndex] += increment;
    }
  }

  const meanTotal = totals.reduce((sum, total) => sum + total) / totals.length;
  const scales = totals.map((total) => (total > 0 ? meanTotal / total : 0));
  const entries = [...usageByTerm]
    .filter(
      ([term, { sources }]) =>
        sources.size >= (term.includes(' ') ? MIN_PAIR_SOURCE_COUNT : MIN_SOURCE_COUNT),
    )
    .map(([term, { counts }]) => [
      term,
      formatDigits(counts.map((count, index) => count * scales[index])),
    ]);
  return Object.fromEntries(entries);
}
