import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/duration';

const CLEANUP_DURATION_MS = 10 * MINUTE_MS;
const STALE_TIMEOUT_MS = 14 * DAY_MS;

export type CleanupDecision = 'kept' | 'archived' | 'acted';

export interface CleanupSession {
  endAt: number;
  /** Fixed at the start, because opening a leaf to look at it ends its staleness. */
  leafIds: string[];
  decisionsByLeafId: Record<string, CleanupDecision | undefined>;
  isStopped: boolean;
}

/** Returns the active, undated leaves that are unopened for 14 days. */
export function findStaleLeaves(leaves: readonly LeafSummary[], now: number): LeafSummary[] {
  const maxOpenedAt = now - STALE_TIMEOUT_MS;
  return leaves.filter(
    (leaf) =>
      leaf.dueAt === null &&
      leaf.lastOpenedAt <= maxOpenedAt &&
      getLeafState(leaf, now) !== 'archived',
  );
}

/** Starts with the least recently opened leaf. */
export function createCleanupSession(leaves: readonly LeafSummary[], now: number): CleanupSession {
  const leafIds = findStaleLeaves(leaves, now)
    .sort((first, second) => first.lastOpenedAt - second.lastOpenedAt)
    .map(({ id }) => id);
  return { endAt: now + CLEANUP_DURATION_MS, leafIds, decisionsByLeafId: {}, isStopped: false };
}

/** Omits leaves that were archived or deleted on another screen during the session. */
export function listUndecidedLeaves(
  session: CleanupSession,
  activeLeaves: readonly LeafSummary[],
): LeafSummary[] {
  const leavesById = new Map(activeLeaves.map((leaf) => [leaf.id, leaf]));
  return session.leafIds
    .filter((leafId) => session.decisionsByLeafId[leafId] === undefined)
    .flatMap((leafId) => leavesById.get(leafId) ?? []);
}

export function countDecisions(session: CleanupSession, decision: CleanupDecision): number {
  return Object.values(session.decisionsByLeafId).filter((value) => value === decision).length;
}

/** Returns "9:05", or null when no time remains. */
export function formatRemainingTime(remainingMs: number): string | null {
  if (remainingMs <= 0) return null;
  const totalSeconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
