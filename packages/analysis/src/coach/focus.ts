import type {
  Focus,
  FocusGrade,
  GameCheck,
  GameFollowUp,
  WeekInReview,
} from '@gma/contract';
import {capitalised, counted, sentences} from '../format';
import {isSupport} from '../game/roles';
import {figureInWords, habitByKind, targetInWords, type Habit} from '../habits';
import {
  asShown,
  averageInWords,
  measureOf,
  shortfallOf,
} from '../habits/targets';
import {clamp} from '../numbers';
import {
  barIn,
  isScaled,
  pickFocus,
  planFor,
  reaches,
  targetLine,
  type FocusPlan,
} from './focusPlan';
import {
  averagesOf,
  isTurbo,
  linkTo,
  measuredIn,
  MIN_WEEK_GAMES,
  playedBetween,
  type CoachGame,
  type Measured,
} from './games';
import {gapsOf} from './weaknesses';
import {ofGames} from './words';

/** A missed week is `closer` when it closed this much of the gap to the peers. */
const CLOSER_SHARE = 0.25;

/** Null until some game shows a habit. */
export function firstFocus(
  games: readonly CoachGame[],
  from: number,
): FocusPlan | null {
  const gap = pickFocus(gapsOf(games), games);
  return gap ? planFor(gap, games, from) : null;
}

/** A Turbo game and a normal one are never held to the same target. */
function judgedIn(
  plan: FocusPlan,
  habit: Habit,
  games: readonly CoachGame[],
): Measured[] {
  return measuredIn(games, habit).filter(
    ({game}) => isTurbo(game) === plan.turbo,
  );
}

function checkOf(plan: FocusPlan, habit: Habit, reading: Measured): GameCheck {
  const bar = barIn(habit, plan, reading);
  return {
    ...linkTo(reading.game),
    passed: reaches(habit, reading.value, bar),
    figure: `${figureInWords(habit, asShown(habit, reading.value))} (target: ${targetInWords(habit, bar)})`,
  };
}

interface Tally {
  habit: Habit;
  judged: Measured[];
  /** Oldest first. */
  checks: GameCheck[];
  hits: number;
  needed: number;
}

/** The nearest to the aim, since rounding up would make 7 in 10 mean 3 of 3; but at least half, and more than before. */
function neededOf({aim, hitBefore}: FocusPlan, games: number): number {
  return clamp(
    Math.round((aim * games) / 10),
    Math.max(Math.ceil(games / 2), Math.floor((hitBefore * games) / 10) + 1),
    games,
  );
}

/** Null for a plan whose habit a later release has dropped. */
function tallyOf(
  plan: FocusPlan,
  games: readonly CoachGame[],
  until: number,
): Tally | null {
  const habit = habitByKind(plan.kind);
  if (!habit) {
    return null;
  }
  const judged = judgedIn(plan, habit, playedBetween(games, plan.from, until));
  const checks = judged.map(each => checkOf(plan, habit, each)).reverse();
  return {
    habit,
    judged,
    checks,
    hits: checks.filter(({passed}) => passed).length,
    needed: neededOf(plan, judged.length),
  };
}

/** The focus as the week goes. */
export function focusOf(
  plan: FocusPlan,
  games: readonly CoachGame[],
  until: number,
): Focus | null {
  const tally = tallyOf(plan, games, until);
  if (!tally) {
    return null;
  }
  const {habit, checks, hits, needed} = tally;
  const target = targetInWords(habit, plan.target);
  const {position} = plan;
  const short = MIN_WEEK_GAMES - checks.length;
  return {
    kind: habit.kind,
    title: habit.title,
    why: plan.why,
    week: plan.week,
    measure: measureOf(habit),
    baseline: averageInWords(habit, plan.baseline),
    target,
    peers: averageInWords(habit, plan.peers),
    aim: sentences(
      `Aim to hit the target in ${plan.aim} ${plan.turbo ? 'Turbo ' : ''}games of 10; before, you did in ${plan.hitBefore}.`,
      isScaled(habit) &&
        'It is adjusted to the hero, position and length of each game.',
    ),
    drill: habit.drill(target, {position, support: isSupport(position)}),
    steps: [...habit.steps],
    games: checks,
    standing:
      checks.length === 0
        ? 'No game has counted yet. Each one that can show this gets a tick or a cross.'
        : sentences(
            `On target in ${ofGames(hits, checks.length)}${hits >= needed ? ': on course' : ''}.`,
            short > 0 && `Monday's grade needs ${counted(short, 'more game')}.`,
          ),
  };
}

/** Monday's verdict. */
export function gradeFocus(
  plan: FocusPlan,
  games: readonly CoachGame[],
  until: number,
): WeekInReview['focusVerdict'] {
  const tally = tallyOf(plan, games, until);
  if (!tally) {
    return null;
  }
  const {habit, judged, checks, hits, needed} = tally;
  const {own, peers} = averagesOf(judged);
  const gapBefore = shortfallOf(habit, plan.baseline, plan.peers);
  const gain = gapBefore - shortfallOf(habit, own, peers);
  let grade: FocusGrade = 'missed';
  if (judged.length < MIN_WEEK_GAMES) {
    grade = 'untested';
  } else if (hits >= needed) {
    grade = 'met';
  } else if (gain > CLOSER_SHARE * Math.abs(gapBefore)) {
    grade = 'closer';
  }
  const inWords = (value: number): string => averageInWords(habit, value);
  return {
    title: habit.title,
    target: targetLine(habit, plan),
    grade,
    games: checks,
    text:
      grade === 'untested'
        ? `${judged.length === 0 ? 'No game' : `Only ${counted(judged.length, 'game')}`} could show it, and a grade needs ${MIN_WEEK_GAMES}.`
        : `You hit the target in ${ofGames(hits, judged.length)}, and needed ${needed}. You averaged ${inWords(own)} to your peers' ${inWords(peers)}; before, it was ${inWords(plan.baseline)} to their ${inWords(plan.peers)}.`,
  };
}

/** How one game did against a focus. */
export function gameAgainstFocus(
  plan: FocusPlan,
  game: CoachGame,
  counts: boolean,
): GameFollowUp['focus'] {
  const habit = habitByKind(plan.kind);
  if (!habit) {
    return null;
  }
  const [reading] = judgedIn(plan, habit, [game]);
  if (!reading) {
    return {
      title: habit.title,
      passed: null,
      text: `${capitalised(whyUnjudged(plan, game))}, so it counts neither way.`,
    };
  }
  const {passed, figure} = checkOf(plan, habit, reading);
  return {
    title: habit.title,
    passed,
    text: sentences(
      `${measureOf(habit)}: ${figure}.`,
      !counts && 'This game is from outside the week of that focus.',
    ),
  };
}

function whyUnjudged(plan: FocusPlan, game: CoachGame): string {
  if (game.abandoned) {
    return 'somebody abandoned this game';
  }
  return isTurbo(game) === plan.turbo
    ? 'this game cannot show it'
    : `the target is for ${plan.turbo ? 'Turbo' : 'games outside Turbo'}`;
}
