import { Platform } from 'react-native';

import { createDeviceSystem } from '@/services/system/device-system';
import { createTestLogger } from '@/test/test-logger';

jest.mock('expo-alternate-app-icons', () => ({ supportsAlternateIcons: true }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-widgets', () => ({}));

function listSupportedSurfaces(): string[] {
  return Object.entries(createDeviceSystem(createTestLogger())).flatMap(([name, surface]) =>
    surface ? name : [],
  );
}

afterEach(() => jest.restoreAllMocks());

if (Platform.OS === 'ios') {
  const platform = Platform;

  test('a phone has the lock-screen surfaces and the watch, but no watched directory', () => {
    const surfaces = listSupportedSurfaces();

    expect(surfaces).toEqual(expect.arrayContaining(['mascotActivity', 'ticketActivity', 'watch']));
    expect(surfaces).not.toContain('directoryWatcher');
  });

  test('a tablet has the watched directory, but no watch or Live Activity', () => {
    jest.spyOn(platform, 'isPad', 'get').mockReturnValue(true);
    jest.spyOn(platform, 'Version', 'get').mockReturnValue('18.0');

    expect(listSupportedSurfaces()).toEqual([
      'appIcon',
      'directoryWatcher',
      'search',
      'ticketWidget',
      'hasAppIntents',
    ]);
  });

  test('system search is absent before iOS 18', () => {
    jest.spyOn(platform, 'Version', 'get').mockReturnValue('17.7');

    expect(listSupportedSurfaces()).not.toContain('search');
  });
} else {
  test('Android has the launcher shortcuts and the ticket notification', () => {
    expect(listSupportedSurfaces()).toEqual(['launcherShortcut', 'search', 'ticketActivity']);
  });
}
