import fc from 'fast-check';
import {expect, it} from 'vitest';
import {highlightOf} from '..';

const USUAL = {
  kills: 6,
  deaths: 6,
  assists: 10,
  lastHits: 160,
  gpm: 510,
  heroDamage: 20_000,
  towerDamage: 2000,
  healing: 0,
};

/** Ten equal players, but for the changes by player index. */
const lobby = changes => ({
  durationSec: 2400,
  players: Array.from({length: 10}, (_, index) => ({
    ...USUAL,
    ...changes[index],
  })),
});
const results = letters =>
  [...letters].map(letter => (letter === 'W' ? 'win' : 'loss'));

it.for([
  ['nothing in an even game', {}, 'WWL', null],
  ['nothing for a losing streak', {}, 'LLLLL', null],
  ['a streak', {}, 'WWWLW', {kind: 'winStreak', games: 3}],
  [
    'a long streak before all else',
    {0: {deaths: 0}},
    'WWWWWW',
    {kind: 'winStreak', games: 6},
  ],
  [
    'the end of a losing streak',
    {},
    'WLLLLW',
    {kind: 'endedLosingStreak', games: 4},
  ],
  [
    'no deaths',
    {0: {deaths: 0}},
    'WWW',
    {kind: 'deathless', durationSec: 2400},
  ],
  [
    'nothing for staying out of fights',
    {0: {deaths: 0, kills: 0, assists: 2}},
    'L',
    null,
  ],
  [
    'the widest lead',
    {0: {kills: 9, gpm: 1100}},
    'L',
    {kind: 'bestInGame', figure: 'gpm', value: 1100},
  ],
  ['no lead in a trifle', {0: {healing: 300}}, 'W', null],
  [
    'no lead over an unknown figure',
    {0: {heroDamage: 50_000}, 1: {heroDamage: null}},
    'W',
    null,
  ],
  [
    'kill participation',
    {0: {assists: 20}, 7: {assists: 25}},
    'W',
    {kind: 'killParticipation', takedowns: 26, teamKills: 30},
  ],
  [
    'a tie with an enemy as best on the team',
    {0: {kills: 9}, 7: {kills: 9}},
    'W',
    {kind: 'bestOnTeam', figure: 'kills', value: 9},
  ],
])('finds %s', ([, changes, letters, expected]) => {
  expect(highlightOf(lobby(changes), 0, results(letters))).toEqual(expected);
});

it('never calls a figure the best that another player matched', () => {
  const line = fc.record({
    kills: fc.nat(20),
    assists: fc.nat(30),
    gpm: fc.nat(900),
    healing: fc.nat(9000),
  });
  fc.assert(
    fc.property(
      fc.array(line, {minLength: 10, maxLength: 10}),
      fc.nat(9),
      (lines, player) => {
        const match = lobby(lines);
        const found = highlightOf(match, player, []);
        if (found && 'figure' in found) {
          const rivals = match.players.filter(
            (_, index) =>
              index !== player &&
              (found.kind === 'bestInGame' || index < 5 === player < 5),
          );
          expect(
            Math.max(...rivals.map(rival => rival[found.figure])),
          ).toBeLessThan(found.value);
        }
      },
    ),
    {seed: 3},
  );
});
