import {at, resultOf, roundTo, teamOf, type Match} from '@gma/analysis';
import {type MatchupTable} from '@gma/analysis/fitting';

/** True matchup effects have a spread of about 3 points, which this many even games express. */
const PAIR_PULL = 250;
const HERO_PULL = 100;
const LEAST_GAMES = 15;

/** Counts wins beyond the expected chance. */
class Surplus {
  games = 0;
  private wins = 0;

  add(surplus: number): void {
    this.games++;
    this.wins += surplus;
  }

  perGame(pull: number): number {
    return this.wins / (this.games + pull);
  }
}

function entryOf<Key>(table: Map<Key, Surplus>, key: Key): Surplus {
  const entry = table.get(key) ?? new Surplus();
  table.set(key, entry);
  return entry;
}

export function fitMatchups(matches: Match[]): MatchupTable {
  const heroes = new Map<number, Surplus>();
  for (const match of matches) {
    match.players.forEach(({heroId}, player) =>
      entryOf(heroes, heroId).add(
        resultOf(match, player) === 'win' ? 0.5 : -0.5,
      ),
    );
  }
  const strength = (heroId: number): number =>
    entryOf(heroes, heroId).perGame(HERO_PULL);
  const pairs = new Map<string, Surplus>();
  for (const match of matches) {
    for (const radiant of teamOf('radiant')) {
      for (const dire of teamOf('dire')) {
        const own = at(match.players, radiant).heroId;
        const enemy = at(match.players, dire).heroId;
        const surplus =
          (match.winner === 'radiant' ? 0.5 : -0.5) -
          (strength(own) - strength(enemy));
        entryOf(pairs, `${Math.min(own, enemy)} ${Math.max(own, enemy)}`).add(
          own < enemy ? surplus : -surplus,
        );
      }
    }
  }
  const table: MatchupTable = {};
  for (const [key, pair] of pairs) {
    const ids = key.split(' ');
    if (pair.games >= LEAST_GAMES) {
      (table[at(ids, 0)] ??= {})[at(ids, 1)] = [
        roundTo(100 * pair.perGame(PAIR_PULL), 1),
        pair.games,
      ];
    }
  }
  return table;
}
