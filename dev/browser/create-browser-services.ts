import { openBrowserFileStore, type BrowserFileStore } from '@/dev/browser/browser-file-store';
import { createBrowserImageAnalyzer } from '@/dev/browser/browser-image-analyzer';
import { createBrowserImageProcessor } from '@/dev/browser/browser-image-processor';
import { openBrowserSqlConnection } from '@/dev/browser/browser-sql-connection';
import { openFileDialog, storeExternalFile } from '@/dev/browser/file-dialogs';
import { createFakes, type Fakes } from '@/dev/fakes/create-fakes';
import { createEmitter, type Emitter } from '@/dev/fakes/emitter';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { FakeMapView } from '@/dev/fakes/fake-map-view';
import { persistFakes } from '@/dev/fakes/persist-fakes';
import type { ScreenshotSource } from '@/domain/images/screenshot';
import { createDeviceClock } from '@/services/clock';
import { createLogger } from '@/services/logger';
import type { Services } from '@/services/services';

/** The other fakes only record calls, or hold what the app rebuilds at launch. */
const PERSISTED_FAKES = [
  'authenticator',
  'billing',
  'calendar',
  'clock',
  'documents',
  'fileStore',
  'imageAnalyzer',
  'location',
  'network',
  'notifier',
  'photoLibrary',
  'settingsStorage',
  'speechRecognizer',
  'translator',
] as const;

export interface PickerRequest {
  resolve(sources: ScreenshotSource[]): void;
}

export interface BrowserServices extends Omit<Services, keyof Fakes>, Fakes {
  fileStore: BrowserFileStore;
  /** Emits each call of `pickImages`, which the picker dialog resolves. */
  pickerRequests: Emitter<PickerRequest>;
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const clock = createFakeClock(createDeviceClock());
  const [fileStore, sqlConnection] = await Promise.all([
    openBrowserFileStore(clock),
    openBrowserSqlConnection(),
  ]);
  const fakes = createFakes(clock, fileStore, createBrowserImageAnalyzer(fileStore));
  const saveFakes = persistFakes(fakes, PERSISTED_FAKES);
  window.addEventListener('pagehide', saveFakes);

  const { getPreviewUri } = fakes.photoLibrary;
  fakes.photoLibrary.getPreviewUri = (assetId) => fileStore.getObjectUrl(getPreviewUri(assetId));
  const pickerRequests = createEmitter<PickerRequest>();
  fakes.photoLibrary.pickImages = () =>
    new Promise((resolve) => pickerRequests.emitEvent({ resolve }));
  fakes.documents.pickFile = async () => {
    const file = await openFileDialog();
    return file === null ? null : storeExternalFile(fileStore, file);
  };
  document.addEventListener('visibilitychange', () => {
    fakes.appState.setStatus(document.hidden ? 'background' : 'active');
  });

  return {
    ...fakes,
    fileStore,
    imageProcessor: createBrowserImageProcessor(fileStore),
    logger: createLogger(fakes.settingsStorage, clock, console.warn),
    pickerRequests,
    sqlConnection,
    MapView: FakeMapView,
    createUuid: () => crypto.randomUUID(),
  };
}
