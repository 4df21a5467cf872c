import { isDeliveredParcel } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';

/** The subsets of the active leaves that Home and the findings of a bulk import link to. */
export const LEAF_FILTERS = {
  upcoming: (leaf) => leaf.dueAt !== null && !isDeliveredParcel(leaf.details),
  uncertain: (leaf) => leaf.hasUncertainFields,
  undated: (leaf) =>
    (leaf.dueAt === null || isDeliveredParcel(leaf.details)) &&
    !leaf.isUnreviewedNote &&
    !leaf.hasUncertainFields,
  unreviewed: (leaf) => leaf.isUnreviewedNote,
} satisfies Record<string, (leaf: LeafSummary) => boolean>;
export type LeafFilterName = keyof typeof LEAF_FILTERS;
