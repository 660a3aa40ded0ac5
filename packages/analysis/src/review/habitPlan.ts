import type {HabitPlan, ReviewContent} from '@gma/contract';
import {capitalised, clock, ordinal, sentences} from '../format';
import type {ObservedHabit} from '../habits/readings';
import {figureInWords, nextTarget, targetInWords} from '../habits/targets';
import {at, maxBy} from '../numbers';
import type {PlayerView} from '../study/playerView';
import type {GameSummary} from '../study/studyMatch';
import {peersInWords} from './peerWords';

const LEGEND = 5;
/** What suits the player's rank weighs this much more, and so does each recent game with the same habit. */
const RANK_WEIGHT = 1.25;
const RECURRENCE_WEIGHT = 0.15;
/** Something that happened once is weak evidence of a habit. */
const ONE_OFF_WEIGHT = 0.6;
/** A scoreboard figure is a symptom, so it is chosen over a cause only when that cause is slight. */
const SYMPTOM_WEIGHT = 0.25;

type Chosen = Pick<ReviewContent, 'habitKind' | 'habitPlan' | 'habit'>;

/** The one habit that cost the most beyond the player's peers. `earlier` is their last few games, newest first. */
export function chooseHabit(
  view: PlayerView,
  observed: ObservedHabit[],
  earlier: readonly GameSummary[],
): Chosen {
  const timesBefore = ({habit}: ObservedHabit): number =>
    earlier.filter(game => game.habits[habit.kind]?.present).length;
  const suitedTier =
    at(view.facts.contexts, view.player).bracket < LEGEND
      ? 'basics'
      : 'advanced';
  const weight = (seen: ObservedHabit): number =>
    seen.reading.cost *
    (seen.habit.tier === suitedTier ? RANK_WEIGHT : 1) *
    (seen.habit.tier === 'scoreboard' ? SYMPTOM_WEIGHT : 1) *
    (1 + RECURRENCE_WEIGHT * timesBefore(seen)) *
    (seen.habit.shape === 'count' && seen.reading.value === 1
      ? ONE_OFF_WEIGHT
      : 1);
  const clear = observed.filter(({reading}) => reading.present);

  const chosen = view.line.abandoned
    ? undefined
    : (maxBy(clear, weight) ?? leastMargin(observed));
  if (!chosen) {
    return withParagraph(
      view.line.abandoned ? 'abandoning' : 'too_little_play',
      view.line.abandoned ? ABANDONING : tooLittlePlay(view),
    );
  }
  const {habit, reading} = chosen;
  const before = timesBefore(chosen);
  return withParagraph(habit.kind, {
    title: habit.title,
    evidence: sentences(
      !reading.present &&
        'No habit stood out in this game; this is where you had the least margin.',
      evidenceOf(chosen, view),
    ),
    recurrence:
      reading.present && before > 0
        ? `${capitalised(ordinal(before + 1))} time in your last ${earlier.length + 1} games.`
        : null,
    drill: habit.drill(
      targetInWords(habit, nextTarget(habit, reading.value, reading.expected)),
      view,
    ),
  });
}

/** For a game with no clear gap. A count of nothing is no evidence, so it is never picked. */
function leastMargin(observed: ObservedHabit[]): ObservedHabit | undefined {
  return maxBy(observed, ({habit, reading: {value, expected}}) =>
    habit.shape === 'amount'
      ? (expected + 1) / (value + 1)
      : value === 0
        ? -Infinity
        : (value + 1) / (expected + 1),
  );
}

export function evidenceOf(
  {habit, observation, reading}: ObservedHabit,
  view: PlayerView,
): string {
  return habit.evidence({
    ...observation,
    usual: `${figureInWords(habit, reading.expected)} is usual for ${peersInWords(view)}`,
  });
}

const ABANDONING: HabitPlan = {
  title: 'Finish the games that you start',
  evidence:
    'The game recorded you as having abandoned, which outweighs anything that you did in it.',
  recurrence: null,
  drill:
    'Next game, queue only with 60 minutes free and a connection that you trust.',
};

function tooLittlePlay({match}: PlayerView): HabitPlan {
  return {
    title: 'Give the coach a full game',
    evidence: `This game ended at ${clock(match.durationSec)}, with too little play to show a habit.`,
    recurrence: null,
    drill:
      'Next game, note your last hits and deaths at 10:00, and review it if it is played out.',
  };
}

function withParagraph(habitKind: string, habitPlan: HabitPlan): Chosen {
  const {title, evidence, recurrence, drill} = habitPlan;
  return {
    habitKind,
    habitPlan,
    habit: sentences(`${title}.`, evidence, recurrence, drill),
  };
}
