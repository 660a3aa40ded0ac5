import type {LiveTip} from '@gma/contract';
import type {HabitKind} from '../habits';

/** Tips that need no figure. */
export type ReminderKind =
  | 'join_team'
  | 'choose_tower'
  | 'use_aegis'
  | 'count_heroes'
  | 'heroes_seen'
  | 'heal_up'
  | 'mid_ultimate'
  | 'name_initiator'
  | 'team_in_range'
  | 'plan_escape'
  | 'leave_lost_fight'
  | 'safe_respawn'
  | 'careful_buyback'
  | 'has_bkb'
  | 'pressed_bkb'
  | 'next_observer'
  | 'carry_sentry'
  | 'stack_camp'
  | 'stay_in_xp_range'
  | 'wisdom_shrine'
  | 'choose_answer'
  | 'first_spell'
  | 'heal_early'
  | 'keep_hitting'
  | 'press_save'
  | 'check_scroll'
  | 'spend_gold'
  | 'no_teleport';

export type LastHitTipKind = 'next_wave' | 'creeps_first' | 'lane_total';

export type TipFacts =
  | {kind: ReminderKind}
  | {kind: LastHitTipKind; lastHits: number}
  | {kind: 'weekly_focus'; habit: HabitKind}
  | {kind: 'death_count'; deaths: number}
  | {kind: 'short_of_buyback'; gold: number};

export interface GivenTip extends Omit<LiveTip, 'text'> {
  facts: TipFacts;
}
