import {carryOf} from '../causes';
import type {HabitEvidence, HabitKind} from '../habits';
import type {ObservedHabit} from '../habits/readings';
import {nextTarget} from '../habits/targets';
import {heroKnowledgeOf} from '../heroes';
import {gameKindOf} from '../match/gameKind';
import {leftForGood, otherSide} from '../match/sides';
import {at, sumBy} from '../numbers';
import type {PlayerView} from '../study/playerView';
import type {GameSummary} from '../studyMatch';
import {firstToFix, wasWellAhead} from './habitChoice';
import {habitHeroesOf, nextStepOf, type HabitHeroes} from './habitHeroes';

export type ChosenHabit =
  /** `isMarked` is false for one who hardly played, but was not recorded as a leaver. */
  | {kind: 'abandoning'; isMarked: boolean}
  | {kind: 'uncounted_game'; gameKind: 'bots' | 'event'}
  | {kind: 'too_little_play'; durationSec: number}
  /** Nothing was worth a drill, so the review gives the next step for this hero: in fights, with a lead, or after a loss against the enemy who won it. */
  | {
      kind: 'no_weakness' | 'well_ahead' | 'unstopped_enemy';
      nextStep: HabitHeroes;
    }
  | (HabitEvidence & {
      /** False when no habit stood out, and this one came closest. */
      isClear: boolean;
      /** Of the last `games`, this one included, how many showed it. Null unless an earlier one did. */
      recurrence: {times: number; games: number} | null;
      /** For a habit that only recordings show: the average of the earlier ones. Null for any other habit. */
      ownAverage: {value: number; games: number} | null;
      /** For the next game. */
      target: number;
      heroes: HabitHeroes;
    });

/** The one habit that mattered most. `earlier` is the player's last few games, newest first. */
export function chooseHabit(
  view: PlayerView,
  observed: ObservedHabit[],
  earlier: readonly GameSummary[],
): ChosenHabit {
  const gameKind = gameKindOf(view.match);
  if (gameKind === 'bots' || gameKind === 'event') {
    return {kind: 'uncounted_game', gameKind};
  }
  if (leftForGood(view.match, view.player)) {
    return {kind: 'abandoning', isMarked: view.line.abandoned};
  }
  const timesBefore = (kind: HabitKind): number =>
    earlier.filter(game => game.habits[kind]?.present).length;
  if (
    !observed.some(
      ({habit, reading}) => habit.shape === 'amount' || reading.value > 0,
    )
  ) {
    return {kind: 'too_little_play', durationSec: view.match.durationSec};
  }
  const chosen = firstToFix(view, observed, timesBefore);
  if (!chosen) {
    const star = enemyStarOf(view);
    return {
      kind:
        star !== undefined
          ? 'unstopped_enemy'
          : wasWellAhead(view)
            ? 'well_ahead'
            : 'no_weakness',
      nextStep: nextStepOf(view, star),
    };
  }
  const {habit, reading} = chosen;
  const before = timesBefore(habit.kind);
  return {
    isClear: reading.present,
    recurrence:
      reading.present && before > 0
        ? {times: before + 1, games: earlier.length + 1}
        : null,
    ownAverage: habit.recorded ? averageOf(habit.kind, earlier) : null,
    target: nextTarget(habit, reading.value, reading.expected),
    heroes: habitHeroesOf(view, chosen),
    ...evidenceOf(chosen),
  };
}

/** In a loss, the enemy with the best line, if it was a good one. */
function enemyStarOf({match, side}: PlayerView): number | undefined {
  const carry =
    match.winner === otherSide(side) && carryOf(match, match.winner);
  return carry &&
    carry.kills > carry.deaths &&
    gameKindOf(match) !== 'ability_draft'
    ? carry.players.find(player =>
        heroKnowledgeOf(at(match.players, player).heroId),
      )
    : undefined;
}

function averageOf(
  kind: HabitKind,
  earlier: readonly GameSummary[],
): {value: number; games: number} {
  const values = earlier.flatMap(game => game.habits[kind]?.value ?? []);
  return {
    value: sumBy(values, value => value) / Math.max(1, values.length),
    games: values.length,
  };
}

export function evidenceOf({
  habit,
  observation: {value, scale, moments},
  reading,
}: ObservedHabit): HabitEvidence {
  return {kind: habit.kind, value, scale, moments, expected: reading.expected};
}
