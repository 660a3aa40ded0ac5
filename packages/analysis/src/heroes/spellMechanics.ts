import {abilities, hero_abilities} from 'dotaconstants';
import {memoised} from '../memo';

export type DamageType = 'physical' | 'magical' | 'pure';

/** A null field means that the tables are blank or misleading there: make no claim. */
export interface SpellMechanics {
  piercesImmunity: boolean | null;
  /** The weakest dispel that removes it. */
  dispelledBy: 'basic' | 'strong' | 'none' | null;
  damageType: DamageType | null;
  /** Must be cast on the enemy, so that Linken's Sphere blocks it. */
  isBlockable: boolean | null;
  isChannelled: boolean;
  isPassive: boolean;
  isInnate: boolean;
  isUltimate: boolean;
  /** At its highest level; 0 where it has none. */
  cooldownSec: number;
}

interface AbilityRecord {
  dname?: string;
  img?: string;
  behavior?: string | string[];
  bkbpierce?: string | string[];
  dispellable?: string | string[];
  dmg_type?: string | string[];
  target_team?: string | string[];
  cd?: string | string[];
  is_innate?: boolean;
}

const RECORDS: Record<string, AbilityRecord | undefined> = abilities;
const KITS: Record<string, {abilities: (string | string[])[]}> = hero_abilities;

const ULTIMATE_SLOT = 5;
/** The tables put Ogre Magi's innate in his ultimate's slot. */
const MISPLACED_ULTIMATES = ['ogre_magi_multicast'];

const PIERCES: Record<string, boolean> = {Yes: true, No: false};
const DISPELS: Record<string, SpellMechanics['dispelledBy']> = {
  Yes: 'basic',
  'Strong Dispels Only': 'strong',
  No: 'none',
};
const DAMAGE_TYPES: Record<string, DamageType> = {
  Physical: 'physical',
  Magical: 'magical',
  Pure: 'pure',
};

/** Only part of each goes through debuff immunity, or it does so only with an upgrade or in some patches. */
const PARTLY_PIERCING = new Set([
  'ancient_apparition_ice_blast',
  'dark_seer_wall_of_replica',
  'dawnbreaker_fire_wreath',
  'dawnbreaker_solar_guardian',
  'earth_spirit_magnetize',
  'elder_titan_earth_splitter',
  'elder_titan_natural_order',
  'enigma_midnight_pulse',
  'huskar_life_break',
  'naga_siren_ensnare',
  'nyx_assassin_vendetta',
  'rattletrap_power_cogs',
  'terrorblade_sunder',
  'undying_tombstone',
  'void_spirit_astral_step',
]);

/** Spells that hit by applying another, which decides whether they go through debuff immunity. */
const HITS_WITH: Record<string, string> = {
  spirit_breaker_charge_of_darkness: 'spirit_breaker_greater_bash',
};

/** Cast on a unit, but blocking the cast does not reliably save the victim. */
const PARTLY_BLOCKED = new Set([
  'juggernaut_omni_slash',
  'lich_chain_frost',
  'muerta_dead_shot',
  'spirit_breaker_charge_of_darkness',
  'tiny_toss',
  'tusk_snowball',
  'tusk_walrus_punch',
  'warlock_fatal_bonds',
  'winter_wyvern_splinter_blast',
  'witch_doctor_paralyzing_cask',
]);

let ultimates: Set<unknown> | undefined;

/** Undefined for a key that our tables lack. */
export function spellNameOf(spell: string): string | undefined {
  return RECORDS[spell]?.dname || undefined;
}

/** As of the tables' patch. Undefined for a key that they lack. */
export const spellMechanicsOf = memoised(
  (spell: string): SpellMechanics | undefined => {
    const record = RECORDS[spell];
    return record && readMechanics(spell, record);
  },
);

export function damageTypeNamed(name: unknown): DamageType | null {
  return DAMAGE_TYPES[String(name)] ?? null;
}

function readMechanics(spell: string, record: AbilityRecord): SpellMechanics {
  const behavior = [record.behavior].flat();
  const hit = RECORDS[HITS_WITH[spell] ?? spell];
  ultimates ??= new Set([
    ...Object.values(KITS).map(kit => kit.abilities[ULTIMATE_SLOT]),
    ...MISPLACED_ULTIMATES,
  ]);
  return {
    piercesImmunity: PARTLY_PIERCING.has(spell)
      ? null
      : (PIERCES[String(hit?.bkbpierce)] ?? null),
    dispelledBy: DISPELS[String(record.dispellable)] ?? null,
    damageType: damageTypeNamed(record.dmg_type),
    isBlockable: isBlockable(spell, record),
    isChannelled: behavior.includes('Channeled'),
    isPassive: behavior.includes('Passive'),
    isInnate: record.is_innate ?? false,
    isUltimate: ultimates.has(spell) && !record.is_innate,
    cooldownSec: Number([record.cd].flat().at(-1)) || 0,
  };
}

function isBlockable(spell: string, record: AbilityRecord): boolean | null {
  const behavior = [record.behavior].flat();
  if (!behavior.includes('Unit Target')) {
    return false;
  }
  const isUnclear =
    PARTLY_BLOCKED.has(spell) ||
    record.target_team === 'Friendly' ||
    ['Point Target', 'Autocast', 'Attack Modifier'].some(kind =>
      behavior.includes(kind),
    );
  return isUnclear ? null : true;
}
