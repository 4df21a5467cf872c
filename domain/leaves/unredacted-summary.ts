import type { Leaf } from '@/domain/leaves/leaf';
import { redactLeaf, type LeafSummary } from '@/domain/leaves/leaf-summary';

/** Lets a screen that was granted the whole leaf call functions that take a summary. */
export function createUnredactedSummary(leaf: Leaf, now: number): LeafSummary {
  return redactLeaf({ ...leaf, isSensitive: false }, { now, isPro: true });
}
