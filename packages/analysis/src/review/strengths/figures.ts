import type {Strength} from '@gma/contract';
import {counted, whole} from '../../format';
import {METRICS, type MetricName} from '../../peers';
import type {PlayerView} from '../../study/playerView';
import {peersInWords} from '../peerWords';

interface Merit {
  metric: MetricName;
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

const percent = (share: number): string => `${whole(100 * share)}%`;

const MERITS: Merit[] = [
  {
    metric: 'deaths',
    theme: 'deaths',
    title: 'Hard to kill',
    weight: [1.1, 1.1],
    least: 0,
    did: n => (n === 0 ? 'You never died' : `You died ${counted(n, 'time')}`),
  },
  {
    metric: 'gpm',
    theme: 'farm',
    title: 'Strong income',
    weight: [1, 0.6],
    least: 1,
    did: n => `You earned ${whole(n)} gold a minute`,
  },
  {
    metric: 'lastHits',
    theme: 'farm',
    title: 'Kept farming',
    weight: [0.9, 0],
    least: 1,
    did: n => `You took ${counted(n, 'last hit')}`,
  },
  {
    metric: 'xpm',
    theme: 'farm',
    title: 'Kept up in levels',
    weight: [0.6, 0.8],
    least: 1,
    did: n => `You gained ${whole(n)} XP a minute`,
  },
  {
    metric: 'lastHitsAt10',
    theme: 'lane',
    title: 'Good last-hitting',
    weight: [1, 0],
    least: 1,
    did: n => `You had ${counted(n, 'last hit')} at 10:00`,
  },
  {
    metric: 'deniesAt10',
    theme: 'lane',
    title: 'Denied well',
    weight: [0.5, 0.4],
    least: 6,
    did: n => `You had ${whole(n)} denies at 10:00`,
  },
  {
    metric: 'killShare',
    theme: 'kills',
    title: 'Where the action was',
    weight: [0.9, 1],
    least: 0.4,
    did: n => `You had a part in ${percent(n)} of your team's kills`,
    show: percent,
  },
  {
    metric: 'kills',
    theme: 'kills',
    title: 'Finished kills',
    weight: [0.8, 0.5],
    least: 3,
    did: n => `You took ${counted(n, 'kill')}`,
  },
  {
    metric: 'assists',
    theme: 'kills',
    title: 'Set up kills',
    weight: [0.6, 1],
    least: 5,
    did: n => `You had ${counted(n, 'assist')}`,
  },
  {
    metric: 'heroDamage',
    theme: 'damage',
    title: 'Heavy damage',
    weight: [1, 0.8],
    least: 1000,
    did: n => `You dealt ${whole(n)} hero damage`,
  },
  {
    metric: 'towerDamage',
    theme: 'towers',
    title: 'Hit the buildings',
    weight: [0.9, 0.4],
    least: 2000,
    did: n => `You dealt ${whole(n)} damage to buildings`,
  },
  {
    metric: 'healing',
    theme: 'healing',
    title: 'Kept the team alive',
    weight: [0.3, 0.9],
    least: 4000,
    did: n => `You healed ${whole(n)}`,
  },
  {
    metric: 'stunSec',
    theme: 'control',
    title: 'Locked them down',
    weight: [0.5, 0.9],
    least: 30,
    did: n => `You stunned enemies for ${whole(n)} s`,
    show: n => `${whole(n)} s`,
  },
  {
    metric: 'observers',
    theme: 'wards',
    title: 'Kept the map lit',
    weight: [0, 1],
    least: 4,
    did: n => `You placed ${counted(n, 'observer ward')}`,
  },
  {
    metric: 'observersKilled',
    theme: 'dewards',
    title: 'Took their vision',
    weight: [0.3, 1],
    least: 3,
    did: n => `You destroyed ${whole(n)} of their observers`,
  },
  {
    metric: 'campsStacked',
    theme: 'stacks',
    title: 'Stacked for the team',
    weight: [0, 0.8],
    least: 3,
    did: n => `You stacked ${counted(n, 'camp')}`,
  },
];

/** Standard deviations better than the peers from which a figure is praised, and down to which it is level with them. */
const PRAISE_Z = 0.6;
const LEVEL_Z = -0.3;
/** One freak figure must not hide the others. */
const MAX_Z = 2.5;

/**
 * The player's best figures against their peers, up to `most`. If fewer than `least` deserve praise,
 * the next best are added and called what they are.
 */
export function bestFigures(
  view: PlayerView,
  least: number,
  most: number,
  spentThemes: string[],
): Strength[] {
  const ranked = MERITS.flatMap(merit => {
    const standing = view.standings[merit.metric];
    const weight = merit.weight[view.support ? 1 : 0];
    if (!standing || weight === 0) {
      return [];
    }
    const z = METRICS[merit.metric].higherIsBetter ? standing.z : -standing.z;
    const counts = standing.value >= merit.least;
    return {
      merit,
      standing,
      z: counts ? z : Math.min(z, LEVEL_Z),
      rank: counts ? (z > 0 ? Math.min(z, MAX_Z) * weight : z / weight) : -100,
    };
  }).sort(
    (a, b) =>
      Number(b.z >= PRAISE_Z) - Number(a.z >= PRAISE_Z) || b.rank - a.rank,
  );
  const themes = new Set(spentThemes);
  const best: Strength[] = [];
  for (const {merit, standing, z} of ranked) {
    if (
      themes.has(merit.theme) ||
      best.length >= (z >= PRAISE_Z ? most : least)
    ) {
      continue;
    }
    themes.add(merit.theme);
    const usual = (merit.show ?? whole)(standing.expected);
    const figure = `${merit.did(standing.value)}; ${usual} is usual${best.length === 0 ? ` for ${peersInWords(view)}` : ''}.`;
    best.push(
      z >= PRAISE_Z
        ? {kind: merit.metric, title: merit.title, text: figure, moment: null}
        : {
            kind: 'steady',
            title: z > LEVEL_Z ? 'Held your own' : 'Closest to your peers',
            text: figure,
            moment: null,
          },
    );
  }
  return best;
}
