interface ResultCache<Key, Result> {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): void;
}

/** Keeps each result for the life of the process, so the number of keys must stay small. */
export function memoizeFunction<Key, Result>(
  computeResult: (key: Key) => Result,
  results: ResultCache<Key, Result> = new Map(),
): (key: Key) => Result {
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = computeResult(key);
      results.set(key, result);
    }
    return result;
  };
}

/** Keeps each result for the life of its argument, which must not be mutated. */
export function memoizeByObject<Key extends object, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  return memoizeFunction(computeResult, new WeakMap<Key, Result>());
}
