import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { moveIntoStore } from '@/services/file-store';
import { adoptPickedFile } from '@/services/picker-copies';
import { runStorageWrite } from '@/services/storage-write';

export interface Documents {
  /** Writes a PDF to a path in the file store. Images in `html` must be data URIs. */
  renderPdf(html: string, destinationPath: string): Promise<void>;
  /** Opens the share sheet, which reports no outcome. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Returns a URI that the file store can read, or null when the picker is cancelled. */
  pickFile(): Promise<string | null>;
}

export function createDeviceDocuments(): Documents {
  return {
    async renderPdf(html, destinationPath) {
      const { uri } = await runStorageWrite(() => printToFileAsync({ html }));
      await moveIntoStore(uri, destinationPath);
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    async pickFile() {
      const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      return result && adoptPickedFile(result);
    },
  };
}
