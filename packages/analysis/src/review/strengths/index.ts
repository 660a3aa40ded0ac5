import {habitByKind, HABITS, isCauseOf} from '../../habits/habits';
import {gameKindOf} from '../../match/gameKind';
import {leftForGood} from '../../match/sides';
import type {MetricName} from '../../peers';
import {hasPlayed, type PlayerView} from '../../study/playerView';
import {bestFigures, type FigureStrength} from './figures';
import {rightItem, shutDown, wonLane, type MatchupStrength} from './matchups';
import {bestMoments, type MomentStrength} from './moments';

export type {GoodPlay} from './moments';
export type {PraisedMetric} from './praisedFigures';
export type {FigureStrength, MatchupStrength, MomentStrength};

export type StrengthFacts = MomentStrength | MatchupStrength | FigureStrength;

/** Lesser praise is given only to make up this many. */
const ENOUGH_STRENGTHS = 2;
const MAX_STRENGTHS = 3;
const LANE_FAULTS = ['risky_laning', 'lane_last_hits', 'lane_experience'];

/**
 * Empty where nothing stood out, and where the game or the player's part in it cannot be compared with others.
 * `faults` are the kinds of habit that the review criticises, so that it praises nothing like them.
 */
export function strengthsOf(
  view: PlayerView,
  mistakeTimes: readonly number[],
  faults: readonly string[],
): StrengthFacts[] {
  const gameKind = gameKindOf(view.match);
  if (
    !hasPlayed(view) ||
    leftForGood(view.match, view.player) ||
    gameKind === 'bots' ||
    gameKind === 'event'
  ) {
    return [];
  }
  const lane =
    view.replay && !faults.some(kind => LANE_FAULTS.includes(kind))
      ? wonLane(view)
      : null;
  const matchups = (view.replay && shutDown(view)) ?? [];
  const [best, second] = view.replay ? bestMoments(view, mistakeTimes) : [];
  const found = [best ?? [], matchups].flat();
  const figures = bestFigures(
    view,
    ENOUGH_STRENGTHS -
      found.length -
      Number(second !== undefined) -
      Number(lane !== null),
    MAX_STRENGTHS - found.length,
    [...faults.map(faultyMetric), lane ? 'lastHitsAt10' : undefined],
  );
  const [bestFigure, ...otherFigures] = figures;
  const item =
    found.length + figures.length < MAX_STRENGTHS &&
    !faults.includes('missing_answer')
      ? rightItem(view)
      : null;
  const all = [
    found,
    bestFigure ?? [],
    second ?? [],
    otherFigures,
    item ?? [],
  ].flat();
  // The lane notes tell a won lane, so it is said again only where little else stood out.
  return [
    ...all,
    ...(lane && all.length < ENOUGH_STRENGTHS ? [lane] : []),
  ].slice(0, MAX_STRENGTHS);
}

/** The figure that a criticised habit rules out. */
function faultyMetric(kind: string): MetricName | undefined {
  const habit = habitByKind(kind);
  return (
    habit &&
    (habit.metric ?? HABITS.find(symptom => isCauseOf(habit, symptom))?.metric)
  );
}
