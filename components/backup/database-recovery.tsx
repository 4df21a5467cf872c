import { useState, type ReactNode } from 'react';

import { ERROR_MESSAGES } from '@/components/feedback/error-messages';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { useServices } from '@/hooks/use-services';
import { useWorkflow } from '@/hooks/use-workflow';
import { replaceDatabase } from '@/workflows/initialize-storage';
import { QUARANTINE_DAY_COUNT } from '@/workflows/quarantine';

interface DatabaseRecoveryProps {
  onRetry: () => void;
  /** Called when an empty database has taken the place of the unreadable one. */
  onReplaced: () => void;
}

/** It also renders before the navigator and the dialogs exist, so it confirms in place. */
export function DatabaseRecovery({ onRetry, onReplaced }: DatabaseRecoveryProps): ReactNode {
  const { logger } = useServices();
  const runReplacement = useWorkflow(replaceDatabase);
  const [step, setStep] = useState<'error' | 'confirmation' | 'running' | 'failure'>('error');

  async function startReplacement(): Promise<void> {
    setStep('running');
    try {
      await runReplacement();
      onReplaced();
    } catch (error) {
      logger.logError('replaceDatabase', error);
      setStep('failure');
    }
  }

  if (step === 'running') return <LoadingState />;
  if (step === 'confirmation') {
    return (
      <EmptyState
        title="Set these leaves aside?"
        message={`Nableaf starts with no leaves, so that you can restore a backup or catch your screenshots again. The damaged file and its images stay on this device for ${QUARANTINE_DAY_COUNT} days, and are then deleted.`}
        action={{ label: 'Set aside', onPress: () => void startReplacement() }}
        secondaryAction={{ label: 'Cancel', onPress: () => setStep('error') }}
      />
    );
  }
  return (
    <ErrorState
      {...ERROR_MESSAGES[step === 'failure' ? 'unexpected' : 'databaseUnreadable']}
      onRetry={onRetry}
      secondaryAction={{ label: 'Set aside and restore', onPress: () => setStep('confirmation') }}
    />
  );
}
