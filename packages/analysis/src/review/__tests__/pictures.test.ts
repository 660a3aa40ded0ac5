import {expect, test} from 'vitest';
import {fightPicturesOf} from '../pictures/fights';

const HERE = {x: 100, y: 110};
const THERE = {x: 170, y: 80};

/** One fight, in which the first hero has these places and deaths. */
function placesGiven(deathPlaces, confirmedAt, loggedAt = confirmedAt) {
  const deathsAt = times => times.map(timeSec => ({timeSec, player: 0}));
  const fight = {
    startSec: 85,
    firstDeathSec: 100,
    endSec: 160,
    deaths: deathsAt(confirmedAt),
    parts: [{damage: 0, deaths: deathPlaces.length, deathPlaces}],
  };
  const timeline = {dataKinds: ['kills'], deaths: deathsAt(loggedAt)};
  return fightPicturesOf({timeline, fights: [fight]})[0].places;
}

test('a single death gets its place and time', () => {
  expect(placesGiven([HERE], [100])).toEqual([
    {player: 0, timeSec: 100, ...HERE},
  ]);
});

test('two deaths in a fight keep their places, but neither is tied to a time', () => {
  expect(placesGiven([HERE, THERE], [100, 140])).toEqual([
    {player: 0, timeSec: null, ...HERE},
    {player: 0, timeSec: null, ...THERE},
  ]);
});

test("a place that could be a revival's is left out", () => {
  expect(placesGiven([HERE, THERE], [140], [100, 140])).toEqual([]);
  expect(placesGiven([HERE], [140], [100, 140])).toEqual([]);
  expect(placesGiven([HERE], [])).toEqual([]);
});
