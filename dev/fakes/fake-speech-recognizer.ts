import { createEmitter } from '@/dev/fakes/emitter';
import type { RecognitionAccess, SpeechRecognizer } from '@/services/speech-recognizer';

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  access: RecognitionAccess;
  isListening(): boolean;
  /** Does nothing unless the app is listening. */
  emitTranscript(transcript: string): void;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  const transcripts = createEmitter<string>();
  const recognizer: FakeSpeechRecognizer = {
    access: 'granted',
    isListening: transcripts.hasListeners,
    emitTranscript: transcripts.emitEvent,
    requestAccess: async () => recognizer.access,
    startListening: transcripts.addListener,
  };
  return recognizer;
}
