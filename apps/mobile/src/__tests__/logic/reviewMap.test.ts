import {bestFirstGame} from '@features/matches/services/firstReview';
import {filterMatches} from '@features/matches/services/filterMatches';
import {asksForHero} from '@features/meta/services/heroSearch';
import {
  sceneAt,
  sharesSpot,
  standingAt,
} from '@features/review/services/mapScene';

const tower = (timeSec, tier, lane) => ({
  timeSec,
  owner: 'dire',
  kind: 'tower',
  tier,
  lane,
});

it("takes buildings off the map as they fall, and the Ancient's towers one at a time", () => {
  const falls = [
    tower(600, 1, 'top'),
    tower(2000, 4, null),
    tower(2010, 4, null),
  ];
  const standing = timeSec =>
    standingAt(falls, timeSec).filter(
      ({owner, kind}) => owner === 'dire' && kind === 'tower',
    );
  expect([599, 600, 2000, 2010].map(sec => standing(sec).length)).toEqual([
    11, 10, 9, 8,
  ]);
  expect(standing(600)).not.toContainEqual(
    expect.objectContaining({tier: 1, lane: 'top'}),
  );
  expect(standingAt(null, 0)).toBeNull();
});

it('shows a ward while it lives, a dewarded one for two minutes more, deaths during their fight, and a recorded one at its time', () => {
  const pictures = {
    buildings: [],
    observers: [
      {player: 0, fromSec: 100, toSec: 200, dewarded: true},
      {player: 5, fromSec: 100, toSec: 460, dewarded: false},
    ],
    fights: [{startSec: 300, endSec: 330, places: [{player: 1}]}],
    recordedDeaths: [{player: 0, timeSec: 460}],
  };
  const shown = timeSec => {
    const {observers, dewarded, deaths} = sceneAt(pictures, timeSec);
    return [observers.length, dewarded.length, deaths.length];
  };
  expect([99, 100, 200, 300, 331, 460].map(shown)).toEqual([
    [0, 0, 0],
    [2, 0, 0],
    [1, 1, 0],
    [1, 1, 1],
    [1, 0, 0],
    [0, 0, 1],
  ]);
});

it('starts with the newest loss that has a replay, or else the newest win', () => {
  const games = [
    {id: 1, result: 'loss', replay: 'awaited', kind: 'normal'},
    {id: 2, result: 'loss', replay: 'parsed', kind: 'bots'},
    {id: 3, result: 'win', replay: 'parsed', kind: 'normal'},
    {id: 4, result: 'loss', replay: 'parsed', kind: 'turbo'},
  ];
  expect(
    [4, 3, 2].map(count => bestFirstGame(games.slice(0, count))?.id),
  ).toEqual([4, 3, undefined]);
});

it.each([
  ['???', false],
  ['😀', false],
  ['-', false],
  [' ', true],
  ['anti-mage!', true],
])('a search for "%s" finds Anti-Mage: %s', (search, isFound) => {
  expect(asksForHero(search, 'Anti-Mage')).toBe(isFound);
  expect(
    filterMatches([{id: 8, hero: 1}], {}, search, () => 'Anti-Mage'),
  ).toHaveLength(Number(isFound));
});

it('knows when one ward hides another', () => {
  const apart = [
    {x: 100, y: 100},
    {x: 104, y: 100},
  ];
  expect(sharesSpot(apart)).toBe(false);
  expect(sharesSpot([...apart, {x: 100.4, y: 101}])).toBe(true);
});
