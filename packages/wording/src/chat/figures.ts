import {at} from '@gma/analysis';
import {
  clock,
  counted,
  fixed,
  listed,
  ordinal,
  percent,
  sentences,
  whole,
} from '../format';
import {sayUsualFor} from '../names';
import type {Band} from './game';
import {during, who, type Asker, type Party, type Span} from './people';

type Amount = (value: number) => string;

const of =
  (one: string, many?: string): Amount =>
  value =>
    counted(value, one, many);
const named =
  (name: string): Amount =>
  value =>
    `${whole(value)} ${name}`;

/** Each measure's name, and an amount of it. */
const MEASURES = {
  lastHits: ['last hits', of('last hit')],
  denies: ['denies', of('deny', 'denies')],
  gpm: ['GPM', named('GPM')],
  gold: ['gold earned', named('gold earned')],
  netWorth: ['net worth', named('net worth')],
  xpm: ['XPM', named('XPM')],
  xp: ['XP', named('XP')],
  level: ['level', value => `reached level ${whole(value)}`],
  kda: ['KDA', value => `a KDA of ${fixed(value, 1)}`],
  kills: ['kills', of('kill')],
  deaths: ['deaths', of('death')],
  assists: ['assists', of('assist')],
  killShare: [
    'kill participation',
    value => `${percent(value)} kill participation`,
  ],
  heroDamage: ['hero damage', named('hero damage')],
  towerDamage: ['building damage', named('building damage')],
  damageTaken: ['damage taken', named('damage taken from heroes')],
  healing: ['healing', named('healing')],
  campsStacked: ['stacks', of('stack')],
  runes: ['runes', of('rune')],
  stunSec: ['stun time', of('second of stun', 'seconds of stun')],
  observers: ['observer wards', of('observer ward')],
  sentries: ['sentries', of('sentry', 'sentries')],
  observersKilled: ['dewards', of('deward')],
} satisfies Record<string, [string, Amount]>;

export type Measure = keyof typeof MEASURES;

export interface Figure {
  party: Party;
  measure: Measure;
  value: number;
  span: Span | null;
  /** Null where there is nothing fair to compare with. `band` is by size, whether or not more is better. */
  usual: {value: number; band: Band} | null;
}

const BANDS = {above: 'above', usual: 'in line with', below: 'below'};

function bare(measure: Measure, value: number): string {
  return measure === 'killShare'
    ? percent(value)
    : measure === 'kda'
      ? fixed(value, 1)
      : whole(value);
}

export const FIGURE_WORDS = {
  figure: (
    {party, measure, value, span, usual}: Figure,
    {you, review}: Asker,
  ) =>
    `${who(party, you)} had ${MEASURES[measure][1](value)}${during(span, review)}${
      usual
        ? `, ${BANDS[usual.band]} the ${bare(measure, usual.value)} usual for ${party === you.player ? sayUsualFor(you.peers) : 'that hero'}`
        : ''
    }.`,
  comparison: (
    {
      measure,
      rows,
      span,
    }: {
      measure: Measure;
      rows: {party: Party; value: number}[];
      span: Span | null;
    },
    {you, review}: Asker,
  ) =>
    `${listed(rows.map(({party, value}, index) => (index === 0 ? `${who(party, you)} had ${MEASURES[measure][1](value)}${during(span, review)}` : `${who(party, you)} had ${bare(measure, value)}`)))}.`,
  ranking: (
    facts: {
      measure: Measure;
      rows: {party: number; value: number}[];
      lowestFirst: boolean;
      scope: 'us' | 'them' | 'all';
      span: Span | null;
      asked: {party: number; value: number; place: number} | null;
    },
    {you, review}: Asker,
  ) => {
    const {measure, rows, asked} = facts;
    const [first, ...rest] = rows.map(
      ({party, value}) => `${who(party, you)} (${bare(measure, value)})`,
    );
    const where = {
      us: 'in your team',
      them: 'in their team',
      all: 'in the game',
    }[facts.scope];
    return sentences(
      `For ${MEASURES[measure][0]}${during(facts.span, review)}, the ${facts.lowestFirst ? 'lowest' : 'highest'} ${where} was ${first}, then ${listed(rest)}.`,
      asked &&
        `With ${bare(measure, asked.value)}, ${who(asked.party, you)} had the ${asked.place === 1 ? '' : `${ordinal(asked.place)} `}highest.`,
    );
  },
  levelReached: (
    {
      player,
      level,
      bySec,
    }: {player: number; level: number; bySec: number | null},
    {you}: Asker,
  ) =>
    bySec === null
      ? `${who(player, you)} never reached level ${level}.`
      : `${who(player, you)} reached level ${level} in the minute before ${clock(bySec)}.`,
  timeDead: (
    {player, deadSec, share}: {player: number; deadSec: number; share: number},
    {you}: Asker,
  ) =>
    `${who(player, you)} spent about ${counted(deadSec / 60, 'minute')} dead, ${percent(share)} of the game.`,
  choice: ({
    verdict,
    options,
  }: {
    verdict: 'fault' | 'should';
    options: {name: Measure | keyof typeof SUBJECTS; holds: boolean}[];
  }) => {
    const names = options.map(({name}) =>
      name in SUBJECTS
        ? SUBJECTS[name as keyof typeof SUBJECTS]
        : MEASURES[name as Measure][0],
    );
    const held = names.filter((_, index) => at(options, index).holds);
    const lead =
      verdict === 'fault'
        ? 'Of the two, the problem was'
        : 'Of the two, the one that needed more from you was';
    return held.length === 0
      ? `Neither ${names.join(' nor ')} stands out as the problem.`
      : `${lead} ${held.length > 1 ? 'both' : held[0]}.`;
  },
};

const SUBJECTS = {
  draft: 'the draft',
  lane: 'the lane',
  fights: 'fighting',
  build: 'the build',
  wards: 'warding',
  blame: 'the play',
  objectives: 'objectives',
  gpm: 'farm',
  deaths: 'dying',
  buybacks: 'buybacks',
};

export function isChoice(
  name: string,
): name is Measure | keyof typeof SUBJECTS {
  return name in SUBJECTS || name in MEASURES;
}
