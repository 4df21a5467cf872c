import type { LeafKind } from '@/domain/leaves/leaf-fields';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { getPrimaryAction, type LeafAction } from '@/domain/leaves/primary-action';
import { DAY_MS } from '@/domain/time/duration';
import { DAYS_PER_WEEK, type Week } from '@/domain/time/week';
import type { UserActionType } from '@/domain/user-action';

export interface ChallengeDefinition {
  title: string;
  /** Tells the user what counts. */
  instruction: string;
  actionType: UserActionType;
  /** Null counts every kind, and needs no existing leaf. */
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
} satisfies Record<string, ChallengeDefinition>;
export type ChallengeType = keyof typeof CHALLENGES;

export interface WeeklyChallenge extends ChallengeDefinition {
  /** At most `targetCount`. */
  completedCount: number;
  isCompleted: boolean;
}

export function listChallengeLeaves(
  { leafKind, primaryActionType }: ChallengeDefinition,
  leaves: readonly LeafSummary[],
  now: number,
): LeafSummary[] {
  return leaves.filter((leaf) => {
    if (leaf.details === null || leaf.kind !== leafKind) return false;
    if (getLeafState(leaf, now) === 'archived') return false;
    if (primaryActionType === undefined) return true;
    return getPrimaryAction(leaf, now)?.type === primaryActionType;
  });
}

/** Rotates, by week, through the challenges that `leaves` keep possible until `week` ends. */
export function selectChallengeType(leaves: readonly LeafSummary[], week: Week): ChallengeType {
  const possibleTypes = (Object.keys(CHALLENGES) as ChallengeType[]).filter((type) => {
    const challenge = CHALLENGES[type];
    return listChallengeLeaves(challenge, leaves, week.endAt - 1).length >= challenge.targetCount;
  });
  if (possibleTypes.length === 0) return 'importLeaves';
  const weekIndex = Math.floor(Date.parse(week.startDate) / (DAYS_PER_WEEK * DAY_MS));
  return possibleTypes[weekIndex % possibleTypes.length];
}
