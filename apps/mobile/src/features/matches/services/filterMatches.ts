import {MatchRow, type ListedMatch} from '@gma/contract';
import filter from 'lodash/filter';
import isUndefined from 'lodash/isUndefined';
import memoize from 'lodash/memoize';
import omitBy from 'lodash/omitBy';
import type {z} from 'zod';
import {asksForHero} from '@features/meta/services/heroSearch';
import {searchFor} from '@shared/utils/searchKey';

export const MatchFilters = MatchRow.pick({
  queue: true,
  result: true,
  hero: true,
  position: true,
}).partial();
export type MatchFilters = z.infer<typeof MatchFilters>;

/** The games that pass every filter, and whose hero or ID holds the search. */
export function filterMatches(
  matches: ListedMatch[],
  filters: MatchFilters,
  search: string,
  heroName: (id: number) => string,
): ListedMatch[] {
  const holdsSearch = searchFor(search);
  const heroFits = memoize((id: number) => asksForHero(search, heroName(id)));
  const wanted: MatchFilters = omitBy(filters, isUndefined);
  return filter<ListedMatch>(matches, wanted).filter(
    match => heroFits(match.hero) || holdsSearch(String(match.id)),
  );
}
