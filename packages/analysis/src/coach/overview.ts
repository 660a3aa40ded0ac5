import type {Coach} from '@gma/contract';
import {habitByKind} from '../habits';
import {focusOf, type FocusProgress} from './focus';
import type {FocusPlan} from './focusPlan';
import {patternsOf, type PatternFacts} from './patterns';
import {MIN_SCORED_GAMES, scoreOf, type PlayerRecord} from './score';
import {scoreStoryOf, type ScoreStoryFacts} from './scoreStory';

/** The history, the routines and the goals look this far back. */
export const COACHED_GAMES = 100;

export interface CoachOverview extends Pick<
  Coach,
  'score' | 'parts' | 'gamesNeeded'
> {
  story: ScoreStoryFacts | null;
  focus: FocusProgress | null;
  patterns: PatternFacts[];
}

/** All that the Coach tab shows. The focus counts games up to `weekEnd`. */
export function overviewOf(
  record: PlayerRecord,
  plan: FocusPlan | null,
  weekEnd: number,
): CoachOverview {
  const now = scoreOf(record);
  const focus = plan && focusOf(plan, record.games, weekEnd);
  return {
    score: now.score,
    parts: now.parts,
    gamesNeeded: Math.max(0, MIN_SCORED_GAMES - now.games.length),
    story: scoreStoryOf(record, now),
    focus,
    patterns: patternsOf(
      record.games,
      focus ? habitByKind(focus.plan.kind) : undefined,
    ),
  };
}
