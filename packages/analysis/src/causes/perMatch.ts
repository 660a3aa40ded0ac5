import type {MatchFacts} from '../study/playerView';

/** For work that is the same for all ten players: it is done once, on first use. */
export function perMatch<T>(
  work: (facts: MatchFacts) => T,
): (facts: MatchFacts) => T {
  const results = new WeakMap<MatchFacts, {result: T}>();
  return facts => {
    const known = results.get(facts) ?? {result: work(facts)};
    results.set(facts, known);
    return known.result;
  };
}
