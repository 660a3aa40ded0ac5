import type {GameDigest} from '@gma/contract';
import type {HabitKind} from '../habits';
import {LANING_ENDS_SEC} from '../study/lanes';
import type {LastHitTipKind, ReminderKind, TipFacts} from './tip';

interface Change {
  before: GameDigest;
  now: GameDigest;
}

/** Gives the tip's ID if it is due now. A game never gets the same ID twice. */
type Trigger = (change: Change) => string | false;

export interface Cue {
  when: Trigger;
  tip(game: GameDigest): TipFacts;
}

/** A reminder that is later than this is dropped. */
const LATE_SEC = 20;

const atMinutes =
  (...minutes: number[]): Trigger =>
  ({now}) => {
    const due = minutes.find(
      minute =>
        now.clockSec >= minute * 60 && now.clockSec < minute * 60 + LATE_SEC,
    );
    return due !== undefined && now.alive && `minute ${due}`;
  };

/** A dead player has time to read. At most one death in each ten minutes gets a tip. */
const onDeath =
  (fromSec: number): Trigger =>
  ({before, now}) =>
    now.deaths > before.deaths &&
    now.clockSec >= fromSec &&
    `death ${Math.floor(now.clockSec / 600)}`;

const afterLaneDeath = onDeath(LANING_ENDS_SEC);

const onRoshan: Trigger = ({now}) => {
  const kill = now.events.findLast(({kind}) => kind === 'roshanKilled');
  return (
    kill !== undefined &&
    now.clockSec - kill.clockSec < LATE_SEC &&
    `roshan ${kill.stamp}`
  );
};

const cue = (when: Trigger, kind: ReminderKind): Cue => ({
  when,
  tip: () => ({kind}),
});

const lastHits = (when: Trigger, kind: LastHitTipKind): Cue => ({
  when,
  tip: game => ({kind, lastHits: game.lastHits}),
});

const FARMING = [lastHits(atMinutes(12, 18, 24, 30), 'next_wave')];
const JOINING = [cue(atMinutes(12, 20, 28), 'join_team')];
const PUSHING = [
  cue(atMinutes(14, 24), 'choose_tower'),
  cue(onRoshan, 'use_aegis'),
];

/** By the kind of the habit that the week's focus is on. */
export const FOCUS_CUES: Record<HabitKind, Cue[]> = {
  caught_alone: [
    cue(atMinutes(11, 20, 30), 'count_heroes'),
    cue(afterLaneDeath, 'heroes_seen'),
  ],
  risky_laning: [
    cue(
      ({now}) =>
        now.alive &&
        now.healthPercent < 50 &&
        now.clockSec < LANING_ENDS_SEC &&
        `hurt ${Math.floor(now.clockSec / 240)}`,
      'heal_up',
    ),
    cue(atMinutes(6), 'mid_ultimate'),
  ],
  first_in: [
    cue(atMinutes(12, 25), 'name_initiator'),
    cue(afterLaneDeath, 'team_in_range'),
  ],
  going_in_alone: [cue(afterLaneDeath, 'team_in_range')],
  overstaying: [
    cue(atMinutes(12, 25), 'plan_escape'),
    cue(afterLaneDeath, 'leave_lost_fight'),
  ],
  rushing_back: [cue(onDeath(0), 'safe_respawn')],
  dying_often: [
    {
      when: onDeath(0),
      tip: ({deaths}) => ({kind: 'death_count', deaths}),
    },
  ],
  hasty_buybacks: [
    cue(
      ({before, now}) =>
        now.gold >= now.buybackCost && onDeath(900)({before, now}),
      'careful_buyback',
    ),
  ],
  holding_bkb: [
    cue(({now}) => now.items.includes('black_king_bar') && 'bkb', 'has_bkb'),
    cue(
      change =>
        change.now.items.includes('black_king_bar') && afterLaneDeath(change),
      'pressed_bkb',
    ),
  ],
  lane_last_hits: [
    lastHits(atMinutes(3, 6), 'creeps_first'),
    lastHits(atMinutes(10), 'lane_total'),
  ],
  farm_gaps: FARMING,
  slow_farm: FARMING,
  missing_fights: JOINING,
  low_involvement: JOINING,
  not_converting: PUSHING,
  ignoring_towers: PUSHING,
  thin_vision: [cue(atMinutes(6, 12, 18, 24, 30), 'next_observer')],
  leaving_wards: [cue(atMinutes(8, 16, 24), 'carry_sentry')],
  not_stacking: [cue(atMinutes(3.5, 6.5, 9.5, 13.5), 'stack_camp')],
  lane_experience: [cue(atMinutes(2.5, 6.5), 'stay_in_xp_range')],
  predictable_wards: [cue(atMinutes(12, 18, 24, 30), 'next_observer')],
  few_denies: [lastHits(atMinutes(3, 6), 'creeps_first')],
  spell_uncast: [cue(atMinutes(12, 25), 'first_spell')],
  missing_answer: [cue(atMinutes(12, 22), 'choose_answer')],
  low_healing: [cue(atMinutes(14, 26), 'heal_early')],
  low_levels: [cue(atMinutes(6.5, 13.5, 20.5), 'wisdom_shrine')],
  dying_with_save: [cue(atMinutes(12, 25), 'press_save')],
  no_scroll: [cue(atMinutes(12, 20, 28), 'check_scroll')],
  unspent_gold: [cue(atMinutes(12, 20, 28), 'spend_gold')],
  showing_alone: [cue(atMinutes(11, 20, 30), 'count_heroes')],
  low_damage: [cue(atMinutes(14, 26), 'keep_hitting')],
};

/** For any focus, each at most once a game. */
export const GENERAL_CUES: Cue[] = [
  cue(
    ({before, now}) =>
      now.clockSec >= LANING_ENDS_SEC &&
      now.deaths === before.deaths &&
      [before, now].every(
        ({alive, items}) =>
          alive && !items.some(key => /^(tpscroll|travel_boots)/.test(key)),
      ) &&
      'teleport',
    'no_teleport',
  ),
  {
    when: change =>
      change.now.gold < change.now.buybackCost &&
      atMinutes(35, 37, 39)(change) &&
      'buyback',
    tip: ({gold, buybackCost}) => ({
      kind: 'short_of_buyback',
      gold: buybackCost - gold,
    }),
  },
];
