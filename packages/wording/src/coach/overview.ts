import type {CoachOverview} from '@gma/analysis';
import type {Coach, Pattern} from '@gma/contract';
import {sayFocus} from './focus';
import {sayPattern} from './patterns';
import {sayScoreStory} from './score';

type Overview = Omit<Coach, 'computedAt' | 'weekStart' | 'patterns'> & {
  patterns: Omit<Pattern, 'id'>[];
};

/** All that the Coach tab says. */
export function sayOverview(overview: CoachOverview): Overview {
  const {score, parts, gamesNeeded, story, patterns} = overview;
  const focus = overview.focus && sayFocus(overview.focus);
  return {
    score,
    parts,
    gamesNeeded,
    story: story && sayScoreStory(story),
    weeklyFocus: focus
      ? `${focus.title}. ${focus.measure}: ${focus.target}.`
      : 'Play a full game, and the coach will set your first focus.',
    focus,
    patterns: patterns.map(sayPattern),
  };
}
