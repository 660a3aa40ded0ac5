import type {Position, Queue} from '@gma/contract';
import type {Match} from '../match/types';
import {at, roundTo, sumBy} from '../numbers';
import {FITTED_BENCHMARKS, type Benchmarks} from '../peers/benchmarks';
import {comparisonsOf, EVEN_TRUST_SAMPLES} from '../peers/comparisons';
import {ARCHON, peerContextsOf} from '../peers/context';
import {kdaOf} from '../peers/metrics';
import {expectationOf, groupOf} from '../peers/norm';
import {positionsOf} from '../position';

type Figure = 'gpm' | 'kills' | 'deaths' | 'assists';

/** What the rest of one lobby suggests for a player's hero and position. Plain JSON. */
export type LobbyFigures = Record<Figure, number>;

export interface PlayedGame {
  hero: number;
  position: Position;
  queue: Queue;
  durationSec: number;
  /** Without it, the table serves even where it is thin. */
  lobby?: LobbyFigures | null;
}

export interface Median {
  /** What the middle player would average over these same games. */
  value: number;
  /** How far luck alone moves that average: one standard deviation. */
  noise: number;
}

export interface Medians extends Record<'gpm' | 'deaths' | 'kda', Median> {
  /** Players behind the figures. */
  samples: number;
  /** What stood behind most of the games. */
  basis: 'bracket' | 'lobby';
}

const OTHERS_IN_LOBBY = 9;

function mapFigures<T>(value: (name: Figure) => T): Record<Figure, T> {
  return {
    gpm: value('gpm'),
    kills: value('kills'),
    deaths: value('deaths'),
    assists: value('assists'),
  };
}

/** The player's own line never moves these. */
export function lobbyFiguresOf(
  match: Match,
  player: number,
  bracket: number | null,
  {norms}: Benchmarks = FITTED_BENCHMARKS,
): LobbyFigures {
  const contexts = peerContextsOf(
    match,
    positionsOf(match),
    match.players.map((_, index) => (index === player ? bracket : null)),
  );
  return mapFigures(name => {
    const values = match.players.map((line, index) =>
      line.abandoned && index !== player ? null : line[name],
    );
    const standing = comparisonsOf(norms[name], contexts, values)[player];
    return roundTo(standing?.expected ?? at(match.players, player)[name], 2);
  });
}

/**
 * The bracket's medians for these games, each on its own hero, position, length and mode, so
 * Turbo meets only Turbo. The lobby stands in for an unranked player (`bracket` null), and
 * where the table is thin. Null without games.
 */
export function mediansOf(
  games: readonly PlayedGame[],
  bracket: number | null,
  {norms}: Benchmarks = FITTED_BENCHMARKS,
): Medians | null {
  if (games.length === 0) {
    return null;
  }
  const samplesByGroup = new Map<string, number>();
  const peers = games.map(game => {
    const context = {
      heroId: game.hero,
      position: game.position,
      bracket: bracket ?? ARCHON,
      ranked: bracket !== null,
      durationSec: game.durationSec,
      turbo: game.queue === 'turbo',
    };
    const table = mapFigures(name => expectationOf(norms[name], context));
    const {samples} = table.gpm;
    const lobby =
      bracket === null || samples < EVEN_TRUST_SAMPLES ? game.lobby : null;
    if (!lobby) {
      samplesByGroup.set(`${game.position}:${groupOf(context)}`, samples);
    }
    return {table, lobby};
  });
  const count = games.length;
  const totals = mapFigures((name): Median => {
    const mean = sumBy(
      peers,
      ({table, lobby}) => lobby?.[name] ?? table[name].mean,
    );
    // The median of a sum lies as far from its mean as that of a single game does.
    const skew =
      sumBy(peers, ({table}) => table[name].median - table[name].mean) / count;
    return {
      value: Math.max(0, mean + skew),
      noise: Math.sqrt(sumBy(peers, ({table}) => table[name].spread ** 2)),
    };
  });
  const perGame = ({value, noise}: Median): Median => ({
    value: value / count,
    noise: noise / count,
  });
  const lobbies = peers.filter(({lobby}) => lobby).length;
  return {
    gpm: perGame(totals.gpm),
    deaths: perGame(totals.deaths),
    kda: kdaMedianOf(totals),
    samples:
      sumBy([...samplesByGroup.values()], samples => samples) +
      OTHERS_IN_LOBBY * lobbies,
    basis: lobbies > count / 2 ? 'lobby' : 'bracket',
  };
}

function kdaMedianOf({kills, deaths, assists}: Record<Figure, Median>): Median {
  const value = kdaOf({
    kills: kills.value,
    deaths: deaths.value,
    assists: assists.value,
  });
  return {
    value,
    noise:
      Math.hypot(kills.noise, assists.noise, value * deaths.noise) /
      Math.max(1, deaths.value),
  };
}
