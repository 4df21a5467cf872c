import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

import { pickImages } from '@/services/image-picker';
import { createTestLogger, takeLoggedOperations } from '@/test/test-logger';

const mockGetCreationTime = jest.fn();
jest.mock('expo-media-library', () => ({
  Asset: jest.fn(() => ({ getCreationTime: mockGetCreationTime })),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

async function pickImage(image: Partial<ImagePickerAsset>) {
  const assets = [{ uri: 'file:///cache/1.png', width: 1, height: 1, ...image }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return (await pickImages(createTestLogger(), { canReadLibrary: true }))[0];
}

beforeEach(() => mockGetCreationTime.mockResolvedValue(1234));

it("converts the picker's id to the photo library's form", async () => {
  const expected = Platform.select({
    ios: 'ph://42',
    android: 'content://media/external/images/media/42',
  });
  expect((await pickImage({ assetId: '42' })).assetId).toBe(expected);
});

it("returns the photo library's creation time", async () => {
  expect((await pickImage({ assetId: '42' })).capturedAt).toBe(1234);
});

it('returns no capture time when the photo library does not return the asset', async () => {
  mockGetCreationTime.mockRejectedValue(new Error('Asset not found'));
  expect((await pickImage({ assetId: '42' })).capturedAt).toBeNull();
  expect(takeLoggedOperations()).toEqual(['getCreationTime']);
});

it('returns the original file name', async () => {
  expect((await pickImage({ fileName: 'IMG_1.png' })).fileName).toBe('IMG_1.png');
});
