import { moveIntoStore } from '@/services/file-store';
import { createDeviceImageProcessor } from '@/services/image-processor';

const mockImage = {
  width: 30,
  height: 60,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/1.jpg' })),
  release: jest.fn(),
};
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(async () => mockImage),
  release: jest.fn(),
};
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: {},
}));
jest.mock('expo-file-system', () => ({ Paths: { availableDiskSpace: 1e9 } }));
jest.mock('@/services/file-store', () => ({ moveIntoStore: jest.fn() }));

function renderThumbnail() {
  const options = { crop: { left: 10, top: 20, width: 300, height: 400 }, width: 150 };
  return createDeviceImageProcessor().renderImage('file:///1.png', 'thumbnails/1.jpg', options);
}

beforeEach(() => jest.clearAllMocks());

it('crops from the top left corner of the frame', async () => {
  await renderThumbnail();
  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 10,
    originY: 20,
    width: 300,
    height: 400,
  });
});

it('moves the result out of the cache', async () => {
  await renderThumbnail();
  expect(moveIntoStore).toHaveBeenCalledWith('file:///cache/1.jpg', 'thumbnails/1.jpg');
});

it.each([
  ['context', mockContext.renderAsync, mockContext.release],
  ['bitmap', mockImage.saveAsync, mockImage.release],
])('releases the %s after a failure', async (_name, nativeCall: jest.Mock, release) => {
  nativeCall.mockRejectedValueOnce(new Error('Native failure'));
  await expect(renderThumbnail()).rejects.toThrow('Native failure');
  expect(release).toHaveBeenCalledTimes(1);
});

it('measures the decoded bitmap and releases it', async () => {
  const size = await createDeviceImageProcessor().measureImage('file:///1.png');
  expect(size).toEqual({ width: 30, height: 60 });
  expect(mockImage.release).toHaveBeenCalledTimes(1);
});
