import { clear } from 'idb-keyval';

import type { Fakes } from '@/dev/fakes/create-fakes';

const RESET_QUERY = '?reset';
const SAVE_INTERVAL_MS = 1000;
/** The other fakes only record calls, or hold what the app rebuilds at launch. */
const PERSISTED_FAKES = [
  'authenticator',
  'billing',
  'calendar',
  'clock',
  'documents',
  'imageAnalyzer',
  'location',
  'network',
  'notifier',
  'photoLibrary',
  'settingsStorage',
  'speechRecognizer',
  'translator',
] satisfies (keyof Fakes)[];

/** Restores the fakes' data properties from local storage, and keeps them saved there. */
export function persistFakes(fakes: Fakes): void {
  for (const name of [...PERSISTED_FAKES, 'fileStore'] as const) {
    Object.assign(fakes[name], JSON.parse(localStorage.getItem(name) ?? '{}'));
  }

  function saveFakes(): void {
    for (const name of PERSISTED_FAKES) localStorage.setItem(name, JSON.stringify(fakes[name]));
    // The files themselves are in IndexedDB.
    localStorage.setItem('fileStore', JSON.stringify(fakes.fileStore, ['availableBytes']));
  }

  setInterval(saveFakes, SAVE_INTERVAL_MS);
  window.addEventListener('pagehide', saveFakes);
}

/** Reloads first, because the running page would write its state back after the erasure. */
export function requestReset(): void {
  window.location.search = RESET_QUERY;
}

export async function applyRequestedReset(): Promise<void> {
  if (window.location.search !== RESET_QUERY) return;
  localStorage.clear();
  await clear();
  window.history.replaceState(null, '', '/');
}
