import {HEROES, heroName, reviewOf, studyMatch} from '@gma/analysis';
import {sampleHistory, sampleMatch} from '@gma/sample-matches';
import {sayReview} from '@gma/wording';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {answerQuestion, startersOf} from '..';
import {TERMS} from '../vocabulary';

const matches = sampleHistory(1001, Date.UTC(2026, 2, 11) / 1000)
  .slice(0, 5)
  .map(({matchId}) => sampleMatch(matchId));
const gameOf = (match, player) => {
  const study = studyMatch(match);
  return {study, player, review: sayReview(reviewOf(study, player, []))};
};
const games = matches.flatMap(match =>
  [0, 4, 7].map(player => gameOf(match, player)),
);
const game = games.find(
  ({review}) => review.result === 'loss' && review.mistakes.length > 1,
);
const {players} = game.study.match;
const scoreboard = gameOf({...game.study.match, timeline: null}, game.player);
const enemy = (game.player + 5) % 10;
const enemyName = heroName(players[enemy].heroId);

const ask = (...questions) =>
  questions.reduce(
    (last, text) => answerQuestion(game, text, last?.subject ?? null),
    null,
  );
const queryOf = (...questions) => ask(...questions).parts[0].query;

test('a yes-or-no question is answered first, and its opposite gets the other answer', () => {
  const more = players[game.player].gpm > players[enemy].gpm;
  expect(ask(`did i have more gpm than ${enemyName}`).text).toMatch(
    more ? /^Yes\./ : /^No\./,
  );
  expect(ask(`did i have less gpm than ${enemyName}`).text).toMatch(
    more ? /^No\./ : /^Yes\./,
  );
  expect(ask('did we win').text).toMatch(/^No\. You lost/);
});

test('first blood is given by the one who dies, in any spelling', () => {
  const {player} = game.study.views[0].replay.deaths.find(
    ({killer}) => killer !== null,
  );
  const verdictFor = asker =>
    answerQuestion(gameOf(game.study.match, asker), 'did i give fb', null)
      .parts[0].verdict;
  expect([verdictFor(player), verdictFor((player + 1) % 10)]).toEqual([
    'yes',
    'no',
  ]);
});

test('a negated judgement gets its facts without a yes or a no', () => {
  expect(ask('was my farm not good').parts[0].verdict).toBeNull();
});

test('a negation turns a ranking round', () => {
  const [{rows}] = ask("who didn't die much").parts[0].facts;
  expect(rows[0].value).toBe(Math.min(...players.map(line => line.deaths)));
});

test('typos are corrected, but a real word is not made into another', () => {
  expect(queryOf('how was my farmign')).toMatchObject({measure: 'gpm'});
  expect(ask('how was my firm').answered).toBe(false);
});

test('a part of the question that would go unused brings readings, each of which can be answered', () => {
  const {answered, subject} = ask(`what did i do well against ${enemyName}`);
  expect(answered).toBe(false);
  expect(subject.followUps).toHaveLength(3);
  expect(subject.followUps.map(reading => ask(reading).answered)).toEqual([
    true,
    true,
    true,
  ]);
});

test('a follow-up keeps what it does not change, and never repeats the answer', () => {
  expect(queryOf('my cs at 10', `and ${enemyName}?`)).toMatchObject({
    measure: 'lastHits',
    heroes: [enemy],
    span: {toSec: 600},
  });
  for (const first of [
    'why did we lose',
    'should i have gone bkb',
    'what should i work on',
  ]) {
    expect(ask(first, 'why').text).not.toBe(ask(first).text);
  }
});

test('a subject stored by 0.2.0 can be followed up', () => {
  const stored = {
    cues: ['how', 'self', 'lastHits'],
    players: [],
    items: [],
    span: {fromSec: 600, toSec: 600},
    place: null,
    wording: 'how was my cs',
    mentioned: {},
  };
  expect(
    answerQuestion(game, `and ${enemyName}?`, stored).parts[0].query,
  ).toMatchObject({measure: 'lastHits', heroes: [enemy], span: stored.span});
});

test('what the match cannot show is declined, and says why', () => {
  const absent = HEROES.find(
    ({id, name}) =>
      name.includes(' ') && players.every(line => line.heroId !== id),
  );
  for (const [reply, reason] of [
    [ask('what is the capital of France?'), 'only talk about this game'],
    [ask('my denies', 'what is the weather'), 'only talk about this game'],
    [ask('did i have enough mana'), 'does not show mana'],
    [ask(`how did ${absent.name} do`), 'was not in this game'],
    [ask('what happened at 150 min'), 'The game ended'],
    [answerQuestion(scoreboard, 'who killed me most', null), 'no replay'],
  ]) {
    expect(reply).toMatchObject({
      answered: false,
      text: expect.stringContaining(reason),
    });
  }
});

test('every starter, and each follow-up that it offers, is answered', () => {
  for (const each of [...games, scoreboard]) {
    for (const starter of startersOf(each.review)) {
      const {answered, subject} = answerQuestion(each, starter, null);
      expect([starter, answered, subject.followUps.length]).toEqual([
        starter,
        true,
        2,
      ]);
      for (const next of subject.followUps) {
        expect([
          starter,
          next,
          answerQuestion(each, next, subject).answered,
        ]).toEqual([starter, next, true]);
      }
    }
  }
});

test('any conversation in its own vocabulary gets whole sentences', () => {
  const phrase = fc.oneof(
    fc.constantFrom(
      ...Object.values(TERMS).map(phrases => phrases.split(', ')[0]),
    ),
    fc.constantFrom(
      'why',
      'did i',
      'should i',
      'how do i',
      'who',
      'if i',
      'bkb',
      'blink',
      'at 12',
      'after 20 min',
      'their carry',
      'my support',
      'first',
      'ravage',
      enemyName,
    ),
  );
  const question = fc
    .array(phrase, {minLength: 1, maxLength: 5})
    .map(words => words.join(' '));
  fc.assert(
    fc.property(
      fc.constantFrom(game, scoreboard, games[2]),
      fc.array(fc.oneof(question, question, question, fc.string()), {
        maxLength: 3,
      }),
      (each, texts) => {
        let subject = null;
        for (const text of texts) {
          const reply = answerQuestion(
            each,
            text,
            JSON.parse(JSON.stringify(subject)),
          );
          expect(reply.text).toMatch(/^[A-Z\d].*[.?]$/s);
          expect(reply.text).not.toMatch(
            /undefined|NaN|Infinity|\[object| \.|  /,
          );
          subject = reply.subject;
        }
      },
    ),
    {seed: 19, numRuns: Number(process.env.GMA_RUNS ?? 250)},
  );
});
