import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import {itemById, itemByKey} from '../game/items';
import type {Match} from '../match/types';
import {at} from '../numbers';
import {HERO_TABLE} from './heroTable';
import {kitKeysOf} from './inflictors';

/** What one hero had in one game, so that no advice names something that was not there. */
export interface HeroInGame {
  heroId: number;
  /** Ability keys of the present kit that the hero also had in that game's patch. */
  spells: readonly string[];
  /** Item keys, bought at any time, with the parts of upgraded items. */
  items: readonly string[];
}

export function heroInGameOf(match: Match, player: number): HeroInGame {
  const {heroId, items} = at(match.players, player);
  const shown = spellsShownBy(match, player);
  const purchases = match.timeline?.players[player]?.purchases ?? [];
  const owned = [
    ...items.flatMap(id => itemById(id)?.key ?? []).flatMap(withParts),
    ...purchases.map(({item}) => item),
  ];
  return {
    heroId,
    spells: kitKeysOf(heroById(heroId)?.key ?? '').filter(
      spell => shown.has(spell) || wasInPatch(spell, match.patch),
    ),
    items: [...new Set(owned)],
  };
}

/** Every key that the player learnt, cast or dealt damage with. */
export function spellsShownBy(match: Match, player: number): Set<string> {
  const replay = match.timeline?.players[player];
  return new Set([
    ...at(match.players, player).skills.map(id => abilityById(id).key),
    ...Object.keys(replay?.spellsCast ?? {}),
    ...Object.keys(replay?.damageDealt ?? {}),
    ...(match.timeline?.fights ?? []).flatMap(fight =>
      Object.keys(fight.players[player]?.spellsCast ?? {}),
    ),
  ]);
}

/** For a spell of the present kit. A patch newer than the fitted matches is taken to have it. */
export function wasInPatch(spell: string, patch: string | null): boolean {
  return (
    patch === null ||
    Number(patch) > Number(HERO_TABLE.patches.at(-1)) ||
    (HERO_TABLE.spellPatches[spell]?.includes(patch) ?? false)
  );
}

function withParts(key: string): string[] {
  return [key, ...(itemByKey(key)?.parts ?? []).flatMap(withParts)];
}
