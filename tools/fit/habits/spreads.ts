import {
  at,
  clamp,
  HABITS,
  meanBy,
  roundTo,
  type Spread,
  type Spreads,
} from '@gma/analysis';
import type {History} from './histories';

const MIN_GAMES = 10;
const CAPPED_SHARE = 0.01;
const MOST_TRUST_GAMES = 300;

/** Splits each habit's variance into what differs between players and what between one player's games. */
export function fitSpreads(histories: readonly History[]): Spreads {
  return Object.fromEntries(
    HABITS.map(({kind}) => [
      kind,
      spreadOf(
        histories
          .map(({games}) =>
            games.flatMap(game => game.habits[kind]?.cost ?? []),
          )
          .filter(costs => costs.length >= MIN_GAMES),
      ),
    ]),
  );
}

function spreadOf(costsByPlayer: number[][]): Spread {
  const sizes = costsByPlayer
    .flat()
    .map(Math.abs)
    .sort((a, b) => b - a);
  const cap = at(sizes, Math.floor(CAPPED_SHARE * sizes.length));
  const players = costsByPlayer.map(costs =>
    costs.map(cost => clamp(cost, -cap, cap)),
  );
  const within = meanBy(players, varianceOf);
  const between =
    varianceOf(players.map(costs => meanBy(costs, Number))) -
    within * meanBy(players, costs => 1 / costs.length);
  return {
    noise: roundTo(Math.sqrt(within), 2),
    evenTrustGames: roundTo(
      within / Math.max(between, within / MOST_TRUST_GAMES),
      1,
    ),
    cap,
  };
}

function varianceOf(values: number[]): number {
  const mean = meanBy(values, Number);
  return (
    (meanBy(values, value => (value - mean) ** 2) * values.length) /
    (values.length - 1)
  );
}
