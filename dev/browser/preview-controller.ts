import type { BrowserServices } from '@/dev/browser/create-browser-services';
import { importSamples } from '@/dev/samples/import-samples';
import { addSampleToLibrary, getSample, SAMPLES } from '@/dev/samples/samples';
import type { Settings } from '@/domain/settings';
import { databaseApi } from '@/store/api/database-api';
import type { AppStore } from '@/store/create-app-store';
import { runWorkflow } from '@/store/run-workflow';
import { settingsUpdated } from '@/store/settings-slice';

export interface SampleLeafOptions {
  /** Defaults to every sample. */
  sampleNames?: string[];
  /** Defaults to one import of each sample. */
  minLeafCount?: number;
}

/** The developer panel uses this, and so do the browser scripts, as `window.preview`. */
export interface PreviewController {
  services: BrowserServices;
  store: AppStore;
  /** Makes the sample the newest screenshot in the photo library. */
  addSample(sampleName: string): Promise<void>;
  /** Saves leaves without recognition or review, and returns their ids. */
  addSampleLeaves(options?: SampleLeafOptions): Promise<string[]>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewController;
  }
}

export function createPreviewController(
  services: BrowserServices,
  store: AppStore,
): PreviewController {
  async function waitForStorage(): Promise<void> {
    await store.dispatch(databaseApi.endpoints.initializeStorage.initiate()).unwrap();
  }

  return {
    services,
    store,
    addSample: (sampleName) => addSampleToLibrary(services, getSample(sampleName)),
    async addSampleLeaves({ sampleNames = [], minLeafCount = 1 } = {}) {
      await waitForStorage();
      const samples = sampleNames.length > 0 ? sampleNames.map(getSample) : SAMPLES;
      return store.dispatch(runWorkflow(importSamples, services.fileStore, samples, minLeafCount));
    },
    async updateSettings(changes) {
      await waitForStorage();
      store.dispatch(settingsUpdated(changes));
    },
  };
}
