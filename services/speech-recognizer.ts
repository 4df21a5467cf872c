/** `unsupported` means that the device cannot recognise speech without a server. */
export type RecognitionAccess = 'granted' | 'denied' | 'unsupported';

export interface SpeechRecognizer {
  requestAccess(): Promise<RecognitionAccess>;
  /** Reports each newly heard phrase once, until the returned function is called. */
  startListening(listener: (transcript: string) => void): () => void;
}
