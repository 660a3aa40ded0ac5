import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Review',
  scoreboard: 'Open the scoreboard',
  offer: {
    offline: 'A new review needs a connection.',
    create: 'Review',
    open: 'Open review',
    scoreboardOnly:
      'This game has no replay, so its review uses the scoreboard only: no timed mistakes and no chart.',
    awaitsReplay:
      'The replay is not in yet. The review waits up to 30 minutes for it, then uses the scoreboard until it comes.',
    free: 'This review is free, since the game does not count',
    left_zero: 'No free reviews left until {{date}}',
    left_one: '{{count}} free review left this month',
    left_other: '{{count}} free reviews left this month',
  },
  pending: {
    analysing: 'Reviewing your game',
    analysingText:
      'The coach is working out what each moment did to your chance of winning.',
    replay: 'Waiting for the replay',
    replayText:
      'The replay holds the times and fights that a full review needs. If it takes over 30 minutes you get a scoreboard review, upgraded free when it comes.',
  },
  failed: {
    title: 'This review failed',
    free: 'A failed review does not count against your free reviews.',
  },
  imp: 'IMP\u00a0{{imp}}',
  summary: {
    strength: 'What went well',
    walk: 'Walk through',
    walkLabel_zero: 'Walk through the game',
    walkLabel_one: 'Walk through the game: 1 key moment',
    walkLabel_other: 'Walk through the game: {{count}} key moments',
    mistake: '{{title}}, at {{time}}',
  },
  habit: {
    title: 'Habit to fix',
    drill: 'Next game',
    focus: 'Against your weekly focus',
    sameFocus: 'This is your weekly focus',
    target: '{{measure}}: {{target}}.',
    otherFocus: 'Weekly focus: {{title}}',
  },
  lost: {
    loss: 'What lost the game',
    win: 'What won it',
    neutral: 'How the game went',
  },
  story: {
    title: {
      loss: 'How it was lost',
      win: 'How it was won',
      neutral: 'How it went',
    },
  },
  heroPlay: {title: 'Your {{hero}} this game'},
  walk: {
    title: 'Walk-through',
    place: '{{place}} of {{count}}',
    earlier: 'Earlier moment',
    next: 'Next',
    band: 'The game turned here',
    done: 'Done',
    none: 'No single moment stood out. Drag along the line to see the map at any time.',
    kind: {best: 'Best moment', cause: 'Key event'},
    replay: 'Replay from {{time}}',
    share: 'Your share: {{own}} of the {{all}} points lost',
    wholeShare: 'Your share: all of it',
  },
  chart: {
    title: 'Win chance',
    label:
      "Your team's win chance: {{start}} at the start, {{low}} at its lowest, {{high}} at its highest and {{end}} at the end",
    reading: '{{chance}} at {{time}}',
    chance: '{{chance}} to win',
    marker: {
      mistake: 'Mistake {{rank}} at {{time}}: {{title}}',
      best: 'Best moment at {{time}}: {{title}}',
      cause: 'Key event at {{time}}: {{title}}',
    },
    show: 'Opens this moment in the walk-through',
  },
  map: {
    title: 'On the map',
    at: 'Map at {{time}}',
    enlarge: 'Enlarge the map',
    side: {
      radiant: 'You are Radiant, bottom left. Your team is blue.',
      dire: 'You are Dire, top right. Your team is blue.',
    },
    own: 'You',
    enemy: 'Them',
    count: {tower: 'Towers', observer: 'Wards', ally: 'Fight deaths'},
    counted: '{{name}}: your team {{own}}, theirs {{enemy}}.',
    noPlace: 'The replay has no place for this death.',
    key: {
      you: 'You died',
      ally: 'Ally died',
      enemy: 'Enemy died',
      tower: 'Tower',
      observer: 'Observer',
      dewarded: 'Dewarded',
    },
    layer: {deaths: 'Deaths', wards: 'Wards', lane: 'First 10 min'},
    deaths:
      'Fight deaths with a place: {{own}} for your team and {{enemy}} for theirs.',
    unplaced_zero: 'Every death of yours is shown.',
    unplaced_one: '1 death of yours has no place in the replay.',
    unplaced_other: '{{count}} deaths of yours have no place in the replay.',
    noDeaths: 'You did not die.',
    wards_one: 'You placed 1 observer; dewarded: {{dewarded}}.',
    wards_other: 'You placed {{count}} observers; dewarded: {{dewarded}}.',
    lane: 'Where you spent the first ten minutes: the larger the spot, the longer. Your longest stay took {{percent}}% of them.',
  },
  points: '{{points}} pts',
  pointsUnit: 'pts',
  swing: '{{before}}\u00a0→\u00a0{{after}}',
  mistakes: {
    title: 'Costliest mistakes',
    hint: 'In points of win chance lost within 30 seconds.',
    none: 'No single moment of yours cost your team much of its chance.',
    instead: 'Next time:',
    severity: {minor: 'Minor', mistake: 'Mistake', blunder: 'Blunder'},
  },
  strengths: {title: 'Your best', you: 'You', usual: 'Usual'},
  leaks: {title: 'Slow leaks', estimate: 'about {{points}} pts'},
  damage: {
    title: 'What hurt you',
    hint: '{{total}} damage from enemy heroes in the whole game.',
    type: {
      physical: 'Physical',
      magical: 'Magical',
      pure: 'Pure',
      other: 'Other',
    },
    source: '{{hero}}, {{name}}: {{amount}} damage, {{type}}',
  },
  builds: {
    title: 'Items and skills',
    tone: {good: 'Good', neutral: 'Note', bad: 'To improve'},
    more_one: '1 more note',
    more_other: '{{count}} more notes',
    verdict: {right: 'Right call', late: 'Late', wrong: 'Wrong call'},
    instead: 'Better: {{name}}',
    usual: 'usual {{time}}',
    boughtKey: 'Bought',
    usualKey: 'Usual time',
  },
  lane: {
    title: 'Laning',
    outcome: {won: 'Lane won', even: 'Even lane', lost: 'Lane lost'},
    curves:
      'Gold earned in the lane by 10:00: {{own}} {{ownGold}}, {{enemy}} {{enemyGold}}',
    gold: '{{gold}} gold',
    thousands: '{{count}}k',
    figures: 'Your figures',
    at: 'At 10:00',
    you: 'You',
    peers: 'Peers',
    figure: '{{label}}: you {{value}}, peers {{benchmark}}',
    noBenchmark: 'n/a',
  },
  fights: {
    title: 'Teamfights',
    outcome: {won: 'Won', even: 'Even', lost: 'Lost'},
    result: '{{outcome}} {{kills}}–{{losses}}',
    own: 'Your team',
    enemy: 'Enemy',
    hint: 'The fight, and each hero’s damage in it',
    plainHint: 'The fight',
    short: {own: 'Allies', enemy: 'Enemy'},
    notes: 'The fights in words',
    you: 'You',
    fell: 'died',
    damage: '{{damage}} damage',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    review: typeof strings;
  }
}
export const REVIEW = registerStrings('review', strings);
