import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  confirmedDeaths,
  itemByKey,
  readMatch,
  resultOf,
  UnusableMatchError,
} from '../..';
import {changed, readChanged} from './support';

const clean = readChanged();

describe('the shapes that a match comes in', () => {
  it.each([
    ['under result', match => ({result: match})],
    ['under result.matches', match => ({result: {matches: [match]}})],
    ['alone in a list', match => [match]],
    [
      'with players out of order',
      match => ({...match, players: match.players.toReversed()}),
    ],
  ])('reads the same %s', (_, wrap) => {
    expect(readMatch(wrap(changed()))).toEqual(clean);
  });

  it("reads Steam's skill objects", () => {
    const match = readChanged(({players: [player]}) => {
      player.ability_upgrades_arr = null;
      player.ability_upgrades = [{ability: 5003, time: 90, level: 1}];
    });
    expect(match.players[0].skills).toEqual([5003]);
  });

  it.each([
    [23, 0, 'turbo'],
    [22, 7, 'ranked'],
    [22, 0, 'unranked'],
    [2, 1, 'other'],
    [18, 0, 'other'],
  ])('calls mode %i in lobby %i %s', (game_mode, lobby_type, queue) => {
    expect(readMatch({...changed(), game_mode, lobby_type}).queue).toBe(queue);
  });
});

describe('a match that cannot be used', () => {
  it.each([
    ['not a Dota 2 match', () => null],
    ['not a Dota 2 match', () => ({name: 'package'})],
    ['not a Dota 2 match', () => ({result: {error: 'Match ID not found'}})],
    ['holds 2 matches', match => [match, match]],
    ['9 players', match => ({...match, players: match.players.slice(1)})],
    [
      'five Radiant',
      match => ({...match, players: match.players.with(0, match.players[1])}),
    ],
    ['never started', match => ({...match, duration: 0})],
    ['bad duration', match => ({...match, duration: 1e9})],
    ['bad start_time', match => ({...match, start_time: 'today'})],
    [
      'no scoreboard',
      match => ({
        ...match,
        players: match.players.map(({kills, ...rest}) => rest),
      }),
    ],
  ])('says why: %s', (cause, spoil) => {
    const read = () => readMatch(spoil(changed()));
    expect(read).toThrow(UnusableMatchError);
    expect(read).toThrow(cause);
  });
});

describe('the scoreboard', () => {
  const first = fields =>
    readChanged(({players}) => Object.assign(players[0], fields)).players[0];

  it('gives an unscored game no result, not a loss', () => {
    const match = readMatch({...changed(), radiant_win: null});
    expect([match.winner, resultOf(match, 0), resultOf(match, 5)]).toEqual([
      null,
      null,
      null,
    ]);
  });

  it.each([undefined, null, 0, 4294967295])('hides account %s', account_id => {
    expect(first({account_id}).accountId).toBeNull();
  });

  it.each([
    [undefined, false],
    [1, false],
    [2, true],
    [4, true],
  ])(
    'takes leaver_status %s for an abandon: %s',
    (leaver_status, abandoned) => {
      expect(first({leaver_status}).abandoned).toBe(abandoned);
    },
  );

  it('keeps a player who left before picking', () => {
    expect(first({hero_id: 0, kills: null})).toMatchObject({
      heroId: 0,
      abandoned: true,
    });
  });

  it('leaves unknown figures unknown, and a real 0 a 0', () => {
    expect(
      first({
        net_worth: undefined,
        hero_damage: null,
        tower_damage: 0,
        rank_tier: {error: 'x'},
        ability_upgrades_arr: null,
      }),
    ).toMatchObject({
      netWorth: null,
      heroDamage: null,
      towerDamage: 0,
      bracket: null,
      skills: [],
    });
  });

  it("counts the Spirit Bear's items and a consumed Shard", () => {
    expect(
      first({additional_units: [{item_0: 137}], aghanims_shard: 1}).items,
    ).toEqual(expect.arrayContaining([137, itemByKey('aghanims_shard').id]));
  });
});

it('reads any damaged match into plain JSON, or refuses it with a reason', () => {
  const values = [
    undefined,
    null,
    0,
    -1,
    0.5,
    131,
    2 ** 31,
    1e308,
    '',
    'constructor',
    true,
    [],
    [null],
    {},
  ];
  const damage = fc.record({
    path: fc.array(fc.nat(), {minLength: 1, maxLength: 5, size: 'max'}),
    within: fc.constantFrom(
      null,
      'players',
      'players',
      'objectives',
      'teamfights',
    ),
    value: fc.constantFrom(...values),
  });
  let read = 0;
  fc.assert(
    fc.property(fc.array(damage, {minLength: 1, maxLength: 3}), damages => {
      const payload = changed(match =>
        damages.forEach(each => inflict(match, each)),
      );
      try {
        const match = readMatch(payload);
        const stored = JSON.stringify(match, (_, value) => {
          if (
            value === undefined ||
            (typeof value === 'number' && !Number.isFinite(value))
          ) {
            throw new Error(`${value} cannot be stored`);
          }
          return value;
        });
        expect(stored).toBeTypeOf('string');
        const deaths = match.timeline
          ? confirmedDeaths(match, match.timeline)
          : [];
        match.players.forEach((line, player) =>
          expect(
            deaths.filter(death => death.player === player).length,
          ).toBeLessThanOrEqual(line.deaths),
        );
        read++;
      } catch (error) {
        if (!(error instanceof UnusableMatchError)) {
          throw error;
        }
      }
    }),
    {seed: 7, numRuns: 600},
  );
  expect(read).toBeGreaterThan(50);
});

/** Walks down by the path's numbers, and replaces the value that it ends at. */
function inflict(payload, {path, within, value}) {
  let [parent, key] = [{payload}, 'payload'];
  if (within) {
    [parent, key] = [payload, within];
  }
  for (const step of path) {
    const keys =
      typeof parent[key] === 'object' ? Object.keys(parent[key] ?? {}) : [];
    if (keys.length > 0) {
      [parent, key] = [parent[key], keys[step % keys.length]];
    }
  }
  parent[key] = structuredClone(value);
}
