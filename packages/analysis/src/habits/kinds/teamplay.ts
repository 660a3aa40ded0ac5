import {idleBuyback} from '../../findings/alive/idleBuyback';
import {missedFight, teamFights} from '../../findings/alive/missedFight';
import {
  openings,
  unconvertedFight,
} from '../../findings/alive/unconvertedFight';
import {deathAfterBuyback} from '../../findings/deaths/afterBuyback';
import type {Detector} from '../../findings/detector';
import type {Habit} from '../habit';
import {hasKillLog, countFindings} from '../observe';

export const missingFights: Habit = {
  kind: 'missing_fights',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe: view =>
    hasKillLog(view)
      ? countFindings(view, missedFight, 1, teamFights(view).length)
      : null,
};

export const notConverting: Habit = {
  kind: 'not_converting',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasKillLog(view)
      ? countFindings(view, unconvertedFight, 1, openings(view).length)
      : null,
};

const wastedBuyback: Detector = view =>
  [...deathAfterBuyback(view), ...idleBuyback(view)].sort(
    (a, b) => a.timeSec - b.timeSec,
  );

export const hastyBuybacks: Habit = {
  kind: 'hasty_buybacks',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasKillLog(view) &&
    view.replay.timeline.buybacks.some(({player}) => player === view.player)
      ? countFindings(view, wastedBuyback, 1)
      : null,
};
