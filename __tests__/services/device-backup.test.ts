import { Platform } from 'react-native';

import { setExcludedFromBackup } from '@/modules/file-access';
import { createDeviceBackup } from '@/services/device-backup';
import { createTestServices } from '@/test/create-test-services';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@/modules/file-access', () => ({ setExcludedFromBackup: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn((parent, name) => ({ uri: `${parent.uri}/${name}`, exists: true })),
  Paths: {
    document: { uri: 'Documents' },
    cache: { parentDirectory: { uri: 'Library' } },
    appleSharedContainers: { group: { uri: 'Group' } },
  },
}));

const { logger } = createTestServices();

afterEach(() => jest.restoreAllMocks());

it('always excludes temporary files and the data of system surfaces', async () => {
  createDeviceBackup(logger);
  await new Promise(setImmediate);
  expect(jest.mocked(setExcludedFromBackup).mock.calls).toEqual([
    ['Documents/temporary', true],
    ['Library/Preferences', true],
    ['Group/Library', true],
  ]);
});

it.each([true, false])('applies isIncluded %s to the documents directory', async (isIncluded) => {
  await createDeviceBackup(logger)?.setLeavesIncluded(isIncluded);
  expect(setExcludedFromBackup).toHaveBeenCalledWith('Documents', !isIncluded);
});

it('is null on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createDeviceBackup(logger)).toBeNull();
});
