import fc from 'fast-check';
import {expect, it} from 'vitest';
import {positionsOf} from '..';
import {
  anyMatch,
  IN_ORDER,
  plainMatch,
  SEEDED,
  withTimeline,
} from '../../peers/__tests__/support';

it('gives each team every position once', () => {
  fc.assert(
    fc.property(anyMatch, match => {
      const positions = positionsOf(match);
      expect([
        ...positions.slice(0, 5).sort(),
        ...positions.slice(5).sort(),
      ]).toEqual(IN_ORDER);
    }),
    SEEDED,
  );
});

it('reads the scoreboard whatever the order of the slots', () => {
  const match = plainMatch();
  expect(positionsOf(match)).toEqual(IN_ORDER);
  match.players.reverse();
  expect(positionsOf(match)).toEqual(IN_ORDER.toReversed());
});

it('keeps a starved safe-laner the carry, on either side of the map', () => {
  const match = plainMatch();
  for (const carry of [0, 5]) {
    Object.assign(match.players[carry], {lastHits: 150, gpm: 350});
  }
  expect(positionsOf(withTimeline(match))).toEqual(IN_ORDER);
});

it('follows the lanes where they differ from what the heroes suggest', () => {
  const match = withTimeline(plainMatch());
  match.timeline.players[0].lane = 'middle';
  match.timeline.players[1].lane = 'bottom';
  expect(positionsOf(match).slice(0, 2)).toEqual([2, 1]);
});
