import {
  heroName,
  type HeroPool,
  type PoolHero,
  type ToughEnemy,
} from '@gma/analysis';
import type {Coach} from '@gma/contract';
import {listed, percent, sentences, times} from '../format';
import {sayHeroLines} from '../heroes';
import {sayRemedy} from './drills';
import {sayBesidePeers, sayMeasureInSentence} from './focusCause';
import {ofGames, signed} from './numbers';

type Said = NonNullable<Coach['heroes']>;

export function sayHeroPool(pool: HeroPool): Said {
  const {heroes, tooFew, minGames, enemies, games, wins, imp} = pool;
  const others = listed(tooFew.map(({heroId}) => heroName(heroId)));
  return {
    basis: `Over your last ${games} games you won ${percent(wins / games)}, with IMP ${signed(imp)}.`,
    pool: heroes.map(sayPoolHero),
    enemies: enemies.map(sayEnemy),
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

function sayPoolHero({
  heroId,
  games,
  wins,
  imp,
  verdict,
  weakness,
}: PoolHero): Said['pool'][number] {
  return {
    heroId,
    verdict,
    record: `Won ${ofGames(wins, games)}, IMP ${signed(imp)}`,
    advice:
      weakness &&
      `Your weak spot on this hero is ${sayMeasureInSentence(weakness.kind)}: ${sayBesidePeers(weakness.kind, weakness)}. ${sayRemedy(weakness.kind, heroId)}`,
  };
}

function sayEnemy({
  heroId,
  games,
  wins,
  kills,
  laneKills,
  replays,
}: ToughEnemy): Said['enemies'][number] {
  const isLaneThreat = laneKills > 1 && 2 * laneKills >= kills;
  const [line] =
    sayHeroLines(heroId, ['against', isLaneThreat ? 'lane' : 'fight']) ?? [];
  return {
    heroId,
    record: `You lost ${ofGames(games - wins, games)}`,
    advice:
      sentences(
        kills > replays &&
          `${heroName(heroId)} killed you ${times(kills)}${isLaneThreat ? `, ${laneKills} of them before 10:00` : ''}.`,
        line?.text ?? null,
      ) || null,
  };
}
