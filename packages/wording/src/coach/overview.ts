import type {CoachOverview} from '@gma/analysis';
import type {Coach, Pattern} from '@gma/contract';
import {HABIT_WORDS} from '../habits/habits';
import {sayTrends} from './changes';
import {sayFocus, sayFocusTarget} from './focus';
import {sayHeroPool} from './heroPool';
import {sayPastFocus} from './pastFocus';
import {sayPattern} from './patterns';
import {sayScoreStory} from './score';

type Overview = Omit<Coach, 'computedAt' | 'weekStart' | 'patterns'> & {
  patterns: Omit<Pattern, 'id'>[];
};

/** All that the Coach tab says. */
export function sayOverview(overview: CoachOverview): Overview {
  const {score, parts, gamesNeeded, story, focus, patterns, trends, heroes} =
    overview;
  return {
    score,
    parts,
    gamesNeeded,
    story: story && sayScoreStory(story),
    weeklyFocus: focus
      ? `${HABIT_WORDS[focus.plan.kind].title}. ${sayFocusTarget(focus.plan)}.`
      : 'Play a full game, and the coach will set your first focus.',
    focus: focus && sayFocus(focus),
    pastFocuses: overview.pastFocuses.map(sayPastFocus),
    patterns: patterns.map(sayPattern),
    trends: trends && sayTrends(trends),
    heroes: heroes && sayHeroPool(heroes),
  };
}
