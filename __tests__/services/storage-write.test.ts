import { Paths } from 'expo-file-system';

import { runStorageWrite } from '@/services/storage-write';

jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 1e9 } }));

afterEach(() => jest.restoreAllMocks());

it.each(['write failed: ENOSPC (No space left on device)', 'database or disk is full'])(
  'reports storageFull for the message "%s"',
  async (message) => {
    const write = runStorageWrite(() => Promise.reject(new Error(message)));
    await expect(write).rejects.toMatchObject({ code: 'storageFull' });
  },
);

it('reports storageFull for a localised message when no space is available', async () => {
  jest.replaceProperty(Paths, 'availableDiskSpace', 0);
  const write = runStorageWrite(() => Promise.reject(new Error('Espace insuffisant')));
  await expect(write).rejects.toMatchObject({ code: 'storageFull' });
});

it('rethrows any other failure unchanged', async () => {
  const error = new Error('Permission denied');
  await expect(runStorageWrite(() => Promise.reject(error))).rejects.toBe(error);
});
