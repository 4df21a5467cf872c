import { Directory, File } from 'expo-file-system';

import { createDirectoryWatcher } from '@/services/system/directory-watcher';

const mockSubscription = { remove: jest.fn() };
const mockDirectory = { list: jest.fn(), watch: jest.fn(() => mockSubscription) };
jest.mock('expo-file-system', () => ({
  Directory: Object.assign(
    jest.fn(() => mockDirectory),
    { pickDirectoryAsync: jest.fn() },
  ),
  File: jest.fn(),
}));
jest.mock('@/modules/file-access', () => ({
  resolveDirectoryBookmark: async () => 'file:///desktop',
}));

beforeEach(() => jest.clearAllMocks());

it('returns null when the picker is cancelled', async () => {
  jest
    .mocked(Directory.pickDirectoryAsync)
    .mockRejectedValue({ code: 'ERR_FILE_PICKING_CANCELLED' });
  expect(await createDirectoryWatcher().pickDirectory()).toBeNull();
});

it('lists files but not subdirectories', async () => {
  const file = Object.assign(new File(), { name: 'shot.png', lastModified: 5 });
  mockDirectory.list.mockReturnValue([file, { name: 'subdirectory' }]);
  expect(await createDirectoryWatcher().listFiles('bookmark')).toEqual([
    { name: 'shot.png', modifiedAt: 5 },
  ]);
});

describe('setDirectory', () => {
  it('reports a change, so that existing files are scanned', async () => {
    const watcher = createDirectoryWatcher();
    const listener = jest.fn();
    watcher.addChangeListener(listener);
    await watcher.setDirectory('bookmark');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('watches an unchanged directory once', async () => {
    const watcher = createDirectoryWatcher();
    await watcher.setDirectory('bookmark');
    await watcher.setDirectory('bookmark');
    expect(mockDirectory.watch).toHaveBeenCalledTimes(1);
  });

  it.each([null, 'other'])('ends the previous watch for the bookmark %s', async (bookmark) => {
    const watcher = createDirectoryWatcher();
    await watcher.setDirectory('bookmark');
    await watcher.setDirectory(bookmark);
    expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
  });
});
