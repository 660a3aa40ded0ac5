import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, PageFrame, QueryState} from '@shared/components';
import {heroesQuery} from '@shared/queries/heroes';
import {MatchList} from '../components/MatchList';
import {useRefresh} from '../hooks/useRefresh';
import {matchListQuery} from '../queries/matchList';
import {MATCHES} from '../strings';

export function MatchesScreen(): ReactElement {
  const {t} = useTranslation(MATCHES);
  const heroes = useQuery(heroesQuery);
  const matches = useInfiniteQuery(matchListQuery);
  const refresh = useRefresh();
  return (
    <PageFrame
      title={t('title')}
      actions={
        <IconButton
          icon="refresh"
          label={t('refresh')}
          busy={refresh.requested}
          onPress={refresh.start}
        />
      }>
      <QueryState query={heroes}>
        {() => (
          <QueryState query={matches}>
            {() => <MatchList refresh={refresh} />}
          </QueryState>
        )}
      </QueryState>
    </PageFrame>
  );
}
