import { createEmitter } from '@/dev/fakes/emitter';
import type { FakeFileStore } from '@/dev/fakes/fake-file-store';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import type { Clock } from '@/services/clock';
import type { PhotoLibrary, PhotoPermission } from '@/services/photo-library';
import type { PhotoAsset } from '@/services/screenshot-query';

export interface FakeAsset extends PhotoAsset {
  uri: string;
  isInCloud: boolean;
}

export interface AssetSource extends ScreenshotSource {
  assetId: string;
  capturedAt: number;
}

export interface AssetOptions {
  /** Defaults to the clock's time. */
  capturedAt?: number;
  isInCloud?: boolean;
}

export interface FakePhotoLibrary extends PhotoLibrary {
  permission: PhotoPermission;
  /** The user's answer to the prompt, which appears only while `permission` is undetermined. */
  promptResult: Exclude<PhotoPermission, 'undetermined'>;
  /** `stalled` never settles. */
  downloadResult: 'downloaded' | 'failed' | 'stalled';
  isDeletionRefused: boolean;
  /** Newest first. */
  assets: FakeAsset[];
  lastAssetNumber: number;
  /** What `pickImages` returns. */
  pickerSelection: ScreenshotSource[];
  savedImageUris: string[];
  addAsset(bytes: Uint8Array, options?: AssetOptions): AssetSource;
  /** Backdates later assets, so that this one is the newest even after the clock was set back. */
  addNewestAsset(bytes: Uint8Array): void;
}

function getFileUri(assetId: string): string {
  return `file:///photos/${assetId}.png`;
}

export function getAssetSource({ id, uri, capturedAt }: FakeAsset): AssetSource {
  return { uri, assetId: id, capturedAt };
}

export function createFakePhotoLibrary(clock: Clock, fileStore: FakeFileStore): FakePhotoLibrary {
  const changes = createEmitter();

  // Limited access exposes only assets that the user selected, which excludes new screenshots.
  function listAccessibleAssets(): FakeAsset[] {
    if (library.permission === 'granted') return library.assets;
    if (library.permission === 'limited') return [];
    throw new Error(`Photo library permission is ${library.permission}`);
  }

  function getAsset(assetId: string): FakeAsset {
    const asset = listAccessibleAssets().find(({ id }) => id === assetId);
    if (asset === undefined) throw new Error(`assetId "${assetId}" is not in the photo library`);
    return asset;
  }

  async function downloadAsset(asset: FakeAsset): Promise<void> {
    if (library.downloadResult === 'failed') throw new Error(`Download of "${asset.id}" failed`);
    if (library.downloadResult === 'stalled') await new Promise(() => {});
    asset.isInCloud = false;
  }

  const library: FakePhotoLibrary = {
    permission: 'undetermined',
    promptResult: 'granted',
    downloadResult: 'downloaded',
    isDeletionRefused: false,
    assets: [],
    lastAssetNumber: 0,
    pickerSelection: [],
    savedImageUris: [],
    addAsset(bytes, { capturedAt = clock.getTime(), isInCloud = false } = {}) {
      library.lastAssetNumber += 1;
      const id = `asset-${library.lastAssetNumber}`;
      const asset = { id, uri: getFileUri(id), capturedAt, isInCloud };
      fileStore.writeFile(asset.uri, bytes);
      library.assets.unshift(asset);
      library.assets.sort((first, second) => second.capturedAt - first.capturedAt);
      changes.emitEvent();
      return getAssetSource(asset);
    },
    addNewestAsset(bytes) {
      const capturedAt = clock.getTime();
      for (const asset of library.assets) asset.capturedAt = Math.min(asset.capturedAt, capturedAt);
      library.addAsset(bytes, { capturedAt });
    },
    getPermission: async () => library.permission,
    async requestPermission() {
      if (library.permission === 'undetermined') library.permission = library.promptResult;
      return library.permission;
    },
    listScreenshots: async ({ capturedSince = 0, limit }) =>
      listAccessibleAssets()
        .filter(({ capturedAt }) => capturedAt >= capturedSince)
        .slice(0, limit)
        .map(({ id, capturedAt }) => ({ id, capturedAt })),
    isAssetInCloud: async (assetId) => getAsset(assetId).isInCloud,
    async getAssetUri(assetId) {
      const asset = getAsset(assetId);
      if (asset.isInCloud) await downloadAsset(asset);
      return asset.uri;
    },
    getPreviewUri: getFileUri,
    pickImages: async () => [...library.pickerSelection],
    saveImage: async (uri) => void library.savedImageUris.push(uri),
    async deleteAssets(assetIds) {
      const deletedAssets = listAccessibleAssets().filter(({ id }) => assetIds.includes(id));
      if (library.isDeletionRefused) return false;
      deletedAssets.forEach(({ uri }) => fileStore.removeFile(uri));
      library.assets = library.assets.filter((asset) => !deletedAssets.includes(asset));
      changes.emitEvent();
      return true;
    },
    addChangeListener: changes.addListener,
  };
  return library;
}
