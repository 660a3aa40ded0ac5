import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  holds,
  METRICS,
  readMatch,
  reviewOf,
  studyMatch,
  summaryOf,
} from '../..';
import {changed, readChanged} from './support';

const SAMPLES = ['gold_t', 'xp_t', 'lh_t', 'dn_t'];
const LOGS = [
  'kills_log',
  'deaths_log',
  'purchase_log',
  'buyback_log',
  'obs_log',
  'sen_log',
];
const REPLAY = [...SAMPLES, ...LOGS, 'ability_uses', 'lane', 'lane_pos'];

/** Gives each player the fields of the player that `from` names. */
const moved =
  (fields, from) =>
  ({players}) => {
    const original = structuredClone(players);
    players.forEach((player, index) => {
      for (const field of fields) {
        player[field] = original[from(index)][field];
      }
    });
  };
const swapping = (a, b) => index => (index === a ? b : index === b ? a : index);
const twoPlayers = fc.uniqueArray(fc.integer({min: 0, max: 9}), {
  minLength: 2,
  maxLength: 2,
});
const SET_ASIDE = {timeline: null, replayFault: 'playersMixedUp'};

describe('replay data under the wrong players is set aside', () => {
  it.each([
    ['all of it', REPLAY],
    ['the samples alone', SAMPLES],
    ['the spells alone', ['ability_uses']],
  ])('when any two have swapped %s', (_, fields) => {
    fc.assert(
      fc.property(twoPlayers, ([a, b]) => {
        expect(readChanged(moved(fields, swapping(a, b)))).toMatchObject(
          SET_ASIDE,
        );
      }),
      {seed: 3, numRuns: 12},
    );
  });

  it("when one player's samples are a copy of another's", () => {
    fc.assert(
      fc.property(twoPlayers, ([a, b]) => {
        const copy = moved(SAMPLES, index => (index === a ? b : index));
        expect(readChanged(copy)).toMatchObject(SET_ASIDE);
      }),
      {seed: 4, numRuns: 12},
    );
  });

  it.each([
    [
      'one team is shifted',
      REPLAY,
      index => (index < 5 ? (index + 1) % 5 : index),
    ],
    ['the teams are swapped', REPLAY, index => (index + 5) % 10],
    ['only the purchases are', ['purchase_log'], index => (index + 1) % 10],
  ])('when %s', (_, fields, from) => {
    expect(readChanged(moved(fields, from))).toMatchObject(SET_ASIDE);
  });

  it('and the review says why', () => {
    const study = studyMatch(readChanged(moved(REPLAY, swapping(0, 5))));
    expect(reviewOf(study, 0, [])).toMatchObject({
      depth: 'scoreboard',
      caveats: [{kind: 'bad_replay', fault: 'playersMixedUp'}],
    });
  });
});

describe('one player missing from the replay', () => {
  it.each([
    ['absent', () => undefined],
    ['empty', () => []],
    ['all zeros', totals => totals.map(() => 0)],
  ])('sets it aside where their samples are %s', (_, damage) => {
    const match = readChanged(({players}) =>
      SAMPLES.forEach(field => (players[3][field] = damage(players[3][field]))),
    );
    expect(match).toMatchObject({timeline: null, replayFault: 'playerMissing'});
  });

  it.each([undefined, []])('withholds the logs where theirs are %j', log => {
    const {timeline} = readChanged(({players}) => {
      players.forEach(player => delete player.deaths_log);
      const [killer] = players.toSorted((a, b) => b.kills - a.kills);
      Object.assign(killer, {kills_log: log, purchase_log: log});
    });
    expect([holds(timeline, 'kills'), holds(timeline, 'purchases')]).toEqual([
      false,
      false,
    ]);
    expect(holds(timeline, 'fights')).toBe(true);
  });
});

describe.each([
  ['samples and logs', [...SAMPLES, ...LOGS]],
  ['samples', SAMPLES],
  ['logs', LOGS],
])('a replay whose %s stop at 15:00', (_, fields) => {
  const match = readMatch(
    changed(({players}) => {
      for (const player of players) {
        for (const field of fields) {
          player[field] = SAMPLES.includes(field)
            ? player[field].slice(0, 16)
            : player[field].filter(({time}) => time <= 900);
        }
      }
    }),
  );
  const {timeline} = match;

  it('covers only its first part', () => {
    expect(timeline.cutOffAtSec).toBeGreaterThan(720);
    expect(timeline.cutOffAtSec).toBeLessThan(960);
    const times = [
      ...timeline.deaths,
      ...timeline.buildings,
      ...timeline.wards,
    ].map(event => event.timeSec);
    expect(Math.max(...times, ...timeline.sampleTimes)).toBeLessThanOrEqual(
      timeline.cutOffAtSec,
    );
    expect(holds(timeline, 'damage')).toBe(false);
  });

  it('gives no chart, ward count or replay habit beyond it', () => {
    const study = studyMatch(match);
    const review = reviewOf(study, 0, []);
    expect(review.winProbability.at(-1).timeSec).toBe(timeline.cutOffAtSec);
    expect(review.caveats).toContainEqual({
      kind: 'replay_stops_early',
      timeSec: timeline.cutOffAtSec,
    });
    expect(METRICS.observers.measure(match, 4)).toBeNull();
    expect(summaryOf(study, 0).habits).not.toHaveProperty('missing_fights');
  });
});
