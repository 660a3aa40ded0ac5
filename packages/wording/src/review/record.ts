import {heroName, type RecordFacts} from '@gma/analysis';
import {listed} from '../format';
import {sayHowOften} from '../habits/figures';

export function sayRecord({games, onHero, against}: RecordFacts): string {
  const results = [
    onHero &&
      `${onHero.wins} of ${onHero.games} on ${heroName(onHero.heroId)} (dying ${sayHowOften(onHero.meanDeaths)})`,
    against &&
      `${against.wins} of ${against.games} against ${heroName(against.heroId)}`,
  ].filter(result => result !== null);
  return `In your ${games} games before this one, you won ${listed(results)}.`;
}
