import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** expo-image-picker writes its copies here, below the cache directory, on both platforms. */
const IMAGE_DIRECTORY_NAME = 'ImagePicker';
const DOCUMENT_DIRECTORY_NAME = 'picked-files';

/**
 * Returns the URI to read a picked document from. iOS gives a copy in a temporary directory of its
 * own choice, so that moves to where it can be found again. Android gives the original.
 */
export async function adoptPickedFile(file: File): Promise<string> {
  if (Platform.OS !== 'ios') return file.uri;
  const directory = new Directory(Paths.cache, DOCUMENT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const copy = new File(directory, 'document');
  await file.move(copy, { overwrite: true });
  return copy.uri;
}

export async function deletePickerCopy(uri: string): Promise<void> {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export async function deleteAllPickerCopies(): Promise<void> {
  for (const name of [IMAGE_DIRECTORY_NAME, DOCUMENT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
