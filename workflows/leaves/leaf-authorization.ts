import pTimeout from 'p-timeout';

import { listLeavesById } from '@/database/leaf-repository';
import { hasLockFlag, insertLockFlag } from '@/database/lock-repository';
import { AppError } from '@/domain/app-error';
import type { Leaf } from '@/domain/leaves/leaf';
import {
  isAuthenticationRequired,
  isUpgradeRequired,
  type AccessContext,
} from '@/domain/leaves/leaf-access';
import { requireLeaf } from '@/workflows/leaves/write-leaf';
import { getTierContext, type WorkflowContext } from '@/workflows/workflow-context';

const FOREGROUND_TIMEOUT_MS = 2000;

async function isLockEnabled(context: WorkflowContext): Promise<boolean> {
  return (
    context.getSettings().isPro ||
    (await hasLockFlag(context.database)) ||
    context.services.authenticator.isLockEnabled()
  );
}

export async function getAccessContext(context: WorkflowContext): Promise<AccessContext> {
  return {
    isLockEnabled: await isLockEnabled(context),
    ...getTierContext(context),
    unlockedLeafIds: context.getUnlockedLeafIds(),
  };
}

/** Stores both copies of the lock flag, so that the lock outlasts a lapse or the loss of either. */
export async function reconcileLock(context: WorkflowContext): Promise<void> {
  if (!(await isLockEnabled(context))) return;
  const { authenticator } = context.services;
  await insertLockFlag(context.database);
  if (!(await authenticator.isLockEnabled())) await authenticator.enableLock();
}

export function requirePro(context: WorkflowContext): void {
  if (!context.getSettings().isPro) throw new AppError('upgradeRequired', 'isPro is false');
}

/**
 * Resolves to false unless the app is in the foreground, or returns to it at once. Android's passcode
 * screen is another activity, whose result arrives just before the app resumes.
 */
async function waitForForeground({ services }: WorkflowContext): Promise<boolean> {
  const { appState, clock } = services;
  if (appState.getStatus() !== 'background') return true;
  const startedAt = clock.getTime();
  let removeListener = (): void => {};
  const statusChange = new Promise((resolve) => {
    removeListener = appState.addStatusListener(resolve);
  });
  await pTimeout(statusChange, { milliseconds: FOREGROUND_TIMEOUT_MS, message: false });
  removeListener();
  // Timers stop in the background, so only the clock shows how long the wait was.
  const elapsedMs = Math.abs(clock.getTime() - startedAt);
  return appState.getStatus() !== 'background' && elapsedMs <= FOREGROUND_TIMEOUT_MS;
}

/** Shows the biometric prompt, and rejects unless it succeeds while the user is in the app. */
export async function requireAuthentication(
  context: WorkflowContext,
  promptMessage: string,
): Promise<void> {
  const result = await context.services.authenticator.authenticateUser(promptMessage);
  if (result === 'success') {
    if (await waitForForeground(context)) return;
    throw new AppError('authenticationRequired', 'authenticateUser succeeded in the background');
  }
  const code = result === 'unavailable' ? 'authenticationUnavailable' : 'authenticationRequired';
  throw new AppError(code, `authenticateUser returned "${result}"`);
}

/** Shows one prompt for all of `leaves` that are locked. */
async function unlockLeaves(context: WorkflowContext, leaves: Leaf[]): Promise<void> {
  const accessContext = await getAccessContext(context);
  const lockedLeaves = leaves.filter((leaf) => isAuthenticationRequired(leaf, accessContext));
  if (lockedLeaves.length === 0) return;
  const subject = lockedLeaves.length === 1 ? 'this private leaf' : 'these private leaves';
  await requireAuthentication(context, `Unlock ${subject}`);
  for (const { id } of lockedLeaves) context.markLeafUnlocked(id);
}

/** Returns the whole leaf if the tier allows it, after the biometric prompt where one is due. */
export async function authorizeLeaf(context: WorkflowContext, leafId: string): Promise<Leaf> {
  const leaf = await requireLeaf(context.database, leafId);
  if (isUpgradeRequired(leaf, getTierContext(context))) {
    throw new AppError('upgradeRequired', `Free access to leafId "${leafId}" has ended`);
  }
  await unlockLeaves(context, [leaf]);
  return leaf;
}

/** Like `authorizeLeaf`, for the actions that stay available after free access has ended. */
export async function authorizeLeafOnAnyTier(
  context: WorkflowContext,
  leafId: string,
): Promise<Leaf> {
  const leaf = await requireLeaf(context.database, leafId);
  await unlockLeaves(context, [leaf]);
  return leaf;
}

export async function authorizeLeavesOnAnyTier(
  context: WorkflowContext,
  leafIds: string[],
): Promise<void> {
  const leaves = await listLeavesById(context.database, leafIds, { isSensitiveOnly: true });
  await unlockLeaves(context, leaves);
}
