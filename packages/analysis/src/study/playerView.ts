import type {Position, Side} from '@gma/contract';
import {isSupport} from '../game/roles';
import {isWalkover, sideOf} from '../match/sides';
import type {Match, MatchPlayer, PlayerTimeline} from '../match/types';
import {at} from '../numbers';
import type {Benchmarks, PeerComparisons, PeerContext} from '../peers';
import {deathScenesOf, type DeathScene} from './deathScenes';
import {laneResultOf, type LaneResult} from './lanes';
import type {RecordedGame} from './recorded';
import type {Replay} from './replay';

/** What holds for the whole match. Every list has ten entries. */
export interface MatchFacts {
  match: Match;
  benchmarks: Benchmarks;
  positions: Position[];
  contexts: PeerContext[];
  comparisons: PeerComparisons[];
  imps: number[];
  replay: Replay | null;
}

export interface Role {
  position: Position;
  support: boolean;
}

interface CommonView extends Role {
  facts: MatchFacts;
  match: Match;
  player: number;
  side: Side;
  line: MatchPlayer;
  /** Only in a study that `withRecording` has made for this player. */
  recorded?: RecordedGame;
  comparisons: PeerComparisons;
}

export interface ScoreboardView extends CommonView {
  replay: null;
}

export interface ReplayView extends CommonView {
  replay: Replay;
  own: PlayerTimeline;
  lane: LaneResult | null;
  scenes: DeathScene[];
}

/** The match from one player's side: all that a detector may read. */
export type PlayerView = ScoreboardView | ReplayView;

const MIN_JUDGED_GAME_SEC = 600;

export function viewOf(facts: MatchFacts, player: number): PlayerView {
  const {match, replay} = facts;
  const position = at(facts.positions, player);
  const common = {
    facts,
    match,
    player,
    side: sideOf(player),
    line: at(match.players, player),
    position,
    support: isSupport(position),
    comparisons: at(facts.comparisons, player),
  };
  if (replay === null) {
    return Object.assign(common, {replay});
  }
  return Object.assign(common, {
    replay,
    own: at(replay.timeline.players, player),
    lane: laneResultOf(match, replay.timeline, player),
    scenes: deathScenesOf(match, replay, player),
  });
}

/** False for a game that was over at once, or forfeited without play. */
export function wasContested(match: Match): boolean {
  return match.durationSec >= MIN_JUDGED_GAME_SEC && !isWalkover(match);
}

export function hasPlayed({match, line}: PlayerView): boolean {
  return wasContested(match) && line.xpm > 0;
}

/** Deaths on the scoreboard that the logs give no time for. */
export function untimedDeaths({line, replay, player}: ReplayView): number {
  return line.deaths - at(replay.deathsOf, player).length;
}
