import { onTranslateTask } from '@bsky.app/expo-translate-text';
import { z } from 'zod';

export interface Translator {
  /** `targetLanguage` is an ISO 639-1 code. Rejects when the device cannot translate the text. */
  translateText(text: string, targetLanguage: string): Promise<string>;
}

export function createDeviceTranslator(): Translator {
  return {
    // The library's other API, the system's translation sheet, can send the text to a server.
    async translateText(text, targetLanguage) {
      const result = await onTranslateTask({ input: text, targetLangCode: targetLanguage });
      return z.string().parse(result.translatedTexts);
    },
  };
}
