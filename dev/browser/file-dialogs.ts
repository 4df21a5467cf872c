import type { BrowserFileStore } from '@/dev/browser/browser-file-store';
import type { SharedFile } from '@/dev/fakes/fake-documents';
import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import type { ScreenshotSource } from '@/domain/images/screenshot';

export async function readFileBytes(file: File): Promise<Uint8Array> {
  return new Uint8Array(await file.arrayBuffer());
}

/** Copies `file` to the fake device, outside the app, and returns its URI. */
export async function storeExternalFile(fileStore: FakeFileStore, file: File): Promise<string> {
  const uri = `file:///external/${crypto.randomUUID()}/${file.name}`;
  fileStore.writeFile(uri, await readFileBytes(file));
  return uri;
}

export async function storeExternalImages(
  fileStore: FakeFileStore,
  files: File[],
): Promise<ScreenshotSource[]> {
  const uris = await Promise.all(files.map((file) => storeExternalFile(fileStore, file)));
  return uris.map((uri) => ({ uri, assetId: null, capturedAt: null }));
}

/** Returns null when the dialog is cancelled. */
export function openFileDialog(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.item(0) ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function downloadFile(
  fileStore: BrowserFileStore,
  { uri, name, mimeType }: SharedFile,
): void {
  // A fake PDF holds its HTML source.
  const download = mimeType === 'application/pdf' ? `${name}.html` : name;
  Object.assign(document.createElement('a'), {
    href: fileStore.getObjectUrl(uri),
    download,
  }).click();
}
