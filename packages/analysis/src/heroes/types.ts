/**
 * What the coach knows about each hero. The entries are model-labelled: a language model wrote them from the
 * hero's kit in dotaconstants, and tests hold them against it. Mechanics are read from there, never retyped.
 */

export type FightJob =
  | 'initiator'
  | 'frontliner'
  | 'carry'
  | 'assassin'
  | 'nuker'
  | 'save'
  | 'healer'
  | 'controller'
  | 'pusher'
  | 'split_pusher'
  | 'global';

export type PowerPeak = 'early' | 'mid' | 'late';

/** What a spell decides: a teamfight, a catch or kill, or the lane. */
export type SpellUse = 'fight' | 'kill' | 'lane';

export type SpellEffect =
  | 'stun'
  | 'hex'
  | 'taunt'
  | 'fear'
  | 'sleep'
  | 'banish'
  | 'silence'
  | 'root'
  | 'leash'
  | 'disarm'
  | 'blind'
  | 'slow'
  /** Pulls, pushes or swaps an enemy. */
  | 'displace'
  | 'wall'
  | 'burst'
  | 'damage'
  | 'damage_over_time'
  /** Strengthens attacks, or is made of them. */
  | 'attacks'
  /** Lowers an enemy's armor, resistance or damage. */
  | 'weaken'
  | 'buff'
  | 'save'
  | 'heal'
  | 'mobility'
  | 'invisibility'
  | 'illusions'
  | 'summons'
  | 'mana_burn'
  | 'break'
  /** Removes an enemy's buffs. */
  | 'purge'
  | 'anti_heal'
  | 'detection'
  | 'returned_damage';

/** What a spell or item does for the hero that uses it. */
export type Protection =
  | 'debuff_immunity'
  | 'basic_dispel'
  | 'strong_dispel'
  | 'spell_block'
  /** A moment in which the hero cannot be hit. */
  | 'dodge'
  | 'escape'
  | 'physical_immunity'
  | 'evasion'
  | 'damage_reduction'
  | 'cheats_death';

export type Trait =
  /** Disables that debuff immunity stops. */
  | 'disables'
  | 'magic'
  | 'physical'
  | 'illusions'
  | 'invisibility'
  | 'evasion'
  | 'healing'
  | 'passives'
  | 'summons'
  | 'mobility'
  | 'mana_burn'
  | 'returned_damage'
  | 'needs_mana'
  | 'clears_illusions';

export type AnswerReason =
  | 'debuff_immunity'
  | 'spell_block'
  | 'spell_reflect'
  | 'dispel'
  /** Removes the enemy's own buff. */
  | 'purge'
  | 'break'
  | 'true_strike'
  | 'anti_heal'
  | 'detection'
  | 'area_damage'
  | 'interrupt'
  /** Keeps the enemy from casting the spell, or from moving with it. */
  | 'lockdown'
  | 'mana_burn'
  | 'physical_immunity'
  | 'armor'
  | 'damage_block'
  | 'disarm'
  | 'evasion'
  | 'magic_barrier'
  /** Turns its target invisible. */
  | 'hide'
  | 'reposition'
  | 'dodge'
  /** Uses up some seconds of a spell that lasts too long to dodge. */
  | 'stall'
  /** Shortens a disable that nothing stops. */
  | 'status_resistance'
  | 'survive_burst'
  | 'close_gap';

export interface ItemAnswer {
  item: string;
  reason: AnswerReason;
  /** The enemy's spell that it answers. */
  spell: string;
}

export interface KnownSpell {
  uses: readonly SpellUse[];
  effects: readonly SpellEffect[];
}

export interface HeroKnowledge {
  /** The main one first. */
  jobs: readonly FightJob[];
  /** In positions 4 and 5, where they differ. */
  supportJobs?: readonly FightJob[];
  peak: PowerPeak;
  /** A major trait needs answering even if no teammate shares it. */
  traits: Partial<Record<Trait, 'major' | 'minor'>>;
  /** By ability key, the most decisive first. */
  spells: Record<string, KnownSpell>;
  /** Its own defensive spells, by ability key. */
  defences: Record<string, readonly Protection[]>;
  keyItems: readonly string[];
  /** Best first. */
  answers: Record<'core' | 'support', readonly ItemAnswer[]>;
}

/** By Valve's hero name, such as `skeleton_king`. */
export type HeroEntries = Record<string, HeroKnowledge>;
