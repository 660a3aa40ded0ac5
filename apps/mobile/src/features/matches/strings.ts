import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Matches',
  refresh: 'Check for new matches',
  search: 'Search by hero or match ID',
  shortPosition: 'Pos {{position}}',
  today: 'Today',
  yesterday: 'Yesterday',
  rowLabel:
    '{{hero}}, {{result}}, {{kills}} kills, {{deaths}} deaths, {{assists}} assists, {{facts}}',
  tag: {reviewed: 'Reviewed', parsed: 'Replay', awaited: 'Parsing replay'},
  first: {
    title: 'Start with this game',
    why: {
      loss: 'Your newest loss with a replay. See what lost it, moment by moment.',
      win: 'Your newest game with a replay. See what decided it, moment by moment.',
    },
    open: 'Get my first review',
    dismiss: 'Not now',
    parsing_one:
      'The replay of 1 game is being parsed. A replay adds the map, the fights and timed mistakes to its review.',
    parsing_other:
      'The replays of {{count}} games are being parsed. A replay adds the map, the fights and timed mistakes to its review.',
  },
  filter: {
    queue: 'Queue',
    result: 'Result',
    hero: 'Hero',
    position: 'Position',
    any: 'Any',
    clear: 'Clear filters',
  },
  found_one: '{{count}} match',
  found_other: '{{count}} matches',
  empty: {
    title: 'No public matches yet',
    hint: 'Play a game, then check again.',
  },
  olderOffline: 'The rest of your history needs a connection',
  noneFound: {
    title: 'No matches found',
    hint: 'Try another hero or match ID, or clear the filters.',
  },
  import: {
    looking: 'Looking for your matches',
    importing_one: 'Importing {{count}} match',
    importing_other: 'Importing {{count}} matches',
    progress: '{{imported}} of {{total}}',
    waiting: 'This takes a moment.',
    slow: 'This is taking longer than usual. Your games will come in by themselves, so there is no need to wait here.',
    private: 'Public match data is off, so new games cannot be imported.',
    sourceDown:
      'The source of match data is not answering. New games will come in when it is back.',
  },
  steps: {
    title: 'Share your match data',
    settings: 'Open Dota 2 and go to Settings.',
    social: 'Open the Social tab.',
    expose: 'Turn on “Expose Public Match Data”.',
    play: 'Come back and try again. It can take one more game to show.',
  },
  detail: {
    title: 'Match {{id}}',
    kda: 'K / D / A',
    gpm: 'GPM',
    xpm: 'XPM',
    imp: 'IMP',
    impNote:
      'IMP is our measure of impact: 0 is a typical game on this hero and position.',
    side: {radiant: 'Radiant', dire: 'Dire'},
    winner: 'Winner',
    kills_one: '{{count}} kill',
    kills_other: '{{count}} kills',
    you: 'You',
    abandoned: 'Abandoned',
    level: 'Lv {{level}}',
    lastHits: '{{lastHits}}/{{denies}} CS',
    netWorth: '{{gold}} gold',
    gpmValue: '{{gpm}} GPM',
    damage: '{{damage}} dmg',
    itemTimeline: 'Item timeline',
    finalItems: 'Final items',
    noItems: 'This match has no record of the items.',
    skills: 'Skill order',
    skillPicks: '{{name}}: picks {{picks}}',
    talent: 'Talent: {{name}}',
    skillsHint: 'The numbers are the order in which the points were spent.',
    noSkills: 'This match has no record of the skill order.',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    matches: typeof strings;
  }
}
export const MATCHES = registerStrings('matches', strings);
