import type {Position} from '@gma/contract';

export interface SamplePlayer {
  accountId: number;
  name: string;
  bracket: number;
  isPrivate: boolean;
  description: string;
}

export interface Persona extends SamplePlayer {
  position: Position;
  /** Hero keys, the favourite first. */
  pool: readonly string[];
  historyLength: number;
  /** The share of the regular's games that they join. */
  joinsRegular: number;
  /** How much likelier than others they are to be caught alone after the lanes. */
  recklessness: number;
}

const FRIEND = {isPrivate: false, historyLength: 40, recklessness: 1};

export const REGULAR: Persona = {
  accountId: 1001,
  name: 'Sample Carry',
  bracket: 4,
  isPrivate: false,
  description: 'A regular with 60 games, who gets caught alone too often',
  position: 1,
  pool: [
    'juggernaut',
    'phantom_assassin',
    'antimage',
    'luna',
    'faceless_void',
    'drow_ranger',
  ],
  historyLength: 60,
  joinsRegular: 0,
  recklessness: 4,
};

/** A persona's place in this list is part of its match IDs: add new ones at the end. */
export const PERSONAS: readonly Persona[] = [
  REGULAR,
  {
    ...FRIEND,
    accountId: 1002,
    name: 'Sample Mid',
    bracket: 5,
    description: "Sample Carry's friend in the middle lane",
    position: 2,
    pool: ['queenofpain', 'storm_spirit', 'puck', 'lina'],
    joinsRegular: 0.3,
  },
  {
    ...FRIEND,
    accountId: 1003,
    name: 'Sample Offlaner',
    bracket: 4,
    description: "Sample Carry's friend in the off lane",
    position: 3,
    pool: ['axe', 'mars', 'centaur', 'tidehunter'],
    joinsRegular: 0.2,
  },
  {
    ...FRIEND,
    accountId: 1004,
    name: 'Sample Support',
    bracket: 4,
    description: "Sample Carry's usual lane partner",
    position: 5,
    pool: ['crystal_maiden', 'lich', 'jakiro', 'witch_doctor'],
    joinsRegular: 0.45,
  },
  {
    accountId: 1005,
    name: 'Sample Newcomer',
    bracket: 2,
    isPrivate: false,
    description: 'A newcomer with 3 games',
    position: 4,
    pool: ['lion', 'ogre_magi'],
    historyLength: 3,
    joinsRegular: 0,
    recklessness: 2,
  },
];

const PRIVATE_PROFILE: SamplePlayer = {
  accountId: 1006,
  name: 'Sample Private',
  bracket: 3,
  isPrivate: true,
  description: 'A profile whose match data is not public',
};

export const SAMPLE_PLAYERS: readonly SamplePlayer[] = [
  ...PERSONAS,
  PRIVATE_PROFILE,
].map(({accountId, name, bracket, isPrivate, description}) => ({
  accountId,
  name,
  bracket,
  isPrivate,
  description,
}));
