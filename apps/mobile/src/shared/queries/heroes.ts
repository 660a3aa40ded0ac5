import {HeroCatalog} from '@gma/contract';
import {queryOptions, useQuery} from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {request} from '@core/api';
import {COMMON} from '../strings';

export type Hero = HeroCatalog['heroes'][number];

const DAY_MS = 86_400_000;

export const heroesQuery = queryOptions({
  queryKey: ['heroes'],
  queryFn: async () =>
    keyBy((await request(HeroCatalog, 'GET', '/heroes')).heroes, 'id'),
  staleTime: DAY_MS,
});

/** Finds a hero by ID. One that is newer than the catalog still gets a name. */
export function useHeroLookup(): (id: number) => Hero {
  const {t} = useTranslation(COMMON);
  const {data} = useQuery(heroesQuery);
  return useCallback(
    id => data?.[id] ?? {id, name: t('unknownHero'), imageUrl: null},
    [data, t],
  );
}
