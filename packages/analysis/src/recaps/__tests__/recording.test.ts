import {
  Recording,
  RECORDING_LIMIT_BYTES,
  RECORDING_LIMITS,
} from '@gma/contract';
import {sampleMatch, samplePosts} from '@gma/sample-matches';
import {sayReview} from '@gma/wording';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  bytesOf,
  joinParts,
  recordingsOf,
  reviewOf,
  studyMatch,
  summaryOf,
  withinLimits,
  withRecording,
} from '../..';
import {
  at,
  dying,
  HERE,
  LICH,
  PUCK,
  PUDGE,
  reviewWith,
  SVEN,
  TIDE,
} from './feed';

const LIMITS = {...RECORDING_LIMITS, bytes: RECORDING_LIMIT_BYTES};
const match = sampleMatch(99_000_416_000);

test('a simulated game is recorded with each death of its match, and reaches no teammate', () => {
  const [recording] = recordingsOf(samplePosts(match, 0));
  const shared = studyMatch(match);
  const own = withRecording(shared, 0, Recording.parse(recording));
  expect(
    sayReview(reviewOf(own, 0, [])).recaps.map(({timeSec}) => timeSec),
  ).toEqual(shared.replay.deathsOf[0].map(({timeSec}) => timeSec));
  summaryOf(own, 0);
  const fresh = studyMatch(match);
  for (const player of [0, 1, 5]) {
    expect(reviewOf(shared, player, [])).toEqual(reviewOf(fresh, player, []));
    expect(summaryOf(shared, player)).toEqual(summaryOf(fresh, player));
  }
});

test('forty deaths fit the limit, each with its time and place', () => {
  const minimap = {
    allies: at(HERE, 25),
    enemies: at(HERE, SVEN, PUCK, TIDE, PUDGE, LICH),
  };
  const [whole] = recordingsOf(
    Array.from({length: 40}, (_, death) =>
      dying(
        left => ({minimap, deaths: death + Number(left <= 0)}),
        100 + 66 * death,
      ),
    ).flat(),
  );
  const sent = Recording.parse(withinLimits(whole, LIMITS));
  expect(bytesOf(whole)).toBeGreaterThan(RECORDING_LIMIT_BYTES);
  expect(Buffer.byteLength(JSON.stringify(sent))).toBeLessThanOrEqual(
    RECORDING_LIMIT_BYTES,
  );
  expect(sent.deaths).toHaveLength(40);
  expect(sent.deaths.at(-1)).toEqual(whole.deaths.at(-1));
  expect(joinParts(sent, sent)).toEqual(sent);
});

test('no chat, name or Steam ID is recorded', () => {
  const posts = dying().map(post => ({
    ...post,
    player: {...post.player, name: 'secret', steamid: '76561197960265729'},
    events: [{event_type: 'chat_message', message: 'secret'}],
  }));
  expect(JSON.stringify(recordingsOf(posts))).not.toMatch(/secret|7656/);
});

test('any posts give a valid recording and a review', () => {
  const change = fc.option(
    fc.record(
      {
        health: fc.integer({min: 0, max: 100}),
        deaths: fc.integer({min: 0, max: 2}),
        states: fc.subarray(['stunned', 'silenced', 'muted', 'immune']),
        items: fc.dictionary(
          fc.constantFrom('manta', 'constructor', 'cheese'),
          fc.nat(2),
        ),
        isPaused: fc.boolean(),
        minimap: fc.constant({allies: [], enemies: at(HERE, LICH)}),
      },
      {requiredKeys: []},
    ),
  );
  fc.assert(
    fc.property(fc.array(change, {minLength: 66, maxLength: 66}), changes => {
      const posts = dying(left => changes[left + 5]);
      Recording.parse(recordingsOf(posts)[0]);
      for (const {text, seconds} of reviewWith(posts).recaps) {
        expect(text).not.toMatch(/NaN|undefined|Infinity|-\d/);
        expect(seconds).toHaveLength(10);
      }
    }),
    {seed: 20, numRuns: 30},
  );
});
