import { z } from 'zod';

import { LEAF_KINDS, type LeafKind } from '@/domain/leaves/leaf-fields';

/** Holds the leaves whose kind has no branch. It has no row in the database. */
export const MAIN_BRANCH_ID = 'main';
export const MAIN_BRANCH_NAME = 'Main branch';
export const AUTOMATIC_BRANCH_THRESHOLD = 5;
const MAX_BRANCH_NAME_LENGTH = 40;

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

export function normalizeBranchName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the message for an invalid `name`, or null. Built-in names are always reserved. */
export function getBranchNameError(name: string, otherBranches: readonly Branch[]): string | null {
  const key = normalizeBranchName(name).toLowerCase();
  if (key === '') return 'Give the branch a name.';
  if (key.length > MAX_BRANCH_NAME_LENGTH) {
    return `Keep it to ${MAX_BRANCH_NAME_LENGTH} characters.`;
  }
  const isSameName = (otherName: string): boolean => otherName.toLowerCase() === key;
  const builtInName = [MAIN_BRANCH_NAME, ...Object.values(BUILT_IN_BRANCH_NAMES)].find(isSameName);
  if (builtInName) return `“${builtInName}” grows by itself. Choose another name.`;
  const customName = otherBranches.map((branch) => branch.name).find(isSameName);
  return customName ? `You already have a branch called “${customName}”.` : null;
}
