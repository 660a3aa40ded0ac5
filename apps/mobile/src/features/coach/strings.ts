import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Coach',
  needGames: {
    title: 'Play more games',
    hint_one: '{{count}} more game, and you get your coach score.',
    hint_other: '{{count}} more games, and you get your coach score.',
  },
  score: {
    title: 'Coach score',
    ring: 'Coach score {{score}} out of 100',
    basis: 'From your last {{games}} games',
    trend: {
      up: 'Rising {{change}}',
      down: 'Falling {{change}}',
      steady: 'No clear trend',
    },
    parts: 'Where the points come from',
    part: {
      winRate: 'Win rate',
      imp: 'IMP',
      deaths: 'Deaths',
      goals: 'Goals met',
    },
    earned: '{{earned}} of {{available}} pts',
    history: 'Score after each game',
    chart: 'Your score went from {{first}} to {{last}} over {{games}} games',
  },
  focus: {
    title: 'Weekly focus',
    week: 'Week {{week}}',
    baseline: 'At the start',
    target: 'Target',
    peers: 'Your peers',
    ownBest: 'Your better games',
    soFar: 'So far',
    drill: 'Your drill',
    past: 'Earlier focuses',
    pastStatus: {
      held: 'Holding',
      slipped: 'Slipped back',
      better: 'Improved',
      unchanged: 'No better',
    },
  },
  trends: {title: 'What has moved'},
  heroes: {
    title: 'Your heroes',
    enemies: 'Who keeps beating you',
    verdict: {keep: 'Keep playing', rest: 'Give it a rest'},
  },
  patterns: {
    title: 'Patterns',
    hint: 'Ranked by the win chance that each costs you in an average game.',
    none: 'Nothing keeps putting you behind your peers. A habit becomes a pattern once it has been measured in five games and found in three.',
    isFocus: 'Your focus',
    own: 'of your games',
    peers: "of peers' games",
    cost: 'win chance',
    points: '{{points}} pts',
    course: {
      improving: 'Improving',
      worsening: 'Getting worse',
    },
    games: 'The {{count}} games',
    moments: 'at {{times}}',
  },
  reports: {
    title: 'Weekly reports',
    caption: 'A new one every Monday at 06:00',
    empty: {
      title: 'No reports yet',
      hint: 'Your first one arrives on Monday at 06:00.',
    },
    older: 'Show older reports',
  },
  report: {
    title: 'Weekly report',
    games: 'Games',
    winRate: 'Win rate',
    score: 'Coach score',
    noGames:
      'Nothing to review. Your score and your focus will be here when you are back.',
    verdict: 'The week’s focus',
    grade: {
      met: 'Met',
      closer: 'Closer',
      missed: 'Missed',
      untested: 'Too few games',
    },
    improved: 'What improved',
    nothingImproved: 'Nothing rose clearly above your earlier games.',
    needsWork: 'What needs work',
    nothingWorse: 'Nothing fell clearly below your earlier games.',
    losses: 'Why you lost',
    wins: 'Why you won',
    moments_one: 'See the game',
    moments_other: 'See the {{count}} games',
    moment: 'at {{time}}',
    best: 'Best game',
    noBest: 'No best game this week: none stood out.',
    next: 'Next focus',
    step: {first: 'New', kept: 'Kept', raised: 'Raised', replaced: 'New'},
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    coach: typeof strings;
  }
}
export const COACH = registerStrings('coach', strings);
