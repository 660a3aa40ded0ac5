import {at, LANING_ENDS_SEC} from '@gma/analysis';
import {byPosition, type Game, type Player} from './game';

// Per minute alive, for each position, in each ten minutes of the game.
const LAST_HITS = [
  [4.6, 9.4, 11.2, 11.4],
  [4.4, 6.6, 7.8, 8.8],
  [3.5, 5.3, 6.2, 6.2],
  [0.8, 1.6, 2.3, 3],
  [0.5, 1, 1.2, 1.4],
];
const XP = [
  [300, 580, 760, 900],
  [380, 470, 590, 780],
  [290, 410, 500, 640],
  [200, 270, 380, 480],
  [190, 240, 360, 440],
];
const LANE_DENIES = [0.85, 0.85, 0.7, 0.25, 0.2];

const GOLD_PER_LAST_HIT = [44, 36, 39, 42];
const PASSIVE_GOLD_PER_MINUTE = 115;

/** Moves the clock on: the living farm, and each whole minute is sampled. */
export function advanceTo(game: Game, timeSec: number): void {
  const targetSec = Math.min(timeSec, game.durationSec);
  while (game.nowSec < targetSec) {
    const nextSec = Math.min(targetSec, game.nowSec - (game.nowSec % 60) + 60);
    for (const player of game.players) {
      farm(game, player, nextSec);
    }
    game.nowSec = nextSec;
    if (nextSec % 60 === 0) {
      sample(game);
    }
  }
}

export function sample(game: Game): void {
  for (const {samples, gold, xp, lastHits, denies} of game.players) {
    samples.push({gold, xp, lastHits, denies});
  }
}

function farm(game: Game, player: Player, untilSec: number): void {
  const {nowSec, dice, pace} = game;
  const stage = Math.min(3, Math.floor(nowSec / 600));
  const isLaning = nowSec < LANING_ENDS_SEC;
  const form = isLaning ? player.laneForm : player.form;
  const minutesAlive =
    Math.max(0, untilSec - Math.max(nowSec, player.deadUntilSec)) / 60;
  const effort = minutesAlive * dice.around(1, 0.6);
  const lastHits = at(byPosition(LAST_HITS, player), stage) * effort * form;
  player.lastHits += lastHits;
  player.denies +=
    byPosition(LANE_DENIES, player) * effort * (isLaning ? form ** 2 : 0.05);
  player.xp +=
    pace * at(byPosition(XP, player), stage) * effort * Math.sqrt(form);
  player.gold +=
    pace *
    (lastHits * at(GOLD_PER_LAST_HIT, stage) +
      (PASSIVE_GOLD_PER_MINUTE * (untilSec - nowSec)) / 60);
  player.heroDamage += effort * (110 + 25 * stage);
}
