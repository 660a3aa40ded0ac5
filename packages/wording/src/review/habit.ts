import {
  habitByKind,
  itemName,
  type ChosenHabit,
  type HabitEvidence,
  type HabitHeroes,
  type LeakFacts,
  type ReviewFacts,
  type Viewpoint,
} from '@gma/analysis';
import type {HabitPlan, Leak, ReviewContent} from '@gma/contract';
import {sayAnswer, sayHarm} from '../builds/answers';
import {
  capitalised,
  clock,
  counted,
  fixed,
  listed,
  ordinal,
  sentences,
  times,
} from '../format';
import {
  sayHabitFigure,
  sayHabitTargetLine,
  sayHowOften,
} from '../habits/figures';
import {HABIT_WORDS} from '../habits/habits';
import {heroAt, sayIsUsual, sayPeer} from '../names';
import {sayGameNames} from './habitNames';
import {sayRecord} from './record';

const TELLING_DEATHS = 4;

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
    return {
      ...sayNoHabit(chosen, you, alreadySaid),
      recurrence: null,
      target: null,
    };
  }
  const {kind, isClear, recurrence, ownAverage, target, heroes} = chosen;
  const words = HABIT_WORDS[kind];
  const names = sayGameNames(heroes, you, alreadySaid);
  const repeated =
    recurrence &&
    `${capitalised(ordinal(recurrence.times))} time in your last ${recurrence.games} games.`;
  if (heroes.lacked) {
    return {...sayLackedItem(heroes.lacked, you), recurrence: repeated};
  }
  return {
    title: words.title,
    evidence: sentences(
      !isClear && 'Nothing was far behind; this has the most to gain.',
      sayEvidence(chosen, you),
      words.involved?.(names, chosen) ?? null,
      ownAverage && sayOwnAverage(ownAverage),
    ),
    recurrence: repeated,
    drill: sentences(words.drill(you.position), words.inThisGame(names)),
    target: sayHabitTargetLine(kind, target),
  };
}

function sayLackedItem(
  lacked: NonNullable<HabitHeroes['lacked']>,
  you: Viewpoint,
): Omit<HabitPlan, 'recurrence'> {
  const item = itemName(lacked.item);
  const enemies = [...new Set(lacked.dangers.map(({enemy}) => enemy))];
  const names = enemies.map(enemy => heroAt(you, enemy));
  return {
    title: `Buy ${item} against ${listed(names)}`,
    evidence: sentences(
      `You went without ${item}${lacked.deaths >= TELLING_DEATHS ? `, and died ${times(lacked.deaths)}` : ''}.`,
      // A spell's name can end in its own mark.
      `It ${sayAnswer(lacked)}.`.replace('!.', '!'),
      lacked.harm &&
        lacked.harm.kind !== 'score' &&
        `${capitalised(sayHarm(lacked.harm))}.`,
    ),
    drill: `When you see ${listed(names, 'or')} in the draft, plan for it then, and buy it ${you.support ? 'before any luxury' : 'by your third big item'}.`,
    target: 'Items that answer their line-up: at least 1.',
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
  you: Viewpoint,
  alreadySaid: readonly string[],
): Pick<HabitPlan, 'title' | 'evidence' | 'drill'> {
  switch (chosen.kind) {
    case 'abandoning':
      return {
        title: 'Finish the games that you start',
        evidence: chosen.isMarked
          ? 'The game recorded you as having abandoned, which outweighs anything that you did in it.'
          : 'You ended with next to no experience or last hits, so your team played a hero short.',
        drill:
          'Queue only with 60 minutes free and a connection that you trust.',
      };
    case 'uncounted_game':
      return {
        title: 'Give the coach an ordinary game',
        evidence: `A game ${chosen.gameKind === 'bots' ? 'against bots' : 'in an event mode'} cannot be compared with your peers' games, so it shows no habit.`,
        drill: 'Review your next All Pick or Turbo game against people.',
      };
    case 'no_weakness': {
      const {fightLine, ownSpell, otherSpell} = sayGameNames(
        chosen.nextStep,
        you,
        alreadySaid,
      );
      return {
        title: `Take the next step on ${heroAt(you, you.player)}`,
        evidence:
          'This game shows nothing much that you did wrong, so the next step is in your fights.',
        drill:
          sentences(
            fightLine ??
              (ownSpell &&
                `Choose your target for ${ownSpell} before each fight.`),
            otherSpell &&
              `Against this line-up, know where ${otherSpell} will come from before you commit.`,
          ) ||
          'Name their most dangerous spell, and see it spent before you commit.',
      };
    }
    case 'well_ahead': {
      const {leadLine, otherSpell} = sayGameNames(
        chosen.nextStep,
        you,
        alreadySaid,
      );
      return {
        title: `Make a lead count on ${heroAt(you, you.player)}`,
        evidence:
          'A good win, with no fault worth a drill. The next step is to get the most from being ahead.',
        drill: sentences(
          leadLine ?? 'Turn each kill into a tower or Roshan.',
          otherSpell &&
            `This line-up's way back would have been a fight opened by ${otherSpell}, so take Aegis before you go up their hill.`,
        ),
      };
    }
    case 'unstopped_enemy': {
      const {other, otherKills, stopLine, otherSpell} = sayGameNames(
        chosen.nextStep,
        you,
        alreadySaid,
      );
      return {
        title: `Have a plan for ${other}`,
        evidence: `Your own game showed no clear fault. ${other} did most to win it for them, with ${counted(otherKills, 'kill')}.`,
        drill: sentences(
          `Before the first fight, agree with your team who deals with ${other}.`,
          stopLine ?? (otherSpell && `Keep track of ${otherSpell}.`),
        ),
      };
    }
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
    usual: `${shown} ${sayIsUsual(you.peers)}`,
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
