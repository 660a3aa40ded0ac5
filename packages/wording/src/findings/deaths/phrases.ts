import {
  spellNameOf,
  type DeathFacts,
  type KillScore,
  type HeroMatchup,
  type Viewpoint,
} from '@gma/analysis';
import {listed, score, sentences} from '../../format';
import {heroAt, heroList} from '../../names';
import {sayObjectives} from '../../objectives';

export const MAX_ULTIMATES = 2;

export function killedYou({killer}: DeathFacts, you: Viewpoint): string {
  return killer === null ? 'You died' : `${heroAt(you, killer)} killed you`;
}

/** `in a 1-3 fight against Ravage and Black Hole`. */
export function inFight(fight: KillScore, matchup: HeroMatchup | null): string {
  const ultimates = (matchup?.ultimates ?? [])
    .slice(0, MAX_ULTIMATES)
    .flatMap(key => spellNameOf(key) ?? []);
  return `in a ${score(fight)} fight${ultimates.length > 0 ? ` against ${listed(ultimates)}` : ''}`;
}

/** The drop in win chance is the whole team's, so say who else died. */
export function sayOtherDeaths(
  {fight, alliesLost, enemiesLost}: DeathFacts,
  you: Viewpoint,
): string {
  return fight
    ? `The fight went ${score(fight)}.`
    : sentences(
        alliesLost.length > 0 && `${heroList(you, alliesLost)} died too.`,
        enemiesLost.length > 0 && `They lost ${heroList(you, enemiesLost)}.`,
      );
}

/** What a death led to. */
export function sayAftermath({
  conceded,
  boughtBack,
}: DeathFacts): string | false {
  if (conceded.some(({kind}) => kind === 'ancient')) {
    return 'They won before you were back.';
  }
  return conceded.length > 0
    ? `They took ${sayObjectives(conceded)} before you ${boughtBack ? 'bought' : 'were'} back.`
    : boughtBack && 'You bought back.';
}
