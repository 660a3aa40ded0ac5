import {caseFor, inventoryOf, reviewOf, studyMatch} from '@gma/analysis';
import {sampleMatch} from '@gma/sample-matches';
import {sayReview} from '@gma/wording';
import {expect, test} from 'vitest';
import {answerQuestion} from '..';

const GHOST_SCEPTER = 37;
const match = sampleMatch(99_000_416_080);
const gameOf = (study, player) => ({
  study,
  player,
  review: sayReview(reviewOf(study, player, [])),
});
const scoreboard = gameOf(studyMatch({...match, timeline: null}), 0);
const ask = (game, question) => answerQuestion(game, question, null).text;

test('a scoreboard gives the level at the end', () => {
  const text = ask(scoreboard, 'what lvl did i end');
  expect(text).toContain(String(match.players[0].level));
  expect(text).not.toContain('replay');
});

test.each(['how many towers did we take', 'did we get megas'])(
  'with a scoreboard, "%s" is said to be unread, not missing',
  question => {
    expect(ask(scoreboard, question)).toContain('I read towers and barracks');
  },
);

test('a bought item that answers the enemy gets no "no" for being rare', () => {
  const study = studyMatch({
    ...match,
    timeline: null,
    players: match.players.map(line => ({...line, items: [GHOST_SCEPTER]})),
  });
  const helped = match.players
    .map((_, player) => player)
    .filter(
      player =>
        inventoryOf(study, player).has('ghost') &&
        caseFor(study, player, 'ghost', null)?.weight > 0,
    );
  expect(helped).not.toEqual([]);
  for (const player of helped) {
    expect(ask(gameOf(study, player), 'was ghost good here')).not.toMatch(
      /^No\./,
    );
  }
});
