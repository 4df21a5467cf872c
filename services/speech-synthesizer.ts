export interface SpeechSynthesizer {
  /** Interrupts the current utterance. Resolves when this one ends, is stopped or fails. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}
