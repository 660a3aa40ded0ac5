import {sideOf, type PlayerView} from '@gma/analysis';
import {mentions, type Context, type Query, type Topic} from '../query';
import {GRAMMAR, type Term} from '../vocabulary';
import {isAuxiliary, isQuestionWord} from './clauses';
import {byDefault} from './defaults';
import type {Slots} from './slots';
import {momentAt} from './times';
import {is} from './tokens';
import {withTopic} from './topics';

/** These are about single moments, so "there" and "then" can point into them. */
export const TIMED: Topic[] = [
  'deaths',
  'fights',
  'spell',
  'item',
  'buybacks',
  'objectives',
  'moment',
  'chance',
  'wards',
  'damageTaken',
  'blame',
  'unrecorded',
];

const OF_THE_WHOLE_GAME: Topic[] = [
  'result',
  'blame',
  'performance',
  'strengths',
  'lobby',
];

/** A follow-up keeps the subject's details, but not what was claimed of it. */
const JUDGEMENTS: Term[] = [
  'good',
  'bad',
  'high',
  'low',
  'more',
  'less',
  'better',
  'worse',
  'fault',
  'avoid',
  'won',
  'lost',
  'several',
  'next',
  'help',
  'advice',
];

/** A clause with no subject of its own: "why", "and their carry?", "what should I have done there". */
export function continued(
  slots: Slots,
  {query: last, focus}: Context,
  view: PlayerView,
): Query | null {
  const has = (...anyOf: Term[]): boolean => mentions(slots, ...anyOf);
  const {want, claim, heroes, span, place, words} = slots;
  const isFragment = !words.some(
    word => isAuxiliary(word) || (isQuestionWord(word) && !is(word, 'and')),
  );
  const isNewHero = heroes.length > 0 && !has('he', 'it');
  const asksHowItWent =
    (has('how') &&
      want === 'fact' &&
      !has('it', 'than', 'usual') &&
      slots.who !== null) ||
    (slots.who !== null &&
      claim !== null &&
      !has('it', 'than', 'usual', 'should', 'could', 'missed', 'avoid'));
  // With nothing that points back, a word that we do not know is a new subject: "what is the weather".
  const spareWords =
    Number(has('it', 'he', 'me', 'us') || want === 'why') +
    Number(has('it', 'he') && has('me', 'us'));
  const isEmpty =
    slots.terms.every(term => ['thanks', 'greeting', 'good'].includes(term)) &&
    claim === null &&
    heroes.length === 0 &&
    span === null &&
    place === null;
  // A whole question that points at nothing goes on from the last only if it brings no matter of its own.
  const isOfMoment = focus.timeSec !== undefined && TIMED.includes(last.topic);
  const bringsMatter =
    slots.namesOwnHero ||
    (slots.unknownWords > 0 && want !== 'why') ||
    (slots.who !== null &&
      (has('best', 'worst', 'good', 'bad', 'mates', 'than') ||
        (want === 'fact' && claim !== null && !isOfMoment))) ||
    (want === 'who' &&
      (has('best', 'worst') ||
        (slots.rank !== null &&
          !['figure', 'wards', 'deaths', 'kills'].includes(last.topic)))) ||
    (!isOfMoment &&
      (has('avoid') ||
        words.some(({text}) => /^(different|improve)/.test(text))));
  const standsAlone =
    !isFragment &&
    !has('it', 'he', 'and') &&
    (!has('next') || has('than')) &&
    bringsMatter;
  if (
    isEmpty ||
    standsAlone ||
    slots.unknownWords > spareWords ||
    slots.absentHero !== null ||
    (!isFragment &&
      (isNewHero ||
        span !== null ||
        (asksHowItWent && (has('he') || !has('and')))))
  ) {
    return null;
  }
  const isAboutMoment =
    focus.timeSec !== undefined && !isNewHero && place === null && !has('next');
  if (has('happen') && isAboutMoment && span === null) {
    const timeSec = focus.timeSec ?? 0;
    const around = has('after', 'next')
      ? {fromSec: timeSec + 1, toSec: timeSec + 180}
      : has('before')
        ? {fromSec: Math.max(0, timeSec - 180), toSec: timeSec - 1}
        : momentAt(timeSec);
    return withTopic({...slots, span: around}, 'moment', view);
  }
  if (
    want === 'advice' &&
    isAboutMoment &&
    has('it') &&
    ['chance', 'result'].includes(last.topic) &&
    words.some(({text}) => text === 'there' || text === 'then')
  ) {
    return withTopic(
      {...slots, span: momentAt(focus.timeSec ?? 0)},
      'moment',
      view,
    );
  }
  if (last.topic === 'item' && has('what') && has('avoid', 'advice')) {
    return withTopic(
      {...slots, want: has('avoid') ? 'why' : 'advice'},
      'build',
      view,
    );
  }
  const next: Query = {
    ...last,
    want: isFragment && want === 'fact' ? last.want : want,
    claim: isFragment && want === 'fact' ? (claim ?? last.claim) : claim,
    rank: slots.rank ?? (isNewHero || want !== 'fact' ? null : last.rank),
    span:
      span ??
      (place !== null || has('next')
        ? null
        : isAboutMoment &&
            TIMED.includes(last.topic) &&
            !['item', 'chance', 'objectives', 'blame'].includes(last.topic)
          ? momentAt(focus.timeSec ?? 0)
          : last.span),
    place:
      place ??
      (has('next')
        ? (focus.place ?? 1) + 1
        : span
          ? null
          : (focus.place ?? last.place)),
    terms: [
      ...last.terms.filter(
        term => !(term in GRAMMAR) && !JUDGEMENTS.includes(term),
      ),
      ...slots.terms,
    ],
  };
  if (isNewHero) {
    const isOpposed =
      last.who === 'me' && (last.heroes.length > 0 || has('against', 'than'));
    return {
      ...next,
      heroes,
      who: isOpposed ? 'me' : 'hero',
      spells: [],
      topic:
        last.topic === 'spell'
          ? 'enemy'
          : ['result', 'habit', 'mistakes', 'strengths'].includes(last.topic)
            ? 'performance'
            : last.topic,
    };
  }
  if (isFragment && slots.who !== null && want === 'fact') {
    return {
      ...next,
      who: slots.who,
      heroes: slots.who === 'hero' ? heroes : [],
      rank: slots.who === 'me' ? null : next.rank,
      want: slots.who === 'me' && last.want === 'who' ? 'fact' : next.want,
      topic: ['result', 'mistakes'].includes(last.topic) ? 'blame' : last.topic,
    };
  }
  const enemy =
    heroes[0] ??
    last.heroes[0] ??
    (last.want === 'who' ? focus.player : undefined);
  if (
    want === 'advice' &&
    enemy !== undefined &&
    sideOf(enemy) !== view.side &&
    (has('he') || last.span === null) &&
    !['lane', 'build', 'item', 'spell', 'fights'].includes(last.topic)
  ) {
    return {
      ...next,
      topic: 'enemy',
      who: 'me',
      heroes: [enemy],
      span: null,
      place: null,
    };
  }
  if (
    want === 'why' &&
    last.want === 'who' &&
    focus.player !== undefined &&
    ['blame', 'performance'].includes(last.topic)
  ) {
    return {
      ...next,
      topic: 'performance',
      who: focus.player === view.player ? 'me' : 'hero',
      heroes: focus.player === view.player ? [] : [focus.player],
    };
  }
  return want === 'advice' && OF_THE_WHOLE_GAME.includes(last.topic)
    ? byDefault(slots, view)
    : next;
}
