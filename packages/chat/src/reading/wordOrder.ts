import {sideOf, type PlayerView} from '@gma/analysis';
import {mentions} from '../query';
import type {Term} from '../vocabulary';
import type {Slots} from './slots';
import {is} from './tokens';

/** A clause, with tests of who does what to whom. */
export interface WordOrder extends Slots {
  hasEnemy: boolean;
  /** "Who died more, me or Axe", "more damage than me". */
  isMeOrHero: boolean;
  has(...anyOf: Term[]): boolean;
  says(pattern: RegExp): boolean;
  /** The first word with one of these terms, or -1. */
  indexOf(...anyOf: Term[]): number;
  /** "Me" is the object of one of these verbs. */
  hitsMe(...verbs: Term[]): boolean;
}

export function wordOrderOf(slots: Slots, view: PlayerView): WordOrder {
  const {words} = slots;
  const indexOf = (...anyOf: Term[]): number =>
    words.findIndex(word => is(word, ...anyOf));
  const clause: WordOrder = {
    ...slots,
    hasEnemy:
      slots.absentHero !== null ||
      slots.heroes.some(hero => sideOf(hero) !== view.side),
    isMeOrHero: words.some(
      ({text}, index) =>
        text === 'me' &&
        (is(words[index - 1], 'or', 'than', 'against') ||
          (is(words[index + 1], 'or', 'against') &&
            !!words[index + 2]?.players.length)) &&
        !mentions(slots, 'hurt'),
    ),
    has: (...anyOf) => mentions(slots, ...anyOf),
    says: pattern => words.some(({text}) => pattern.test(text)),
    indexOf,
    hitsMe(...verbs) {
      const verb = indexOf(...verbs);
      return (
        verb >= 0 &&
        !clause.isMeOrHero &&
        words
          .slice(verb + 1, verb + 7)
          .some(({text}) => /^(on )?me$/.test(text))
      );
    },
  };
  return clause;
}
