import type {Side} from '@gma/contract';
import {advanceTo} from './farm';
import {aliveOn, byPosition, type Game} from './game';

const LANES = ['top', 'mid', 'bot'];
const LANE_BUILDINGS = ['tower1', 'tower2', 'tower3', 'melee_rax', 'range_rax'];
const BASE_BUILDINGS = ['tower4', 'tower4'];
const ANCIENT = 'fort';
export const ROSHAN = 'roshan';

/** The earliest that each of a lane's buildings falls, as a share of the game's length. */
const EARLIEST_SHARE = [0.2, 0.45, 0.7, 0.7, 0.7];
const ROSHAN_FIRST_SEC = 1140;
const ROSHAN_RESPAWN_SEC = 600;
const PUSHING = [5, 2.2, 1.4, 0.5, 0.3];

/** The side takes Roshan or the next building of a lane, if either is there to take. */
export function takeObjective(game: Game, side: Side): void {
  const {dice, nowSec} = game;
  const lastRoshan = game.objectives.findLast(({target}) => target === ROSHAN);
  const roshanIsUp = lastRoshan
    ? nowSec > lastRoshan.timeSec + ROSHAN_RESPAWN_SEC
    : nowSec > ROSHAN_FIRST_SEC / game.pace;
  if (roshanIsUp && aliveOn(game, side).length > 2 && dice.chance(0.3)) {
    take(game, side, ROSHAN, dice.whole(25, 40));
    return;
  }
  const open = lanesLeft(game, side).filter(
    left =>
      nowSec / game.durationSec >=
      (EARLIEST_SHARE[LANE_BUILDINGS.length - left.length] ?? Infinity),
  );
  const target = dice.pick(open, left => left.length ** 4)?.[0];
  if (target) {
    take(game, side, target, dice.whole(12, 28));
  }
}

/** The side goes down its most open lane, and the Ancient falls as the game's time runs out. */
export function finish(game: Game, side: Side): void {
  const [shortest = []] = lanesLeft(game, side).sort(
    (a, b) => a.length - b.length,
  );
  const targets = [...shortest, ...BASE_BUILDINGS, ANCIENT];
  targets.forEach((target, index) => {
    const stepSec = (game.durationSec - game.nowSec) / (targets.length - index);
    take(game, side, target, Math.round(stepSec));
  });
}

/** For each lane, what still stands in the side's way, nearest first. */
function lanesLeft(game: Game, side: Side): string[][] {
  const taken = game.objectives
    .filter(objective => objective.side === side)
    .map(objective => objective.target);
  return LANES.map(lane =>
    LANE_BUILDINGS.map(building => `${building}_${lane}`).filter(
      target => !taken.includes(target),
    ),
  );
}

function take(game: Game, side: Side, target: string, takesSec: number): void {
  const {dice, pace} = game;
  advanceTo(game, game.nowSec + takesSec);
  const alive = aliveOn(game, side);
  const player = dice.pick(alive, hero =>
    target === ROSHAN ? hero.position ** -3 : byPosition(PUSHING, hero),
  );
  game.objectives.push({timeSec: game.nowSec, side, target, player});
  for (const ally of game.players) {
    ally.gold += ally.side === side ? pace * (ally === player ? 240 : 115) : 0;
  }
  for (const ally of target === ROSHAN ? [] : alive) {
    ally.towerDamage += byPosition(PUSHING, ally) * dice.between(20, 200);
  }
}
