import {
  samplePayload,
  sampleHistory,
  SAMPLE_PLAYERS,
} from '@gma/sample-matches';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {readMatch, reviewOf, studyMatch, summaryOf} from '../..';
import {
  HAS_REAL_DATA,
  loadRealMatches,
} from '../../../../../tools/data/realMatches';
import {faultsOf} from '../../../../../tools/evaluate/review/faults';
import {CARRY, HARD, script} from './script';

const allFaults = match => {
  const study = studyMatch(match);
  return match.players.flatMap((line, player) =>
    line.heroId === 0
      ? []
      : faultsOf(reviewOf(study, player, []), match).map(
          fault => `${match.id}/${line.slot}: not true that it ${fault}`,
        ),
  );
};

describe('the habit', () => {
  const caught = () =>
    script()
      .kill(900, CARRY)
      .kill(1200, CARRY)
      .kill(1500, CARRY)
      .kill(1800, CARRY);

  test('gives its evidence and a drill with a number', () => {
    const {habitKind, habitPlan} = caught().review(CARRY);
    expect(habitKind).toBe('caught_alone');
    expect(habitPlan.evidence).toContain(
      '4 times, at 15:00, 20:00, 25:00 and 30:00',
    );
    expect(habitPlan.target).toBe('Pick-offs: at most 2.');
  });

  test('counts the recent games that showed it', () => {
    const [bad, good] = [caught(), script()].map(game =>
      summaryOf(game.study(), CARRY),
    );
    expect(
      caught().review(CARRY, [bad, good, bad, good]).habitPlan.recurrence,
    ).toBe('Third time in your last 5 games.');
  });

  test('is last-hitting for a carry without last hits, and never for a support', () => {
    const game = script();
    [CARRY, HARD].forEach(
      player =>
        (game.players[player].lh_t = game.players[player].lh_t.map(
          (hits, minute) => (minute <= 10 ? Math.round(hits / 4) : hits),
        )),
    );
    expect(game.review(CARRY).habitKind).toBe('lane_last_hits');
    expect(game.review(HARD).habit).not.toMatch(/last.hit/i);
  });
});

test("a support's wards and healing are praised", () => {
  const game = script();
  Object.assign(game.players[HARD], {
    hero_healing: 12_000,
    obs_log: Array.from({length: 20}, (_, index) => ({time: index * 110})),
  });
  expect(game.review(HARD).strengths.map(strength => strength.kind)).toEqual(
    expect.arrayContaining(['observers', 'healing']),
  );
});

test('reviews of simulated games keep every rule, however the game is cut, scored or stripped', () => {
  const ids = sampleHistory(SAMPLE_PLAYERS[0].accountId, 1_800_000_000).map(
    game => game.matchId,
  );
  const changes = fc.record({
    id: fc.constantFrom(...ids),
    share: fc.double({min: 0.02, max: 1, noNaN: true}),
    winner: fc.constantFrom(true, false, null),
    stripped: fc.boolean(),
    leaver: fc.integer({min: 0, max: 40}),
  });
  fc.assert(
    fc.property(changes, ({id, share, winner, stripped, leaver}) => {
      const payload = samplePayload(id);
      Object.assign(payload, {
        duration: Math.ceil(payload.duration * share),
        radiant_win: winner,
      });
      payload.players.forEach((player, index) => {
        player.leaver_status = index === leaver ? 2 : 0;
        if (stripped) {
          Object.assign(player, {
            kills_log: null,
            deaths_log: null,
            purchase_log: null,
          });
        }
      });
      expect(allFaults(readMatch(payload))).toEqual([]);
    }),
    {seed: 3, numRuns: 120},
  );
});

test.skipIf(!HAS_REAL_DATA)(
  'reviews of real matches keep every rule (needs the real matches)',
  () => {
    // `npm run evaluate review` checks every match.
    const some = loadRealMatches('matches', 'unparsed').filter(
      (_, index) => index % 4 === 0,
    );
    expect(some.flatMap(({match}) => allFaults(match))).toEqual([]);
  },
);
