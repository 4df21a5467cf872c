import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import type { ScreenshotSource } from '@/domain/images/screenshot';
import type { Logger } from '@/services/logger';
import { runStorageWrite } from '@/services/storage-write';

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsMultipleSelection: true,
  // Any other quality or representation re-encodes the file, which changes its hash.
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};
const ANDROID_10_API_LEVEL = 29;

/** Converts the picker's id to the form that expo-media-library gives the same asset. */
function formatAssetId(pickerAssetId: string): string {
  if (Platform.OS === 'ios') return `ph://${pickerAssetId}`;
  const volume = Platform.Version === ANDROID_10_API_LEVEL ? 'external_primary' : 'external';
  return `content://media/${volume}/images/media/${pickerAssetId}`;
}

async function createSource(
  logger: Logger,
  image: ImagePickerAsset,
  canReadLibrary: boolean,
): Promise<ScreenshotSource> {
  const assetId = image.assetId ? formatAssetId(image.assetId) : null;
  // The picker also offers assets that the library does not return, such as hidden ones.
  const creationTime =
    assetId !== null && canReadLibrary
      ? await logger.logRejection('getCreationTime', new Asset(assetId).getCreationTime())
      : null;
  return { uri: image.uri, assetId, capturedAt: creationTime, fileName: image.fileName };
}

export async function pickImages(
  logger: Logger,
  access: { canReadLibrary: boolean },
): Promise<ScreenshotSource[]> {
  // The picker copies each image to the cache directory.
  const { assets } = await runStorageWrite(() => launchImageLibraryAsync(PICKER_OPTIONS));
  return Promise.all(
    (assets ?? []).map((image) => createSource(logger, image, access.canReadLibrary)),
  );
}
