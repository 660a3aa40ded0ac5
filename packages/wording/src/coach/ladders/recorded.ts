import type {Ladder} from './ladder';

export const RECORDED_LADDERS = {
  dying_with_save: {
    against: 'fight',
    playing: 'safety',
    steps: [
      'Press your save the moment that a third of your health is gone, whatever else is happening.',
      'Name the enemy spell that starts their kills. Press your save at the sight of that hero, before it lands.',
      'Give each of your saves its own enemy spell, and step up only while the one that you need is ready.',
    ],
    otherWays: [
      'Put your save on quick cast, on a key under a resting finger, and keep it there in every game.',
      'For one week, waste it: press it whenever you are unsure. A spent cooldown costs less than a death.',
    ],
  },
  no_scroll: {
    steps: [
      'Buy the next scroll as you channel this one, and send the courier at once.',
      'Carry two scrolls from 10:00, and top up with every courier trip.',
      'Keep the scroll for a fight or an escape: walk to farm, and teleport only to what you cannot walk to.',
    ],
    otherWays: [
      'Keep the scroll in your sticky quick-buy slot, and press its key whenever you buy anything.',
      'Never leave the fountain with fewer than three.',
    ],
  },
  unspent_gold: {
    playing: 'lead',
    steps: [
      'Keep your next item in quick buy, and send each part as you can afford it.',
      'Queue two items ahead, so that finishing one never leaves you deciding.',
      'Spend and deliver before each smoke, push or Roshan, keeping back only a late buyback.',
    ],
    otherWays: [
      'Look at your gold at each power rune. Over 2,000, buy something before the next camp.',
      'Choose all six items in the loading screen, and change the plan only while you are dead.',
    ],
  },
  showing_alone: {
    against: 'safety',
    playing: 'safety',
    steps: [
      'Count their heroes before each wave past the river. With three missing, leave it.',
      'Clear that wave with a spell, and be back in the trees before the next arrives.',
      'Push on their side only while their catchers show elsewhere, and leave as they vanish.',
    ],
    otherWays: [
      'Stop counting, and use a rule: past the river, stay within a screen and a half of a teammate.',
      'Push the wave only as far as the river, then farm your own jungle until they show.',
    ],
  },
} satisfies Record<string, Ladder>;
