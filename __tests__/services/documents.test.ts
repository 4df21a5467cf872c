import { createDeviceDocuments } from '@/services/documents';
import { moveIntoStore } from '@/services/file-store';

jest.mock('expo-file-system', () => ({
  File: { pickFileAsync: async () => ({ canceled: true, result: null }) },
}));
jest.mock('expo-print', () => ({
  printToFileAsync: async () => ({ uri: 'file:///cache/print.pdf' }),
}));
jest.mock('@/services/picker-copies', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('@/services/file-store', () => ({ moveIntoStore: jest.fn() }));

it('moves a rendered PDF out of the cache', async () => {
  await createDeviceDocuments().renderPdf('<p>Text</p>', 'exports/leaf.pdf');
  expect(moveIntoStore).toHaveBeenCalledWith('file:///cache/print.pdf', 'exports/leaf.pdf');
});

it('returns null when the picker is cancelled', async () => {
  expect(await createDeviceDocuments().pickFile()).toBeNull();
});
