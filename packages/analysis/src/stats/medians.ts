import type {GameKind, Position, Queue} from '@gma/contract';
import {at, roundTo, sumBy} from '../numbers';
import {FITTED_BENCHMARKS, type Benchmarks} from '../peers/benchmarks';
import {comparisonsOf, EVEN_TRUST_SAMPLES} from '../peers/comparisons';
import {ARCHON, peerContextsOf, type PeerContext} from '../peers/context';
import {kdaOf} from '../peers/metrics';
import {expectationOf, groupOf} from '../peers/norm';
import type {MatchFacts} from '../study/playerView';

type Figure = 'gpm' | 'kills' | 'deaths' | 'assists';

/** What the rest of one lobby suggests for a player's hero and position. Plain JSON. */
export type LobbyFigures = Record<Figure, number>;

export interface PlayedGame {
  hero: number;
  position: Position;
  queue: Queue;
  kind?: GameKind;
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

/** The player's own figures never affect these. */
export function lobbyFiguresOf(
  {
    match,
    positions,
    benchmarks: {norms},
  }: Pick<MatchFacts, 'match' | 'positions' | 'benchmarks'>,
  player: number,
  bracket: number | null,
): LobbyFigures {
  const contexts = peerContextsOf(
    match,
    positions,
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

function contextOf(game: PlayedGame, bracket: number | null): PeerContext {
  return {
    heroId: game.hero,
    position: game.position,
    bracket: bracket ?? ARCHON,
    ranked: bracket !== null,
    rankLead: 0,
    durationSec: game.durationSec,
    turbo: game.queue === 'turbo',
  };
}

/** The lobby stands in for an unranked player, and where the table is thin. */
function standInFor(
  {lobby}: PlayedGame,
  {ranked}: PeerContext,
  samples: number,
): LobbyFigures | null {
  return !ranked || samples < EVEN_TRUST_SAMPLES ? (lobby ?? null) : null;
}

/** One figure's median over these games; 0 without any. */
export function medianOf(
  name: Figure,
  games: readonly PlayedGame[],
  bracket: number | null,
  {norms}: Benchmarks = FITTED_BENCHMARKS,
): Median {
  let [total, variance] = [0, 0];
  for (const game of games) {
    const context = contextOf(game, bracket);
    const {mean, median, spread, samples} = expectationOf(norms[name], context);
    total += standInFor(game, context, samples)?.[name] ?? mean;
    // The median of a sum lies as far from its mean as that of a single game does.
    total += (median - mean) / games.length;
    variance += spread ** 2;
  }
  const count = Math.max(1, games.length);
  return {
    value: Math.max(0, total) / count,
    noise: Math.sqrt(variance) / count,
  };
}

/**
 * The bracket's medians for these games, each on its own hero, position, length and mode, so
 * Turbo meets only Turbo. `bracket` is null for an unranked player. Null without games.
 */
export function mediansOf(
  games: readonly PlayedGame[],
  bracket: number | null,
  benchmarks = FITTED_BENCHMARKS,
): Medians | null {
  if (games.length === 0) {
    return null;
  }
  const samplesByGroup = new Map<string, number>();
  let lobbies = 0;
  for (const game of games) {
    const context = contextOf(game, bracket);
    const {samples} = expectationOf(benchmarks.norms.gpm, context);
    if (standInFor(game, context, samples)) {
      lobbies++;
    } else {
      samplesByGroup.set(`${game.position}:${groupOf(context)}`, samples);
    }
  }
  const medians = mapFigures(name =>
    medianOf(name, games, bracket, benchmarks),
  );
  return {
    gpm: medians.gpm,
    deaths: medians.deaths,
    kda: kdaMedianOf(medians, games.length),
    samples:
      sumBy([...samplesByGroup.values()], samples => samples) +
      OTHERS_IN_LOBBY * lobbies,
    basis: lobbies > games.length / 2 ? 'lobby' : 'bracket',
  };
}

/** KDA is taken over the totals. */
function kdaMedianOf(
  {kills, deaths, assists}: Record<Figure, Median>,
  games: number,
): Median {
  const value = kdaOf({
    kills: kills.value * games,
    deaths: deaths.value * games,
    assists: assists.value * games,
  });
  return {
    value,
    noise:
      Math.hypot(kills.noise, assists.noise, value * deaths.noise) /
      Math.max(1 / games, deaths.value),
  };
}
