import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';

/** A check writes only to these paths, and the runner deletes them after it. */
export const CHECK_PATHS = {
  source: 'device-checks/source.png',
  destination: 'device-checks/nested/destination.jpg',
};

/** `sqlConnection` must be a scratch database, because the checks write to it. */
export interface CheckContext extends Pick<
  Services,
  | 'clock'
  | 'createCipher'
  | 'fileStore'
  | 'imageAnalyzer'
  | 'imageProcessor'
  | 'logger'
  | 'notifier'
  | 'sqlConnection'
> {
  /** Returns the image that `SAMPLE_IMAGE` describes. */
  loadSampleImage(): Promise<Uint8Array>;
  /** Resolves when `clock` has advanced by `durationMs`. */
  waitForClock(durationMs: number): Promise<void>;
}

/** Checks by name. A check fails by throwing. */
export type DeviceChecks = Record<string, (context: CheckContext) => Promise<void> | void>;

/** Compares JSON, so the order of keys matters. */
export function assertEqual(actual: unknown, expected: unknown): void {
  const [actualJson, expectedJson] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (actualJson !== expectedJson)
    throw new Error(`Expected ${expectedJson}, received ${actualJson}`);
}

/** Writes `chunks` to `path`, and returns the file's URI. */
export async function writeChunks(
  fileStore: FileStore,
  path: string,
  ...chunks: ArrayLike<number>[]
): Promise<string> {
  const writer = await fileStore.openWriter(path);
  for (const chunk of chunks) await writer.writeBytes(Uint8Array.from(chunk));
  await writer.closeFile();
  return fileStore.getUri(path);
}
