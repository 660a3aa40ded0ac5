import {
  answerQuestion,
  reviewOf,
  studyMatch,
  type CoachAnswer,
} from '@gma/analysis';
import type {RealMatch} from '../../data/realMatches';
import {castOf, filled, type Cast} from './cast';
import {EXPECTATIONS} from './expectations';
import {QUESTIONS} from './questions';
import {unsupportedIn} from './supportedNumbers';

const GAMES = 20;
const TARGET = 0.9;

/** One player from each of the newest matches that suit the questions, in varied positions. */
function castsIn(real: RealMatch[]): Cast[] {
  const casts: Cast[] = [];
  for (const {match} of real.toSorted((a, b) => b.match.id - a.match.id)) {
    const study = studyMatch(match);
    const cast = match.players
      .map((_, player) =>
        castOf({study, player, review: reviewOf(study, player, [])}),
      )
      .find(each => each?.review.position === [1, 2, 4, 5][casts.length % 4]);
    if (cast && casts.push(cast) === GAMES) {
      break;
    }
  }
  return casts;
}

export function evaluateChat(real: RealMatch[]): boolean {
  const casts = castsIn(real).map(cast => ({
    cast,
    unsupported: unsupportedIn(cast),
  }));
  const totals = {right: 0, declined: 0, wrong: 0, unsupported: 0};
  for (const [topic, ...conversation] of QUESTIONS) {
    const misses: string[] = [];
    for (const {cast, unsupported} of casts) {
      const questions = conversation.map(question => filled(question, cast));
      let reply: CoachAnswer = {
        text: '',
        answered: false,
        topic: '',
        subject: null,
      };
      for (const question of questions) {
        reply = answerQuestion(cast, question, reply.subject);
      }
      const {text, answered} = reply;
      const facts = EXPECTATIONS[topic](cast);
      const isRight =
        facts === null
          ? !answered
          : answered &&
            facts.every(fact =>
              typeof fact === 'string' ? text.includes(fact) : fact.test(text),
            );
      totals[isRight ? 'right' : answered ? 'wrong' : 'declined']++;
      if (!isRight) {
        misses.push(`${cast.match.id}, ${reply.topic}: ${text.slice(0, 110)}`);
      }
      for (const number of unsupported(text, questions.join(' '))) {
        totals.unsupported++;
        console.log(`Unsupported ${number} in ${cast.match.id}: ${text}`);
      }
    }
    if (misses.length > 0) {
      console.log(
        `Missed in ${misses.length} games: "${conversation.join(' / ')}" (${misses[0]})`,
      );
    }
  }
  const asked = QUESTIONS.length * casts.length;
  const share = (count: number): string =>
    `${((100 * count) / asked).toFixed(1)}%`;
  console.log(
    `${QUESTIONS.length} model-written questions on ${casts.length} games: ${share(totals.right)} right, ${share(totals.declined)} declined in error, ${share(totals.wrong)} answered amiss; ${totals.unsupported} unsupported numbers.`,
  );
  return totals.right >= TARGET * asked && totals.unsupported === 0;
}
