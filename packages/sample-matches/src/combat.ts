import {
  at,
  LANING_ENDS_SEC,
  levelAtXp,
  otherSide,
  respawnSec,
} from '@gma/analysis';
import type {Side} from '@gma/contract';
import {advanceTo} from './farm';
import {aliveOn, byPosition, laneOf, type Game, type Player} from './game';

// Relative weights for each position.
const KILLING = [2.7, 2.5, 1.6, 1.1, 0.9];
const DYING = [0.7, 0.85, 1.05, 1.3, 1.35];
const DAMAGE = [1.35, 1.3, 1, 0.7, 0.6];

/** The match parser's own margin on either side of a fight's deaths. */
const FIGHT_MARGIN_SEC = 15;
const BUYBACK_COOLDOWN_SEC = 480;

/** One hero is caught by a few of `side`: in their lane at first, later anywhere. */
export function pickOff(game: Game, side: Side): Player | undefined {
  const {dice} = game;
  const isLaning = game.nowSec < LANING_ENDS_SEC;
  const victim = dice.pick(
    aliveOn(game, otherSide(side)),
    player =>
      byPosition(DYING, player) *
      (isLaning ? player.laneForm ** -2 : (player.persona?.recklessness ?? 1)),
  );
  if (!victim) {
    return undefined;
  }
  const hunters = aliveOn(game, side).filter(hunter =>
    isLaning
      ? laneOf(hunter) === laneOf(victim) || dice.chance(0.08)
      : dice.chance(hunter.position === 1 ? 0.35 : 0.6),
  );
  return kill(game, victim, hunters) ? victim : undefined;
}

/** Both teams meet, and `winner` loses fewer heroes. */
export function teamFight(game: Game, winner: Side): void {
  const {dice, players} = game;
  const loser = otherSide(winner);
  const present = players.filter(player =>
    dice.chance(player.position === 1 && game.nowSec < 1200 ? 0.6 : 0.95),
  );
  const fighting = (side: Side): Player[] =>
    aliveOn(game, side).filter(player => present.includes(player));
  const before = players.map(({gold, heroDamage, kills, deaths}) => ({
    kills: kills.length,
    gold,
    heroDamage,
    deaths: deaths.length,
  }));
  const losses = dice.whole(2, game.nowSec < 1200 ? 3 : 5);
  const casualties = dice.shuffled([
    ...Array<Side>(losses).fill(loser),
    ...Array<Side>(dice.whole(losses === 2 ? 1 : 0, losses > 3 ? 2 : 1)).fill(
      winner,
    ),
  ]);
  for (const player of [...fighting(winner), ...fighting(loser)]) {
    player.heroDamage += damageOf(game, player) * 1.2;
  }
  const startSec = game.nowSec - FIGHT_MARGIN_SEC;
  let deaths = 0;
  for (const side of casualties) {
    const victim = dice.pick(fighting(side), player =>
      byPosition(DYING, player),
    );
    const attackers = fighting(otherSide(side)).filter(() => dice.chance(0.8));
    if (victim && kill(game, victim, attackers)) {
      deaths++;
      advanceTo(game, game.nowSec + dice.whole(2, 8));
    }
  }
  advanceTo(game, game.nowSec + FIGHT_MARGIN_SEC - 5);
  if (deaths >= 3) {
    game.fights.push({
      startSec,
      endSec: game.nowSec,
      loser,
      parts: players.map((player, index) => ({
        kills: player.kills.slice(at(before, index).kills),
        deaths: player.deaths.length - at(before, index).deaths,
        damage: player.heroDamage - at(before, index).heroDamage,
        goldDelta: player.gold - at(before, index).gold,
      })),
    });
  }
}

/** Some of the side's dead buy back, as they would to hold their base. */
export function buyBack(game: Game, side: Side): void {
  for (const player of game.players) {
    const lastSec = player.buybackTimes.at(-1) ?? -Infinity;
    if (
      player.side === side &&
      player.deadUntilSec > game.nowSec + 25 &&
      game.nowSec - lastSec > BUYBACK_COOLDOWN_SEC &&
      game.dice.chance(0.22)
    ) {
      player.buybackTimes.push(game.nowSec);
      player.deadUntilSec = game.nowSec;
    }
  }
}

function kill(game: Game, victim: Player, attackers: Player[]): boolean {
  const {nowSec: timeSec, pace} = game;
  const killer = game.dice.pick(
    attackers,
    player => byPosition(KILLING, player) * player.form,
  );
  if (!killer) {
    return false;
  }
  const level = levelAtXp(victim.xp);
  victim.deadUntilSec = timeSec + respawnSec(level, game.queue);
  victim.respawnTimes.push(victim.deadUntilSec);
  victim.deaths.push({timeSec, other: killer});
  killer.kills.push({timeSec, other: victim});
  killer.gold += pace * (125 + 8 * level);
  for (const attacker of attackers) {
    attacker.assists += attacker === killer ? 0 : 1;
    attacker.gold += (pace * (70 + 24 * level)) / attackers.length;
    attacker.xp += (pace * 100 + 0.12 * victim.xp) / attackers.length;
    attacker.heroDamage += damageOf(game, attacker) / attackers.length;
  }
  return true;
}

function damageOf({dice}: Game, player: Player): number {
  return (
    byPosition(DAMAGE, player) *
    (200 + 48 * levelAtXp(player.xp)) *
    dice.around(player.form, 0.7)
  );
}
