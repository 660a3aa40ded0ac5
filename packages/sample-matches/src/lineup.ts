import {
  at,
  HEROES,
  POSITIONS,
  sideOf,
  SLOTS,
  usualPositionsOf,
} from '@gma/analysis';
import {laneOf, type Player} from './game';
import type {Fixture} from './schedule';
import {skillsOf} from './skills';

/** A hero is drawn for a position that it plays in at least this share of real games. */
const USUAL_SHARE = 0.3;
const HEROES_BY_POSITION = POSITIONS.map(position =>
  HEROES.filter(
    hero =>
      usualPositionsOf(hero.id)[position] >= USUAL_SHARE &&
      skillsOf(hero, position),
  ),
);

/** Ten different heroes, one for each position of each side. */
export function lineupOf({dice, party}: Fixture): Player[] {
  const partySide = dice.chance(0.5) ? 'radiant' : 'dire';
  const positions = [...dice.shuffled(POSITIONS), ...dice.shuffled(POSITIONS)];
  const taken = new Set(party.flatMap(persona => persona.pool));
  const radiantEdge = {
    bot: dice.around(0, 0.3),
    mid: dice.around(0, 0.3),
    top: dice.around(0, 0.3),
  };
  return positions.map((position, index) => {
    const side = sideOf(index);
    const persona = party.find(
      member => side === partySide && member.position === position,
    );
    const hero = persona
      ? dice.pick(
          HEROES.filter(({key}) => persona.pool.includes(key)),
          ({key}) => 1 / (1 + persona.pool.indexOf(key)),
        )
      : dice.pick(
          at(HEROES_BY_POSITION, position - 1).filter(
            ({key}) => !taken.has(key),
          ),
        );
    if (!hero) {
      throw new Error(`No hero is left for position ${position}`);
    }
    taken.add(hero.key);
    const player: Player = {
      slot: at(SLOTS, index),
      side,
      hero,
      position,
      persona,
      laneForm: dice.around(1, 0.15),
      form: dice.around(1, 0.3),
      gold: 0,
      xp: 0,
      lastHits: 0,
      denies: 0,
      samples: [],
      deadUntilSec: 0,
      respawnTimes: [],
      kills: [],
      deaths: [],
      assists: 0,
      buybackTimes: [],
      heroDamage: 0,
      towerDamage: 0,
    };
    player.laneForm +=
      radiantEdge[laneOf(player)] * (side === 'radiant' ? 1 : -1);
    return player;
  });
}
