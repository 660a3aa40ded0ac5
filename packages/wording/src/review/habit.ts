import {
  habitByKind,
  type ChosenHabit,
  type HabitEvidence,
  type LeakFacts,
  type ReviewFacts,
  type Viewpoint,
} from '@gma/analysis';
import type {HabitPlan, Leak, ReviewContent} from '@gma/contract';
import {capitalised, clock, fixed, ordinal, sentences} from '../format';
import {
  sayHabitFigure,
  sayHabitTargetLine,
  sayHowOften,
} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {sayHeroLinesInGame} from '../heroes';
import {sayPeer, sayUsualFor} from '../names';
import {sayGameNames} from './habitNames';
import {sayRecord} from './record';

/** `alreadySaid` is the review's other advice. */
export function sayHabitAndLeaks(
  {you, record, habits: {chosen, leaks}}: ReviewFacts,
  alreadySaid: readonly string[],
): Pick<
  ReviewContent,
  'leaks' | 'habitKind' | 'habitPlan' | 'habit' | 'recordNote'
> {
  const habitPlan = sayHabitPlan(chosen, you, alreadySaid);
  const {title, evidence, recurrence, drill, target} = habitPlan;
  return {
    leaks: leaks.map(leak => sayLeak(leak, you)),
    habitKind: chosen.kind,
    habitPlan,
    habit: sentences(`${title}.`, evidence, recurrence, drill, target),
    recordNote: record && sayRecord(record),
  };
}

function sayHabitPlan(
  chosen: ChosenHabit,
  you: Viewpoint,
  alreadySaid: readonly string[],
): HabitPlan {
  if (!('heroes' in chosen)) {
    return {...sayNoHabit(chosen), recurrence: null, target: null};
  }
  const {kind, isClear, recurrence, ownAverage, target, heroes} = chosen;
  const words = HABIT_WORDS[kind];
  const names = sayGameNames(heroes, you, alreadySaid);
  return {
    title: words.title,
    evidence: sentences(
      !isClear && 'No habit stood out; this came closest.',
      sayEvidence(chosen, you),
      words.involved?.(names, chosen) ?? null,
      ownAverage && sayOwnAverage(ownAverage),
    ),
    recurrence:
      recurrence &&
      `${capitalised(ordinal(recurrence.times))} time in your last ${recurrence.games} games.`,
    drill: sentences(words.drill(you.position), words.inThisGame(names)),
    target: sayHabitTargetLine(kind, target),
  };
}

function sayOwnAverage({value, games}: {value: number; games: number}): string {
  const basis =
    'Only recordings show this, so it is compared with your own games, not your peers';
  return games === 0
    ? `${basis}.`
    : `${basis}: you averaged ${fixed(value, 1)} in your last ${games === 1 ? 'one' : games}.`;
}

function sayNoHabit(
  chosen: Exclude<ChosenHabit, HabitEvidence>,
): Pick<HabitPlan, 'title' | 'evidence' | 'drill'> {
  switch (chosen.kind) {
    case 'abandoning':
      return {
        title: 'Finish the games that you start',
        evidence:
          'The game recorded you as having abandoned, which outweighs anything that you did in it.',
        drill:
          'Queue only with 60 minutes free and a connection that you trust.',
      };
    case 'uncounted_game':
      return {
        title: 'Give the coach an ordinary game',
        evidence: `A game ${chosen.gameKind === 'bots' ? 'against bots' : 'in an event mode'} cannot be compared with your peers' games, so it shows no habit.`,
        drill: 'Review your next All Pick or Turbo game against people.',
      };
    case 'no_weakness':
      return {
        title: 'Keep it up, and sharpen your fights',
        evidence:
          "No figure that the coach measures was clearly behind your peers'.",
        drill: sentences(
          'Check one thing in each fight.',
          (chosen.hero &&
            sayHeroLinesInGame(chosen.hero, ['playing', 'fight'])[0]?.text) ??
            'Name their most dangerous spell, and see it spent before you commit.',
        ),
      };
    case 'too_little_play':
      return {
        title: 'Give the coach a full game',
        evidence: `This game ended at ${clock(chosen.durationSec)}, with too little play to show a habit.`,
        drill: 'Review your next game that is played out.',
      };
  }
}

function sayEvidence(
  {kind, value, scale, moments, expected}: HabitEvidence,
  you: Viewpoint,
): string {
  const peers = sayPeer(you.peers);
  // Nobody dies 4.8 times, but the two figures must not read the same.
  const shown =
    habitByKind(kind).decimals === 0 && Math.round(expected) !== value
      ? sayHabitFigure(kind, Math.round(expected))
      : sayHabitFigure(kind, expected);
  const often = sayHowOften(expected);
  return HABIT_WORDS[kind].evidence({
    kind,
    value,
    scale,
    moments,
    expected,
    peers,
    often,
    usual: `${shown} is usual for ${sayUsualFor(you.peers)}`,
  });
}

function sayLeak(leak: LeakFacts, you: Viewpoint): Leak {
  const {kind, estimatedPoints} = leak;
  return {
    kind,
    title: HABIT_WORDS[kind].title,
    text: sayEvidence(leak, you),
    estimatedPoints,
  };
}
