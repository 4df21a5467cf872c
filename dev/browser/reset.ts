import { clear } from 'idb-keyval';

const RESET_QUERY = '?reset';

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
