import {
  habitByKind,
  heroName,
  type SharedCause,
  type SharedCauses,
} from '@gma/analysis';
import type {Result, WeekCause} from '@gma/contract';
import {clock, listed, sentences} from '../format';
import {sayHabitAverage, sayHabitFigure} from '../habits/figures';
import {CAUSES} from './causeWords';
import {inTurn, sayLinesOn} from './drills';
import {sayMeasureInSentence} from './focusCause';

type GameCause = Extract<SharedCause, {type: 'cause'}>;

export function sayWeekCauses(
  {games, shared}: SharedCauses,
  result: Result,
): WeekCause[] {
  return shared.map(cause => {
    const opening = sayShare(cause.games, games, result);
    return cause.type === 'cause'
      ? sayCause(cause, opening, result)
      : sayHabit(cause, opening);
  });
}

/** `In 3 of the 5 losses`, `In your Viper loss`. */
function sayShare(
  some: readonly {heroId: number}[],
  games: number,
  result: Result,
): string {
  const many = result === 'win' ? 'wins' : 'losses';
  const [first] = some;
  if (first && some.length === 1) {
    return `In your ${heroName(first.heroId)} ${result}`;
  }
  if (some.length === games) {
    return games === 2 ? `In both ${many}` : `In all ${games} ${many}`;
  }
  return `In ${some.length} of the ${games} ${many}`;
}

function sayCause(
  cause: GameCause,
  opening: string,
  result: Result,
): WeekCause {
  const {kind, own, games} = cause;
  const words = CAUSES[kind];
  const [team, named = team] = words[result];
  return {
    text: sentences(
      `${opening}, ${own ? named : team}${sayWhoOrWhen(cause, result)}.`,
      result === 'loss' && sayLesson(cause),
    ),
    games: games.map(({causeHeroId, ...game}) => ({
      ...game,
      figure:
        causeHeroId && causeHeroId !== game.heroId
          ? words.hero(heroName(causeHeroId))
          : null,
    })),
  };
}

function sayWhoOrWhen({kind, own, games}: GameCause, result: Result): string {
  if (kind === 'fight') {
    const times = games.flatMap(({timeSec}) => timeSec ?? []);
    return `, at ${listed(times.toSorted((a, b) => a - b).map(clock))}`;
  }
  const names = new Set(
    games.flatMap(({causeHeroId}) =>
      causeHeroId ? heroName(causeHeroId) : [],
    ),
  );
  const namesHeroes =
    kind === 'rich_hero' ||
    kind === 'carry' ||
    ((kind === 'lane' || kind === 'pick_off') && result === 'loss');
  return namesHeroes && names.size > 0 && !(own && result === 'win')
    ? ` (${kind === 'pick_off' ? 'killed by ' : ''}${[...names].join(', ')})`
    : '';
}

function sayLesson({
  kind,
  mainHeroId: heroId,
  isEarly,
  week,
}: GameCause): string {
  const {lessons, earlyLessons, against} = CAUSES[kind];
  const lines =
    against && heroId ? sayLinesOn(heroId, ['against', against]) : [];
  const general = (isEarly ? earlyLessons : null) ?? lessons;
  return inTurn(lines.length > 0 ? lines : general, week);
}

function sayHabit(
  {kind, games, wins, winsShowing}: Extract<SharedCause, {type: 'habit'}>,
  opening: string,
): WeekCause {
  const measure = sayMeasureInSentence(kind);
  const fault =
    habitByKind(kind).shape === 'count'
      ? `you had more ${measure} than your peers do`
      : `you were well short of your peers in ${measure}`;
  return {
    text: sentences(
      `${opening}, ${fault}.`,
      wins > 1 && `That happened in ${winsShowing || 'none'} of ${wins} wins.`,
    ),
    games: games.map(({value, expected, ...game}) => ({
      ...game,
      figure: `${sayHabitFigure(kind, value)} (your peers average ${sayHabitAverage(kind, expected)})`,
    })),
  };
}
