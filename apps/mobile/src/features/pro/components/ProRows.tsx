import {ProList, type ProKind} from '@gma/contract';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {request} from '@core/api';
import {
  DataNote,
  hasFigures,
  PENDING_POLL_MS,
} from '@features/meta/components/DataNote';
import {EmptyState, ErrorNote, PageList, QueryState} from '@shared/components';
import {PRO} from '../strings';
import {ProRow} from './ProRow';

const LIVE_POLL_MS = 30_000;

export function ProRows({kind}: {kind: ProKind}): ReactElement {
  const {t} = useTranslation(PRO);
  const isLive = kind === 'liveGame';
  const query = useQuery({
    queryKey: ['pro', kind],
    queryFn: () => request(ProList, 'GET', `/pro/${kind}`),
    enabled: useIsFocused(),
    refetchInterval: ({state}) =>
      state.data?.source === 'pending'
        ? PENDING_POLL_MS
        : isLive && LIVE_POLL_MS,
  });
  const empty = isLive ? 'noLiveGames' : 'empty';
  return (
    <QueryState query={query}>
      {list =>
        hasFigures(list) ? (
          <PageList
            data={list.entities}
            keyExtractor={entity => entity.id}
            renderItem={({item}) => <ProRow entity={item} />}
            ListHeaderComponent={
              <>
                <ErrorNote error={query.error} />
                <DataNote status={list} />
              </>
            }
            ListEmptyComponent={
              <EmptyState
                icon="trophy-outline"
                title={t(`${empty}.title`)}
                hint={t(`${empty}.hint`)}
              />
            }
          />
        ) : (
          <DataNote status={list} />
        )
      }
    </QueryState>
  );
}
