import type {Coach} from '@gma/contract';
import {habitByKind} from '../habits';
import {focusOf, type FocusProgress} from './focus';
import type {FocusPlan} from './focusPlan';
import {heroPoolOf, type HeroPool} from './heroPool';
import {followPastFocus, type FollowedFocus} from './pastFocus';
import {patternsOf, type PatternFacts} from './patterns';
import {MIN_SCORED_GAMES, scoreOf, type PlayerRecord} from './score';
import {scoreStoryOf, type ScoreStoryFacts} from './scoreStory';
import {trendsOf, type Trends} from './trends';

/** The history, the routines and the goals look this far back. */
export const COACHED_GAMES = 100;

export interface CoachOverview extends Pick<
  Coach,
  'score' | 'parts' | 'gamesNeeded'
> {
  story: ScoreStoryFacts | null;
  focus: FocusProgress | null;
  pastFocuses: FollowedFocus[];
  patterns: PatternFacts[];
  trends: Trends | null;
  heroes: HeroPool | null;
}

/** All that the Coach tab shows. The open week began at `weekFrom`. */
export function overviewOf(
  record: PlayerRecord,
  plan: FocusPlan | null,
  weekFrom: number,
): CoachOverview {
  const now = scoreOf(record);
  const focus = plan && focusOf(plan, record.games, weekFrom);
  const trends = trendsOf(record.games);
  return {
    score: now.score,
    parts: now.parts,
    gamesNeeded: Math.max(0, MIN_SCORED_GAMES - now.games.length),
    story: scoreStoryOf(record, now),
    focus,
    pastFocuses: (plan?.past ?? []).flatMap(
      past => followPastFocus(past, record.games) ?? [],
    ),
    trends,
    heroes: heroPoolOf(record.games),
    patterns: patternsOf(
      record.games,
      focus ? habitByKind(focus.plan.kind) : undefined,
      trends,
    ),
  };
}
