import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import {itemByKey} from '../game/items';
import {levelAtXp, ULTIMATE_LEVEL} from '../game/levels';
import {
  kitKeysOf,
  spellMechanicsOf,
  spellNameOf,
  wasInPatch,
  type HeroInGame,
} from '../heroes';
import {gameKindOf} from '../match';

import {sideOf} from '../match/sides';
import type {Purchase} from '../match/types';
import {memoised} from '../memo';
import {at} from '../numbers';
import type {StudiedFight} from '../study/fights';
import {perTeam, type TeamView} from '../study/replay';

/** What one hero had learnt and bought by some moment. */
export interface Kit extends HeroInGame {
  player: number;
}

interface KitSpell {
  key: string;
  /** Where a spell has several keys, such as Shadowraze, those that one skill point teaches. */
  taughtBy: string[];
  isInnate: boolean;
  leastLevel: number;
}

interface Progress {
  unlocks: {spell: string; timeSec: number}[];
  purchases: Purchase[];
}

/** No advice turns on anything cheaper. */
const LEAST_ITEM_COST = 800;

/** In Ability Draft a hero's name says nothing of its spells. */
export function heroesHaveOwnKits({match}: TeamView): boolean {
  return gameKindOf(match) !== 'ability_draft';
}

export function kitAt(team: TeamView, player: number, timeSec: number): Kit {
  return {
    player,
    heroId: at(team.match.players, player).heroId,
    spells: spellsAt(team, player, timeSec),
    items: progressOf(team, player)
      .purchases.filter(bought => bought.timeSec <= timeSec)
      .map(({item}) => item),
  };
}

/** Those that the hero's level had reached in the skill order, or that a fight so far shows cast. */
export function spellsAt(
  team: TeamView,
  player: number,
  timeSec: number,
): string[] {
  return progressOf(team, player)
    .unlocks.filter(unlock => unlock.timeSec <= timeSec)
    .map(({spell}) => spell);
}

export function hasCast(
  fight: StudiedFight | null,
  player: number,
  spell: string,
): boolean {
  return fight?.parts?.[player]?.spellsCast[spell] !== undefined;
}

function progressOf({match, replay}: TeamView, player: number): Progress {
  return progressIn({match, replay, side: sideOf(player)})(player);
}

const progressIn = perTeam(team =>
  memoised((player: number): Progress => ({
    unlocks: unlocksOf(team, player),
    purchases: at(team.replay.timeline.players, player).purchases.filter(
      ({item}) => (itemByKey(item)?.cost ?? 0) >= LEAST_ITEM_COST,
    ),
  })),
);

function unlocksOf(
  {match, replay}: TeamView,
  player: number,
): Progress['unlocks'] {
  const {heroId, skills} = at(match.players, player);
  const {players, sampleTimes} = replay.timeline;
  const order = skills.map(id => abilityById(id).key);
  const levels = at(players, player).xp.map(levelAtXp);
  const reachedSec = (level: number): number =>
    level === 1
      ? -Infinity
      : (sampleTimes[levels.findIndex(reached => reached >= level)] ??
        Infinity);
  return kitSpellsOf(heroId).map(({key, taughtBy, isInnate, leastLevel}) => {
    const place = order.findIndex(skill => taughtBy.includes(skill));
    const unskilledSec =
      isInnate && wasInPatch(key, match.patch) ? -Infinity : Infinity;
    return {
      spell: key,
      timeSec: Math.min(
        place < 0 ? unskilledSec : reachedSec(Math.max(place + 1, leastLevel)),
        replay.fights.find(fight => hasCast(fight, player, key))?.startSec ??
          Infinity,
      ),
    };
  });
}

const kitSpellsOf = memoised((heroId: number): KitSpell[] => {
  const keys = kitKeysOf(heroById(heroId)?.key ?? '').filter(spellNameOf);
  return keys.map(key => ({
    key,
    taughtBy: keys.filter(other => spellNameOf(other) === spellNameOf(key)),
    isInnate: spellMechanicsOf(key)?.isInnate ?? false,
    leastLevel: spellMechanicsOf(key)?.isUltimate ? ULTIMATE_LEVEL : 1,
  }));
});
