import type {Strength} from '@gma/contract';
import {whole} from '../../format';
import {METRICS, NOTABLE_Z, type MetricName} from '../../peers';
import {hasPlayed, type PlayerView} from '../../study/playerView';
import {peersInWords} from '../peerWords';
import {MERITS} from './merits';

/** In standard deviations: down to here, a figure is level with the peers'. */
const LEVEL_Z = -0.3;
const LOBBY_TRUST = 0.65;
/** One freak figure must not hide the others. */
const MAX_Z = 2.5;

/**
 * The player's best figures against their peers, up to `most`. If fewer than `least` deserve praise,
 * the next best are added and called what they are. The `spent` figures are left out,
 * and those like them are used only to make up `least`.
 */
export function bestFigures(
  view: PlayerView,
  least: number,
  most: number,
  spent: (MetricName | undefined)[],
): Strength[] {
  const spentThemes = MERITS.filter(merit => spent.includes(merit.metric)).map(
    merit => merit.theme,
  );
  const ranked = MERITS.flatMap(merit => {
    const standing = view.standings[merit.metric];
    const weight = merit.weight[view.support ? 1 : 0];
    if (!standing || weight === 0 || spent.includes(merit.metric)) {
      return [];
    }
    const z = METRICS[merit.metric].higherIsBetter ? standing.z : -standing.z;
    // Nine other players are a looser yardstick than a table, so praise needs a wider margin there.
    const sure = standing.basis === 'lobby' && z > 0 ? z * LOBBY_TRUST : z;
    const counts = hasPlayed(view) && standing.value >= merit.least;
    return {
      merit,
      standing,
      isFresh: !spentThemes.includes(merit.theme),
      z: counts ? sure : Math.min(z, LEVEL_Z),
      rank: counts ? (z > 0 ? Math.min(z, MAX_Z) * weight : z / weight) : -100,
    };
  }).sort(
    (a, b) =>
      Number(b.isFresh) - Number(a.isFresh) ||
      Number(b.z >= NOTABLE_Z) - Number(a.z >= NOTABLE_Z) ||
      b.rank - a.rank,
  );
  const themes = new Set<string>();
  const best: Strength[] = [];
  for (const {merit, standing, isFresh, z} of ranked) {
    if (
      themes.has(merit.theme) ||
      best.length >= (isFresh && z >= NOTABLE_Z ? most : least)
    ) {
      continue;
    }
    themes.add(merit.theme);
    const usual = (merit.show ?? whole)(standing.expected);
    const figure = `${merit.did(standing.value)}; ${usual} is usual${best.length === 0 ? ` for ${peersInWords(view)}` : ''}.`;
    best.push(
      z >= NOTABLE_Z
        ? {kind: merit.metric, title: merit.title, text: figure, moment: null}
        : {
            kind: 'steady',
            title: `${merit.label}: ${hasPlayed(view) ? placeInWords(z) : 'too little play to judge'}`,
            text: figure,
            moment: null,
          },
    );
  }
  return best;
}

function placeInWords(z: number): string {
  if (z > -LEVEL_Z) {
    return 'ahead of your peers';
  }
  return z > LEVEL_Z ? 'level with your peers' : 'among your better figures';
}
