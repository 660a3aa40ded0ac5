import {
  at,
  confirmedDeaths,
  finalItemsOf,
  HEROES,
  heroName,
  itemName,
  keptPurchasesOf,
  otherSide,
  sideOf,
  teamOf,
  type ConfirmedDeath,
  type Match,
  type MatchPlayer,
  type Timeline,
} from '@gma/analysis';
import type {ChatGame} from '@gma/chat';
import type {Position, Side} from '@gma/contract';
import {clock} from '@gma/wording';
import {bigItem} from '@gma/analysis/fitting';

/** One game, and who and what its questions name. */
export interface Cast extends ChatGame {
  match: Match;
  line: MatchPlayer;
  /** The enemy's carry. */
  foe: number;
  /** The team's offlaner. */
  ally: number;
  /** The first big item; on a scoreboard, any that was held at the end. */
  item: string;
  /** Null for a scoreboard. */
  logs: Logs | null;
}

export interface Logs {
  timeline: Timeline;
  deaths: ConfirmedDeath[];
  ownDeaths: ConfirmedDeath[];
}

/** Null unless every question makes sense: 20 minutes or more, a whole scoreboard, a big item, and in a replay two mistakes and two deaths. */
export function castOf(game: ChatGame): Cast | null {
  const {study, player, review} = game;
  const {match} = study;
  const {timeline} = match;
  const playing = (side: Side, position: Position): number =>
    teamOf(side).find(other => study.positions[other] === position) ?? player;
  const side = sideOf(player);
  const ally = playing(side, 3);
  const item = timeline
    ? keptPurchasesOf(match, player)[0]?.item
    : finalItemsOf(match, player).find(({key}) => bigItem(key))?.key;
  const deaths = timeline ? confirmedDeaths(match, timeline) : [];
  const ownDeaths = deaths.filter(death => death.player === player);
  const isTooThin =
    match.players.some(
      line => line.netWorth === null || line.heroDamage === null,
    ) ||
    (timeline && (ownDeaths.length < 2 || review.mistakes.length < 2));
  return !item || isTooThin || ally === player || match.durationSec < 1200
    ? null
    : {
        ...game,
        match,
        line: at(match.players, player),
        foe: playing(otherSide(side), 1),
        ally,
        item,
        logs: timeline && {timeline, deaths, ownDeaths},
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
    item: itemName(cast.item).toLowerCase(),
    deathTime: clock(Math.max(0, cast.logs?.ownDeaths[0]?.timeSec ?? 600)),
  };
  return question.replace(
    /\{(\w+)\}/g,
    (_, name: string) => values[name] ?? name,
  );
}

export function lineOf({match}: Cast, player: number): MatchPlayer {
  return at(match.players, player);
}

/** Pieces of text that a right answer must all hold. */
export type Facts = (string | RegExp)[];
