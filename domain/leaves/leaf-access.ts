import type { Leaf } from '@/domain/leaves/leaf';
import { DAY_MS } from '@/domain/time/duration';

export const FREE_ACCESS_DURATION_MS = DAY_MS;

export type LeafAccess = 'granted' | 'upgradeRequired' | 'authenticationRequired';

export interface TierContext {
  now: number;
  isPro: boolean;
}

export interface AccessContext extends TierContext {
  /** True once the user has had Pro, also after it lapses. */
  isLockEnabled: boolean;
  /** Sensitive leaves that were unlocked since the app last entered the foreground. */
  unlockedLeafIds: readonly string[];
}

export function getFreeAccessEndAt(leaf: Pick<Leaf, 'lastImportedAt'>): number {
  return leaf.lastImportedAt + FREE_ACCESS_DURATION_MS;
}

export function isUpgradeRequired(leaf: Pick<Leaf, 'lastImportedAt'>, tier: TierContext): boolean {
  return !tier.isPro && tier.now >= getFreeAccessEndAt(leaf);
}

export function isAuthenticationRequired(
  leaf: Pick<Leaf, 'id' | 'isSensitive'>,
  context: AccessContext,
): boolean {
  return leaf.isSensitive && context.isLockEnabled && !context.unlockedLeafIds.includes(leaf.id);
}

export function getLeafAccess(
  leaf: Pick<Leaf, 'id' | 'isSensitive' | 'lastImportedAt'>,
  context: AccessContext,
): LeafAccess {
  if (isUpgradeRequired(leaf, context)) return 'upgradeRequired';
  return isAuthenticationRequired(leaf, context) ? 'authenticationRequired' : 'granted';
}
