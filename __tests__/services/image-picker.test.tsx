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

const EXIF = { DateTimeOriginal: '2027:03:10 18:05:09' };
const EXIF_LOCAL_TIME = new Date(2027, 2, 10, 18, 5, 9).getTime();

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

it("prefers the photo library's creation time to EXIF", async () => {
  expect((await pickImage({ assetId: '42', exif: EXIF })).capturedAt).toBe(1234);
});

it('reads EXIF in the device zone when the photo library does not return the asset', async () => {
  mockGetCreationTime.mockRejectedValue(new Error('Asset not found'));
  expect((await pickImage({ assetId: '42', exif: EXIF })).capturedAt).toBe(EXIF_LOCAL_TIME);
  expect(takeLoggedOperations()).toEqual(['getCreationTime']);
});

it('applies the EXIF offset', async () => {
  const { capturedAt } = await pickImage({ exif: { ...EXIF, OffsetTimeOriginal: '+05:30' } });
  expect(capturedAt).toBe(Date.parse('2027-03-10T12:35:09Z'));
});

it.each([null, { DateTimeOriginal: '0000:00:00 00:00:00' }])(
  'returns no capture time for the EXIF data %j',
  async (exif) => {
    expect((await pickImage({ exif })).capturedAt).toBeNull();
  },
);
