import type { SpeechSynthesizer } from '@/services/speech-synthesizer';

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  spokenTexts: string[];
  /** When false, an utterance lasts until it is interrupted or `stopSpeaking` is called. */
  endsImmediately: boolean;
  isSpeaking(): boolean;
}

export function createFakeSpeechSynthesizer(): FakeSpeechSynthesizer {
  let resolveUtterance: (() => void) | null = null;

  function endUtterance(): void {
    resolveUtterance?.();
    resolveUtterance = null;
  }

  const synthesizer: FakeSpeechSynthesizer = {
    spokenTexts: [],
    endsImmediately: true,
    isSpeaking: () => resolveUtterance !== null,
    speakText(text) {
      endUtterance();
      synthesizer.spokenTexts.push(text);
      return new Promise((resolve) => {
        resolveUtterance = resolve;
        if (synthesizer.endsImmediately) endUtterance();
      });
    },
    stopSpeaking: async () => endUtterance(),
  };
  return synthesizer;
}
