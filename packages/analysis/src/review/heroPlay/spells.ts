import {BKB} from '../../game/items';
import {
  heroKnowledgeOf,
  itemAgainstSpell,
  spellDoesAny,
  spellMechanicsOf,
  type HeroInGame,
} from '../../heroes';
import {isMinorDisable} from '../../heroes/spellWeight';
import {memoised} from '../../memo';

/** Disables for one hero, where the choice of that hero is the whole skill. */
export const SINGLE_LOCKDOWNS = [
  'doom_bringer_doom',
  'bane_fiends_grip',
  'batrider_flaming_lasso',
  'beastmaster_primal_roar',
  'necrolyte_reapers_scythe',
  'primal_beast_pulverize',
  'pudge_dismember',
  'spirit_breaker_nether_strike',
  'lion_voodoo',
  'shadow_shaman_voodoo',
  'bloodseeker_rupture',
  'viper_viper_strike',
];

/** Each keeps a teammate alive through a disable or a burst. */
export const SAVES = [
  'dazzle_shallow_grave',
  'oracle_false_promise',
  'shadow_demon_disruption',
  'vengefulspirit_nether_swap',
  'winter_wyvern_cold_embrace',
  'ringmaster_the_box',
  'legion_commander_press_the_attack',
  'abaddon_aphotic_shield',
];

/** A fight is lost if one of these runs to its end. */
export const GREAT_CHANNELS = ['enigma_black_hole', 'bane_fiends_grip'];
export const CHANNELS = [
  ...GREAT_CHANNELS,
  'witch_doctor_death_ward',
  'crystal_maiden_freezing_field',
  'primal_beast_pulverize',
  'pudge_dismember',
  'shadow_shaman_shackles',
];

/** Each catches everyone who stands together. */
export const AREA_ULTIMATES = [
  'enigma_black_hole',
  'faceless_void_chronosphere',
  'magnataur_reverse_polarity',
  'tidehunter_ravage',
  'earthshaker_echo_slam',
  'mars_arena_of_blood',
  'disruptor_static_storm',
  'warlock_rain_of_chaos',
  'treant_overgrowth',
  'puck_dream_coil',
];

/** Each punishes a team that has gathered on one spot. */
export const COUNTER_ULTIMATES = [
  ...AREA_ULTIMATES,
  'silencer_global_silence',
  'winter_wyvern_winters_curse',
  'naga_siren_song_of_the_siren',
  'lich_chain_frost',
  'jakiro_macropyre',
  'witch_doctor_death_ward',
  'dark_willow_terrorize',
  'ancient_apparition_ice_blast',
];

/** They deal their damage from the back, and are weak once reached. */
export const BACKLINE_HEROES = [
  'zuus',
  'sniper',
  'drow_ranger',
  'lina',
  'tinker',
  'nevermore',
  'invoker',
  'skywrath_mage',
  'pugna',
  'arc_warden',
  'silencer',
];

/** Their casters are frail, and stand behind the fight. */
export const BACKLINE_ULTIMATES = [
  'bane_fiends_grip',
  'witch_doctor_death_ward',
  'warlock_rain_of_chaos',
  'disruptor_static_storm',
  'crystal_maiden_freezing_field',
  'lich_chain_frost',
  'winter_wyvern_winters_curse',
];

/** Too short for a core to plan a fight around. */
export const BRIEF_STUNS = [
  'rattletrap_hookshot',
  'spirit_breaker_charge_of_darkness',
  'spirit_breaker_nether_strike',
];

/** Each sets up a kill on one hero, which a save in time undoes. */
export const KILL_ULTIMATES = [
  'legion_commander_duel',
  'bane_fiends_grip',
  'batrider_flaming_lasso',
  'beastmaster_primal_roar',
  'primal_beast_pulverize',
  'pudge_dismember',
];

/** While one lasts, attacks on its hero are wasted. */
export const WASTES_ATTACKS = [
  'ursa_enrage',
  'abaddon_borrowed_time',
  'troll_warlord_battle_trance',
  'necrolyte_ghost_shroud',
  'muerta_pierce_the_veil',
  'omniknight_guardian_angel',
];

/** These disable too late or too unreliably to be timed against another spell. */
const UNTIMED_DISABLES = [
  'brewmaster_primal_split',
  'dark_willow_cursed_crown',
  'dawnbreaker_solar_guardian',
  'dawnbreaker_fire_wreath',
  'elder_titan_echo_stomp',
  'grimstroke_spirit_walk',
  'bloodseeker_blood_bath',
  'hoodwink_bushwhack',
  'kunkka_ghostship',
  'kunkka_torrent',
  'leshrac_split_earth',
  'lina_light_strike_array',
  'mirana_arrow',
  'techies_suicide',
  'medusa_stone_gaze',
  'snapfire_firesnap_cookie',
  'necrolyte_reapers_scythe',
  'pangolier_gyroshell',
  'phoenix_supernova',
  'puck_dream_coil',
  'warlock_rain_of_chaos',
];

const activeKitOf = memoised((heroId: number): string[] =>
  Object.keys(heroKnowledgeOf(heroId)?.spells ?? {}).filter(
    spell => !spellMechanicsOf(spell)?.isPassive,
  ),
);

/** The hero's spells in that game that are cast, the most decisive first. */
export function activeSpellsOf({heroId, spells}: HeroInGame): string[] {
  return activeKitOf(heroId).filter(spell => spells.includes(spell));
}

const isLockdown = memoised(
  (spell: string): boolean =>
    spellDoesAny(spell, ['stun', 'hex', 'taunt', 'silence']) &&
    !isMinorDisable(spell) &&
    !UNTIMED_DISABLES.includes(spell),
);

/** Those that stop an enemy from casting, at a moment of the caster's choice. */
export function lockdownsOf(hero: HeroInGame): string[] {
  return activeSpellsOf(hero).filter(isLockdown);
}

export function firstOf(
  {spells}: HeroInGame,
  wanted: readonly string[],
): string | undefined {
  return wanted.find(spell => spells.includes(spell));
}

/** For a hero who lives by moving. */
export function escapeOf({heroId, spells}: HeroInGame): string | undefined {
  const hero = heroKnowledgeOf(heroId);
  return hero?.traits.mobility === 'major'
    ? Object.keys(hero.defences).find(
        spell =>
          spells.includes(spell) && hero.defences[spell]?.includes('escape'),
      )
    : undefined;
}

export function pierces(spell: string): boolean {
  return itemAgainstSpell(BKB, spell)?.result === 'fails';
}

export function isStoppedByBkb(spell: string): boolean {
  return itemAgainstSpell(BKB, spell)?.result === 'stops';
}

export function isBasic(spell: string): boolean {
  return !spellMechanicsOf(spell)?.isUltimate;
}
