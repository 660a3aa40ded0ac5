import {
  gameClockOf,
  hasLostFeed,
  withoutAbandonedGame,
} from '@features/live/services/board';

const board = {state: 'in_game', heardAt: 0, pulse: {clockSec: 600}};

it('has lost the feed after 20 silent seconds of a draft or game, but never between games', () => {
  expect(hasLostFeed(board, 19_999)).toBe(false);
  expect(
    ['draft', 'in_game', 'waiting', 'ended'].map(state =>
      hasLostFeed({...board, state}, 20_000),
    ),
  ).toEqual([true, true, false, false]);
});

it('gives up a game after 30 silent minutes', () => {
  expect(withoutAbandonedGame(board, 29 * 60_000).state).toBe('in_game');
  expect(withoutAbandonedGame(board, 31 * 60_000).state).toBe('waiting');
});

it('runs the clock between posts, but not in a pause or once the feed is lost', () => {
  const paused = {...board, pulse: {clockSec: 600, paused: true}};
  expect(gameClockOf(board, 5_500)).toBe(605);
  expect(gameClockOf(paused, 5_500)).toBe(600);
  expect(gameClockOf(board, 90_000)).toBe(620);
});
