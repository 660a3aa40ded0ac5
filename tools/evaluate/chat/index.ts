import {
  at,
  heroName,
  reviewOf,
  studyMatch,
  wasContested,
  type Match,
} from '@gma/analysis';
import {answerQuestion, type ChatGame, type CoachAnswer} from '@gma/chat';
import {sayReview, type ChatFact} from '@gma/wording';
import type {RealMatch} from '../../data/realMatches';
import {FACT_RULES} from './factRules';
import {QUESTIONS} from './questions';

const GAMES_A_GROUP = 40;
const FAULTS_SHOWN = 10;

export function gameOf(match: Match, player: number): ChatGame {
  const study = studyMatch(match);
  return {study, player, review: sayReview(reviewOf(study, player, []))};
}

/** The answer to the last question of a conversation. */
export function converse(game: ChatGame, conversation: string): CoachAnswer {
  const nameAt = (step: number): string =>
    heroName(at(game.study.match.players, (game.player + step) % 10).heroId);
  const [first = '', ...later] = conversation
    .replaceAll('{enemy}', nameAt(5))
    .replaceAll('{ally}', nameAt(game.player % 5 === 4 ? 9 : 1))
    .split(' | ');
  return later.reduce(
    (last, question) => answerQuestion(game, question, last.subject),
    answerQuestion(game, first, null),
  );
}

/** What is wrong with the answers in one game. `checked` gains the kind of each fact that a rule could check. */
export function faultsIn(game: ChatGame, checked: Set<string>): string[] {
  const {match} = game.study;
  return Object.entries(QUESTIONS).flatMap(([conversation, expected]) => {
    const {parts} = converse(game, conversation);
    const read = parts
      .map(({query}) =>
        [query.topic, query.want, query.claim].filter(Boolean).join(' '),
      )
      .join(', ');
    const untrue = parts
      .flatMap(({facts}) => facts)
      .filter(fact => {
        const rule = FACT_RULES[fact.kind] as
          ((of: ChatFact, match: Match, asker: number) => boolean) | undefined;
        return (
          rule && checked.add(fact.kind) && !rule(fact, match, game.player)
        );
      });
    return [
      ...(read === expected ? [] : [`read as "${read}"`]),
      ...untrue.map(({kind}) => `untrue ${kind}`),
    ].map(
      fault => `${match.id}:${game.review.slot} "${conversation}": ${fault}`,
    );
  });
}

/** A guard against regressions, not a measure of the coach: the engine was built on these questions. */
export function evaluateChat(real: RealMatch[]): boolean {
  const played = real
    .map(({match}) => match)
    .filter(
      match =>
        wasContested(match) && match.players.every(({heroId}) => heroId > 0),
    )
    .sort((a, b) => b.id - a.id);
  const games = [true, false]
    .flatMap(hasReplay =>
      played
        .filter(({timeline}) => (timeline !== null) === hasReplay)
        .slice(0, GAMES_A_GROUP),
    )
    .map((match, index) => gameOf(match, index % 10));
  const checked = new Set<string>();
  const faults = games.flatMap(game => faultsIn(game, checked));
  const unchecked = Object.keys(FACT_RULES).filter(kind => !checked.has(kind));
  console.log(
    `${Object.keys(QUESTIONS).length} conversations in each of ${games.length} games: ${faults.length} faults.`,
  );
  faults.slice(0, FAULTS_SHOWN).forEach(fault => console.log(fault));
  if (unchecked.length > 0) {
    console.log(`Nothing to check for: ${unchecked.join(', ')}`);
  }
  return faults.length === 0 && unchecked.length === 0;
}
