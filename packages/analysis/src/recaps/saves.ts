import {dangerOf} from '../findings/threats';
import {
  DISABLES,
  heroKnowledgeOf,
  ITEM_PROTECTIONS,
  protectionAgainst,
  spellDoesAny,
  spellOwnerOf,
  type Protection,
} from '../heroes';
import type {Attacker} from './attack';

/** What the player was up against. */
export interface Attack {
  attackers: Attacker[];
  wasSilenced: boolean;
  /** A small heal decides only a slow death in the lanes. */
  isCloseCall: boolean;
}

type Help =
  | Protection
  | 'push'
  | 'invisibility'
  | 'heal'
  | 'small_heal'
  | 'magic_barrier'
  | 'attack_block';

/** Beyond `ITEM_PROTECTIONS`. Blink Dagger is not here, since damage disables it. */
const ITEM_HELP = new Map<string, Help>([
  ['cyclone', 'dodge'],
  ['wind_waker', 'dodge'],
  ['ethereal_blade', 'physical_immunity'],
  ['force_staff', 'push'],
  ['hurricane_pike', 'push'],
  ['glimmer_cape', 'invisibility'],
  ['invis_sword', 'invisibility'],
  ['silver_edge', 'invisibility'],
  ['satanic', 'heal'],
  ['mekansm', 'heal'],
  ['guardian_greaves', 'heal'],
  ['cheese', 'heal'],
  ['holy_locket', 'small_heal'],
  ['magic_wand', 'small_heal'],
  ['magic_stick', 'small_heal'],
  ['pipe', 'magic_barrier'],
  ['crimson_guard', 'attack_block'],
]);

/** Each needs a target or a long wind-up, fails under damage, works unpressed, or has no cooldown to show a cast. */
const UNSURE_SPELLS = new Set([
  'abaddon_borrowed_time',
  'bristleback_bristleback',
  'broodmother_spin_web',
  'ember_spirit_fire_remnant',
  'ember_spirit_sleight_of_fist',
  'furion_teleportation',
  'juggernaut_omni_slash',
  'life_stealer_infest',
  'marci_companion_run',
  'mars_bulwark',
  'meepo_poof',
  'monkey_king_mischief',
  'monkey_king_tree_dance',
  'phantom_assassin_blur',
  'riki_blink_strike',
  'spirit_breaker_charge_of_darkness',
  'storm_spirit_ball_lightning',
  'tusk_snowball',
  'wisp_tether',
]);

export function wouldHaveHelped(
  key: string,
  isItem: boolean,
  attack: Attack,
): boolean {
  return helpOf(key, isItem).some(help => helps(help, isItem, attack));
}

function helpOf(key: string, isItem: boolean): readonly Help[] {
  if (isItem) {
    return [
      ...(Object.hasOwn(ITEM_PROTECTIONS, key)
        ? (ITEM_PROTECTIONS[key] ?? [])
        : []),
      ITEM_HELP.get(key) ?? [],
    ].flat();
  }
  return UNSURE_SPELLS.has(key)
    ? []
    : (heroKnowledgeOf(spellOwnerOf(key) ?? 0)?.defences[key] ?? []);
}

function helps(help: Help, isItem: boolean, attack: Attack): boolean {
  const {attackers} = attack;
  const spells = attackers.flatMap(attacker => attacker.spells);
  switch (help) {
    case 'debuff_immunity':
      return attackers.some(isStoppedByImmunity);
    case 'basic_dispel': {
      // A silence is the one debuff that the feed names, and only an item can be pressed under it.
      const silences = spells.filter(spell => spellDoesAny(spell, ['silence']));
      return (
        isItem &&
        attack.wasSilenced &&
        silences.every(spell => protectionAgainst(help, spell) === 'removes')
      );
    }
    case 'strong_dispel':
      return spells.some(spell => protectionAgainst(help, spell) === 'removes');
    // It works unpressed, or only at the very moment of a cast.
    case 'spell_block':
      return false;
    case 'physical_immunity':
    case 'evasion':
    case 'attack_block':
      return dealtMainly('physical', attackers);
    case 'magic_barrier':
      return dealtMainly('magic', attackers);
    // The feed shows no root or leash, so the chance of one is enough.
    case 'escape':
      return !spells.some(spell => holdsInPlace(spell, ['root', 'leash']));
    case 'push':
      return !spells.some(spell => holdsInPlace(spell, ['leash']));
    case 'invisibility':
      return !spells.some(spell => spellDoesAny(spell, ['detection']));
    case 'heal':
      return !spells.includes('ancient_apparition_ice_blast');
    case 'small_heal':
      return attack.isCloseCall && helps('heal', isItem, attack);
    case 'dodge':
    case 'damage_reduction':
    case 'cheats_death':
      return attackers.length > 0;
  }
}

function holdsInPlace(spell: string, effects: ('root' | 'leash')[]): boolean {
  return spell === 'bloodseeker_rupture' || spellDoesAny(spell, effects);
}

/** Against a hero whose hold goes through immunity, stopping their lesser spells saves nobody. */
function isStoppedByImmunity({spells, traits}: Attacker): boolean {
  const resultOf = (spell: string): string | undefined =>
    protectionAgainst('debuff_immunity', spell);
  const matters = (spell: string): boolean =>
    traits.magic !== undefined || spellDoesAny(spell, [...DISABLES, 'burst']);
  return (
    !spells.some(
      spell => dangerOf(spell) === 'hold' && resultOf(spell) === 'fails',
    ) &&
    spells.some(
      spell => matters(spell) && (resultOf(spell) ?? 'fails') !== 'fails',
    )
  );
}

/** By the killer where one is known, else by all who were there. */
function dealtMainly(
  trait: 'physical' | 'magic',
  attackers: Attacker[],
): boolean {
  const killer = attackers.find(attacker => attacker.isKiller);
  const other = trait === 'physical' ? 'magic' : 'physical';
  return (
    attackers.length > 0 &&
    (killer ? [killer] : attackers).every(
      ({traits}) => traits[trait] !== undefined && traits[other] !== 'major',
    )
  );
}
