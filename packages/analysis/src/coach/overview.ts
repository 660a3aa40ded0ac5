import type {Coach, Pattern} from '@gma/contract';
import {habitByKind} from '../habits';
import {focusOf} from './focus';
import type {FocusPlan} from './focusPlan';
import {patternsOf} from './patterns';
import {MIN_SCORED_GAMES, scoreOf, type PlayerRecord} from './score';
import {scoreStoryOf} from './scoreStory';

/** The history, the routines and the goals look this far back. */
export const COACHED_GAMES = 100;

type Overview = Omit<Coach, 'computedAt' | 'weekStart' | 'patterns'> & {
  patterns: Omit<Pattern, 'id'>[];
};

/** All that the Coach tab says. The focus counts games up to `weekEnd`. */
export function overviewOf(
  record: PlayerRecord,
  plan: FocusPlan | null,
  weekEnd: number,
): Overview {
  const now = scoreOf(record);
  const focus = plan && focusOf(plan, record.games, weekEnd);
  return {
    score: now.score,
    parts: now.parts,
    gamesNeeded: Math.max(0, MIN_SCORED_GAMES - now.games.length),
    story: scoreStoryOf(record, now),
    weeklyFocus: focus
      ? `${focus.title}. ${focus.measure}: ${focus.target}.`
      : 'Play a full game, and the coach will set your first focus.',
    focus,
    patterns: patternsOf(
      record.games,
      focus ? habitByKind(focus.kind) : undefined,
    ),
  };
}
