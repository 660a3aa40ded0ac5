import {ProList, type ProEntity, type ProKind} from '@gma/contract';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {request} from '@core/api';
import {
  DataNote,
  hasFigures,
  PENDING_POLL_MS,
} from '@features/meta/components/DataNote';
import {
  Column,
  EmptyState,
  ErrorNote,
  PageList,
  QueryState,
  SearchField,
} from '@shared/components';
import {searchKey} from '@shared/utils/searchKey';
import {PRO} from '../strings';
import {ProRow} from './ProRow';

const LIVE_POLL_MS = 30_000;

/** A player is also found by their team. */
function isFound(search: string, {kind, name, data}: ProEntity): boolean {
  return [name, kind === 'player' ? data.team : ''].some(text =>
    searchKey(text).includes(searchKey(search)),
  );
}

export function ProRows({kind}: {kind: ProKind}): ReactElement {
  const {t} = useTranslation(PRO);
  const isLive = kind === 'liveGame';
  const [search, setSearch] = useState('');
  const query = useQuery({
    queryKey: ['pro', kind],
    queryFn: () => request(ProList, 'GET', `/pro/${kind}`),
    enabled: useIsFocused(),
    refetchInterval: ({state}) =>
      state.data?.source === 'pending'
        ? PENDING_POLL_MS
        : isLive && LIVE_POLL_MS,
  });
  const empty = search ? 'noneFound' : isLive ? 'noLiveGames' : 'empty';
  return (
    <QueryState query={query}>
      {list =>
        hasFigures(list) ? (
          <PageList
            data={list.entities.filter(entity => isFound(search, entity))}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            keyExtractor={entity => entity.id}
            renderItem={({item}) => <ProRow entity={item} />}
            ListHeaderComponent={
              <Column gap="sm">
                {isLive && <ErrorNote error={query.error} />}
                <DataNote status={list} />
                {kind === 'player' && (
                  <SearchField
                    label={t('search')}
                    value={search}
                    onChange={setSearch}
                  />
                )}
              </Column>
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
