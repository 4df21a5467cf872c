const SAVE_INTERVAL_MS = 1000;

/** JSON would turn a Map, such as the file store's files, into an empty object. */
function omitMaps(_key: string, value: unknown): unknown {
  return value instanceof Map ? undefined : value;
}

/**
 * Restores the data properties of the named fakes from local storage, and saves them periodically.
 * Returns a function that saves them immediately.
 */
export function persistFakes<Name extends string>(
  fakes: Record<NoInfer<Name>, object>,
  names: readonly Name[],
): () => void {
  function saveFakes(): void {
    for (const name of names) localStorage.setItem(name, JSON.stringify(fakes[name], omitMaps));
  }

  for (const name of names)
    Object.assign(fakes[name], JSON.parse(localStorage.getItem(name) ?? '{}'));
  setInterval(saveFakes, SAVE_INTERVAL_MS);
  return saveFakes;
}
