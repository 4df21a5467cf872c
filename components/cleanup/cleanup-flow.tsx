import { useState, type ReactNode } from 'react';

import { CleanupIntroduction } from '@/components/cleanup/cleanup-introduction';
import { CleanupReview } from '@/components/cleanup/cleanup-review';
import { CleanupSummary } from '@/components/cleanup/cleanup-summary';
import {
  createCleanupSession,
  listUndecidedLeaves,
  type CleanupDecision,
  type CleanupSession,
} from '@/domain/cleanup';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useServices } from '@/hooks/use-services';

export function CleanupFlow({ activeLeaves }: { activeLeaves: LeafSummary[] }): ReactNode {
  const { clock } = useServices();
  const [session, setSession] = useState<CleanupSession | null>(null);

  function setDecision(leafId: string, decision: CleanupDecision | undefined): void {
    setSession(
      (current) =>
        current && {
          ...current,
          decisionsByLeafId: { ...current.decisionsByLeafId, [leafId]: decision },
        },
    );
  }

  if (session === null) {
    const startSession = (): void =>
      setSession(createCleanupSession(activeLeaves, clock.getTime()));
    return <CleanupIntroduction activeLeaves={activeLeaves} onStart={startSession} />;
  }
  const leaves = listUndecidedLeaves(session, activeLeaves);
  if (session.isStopped || leaves.length === 0) {
    return <CleanupSummary session={session} remainingCount={leaves.length} />;
  }
  return (
    <CleanupReview
      session={session}
      leaf={leaves[0]}
      remainingCount={leaves.length}
      onDecision={setDecision}
      onStop={() => setSession({ ...session, isStopped: true })}
    />
  );
}
