import { useEffect, useEffectEvent, useState } from 'react';

import type { CookSession } from '@/components/cook-mode/use-cook-session';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useServices } from '@/hooks/use-services';

/**
 * After each command, speaks `utterance` unless it is null, and only then listens, because a step
 * can contain a command word. Returns true while listening.
 */
export function useVoiceControl(
  session: CookSession,
  utterance: string | null,
  onTranscript: (transcript: string) => void,
): boolean {
  const { position, voiceAccess, requestVoiceAccess } = session;
  const { logger, speechRecognizer, speechSynthesizer } = useServices();
  const isVisible = useIsScreenVisible();
  const [isListening, setIsListening] = useState(false);
  const handleTranscript = useEffectEvent(onTranscript);

  useEffect(() => {
    if (voiceAccess === null) requestVoiceAccess();
  }, [voiceAccess, requestVoiceAccess]);

  useEffect(() => {
    if (!isVisible || voiceAccess === null) return;
    let isCancelled = false;
    let stopListening: (() => void) | undefined;

    async function speakThenListen(): Promise<void> {
      if (utterance !== null) await speechSynthesizer.speakText(utterance);
      if (isCancelled || voiceAccess !== 'granted') return;
      stopListening = speechRecognizer.startListening((transcript) => handleTranscript(transcript));
      setIsListening(true);
    }

    void logger.logRejection('speakThenListen', speakThenListen());
    return () => {
      isCancelled = true;
      stopListening?.();
      setIsListening(false);
      void logger.logRejection('stopSpeaking', speechSynthesizer.stopSpeaking());
    };
  }, [isVisible, voiceAccess, position, utterance, logger, speechRecognizer, speechSynthesizer]);

  return isListening;
}
