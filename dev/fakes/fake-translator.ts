import type { Translator } from '@/services/translator';

export interface FakeTranslator extends Translator {
  isUnavailable: boolean;
  requests: { text: string; targetLanguage: string }[];
}

/** Returns the text unchanged after a language tag: "[en] Bonjour". */
export function createFakeTranslator(): FakeTranslator {
  const translator: FakeTranslator = {
    isSupported: true,
    isUnavailable: false,
    requests: [],
    async translateText(text, targetLanguage) {
      translator.requests.push({ text, targetLanguage });
      if (translator.isUnavailable) throw new Error(`No model for language "${targetLanguage}"`);
      return `[${targetLanguage}] ${text}`;
    },
  };
  return translator;
}
