import {
  heroName,
  type HeroPool,
  type PoolHero,
  type ToughEnemy,
} from '@gma/analysis';
import type {Coach} from '@gma/contract';
import {listed, percent, sentences, times} from '../format';
import {sayHeroLines} from '../heroes';
import {inTurn, sayRemedy} from './drills';
import {sayBesidePeers, sayMeasureInSentence} from './focusCause';
import {ofGames, signed} from './numbers';

type Said = NonNullable<Coach['heroes']>;

export function sayHeroPool(pool: HeroPool): Said {
  const {heroes, tooFew, minGames, enemies, games, wins, imp, week} = pool;
  const others = listed(tooFew.map(({heroId}) => heroName(heroId)));
  return {
    basis: `Over your last ${games} games you won ${percent(wins / games)}, with IMP ${signed(imp)}.`,
    pool: heroes.map(hero => sayPoolHero(hero, week)),
    enemies: enemies.map(enemy => sayEnemy(enemy, week)),
    note:
      sentences(
        heroes.length === 0
          ? `No hero has the ${minGames} games that a verdict needs. Settle on two or three: you have played ${others} most.`
          : tooFew.length > 0 &&
              `Too few games to judge ${others}: a verdict needs ${minGames}.`,
        enemies.length === 0 &&
          'No enemy hero stands out as one that keeps beating you.',
      ) || null,
  };
}

function sayPoolHero(
  {heroId, games, wins, imp, verdict, weakness}: PoolHero,
  week: number,
): Said['pool'][number] {
  return {
    heroId,
    verdict,
    record: `Won ${ofGames(wins, games)}, IMP ${signed(imp)}`,
    advice:
      weakness &&
      `Your weak spot on this hero is ${sayMeasureInSentence(weakness.kind)}: ${sayBesidePeers(weakness.kind, weakness)}. ${sayRemedy(weakness.kind, heroId, week)}`,
  };
}

function sayEnemy(
  {heroId, games, wins, kills, laneKills, replays}: ToughEnemy,
  week: number,
): Said['enemies'][number] {
  const isLaneThreat = laneKills > 1 && 2 * laneKills >= kills;
  const lines = (
    isLaneThreat
      ? (['lane', 'safety'] as const)
      : (['fight', 'safety', 'lane'] as const)
  ).flatMap(topic => sayHeroLines(heroId, ['against', topic]) ?? []);
  const advice = [...new Set(lines.map(({text}) => text))];
  return {
    heroId,
    record: `You lost ${ofGames(games - wins, games)}`,
    advice:
      sentences(
        kills > replays &&
          `${heroName(heroId)} killed you ${times(kills)}${isLaneThreat ? `, ${laneKills} of them before 10:00` : ''}.`,
        advice.length > 0 && inTurn(advice, week),
      ) || null,
  };
}
