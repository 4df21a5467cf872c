import { AppError } from '@/domain/app-error';
import type { Leaf } from '@/domain/leaves/leaf';
import {
  isAuthenticationRequired,
  isUpgradeRequired,
  type AccessContext,
} from '@/domain/leaves/leaf-access';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { getTierContext, type WorkflowContext } from '@/workflows/workflow-context';

export async function getAccessContext(context: WorkflowContext): Promise<AccessContext> {
  const isLockEnabled =
    context.getSettings().isPro || (await context.services.authenticator.isLockEnabled());
  return {
    ...getTierContext(context),
    isLockEnabled,
    unlockedLeafIds: context.getUnlockedLeafIds(),
  };
}

/** Stores the lock flag while the user has Pro, so that the lock stays after a lapse. */
export async function reconcileLock(context: WorkflowContext): Promise<void> {
  const { authenticator } = context.services;
  if (!context.getSettings().isPro || (await authenticator.isLockEnabled())) return;
  await authenticator.enableLock();
}

export function requirePro(context: WorkflowContext): void {
  if (!context.getSettings().isPro) throw new AppError('upgradeRequired', 'isPro is false');
}

/** Shows the biometric prompt, and rejects unless it succeeds. */
export async function requireAuthentication(
  context: WorkflowContext,
  promptMessage: string,
): Promise<void> {
  const result = await context.services.authenticator.authenticateUser(promptMessage);
  if (result === 'success') return;
  const code = result === 'unavailable' ? 'authenticationUnavailable' : 'authenticationRequired';
  throw new AppError(code, `authenticateUser returned "${result}"`);
}

async function unlockLeaf(context: WorkflowContext, leaf: Leaf): Promise<void> {
  if (!isAuthenticationRequired(leaf, await getAccessContext(context))) return;
  await requireAuthentication(context, 'Unlock this private leaf');
  context.markLeafUnlocked(leaf.id);
}

/** Returns the whole leaf if the tier allows it, after the biometric prompt where one is due. */
export async function authorizeLeaf(context: WorkflowContext, leafId: string): Promise<Leaf> {
  const leaf = await requireLeaf(context.database, leafId);
  if (isUpgradeRequired(leaf, getTierContext(context))) {
    throw new AppError('upgradeRequired', `Free access to leafId "${leafId}" has ended`);
  }
  await unlockLeaf(context, leaf);
  return leaf;
}

/** Like `authorizeLeaf`, for the actions that stay available after free access has ended. */
export async function authorizeLeafOnAnyTier(
  context: WorkflowContext,
  leafId: string,
): Promise<Leaf> {
  const leaf = await requireLeaf(context.database, leafId);
  await unlockLeaf(context, leaf);
  return leaf;
}
