export interface Translator {
  /** `targetLanguage` is an ISO 639-1 code. Rejects when the device cannot translate the text. */
  translateText(text: string, targetLanguage: string): Promise<string>;
}
