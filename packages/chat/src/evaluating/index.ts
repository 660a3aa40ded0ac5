import {at, sideOf, type MatchStudy} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import type {AnswerFacts} from '@gma/wording';
import {mentions, type Focus, type Query, type Topic} from '../query';
import {note, type Answer, type Asking} from './answer';
import {blame} from './blame';
import {build} from './build';
import {chance} from './chance';
import {damageTakenBy} from './damage';
import {deaths} from './deaths';
import {draft, lobby, ownHero} from './draft';
import {enemy} from './enemies';
import {fights} from './fights';
import {figure} from './figures';
import {item} from './items';
import {kills} from './kills';
import {lane, unrecorded} from './lane';
import {moment} from './moments';
import {buybacks, objectives} from './objectives';
import {performance} from './players';
import {withRecaps} from './recaps';
import {habit, mistakes, result, strengths} from './review';
import {skills, spell} from './spells';
import {wards} from './wards';

/** One player's game, as their review tells it. */
export interface ChatGame {
  study: MatchStudy;
  player: number;
  review: ReviewContent;
}

export interface Evaluation extends AnswerFacts {
  truths: NonNullable<Answer['truths']>;
  focus: Focus;
  isUnknown: boolean;
}

type Part =
  | 'time'
  | 'hero'
  | 'absentHero'
  | 'item'
  | 'spell'
  | 'comparison'
  | 'negation'
  | 'amount'
  | 'ranking';

/** Each topic's evaluator, and the parts of a query that it can use. */
const TOPICS: Record<Topic, [(asking: Asking) => Answer | null, Part[]]> = {
  result: [result, ['hero']],
  chance: [chance, ['time']],
  blame: [blame, ['hero', 'comparison']],
  performance: [performance, ['hero', 'absentHero', 'comparison']],
  mistakes: [mistakes, ['time']],
  strengths: [strengths, []],
  habit: [habit, []],
  moment: [moment, ['time', 'hero']],
  deaths: [deaths, ['time', 'hero', 'comparison']],
  kills: [kills, ['time', 'hero']],
  damageTaken: [damageTakenBy, ['time', 'hero', 'comparison']],
  fights: [fights, ['time', 'hero']],
  lane: [lane, ['time', 'hero', 'comparison']],
  figure: [figure, ['time', 'hero', 'comparison']],
  build: [build, ['time', 'hero', 'absentHero', 'spell', 'comparison']],
  item: [item, ['time', 'hero', 'item', 'spell', 'comparison']],
  skills: [skills, ['hero', 'spell', 'comparison']],
  spell: [spell, ['time', 'hero', 'absentHero', 'spell']],
  enemy: [enemy, ['time', 'hero', 'absentHero', 'spell']],
  ownHero: [ownHero, ['time']],
  draft: [draft, ['time', 'hero', 'absentHero', 'comparison']],
  wards: [wards, ['time', 'hero', 'comparison']],
  objectives: [objectives, ['time', 'hero', 'comparison']],
  buybacks: [buybacks, ['time', 'hero']],
  lobby: [lobby, ['hero']],
  unrecorded: [unrecorded, ['time', 'hero', 'item', 'spell', 'comparison']],
};

const LISTS: Topic[] = [
  'deaths',
  'kills',
  'item',
  'fights',
  'objectives',
  'buybacks',
];

const AMOUNTS: Topic[] = [
  'figure',
  'damageTaken',
  'spell',
  'item',
  'fights',
  'chance',
  'unrecorded',
];
const UNRANKED: Topic[] = [
  'item',
  'build',
  'buybacks',
  'objectives',
  'result',
  'habit',
  'lobby',
];

function partsOf(query: Query): Part[] {
  const has: Record<Part, boolean> = {
    time: query.span !== null,
    hero: query.heroes.length > 0,
    absentHero: query.absentHero !== null,
    item: query.items.length > 0,
    spell: query.spells.length > 0,
    comparison: mentions(query, 'than'),
    amount:
      query.want === 'count' &&
      query.measure !== null &&
      !AMOUNTS.includes(query.topic),
    ranking:
      query.want === 'who' &&
      query.rank !== null &&
      UNRANKED.includes(query.topic),
    // A reason, a remedy, a ranking and a yes or no all take a negation in their stride; a list does not.
    negation:
      mentions(query, 'not') &&
      LISTS.includes(query.topic) &&
      query.claim === null &&
      !['why', 'advice', 'whatIf'].includes(query.want) &&
      !mentions(query, 'without', 'missed'),
  };
  return (Object.keys(has) as Part[]).filter(part => has[part]);
}

/** The facts that answer a query. Null where a part of it would go unused, since the answer would then be to another question. */
export function evaluate(query: Query, game: ChatGame): Evaluation | null {
  const answer = answerTo(query, game);
  if (!answer) {
    return null;
  }
  const {truths = {}, focus = {}, isUnknown = false} = answer;
  const facts = answer.facts.filter(fact => !!fact);
  const isUnpriced =
    query.want === 'whatIf' &&
    !isUnknown &&
    !facts.some(
      fact =>
        fact.kind === 'spared' ||
        (fact.kind === 'note' && fact.note === 'cannotPrice'),
    );
  // After "was my farm not good", a yes or a no could mean either.
  const isAmbiguous =
    mentions(query, 'not') &&
    query.want === 'fact' &&
    query.topic !== 'item' &&
    !['should', 'shouldNot'].includes(query.claim ?? '');
  const holds =
    query.claim === null || isUnknown || isAmbiguous
      ? undefined
      : truths[query.claim];
  const [yes, no] =
    query.want === 'whatIf'
      ? (['probably', 'probablyNot'] as const)
      : (['yes', 'no'] as const);
  return {
    verdict: holds === undefined ? null : holds ? yes : no,
    facts: isUnpriced ? [note('cannotReplay'), ...facts] : facts,
    truths,
    focus,
    isUnknown,
  };
}

function answerTo(
  query: Query,
  {study, player, review}: ChatGame,
): Answer | null {
  const [answer, usable] = TOPICS[query.topic];
  const unused = partsOf(query).filter(part => !usable.includes(part));
  const endSec = study.match.timeline?.cutOffAtSec ?? review.durationSec;
  if (query.absentHero !== null && unused.includes('absentHero')) {
    return {
      facts: [{kind: 'absent', heroId: query.absentHero}],
      isUnknown: true,
    };
  }
  if (query.span && query.span.fromSec > endSec + 60) {
    return {
      facts: [{kind: 'outOfGame', timeSec: query.span.fromSec, endSec}],
      isUnknown: true,
    };
  }
  if (unused.length > 0) {
    return null;
  }
  const me = at(study.views, player);
  const party =
    query.who === 'hero'
      ? (query.heroes[0] ?? player)
      : query.who === 'me'
        ? player
        : query.who;
  const asking: Asking = {
    ...query,
    span: query.span && {
      fromSec: Math.min(query.span.fromSec, endSec),
      toSec: Math.min(query.span.toSec, endSec),
    },
    study,
    review,
    me,
    party,
    view: typeof party === 'number' ? at(study.views, party) : me,
    isMine: party === player,
    enemies: query.heroes.filter(hero => sideOf(hero) !== me.side),
    has: (...anyOf) => mentions(query, ...anyOf),
  };
  return withRecaps(asking, answer(asking));
}
