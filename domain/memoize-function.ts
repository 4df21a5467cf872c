/** Keeps each result for the life of the process, so the number of keys must stay small. */
export function memoizeFunction<Key, Result>(
  computeResult: (key: Key) => Result,
): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = computeResult(key);
      results.set(key, result);
    }
    return result;
  };
}
