import type {FightJob, HeroInGame, PowerPeak} from '../../heroes';

/** How the player played their hero against these five. Heroes are player indexes. */
export interface HeroPlay {
  hero: HeroInGame;
  job: FightJob;
  /** The most telling first. */
  points: HeroPoint[];
  /** The best first. Empty where no two kits meet in a way that we know. */
  tactics: Tactic[];
}

export interface KillsAndDeaths {
  kills: number;
  deaths: number;
}

export interface FightRecord {
  fights: number;
  won: number;
}

/** The enemy core who did the most, with their final score. */
export interface MainThreat extends KillsAndDeaths {
  player: number;
}

export type JobMetric =
  'deaths' | 'heroDamage' | 'stunSec' | 'healing' | 'towerDamage' | 'killShare';

/** `weight` is above 0 for what went well, and 1 is about one standard deviation from the usual. */
export type HeroPoint = {weight: number} & (
  | {
      kind: 'casts';
      spell: string;
      /** Only fights that the player took part in, with the spell learnt. */
      cast: FightRecord;
      uncast: FightRecord;
      usual: number;
    }
  | {
      kind: 'targets';
      spell: string;
      casts: number;
      threat: MainThreat;
      onThreat: number;
      favourite: number;
      onFavourite: number;
    }
  | {
      kind: 'saves';
      spell: string;
      casts: number;
      onSelf: number;
      /** The teammate who dealt the most damage. */
      core: number;
      onCore: number;
    }
  | {
      kind: 'damage_on_threat';
      threat: MainThreat;
      /** Of what the whole team dealt to that hero. */
      share: number;
    }
  | {
      kind: 'damage_on_tank';
      tank: number;
      threat: MainThreat;
      /** Of the player's own damage. */
      onTank: number;
      onThreat: number;
    }
  | {
      kind: 'damage_spread';
      /** Who took the most of the player's damage, and the share of it. */
      favourite: number;
      onFavourite: number;
      threat: MainThreat;
      onThreat: number;
    }
  | ({kind: 'head_to_head'; enemy: number} & KillsAndDeaths)
  | {
      kind: 'soaked';
      /** Of all that the enemy dealt to the team. */ share: number;
      deaths: number;
    }
  | {
      kind: 'quiet_in_losses';
      /** Of the team's damage. */ inWon: number;
      inLost: number;
    }
  | {kind: 'top_damage'; fights: number; topIn: number}
  | {kind: 'died_first'; fights: number; firstIn: number}
  | {kind: 'outlived'; fights: number; survived: number}
  | {
      kind: 'key_item';
      item: string;
      timeSec: number;
      before: KillsAndDeaths;
      after: KillsAndDeaths;
    }
  | ({
      kind: 'peak';
      peak: PowerPeak;
      fromSec: number;
      /** Null for the end of the game. */
      toSec: number | null;
    } & KillsAndDeaths)
  | {kind: 'output'; metric: JobMetric; value: number; usual: number}
);

export type TacticKind =
  /** The player's disable cancels their channel. */
  | 'cancel_channel'
  /** Their disable cancels the player's channel. */
  | 'guard_channel'
  /** Their save undoes the player's jump. */
  | 'catch_saver'
  /** The player's save answers their ultimate. */
  | 'save_from'
  /** The player's disable keeps them from escaping. */
  | 'lock_escape'
  | 'pierce_immunity'
  | 'outwait_immunity'
  | 'break_spell_block'
  /** Their disable keeps the player from escaping. */
  | 'guard_escape'
  /** Their spell makes attacks useless for a while. */
  | 'switch_target'
  /** Their ultimate catches whoever is in first. */
  | 'follow_ultimate'
  /** Their best hero has no way out of a jump. */
  | 'reach_backline'
  /** The player's one-target disable belongs on their best hero. */
  | 'lock_threat'
  /** A support's disable is for their best hero's jump. */
  | 'peel'
  /** Their disable goes through the player's debuff immunity. */
  | 'wait_for_piercing'
  /** The player's debuff immunity stops their disable. */
  | 'commit_immune'
  /** Their own spell makes them debuff immune. */
  | 'outwait_spell'
  /** The player's spell stops their healing. */
  | 'stop_healing'
  /** The player's spell turns off their passive. */
  | 'break_passive'
  /** A support of theirs has a fight to win with one spell. */
  | 'dive_support';

/** One way in which the player's kit meets an enemy's. */
export interface Tactic {
  kind: TacticKind;
  enemy: number;
  /** An ability key, for spell block and immunity an item key, and null where the tactic is about the hero. */
  theirs: string | null;
  /** The player's spell or Black King Bar; null where the tactic needs none. */
  yours: string | null;
}
