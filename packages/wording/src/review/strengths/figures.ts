import {
  roundTo,
  spellNameOf,
  type FigureStrength,
  type PraisedMetric,
  type Viewpoint,
} from '@gma/analysis';
import type {Strength} from '@gma/contract';
import {counted, percent, sentences, times, whole} from '../../format';
import {heroAt, sayIsUsual} from '../../names';

interface FigureWords {
  /** Names it where it is only somewhat ahead. */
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

/** `namePeers` is false where an earlier figure has named them. */
export function sayFigureStrength(
  facts: FigureStrength,
  you: Viewpoint,
  namePeers: boolean,
): Strength {
  const {metric, value, usual, isNotable, isBestInGame, counterpart, spell} =
    facts;
  const {label, title, did, show = whole} = WORDS[metric];
  const isLowerBetter = metric === 'deaths';
  const rank =
    value === 0
      ? ''
      : isBestInGame
        ? `, the ${isLowerBetter ? 'fewest deaths' : 'most'} in the game`
        : counterpart
          ? `, to their ${heroAt(you, counterpart.player)}'s ${show(counterpart.value)}`
          : '';
  return {
    kind: metric,
    title: isNotable ? title : `${label}: ahead of your peers`,
    text: sentences(
      `${did(value)}${rank}; ${show(usual)} ${sayIsUsual(you.peers, namePeers)}.`,
      spell && `${spellNameOf(spell)} did the most.`,
    ),
    moment: null,
    figure: {
      value: roundTo(value, 3),
      usual: roundTo(usual, 3),
      better: isLowerBetter ? 'lower' : 'higher',
    },
  };
}
