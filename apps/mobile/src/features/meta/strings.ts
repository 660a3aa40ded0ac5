import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Meta',
  bracket: {
    '1': 'Herald',
    '2': 'Guardian',
    '3': 'Crusader',
    '4': 'Archon',
    '5': 'Legend',
    '6': 'Ancient',
    '7': 'Divine',
    '8': 'Immortal',
  },
  rank: 'Rank bracket',
  proScene: 'Pro Scene',
  search: 'Search heroes',
  patch: 'Patch {{patch}}',
  changes: 'Changes are in points, since patch {{patch}}.',
  noChanges:
    'Changes show from the next patch on: there are no saved figures from the last one to compare with.',
  newPatch:
    'This patch is under a week old, so the rates still include games from before it.',
  standIn: 'There are no figures for {{asked}}, so these are from {{shown}}.',
  picked: 'Picked in {{rate}}',
  won: '{{rate}} win',
  noneFound: {title: 'No hero found', hint: 'Try another name.'},
  noGames: {title: 'No games counted', hint: 'Try another bracket.'},
  more_one: '{{count}} more hero comes with Pro and Ultimate.',
  more_other: '{{count}} more heroes come with Pro and Ultimate.',
  dataNote: {
    sample: 'Sample data, not real figures',
    updated: 'Updated {{ago}}',
    none: {
      title: 'No figures here',
      hint: 'This service has no source for hero rates or the pro scene.',
    },
    pending: {
      title: 'Waiting for the figures',
      hint: 'The data source has not answered yet. They will show here when it does.',
    },
  },
  hero: {
    title: 'Hero',
    locked: 'Builds and matchups are locked',
    lockedHint:
      'Item builds and the best and worst matchups come with Pro and Ultimate.',
    builds: 'Builds',
    buildsHint: '{{source}}. Times are usual for Immortal players.',
    noBuilds: 'Too few games to name a usual build.',
    games_one: '{{count}} game',
    games_other: '{{count}} games',
    firstSkill: 'Max {{skill}} first',
    start: 'Start with {{items}}',
    several: '{{name}} ×{{count}}',
    share: 'Bought in {{share}}',
    best: 'Best matchups',
    worst: 'Worst matchups',
    matchupsHint:
      "Win-rate points, beyond both heroes' own strength. {{source}}.",
    byKitHint: 'Too few games for a figure, so these follow from the two kits.',
    byKit: 'From the kits, not from games. {{reason}}',
    noDescription: "The game's data has no description of it.",
    noMatchups: 'Too few games to tell.',
    talents: 'Talents',
    level: 'Level {{level}}',
    abilities: 'Abilities',
    kind: {active: 'Active', passive: 'Passive', innate: 'Innate'},
    cooldown: 'Cooldown {{values}} s',
    mana: 'Mana {{values}}',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    meta: typeof strings;
  }
}
export const META = registerStrings('meta', strings);
