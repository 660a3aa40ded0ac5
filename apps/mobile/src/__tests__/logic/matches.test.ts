import {filterMatches} from '@features/matches/services/filterMatches';
import {withNewest, withOlder} from '@features/matches/services/matchCache';

const page = (ids, nextCursor = null) => ({
  matches: ids.map(id => ({id})),
  nextCursor,
  private: false,
});
const idsOf = matches => matches.map(match => match.id);

describe('the match cache', () => {
  const twoPages = withOlder(
    withNewest(undefined, page([9, 8], 'after 8')),
    page([7]),
  );

  it('keeps older pages when new games arrive', () => {
    expect(
      idsOf(withNewest(twoPages, page([10, 9], 'after 9')).matches),
    ).toEqual([10, 9, 8, 7]);
  });

  it('starts again rather than leave a gap', () => {
    expect(withNewest(twoPages, page([13, 12], 'after 12'))).toEqual({
      matches: [{id: 13}, {id: 12}],
      cursor: 'after 12',
      complete: false,
    });
  });

  it('reads the last page again after a refresh, to find backfilled games', () => {
    const refreshed = withNewest(twoPages, page([9, 8], 'after 8'));
    expect(refreshed).toMatchObject({cursor: 'after 8', complete: false});
    expect(idsOf(withOlder(refreshed, page([7, 6])).matches)).toEqual([
      9, 8, 7, 6,
    ]);
  });
});

describe('search and filters', () => {
  const names = {1: 'Anti-Mage', 53: "Nature's Prophet"};
  const games = [
    {id: 7001, hero: 1, result: 'win'},
    {id: 7002, hero: 53, result: 'loss'},
    {id: 8003, hero: 1, result: 'loss'},
  ];

  it.each([
    ['antimage', {}, [7001, 8003]],
    ['  NATURES prophet ', {}, [7002]],
    ['Nature’s', {}, [7002]],
    ['NP', {}, [7002]],
    ['am', {}, [7001, 8003]],
    ['#7002', {}, [7002]],
    ['пудж', {}, []],
    ['anti mage', {result: 'loss'}, [8003]],
    ['', {result: undefined, hero: 53}, [7002]],
  ])('%j with %j', (search, filters, expected) => {
    expect(
      idsOf(filterMatches(games, filters, search, id => names[id])),
    ).toEqual(expected);
  });
});
