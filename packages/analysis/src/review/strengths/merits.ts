import {counted, percent, times, whole} from '../../format';
import type {MetricName} from '../../peers';

interface Merit {
  metric: MetricName;
  /** Names it where it earns no praise. */
  label: string;
  /** Figures that say the same thing share a theme, and only the best of them is shown. */
  theme: string;
  title: string;
  /** How much it matters for a core and for a support. */
  weight: [core: number, support: number];
  /** Less than this is no achievement, however little the peers do. */
  least: number;
  did(value: number): string;
  show?(value: number): string;
}

export const MERITS: Merit[] = [
  {
    metric: 'deaths',
    label: 'Staying alive',
    theme: 'deaths',
    title: 'Died less than most',
    weight: [1.1, 1.1],
    least: 0,
    did: n => (n === 0 ? 'You never died' : `You died ${times(n)}`),
  },
  {
    metric: 'gpm',
    label: 'Income',
    theme: 'farm',
    title: 'Strong income',
    weight: [1, 0.6],
    least: 1,
    did: n => `You earned ${whole(n)} gold a minute`,
  },
  {
    metric: 'lastHits',
    label: 'Farm',
    theme: 'farm',
    title: 'Many last hits',
    weight: [0.9, 0],
    least: 1,
    did: n => `You took ${counted(n, 'last hit')}`,
  },
  {
    metric: 'xpm',
    label: 'Experience',
    theme: 'farm',
    title: 'Ahead in experience',
    weight: [0.6, 0.8],
    least: 1,
    did: n => `You gained ${whole(n)} XP a minute`,
  },
  {
    metric: 'lastHitsAt10',
    label: 'Last-hitting',
    theme: 'lane',
    title: 'Good last-hitting',
    weight: [1, 0],
    least: 1,
    did: n => `You had ${counted(n, 'last hit')} at 10:00`,
  },
  {
    metric: 'deniesAt10',
    label: 'Denies',
    theme: 'lane',
    title: 'Denied well',
    weight: [0.5, 0.4],
    least: 6,
    did: n => `You had ${whole(n)} denies at 10:00`,
  },
  {
    metric: 'killShare',
    label: 'Involvement',
    theme: 'kills',
    title: 'Where the action was',
    weight: [0.9, 1],
    least: 0.4,
    did: n => `You had a part in ${percent(n)} of your team's kills`,
    show: percent,
  },
  {
    metric: 'kills',
    label: 'Kills',
    theme: 'kills',
    title: 'Finished kills',
    weight: [0.8, 0.5],
    least: 3,
    did: n => `You took ${counted(n, 'kill')}`,
  },
  {
    metric: 'assists',
    label: 'Assists',
    theme: 'kills',
    title: 'Set up kills',
    weight: [0.6, 1],
    least: 5,
    did: n => `You had ${counted(n, 'assist')}`,
  },
  {
    metric: 'heroDamage',
    label: 'Damage',
    theme: 'damage',
    title: 'Heavy damage',
    weight: [1, 0.8],
    least: 1000,
    did: n => `You dealt ${whole(n)} hero damage`,
  },
  {
    metric: 'towerDamage',
    label: 'Pushing',
    theme: 'towers',
    title: 'Hit the buildings',
    weight: [0.9, 0.4],
    least: 2000,
    did: n => `You dealt ${whole(n)} damage to buildings`,
  },
  {
    metric: 'healing',
    label: 'Healing',
    theme: 'healing',
    title: 'Kept the team alive',
    weight: [0.3, 0.9],
    least: 4000,
    did: n => `You healed ${whole(n)}`,
  },
  {
    metric: 'stunSec',
    label: 'Control',
    theme: 'control',
    title: 'Locked them down',
    weight: [0.5, 0.9],
    least: 30,
    did: n => `You stunned enemies for ${whole(n)} s`,
    show: n => `${whole(n)} s`,
  },
  {
    metric: 'observers',
    label: 'Warding',
    theme: 'wards',
    title: 'Kept the map lit',
    weight: [0, 1],
    least: 4,
    did: n => `You placed ${counted(n, 'observer ward')}`,
  },
  {
    metric: 'observersKilled',
    label: 'Dewarding',
    theme: 'dewards',
    title: 'Took their vision',
    weight: [0.3, 1],
    least: 3,
    did: n => `You destroyed ${whole(n)} of their observers`,
  },
  {
    metric: 'campsStacked',
    label: 'Stacking',
    theme: 'stacks',
    title: 'Stacked for the team',
    weight: [0, 0.8],
    least: 3,
    did: n => `You stacked ${counted(n, 'camp')}`,
  },
];
