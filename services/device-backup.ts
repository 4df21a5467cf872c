import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { setExcludedFromBackup } from '@/modules/file-access';
import type { Logger } from '@/services/logger';

/** The system's backup of the whole device, to iCloud or a computer. */
export interface DeviceBackup {
  /** Includes or excludes the database and the images. */
  setLeavesIncluded(isIncluded: boolean): Promise<void>;
}

async function excludeDerivedData(): Promise<void> {
  const directories = [
    // Exported files, and those of a restore in progress.
    new Directory(Paths.document, 'temporary'),
    // UserDefaults, which holds the system search catalogue and the widget timeline.
    new Directory(Paths.cache.parentDirectory, 'Preferences'),
    ...Object.values(Paths.appleSharedContainers).map(
      (container) => new Directory(container, 'Library'),
    ),
  ];
  for (const directory of directories) {
    if (!directory.exists) directory.create({ intermediates: true });
    await setExcludedFromBackup(directory.uri, true);
  }
}

/** Returns null on Android, whose rules are fixed by plugins/with-device-transfer.js. */
export function createDeviceBackup(logger: Logger): DeviceBackup | null {
  if (Platform.OS !== 'ios') return null;
  void logger.logRejection('excludeDerivedData', excludeDerivedData());
  return {
    setLeavesIncluded: (isIncluded) => setExcludedFromBackup(Paths.document.uri, !isIncluded),
  };
}
