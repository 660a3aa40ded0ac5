import {at, viewpointOf} from '@gma/analysis';
import {
  isChoice,
  sayChatAnswer,
  sayReadings,
  saySuggestion,
  type AnswerFacts,
  type ChatFact,
  type Note,
  type Suggestion,
} from '@gma/wording';
import {evaluate, type ChatGame, type Evaluation} from './evaluating';
import {mentions, type Context, type Query} from './query';
import {questionsIn, type Question} from './reading/message';
import type {Slots} from './reading/slots';
import {subjectsOf} from './reading/topics';
import {contextOf, type StoredSubject, type Subject} from './subject';
import {followUpsTo, readingsOf} from './suggestions';

export interface CoachAnswer {
  text: string;
  /** False when the coach declines, or offers readings. */
  answered: boolean;
  /** How each question was understood, and the facts behind `text`. */
  parts: Part[];
  /** To pass with the next question. */
  subject: Subject;
}

export type Part = Evaluation & {query: Query};

const ADVICE: ChatFact['kind'][] = [
  'finding',
  'heroLines',
  'itemAnswer',
  'itemCase',
  'defences',
  'note',
];
const MOST_QUESTIONS = 3;
const FOLLOW_UPS = 2;
/** Half of a stored message, which leaves a model room to reword it. */
const LONGEST_ANSWER = 2000;

/** Answers each question of a message in turn. */
export function answerQuestion(
  game: ChatGame,
  message: string,
  previous: StoredSubject | null,
): CoachAnswer {
  const me = at(game.study.views, game.player);
  const say = (facts: AnswerFacts): string =>
    sayChatAnswer(facts, {you: viewpointOf(me), review: game.review});
  const before = contextOf(previous, me);
  const asked = previous && 'asked' in previous ? previous.asked : '';
  const questions = questionsIn(message, me);
  const {slots} = at(questions, 0);
  const decline = (
    reason: Note | null,
    readings: Suggestion[] = readingsOf(slots, game),
  ): CoachAnswer => ({
    text: reason
      ? say({verdict: null, facts: [{kind: 'note', note: reason}]})
      : sayReadings(readings),
    answered: false,
    parts: [],
    subject: {context: before, asked, followUps: readings.map(saySuggestion)},
  });
  const parts: Part[] = [];
  let context = before;
  for (const question of questions.slice(0, MOST_QUESTIONS + 1)) {
    const isAgain = parts.length === 0 && message === asked;
    for (const part of partsFor(question, context, isAgain, game) ?? []) {
      parts.push(part);
      context = {query: part.query, focus: part.focus};
    }
  }
  const told = withoutRepeats(parts);
  const last = told.at(-1);
  if (!last) {
    return parts.length > 0 && before
      ? decline(
          'nothingMore',
          followUpsTo(before.query, before.focus, game).slice(0, FOLLOW_UPS),
        )
      : decline(reasonFor(slots));
  }
  const text = told.map(say).join('\n\n');
  if (text === '') {
    return decline(null);
  }
  if (text.length > LONGEST_ANSWER || told.length > MOST_QUESTIONS) {
    return decline('tooMuch');
  }
  return {
    text,
    answered: told.some(({isUnknown}) => !isUnknown),
    parts: told,
    subject: {
      context,
      asked: message,
      followUps: followUpsTo(last.query, last.focus, game)
        .map(saySuggestion)
        .filter(next => next !== message)
        .slice(0, FOLLOW_UPS),
    },
  };
}

/** Null where readings are offered. */
function reasonFor(slots: Slots): Note | null {
  const isOfGame =
    subjectsOf(slots).length > 0 ||
    slots.heroes.length > 0 ||
    slots.span !== null;
  if (!isOfGame && mentions(slots, 'thanks', 'greeting')) {
    return mentions(slots, 'thanks') ? 'thanks' : 'greeting';
  }
  return !isOfGame && slots.unknownWords > 0 && !mentions(slots, 'me', 'us')
    ? 'offTopic'
    : null;
}

function partsFor(
  question: Question,
  context: Context | null,
  isAgain: boolean,
  game: ChatGame,
): Part[] | null {
  const parts = question.queries(context).flatMap(query => {
    const found = evaluate(query, game);
    return found ? {...found, query} : [];
  });
  const [first, second] = parts;
  if (first && second) {
    return mentions(question.slots, 'or', 'advice')
      ? withChoice(first, second, question.slots)
      : parts;
  }
  return first && context && !isAgain ? [beyond(first, context, game)] : parts;
}

/** A choice between two subjects gets its verdict first. */
function withChoice(first: Part, second: Part, {want}: Slots): Part[] {
  const verdict = want === 'advice' ? 'should' : 'fault';
  const options = [first, second].flatMap(({query, truths}) => {
    const name = query.topic === 'figure' ? (query.measure ?? '') : query.topic;
    const holds = truths[verdict];
    return isChoice(name) && holds !== undefined ? {name, holds} : [];
  });
  return options.length < 2
    ? [first, second]
    : [
        {...first, facts: [{kind: 'choice', verdict, options}, ...first.facts]},
        second,
      ];
}

/** An answer that would only repeat the last one goes on to the reasons, or to what to do. It has no facts if nothing is left. */
function beyond(part: Part, context: Context, game: ChatGame): Part {
  const last = evaluate(context.query, game);
  const said = new Set(last?.facts.map(fact => JSON.stringify(fact)));
  const isNew = (fact: unknown): boolean => !said.has(JSON.stringify(fact));
  if (
    part.facts.some(isNew) ||
    part.isUnknown ||
    (part.query.want === 'who' && context.query.want !== 'who')
  ) {
    // What to do about something just told needs no second telling of it.
    const advice = part.facts.filter(
      fact =>
        isNew(fact) || ADVICE.includes(fact.kind) || fact.kind === 'mistake',
    );
    return part.query.want === 'advice' &&
      part.verdict === null &&
      advice.length > 0
      ? {...part, facts: advice}
      : part;
  }
  if (
    part.query.topic !== context.query.topic &&
    part.facts.length < said.size
  ) {
    return part;
  }
  if (
    part.verdict !== null ||
    part.query.rank !== context.query.rank ||
    (!['why', 'advice'].includes(part.query.want) &&
      part.facts.length < said.size)
  ) {
    const reasons =
      part.query.claim === 'possible'
        ? part.facts.filter(({kind}) => ADVICE.includes(kind))
        : [];
    return {
      ...part,
      facts: [
        ...part.facts.slice(0, 1),
        ...reasons,
        ...part.facts.slice(1),
      ].slice(0, 2),
    };
  }
  const {query} = part;
  const deeper: Query[] = [
    ...(query.want !== 'fact' && query.want !== 'why'
      ? []
      : (['why', 'advice'] as const).map(want => ({
          ...query,
          claim: null,
          want,
        }))),
    ...(['habit', 'mistakes', 'result', 'blame'].includes(query.topic)
      ? [{...query, topic: 'habit' as const, terms: ['next' as const]}]
      : []),
  ];
  const [further] = deeper.flatMap(each => {
    const found = evaluate(each, game);
    return found?.facts.some(isNew)
      ? {
          ...found,
          query: each,
          facts: found.facts.filter(isNew),
        }
      : [];
  });
  // With nothing new, the part of it that was asked for now is still an answer.
  const asked = part.facts
    .filter(({kind}) => ADVICE.includes(kind) === (query.want === 'advice'))
    .slice(0, Math.min(2, said.size - 1));
  return further ?? {...part, facts: asked};
}

function withoutRepeats(parts: Part[]): Part[] {
  const said = new Set<string>();
  return parts
    .map(part => ({
      ...part,
      facts: part.facts.filter(
        fact => said.size < said.add(JSON.stringify(fact)).size,
      ),
    }))
    .filter(({facts}) => facts.length > 0);
}
