import {at, reviewOf, studyMatch} from '@gma/analysis';
import {answerQuestion, type CoachAnswer} from '@gma/chat';
import type {Result} from '@gma/contract';
import {sayReview} from '@gma/wording';
import type {RealMatch} from '../../data/realMatches';
import {castOf, filled, type Cast} from './cast';
import {OF_ANY_GAME} from './expectations';
import {QUESTIONS, type Expectation} from './questions';
import {OF_A_REPLAY} from './replayExpectations';
import {unsupportedIn} from './supportedNumbers';

const GAMES_A_GROUP = 12;
const TARGET = 0.9;

const isScoreboard = ({match, kind}: RealMatch): boolean =>
  kind === 'pub' && !match.timeline;

const GROUPS: [
  name: string,
  suits: (real: RealMatch) => boolean,
  results: Result[],
][] = [
  ['Losses with a replay', ({match}) => match.timeline !== null, ['loss']],
  ['Wins with a replay', ({match}) => match.timeline !== null, ['win']],
  [
    'Scoreboards',
    real => isScoreboard(real) && real.match.queue !== 'turbo',
    ['win', 'loss'],
  ],
  [
    'Turbo scoreboards',
    real => isScoreboard(real) && real.match.queue === 'turbo',
    ['win', 'loss'],
  ],
];

type Grade = 'right' | 'declined' | 'amiss';

/** One player from each of the newest matches that suit the questions, in varied positions. */
function castsIn(real: RealMatch[], results: Result[]): Cast[] {
  const casts: Cast[] = [];
  for (const {match} of real.toSorted((a, b) => b.match.id - a.match.id)) {
    const study = studyMatch(match);
    const position = [1, 2, 4, 5][
      Math.floor(casts.length / results.length) % 4
    ];
    const result = results[casts.length % results.length];
    const cast = match.players
      .map((_, player) =>
        castOf({study, player, review: sayReview(reviewOf(study, player, []))}),
      )
      .find(
        each =>
          each &&
          each.review.position === position &&
          each.review.result === result,
      );
    if (cast && casts.push(cast) === GAMES_A_GROUP) {
      break;
    }
  }
  return casts;
}

function gradeOf(
  topic: Expectation,
  cast: Cast,
  {text, answered}: CoachAnswer,
): Grade {
  if (topic === 'declined') {
    return answered ? 'amiss' : 'right';
  }
  const facts = isOfAnyGame(topic)
    ? OF_ANY_GAME[topic](cast)
    : cast.logs && OF_A_REPLAY[topic]({...cast, ...cast.logs});
  const isRight = facts
    ? answered &&
      facts.every(fact =>
        typeof fact === 'string' ? text.includes(fact) : fact.test(text),
      )
    : text.includes('only a scoreboard');
  return isRight ? 'right' : answered ? 'amiss' : 'declined';
}

function isOfAnyGame(topic: Expectation): topic is keyof typeof OF_ANY_GAME {
  return topic in OF_ANY_GAME;
}

function lastReply(cast: Cast, [first = '', ...later]: string[]): CoachAnswer {
  return later.reduce(
    (reply, question) => answerQuestion(cast, question, reply.subject),
    answerQuestion(cast, first, null),
  );
}

export function evaluateChat(real: RealMatch[]): boolean {
  const rows = GROUPS.flatMap(([group, suits, results]) =>
    castsIn(real.filter(suits), results).flatMap(cast => {
      const unsupported = unsupportedIn(cast);
      return QUESTIONS.map(([topic, ...conversation]) => {
        const questions = conversation.map(question => filled(question, cast));
        const reply = lastReply(cast, questions);
        return {
          group,
          asked: conversation.join(' / '),
          example: `${cast.match.id}, ${reply.topic}: ${reply.text}`,
          grade: gradeOf(topic, cast, reply),
          numbers: unsupported(reply.text, questions.join(' ')),
        };
      });
    }),
  );
  const misses = rows.filter(({grade}) => grade !== 'right');
  for (const asked of new Set(misses.map(row => row.asked))) {
    const own = misses.filter(row => row.asked === asked);
    console.log(
      `Missed in ${own.length} games: "${asked}" (${at(own, 0).example.slice(0, 130)})`,
    );
  }
  const unsupported = rows.filter(({numbers}) => numbers.length > 0);
  for (const {numbers, example} of unsupported) {
    console.log(`Unsupported ${numbers.join(' ')} in ${example}`);
  }
  for (const name of [...GROUPS.map(([group]) => group), 'All']) {
    const own = rows.filter(({group}) => name === 'All' || group === name);
    const share = (grade: Grade): string =>
      `${((100 * own.filter(row => row.grade === grade).length) / own.length).toFixed(1)}%`;
    console.log(
      `${name}, ${own.length / QUESTIONS.length} games: ${share('right')} right, ${share('declined')} declined in error, ${share('amiss')} answered amiss.`,
    );
  }
  console.log(
    `${QUESTIONS.length} model-written questions; ${unsupported.length} answers with unsupported numbers.`,
  );
  return (
    misses.length <= (1 - TARGET) * rows.length && unsupported.length === 0
  );
}
