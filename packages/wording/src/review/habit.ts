import {
  itemName,
  type ChosenHabit,
  type HabitEvidence,
  type LeakFacts,
  type ReviewFacts,
  type Viewpoint,
} from '@gma/analysis';
import type {HabitPlan, Leak, ReviewContent} from '@gma/contract';
import {capitalised, clock, ordinal, sentences} from '../format';
import {sayHabitFigure, sayHabitTarget} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {sayPeers} from '../names';

export function sayHabitAndLeaks({
  you,
  habits: {chosen, leaks},
}: ReviewFacts): Pick<
  ReviewContent,
  'leaks' | 'habitKind' | 'habitPlan' | 'habit' | 'recordNote'
> {
  const habitPlan = sayHabitPlan(chosen, you);
  const {title, evidence, recurrence, drill} = habitPlan;
  return {
    leaks: leaks.map(leak => sayLeak(leak, you)),
    habitKind: chosen.kind,
    habitPlan,
    recordNote: null,
    habit: sentences(`${title}.`, evidence, recurrence, drill),
  };
}

function sayHabitPlan(chosen: ChosenHabit, you: Viewpoint): HabitPlan {
  if (chosen.kind === 'abandoning') {
    return {
      title: 'Finish the games that you start',
      evidence:
        'The game recorded you as having abandoned, which outweighs anything that you did in it.',
      recurrence: null,
      target: null,
      drill:
        'Next game, queue only with 60 minutes free and a connection that you trust.',
    };
  }
  if (chosen.kind === 'too_little_play') {
    return {
      title: 'Give the coach a full game',
      evidence: `This game ended at ${clock(chosen.durationSec)}, with too little play to show a habit.`,
      recurrence: null,
      target: null,
      drill:
        'Next game, note your last hits and deaths at 10:00, and review it if it is played out.',
    };
  }
  const {kind, isClear, recurrence, target} = chosen;
  const words = HABIT_WORDS[kind];
  return {
    title: words.title,
    evidence: sentences(
      !isClear && 'No habit stood out in this game; this one came closest.',
      sayEvidence(chosen, you),
    ),
    recurrence:
      recurrence &&
      `${capitalised(ordinal(recurrence.times))} time in your last ${recurrence.games} games.`,
    drill: words.drill(sayHabitTarget(kind, target), you.position),
    target: null,
  };
}

function sayEvidence(
  {kind, value, scale, moments, expected}: HabitEvidence,
  you: Viewpoint,
): string {
  const usual = `${sayHabitFigure(kind, expected)} is usual for ${sayPeers(you.peers)}`;
  return HABIT_WORDS[kind].evidence({
    kind,
    value,
    scale,
    moments,
    expected,
    usual,
  });
}

function sayLeak(leak: LeakFacts, you: Viewpoint): Leak {
  const {kind, estimatedPoints} = leak;
  return leak.kind === 'late_item'
    ? {
        kind,
        title: 'Finish your first big item sooner',
        text: `Your ${itemName(leak.item)} came at ${clock(leak.boughtSec)}; ${clock(leak.usualSec)} is usual.`,
        estimatedPoints,
      }
    : {
        kind,
        title: HABIT_WORDS[leak.kind].title,
        text: sayEvidence(leak, you),
        estimatedPoints,
      };
}
