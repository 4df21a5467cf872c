import { useState, type ReactNode } from 'react';

import { CleanupIntroduction } from '@/components/cleanup/cleanup-introduction';
import { CleanupReview } from '@/components/cleanup/cleanup-review';
import { CleanupSummary } from '@/components/cleanup/cleanup-summary';
import { useAction } from '@/components/feedback/use-action';
import {
  createCleanupSession,
  listUndecidedLeaves,
  type CleanupDecision,
  type CleanupSession,
} from '@/domain/cleanup';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { useServices } from '@/hooks/use-services';
import { useWorkflow } from '@/hooks/use-workflow';
import { restoreLeaf } from '@/workflows/leaves/leaf-commands';

export function CleanupFlow({ activeLeaves }: { activeLeaves: LeafSummary[] }): ReactNode {
  const { clock } = useServices();
  const [session, setSession] = useState<CleanupSession | null>(null);
  const [archivedLeafId, setArchivedLeafId] = useState<string | null>(null);
  const runRestore = useWorkflow(restoreLeaf);

  function setDecision(leafId: string, decision: CleanupDecision | undefined): void {
    setArchivedLeafId(decision === 'archived' ? leafId : null);
    setSession(
      (current) =>
        current && {
          ...current,
          decisionsByLeafId: { ...current.decisionsByLeafId, [leafId]: decision },
        },
    );
  }

  const [undoArchive] = useAction(async (leafId: string) => {
    await runRestore(leafId);
    setDecision(leafId, undefined);
  });
  const onUndo = archivedLeafId === null ? null : (): void => undoArchive(archivedLeafId);

  if (session === null) {
    const startSession = (): void =>
      setSession(createCleanupSession(activeLeaves, clock.getTime()));
    return <CleanupIntroduction activeLeaves={activeLeaves} onStart={startSession} />;
  }
  const leaves = listUndecidedLeaves(session, activeLeaves);
  if (session.isStopped || leaves.length === 0) {
    return <CleanupSummary session={session} remainingCount={leaves.length} onUndo={onUndo} />;
  }
  return (
    <CleanupReview
      session={session}
      leaf={leaves[0]}
      remainingCount={leaves.length}
      onDecision={setDecision}
      onUndo={onUndo}
      onStop={() => setSession({ ...session, isStopped: true })}
    />
  );
}
