import { useEffect, useEffectEvent, useState } from 'react';

import { useNewScreenshots } from '@/components/bulk-import/use-new-screenshots';
import { showRetryToast } from '@/components/leaf-detail/recognition-notice';
import { showToast } from '@/components/ui/toast';
import type { AppErrorCode } from '@/domain/app-error';
import type { Screenshot } from '@/domain/images/screenshot';
import type { Draft } from '@/domain/leaves/draft';
import { useAppDispatch } from '@/hooks/use-app-dispatch';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useWorkflow } from '@/hooks/use-workflow';
import { importFinished, type QueuedImport } from '@/store/import-queue-slice';
import { startImportRequest, type RequestOutcome } from '@/workflows/import/import-request';
import type { DuplicateImport, ImportProgress } from '@/workflows/import/prepare-import';

/** A duplicate is found within this time, so the sheet does not open only to close again. */
const OPEN_DELAY_MS = 300;

type ImportState =
  | { stage: 'starting' }
  | { stage: 'locating' }
  | ImportProgress
  | { stage: 'review'; screenshot: Screenshot }
  | { stage: 'failed'; code: AppErrorCode };

export interface ImportSession {
  state: ImportState;
  closeSession(): void;
  /** Closes the session and opens the leaf that has the screenshot, which offers its unsaved drafts. */
  openDuplicate(leafId: string): void;
  retryRequest(): void;
}

/** Runs `request` while the calling component is mounted. */
export function useImportSession(
  request: QueuedImport,
  onDraftsReady: (drafts: Draft[]) => void,
): ImportSession {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const startRequest = useWorkflow(startImportRequest);
  const [state, setState] = useState<ImportState>({ stage: 'starting' });
  const [attemptIndex, setAttemptIndex] = useState(0);
  const newCount = useNewScreenshots().data?.length ?? 0;

  function closeSession(): void {
    dispatch(importFinished(request.id));
  }

  function openDuplicate(leafId: string, duplicate?: DuplicateImport): void {
    closeSession();
    navigation.navigate('Leaf', {
      leafId,
      draftOffer: { contentHash: duplicate?.contentHash ?? null },
    });
    if (duplicate?.retry) return showRetryToast(duplicate.retry);
    const gridAction = {
      label: `See ${newCount} new`,
      onPress: () => navigation.navigate('NewScreenshots'),
    };
    showToast({
      type: 'info',
      message: 'You’ve already caught this one.',
      action: newCount > 0 ? gridAction : undefined,
    });
  }

  function retryRequest(): void {
    setState({ stage: 'locating' });
    setAttemptIndex(attemptIndex + 1);
  }

  const handleOutcome = useEffectEvent((outcome: RequestOutcome): void => {
    switch (outcome.status) {
      case 'ready':
        onDraftsReady(outcome.drafts);
        return setState({ stage: 'review', screenshot: outcome.screenshot });
      case 'bulkStarted':
        closeSession();
        return navigation.navigate('BulkImport');
      case 'duplicate':
        return openDuplicate(outcome.leafId, outcome);
      case 'failed':
        return setState({ stage: 'failed', code: outcome.code });
      case 'dismissed':
        return closeSession();
      case 'savedAsNote':
        closeSession();
        return showToast({
          type: 'info',
          message: 'That couldn’t be read, so it’s saved as a note.',
          action: {
            label: 'Open',
            onPress: () => navigation.navigate('Leaf', { leafId: outcome.leafId }),
          },
        });
    }
  });

  useEffect(() => {
    let isOpen = true;
    const handle = startRequest(request, (progress) => isOpen && setState(progress));
    void handle.outcome.then((outcome) => isOpen && handleOutcome(outcome));
    return () => {
      isOpen = false;
      void handle.closeRequest();
    };
  }, [request, attemptIndex, startRequest]);

  useEffect(() => {
    const openSheet = (): void =>
      setState((current) => (current.stage === 'starting' ? { stage: 'locating' } : current));
    const timer = state.stage === 'starting' ? setTimeout(openSheet, OPEN_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [state.stage]);

  return { state, closeSession, openDuplicate, retryRequest };
}
