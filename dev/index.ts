import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createBrowserServices } from '@/dev/browser/create-browser-services';
import { installShims } from '@/dev/browser/install-shims';
import { createPreviewController } from '@/dev/browser/preview-controller';
import { applyRequestedReset } from '@/dev/browser/reset';
import { mountDeveloperTools } from '@/dev/panel/developer-tools';
import { fillLibrary } from '@/dev/samples/samples';
import { createStorePages } from '@/dev/samples/shopping-samples';
import { createAppStore } from '@/store/create-app-store';

async function startPreview(): Promise<void> {
  installShims();
  await applyRequestedReset();
  const services = await createBrowserServices();
  const isFirstLaunch = services.photoLibrary.lastAssetNumber === 0;
  if (isFirstLaunch) {
    services.network.htmlByUrl = createStorePages(1);
    await fillLibrary(services);
  }
  const store = createAppStore(services);
  registerRootComponent(() => createElement(App, { services, store }));
  window.preview = createPreviewController(services, store);
  mountDeveloperTools(window.preview);
}

void startPreview();
