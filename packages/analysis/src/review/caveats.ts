import {isOldPatch} from '../heroes';
import {gameKindOf} from '../match/gameKind';
import {
  cameBackAtSec,
  hasAbandon,
  isWalkover,
  leftForGood,
  neverPlayed,
} from '../match/sides';
import type {ReplayFault} from '../match/types';
import {untimedDeaths, type PlayerView} from '../study/playerView';

export interface Leaver {
  player: number;
  /** Null where no replay shows it. */
  leftAtSec: number | null;
  /** The game marked no abandon, but the player's line is all but empty. */
  isAbsentee: boolean;
}

/** Something that limits a review. */
export type Caveat =
  | {kind: 'no_replay' | 'recording_only'}
  | {kind: 'bad_replay'; fault: ReplayFault}
  | {kind: 'old_patch'; patch: string}
  | {kind: 'not_scored'}
  | {kind: 'bots' | 'event' | 'ability_draft'}
  | {kind: 'abandon'; hasReplay: boolean}
  | {kind: 'came_back'; player: number; fromSec: number; toSec: number}
  | {kind: 'untimed_deaths'; untimed: number; deaths: number}
  | {kind: 'replay_stops_early'; timeSec: number}
  | {kind: 'turbo'; hasReplay: boolean};

export function leaversOf({match, replay}: PlayerView): Leaver[] {
  return [...match.players.keys()]
    .filter(player => leftForGood(match, player))
    .map(player => ({
      player,
      leftAtSec: replay?.timeline.players[player]?.leftAtSec ?? null,
      isAbsentee: neverPlayed(match, player),
    }));
}

function returnsOf({match}: PlayerView): Caveat[] {
  return (match.timeline?.players ?? []).flatMap(({leftAtSec}, player) => {
    const toSec = cameBackAtSec(match, player);
    return leftAtSec === null || toSec === null
      ? []
      : {kind: 'came_back', player, fromSec: leftAtSec, toSec};
  });
}

export function caveatsOf(view: PlayerView): Caveat[] {
  const {match, replay, line} = view;
  if (isWalkover(match)) {
    return [];
  }
  const hasReplay = replay !== null;
  const gameKind = gameKindOf(match);
  const abandoned = hasAbandon(match);
  const stopsEarly =
    hasReplay && !abandoned && replay.judgedUntilSec < match.durationSec;
  const recaps = view.recorded?.recaps.length ?? 0;
  const untimed =
    view.replay && !stopsEarly && recaps < line.deaths
      ? untimedDeaths(view)
      : 0;
  const caveats: (Caveat | false)[] = [
    match.replayFault
      ? {kind: 'bad_replay', fault: match.replayFault}
      : !hasReplay && {kind: recaps > 0 ? 'recording_only' : 'no_replay'},
    match.patch !== null &&
      isOldPatch(match.patch) && {kind: 'old_patch', patch: match.patch},
    gameKind === 'unscored' && {kind: 'not_scored'},
    (gameKind === 'bots' ||
      gameKind === 'event' ||
      gameKind === 'ability_draft') && {kind: gameKind},
    abandoned && {kind: 'abandon', hasReplay},
    untimed > 0 && {kind: 'untimed_deaths', untimed, deaths: line.deaths},
    ...returnsOf(view),
    stopsEarly && {
      kind: 'replay_stops_early',
      timeSec: replay.judgedUntilSec,
    },
    match.queue === 'turbo' && {kind: 'turbo', hasReplay},
  ];
  return caveats.filter(caveat => caveat !== false);
}
