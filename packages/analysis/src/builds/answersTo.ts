import type {Position} from '@gma/contract';
import {THREATS, type Threat, type ThreatName} from '../heroes';
import {FITTED_BENCHMARKS} from '../peers/benchmarks';
import {storedBuildOf, usualItemOf, type StoredBuild} from './itemTimings';

/** An item for one enemy is situational, so few games have it. One for staying alive must be a staple. */
const LEAST_SHARE = {situational: 0.08, survival: 0.3};

/** What one enemy hero threatens, and the answers that this hero and position really buys. */
export function answersTo(
  enemyHeroId: number,
  forHeroId: number,
  position: Position,
): {threat: ThreatName; items: string[]}[] {
  const build = storedBuildOf(FITTED_BENCHMARKS.itemTimings, {
    heroId: forHeroId,
    position,
  });
  return THREATS.filter(
    threat =>
      threat.heroes.has(enemyHeroId) && threat.positions.includes(position),
  )
    .map(threat => ({threat: threat.name, items: suitedTo(build, threat)}))
    .filter(({items}) => items.length > 0);
}

function suitedTo(
  build: StoredBuild | undefined,
  {name, answers}: Threat,
): string[] {
  if (name === 'invisibility') {
    return ['dust'];
  }
  const shareOf = (key: string): number => usualItemOf(build, key)?.share ?? 0;
  const isSurvival = name === 'disables' || name === 'magic';
  const least = LEAST_SHARE[isSurvival ? 'survival' : 'situational'];
  return answers
    .filter(key => shareOf(key) >= least)
    .sort((a, b) => shareOf(b) - shareOf(a));
}
