import type {Position, Recording, Side} from '@gma/contract';
import {causeSummariesOf, type CauseSummary} from '../causes';
import {
  observeHabits,
  type HabitReading,
  type ObservedHabit,
} from '../habits/readings';
import {observeRecordedHabits} from '../habits/recordedReadings';
import {gameKindOf, isOrdinary} from '../match/gameKind';
import {
  hasAbandon,
  otherSide,
  sideOf,
  teamOf,
  isWalkover,
} from '../match/sides';
import type {Match} from '../match/types';
import {at} from '../numbers';
import {
  FITTED_BENCHMARKS,
  impsOf,
  peerContextsOf,
  peerComparisonsOf,
  type Benchmarks,
} from '../peers';
import {positionsOf} from '../position';
import {recapOf} from '../recaps';
import {curveOf, type Curve} from '../study/curve';
import {
  viewOf,
  wasContested,
  type MatchFacts,
  type PlayerView,
} from '../study/playerView';
import {studyReplay} from '../study/replay';

/** A match analysed once, for all ten players. */
export interface MatchStudy extends MatchFacts {
  views: PlayerView[];
  habits: ObservedHabit[][];
  /** Drawn on first use, since an import needs no chart. Empty without a replay, and in a walkover. */
  curveOf(side: Side): Curve;
}

export interface StudyOptions {
  benchmarks?: Benchmarks;
  /** By account ID, for matches that carry no ranks. */
  knownBrackets?: ReadonlyMap<number, number>;
}

/** What is kept of each game a user played, for the coach. Plain JSON. */
export interface GameSummary {
  position: Position;
  imp: number;
  /** Somebody abandoned, so the game says nothing about habits. */
  abandoned: boolean;
  /** Why the game was won or lost, the weightiest first. Absent from what 0.2.0 stored. */
  causes?: CauseSummary[];
  /** For the player's record against heroes. Absent in what 0.2.0 stored. */
  enemyHeroIds?: number[];
  /** The player's deaths to enemy heroes. Absent without a replay, and in what 0.2.0 stored; so is the next. */
  killedBy?: [heroId: number, timeSec: number][];
  laneOpponentIds?: number[];
  /** By habit kind; a habit that the game cannot show is absent. */
  habits: Record<string, HabitReading | undefined>;
}

export function studyMatch(
  match: Match,
  {benchmarks = FITTED_BENCHMARKS, knownBrackets}: StudyOptions = {},
): MatchStudy {
  const positions = positionsOf(match);
  const contexts = peerContextsOf(
    match,
    positions,
    match.players.map(line => knownBrackets?.get(line.accountId ?? -1)),
  );
  const comparisons = peerComparisonsOf(match, contexts, benchmarks);
  const replay = match.timeline && studyReplay(match, match.timeline);
  const facts: MatchFacts = {
    match,
    benchmarks,
    positions,
    contexts,
    comparisons,
    imps: impsOf(match, contexts, comparisons),
    replay,
  };
  const views = match.players.map((_, player) => viewOf(facts, player));
  return {
    views,
    habits: wasContested(match)
      ? observeHabits(facts, viewsForHabits(facts, views))
      : views.map(() => []),
    curveOf: side =>
      replay && !isWalkover(match) ? curveOf({match, replay, side}) : [],
    ...facts,
  };
}

/**
 * A copy of the study for one player, with what their own game showed them. The shared study is left as it is.
 * A recording of another match or hero changes nothing.
 */
export function withRecording(
  study: MatchStudy,
  player: number,
  recording: Recording | null | undefined,
): MatchStudy {
  const shared = at(study.views, player);
  if (
    recording?.matchId !== study.match.id ||
    recording.heroId !== shared.line.heroId
  ) {
    return study;
  }
  const recorded = {
    recaps: recording.deaths.map(death => recapOf(shared, death)),
    path: recording.path,
  };
  const withOwn = (views: PlayerView[]): PlayerView[] =>
    views.with(player, {...at(views, player), recorded});
  const views = withOwn(study.views);
  if (!wasContested(study.match)) {
    return {...study, views};
  }
  const habits = at(
    observeHabits(study, withOwn(viewsForHabits(study, study.views))),
    player,
  ).concat(observeRecordedHabits(at(views, player)));
  return {...study, views, habits: study.habits.with(player, habits)};
}

/** Habits are counted over a whole game, so a replay that stops early shows no more of them than the scoreboard does. */
function viewsForHabits(facts: MatchFacts, views: PlayerView[]): PlayerView[] {
  return facts.match.timeline?.cutOffAtSec == null
    ? views
    : views.map(({player}) => viewOf({...facts, replay: null}, player));
}

function encountersOf(
  view: PlayerView,
): Pick<GameSummary, 'killedBy' | 'laneOpponentIds'> {
  if (!view.replay) {
    return {};
  }
  const heroOf = (player: number): number =>
    at(view.facts.contexts, player).heroId;
  return {
    killedBy: at(view.replay.deathsOf, view.player).flatMap(
      ({killer, timeSec}) =>
        killer === null || sideOf(killer) === view.side
          ? []
          : [[heroOf(killer), timeSec]],
    ),
    laneOpponentIds: view.lane?.opponents.map(heroOf) ?? [],
  };
}

export function summaryOf(study: MatchStudy, player: number): GameSummary {
  const abandoned = hasAbandon(study.match);
  return {
    position: at(study.positions, player),
    imp: at(study.imps, player),
    abandoned,
    enemyHeroIds: teamOf(otherSide(sideOf(player))).map(
      enemy => at(study.contexts, enemy).heroId,
    ),
    ...encountersOf(at(study.views, player)),
    causes: causeSummariesOf(study, player),
    habits:
      abandoned || !isOrdinary(gameKindOf(study.match))
        ? {}
        : Object.fromEntries(
            at(study.habits, player).map(({habit, reading}) => [
              habit.kind,
              reading,
            ]),
          ),
  };
}
