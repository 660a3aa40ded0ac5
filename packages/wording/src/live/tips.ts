import type {GivenTip, LastHitTipKind, ReminderKind} from '@gma/analysis';
import type {LiveTip} from '@gma/contract';
import {clock, counted, sentences, whole} from '../format';
import {HABIT_WORDS} from '../habits/habits';

const REMINDERS: Record<ReminderKind, string> = {
  join_team:
    'Look at where your team is. Farm toward them, with a teleport ready.',
  choose_tower: 'Choose now which tower the next won fight buys.',
  use_aegis: 'Roshan is down. If the Aegis is yours, take a tower with it.',
  count_heroes:
    'Count their heroes on the map. With three missing, stay near your team.',
  heroes_seen: 'How many of them could you see before that death?',
  heal_up: 'You are under half health. Heal before you go near the wave.',
  mid_ultimate: 'Their mid has an ultimate about now. Watch the map.',
  name_initiator:
    'Name the enemy who starts their fights, and stay out of reach until you see them.',
  team_in_range:
    'Next fight, check that your team is in range before you show.',
  plan_escape: 'Choose your way out before the next fight starts.',
  leave_lost_fight: 'Two teammates down and no kill back means leave.',
  safe_respawn:
    'Find their heroes while you wait, and spend your first minute back away from them.',
  careful_buyback:
    'Buy back only if you can reach the fight and it saves something.',
  has_bkb:
    'You have Black King Bar. Press it as you go in, before the first stun.',
  pressed_bkb: 'Did you press Black King Bar before the damage landed?',
  next_observer:
    'An observer lasts six minutes. Place the next where your team is going.',
  carry_sentry:
    'Carry a sentry, and check the high ground where they last saw you coming.',
  stack_camp: 'Near a camp? Pull it at about :53 to stack it.',
  stay_in_xp_range:
    'Be in range when creeps die, and take the wisdom shrine at 7:00.',
  wisdom_shrine:
    'The wisdom shrine is about to fill. After it, take a lane that nobody is in.',
  choose_answer:
    'Which enemy hurts you most? Choose your next item against them.',
  first_spell:
    'Before the next fight, choose the spell that you must not die with.',
  heal_early: 'Next fight, heal from the first hit, not at low health.',
  keep_hitting:
    'Next fight, hit the nearest enemy that you safely can, and keep hitting.',
  press_save:
    'Name the spell or item that saves you, and press it at the first burst of damage.',
  check_scroll: 'Check your teleport slot, and buy a spare scroll.',
  spend_gold: 'Is your next item in quick buy? Send what you can afford.',
  no_teleport: 'You have no teleport scroll. Send one on the courier.',
};

const LAST_HIT_ADVICE: Record<LastHitTipKind, string> = {
  next_wave: 'Choose your next wave or camp before this one dies.',
  creeps_first: 'Hit a hero only when no creep is low.',
  lane_total: 'That is the figure to beat next game.',
};

export function sayTip(tip: GivenTip | LiveTip): LiveTip {
  const {id, clockSec, onFocus} = tip;
  return {id, clockSec, text: 'text' in tip ? tip.text : sayText(tip), onFocus};
}

function sayText({facts, clockSec}: GivenTip): string {
  switch (facts.kind) {
    case 'weekly_focus': {
      const {title, steps} = HABIT_WORDS[facts.habit];
      return sentences(`This week: ${title}.`, steps[1] ?? null);
    }
    case 'death_count':
      return `${counted(facts.deaths, 'death')} so far. Know your way out before you step up again.`;
    case 'short_of_buyback':
      return `You are ${whole(facts.gold)} gold short of buyback, and deaths are long now.`;
    default:
      return 'lastHits' in facts
        ? `${counted(facts.lastHits, 'last hit')} at ${clock(clockSec)}. ${LAST_HIT_ADVICE[facts.kind]}`
        : REMINDERS[facts.kind];
  }
}
