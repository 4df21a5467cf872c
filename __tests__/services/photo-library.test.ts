import { createDevicePhotoLibrary } from '@/services/photo-library';
import { createTestLogger } from '@/test/test-logger';

jest.mock('expo-media-library', () => ({
  Asset: Object.assign(jest.fn(), { create: jest.fn(), delete: jest.fn() }),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@/services/image-picker', () => ({}));
jest.mock('@/services/screenshot-query', () => ({}));

const URI = 'file:///documents/images/1.png';
const { Asset, getPermissionsAsync, requestPermissionsAsync } =
  jest.requireMock('expo-media-library');
const photoLibrary = createDevicePhotoLibrary(createTestLogger());

beforeEach(() => jest.resetAllMocks());

it('reports limited access although its status is granted', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'granted', accessPrivileges: 'limited' });
  expect(await photoLibrary.getPermission()).toBe('limited');
});

it('has no cloud assets on Android', async () => {
  expect(await photoLibrary.isAssetInCloud('asset-1')).toBe(false);
});

describe('saveImage', () => {
  it('does not prompt with limited access', async () => {
    getPermissionsAsync.mockResolvedValue({ accessPrivileges: 'limited' });
    await photoLibrary.saveImage(URI);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('saves with write-only access', async () => {
    getPermissionsAsync.mockResolvedValue({ status: 'denied' });
    requestPermissionsAsync.mockImplementation(async (isWriteOnly: boolean) => ({
      granted: isWriteOnly,
    }));
    await photoLibrary.saveImage(URI);
    expect(Asset.create).toHaveBeenCalledWith(URI);
  });

  it('rejects with photoAccessDenied after a refusal', async () => {
    getPermissionsAsync.mockResolvedValue({ status: 'denied' });
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(photoLibrary.saveImage(URI)).rejects.toMatchObject({ code: 'photoAccessDenied' });
  });
});

describe('deleteAssets', () => {
  it.each([
    'PHPhotosErrorDomain error 3072.',
    "User didn't grant write permission to requested files.",
  ])('returns false for the refusal "%s"', async (message) => {
    Asset.delete.mockRejectedValue(new Error(message));
    expect(await photoLibrary.deleteAssets(['asset-1'])).toBe(false);
  });

  it('rejects for any other failure', async () => {
    Asset.delete.mockRejectedValue(new Error('PHPhotosErrorDomain error 3300.'));
    await expect(photoLibrary.deleteAssets(['asset-1'])).rejects.toThrow('3300');
  });
});
