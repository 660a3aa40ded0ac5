// Ten reviews of one match ask the same questions again and again. A remembered result is shared, so never change it.

/** More than the game has spells and items. Keys can come from a match file, which must not fill the memory. */
const MOST_KEYS = 10_000;

/** Works out each key's result once, on first use. */
export function memoised<Key, Result>(
  work: (key: Key) => Result,
): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return key => {
    if (results.size > MOST_KEYS) {
      results.clear();
    }
    return remembered(results, key, work);
  };
}

/** The same for objects, such as a match: a result is dropped with its object. */
export function memoisedWeakly<Key extends object, Result>(
  work: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return key => remembered(results, key, work);
}

export function remembered<Key, Result>(
  results: Pick<Map<Key, Result>, 'get' | 'has'> & {
    set(key: Key, result: Result): unknown;
  },
  key: Key,
  work: (key: Key) => Result,
): Result {
  let result = results.get(key);
  if (result === undefined && !results.has(key)) {
    result = work(key);
    results.set(key, result);
  }
  return result as Result;
}
