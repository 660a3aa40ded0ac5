import {gameKindOf} from '../match/gameKind';
import {hasAbandon} from '../match/sides';
import type {ReplayFault} from '../match/types';
import {untimedDeaths, type PlayerView} from '../study/playerView';

export interface Leaver {
  player: number;
  /** Null where no replay shows it. */
  leftAtSec: number | null;
}

/** Something that limits a review. */
export type Caveat =
  | {kind: 'no_replay'}
  | {kind: 'bad_replay'; fault: ReplayFault}
  | {kind: 'not_scored'}
  | {kind: 'bots' | 'event' | 'ability_draft'}
  | {kind: 'abandon'; hasReplay: boolean}
  | {kind: 'untimed_deaths'; untimed: number; deaths: number}
  | {kind: 'replay_stops_early'; timeSec: number}
  | {kind: 'turbo'; hasReplay: boolean};

export function leaversOf({match, replay}: PlayerView): Leaver[] {
  return [...match.players.keys()]
    .filter(player => match.players[player]?.abandoned)
    .map(player => ({
      player,
      leftAtSec: replay?.timeline.players[player]?.leftAtSec ?? null,
    }));
}

export function caveatsOf(view: PlayerView): Caveat[] {
  const {match, replay, line} = view;
  const hasReplay = replay !== null;
  const gameKind = gameKindOf(match);
  const abandoned = hasAbandon(match);
  const untimed = view.replay ? untimedDeaths(view) : 0;
  const caveats: (Caveat | false)[] = [
    match.replayFault
      ? {kind: 'bad_replay', fault: match.replayFault}
      : !hasReplay && {kind: 'no_replay'},
    gameKind === 'unscored' && {kind: 'not_scored'},
    (gameKind === 'bots' ||
      gameKind === 'event' ||
      gameKind === 'ability_draft') && {kind: gameKind},
    abandoned && {kind: 'abandon', hasReplay},
    untimed > 0 && {kind: 'untimed_deaths', untimed, deaths: line.deaths},
    hasReplay &&
      !abandoned &&
      replay.judgedUntilSec < match.durationSec && {
        kind: 'replay_stops_early',
        timeSec: replay.judgedUntilSec,
      },
    match.queue === 'turbo' && {kind: 'turbo', hasReplay},
  ];
  return caveats.filter(caveat => caveat !== false);
}
