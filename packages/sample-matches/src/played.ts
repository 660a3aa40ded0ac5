import {spellsOf, type Spell} from './spells';
import {byPosition, type Game, type Player} from './game';
import {shoppingOf, type Shopping} from './shopping';
import {skillOrderOf} from './skills';

/** A player, with what is drawn for them once the game is over. */
export interface Played {
  player: Player;
  shopping: Shopping;
  skills: number[];
  spells: Spell[];
  wardTimes: {observer: number[]; sentry: number[]};
  runeTimes: number[];
  observerKills: number;
  campsStacked: number;
  stunSec: number;
}

// In a game of 40 minutes, for each position.
const OBSERVERS = [0.3, 1, 0.4, 7, 8];
const SENTRIES = [0.1, 0.4, 0.3, 11, 14];
const RUNES = [4, 7, 4, 4, 3];
const STACKS = [1, 0.5, 0.5, 2, 2];
const DEWARDS = [0.5, 0.5, 0.5, 2.5, 3];
const STUN_SEC = [10, 25, 55, 55, 45];

/** It draws from the game's own dice, so any change to the order of its draws changes every sample game. */
export function playedBy(game: Game, player: Player): Played {
  const {dice, durationSec} = game;
  const usual = (row: number[]): number =>
    game.hasReplay
      ? Math.round(
          byPosition(row, player) * (durationSec / 2400) * dice.around(1, 0.7),
        )
      : 0;
  const spread = (row: number[]): number[] => {
    const count = usual(row);
    return Array.from({length: count}, (_, index) =>
      Math.floor(((index + dice.between(0, 1)) * durationSec) / count),
    );
  };
  const shopping = shoppingOf(game, player);
  const skills = skillOrderOf(dice, player);
  return {
    player,
    shopping,
    skills,
    spells: spellsOf(skills),
    wardTimes: {observer: spread(OBSERVERS), sentry: spread(SENTRIES)},
    runeTimes: spread(RUNES),
    observerKills: usual(DEWARDS),
    campsStacked: usual(STACKS),
    stunSec: usual(STUN_SEC),
  };
}
