import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { excludeFromBackup } from '@/modules/file-access';

async function excludeDirectory(directory: Directory): Promise<void> {
  if (!directory.exists) directory.create({ intermediates: true });
  await excludeFromBackup(directory.uri);
}

/** Keeps leaves out of the system's backups. On Android the manifest does this. */
export async function excludeDataFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const directories = [
    // The images and the database.
    Paths.document,
    // UserDefaults, which holds the system search catalogue and the widget timeline.
    new Directory(Paths.cache.parentDirectory, 'Preferences'),
    ...Object.values(Paths.appleSharedContainers).map(
      (container) => new Directory(container, 'Library'),
    ),
  ];
  await Promise.all(directories.map(excludeDirectory));
}
