import {at, type PlayerView} from '@gma/analysis';
import {mentions, type Query, type Topic} from '../query';
import {termsOf, THREATS, UNRECORDED, type Term} from '../vocabulary';
import {topicOf} from './directions';
import {spellByKind} from './names';
import type {Slots} from './slots';
import {LANING, lateGameOf} from './times';
import {is} from './tokens';

/**
 * The terms that name each subject, from the narrowest subject to the widest. The narrowest one in a
 * question is its topic, and the wider ones are its setting: "my ult in the fight that lost the game".
 */
const SUBJECTS: [Topic, Term[]][] = [
  ['buybacks', ['buyback']],
  ['skills', ['skills']],
  ['item', []],
  ['wards', ['ward']],
  ['build', ['buy']],
  ['unrecorded', termsOf(UNRECORDED)],
  ['spell', ['ultimate', 'spell']],
  ['damageTaken', ['taken']],
  ['enemy', [...termsOf(THREATS), 'threat']],
  ['deaths', ['die']],
  ['objectives', ['roshan', 'tormentor', 'tower', 'barracks', 'objective']],
  ['figure', []],
  ['kills', ['kill']],
  ['fights', ['fight']],
  ['lobby', ['duration', 'role', 'leaver']],
  [
    'lane',
    ['lane', 'allLanes', 'top', 'middle', 'bottom', 'safeLane', 'offLane'],
  ],
  ['draft', ['draft']],
  ['mistakes', ['mistake']],
  ['blame', ['fault', 'carried']],
  ['strengths', ['strength']],
  ['habit', ['habit']],
  ['ownHero', ['myHero']],
  ['chance', ['throw', 'comeback', 'chance', 'ahead', 'behind']],
  ['performance', ['perform', 'strong']],
  ['result', ['won', 'lost', 'wentWrong', 'summary']],
];

/** Every subject that a clause names, the narrowest first. */
export function subjectsOf(slots: Slots): Topic[] {
  const named: Partial<Record<Topic, boolean>> = {
    item: slots.items.length > 0,
    spell: slots.spells.length > 0,
    figure: slots.measure !== null,
  };
  return SUBJECTS.filter(
    ([topic, terms]) => named[topic] || mentions(slots, ...terms),
  ).map(([topic]) => topic);
}

/** Null where the clause names no subject, and so needs the conversation or a default. */
export function queryOf(slots: Slots, view: PlayerView): Query | null {
  const topic = topicOf(slots, subjectsOf(slots)[0], view);
  // "Who won TI last year" has a word of ours, and is not about this game.
  const isForeign =
    topic === 'result' && slots.who === null && slots.unknownWords > 1;
  return topic && !isForeign ? withTopic(slots, topic, view) : null;
}

/** Fills in what the words mean for this topic. */
export function withTopic(slots: Slots, topic: Topic, view: PlayerView): Query {
  const {words, namesOwnHero: _own, unknownWords: _unknown, ...rest} = slots;
  const query: Query = {...rest, topic, who: slots.who ?? 'me'};
  const has = (...anyOf: Term[]): boolean => mentions(slots, ...anyOf);
  const {match} = view;
  if (
    topic === 'deaths' &&
    words.some(({text}) => /^(on )?me$/.test(text)) &&
    !words.some(word => is(word, 'die') && slots.who === 'hero')
  ) {
    query.who = 'me';
  }
  if (
    topic === 'kills' &&
    slots.heroes.length > 0 &&
    words.findIndex(word => word.players.length > 0) >
      words.findIndex(word => is(word, 'kill')) &&
    slots.want === 'who' &&
    has('kill')
  ) {
    return {...query, topic: 'deaths', who: 'hero'};
  }
  // In "did we lose because of me", the one who may be to blame comes last.
  if (topic === 'blame' && query.who === 'us' && !has('mates')) {
    query.who = slots.heroes.length > 0 ? 'hero' : has('me') ? 'me' : 'us';
  }
  if (topic === 'moment' && has('duration') && query.span) {
    query.span = {fromSec: 0, toSec: query.span.toSec};
  }
  // "What did I do wrong in that fight" wants the remedy.
  if (
    topic !== 'mistakes' &&
    has('mistake') &&
    has('what', 'where') &&
    (query.who === 'me' || topic === 'fights') &&
    query.want !== 'why'
  ) {
    query.want = 'advice';
  }
  if (topic === 'enemy' && has('who') && has('kill', 'fight')) {
    query.terms = [...query.terms, 'focus'];
  }
  if (topic === 'performance' && has('hurt') && slots.heroes.length === 0) {
    query.terms = [...query.terms, 'them'];
  }
  if (topic === 'figure') {
    query.claim =
      query.claim === 'happened' && has('ahead', 'behind')
        ? has('ahead')
          ? 'more'
          : 'less'
        : query.claim;
    query.measure ??= words.some(({text}) => text.startsWith('gank'))
      ? 'killShare'
      : has('tower')
        ? 'towerDamage'
        : has('die')
          ? 'deaths'
          : has('kill')
            ? 'kills'
            : has('ahead', 'behind')
              ? 'netWorth'
              : 'stunSec';
  }
  if (topic === 'item' && query.items.length === 0 && has('teleport')) {
    query.items = ['tpscroll'];
  }
  if (
    ['deaths', 'kills', 'figure', 'wards', 'fights'].includes(topic) &&
    query.level === null
  ) {
    const isPhase = words.some(
      ({text}, index) =>
        /^(early|late)$/.test(text) && words[index - 1]?.text !== 'too',
    );
    if (isPhase && (query.claim === 'early' || query.claim === 'late')) {
      query.claim = 'happened';
    }
    query.span ??=
      (has('lane') && topic !== 'fights') || (has('early') && isPhase)
        ? LANING
        : has('late') && isPhase
          ? lateGameOf(match.durationSec)
          : null;
  }
  const kind = has('ultimate')
    ? 'ultimate'
    : words.some(word => is(word, 'disables') && word.text.startsWith('silenc'))
      ? 'silence'
      : words.some(({text}) => text.startsWith('stun'))
        ? 'stun'
        : null;
  const owner =
    slots.heroes[0] ??
    (kind === 'ultimate' && slots.who !== 'them' ? view.player : undefined);
  const heroId =
    slots.absentHero ??
    (owner === undefined ? null : at(match.players, owner).heroId);
  const spell =
    kind && heroId !== null && query.spells.length === 0
      ? spellByKind(heroId, kind)
      : undefined;
  return spell && ['spell', 'enemy', 'item', 'build'].includes(topic)
    ? {...query, spells: [spell], topic: topic === 'enemy' ? 'spell' : topic}
    : query;
}
