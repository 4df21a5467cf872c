import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { adoptPickedFile, deleteAllPickerCopies, deletePickerCopy } from '@/services/picker-copies';

const mockUris = new Set<string>();
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return [...mockUris].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error(`uri "${this.uri}" does not exist`);
      for (const uri of mockUris) if (uri.startsWith(this.uri)) mockUris.delete(uri);
    }
    async move(destination: Entry) {
      this.delete();
      mockUris.add(destination.uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const IMAGE_COPY_URI = 'file:///cache/ImagePicker/1.png';
const DOCUMENT_URI = 'file:///inbox/backup.tar';

function addFile(uri: string): File {
  mockUris.add(uri);
  return new File(uri);
}

beforeEach(() => mockUris.clear());

describe('deletePickerCopy', () => {
  it('deletes a file in the cache directory', async () => {
    await deletePickerCopy(addFile(IMAGE_COPY_URI).uri);
    expect([...mockUris]).toEqual([]);
  });

  it('keeps a file outside the cache directory', async () => {
    await deletePickerCopy(addFile(DOCUMENT_URI).uri);
    expect([...mockUris]).toEqual([DOCUMENT_URI]);
  });

  it('resolves for a missing file', async () => {
    await expect(deletePickerCopy(IMAGE_COPY_URI)).resolves.toBeUndefined();
  });
});

describe('deleteAllPickerCopies', () => {
  it('deletes only the directories of the pickers', async () => {
    addFile(IMAGE_COPY_URI);
    const otherFile = addFile('file:///cache/incoming-images/1.png');

    await deleteAllPickerCopies();

    expect([...mockUris]).toEqual([otherFile.uri]);
  });

  it.each([
    ['ios', []],
    ['android', [DOCUMENT_URI]],
  ])('after a document is picked on %s, leaves %j', async (OS, expectedUris) => {
    Object.assign(Platform, { OS });
    await adoptPickedFile(addFile(DOCUMENT_URI));

    await deleteAllPickerCopies();

    expect([...mockUris]).toEqual(expectedUris);
  });
});
