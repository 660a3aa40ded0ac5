import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import {itemByKey} from '../game/items';
import {levelAtXp} from '../game/levels';
import {
  kitKeysOf,
  spellMechanicsOf,
  spellNameOf,
  wasInPatch,
  type HeroInGame,
} from '../heroes';
import {gameKindOf} from '../match';
import {totalAt} from '../match/samples';
import {sideOf} from '../match/sides';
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

interface Unlock {
  spell: string;
  level: number;
}

const ULTIMATE_LEVEL = 6;
/** No advice turns on anything cheaper. */
const LEAST_ITEM_COST = 800;

const kitsByHero = new Map<number, KitSpell[]>();
const unlocksByPlayer = perTeam(() => new Map<number, Unlock[]>());

/** In Ability Draft a hero's name says nothing of its spells. */
export function heroesHaveOwnKits({match}: TeamView): boolean {
  return gameKindOf(match) !== 'ability_draft';
}

export function kitAt(team: TeamView, player: number, timeSec: number): Kit {
  const items: string[] = [];
  for (const bought of at(team.replay.timeline.players, player).purchases) {
    if (
      bought.timeSec <= timeSec &&
      (itemByKey(bought.item)?.cost ?? 0) >= LEAST_ITEM_COST
    ) {
      items.push(bought.item);
    }
  }
  return {
    player,
    heroId: at(team.match.players, player).heroId,
    spells: spellsAt(team, player, timeSec),
    items,
  };
}

/** Those that the hero's level had reached in the skill order, or that a fight so far shows cast. */
export function spellsAt(
  {match, replay}: TeamView,
  player: number,
  timeSec: number,
): string[] {
  const {players, sampleTimes} = replay.timeline;
  const level = levelAtXp(
    totalAt(at(players, player).xp, sampleTimes, timeSec),
  );
  return unlocksOf({match, replay, side: sideOf(player)}, player)
    .filter(
      unlock =>
        unlock.level <= level ||
        replay.fights.some(
          fight =>
            fight.startSec <= timeSec && hasCast(fight, player, unlock.spell),
        ),
    )
    .map(({spell}) => spell);
}

export function hasCast(
  fight: StudiedFight | null,
  player: number,
  spell: string,
): boolean {
  return fight?.parts?.[player]?.spellsCast[spell] !== undefined;
}

function unlocksOf(team: TeamView, player: number): Unlock[] {
  const known = unlocksByPlayer(team);
  let unlocks = known.get(player);
  if (!unlocks) {
    const {heroId, skills} = at(team.match.players, player);
    const order = skills.map(id => abilityById(id).key);
    unlocks = kitSpellsOf(heroId).map(
      ({key, taughtBy, isInnate, leastLevel}) => {
        const place = order.findIndex(skill => taughtBy.includes(skill));
        const unskilled =
          isInnate && wasInPatch(key, team.match.patch) ? 1 : Infinity;
        return {
          spell: key,
          level: place < 0 ? unskilled : Math.max(place + 1, leastLevel),
        };
      },
    );
    known.set(player, unlocks);
  }
  return unlocks;
}

function kitSpellsOf(heroId: number): KitSpell[] {
  let spells = kitsByHero.get(heroId);
  if (!spells) {
    const keys = kitKeysOf(heroById(heroId)?.key ?? '').filter(spellNameOf);
    spells = keys.map(key => ({
      key,
      taughtBy: keys.filter(other => spellNameOf(other) === spellNameOf(key)),
      isInnate: spellMechanicsOf(key)?.isInnate ?? false,
      leastLevel: spellMechanicsOf(key)?.isUltimate ? ULTIMATE_LEVEL : 1,
    }));
    kitsByHero.set(heroId, spells);
  }
  return spells;
}
