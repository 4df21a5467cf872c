import { useRef, useState } from 'react';

import { ERROR_MESSAGES } from '@/components/feedback/error-messages';
import { showToast } from '@/components/ui/toast';
import { serializeError } from '@/domain/app-error';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';

type Action<Arguments extends unknown[]> = [
  startAction: (...parameters: Arguments) => void,
  isRunning: boolean,
];

/** Runs `task` from a press. It ignores presses during the run and tells the user of a failure. */
export function useAction<Arguments extends unknown[]>(
  task: (...parameters: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const navigation = useAppNavigation();
  const { logger } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // A second press can arrive before the state above has rendered.
  const isRunningRef = useRef(false);

  function reportFailure(error: unknown): void {
    const { code } = serializeError(error);
    // The user cancelled the prompt, or has already seen the system's own failure message.
    if (code === 'authenticationRequired') return;
    if (code === 'upgradeRequired') return navigation.navigate('Paywall');
    logger.logError('runAction', error);
    const { title, message } = ERROR_MESSAGES[code];
    showToast({ type: 'error', message: `${title}. ${message}` });
  }

  function startAction(...parameters: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    task(...parameters)
      .catch(reportFailure)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [startAction, isRunning];
}
