import type {Objective} from '@gma/analysis';
import {counted, listed, times} from './format';

const PLURALS: [Objective['kind'], (count: number) => string][] = [
  ['roshan', count => `Roshan ${times(count)}`],
  ['tormentor', count => counted(count, 'Tormentor')],
  ['tower', count => counted(count, 'tower')],
  ['barracks', count => `${count} barracks`],
  ['ancient', () => 'the Ancient'],
];

/** `the top tier 2 tower`. */
export function sayObjective({kind, lane, tier, barracks}: Objective): string {
  const where = lane === null ? '' : `${lane === 'middle' ? 'mid' : lane} `;
  switch (kind) {
    case 'tower':
      return `${where ? 'the' : 'a'} ${where}${tier ? `tier ${tier} ` : ''}tower`;
    case 'barracks':
      return `the ${where}${barracks} barracks`;
    case 'ancient':
      return 'the Ancient';
    case 'roshan':
      return 'Roshan';
    case 'tormentor':
      return 'the Tormentor';
  }
}

/** `Roshan and the top tier 2 tower`, or `3 towers and 2 barracks`. */
export function sayObjectives(objectives: readonly Objective[]): string {
  const parts: string[] = [];
  for (const [kind, plural] of PLURALS) {
    const taken = objectives.filter(objective => objective.kind === kind);
    if (taken[0]) {
      parts.push(
        taken.length > 1 ? plural(taken.length) : sayObjective(taken[0]),
      );
    }
  }
  return listed(parts);
}
