import type {HeroAdvice, Position} from '@gma/contract';
import {answersTo, itemName, matchupsOf} from '../builds';
import {THREAT_WORDS, THREATS, type Threat} from '../builds/threats';
import {capitalised, listed, sentences} from '../format';
import {heroName} from '../game';
import {sumBy} from '../numbers';

const SHOWN_THREATS = 3;
/** In win-rate points. A smaller edge is not worth a sentence. */
export const NOTABLE_EDGE = 1;

/** What this line-up brings enough of to need an answer, and who brings it. */
export function dangersOf(
  enemies: number[],
): {threat: Threat; from: number[]}[] {
  return THREATS.filter(
    ({heroes}) => sumBy(enemies, id => heroes.get(id) ?? 0) >= 1,
  ).map(threat => ({
    threat,
    from: enemies.filter(id => threat.heroes.has(id)),
  }));
}

/** The known enemies that matter most to this hero. With none known, its worst matchups that are still free. */
export function threatsTo(
  heroId: number,
  position: Position,
  enemies: number[],
  taken: ReadonlySet<number>,
): HeroAdvice[] {
  const hard = matchupsOf(heroId)
    .filter(({advantage}) => advantage <= -NOTABLE_EDGE)
    .reverse();
  const loss = (advantage: number, games: number): string =>
    `${heroName(heroId)} wins ${(-advantage).toFixed(1)} points less against it (${games} games).`;

  if (enemies.length === 0) {
    return hard
      .filter(matchup => !taken.has(matchup.heroId))
      .slice(0, SHOWN_THREATS)
      .map(({heroId: id, advantage, games}) => ({
        heroId: id,
        reason: `If they pick it: ${loss(advantage, games)}`,
      }));
  }
  return enemies
    .map(id => {
      const brings = THREATS.filter(threat => threat.heroes.has(id));
      const matchup = hard.find(each => each.heroId === id);
      const answers = new Set(
        answersTo(id, heroId, position).flatMap(({items}) => items.slice(0, 1)),
      );
      return {
        heroId: id,
        weight:
          sumBy(brings, threat => threat.heroes.get(id) ?? 0) -
          (matchup?.advantage ?? 0),
        reason: sentences(
          brings.length > 0 &&
            `${capitalised(listed(brings.map(({name}) => THREAT_WORDS[name])))}.`,
          matchup ? loss(matchup.advantage, matchup.games) : null,
          answers.size > 0 &&
            `On ${heroName(heroId)}, answer with ${listed([...answers].map(itemName))}.`,
        ),
      };
    })
    .filter(({weight}) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, SHOWN_THREATS)
    .map(({weight, ...advice}) => advice);
}
