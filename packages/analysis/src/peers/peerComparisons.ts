import {hasAbandon, neverPlayed} from '../match/sides';
import type {Match} from '../match/types';
import type {Benchmarks} from './benchmarks';
import {comparisonsOf, type PeerComparison} from './comparisons';
import type {PeerContext} from './context';
import {mapMetrics, METRICS, type MetricName} from './metrics';

export type PeerComparisons = Record<MetricName, PeerComparison | null>;

/** Ten entries: each player against their peers, on every metric. */
export function peerComparisonsOf(
  match: Match,
  contexts: readonly PeerContext[],
  {norms}: Pick<Benchmarks, 'norms'>,
): PeerComparisons[] {
  const {players} = match;
  const hasLeaver = hasAbandon(match);
  const columns = mapMetrics(name => {
    const {measure} = METRICS[name];
    const values = players.map((line, player) =>
      line.heroId === 0 ? null : measure(match, player),
    );
    const everyone = comparisonsOf(norms[name], contexts, values);
    if (!hasLeaver) {
      return everyone;
    }
    // A leaver's part of a game must not lower the bar for those who stayed.
    return comparisonsOf(
      norms[name],
      contexts,
      values.map((value, player) =>
        players[player]?.abandoned || neverPlayed(match, player) ? null : value,
      ),
    ).map((comparison, player) => comparison ?? everyone[player]);
  });
  return players.map((_, player) =>
    mapMetrics(name => columns[name][player] ?? null),
  );
}
