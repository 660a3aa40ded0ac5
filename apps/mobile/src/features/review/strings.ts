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
  imp: 'IMP {{imp}}',
  highlights: {strength: 'Went well', mistake: 'Costliest mistake'},
  habit: {title: 'Habit to fix', drill: 'Your drill'},
  lost: {
    loss: 'What lost the game',
    win: 'What nearly lost it',
    unscored: 'How the game went',
  },
  chart: {
    title: 'Win chance',
    hint: 'Tap for the nearest moment, or drag along the line.',
    dragHint: 'Drag along the line to read any moment.',
    band: 'The amber band is the turning point, {{from}} to {{to}}.',
    label:
      "Your team's win chance: {{start}} at the start, {{low}} at its lowest, {{high}} at its highest and {{end}} at the end",
    reading: '{{chance}} at {{time}}',
    earlier: 'Earlier moment',
    later: 'Later moment',
    mistakeMarker: 'Mistake {{rank}} at {{time}}: {{title}}',
    bestMarker: 'Best moment at {{time}}: {{title}}',
    show: 'Shows this moment on the chart',
  },
  points: '{{points}} pts',
  swing: '{{before}}\u00a0→\u00a0{{after}}',
  mistakes: {
    title: 'Costliest mistakes',
    hint: 'Ranked by the points of win chance lost within 30 seconds.',
    none: 'No single moment of yours cost your team much of its chance.',
    instead: 'Next time:',
    severity: {minor: 'Minor', mistake: 'Mistake', blunder: 'Blunder'},
  },
  strengths: {title: 'What went well'},
  leaks: {
    title: 'Slow leaks',
    hint: 'These have no single moment, so their cost is an estimate.',
    estimate: 'about {{points}} pts',
  },
  builds: {
    title: 'Items and skills',
    tone: {good: 'Good', neutral: 'Note', bad: 'To improve'},
  },
  lane: {
    title: 'Laning',
    outcome: {won: 'Lane won', even: 'Even lane', lost: 'Lane lost'},
    at: 'At 10:00',
    you: 'You',
    peers: 'Peers',
    figure: '{{label}}: you {{value}}, peers {{benchmark}}',
    noBenchmark: 'n/a',
  },
  fights: {
    title: 'Teamfights',
    each_one: 'The fight',
    each_other: 'All {{count}} fights',
    outcome: {won: 'Won', even: 'Even', lost: 'Lost'},
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    review: typeof strings;
  }
}
export const REVIEW = registerStrings('review', strings);
