import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  anyMatch,
  heroId,
  plainMatch,
  SEEDED,
} from '../../peers/__tests__/support';
import {studyMatch} from '../..';
import {lobbyFiguresOf, mediansOf, statsOf} from '..';

const LEGEND = 5;
const GAME = {
  hero: heroId('juggernaut'),
  position: 1,
  queue: 'ranked',
  durationSec: 2400,
  result: 'win',
  kills: 8,
  deaths: 6,
  assists: 11,
  gpm: 600,
  imp: 0,
};
const times = (count, change = {}) => Array(count).fill({...GAME, ...change});
const tones = games =>
  Object.fromEntries(
    Object.entries(statsOf(games, LEGEND).peers.comparisons).map(
      ([name, {tone}]) => [name, tone],
    ),
  );

test('KDA is the formula over the totals, not a mean of games', () => {
  const games = [
    {...GAME, kills: 10, deaths: 0, assists: 10},
    {...GAME, kills: 1, deaths: 10, assists: 4},
  ];
  expect(statsOf(games, LEGEND).kda).toBe(2.5);
  expect(statsOf(times(2, {deaths: 0}), LEGEND).kda).toBe(38);
});

test('each figure is judged in its own good direction', () => {
  expect(tones(times(25, {deaths: 1, gpm: 900, imp: 30}))).toEqual({
    winRate: 'good',
    imp: 'good',
    kda: 'good',
    gpm: 'good',
    deaths: 'good',
  });
  expect(
    tones(times(25, {deaths: 14, gpm: 300, imp: -30, result: 'loss'})),
  ).toEqual({
    winRate: 'bad',
    imp: 'bad',
    kda: 'bad',
    gpm: 'bad',
    deaths: 'bad',
  });
});

test('a usual Turbo game raises GPM but earns no praise', () => {
  const usual = change => ({
    ...GAME,
    ...change,
    gpm: mediansOf([{...GAME, ...change}], LEGEND).gpm.value,
  });
  const ranked = times(4, usual({}));
  const mixed = [usual({queue: 'turbo'}), ...ranked];
  expect(statsOf(mixed, LEGEND).gpm).toBeGreaterThan(ranked[0].gpm + 50);
  expect(statsOf(mixed, LEGEND).turboGames).toBe(1);
  expect(tones(mixed).gpm).toBe('neutral');
  expect(tones(mixed.map(game => ({...game, queue: 'ranked'}))).gpm).toBe(
    'good',
  );
});

test('lobbies stand in for an unranked player and for a thin bracket only', () => {
  const lobby = {gpm: 300, kills: 5, deaths: 12, assists: 9};
  const games = times(20, {lobby});
  for (const bracket of [null, 1]) {
    const medians = mediansOf(games, bracket);
    expect(medians).toMatchObject({basis: 'lobby', samples: 180});
    expect(medians.deaths.value).toBeCloseTo(12, 1);
  }
  expect(mediansOf(games, LEGEND)).toEqual(mediansOf(times(20), LEGEND));
  expect(mediansOf([], LEGEND)).toBeNull();
});

test("a lobby's figures follow the other players, and not the player", () => {
  const deathsWith = died => {
    const match = plainMatch();
    match.players.forEach((line, player) => (line.deaths += died(player)));
    return lobbyFiguresOf(studyMatch(match), 0, null).deaths;
  };
  const plain = deathsWith(() => 0);
  expect(deathsWith(player => (player === 0 ? 2 : 0))).toBe(plain);
  expect(deathsWith(player => (player === 0 ? 0 : 8))).toBeGreaterThan(
    plain + 2,
  );
});

test('form runs oldest first, and a best hero needs three games and a win', () => {
  const [axe, lina] = [heroId('axe'), heroId('lina')];
  const stats = statsOf(
    [
      ...times(2, {hero: axe, position: 3}),
      ...times(3, {hero: lina, position: 2}),
      ...times(3, {result: 'loss'}),
    ],
    LEGEND,
  );
  expect(stats.form).toEqual([0.4, 0.6, 0.8, 1]);
  expect(stats.bestHeroes.map(({hero}) => hero)).toEqual([lina]);
  expect(stats.roles.map(role => [role.position, role.games])).toEqual([
    [1, 3],
    [2, 3],
    [3, 2],
  ]);
  expect(statsOf(times(4), LEGEND).form).toEqual([]);
});

test('any games give finite figures', () => {
  fc.assert(
    fc.property(
      fc.array(anyMatch, {minLength: 1, maxLength: 4}),
      fc.option(fc.integer({min: 1, max: 8})),
      (matches, bracket) => {
        const games = matches.map(match => ({
          ...GAME,
          ...match.players[0],
          hero: match.players[0].heroId,
          queue: match.queue,
          durationSec: match.durationSec,
          lobby: lobbyFiguresOf(studyMatch(match), 0, bracket),
        }));
        const {comparisons} = statsOf(games, bracket).peers;
        for (const {median, delta} of Object.values(comparisons)) {
          expect(median).toBeGreaterThanOrEqual(0);
          expect(Number.isFinite(delta)).toBe(true);
        }
      },
    ),
    {...SEEDED, numRuns: 50},
  );
});
