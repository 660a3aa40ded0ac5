import type {ListedMatch} from '@gma/contract';
import unionBy from 'lodash/unionBy';
import {useMemo, useState} from 'react';
import {useStoredState} from '@core/storage';
import {useHeroLookup} from '@shared/queries/heroes';
import {matchHistoryQuery, matchListQuery} from '../queries/matchList';
import {filterMatches, MatchFilters} from '../services/filterMatches';
import {useMatchPages, type MatchPages} from './useMatchPages';

const NO_FILTERS: MatchFilters = {};

interface MatchList {
  /** Every game that has been read. */
  known: ListedMatch[];
  shown: ListedMatch[];
  /** Where the games after those shown come from. */
  older: MatchPages;
  search: string;
  setSearch: (search: string) => void;
  filters: MatchFilters;
  setFilters: (filters: MatchFilters) => void;
  narrowed: boolean;
  clear: () => void;
  /** Asks for the next older page, if there is one. */
  loadOlder: () => void;
  /** Asks for the whole history, until a filter is chosen or cleared. */
  loadAll: () => void;
}

export function useMatchList(): MatchList {
  const heroOf = useHeroLookup();
  const [search, setSearch] = useState('');
  const [filters = NO_FILTERS, storeFilters] = useStoredState(
    'matchFilters',
    MatchFilters,
    NO_FILTERS,
  );
  const [wantedPages, setWantedPages] = useState(1);
  const [wantsAll, setWantsAll] = useState(false);
  const narrowed =
    search.trim() !== '' ||
    Object.values(filters).some(value => value !== undefined);

  const list = useMatchPages(matchListQuery, wantedPages);
  // A search must cover the whole history, not only what has been scrolled to.
  const needsHistory = (narrowed || wantsAll) && !list.complete;
  const history = useMatchPages(matchHistoryQuery, needsHistory ? Infinity : 0);

  const known = useMemo(
    () =>
      needsHistory
        ? unionBy(list.matches, history.matches, 'id')
        : list.matches,
    [needsHistory, list.matches, history.matches],
  );
  const shown = useMemo(
    () =>
      narrowed
        ? filterMatches(known, filters, search, id => heroOf(id).name)
        : list.matches,
    [narrowed, known, list.matches, filters, search, heroOf],
  );

  function setFilters(chosen: MatchFilters): void {
    setWantsAll(false);
    storeFilters(chosen);
  }

  return {
    known,
    shown,
    older: narrowed && needsHistory ? history : list,
    search,
    setSearch,
    filters,
    setFilters,
    narrowed,
    clear: () => {
      setSearch('');
      setFilters(NO_FILTERS);
    },
    loadOlder: () => narrowed || setWantedPages(list.pageCount + 1),
    loadAll: () => setWantsAll(true),
  };
}
