import {sideOf, type PlayerView} from '@gma/analysis';
import {mentions, type Query, type Topic} from '../query';
import type {Term} from '../vocabulary';
import type {Slots} from './slots';
import {withTopic} from './topics';

/** What the common shapes of question mean when they name no subject. */
export function byDefault(slots: Slots, view: PlayerView): Query | null {
  const {want, heroes, who, span, words, rank} = slots;
  const has = (...anyOf: Term[]): boolean => mentions(slots, ...anyOf);
  const as = (topic: Topic): Query => withTopic(slots, topic, view);
  const hasEnemy =
    slots.absentHero !== null ||
    heroes.some(hero => sideOf(hero) !== view.side);
  if (want === 'when' && rank !== null) {
    return {
      ...as('chance'),
      terms: [...slots.terms, rank === 'best' ? 'most' : 'least'],
    };
  }
  if (
    span &&
    span.fromSec < span.toSec &&
    want === 'advice' &&
    (slots.namesOwnHero ||
      !words.some(({text}) => /^(have|shouldve|done)$/.test(text))) &&
    !hasEnemy &&
    !has('earlyGame')
  ) {
    return as('ownHero');
  }
  if (
    span &&
    has('what') &&
    want === 'fact' &&
    words.some(({text}) => text === 'have')
  ) {
    return as('build');
  }
  if (span) {
    return has('earlyGame') && !has('happen')
      ? {...as('lane'), span: null}
      : as('moment');
  }
  if (
    hasEnemy &&
    (want === 'advice' ||
      has('against', 'counter') ||
      (has('me') && !has('than', 'better', 'worse')))
  ) {
    return as('enemy');
  }
  if (want === 'advice' && who === 'me' && heroes.length > 0) {
    const isRescue = words.some(({text}) =>
      /^(sav|protect|peel|keep)/.test(text),
    );
    return isRescue
      ? {...as('fights'), heroes: []}
      : {...as('figure'), measure: 'killShare', heroes: []};
  }
  if (has('missed') && who === 'me' && slots.unknownWords === 0) {
    return as('fights');
  }
  if (
    has('late') &&
    who !== null &&
    !has('better', 'worse') &&
    want !== 'advice'
  ) {
    return {...as('figure'), measure: 'gpm', span: null};
  }
  if (want === 'who' && heroes.length > 0 && !has('better', 'worse')) {
    return as('lobby');
  }
  if (heroes.length > 0 || slots.absentHero !== null) {
    return as('performance');
  }
  if (slots.namesOwnHero) {
    return as(
      want === 'advice'
        ? 'ownHero'
        : has('good', 'bad') && !has('me')
          ? 'draft'
          : 'performance',
    );
  }
  // With no subject at all, a word that we do not know may well be the subject.
  if (
    slots.unknownWords >
    Number(
      has('advice') ||
        (want === 'why' && who !== null && words.length > 4) ||
        (rank !== null && who !== null) ||
        (!!words.at(-1)?.isKnown && words.length > 5 && who !== null),
    )
  ) {
    return null;
  }
  if (
    (who === 'them' && want === 'advice') ||
    (has('them') && has('against', 'counter'))
  ) {
    return as('enemy');
  }
  if (want === 'advice') {
    const looksBack = words.some(({text}) =>
      /^(have|done|shouldve|shoulda|couldve|coulda|differently|was|were)$/.test(
        text,
      ),
    );
    return as(looksBack ? (who === 'us' ? 'result' : 'mistakes') : 'habit');
  }
  if (want === 'why' && who !== null) {
    return as(who === 'me' || has('mates') ? 'performance' : 'result');
  }
  if (
    has('happen') ||
    (has('what') &&
      words.some(({text}) => text === 'game' || text === 'match')) ||
    (want === 'why' && who === null && !has('it'))
  ) {
    return as('result');
  }
  if (
    has('supports', 'position1', 'position3') ||
    rank !== null ||
    ((who !== null || words.some(({text}) => text === 'game')) &&
      has('how', 'good', 'bad', 'better', 'worse', 'than', 'usual', 'mates'))
  ) {
    return as(
      who === null && rank === null && want !== 'who' && !has('supports')
        ? 'result'
        : 'performance',
    );
  }
  return null;
}
