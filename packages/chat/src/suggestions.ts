import {at, isSupport, sideOf} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {saySuggestion, type Suggestion} from '@gma/wording';
import type {ChatGame} from './evaluating';
import type {Focus, Query, Topic} from './query';
import type {Slots} from './reading/slots';
import {subjectsOf} from './reading/topics';

type Plain = Exclude<
  Suggestion,
  {timeSec: number} | {heroId: number} | {item: string}
>['kind'];

/** For each topic: the question that asks it plainly, then those that follow it well. */
const BY_TOPIC: Partial<Record<Topic, [Plain, ...Plain[]]>> = {
  result: ['performance', 'mistake', 'habit'],
  blame: ['fault', 'mistake', 'habit'],
  performance: ['performance', 'mistake', 'strengths'],
  mistakes: ['mistake', 'habit', 'strengths'],
  strengths: ['strengths', 'mistake', 'habit'],
  habit: ['habit', 'ownHero', 'buy'],
  deaths: ['deaths', 'damageTaken', 'buy'],
  damageTaken: ['damageTaken', 'buy', 'killers'],
  fights: ['fights', 'objectives', 'ownHero'],
  lane: ['lane', 'farm', 'mistake'],
  figure: ['farm', 'performance', 'habit'],
  build: ['build', 'damageTaken', 'ownHero'],
  item: ['build', 'buy', 'damageTaken'],
  ownHero: ['ownHero', 'buy', 'habit'],
  draft: ['draft', 'buy', 'ownHero'],
  wards: ['wards', 'deaths', 'habit'],
  objectives: ['objectives', 'fights', 'mistake'],
};
const NEED_A_REPLAY: Suggestion['kind'][] = [
  'moment',
  'killers',
  'damageTaken',
  'fights',
  'lane',
  'wards',
  'objectives',
];

function openingOf({result}: ReviewContent): Suggestion {
  return {
    kind:
      result === null ? 'performance' : result === 'win' ? 'whyWon' : 'whyLost',
  };
}

function answerable(
  suggestions: (Suggestion | false | undefined)[],
  {depth}: ReviewContent,
): Suggestion[] {
  const kept = suggestions
    .filter(each => !!each)
    .filter(({kind}) => depth === 'full' || !NEED_A_REPLAY.includes(kind));
  return [...new Map(kept.map(each => [JSON.stringify(each), each])).values()];
}

/** Questions that the coach can answer about this game. The review alone decides, so opening a chat reads no match. */
export function startersOf(review: ReviewContent): string[] {
  const {mistakes, lane, position, topKiller, depth} = review;
  const roleQuestion =
    position !== null && isSupport(position)
      ? depth === 'full'
        ? 'wards'
        : 'participation'
      : 'farm';
  return answerable(
    [
      openingOf(review),
      mistakes[0] && {kind: 'moment', timeSec: mistakes[0].timeSec},
      {kind: 'build'},
      !!topKiller && {kind: 'against', heroId: topKiller.heroId},
      lane?.outcome === 'lost' && {kind: 'lane'},
      {kind: roleQuestion},
      {kind: 'habit'},
    ],
    review,
  ).map(saySuggestion);
}

/** What to ask after an answer, best first. */
export function followUpsTo(
  query: Query,
  focus: Focus,
  {study, player, review}: ChatGame,
): Suggestion[] {
  const enemy =
    focus.player !== undefined &&
    sideOf(focus.player) !== sideOf(player) &&
    at(study.match.players, focus.player).heroId;
  const [, ...next] = BY_TOPIC[query.topic] ?? [];
  return answerable(
    [
      enemy !== false && {
        kind: ['enemy', 'spell', 'build'].includes(query.topic)
          ? 'hero'
          : 'against',
        heroId: enemy,
      },
      focus.timeSec !== undefined &&
        focus.timeSec > 0 &&
        ['result', 'chance', 'strengths'].includes(query.topic) && {
          kind: 'moment',
          timeSec: focus.timeSec,
        },
      ...next.map(kind => ({kind})),
      query.topic !== 'build' && {kind: 'buy'},
      query.topic !== 'habit' && {kind: 'habit'},
      query.topic !== 'result' && openingOf(review),
    ],
    review,
  );
}

/** What a question that was not understood may have meant, from the parts of it that were. */
export function readingsOf(
  slots: Slots,
  {study, player, review}: ChatGame,
): Suggestion[] {
  const heroes = slots.heroes.flatMap((hero): (Suggestion | false)[] => {
    const {heroId} = at(study.match.players, hero);
    return [
      sideOf(hero) !== sideOf(player) && {kind: 'against', heroId},
      {kind: 'hero', heroId},
    ];
  });
  return answerable(
    [
      ...subjectsOf(slots)
        .slice(0, 1)
        .map(topic =>
          topic === 'result'
            ? openingOf(review)
            : BY_TOPIC[topic] && {kind: BY_TOPIC[topic][0]},
        ),
      ...slots.items.map(item => ({kind: 'item', item}) as const),
      !!slots.span && {
        kind: 'moment',
        timeSec: slots.span.fromSec || slots.span.toSec,
      },
      ...heroes,
      openingOf(review),
      {kind: 'mistake'},
      {kind: 'habit'},
    ],
    review,
  ).slice(0, 3);
}
