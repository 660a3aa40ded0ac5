import {hero_abilities, items} from 'dotaconstants';
import {HERO_UNIT_PREFIX, HEROES} from '../game/heroes';
import {ATTACKS} from '../match/damage';
import {memoised} from '../memo';
import {
  damageTypeNamed,
  spellMechanicsOf,
  type DamageType,
} from './spellMechanics';

export interface DamageSource {
  kind: 'attack' | 'spell' | 'item' | 'summon';
  /** Whose kit it comes from. Rubick and Morphling can cast another hero's spell. */
  heroId: number | null;
  damageType: DamageType | null;
  /** For a summon, the spell that made it. */
  spell: string | null;
}

const KITS: Record<string, {abilities: (string | string[])[]} | undefined> =
  hero_abilities;
const ITEM_RECORDS: Record<
  string,
  {id: number; dmg_type?: unknown} | undefined
> = items;

/** The item table gives these no damage type. */
const MAGICAL_ITEMS =
  /^(dagon|radiance|maelstrom|mjollnir|gungir|shivas_guard|spirit_vessel|urn_of_shadows|ethereal_blade|orchid|witch_blade|devastator|phylactery|angels_demise|monkey_king_bar|javelin|cyclone|wind_waker|hydras_breath)/;

/** Part of a unit's name, and the spell that summons it. */
const SUMMONS: readonly (readonly [string, string])[] = [
  ['beastmaster_boar', 'beastmaster_summon_razorback'],
  ['beastmaster_hawk', 'beastmaster_summon_raptor'],
  ['brewmaster_', 'brewmaster_primal_split'],
  ['broodmother_spider', 'broodmother_spawn_spiderlings'],
  ['clinkz_skeleton_archer', 'clinkz_wind_walk'],
  ['eidolon', 'enigma_demonic_conversion'],
  ['furion_treant', 'furion_force_of_nature'],
  ['invoker_forged_spirit', 'invoker_forge_spirit'],
  ['lone_druid_bear', 'lone_druid_spirit_bear'],
  ['lycan_wolf', 'lycan_summon_wolves'],
  ['shadow_shaman_ward', 'shadow_shaman_mass_serpent_ward'],
  ['undying_zombie', 'undying_tombstone'],
  ['venomancer_plague_ward', 'venomancer_plague_ward'],
  ['visage_familiar', 'visage_summon_familiars'],
  ['warlock_golem', 'warlock_rain_of_chaos'],
  ['witch_doctor_death_ward', 'witch_doctor_death_ward'],
  ['wraith_king_skeleton', 'skeleton_king_bone_guard'],
];

let owners: Map<string, number | undefined> | undefined;

/** Ability keys of the hero's present kit. */
export const kitKeysOf = memoised((heroKey: string): readonly string[] =>
  (KITS[HERO_UNIT_PREFIX + heroKey]?.abilities ?? [])
    .flat()
    .filter(key => key !== 'generic_hidden'),
);

/** The ID of the hero whose spell this is, or was in an earlier patch. */
export function spellOwnerOf(spell: string): number | undefined {
  owners ??= new Map(
    HEROES.flatMap(({id, key}) => kitKeysOf(key).map(own => [own, id])),
  );
  return (
    owners.get(spell) ?? HEROES.find(({key}) => spell.startsWith(`${key}_`))?.id
  );
}

/** From an ability key, an item key, `ATTACKS` or a summoned unit's name. Undefined for creeps, buildings and unknown keys. */
export const damageSourceOf = memoised(
  (key: string): DamageSource | undefined => {
    if (key === ATTACKS) {
      return {
        kind: 'attack',
        heroId: null,
        damageType: 'physical',
        spell: null,
      };
    }
    if (key.startsWith('npc_dota_')) {
      return summonNamed(key);
    }
    const item = ITEM_RECORDS[key];
    if (item) {
      const damageType = MAGICAL_ITEMS.test(key)
        ? 'magical'
        : damageTypeNamed(item.dmg_type);
      return {kind: 'item', heroId: null, damageType, spell: null};
    }
    const heroId = spellOwnerOf(key);
    const damageType = spellMechanicsOf(key)?.damageType ?? null;
    return heroId === undefined
      ? undefined
      : {kind: 'spell', heroId, damageType, spell: key};
  },
);

function summonNamed(unit: string): DamageSource | undefined {
  const spell = SUMMONS.find(([name]) => unit.includes(name))?.[1];
  return spell === undefined
    ? undefined
    : {
        kind: 'summon',
        heroId: spellOwnerOf(spell) ?? null,
        damageType: spell === 'witch_doctor_death_ward' ? 'pure' : 'physical',
        spell,
      };
}
