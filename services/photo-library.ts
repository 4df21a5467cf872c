import type { ScreenshotSource } from '@/domain/screenshot';

export type PhotoPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface PhotoAsset {
  id: string;
  capturedAt: number;
}

export interface ScreenshotQuery {
  /** Inclusive lower bound of the capture time. */
  capturedSince?: number;
  limit?: number;
}

export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  /** Returns screenshots, newest first, without downloading any. */
  listScreenshots(query: ScreenshotQuery): Promise<PhotoAsset[]>;
  isAssetInCloud(assetId: string): Promise<boolean>;
  /** Returns a file URI. For an asset in the cloud this downloads it, with no timeout. */
  getAssetUri(assetId: string): Promise<string>;
  /** Opens the system's multiple-selection picker. Returns no sources when it is cancelled. */
  pickImages(): Promise<ScreenshotSource[]>;
  saveImage(uri: string): Promise<void>;
  /** Returns false when the user refuses the system's confirmation. */
  deleteAssets(assetIds: string[]): Promise<boolean>;
  addChangeListener(listener: () => void): () => void;
}
