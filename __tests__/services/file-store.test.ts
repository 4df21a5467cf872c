import { createDeviceFileStore } from '@/services/file-store';

const mockHandle = { offset: 0, readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };
const mockFile = {
  exists: false,
  size: 0,
  parentDirectory: { create: jest.fn() },
  create: jest.fn(),
  copy: jest.fn(),
  move: jest.fn(),
  delete: jest.fn(),
  open: () => mockHandle,
};
jest.mock('@/services/picker-copies', () => ({}));
jest.mock('expo-file-system', () => ({
  File: function () {
    return mockFile;
  },
  FileMode: {},
  Paths: { document: { uri: 'file:///documents/' }, availableDiskSpace: 1e9 },
}));

const URI = 'file:///photos/1.png';
const fileStore = createDeviceFileStore();

beforeEach(() => jest.resetAllMocks());

it('returns null, not 0, as the size of a missing file', async () => {
  expect(await fileStore.getFileSize(URI)).toBeNull();
});

it('does not call delete for a missing file, where it throws', async () => {
  await fileStore.deleteFile('images/1.png');
  expect(mockFile.delete).not.toHaveBeenCalled();
});

it('seeks to the offset before it reads', async () => {
  mockHandle.readBytes.mockImplementation(async (length) => [mockHandle.offset, length]);
  expect(await fileStore.readBytes(URI, 512, 16)).toEqual([512, 16]);
});

it('closes the handle after a failed read', async () => {
  mockHandle.readBytes.mockRejectedValue(new Error('EIO'));
  await expect(fileStore.readBytes(URI, 0, 1)).rejects.toThrow('EIO');
  expect(mockHandle.close).toHaveBeenCalledTimes(1);
});

it.each(['copyFile', 'moveFile'] as const)('%s creates the parent directories', async (method) => {
  await fileStore[method](URI, 'images/1.png');
  expect(mockFile.parentDirectory.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
});

it.each([
  ['a copy', mockFile.copy, () => fileStore.copyFile(URI, 'images/1.png')],
  ['a move', mockFile.move, () => fileStore.moveFile('temporary/1.png', 'images/1.png')],
  [
    'a write',
    mockHandle.writeBytes,
    async () => (await fileStore.openWriter('backup.tar')).writeBytes(new Uint8Array(1)),
  ],
])('reports storageFull for %s on a full device', async (_name, nativeCall, runOperation) => {
  nativeCall.mockRejectedValue(new Error('ENOSPC'));
  await expect(runOperation()).rejects.toMatchObject({ code: 'storageFull' });
});
