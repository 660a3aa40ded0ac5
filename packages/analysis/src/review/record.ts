import {otherSide, teamOf} from '../match/sides';
import {at, maxBy, sumBy} from '../numbers';
import type {PlayerView} from '../study/playerView';

/** One of the player's earlier games that count. */
export interface PastGame {
  heroId: number;
  won: boolean;
  deaths: number;
  /** Empty where they are not known. */
  enemyHeroIds: readonly number[];
}

export interface HeroResults {
  heroId: number;
  wins: number;
  games: number;
}

/** The player's results in their last `games` games before this one. */
export interface RecordFacts {
  games: number;
  onHero: (HeroResults & {meanDeaths: number}) | null;
  /** The hero of this enemy team against which their results are furthest from even. */
  against: HeroResults | null;
}

/** A record is read from at most this many games. */
export const RECORD_GAMES = 200;
const MIN_GAMES = 5;
/** Of five enemies, one will look lopsided by luck unless there are this many games. */
const MIN_GAMES_AGAINST = 8;
const LOPSIDED = 0.2;

/** A full review has much else to say, so it gives the record on the hero only where that is lopsided. */
export function recordOf(
  view: PlayerView,
  past: readonly PastGame[],
): RecordFacts | null {
  const heroOf = (player: number): number =>
    at(view.facts.contexts, player).heroId;
  const heroId = heroOf(view.player);
  const played = past.filter(game => game.heroId === heroId);
  const own = resultsIn(heroId, played);
  const onHero =
    own.games >= MIN_GAMES && (!view.replay || leanOf(own) >= LOPSIDED)
      ? {...own, meanDeaths: sumBy(played, game => game.deaths) / own.games}
      : null;
  const against = maxBy(
    teamOf(otherSide(view.side))
      .map(heroOf)
      .map(enemyId =>
        resultsIn(
          enemyId,
          past.filter(game => game.enemyHeroIds.includes(enemyId)),
        ),
      )
      .filter(
        results =>
          results.games >= MIN_GAMES_AGAINST && leanOf(results) >= LOPSIDED,
      ),
    leanOf,
  );
  return heroId !== 0 && (onHero || against)
    ? {games: past.length, onHero, against: against ?? null}
    : null;
}

function resultsIn(heroId: number, games: readonly PastGame[]): HeroResults {
  return {
    heroId,
    wins: games.filter(game => game.won).length,
    games: games.length,
  };
}

function leanOf({wins, games}: HeroResults): number {
  return Math.abs(2 * wins - games) / (2 * games);
}
