import type {
  FocusCheck,
  FocusPlan,
  FocusProgress,
  FocusVerdict,
  GameAgainstFocus,
  HabitKind,
} from '@gma/analysis';
import type {Focus, GameCheck, GameFollowUp, WeekInReview} from '@gma/contract';
import {counted, sentences} from '../format';
import {
  sayAgainstPeers,
  sayHabitAverage,
  sayHabitFigure,
  sayHabitMeasure,
  sayHabitRate,
  sayHabitTarget,
  sayHabitTargetLine,
} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {ofGames, points} from './numbers';

/** `Pick-offs: at most 1`. */
export function sayFocusTarget({kind, target}: FocusPlan): string {
  return `${sayHabitMeasure(kind)}: ${sayHabitTarget(kind, target)}`;
}

export function sayFocusReason({kind, why}: FocusPlan): string {
  if (typeof why === 'string') {
    return why;
  }
  switch (why.kind) {
    case 'firstReading':
      return `A first reading from ${counted(why.games, 'game')}, to be checked on Monday. ${sayAgainstPeers(kind, why)}`;
    case 'weakness':
      return sentences(
        `You were clearly behind your peers here in ${ofGames(why.gamesAffected, why.gamesMeasured)}.`,
        `Allowing for luck, it costs you about ${points(why.costPerGame)} of win chance a game.`,
      );
    case 'noClearWeakness':
      return 'This is not a clear weakness of yours, so the aim is to get a little better at it.';
  }
}

function sayCheck(
  kind: HabitKind,
  {value, target, ...game}: FocusCheck,
): GameCheck {
  return {
    ...game,
    figure: sayAgainstTarget(kind, {value, target}),
  };
}

/** `3 (target: at most 5)`. */
export function sayAgainstTarget(
  kind: HabitKind,
  {value, target}: Pick<FocusCheck, 'value' | 'target'>,
): string {
  return `${sayHabitFigure(kind, value)} (target: ${sayHabitTarget(kind, target)})`;
}

export function sayFocus({
  plan,
  checks,
  hits,
  needed,
  isScaled,
  gamesShort,
}: FocusProgress): Focus {
  const {kind} = plan;
  const words = HABIT_WORDS[kind];
  const target = sayHabitTarget(kind, plan.target);
  return {
    kind,
    title: words.title,
    why: sayFocusReason(plan),
    week: plan.week,
    measure: sayHabitMeasure(kind),
    baseline: sayHabitAverage(kind, plan.baseline),
    target,
    peers: sayHabitAverage(kind, plan.peers),
    aim: sentences(
      `Aim to hit the target in ${plan.aim} of every 10 ${plan.turbo ? 'Turbo ' : ''}games. When it was set, you were hitting it in ${plan.hitBefore} of 10.`,
      isScaled &&
        'The target is adjusted to the hero, position and length of each game.',
    ),
    drill: `${words.drill(plan.position)} ${sayHabitTargetLine(kind, plan.target)}`,
    steps: [...words.steps],
    games: checks.map(check => sayCheck(kind, check)),
    standing:
      checks.length === 0
        ? 'No game has counted yet. Each game where this can be measured gets a tick or a cross.'
        : sentences(
            `On target in ${ofGames(hits, checks.length)}${hits >= needed ? ': on course' : ''}.`,
            gamesShort > 0 &&
              `Monday's grade needs ${counted(gamesShort, 'more game')}.`,
          ),
  };
}

export function sayFocusVerdict(
  {plan, grade, checks, hits, needed, averages, minGames}: FocusVerdict,
  carriedGames: number,
): WeekInReview['focusVerdict'] {
  const average = (value: number): string => sayHabitAverage(plan.kind, value);
  return {
    title: HABIT_WORDS[plan.kind].title,
    target: sayFocusTarget(plan),
    grade,
    games: checks.map(check => sayCheck(plan.kind, check)),
    text: sentences(
      grade === 'untested'
        ? `${checks.length === 0 ? 'No game' : `Only ${counted(checks.length, 'game')}`} could show it, and a grade needs ${minGames}.`
        : `You hit the target in ${ofGames(hits, checks.length)}, and needed ${needed}. You averaged ${average(averages.own)}, and your peers ${sayHabitRate(plan.kind, averages.peers)}. Before the focus, you averaged ${average(plan.baseline)} and they ${sayHabitRate(plan.kind, plan.peers)}.`,
      carriedGames > 0 &&
        `That includes ${counted(carriedGames, 'game')} carried over from before this week.`,
    ),
  };
}

const NOT_JUDGED = {
  abandoned: 'Somebody abandoned this game',
  notShown: 'It cannot be measured in this game',
  turboOnly: 'The target is for Turbo',
  notTurbo: 'The target is for games outside Turbo',
};

export function sayGameAgainstFocus(
  game: GameAgainstFocus,
): GameFollowUp['focus'] {
  const {title} = HABIT_WORDS[game.kind];
  if (!game.check) {
    return {
      title,
      passed: null,
      text: `${NOT_JUDGED[game.reason]}, so it counts neither way.`,
    };
  }
  const {passed, figure} = sayCheck(game.kind, game.check);
  return {
    title,
    passed,
    text: sentences(
      `${sayHabitMeasure(game.kind)}: ${figure}.`,
      !game.isInFocusWeek &&
        'This game is from outside the week of that focus.',
    ),
  };
}
