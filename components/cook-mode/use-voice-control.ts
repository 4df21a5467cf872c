import { useEffect, useState } from 'react';

import type { CookSession } from '@/components/cook-mode/use-cook-session';
import { parseCookCommand } from '@/domain/cook-mode';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useServices } from '@/hooks/use-services';

/**
 * After each command, speaks `utterance` unless it is null, and only then listens, because a step
 * can contain a command word. Returns true while listening.
 */
export function useVoiceControl(
  session: CookSession,
  utterance: string | null,
  stepCount: number,
): boolean {
  const { position, voiceAccess, runCommand, requestVoiceAccess } = session;
  const { logger, speechRecognizer, speechSynthesizer } = useServices();
  const isVisible = useIsScreenVisible();
  const [isListening, setIsListening] = useState(false);

  useEffect(() => {
    if (voiceAccess === null) requestVoiceAccess();
  }, [voiceAccess, requestVoiceAccess]);

  useEffect(() => {
    if (!isVisible || voiceAccess === null) return;
    let isCancelled = false;
    let stopListening: (() => void) | undefined;

    function handleTranscript(transcript: string): void {
      const command = parseCookCommand(transcript);
      if (command !== null) runCommand(command, stepCount);
    }

    async function speakThenListen(): Promise<void> {
      if (utterance !== null) await speechSynthesizer.speakText(utterance);
      if (isCancelled || voiceAccess !== 'granted') return;
      stopListening = speechRecognizer.startListening(handleTranscript);
      setIsListening(true);
    }

    void logger.logRejection('speakThenListen', speakThenListen());
    return () => {
      isCancelled = true;
      stopListening?.();
      setIsListening(false);
      void logger.logRejection('stopSpeaking', speechSynthesizer.stopSpeaking());
    };
  }, [
    isVisible,
    voiceAccess,
    position,
    utterance,
    stepCount,
    runCommand,
    logger,
    speechRecognizer,
    speechSynthesizer,
  ]);

  return isListening;
}
