import type { Clipboard } from '@/services/clipboard';

export interface FakeClipboard extends Clipboard {
  copiedTexts: string[];
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    copiedTexts: [],
    copyText: async (text) => void clipboard.copiedTexts.push(text),
  };
  return clipboard;
}
