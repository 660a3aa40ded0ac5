import {teamKillsOf} from '../../match/sides';
import {NOTABLE_Z, type MetricName} from '../../peers';
import {LANING_ENDS_SEC} from '../../study/lanes';
import type {PlayerView} from '../../study/playerView';
import type {Habit} from '../habit';
import {hasJob, mayHaveJob, mayHaveSupported, playsApart} from '../jobs';
import {
  readMetric,
  LAST_HIT_GOLD,
  worthOfDeath,
  worthOfGold,
  worthOfXp,
} from '../observe';

// The scoreboard has no moments, so these are assumed values, in gold or in deaths.
const GOLD_PER_TOWER_DAMAGE = 0.3;
const DAMAGE_PER_DEATH = 8000;
const DENY_GOLD = 30;
/** Where the peers hardly deny, as in Turbo, neither need the player. */
const LEAST_USUAL_DENIES = 4;
/** Taking part in a kill is one hero's share of it. */
const INVOLVEMENT_IN_DEATHS = 0.2;

export const dyingOften: Habit = {
  kind: 'dying_often',
  shape: 'count',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'deaths',
  // Many deaths are traded for something, so one is worth less than a pick-off.
  observe: view => readMetric(view, 'deaths', 0.5 * worthOfDeath(view)),
};

export const slowFarm: Habit = {
  kind: 'slow_farm',
  shape: 'amount',
  decimals: 1,
  tier: 'scoreboard',
  metric: 'lastHits',
  observe: view =>
    mayHaveSupported(view)
      ? null
      : readMetric(view, 'lastHits', worthOfGold(view, LAST_HIT_GOLD), 60),
};

export const fewDenies: Habit = {
  kind: 'few_denies',
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'denies',
  observe: view =>
    mayHaveSupported(view) ||
    (view.comparisons.denies?.expected ?? 0) < LEAST_USUAL_DENIES ||
    (view.replay && view.lane?.outcome === 'won')
      ? null
      : readMetric(
          view,
          'denies',
          worthOfGold(view, DENY_GOLD, LANING_ENDS_SEC),
        ),
};

export const lowLevels: Habit = {
  kind: 'low_levels',
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'xpm',
  observe: view =>
    view.support
      ? readMetric(view, 'xpm', worthOfXp(view, view.match.durationSec / 60))
      : null,
};

/** Whether something other than staying away from the team explains a small part in its kills. */
function isExcusedFromKills(view: PlayerView): boolean {
  const {support, match, side, position, comparisons} = view;
  const z = (metric: MetricName): number => comparisons[metric]?.z ?? 0;
  const snowballed =
    !support &&
    match.winner === side &&
    Math.max(z('gpm'), z('kda')) >= NOTABLE_Z;
  const neededFarm = position === 1 && z('gpm') < 0;
  const wasOftenDead = z('deaths') >= 2 * NOTABLE_Z;
  return playsApart(view) || snowballed || neededFarm || wasOftenDead;
}

export const lowInvolvement: Habit = {
  kind: 'low_involvement',
  isPercentage: true,
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'killShare',
  observe(view) {
    const share = view.comparisons.killShare?.value;
    if (share === undefined || isExcusedFromKills(view)) {
      return null;
    }
    const killsPerPercent = teamKillsOf(view.match, view.side) / 100;
    return {
      value: 100 * share,
      scale: 100,
      moments: [],
      unitCost: killsPerPercent * INVOLVEMENT_IN_DEATHS * worthOfDeath(view),
    };
  },
};

export const lowDamage: Habit = {
  kind: 'low_damage',
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'heroDamage',
  observe: view =>
    (
      view.support
        ? hasJob(view, 'nuker')
        : mayHaveJob(view, 'carry', 'nuker', 'assassin', 'frontliner')
    )
      ? readMetric(
          view,
          'heroDamage',
          worthOfDeath(view) / DAMAGE_PER_DEATH,
          60,
        )
      : null,
};

export const lowHealing: Habit = {
  kind: 'low_healing',
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'healing',
  observe: view =>
    view.support && hasJob(view, 'healer')
      ? readMetric(view, 'healing', worthOfDeath(view) / DAMAGE_PER_DEATH, 60)
      : null,
};

export const ignoringTowers: Habit = {
  kind: 'ignoring_towers',
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'towerDamage',
  // The losing side rarely reaches a building, so only a win can show this, and only against other wins.
  hasOwnPeers: true,
  observe: view =>
    view.support ||
    view.match.winner !== view.side ||
    !mayHaveJob(view, 'carry', 'pusher', 'split_pusher')
      ? null
      : readMetric(
          view,
          'towerDamage',
          worthOfGold(view, GOLD_PER_TOWER_DAMAGE),
        ),
};
