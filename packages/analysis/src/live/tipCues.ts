import type {GameDigest} from '@gma/contract';
import {clock, counted, whole} from '../format';
import {LANING_ENDS_SEC} from '../study/lanes';

interface Change {
  before: GameDigest;
  now: GameDigest;
}

/** Names the occasion, if this is one. No occasion gets two tips. */
type Trigger = (change: Change) => string | false;

export interface Cue {
  when: Trigger;
  say(game: GameDigest): string;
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

/** A dead player has time to read. One death in each ten minutes gets a word. */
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

const cue = (when: Trigger, text: string): Cue => ({when, say: () => text});

const lastHits = (when: Trigger, advice: string): Cue => ({
  when,
  say: game =>
    `${counted(game.lastHits, 'last hit')} at ${clock(game.clockSec)}. ${advice}`,
});

const FARMING = [
  lastHits(
    atMinutes(12, 18, 24, 30),
    'Choose your next wave or camp before this one dies.',
  ),
];
const JOINING = [
  cue(
    atMinutes(12, 20, 28),
    'Look at where your team is. Farm toward them, with a teleport ready.',
  ),
];
const PUSHING = [
  cue(atMinutes(14, 24), 'Choose now which tower the next won fight buys.'),
  cue(onRoshan, 'Roshan is down. If the Aegis is yours, take a tower with it.'),
];

/** By the kind of the habit that the week's focus is on. */
export const FOCUS_CUES: Record<string, Cue[] | undefined> = {
  caught_alone: [
    cue(
      atMinutes(11, 20, 30),
      'Count their heroes on the map. With three missing, stay near your team.',
    ),
    cue(afterLaneDeath, 'How many of them could you see before that death?'),
  ],
  risky_laning: [
    cue(
      ({now}) =>
        now.alive &&
        now.healthPercent < 50 &&
        now.clockSec < LANING_ENDS_SEC &&
        `hurt ${Math.floor(now.clockSec / 240)}`,
      'You are under half health. Heal before you go near the wave.',
    ),
    cue(atMinutes(6), 'Their mid has an ultimate about now. Watch the map.'),
  ],
  first_in: [
    cue(
      atMinutes(12, 25),
      'Name the enemy who starts their fights, and stay out of reach until you see them.',
    ),
    cue(
      afterLaneDeath,
      'Next fight, check that your team is in range before you show.',
    ),
  ],
  overstaying: [
    cue(atMinutes(12, 25), 'Choose your way out before the next fight starts.'),
    cue(afterLaneDeath, 'Two teammates down and no kill back means leave.'),
  ],
  rushing_back: [
    cue(
      onDeath(0),
      'Find their heroes while you wait, and spend your first minute back away from them.',
    ),
  ],
  dying_often: [
    {
      when: onDeath(0),
      say: ({deaths}) =>
        `${counted(deaths, 'death')} so far. Know your way out before you step up again.`,
    },
  ],
  hasty_buybacks: [
    cue(
      ({before, now}) =>
        now.gold >= now.buybackCost && onDeath(900)({before, now}),
      'Buy back only if you can reach the fight and it saves something.',
    ),
  ],
  holding_bkb: [
    cue(
      ({now}) => now.items.includes('black_king_bar') && 'bkb',
      'You have Black King Bar. Press it as you go in, before the first stun.',
    ),
    cue(
      change =>
        change.now.items.includes('black_king_bar') && afterLaneDeath(change),
      'Did you press Black King Bar before the damage landed?',
    ),
  ],
  lane_last_hits: [
    lastHits(atMinutes(3, 6), 'Hit a hero only when no creep is low.'),
    lastHits(atMinutes(10), 'That is the figure to beat next game.'),
  ],
  farm_gaps: FARMING,
  slow_farm: FARMING,
  missing_fights: JOINING,
  low_involvement: JOINING,
  not_converting: PUSHING,
  ignoring_towers: PUSHING,
  thin_vision: [
    cue(
      atMinutes(6, 12, 18, 24, 30),
      'An observer lasts six minutes. Place the next where your team is going.',
    ),
  ],
  leaving_wards: [
    cue(
      atMinutes(8, 16, 24),
      'Carry a sentry, and check the high ground where they last saw you coming.',
    ),
  ],
  not_stacking: [
    cue(
      atMinutes(3.5, 6.5, 9.5, 13.5),
      'Near a camp? Pull it at about :53 to stack it.',
    ),
  ],
  lane_experience: [
    cue(
      atMinutes(2.5, 6.5),
      'Be in range when creeps die, and take the wisdom shrine at 7:00.',
    ),
  ],
  low_levels: [
    cue(
      atMinutes(6.5, 13.5, 20.5),
      'The wisdom shrine is about to fill. After it, take a lane that nobody is in.',
    ),
  ],
  low_damage: [
    cue(
      atMinutes(14, 26),
      'Next fight, hit the nearest enemy that you safely can, and keep hitting.',
    ),
  ],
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
    'You have no teleport scroll. Send one on the courier.',
  ),
  {
    when: change =>
      change.now.gold < change.now.buybackCost &&
      atMinutes(35, 37, 39)(change) &&
      'buyback',
    say: ({gold, buybackCost}) =>
      `You are ${whole(buybackCost - gold)} gold short of buyback, and deaths are long now.`,
  },
];
