import type {DeathFacts, Viewpoint} from '@gma/analysis';
import {score, sentences} from '../../format';
import {heroAt, heroList} from '../../names';
import {sayObjectives} from '../../objectives';

/** A wait shorter than this is not worth a sentence. */
const LONG_DEATH_SEC = 50;

export function killedYou({killer}: DeathFacts, you: Viewpoint): string {
  return killer === null
    ? 'You died, with no enemy hero credited,'
    : `${heroAt(you, killer)} killed you`;
}

/** The drop in win chance is the whole team's, so say who else died. */
export function sayOtherDeaths(
  {fight, alliesLost, enemiesLost}: DeathFacts,
  you: Viewpoint,
): string {
  return fight
    ? `The fight went ${score(fight)}.`
    : sentences(
        alliesLost.length > 0 &&
          `${heroList(you, alliesLost)} died within 30 s of you.`,
        enemiesLost.length > 0 && `They lost ${heroList(you, enemiesLost)}.`,
      );
}

/** What a death led to. */
export function sayAftermath({
  conceded,
  boughtBack,
  deadSec,
}: DeathFacts): string | false {
  if (conceded.length > 0) {
    return `Before you ${boughtBack ? 'bought' : 'were'} back, they took ${sayObjectives(conceded)}.`;
  }
  if (boughtBack) {
    return 'You spent a buyback on it.';
  }
  return (
    deadSec >= LONG_DEATH_SEC &&
    `You were dead for about ${Math.round(deadSec / 5) * 5} s.`
  );
}
