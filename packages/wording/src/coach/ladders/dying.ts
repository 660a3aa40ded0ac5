import type {Ladder} from './ladder';

export const DYING_LADDERS = {
  caught_alone: {
    against: 'safety',
    playing: 'safety',
    steps: [
      'Before you cross the river alone, count the enemies on the minimap. With three missing, turn back.',
      'Name their two catchers in the loading screen. Show yourself only when you have seen both in the last 15 s.',
      'Use their absence: when the catchers show on one side of the map, go deep on the other, and leave as they vanish.',
    ],
    otherWays: [
      'Stop counting, and use a rule: after 15:00, be alone only under one of your own observers.',
      'Push a far wave with one spell from the trees, then leave at once. Never stay for the second wave.',
    ],
  },
  risky_laning: {
    against: 'lane',
    steps: [
      'Under half health, heal before you go near the wave, and send out more regen before you run out.',
      'Click their laners at each level. At levels 2, 3 and 6, give up a creep rather than stand in range of both.',
      'Keep the wave near your own tower, and back off whenever their mid is missing with a power rune up.',
    ],
    otherWays: [
      'Trade some greed for safety: start with extra regen, and buy Magic Stick and boots before any damage.',
      'Draw a line level with your ranged creep. Cross it only while your lane partner is beside you, or their main spell is down.',
    ],
    asSupport: {
      steps: [
        'Trade with one of them at a time, from the side of the lane away from the other. Stop at half health, and salve out of sight.',
        'Before you walk to a pull, a lotus or a rune, find their support. If you cannot see them, go with your core or stay.',
        'Put your lane ward where their mid will arrive, and be behind your core at 6:00 and 8:00, when the power runes spawn.',
      ],
      otherWays: [
        'Start with boots or Wind Lace and spare regen, so that you can walk away from a trade that turns.',
        'When your core is caught, cast from your longest range and keep walking. Do not make one death two.',
      ],
    },
  },
  first_in: {
    against: 'fight',
    steps: [
      'As the teams gather, stay out of sight until their opening spell has gone on somebody else.',
      'Come in from the side or the trees, so that one spell cannot catch both you and your front line.',
      'Before each fight, name the two spells that can kill you. Go in only when you have seen both.',
    ],
    otherWays: [
      'Pick your toughest teammate, and stay half a screen behind them until they are being hit.',
      'Buy one item that survives a jump, such as Force Staff, Glimmer Cape or BKB, before your next greedy one.',
    ],
  },
  going_in_alone: {
    against: 'fight',
    playing: 'fight',
    steps: [
      'Before you jump, look at your team. Go only with three of them close enough to hit your target at once.',
      'Ping the target, wait until your team starts walking, and check that their big spells are ready.',
      'Jump from smoke or from under your own ward, onto a hero whom your team can kill inside your disable.',
    ],
    otherWays: [
      'For one week, go second: let them jump, then use your opening spell on whoever went in.',
      'Buy what keeps you alive after the jump before anything else, and press it before you go in.',
    ],
  },
  overstaying: {
    against: 'safety',
    playing: 'safety',
    steps: [
      'When your team is two heroes down with no kill back, leave.',
      'Choose your way out before each fight, and keep one spell or item for it.',
      'Call the retreat yourself when your key spells are spent, and push a side wave on the way out.',
    ],
    otherWays: [
      'Look at the hero bar each time a teammate dies, and say the numbers aloud. Three against five means go.',
      'Never turn back for a teammate who is already caught. Walk into the trees and teleport.',
    ],
  },
  rushing_back: {
    against: 'safety',
    playing: 'safety',
    steps: [
      'Spend the first minute after each respawn away from where you died.',
      'While you are dead, find their five heroes and choose the safest wave. Go there first.',
      'Time your return with teammates who respawn within 15 s of you, and leave the base together.',
    ],
    otherWays: [
      'Walk out of the base after each death, and keep the teleport for getting away.',
      'Never teleport to a tower that they are already hitting. Land one tower back, and look first.',
    ],
  },
  dying_often: {
    against: 'safety',
    playing: 'safety',
    steps: [
      'In the loading screen, name the two enemies who can catch you. Know where they are before each move.',
      'After each death, name the one thing that would have avoided it, and do that for the next five minutes.',
      "Take a risk only for a tower, Roshan or a core's life. Never for one more wave or ward.",
    ],
    otherWays: [
      'Buy a defensive item as soon as the same hero has killed you twice.',
      'Play ten minutes at a time: aim for no death by 10:00, then start the count again.',
    ],
  },
} satisfies Record<string, Ladder>;
