import * as Speech from 'expo-speech';
import pTimeout from 'p-timeout';

import { SECOND_MS } from '@/domain/time/duration';
import type { Logger } from '@/services/logger';

export interface SpeechSynthesizer {
  /** Interrupts the current utterance. Resolves when this one ends, is stopped or fails. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

// Android rejects an utterance of more than 4,000 characters. Chunks end between words.
const TEXT_CHUNK = /\S[\s\S]{0,2999}(?=\s|$)|\S{3000}/g;
// A native failure can emit no event, so an utterance has a timeout that even a slow voice meets.
const BASE_TIMEOUT_MS = 5 * SECOND_MS;
const TIMEOUT_PER_CHARACTER_MS = 200;

function speakChunk(text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      // The app's default audio session on iOS is muted in silent mode.
      useApplicationAudioSession: false,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

export function createDeviceSpeechSynthesizer(logger: Logger): SpeechSynthesizer {
  let resolveInterruption: (() => void) | undefined;

  function stopSpeaking(): Promise<void> {
    resolveInterruption?.();
    return Speech.stop();
  }

  async function speakText(text: string): Promise<void> {
    // Native calls run in order. Awaiting this one would let a later stop precede the utterance.
    void logger.logRejection('stopSpeaking', stopSpeaking());
    const interruption = new Promise<void>((resolve) => {
      resolveInterruption = resolve;
    });
    const chunks = text.match(TEXT_CHUNK) ?? [];
    const completion = Promise.all(
      chunks.map((chunk) => logger.logRejection('speakText', speakChunk(chunk))),
    );
    await pTimeout(Promise.race([completion, interruption]), {
      milliseconds: BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS,
      fallback: () => undefined,
    });
  }

  return { speakText, stopSpeaking };
}
