import {gameClockOf, isSilent} from '@features/live/services/board';

const board = {state: 'in_game', heardAt: 0, pulse: {clockSec: 600}};

it('is silent after 20 s without the feed, unless the game has ended', () => {
  expect(isSilent(board, 19_999)).toBe(false);
  expect(isSilent(board, 20_000)).toBe(true);
  expect(isSilent({...board, state: 'ended'}, 20_000)).toBe(false);
});

it('runs the clock between posts, but not in a pause or once the feed is lost', () => {
  const paused = {...board, pulse: {clockSec: 600, paused: true}};
  expect(gameClockOf(board, 5_500)).toBe(605);
  expect(gameClockOf(paused, 5_500)).toBe(600);
  expect(gameClockOf(board, 90_000)).toBe(620);
});
