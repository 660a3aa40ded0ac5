import type {FigureStrength, PeerGroup, PraisedMetric} from '@gma/analysis';
import type {Strength} from '@gma/contract';
import {counted, percent, times, whole} from '../../format';
import {sayPeers} from '../../names';

interface FigureWords {
  /** Names it where it earns no praise. */
  label: string;
  title: string;
  did(value: number): string;
  show?(value: number): string;
}

const WORDS: Record<PraisedMetric, FigureWords> = {
  deaths: {
    label: 'Staying alive',
    title: 'Died less than most',
    did: n => (n === 0 ? 'You never died' : `You died ${times(n)}`),
  },
  gpm: {
    label: 'Income',
    title: 'Strong income',
    did: n => `You earned ${whole(n)} gold a minute`,
  },
  lastHits: {
    label: 'Farm',
    title: 'Many last hits',
    did: n => `You took ${counted(n, 'last hit')}`,
  },
  xpm: {
    label: 'Experience',
    title: 'Ahead in experience',
    did: n => `You gained ${whole(n)} XP a minute`,
  },
  lastHitsAt10: {
    label: 'Last-hitting',
    title: 'Good last-hitting',
    did: n => `You had ${counted(n, 'last hit')} at 10:00`,
  },
  deniesAt10: {
    label: 'Denies',
    title: 'Denied well',
    did: n => `You had ${whole(n)} denies at 10:00`,
  },
  killShare: {
    label: 'Involvement',
    title: 'Where the action was',
    did: n => `You had a part in ${percent(n)} of your team's kills`,
    show: percent,
  },
  kills: {
    label: 'Kills',
    title: 'Finished kills',
    did: n => `You took ${counted(n, 'kill')}`,
  },
  assists: {
    label: 'Assists',
    title: 'Set up kills',
    did: n => `You had ${counted(n, 'assist')}`,
  },
  heroDamage: {
    label: 'Damage',
    title: 'Heavy damage',
    did: n => `You dealt ${whole(n)} hero damage`,
  },
  towerDamage: {
    label: 'Pushing',
    title: 'Hit the buildings',
    did: n => `You dealt ${whole(n)} damage to buildings`,
  },
  healing: {
    label: 'Healing',
    title: 'Kept the team alive',
    did: n => `You healed ${whole(n)}`,
  },
  stunSec: {
    label: 'Control',
    title: 'Locked them down',
    did: n => `You stunned enemies for ${whole(n)} s`,
    show: n => `${whole(n)} s`,
  },
  observers: {
    label: 'Warding',
    title: 'Kept the map lit',
    did: n => `You placed ${counted(n, 'observer ward')}`,
  },
  observersKilled: {
    label: 'Dewarding',
    title: 'Took their vision',
    did: n => `You destroyed ${whole(n)} of their observers`,
  },
  campsStacked: {
    label: 'Stacking',
    title: 'Stacked for the team',
    did: n => `You stacked ${counted(n, 'camp')}`,
  },
};

const LESSER_GRADES: Record<
  Exclude<FigureStrength['grade'], 'notable'>,
  string
> = {
  ahead: 'ahead of your peers',
  level: 'level with your peers',
  behind: 'among your better figures',
  unjudged: 'too little play to judge',
};

/** `peers` is null where an earlier figure has named them. */
export function sayFigureStrength(
  {metric, value, usual, grade}: FigureStrength,
  peers: PeerGroup | null,
): Strength {
  const {label, title, did, show = whole} = WORDS[metric];
  const text = `${did(value)}; ${show(usual)} is usual${peers ? ` for ${sayPeers(peers)}` : ''}.`;
  return grade === 'notable'
    ? {
        kind: metric,
        title,
        text,
        moment: null,
        figure: {
          value,
          usual,
          better: metric === 'deaths' ? 'lower' : 'higher',
        },
      }
    : {
        kind: 'steady',
        title: `${label}: ${LESSER_GRADES[grade]}`,
        text,
        moment: null,
        figure: null,
      };
}
