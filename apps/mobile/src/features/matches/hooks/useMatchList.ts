import type {MatchRow} from '@gma/contract';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useOffline} from '@core/connectivity';
import {useStoredState} from '@core/storage';
import type {MatchCache} from '@core/storage/keptQueries';
import {useHeroLookup} from '@shared/queries/heroes';
import {loadOlderMatches} from '../queries/matchList';
import {filterMatches, MatchFilters} from '../services/filterMatches';

const NO_FILTERS: MatchFilters = {};

interface MatchList {
  shown: MatchRow[];
  search: string;
  setSearch: (search: string) => void;
  filters: MatchFilters;
  setFilters: (filters: MatchFilters) => void;
  narrowed: boolean;
  clear: () => void;
  /** Asks for the next older page, if there is one. */
  loadOlder: () => void;
  /** Asks for the whole history. */
  loadAll: () => void;
  olderError: Error | null;
}

export function useMatchList({
  matches,
  cursor,
  complete,
}: MatchCache): MatchList {
  const heroOf = useHeroLookup();
  const [search, setSearch] = useState('');
  const [filters = NO_FILTERS, setFilters] = useStoredState(
    'matchFilters',
    MatchFilters,
    NO_FILTERS,
  );
  const [wantsAll, setWantsAll] = useState(false);
  const {mutate, isPending, error, reset} = useMutation({
    mutationFn: loadOlderMatches,
  });

  // An outage's failure must not outlast it.
  const isOffline = useOffline();
  useEffect(() => reset(), [isOffline, reset]);

  const narrowed =
    search.trim() !== '' ||
    Object.values(filters).some(value => value !== undefined);
  const next = complete || isPending || isOffline ? null : cursor;

  // A search must cover the whole history, not only what has been scrolled to.
  useEffect(() => {
    if ((narrowed || wantsAll) && next && !error) {
      mutate(next);
    }
  }, [narrowed, wantsAll, next, error, mutate]);

  const shown = useMemo(
    () => filterMatches(matches, filters, search, id => heroOf(id).name),
    [matches, filters, search, heroOf],
  );

  return {
    shown,
    search,
    setSearch,
    filters,
    setFilters,
    narrowed,
    clear: () => {
      setSearch('');
      setFilters(NO_FILTERS);
    },
    loadOlder: () => next && mutate(next),
    loadAll: () => setWantsAll(true),
    olderError: error,
  };
}
