import {times, whole} from '../../format';
import {killsOf} from '../../peers/metrics';
import type {Habit} from '../habit';
import {
  figure,
  LAST_HIT_GOLD,
  worthOfDeath,
  worthOfGold,
  worthOfXp,
} from '../observe';

// The scoreboard has no moments, so these are assumed worths, in gold or in deaths.
const GOLD_PER_TOWER_DAMAGE = 0.3;
const DAMAGE_PER_DEATH = 8000;
/** Taking part in a kill is one hero's share of it. */
const INVOLVEMENT_IN_DEATHS = 0.2;

export const dyingOften: Habit = {
  kind: 'dying_often',
  title: 'Know your way out before you step up',
  unit: 'deaths',
  shape: 'count',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'deaths',
  // Many deaths are traded for something, so one is worth less than a pick-off.
  observe: view => figure(view, 'deaths', 0.5 * worthOfDeath(view)),
  evidence: ({value, usual}) => `You died ${times(value)}; ${usual}.`,
  drill: goal =>
    `Next game, ask before each move who can kill you and where they are. Deaths: ${goal}.`,
  steps: [
    'In the loading screen, name the two enemies who can catch you.',
    'After each death, name the one thing that would have avoided it.',
    'Buy a defensive item as soon as the same hero has killed you twice.',
  ],
};

export const slowFarm: Habit = {
  kind: 'slow_farm',
  title: 'Always be walking to creeps',
  unit: 'last hits a minute',
  shape: 'amount',
  decimals: 1,
  tier: 'scoreboard',
  metric: 'lastHits',
  observe: view =>
    view.support
      ? null
      : figure(view, 'lastHits', worthOfGold(view, LAST_HIT_GOLD), 60),
  evidence: ({value, scale, usual}) =>
    `You took ${whole(value / scale)} last hits, ${value.toFixed(1)} a minute; ${usual}.`,
  drill: goal =>
    `Next game, pick your next wave or camp before you finish the current one. Last hits a minute: ${goal}.`,
  steps: [
    'Warm up with five minutes of last hits in demo mode.',
    'Take the lane wave first, then the camps behind it.',
    'Check your last hits at 10:00, 20:00 and 30:00.',
  ],
};

export const lowLevels: Habit = {
  kind: 'low_levels',
  title: 'Take the experience that nobody is using',
  unit: 'XP a minute',
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'xpm',
  observe: view =>
    view.support
      ? figure(view, 'xpm', worthOfXp(view, view.match.durationSec / 60))
      : null,
  evidence: ({value, usual}) =>
    `You gained ${whole(value)} XP a minute; ${usual}.`,
  drill: goal =>
    `Next game, take each wisdom shrine, and stand in any safe lane that your cores have left. XP a minute: ${goal}.`,
  steps: [
    'Be at the wisdom shrine every seven minutes.',
    'Stand in a safe empty lane instead of following a farming core.',
    'Stay alive to the end of a fight: the experience goes to those who do.',
  ],
};

export const lowInvolvement: Habit = {
  kind: 'low_involvement',
  title: 'Move with your team',
  unit: "of the team's kills",
  isPercentage: true,
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'killShare',
  observe(view) {
    const share = view.standings.killShare?.value;
    if (share === undefined) {
      return null;
    }
    const killsPerPercent = killsOf(view.match, view.side) / 100;
    return {
      value: 100 * share,
      scale: 100,
      moments: [],
      unitCost: killsPerPercent * INVOLVEMENT_IN_DEATHS * worthOfDeath(view),
    };
  },
  evidence: ({value, usual}) =>
    `You had a part in ${whole(value)}% of your team's kills; ${usual}.`,
  drill: goal =>
    `Next game, whenever three teammates group, move towards them. Your part in the team's kills: ${goal}.`,
  steps: [
    'Look at your teammates on the map after every wave or camp.',
    'Keep a teleport scroll for a fight under your own tower.',
    'When your ultimate is ready, ask for a smoke.',
  ],
};

export const lowDamage: Habit = {
  kind: 'low_damage',
  title: 'Keep hitting in fights',
  unit: 'hero damage a minute',
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'heroDamage',
  observe: view =>
    view.support
      ? null
      : figure(view, 'heroDamage', worthOfDeath(view) / DAMAGE_PER_DEATH, 60),
  evidence: ({value, scale, usual}) =>
    `You dealt ${whole(value / scale)} hero damage, ${whole(value)} a minute; ${usual}.`,
  drill: goal =>
    `Next game, hit the closest safe target in every fight instead of waiting for the perfect one. Hero damage a minute: ${goal}.`,
  steps: [
    'Look for a fight each time you finish a big item.',
    'Use your spells on heroes early, so that they are ready again in the same fight.',
    'Buy what lets you stay in the fight before more damage.',
  ],
};

export const ignoringTowers: Habit = {
  kind: 'ignoring_towers',
  title: 'Hit buildings when you are free to',
  unit: 'building damage in a win',
  shape: 'amount',
  decimals: 0,
  tier: 'scoreboard',
  metric: 'towerDamage',
  // The losing side rarely reaches a building, so only a win can show this, and only against other wins.
  hasOwnPeers: true,
  observe: view =>
    view.support || view.match.winner !== view.side
      ? null
      : figure(view, 'towerDamage', worthOfGold(view, GOLD_PER_TOWER_DAMAGE)),
  evidence: ({value, usual}) =>
    `You dealt ${whole(value)} damage to buildings; in a win, ${usual}.`,
  drill: goal =>
    `Next game, after each kill near a tower, hit it before any camp. Building damage: ${goal}.`,
  steps: [
    'Push the wave in before a fight, so that a win leaves creeps at their tower.',
    'When they show on the far side of the map, hit the tower on yours.',
    'Push with the siege creep wave, every five minutes.',
  ],
};
