import { onTranslateTask } from '@bsky.app/expo-translate-text';
import { Platform } from 'react-native';
import { z } from 'zod';

export interface Translator {
  /** False when the operating system has no on-device translation. */
  isSupported: boolean;
  /** `targetLanguage` is an ISO 639-1 code. Rejects when the device cannot translate the text. */
  translateText(text: string, targetLanguage: string): Promise<string>;
}

const MIN_IOS_VERSION = 18;

export function createDeviceTranslator(): Translator {
  return {
    isSupported: Platform.OS !== 'ios' || Number.parseInt(Platform.Version, 10) >= MIN_IOS_VERSION,
    // The library's other API, the system's translation sheet, can send the text to a server.
    async translateText(text, targetLanguage) {
      const result = await onTranslateTask({ input: text, targetLangCode: targetLanguage });
      return z.string().parse(result.translatedTexts);
    },
  };
}
