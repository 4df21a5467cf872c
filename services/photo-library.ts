import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import { AppError, serializeError } from '@/domain/app-error';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import { pickImages } from '@/services/image-picker';
import type { Logger } from '@/services/logger';
import {
  listScreenshots,
  type PhotoAsset,
  type ScreenshotQuery,
} from '@/services/screenshot-query';

export type PhotoPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  /** Returns screenshots, newest first, without downloading any. */
  listScreenshots(query: ScreenshotQuery): Promise<PhotoAsset[]>;
  isAssetInCloud(assetId: string): Promise<boolean>;
  /** Returns a file URI. For an asset in the cloud this downloads it, with no timeout. */
  getAssetUri(assetId: string): Promise<string>;
  /** Returns a URI for display only, from which the system serves a small version. */
  getPreviewUri(assetId: string): string;
  /** Opens the system's multiple-selection picker. Returns no sources when it is cancelled. */
  pickImages(): Promise<ScreenshotSource[]>;
  saveImage(uri: string): Promise<void>;
  /** Returns false when the user refuses the system's confirmation. */
  deleteAssets(assetIds: string[]): Promise<boolean>;
  addChangeListener(listener: () => void): () => void;
}

// PHPhotosError.userCancelled on iOS, and expo-media-library's message on Android.
const DELETION_REFUSED_MESSAGE = /\b3072\b|didn't grant write permission/;

function parsePermission(response: MediaLibrary.PermissionResponse): PhotoPermission {
  return response.accessPrivileges === 'limited' ? 'limited' : response.status;
}

async function getPermission(): Promise<PhotoPermission> {
  return parsePermission(await MediaLibrary.getPermissionsAsync(false, ['photo']));
}

async function requestWriteAccess(): Promise<boolean> {
  const permission = await getPermission();
  if (permission === 'granted' || permission === 'limited') return true;
  return (await MediaLibrary.requestPermissionsAsync(true, ['photo'])).granted;
}

async function saveImage(uri: string): Promise<void> {
  if (!(await requestWriteAccess())) {
    throw new AppError('photoAccessDenied', `Saving uri "${uri}" requires write permission`);
  }
  await MediaLibrary.Asset.create(uri);
}

async function deleteAssets(assetIds: string[]): Promise<boolean> {
  try {
    await MediaLibrary.Asset.delete(assetIds.map((assetId) => new MediaLibrary.Asset(assetId)));
    return true;
  } catch (error) {
    if (DELETION_REFUSED_MESSAGE.test(serializeError(error).message)) return false;
    throw error;
  }
}

export function createDevicePhotoLibrary(logger: Logger): PhotoLibrary {
  return {
    getPermission,
    requestPermission: async () =>
      parsePermission(await MediaLibrary.requestPermissionsAsync(false, ['photo'])),
    listScreenshots,
    isAssetInCloud: async (assetId) =>
      Platform.OS === 'ios' && new MediaLibrary.Asset(assetId).getIsInCloud(),
    getAssetUri: async (assetId) => new MediaLibrary.Asset(assetId).getUri(),
    // An id is a ph:// or content:// URI, and expo-image loads both.
    getPreviewUri: (assetId) => assetId,
    pickImages: async () =>
      pickImages(logger, { canReadLibrary: (await getPermission()) === 'granted' }),
    saveImage,
    deleteAssets,
    addChangeListener(listener) {
      const subscription = MediaLibrary.addListener(() => listener());
      return () => subscription.remove();
    },
  };
}
