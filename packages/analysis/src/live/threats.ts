import type {Position} from '@gma/contract';
import {answersTo, matchupsOf} from '../builds';
import {THREATS, type ThreatName} from '../heroes/threats';
import {sumBy} from '../numbers';

const SHOWN_THREATS = 3;
/** In win-rate points. A smaller edge is not worth mentioning. */
export const NOTABLE_EDGE = 1;

/** A kind of threat, and the enemy heroes that bring it. */
export interface LineupThreat {
  threat: ThreatName;
  enemies: number[];
}

export interface EnemyThreat {
  heroId: number;
  /** The hero that it threatens: the player's, or else the first suggestion. */
  againstHeroId: number;
  /** False for a hero that the enemy could still pick. */
  isPicked: boolean;
  brings: ThreatName[];
  /** Set for a notably bad matchup. `advantage` is in win-rate points, and negative. */
  matchup: {advantage: number; games: number} | null;
  /** Item keys. */
  answers: string[];
}

/** The known enemies that matter most to this hero. With none known, its worst matchups that are still free. */
export function threatsTo(
  heroId: number,
  position: Position,
  enemies: number[],
  taken: ReadonlySet<number>,
): EnemyThreat[] {
  const hard = matchupsOf(heroId)
    .filter(({advantage}) => advantage <= -NOTABLE_EDGE)
    .reverse();

  if (enemies.length === 0) {
    return hard
      .filter(matchup => !taken.has(matchup.heroId))
      .slice(0, SHOWN_THREATS)
      .map(({heroId: id, advantage, games}) => ({
        heroId: id,
        againstHeroId: heroId,
        isPicked: false,
        brings: [],
        matchup: {advantage, games},
        answers: [],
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
        againstHeroId: heroId,
        isPicked: true,
        brings: brings.map(({name}) => name),
        matchup: matchup
          ? {advantage: matchup.advantage, games: matchup.games}
          : null,
        answers: [...answers],
      };
    })
    .filter(({weight}) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .slice(0, SHOWN_THREATS)
    .map(({weight, ...threat}) => threat);
}
