import type {Ladder} from './ladder';

export const SUPPORTING_LADDERS = {
  thin_vision: {
    steps: [
      'Take every observer that is in stock, each time you buy or die, and place it within a minute.',
      'Ward where your team goes next: the tower that you want, or the jungle that your carry is farming.',
      'Replace each observer before its six minutes are up, and have Roshan warded before either team goes there.',
    ],
    otherWays: [
      'Put observers in your quick buy, and send them with every courier trip.',
      'If the deep spots are unsafe, do not carry the ward around. Place it at the entrance to your own jungle.',
    ],
  },
  leaving_wards: {
    steps: [
      'Carry two sentries, and use one wherever a teammate was just caught.',
      'Click their supports when they show. If an observer has left their bag, search where they came from.',
      'Clear Roshan and the next tower before your team goes there, and buy a Gem when you are ahead.',
    ],
    otherWays: [
      'Each time you take or defend a tower, put a sentry on the nearest high ground.',
      'Ask where you would ward in their place, and check that one spot every six minutes.',
    ],
  },
  not_stacking: {
    steps: [
      'At :45 of each minute, look for a camp within ten seconds of you, and pull it out at :54.',
      'Stack on the way to each rune, ward or shrine, and tell the core who can clear it.',
      'Stack two camps at once, one with an attack and one with a spell.',
    ],
    otherWays: [
      'Tie it to the clock: stack at 2:54, 4:54 and 6:54, whenever your core is safe.',
      'Do it after laning: each time you walk through your own jungle late in a minute, wait and stack.',
    ],
  },
  predictable_wards: {
    steps: [
      'Once a spot has been dewarded, leave it alone for ten minutes.',
      'Take a plain spot on low ground over a cliff that everyone checks.',
      'Place deep observers under smoke, or while their supports show elsewhere.',
    ],
    otherWays: [
      'Put down a sentry first. If you find theirs, ward somewhere else.',
      'Learn two new spots in demo mode, and use only those in the area where you lost a ward.',
    ],
  },
  low_healing: {
    playing: 'fight',
    steps: [
      'Before a fight, choose the core whom you will stand behind, and heal as the damage starts.',
      'Heal between fights too, so that nobody walks home after a won one.',
      'Cast early enough to get a second heal out in the same fight.',
    ],
    otherWays: [
      'Buy mana first, and keep enough for two heals at all times.',
      'Stand further back, at the edge of your cast range. A dead healer heals nobody.',
    ],
  },
} satisfies Record<string, Ladder>;
