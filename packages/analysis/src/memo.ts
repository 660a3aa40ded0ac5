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

/**
 * Remembers the result for the last object only, such as the match in hand. A `WeakMap` of them all
 * would keep each match alive through the quick garbage collections, which costs more than it saves.
 */
export function memoisedLast<Key extends object, Result>(
  work: (key: Key) => Result,
): (key: Key) => Result {
  let last: {key: Key; result: Result} | undefined;
  return key => {
    if (last?.key !== key) {
      last = {key, result: work(key)};
    }
    return last.result;
  };
}

/** The result that `results` holds for a key, worked out first if it is not there. */
export function remembered<Key, Result>(
  results: Map<Key, Result>,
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
