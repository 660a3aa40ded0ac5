import {ability_ids} from 'dotaconstants';
import {abilityById} from '../game/abilities';
import {heroById} from '../game/heroes';
import {itemById, itemByKey} from '../game/items';
import type {Match} from '../match/types';
import {memoised, memoisedLast} from '../memo';
import {at} from '../numbers';
import {HERO_TABLE} from './heroTable';
import {kitKeysOf} from './inflictors';
import {spellDoesAny} from './knowledge';
import {HARD_DISABLES} from './protection';

/** What one hero had in one game, so that no advice names something that was not there. */
export interface HeroInGame {
  heroId: number;
  /** Ability keys of the present kit that the hero also had in that game's patch. */
  spells: readonly string[];
  /** Item keys, bought at any time, with the parts of upgraded items. */
  items: readonly string[];
  /** What an item does against a spell may have changed since. */
  isOldPatch?: boolean;
}

const NEWEST_PATCH = Number(HERO_TABLE.patches.at(-1));

export function heroInGameOf(match: Match, player: number): HeroInGame {
  return heroesIn(match)(player);
}

const heroesIn = memoisedLast((match: Match) =>
  memoised((player: number): HeroInGame => {
    const {heroId, items} = at(match.players, player);
    const owned = new Set<string>();
    for (const id of items) {
      itemAndPartsOf(id).forEach(key => owned.add(key));
    }
    for (const {item} of match.timeline?.players[player]?.purchases ?? []) {
      owned.add(item);
    }
    return {
      heroId,
      spells: kitKeysOf(heroById(heroId)?.key ?? '').filter(
        spell =>
          wasInPatch(spell, match.patch) ||
          spellsShownBy(match, player).has(spell),
      ),
      items: [...owned],
      isOldPatch: isOldPatch(match.patch),
    };
  }),
);

/** Every key that the player learnt, cast or dealt damage with. */
export function spellsShownBy(
  match: Match,
  player: number,
): ReadonlySet<string> {
  return spellsShownIn(match)(player);
}

const spellsShownIn = memoisedLast((match: Match) =>
  memoised((player: number) => {
    const replay = match.timeline?.players[player];
    const shown = new Set(
      at(match.players, player).skills.map(id => abilityById(id).key),
    );
    for (const bySpell of [
      replay?.spellsCast,
      replay?.damageDealt,
      ...(match.timeline?.fights ?? []).map(
        fight => fight.players[player]?.spellsCast,
      ),
    ]) {
      Object.keys(bySpell ?? {}).forEach(spell => shown.add(spell));
    }
    return shown;
  }),
);

/** Older than the matches that our tables were fitted on. */
export function isOldPatch(patch: string | null): boolean {
  return patch !== null && Number(patch) < Number(HERO_TABLE.patches[0]);
}

/** Kits were last reworked all at once in 7.00. */
const FIRST_MODERN_PATCH = 7;
/** Spells that came with their hero have IDs in the five thousands. */
const ORIGINAL_SPELLS = new Set(
  Object.entries<string>(ability_ids).flatMap(([id, key]) =>
    /^5\d{3}$/.test(id) ? key : [],
  ),
);

/** For an old match that records no skills. It shows that the spell existed, and not that it worked as it does today. */
export function isAssumedSpell(
  match: Match,
  player: number,
  spell: string,
): boolean {
  return (
    isOldPatch(match.patch) &&
    !match.timeline &&
    at(match.players, player).skills.length === 0 &&
    ORIGINAL_SPELLS.has(spell) &&
    // A hero's stun is the part of its kit that reworks have left alone.
    (Number(match.patch) >= FIRST_MODERN_PATCH ||
      spellDoesAny(spell, HARD_DISABLES))
  );
}

/** Spells that may be named: the hero's in that game, and those assumed. */
export function namedSpellsOf(match: Match, player: number): string[] {
  const {heroId, spells} = heroInGameOf(match, player);
  return kitKeysOf(heroById(heroId)?.key ?? '').filter(
    spell => spells.includes(spell) || isAssumedSpell(match, player, spell),
  );
}

/** For a spell of the present kit. A patch newer than the fitted matches is taken to have it. */
export function wasInPatch(spell: string, patch: string | null): boolean {
  return (
    patch === null ||
    HERO_TABLE.spellPatches[spell]?.includes(patch) ||
    Number(patch) > NEWEST_PATCH
  );
}

const itemAndPartsOf = memoised((id: number): string[] => {
  const item = itemById(id);
  return item ? withParts(item.key) : [];
});

function withParts(key: string): string[] {
  return [key, ...(itemByKey(key)?.parts ?? []).flatMap(withParts)];
}
