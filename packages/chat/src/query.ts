import type {Lane} from '@gma/analysis';
import type {Measure, Span} from '@gma/wording';
import type {Term} from './vocabulary';

export type Topic =
  | 'result'
  | 'chance'
  | 'blame'
  | 'performance'
  | 'mistakes'
  | 'strengths'
  | 'habit'
  | 'moment'
  | 'deaths'
  | 'kills'
  | 'damageTaken'
  | 'fights'
  | 'lane'
  | 'figure'
  | 'build'
  | 'item'
  | 'skills'
  | 'spell'
  | 'enemy'
  | 'ownHero'
  | 'draft'
  | 'wards'
  | 'objectives'
  | 'buybacks'
  | 'lobby'
  | 'unrecorded';

export type Want =
  'fact' | 'count' | 'who' | 'when' | 'where' | 'why' | 'advice' | 'whatIf';

/** What a yes-or-no question says of its subject. `happened` is the plain "did I". */
export type Claim =
  | 'happened'
  | 'good'
  | 'bad'
  | 'high'
  | 'low'
  | 'late'
  | 'early'
  | 'more'
  | 'less'
  | 'better'
  | 'worse'
  | 'most'
  | 'least'
  | 'best'
  | 'worst'
  | 'won'
  | 'lost'
  | 'should'
  | 'shouldNot'
  | 'possible'
  | 'fault';

/** A question, understood. Plain JSON, so that the next one can follow up on it. */
export interface Query {
  topic: Topic;
  want: Want;
  /** Null unless a yes or a no is wanted. */
  claim: Claim | null;
  /** Whom it is about. `hero` is the first of `heroes`. */
  who: 'me' | 'us' | 'them' | 'hero';
  /** The other players named, by hero or by role. */
  heroes: number[];
  /** The ID of a hero who is named, but was not in the game. */
  absentHero: number | null;
  measure: Measure | null;
  rank: 'most' | 'least' | 'best' | 'worst' | null;
  span: Span | null;
  /** Which of a list: 1 for the first, -1 for the last. */
  place: number | null;
  /** As in "level 6". */
  level: number | null;
  lane: Lane | null;
  items: string[];
  spells: string[];
  /** Every term of the question, for the details that one topic alone cares about. */
  terms: Term[];
}

/** What an answer dwelt on: the meaning of "then", "he", "it" and "the next one" in a follow-up. */
export interface Focus {
  timeSec?: number;
  player?: number;
  item?: string;
  place?: number;
}

export function mentions(
  {terms}: Pick<Query, 'terms'>,
  ...anyOf: Term[]
): boolean {
  return anyOf.some(term => terms.includes(term));
}

/** What was talked about before: the last question, or a remark in the same message. */
export interface Context {
  query: Query;
  focus: Focus;
}
