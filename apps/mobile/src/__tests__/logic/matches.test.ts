import {filterMatches} from '@features/matches/services/filterMatches';

const idsOf = matches => matches.map(match => match.id);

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
