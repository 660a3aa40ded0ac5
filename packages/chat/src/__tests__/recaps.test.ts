import {recordingsOf, reviewOf, studyMatch, withRecording} from '@gma/analysis';
import {sampleMatch, samplePosts} from '@gma/sample-matches';
import {sayReview} from '@gma/wording';
import {expect, test} from 'vitest';
import {answerQuestion} from '..';

const PLAYER = 9;
const match = sampleMatch(99_000_416_080);
const [recording] = recordingsOf(samplePosts(match, PLAYER));

function gameOf(played, recorded) {
  const study = withRecording(studyMatch(played), PLAYER, recorded);
  return {
    study,
    player: PLAYER,
    review: sayReview(reviewOf(study, PLAYER, [])),
  };
}
const full = gameOf(match, recording);
const scoreboard = gameOf({...match, timeline: null}, recording);
const unrecorded = gameOf(match, null);

test.each([
  ['with', full],
  ['without', scoreboard],
])('%s a replay, a death is told as its recap tells it', (_, game) => {
  for (const question of [
    'what happened on my second death',
    'why did I die at 10:30',
  ]) {
    const {text, answered} = answerQuestion(game, question, null);
    expect(text).toContain(game.review.recaps[1].text);
    expect(answered).toBe(true);
  }
});

test.each([
  ['where did I die', /^You died .*twice in their jungle/],
  ['did I have a tp when I died', /teleport scroll/],
  ['did I have mana at 10:30', /^At that death you never lacked the mana/],
  [
    'how was my map awareness',
    /enemies missing at \d of your 7 recorded deaths/,
  ],
  [
    'did I use blade fury enough',
    /with Blade Fury ready and the time to press it/,
  ],
])(
  '"%s" is answered from the recording, and only with one',
  (question, said) => {
    const {text, answered} = answerQuestion(full, question, null);
    expect(text).toMatch(said);
    expect(answered).toBe(true);
    expect(answerQuestion(unrecorded, question, null).text).not.toMatch(
      /your recording|recorded deaths|time to press/i,
    );
  },
);
