import {capitalised, sentences} from '../format';
import {DEATH_WORDS} from './deaths';
import {FIGURE_WORDS} from './figures';
import {GAME_WORDS} from './game';
import {HERO_WORDS} from './heroes';
import {ITEM_WORDS} from './items';
import {MAP_WORDS} from './map';
import type {Asker} from './people';
import {RECAP_WORDS} from './recaps';
import {saySuggestion, type Suggestion} from './suggestions';

export {isChoice, type Figure, type Measure} from './figures';
export type {Band, PlayerLine, Section, Standing} from './game';
export type {Source} from './heroes';
export type {Note} from './notes';
export type {Party, Span, Tally} from './people';
export {saySuggestion, type Suggestion};

const WORDS = {
  ...GAME_WORDS,
  ...FIGURE_WORDS,
  ...DEATH_WORDS,
  ...MAP_WORDS,
  ...ITEM_WORDS,
  ...HERO_WORDS,
  ...RECAP_WORDS,
};

/** One thing that an answer says. Its fields are those that its words take. */
export type ChatFact = {
  [Kind in keyof typeof WORDS]: {kind: Kind} & Parameters<
    (typeof WORDS)[Kind]
  >[0];
}[keyof typeof WORDS];

export interface AnswerFacts {
  /** Null unless a yes or a no was asked for, and the match gives one. */
  verdict: 'yes' | 'no' | 'probably' | 'probablyNot' | null;
  facts: ChatFact[];
}

const VERDICTS = {
  yes: 'Yes.',
  no: 'No.',
  probably: 'Yes, probably.',
  probablyNot: 'No, probably not.',
};

export function sayChatAnswer(
  {verdict, facts}: AnswerFacts,
  asker: Asker,
): string {
  const said = facts.map(fact =>
    capitalised(
      (WORDS[fact.kind] as (of: ChatFact, to: Asker) => string)(fact, asker),
    ),
  );
  return sentences(verdict && VERDICTS[verdict], ...new Set(said));
}

export function sayReadings(readings: readonly Suggestion[]): string {
  return `I did not follow that, so it does not count as a question. Did you mean: ${readings.map(saySuggestion).join(' ')}`;
}
