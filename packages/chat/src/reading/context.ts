import type {PlayerView} from '@gma/analysis';
import {mentions, type Context, type Query} from '../query';
import type {Term} from '../vocabulary';
import {isAuxiliary, isQuestionWord} from './clauses';
import {byDefault} from './defaults';
import {continued, TIMED} from './followUps';
import type {Slots} from './slots';
import {momentAt} from './times';
import {is} from './tokens';
import {queryOf, withTopic} from './topics';

/** The query of one clause, with its pronouns and gaps filled from the context. Null where nothing says what it is about. */
export function resolve(
  typed: Slots,
  context: Context | null,
  view: PlayerView,
): Query | null {
  const slots = context ? withPronouns(typed, context) : typed;
  if (
    mentions(slots, 'he') &&
    slots.heroes.length === 0 &&
    slots.absentHero === null
  ) {
    return null;
  }
  const own = queryOf(slots, view);
  if (!own) {
    const carried = context && continued(slots, context, view);
    return carried ?? byDefault(slots, view);
  }
  if (!context) {
    return own;
  }
  const {query: last, focus} = context;
  const has = (...anyOf: Term[]): boolean => mentions(slots, ...anyOf);
  const isFragment = !slots.words.some(
    word => isAuxiliary(word) || (isQuestionWord(word) && !is(word, 'and')),
  );
  if (
    own.topic === 'blame' &&
    has('it') &&
    has('or') &&
    ['lane', 'fights', 'deaths'].includes(last.topic)
  ) {
    return continued({...slots, heroes: [], want: 'why'}, context, view);
  }
  // "Was that my fault?" and "was it a mistake?" judge what was just told.
  if (
    ['blame', 'mistakes'].includes(own.topic) &&
    has('it') &&
    ((own.claim && own.who === 'me') || own.want === 'count') &&
    (['item', 'lane', 'buybacks'].includes(last.topic) ||
      (['deaths', 'fights', 'mistakes', 'moment'].includes(last.topic) &&
        focus.timeSec !== undefined))
  ) {
    return continued({...slots, claim: own.claim}, context, view);
  }
  if (
    own.topic === 'result' &&
    slots.words.some(({text}) => text === 'it' || text === 'that') &&
    ['fights', 'lane'].includes(last.topic) &&
    !mentions(slots, 'if') &&
    !slots.words.some(({text}) => text === 'game')
  ) {
    return continued(slots, context, view);
  }
  if (
    own.topic === 'deaths' &&
    own.want === 'advice' &&
    has('it') &&
    ['damageTaken', 'spell', 'enemy'].includes(last.topic) &&
    (focus.player !== undefined || last.heroes.length + last.spells.length > 0)
  ) {
    return {
      ...own,
      topic: 'enemy',
      heroes: focus.player === undefined ? last.heroes : [focus.player],
      spells: last.spells,
    };
  }
  // "And in lane?", "and manta?": one part changes, and the rest stays.
  if (
    isFragment &&
    own.topic === 'lane' &&
    ['deaths', 'figure', 'kills', 'enemy'].includes(last.topic) &&
    own.lane === null
  ) {
    return withTopic(
      {...slots, ...last, span: null, terms: [...last.terms, 'lane']},
      last.topic === 'enemy' ? 'lane' : last.topic,
      view,
    );
  }
  if (isFragment && has('and') && own.topic === last.topic) {
    return {
      ...own,
      want: last.want,
      claim: own.claim ?? (last.claim === 'should' ? 'should' : null),
      who: slots.who ?? last.who,
      heroes: slots.who ? own.heroes : last.heroes,
      rank: own.rank ?? last.rank,
      span: own.span ?? last.span,
      spells: own.spells.length > 0 ? own.spells : last.spells,
    };
  }
  const pointsBack = slots.words.some(
    ({text}, index, words) =>
      /^(that|this) (team ?)?fight$/.test(text) ||
      (text === 'there' && !isAuxiliary(words[index - 1])) ||
      (text === 'then' && index > 1 && own.want !== 'advice') ||
      (/^(that|it|this)$/.test(text) &&
        (is(words[index + 1], 'fight', 'die') ||
          /^(one|time|point)$/.test(words[index + 1]?.text ?? '') ||
          /^(in|after|before|during|for|off)$/.test(
            words[index - 1]?.text ?? '',
          ))) ||
      (is(words[index], 'after') && index === words.length - 1),
  );
  const staysInFight =
    ['fights', 'deaths'].includes(last.topic) &&
    last.want !== 'count' &&
    (((own.topic === 'spell' || own.topic === 'item') &&
      has('use') &&
      own.want !== 'count') ||
      (own.topic === 'deaths' &&
        own.rank === null &&
        !has('high', 'conduct') &&
        own.want !== 'count' &&
        own.who === last.who &&
        own.heroes.length === 0 &&
        !slots.words.some(({text}) =>
          /^(keep|kept|deaths|dying|stop|do|getting)\b/.test(text),
        )));
  if (
    pointsBack &&
    own.span === null &&
    focus.timeSec !== undefined &&
    ['performance', 'strengths', 'mistakes'].includes(own.topic) &&
    own.place === null
  ) {
    return {
      ...own,
      topic: 'moment',
      want: own.topic === 'mistakes' ? 'advice' : own.want,
      span: momentAt(focus.timeSec),
    };
  }
  if (
    (pointsBack || staysInFight) &&
    own.span === null &&
    (own.place === null || (has('die') && last.topic === 'fights')) &&
    focus.timeSec !== undefined &&
    TIMED.includes(own.topic)
  ) {
    return {
      ...own,
      span: momentAt(focus.timeSec),
      terms: last.topic === 'fights' ? [...own.terms, 'fight'] : own.terms,
    };
  }
  // "What should I buy?", right after a hero or a spell, is about that one.
  if (
    own.topic === 'build' &&
    (own.want === 'advice' || (slots.who === null && own.want === 'fact')) &&
    own.heroes.length === 0 &&
    own.spells.length === 0
  ) {
    if (['enemy', 'spell'].includes(last.topic)) {
      return {
        ...own,
        want: 'advice',
        heroes: last.heroes,
        spells: last.spells,
        absentHero: last.absentHero,
      };
    }
  }
  return own;
}

function withPronouns(slots: Slots, {query: last, focus}: Context): Slots {
  const {words} = slots;
  const player = last.heroes[0] ?? focus.player;
  const he = words.findIndex(word => is(word, 'he'));
  let filled = slots;
  if (he >= 0 && slots.heroes.length === 0 && slots.absentHero === null) {
    const isSubject = !words
      .slice(0, he)
      .some(word => is(word, 'me', 'us', 'them', 'against', 'counter'));
    filled =
      player === undefined
        ? {...slots, absentHero: last.absentHero}
        : {
            ...slots,
            heroes: [player],
            who: isSubject ? 'hero' : slots.who,
            words: words.with(he, {
              ...words[he],
              players: [player],
            } as Slots['words'][number]),
          };
  }
  const isThing = words.some(
    ({text}, index) =>
      /^(it|that|one)$/.test(text) && !is(words[index + 1], 'fight', 'die'),
  );
  if (isThing && slots.items.length + slots.spells.length === 0) {
    const item = mentions(slots, 'what', 'who')
      ? undefined
      : (last.items[0] ?? focus.item);
    if (
      item &&
      (mentions(slots, 'buy', 'use', 'timing', 'sooner') ||
        words.some(
          ({text}, index) =>
            /^(have|get|got|need)$/.test(text) &&
            /^(it|one)$/.test(words[index + 1]?.text ?? ''),
        )) &&
      !mentions(slots, 'ultimate', 'spell')
    ) {
      return {...filled, items: [item]};
    }
  }
  return isThing &&
    last.topic === 'spell' &&
    slots.spells.length === 0 &&
    (slots.items.length > 0 ||
      mentions(slots, 'use', 'buy', 'heroDamage', 'kill')) &&
    !mentions(slots, 'ultimate')
    ? {...filled, spells: last.spells}
    : filled;
}
