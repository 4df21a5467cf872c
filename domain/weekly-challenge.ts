import { isCustomBranchId } from '@/domain/branches/branch';
import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { getPrimaryAction, type LeafAction } from '@/domain/leaves/primary-action';
import type { Week } from '@/domain/time/week';
import type { UserActionType } from '@/domain/user-action';

export interface ChallengeDefinition {
  title: string;
  /** Tells the user what counts. */
  instruction: string;
  actionType: UserActionType;
  /** Null counts every kind. */
  leafKind: LeafKind | null;
  /** The primary action that a leaf must offer, which it does only with the fields for it. */
  primaryActionType?: LeafAction['type'];
  targetCount: number;
}

/** The keys are stored, so they must not change. */
export const CHALLENGES = {
  cookRecipe: {
    title: 'Cook one saved recipe',
    instruction: 'Start cooking, and answer yes to “Made it?” at the end.',
    actionType: 'recipeMade',
    leafKind: 'recipe',
    primaryActionType: 'cookMode',
    targetCount: 1,
  },
  readArticle: {
    title: 'Read one saved article',
    instruction: 'Pick one from your reading pile and tap Read.',
    actionType: 'primaryAction',
    leafKind: 'article',
    primaryActionType: 'link',
    targetCount: 1,
  },
  visitPlace: {
    title: 'Head to a place you saved',
    instruction: 'Pick one and tap “Open in maps”.',
    actionType: 'primaryAction',
    leafKind: 'place',
    targetCount: 1,
  },
  resolveProduct: {
    title: 'Settle one thing on your wishlist',
    instruction: 'Open it and choose “Bought it” or “Don’t want it”.',
    actionType: 'archive',
    leafKind: 'product',
    targetCount: 1,
  },
  scheduleEvent: {
    title: 'Put one plan in your calendar',
    instruction: 'Open an event and tap “Add to calendar”.',
    actionType: 'primaryAction',
    leafKind: 'event',
    primaryActionType: 'calendar',
    targetCount: 1,
  },
  archiveNotes: {
    title: 'Let three notes fall',
    instruction: 'Drop the ones you’re done with. They stay on the ground.',
    actionType: 'archive',
    leafKind: 'note',
    targetCount: 3,
  },
  importLeaves: {
    title: 'Catch three new leaves',
    instruction: 'Screenshot a plan, a recipe or a place, then tap Catch.',
    actionType: 'import',
    leafKind: null,
    targetCount: 3,
  },
  importPlace: {
    title: 'Catch a place to try',
    instruction: 'Screenshot a café, a shop or a sight, then tap Catch.',
    actionType: 'import',
    leafKind: 'place',
    targetCount: 1,
  },
} satisfies Record<string, ChallengeDefinition>;
export type ChallengeType = keyof typeof CHALLENGES;

export interface WeeklyChallenge extends ChallengeDefinition {
  /** At most `targetCount`. */
  completedCount: number;
  isCompleted: boolean;
}

/** True for a note that the user has filed, marked to keep or scheduled. */
function isRetainedNote(leaf: LeafSummary): boolean {
  const { kind, branchId, isAutoArchiveDisabled, dueAt, customReminderAt } = leaf;
  const isScheduled = dueAt !== null || customReminderAt !== null;
  return kind === 'note' && (isCustomBranchId(branchId) || isAutoArchiveDisabled || isScheduled);
}

/** Returns the existing leaves that the user can complete the challenge with. */
export function listChallengeLeaves(
  { actionType, leafKind, primaryActionType }: ChallengeDefinition,
  leaves: readonly LeafSummary[],
  now: number,
): LeafSummary[] {
  if (actionType === 'import') return [];
  return leaves.filter((leaf) => {
    if (leaf.details === null || leaf.kind !== leafKind) return false;
    if (getLeafState(leaf, now) === 'archived' || isRetainedNote(leaf)) return false;
    if (primaryActionType === undefined) return true;
    return getPrimaryAction(leaf, now)?.type === primaryActionType;
  });
}

/**
 * Returns the next type after `previousType` that `leaves` keep possible until `week` ends, or else
 * an import challenge. It never returns `previousType`.
 */
export function selectChallengeType(
  leaves: readonly LeafSummary[],
  week: Week,
  previousType: ChallengeType | null,
): ChallengeType {
  const types = Object.keys(CHALLENGES) as ChallengeType[];
  const startIndex = previousType === null ? 0 : types.indexOf(previousType) + 1;
  const possibleType = [...types.slice(startIndex), ...types.slice(0, startIndex)]
    .filter((type) => type !== previousType)
    .find((type) => {
      const challenge = CHALLENGES[type];
      return listChallengeLeaves(challenge, leaves, week.endAt - 1).length >= challenge.targetCount;
    });
  return possibleType ?? (previousType === 'importLeaves' ? 'importPlace' : 'importLeaves');
}
