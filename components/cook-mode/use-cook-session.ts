import { useCallback, useState } from 'react';

import { applyCookCommand, type CookCommand, type CookPosition } from '@/domain/cook-mode';
import { useServices } from '@/hooks/use-services';
import type { RecognitionAccess } from '@/services/speech-recognizer';

export interface CookSession {
  position: CookPosition;
  isMuted: boolean;
  /** Null until the request has been answered. */
  voiceAccess: RecognitionAccess | null;
  runCommand(command: CookCommand, stepCount: number): void;
  toggleMute(): void;
  requestVoiceAccess(): void;
}

/** Call it outside `LeafGate`, so that a relock neither loses the step nor prompts again. */
export function useCookSession(): CookSession {
  const { logger, speechRecognizer } = useServices();
  const [position, setPosition] = useState<CookPosition>({ stepIndex: 0, commandCount: 0 });
  const [isMuted, setIsMuted] = useState(false);
  const [voiceAccess, setVoiceAccess] = useState<RecognitionAccess | null>(null);
  const runCommand = useCallback((command: CookCommand, stepCount: number) => {
    setPosition((current) => applyCookCommand(current, command, stepCount));
  }, []);
  const requestVoiceAccess = useCallback(() => {
    void logger
      .logRejection('requestVoiceAccess', speechRecognizer.requestAccess())
      .then((access) => setVoiceAccess(access ?? 'unsupported'));
  }, [logger, speechRecognizer]);
  const toggleMute = (): void => setIsMuted(!isMuted);
  return { position, isMuted, voiceAccess, runCommand, toggleMute, requestVoiceAccess };
}
