import { z } from 'zod';

import { LEAF_KINDS, type LeafKind } from '@/domain/leaf-fields';

/** Holds the leaves whose kind has no branch. It has no row in the database. */
export const MAIN_BRANCH_ID = 'main';
export const AUTOMATIC_BRANCH_THRESHOLD = 5;

export const BUILT_IN_BRANCH_NAMES: Record<LeafKind, string> = {
  event: 'Events',
  trip: 'Trips',
  note: 'Notes',
  place: 'Places',
  product: 'Wishlist',
  parcel: 'Parcels',
  recipe: 'Recipes',
  article: 'Reading',
  code: 'Codes',
  custom: 'Other',
};

export const branchSchema = z.object({
  /** The id of a built-in branch is its kind. */
  id: z.string(),
  name: z.string(),
  /** Null for a branch that the user created. */
  kind: z.enum(LEAF_KINDS).nullable(),
  createdAt: z.number(),
});
export type Branch = z.infer<typeof branchSchema>;

export function createBuiltInBranch(kind: LeafKind, createdAt: number): Branch {
  return { id: kind, name: BUILT_IN_BRANCH_NAMES[kind], kind, createdAt };
}

export function isCustomBranchId(branchId: string | null): boolean {
  return branchId !== null && !LEAF_KINDS.some((kind) => kind === branchId);
}
