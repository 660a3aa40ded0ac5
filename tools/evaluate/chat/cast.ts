import {
  at,
  clock,
  confirmedDeaths,
  HEROES,
  heroName,
  itemName,
  otherSide,
  sideOf,
  teamOf,
  type ChatGame,
  type ConfirmedDeath,
  type Match,
  type MatchPlayer,
  type Timeline,
} from '@gma/analysis';
import type {Position, Side} from '@gma/contract';
import {keptPurchasesOf} from '../../../packages/analysis/src/builds/purchases';

/** One game, and who and what its questions name. */
export interface Cast extends ChatGame {
  match: Match;
  timeline: Timeline;
  line: MatchPlayer;
  deaths: ConfirmedDeath[];
  ownDeaths: ConfirmedDeath[];
  /** The enemy's carry. */
  foe: number;
  /** The team's offlaner. */
  ally: number;
  item: {item: string; boughtSec: number};
}

/** Null unless every question makes sense: a loss of 20 minutes or more, with two mistakes, two deaths and a big item. */
export function castOf(game: ChatGame): Cast | null {
  const {study, player, review} = game;
  const {match} = study;
  const {timeline} = match;
  const [item] = keptPurchasesOf(match, player);
  if (
    !timeline?.hasLogs ||
    !item ||
    review.result !== 'loss' ||
    review.mistakes.length < 2 ||
    match.durationSec < 1200
  ) {
    return null;
  }
  const playing = (side: Side, position: Position): number =>
    teamOf(side).find(other => study.positions[other] === position) ?? player;
  const deaths = confirmedDeaths(match, timeline);
  const ownDeaths = deaths.filter(death => death.player === player);
  const side = sideOf(player);
  const ally = playing(side, 3);
  return ownDeaths.length < 2 || ally === player
    ? null
    : {
        ...game,
        match,
        timeline,
        line: at(match.players, player),
        deaths,
        ownDeaths,
        foe: playing(otherSide(side), 1),
        ally,
        item,
      };
}

export function heroIn({match}: Cast, player: number): string {
  return heroName(at(match.players, player).heroId);
}

export function filled(question: string, cast: Cast): string {
  const foe = heroIn(cast, cast.foe).toLowerCase();
  const values: Record<string, string | undefined> = {
    foe,
    foeTypo: foe.replace(/^(\w\w)(\w)(\w)/, '$1$3$2'),
    ally: heroIn(cast, cast.ally),
    absent: HEROES.findLast(({id}) =>
      cast.match.players.every(line => line.heroId !== id),
    )?.name,
    item: itemName(cast.item.item).toLowerCase(),
    deathTime: clock(Math.max(0, at(cast.ownDeaths, 0).timeSec)),
  };
  return question.replace(
    /\{(\w+)\}/g,
    (_, name: string) => values[name] ?? name,
  );
}
