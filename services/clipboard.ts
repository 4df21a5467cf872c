import { setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export function createDeviceClipboard(): Clipboard {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
