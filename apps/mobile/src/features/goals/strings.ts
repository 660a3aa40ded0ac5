import {registerStrings} from '@core/i18n';

const strings = {
  title: 'Goals',
  hint: 'A goal is met when every game in its window passes.',
  empty: 'No goals yet. Add one from a pattern below, or set your own.',
  add: 'Add goal',
  create: 'New goal',
  edit: 'Edit goal',
  editNamed: 'Edit {{label}}',
  added: 'In your goals',
  status: {active: 'Active', met: 'Met', archived: 'Archived'},
  metOn: 'On {{date}}',
  progress: '{{passed}} of {{windowGames}} games',
  archived_one: '{{count}} archived goal',
  archived_other: '{{count}} archived goals',
  check: {passed: 'On target', failed: 'Missed', open: 'Not judged'},
  checks_one: 'On target in {{passed}} of {{count}} game',
  checks_other: 'On target in {{passed}} of {{count}} games',
  answer: 'Did you do it in each game?',
  answerSince: 'Have you done it since?',
  older_one: '{{count}} older game',
  older_other: '{{count}} older games',
  yes: 'Yes',
  no: 'No',
  field: {
    metric: 'Metric',
    comparator: 'Comparator',
    target: 'Target',
    windowGames: 'Window in games (5 to 20)',
    label: 'Name (optional)',
    promise: 'What will you do in each game?',
  },
  promiseExample: 'Carry a teleport scroll',
  metric: {
    deaths: 'Deaths per game',
    gpm: 'GPM',
    imp: 'IMP',
    custom: 'Custom: yes or no',
  },
  comparator: {lte: '≤ At most', gte: '≥ At least'},
  save: 'Save',
  archive: 'Archive',
  restore: 'Restore',
  delete: 'Delete',
  confirmArchive: {
    title: 'Archive this goal?',
    text: '“{{label}}” stops counting towards your coach score.',
  },
  confirmRestore: {
    title: 'Restore this goal?',
    text: '“{{label}}” is judged on your latest games again. If it was met, it stays met.',
  },
  confirmDelete: {
    title: 'Delete this goal?',
    text: '“{{label}}” and its progress will be gone. Archive it to keep the record.',
  },
  confirmDiscard: {
    title: 'Discard your changes?',
    text: 'What you entered has not been saved.',
    confirm: 'Discard',
  },
} as const;

declare module '@core/i18n' {
  interface Namespaces {
    goals: typeof strings;
  }
}
export const GOALS = registerStrings('goals', strings);
