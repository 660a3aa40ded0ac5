import {idleBuyback} from '../../findings/alive/idleBuyback';
import {missedFight, teamFights} from '../../findings/alive/missedFight';
import {
  openings,
  unconvertedFight,
} from '../../findings/alive/unconvertedFight';
import {deathAfterBuyback} from '../../findings/deaths/afterBuyback';
import {deathSpellUncast} from '../../findings/deaths/spellUncast';
import {holds} from '../../match';
import type {Detector} from '../../findings/detector';
import type {Habit} from '../habit';
import {playsApart} from '../jobs';
import {hasWholeKillLog, countFindings} from '../observe';

/** Until about now, a carry is right to farm through a fight. */
const CARRY_JOINS_SEC = 1200;

export const missingFights: Habit = {
  kind: 'missing_fights',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe(view) {
    if (!hasWholeKillLog(view) || playsApart(view)) {
      return null;
    }
    const fromSec = view.position === 1 ? CARRY_JOINS_SEC : 0;
    return countFindings(
      view,
      own => missedFight(own).filter(({timeSec}) => timeSec >= fromSec),
      1,
      teamFights(view).filter(fight => fight.firstDeathSec >= fromSec).length,
    );
  },
};

export const notConverting: Habit = {
  kind: 'not_converting',
  shape: 'count',
  decimals: 0,
  tier: 'advanced',
  observe: view =>
    hasWholeKillLog(view)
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
    hasWholeKillLog(view) &&
    view.replay.timeline.buybacks.some(({player}) => player === view.player)
      ? countFindings(view, wastedBuyback, 1)
      : null,
};

export const spellUncast: Habit = {
  kind: 'spell_uncast',
  shape: 'count',
  decimals: 0,
  tier: 'basics',
  observe: view =>
    hasWholeKillLog(view) &&
    holds(view.replay.timeline, 'fightDetails') &&
    teamFights(view).length > 0
      ? countFindings(view, deathSpellUncast, 1)
      : null,
};
