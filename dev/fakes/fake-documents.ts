import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import type { Documents } from '@/services/documents';

export interface SharedFile {
  /** A copy outside the app, which outlives the app's temporary file. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface FakeDocuments extends Documents {
  sharedFiles: SharedFile[];
  /** What `pickFile` returns. */
  pickerSelection: string | null;
}

/** There is no PDF renderer: `renderPdf` writes its HTML source to the destination. */
export function createFakeDocuments(fileStore: FakeFileStore): FakeDocuments {
  const documents: FakeDocuments = {
    sharedFiles: [],
    pickerSelection: null,
    renderPdf: async (html, destinationPath) =>
      fileStore.writeDocument(destinationPath, new TextEncoder().encode(html)),
    async shareFile(sourceUri, mimeType) {
      const name = sourceUri.slice(sourceUri.lastIndexOf('/') + 1);
      const uri = `file:///shared/${documents.sharedFiles.length}/${name}`;
      fileStore.writeFile(uri, fileStore.readFile(sourceUri));
      documents.sharedFiles.push({ uri, name, mimeType });
    },
    pickFile: async () => documents.pickerSelection,
  };
  return documents;
}
