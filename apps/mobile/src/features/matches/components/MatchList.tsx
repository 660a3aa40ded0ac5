import type {ListedMatch} from '@gma/contract';
import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  Column,
  EmptyState,
  ErrorNote,
  LoadFailure,
  OnlineOnly,
  Row,
  SearchField,
  SimulatedLabel,
  Spinner,
} from '@shared/components';
import {space} from '@shared/constants';
import {useMatchList} from '../hooks/useMatchList';
import type {Refresh} from '../hooks/useRefresh';
import {MATCHES} from '../strings';
import {FilterChips} from './FilterChips';
import {FirstReviewCard} from './FirstReviewCard';
import {ImportNotices} from './ImportNotices';
import {ImportProgress} from './ImportProgress';
import {MatchListRow} from './MatchListRow';

/** A few new games arrive too soon to need a progress card. */
const LONG_IMPORT_GAMES = 5;

export function MatchList({refresh}: {refresh: Refresh}): ReactElement {
  const {t} = useTranslation(MATCHES);
  const list = useMatchList();
  const scroller = useRef<FlatList<ListedMatch>>(null);
  useScrollToTop(scroller);
  useEffect(
    () => scroller.current?.scrollToOffset({offset: 0, animated: false}),
    [list.search, list.filters],
  );

  const hasGames = list.known.length > 0;
  const {status} = refresh;
  const showsProgress =
    status?.running &&
    (!hasGames || status.total - status.imported >= LONG_IMPORT_GAMES);

  const renderFooter = (): ReactElement | null => {
    if (!list.older.complete) {
      return (
        <OnlineOnly reason={t('olderOffline')}>
          {list.older.error ? (
            <LoadFailure error={list.older.error} onRetry={list.older.retry} />
          ) : (
            <Spinner />
          )}
        </OnlineOnly>
      );
    }
    if (hasGames) {
      return list.shown.length > 0 ? null : (
        <EmptyState
          icon="magnify"
          title={t('noneFound.title')}
          hint={t('noneFound.hint')}
        />
      );
    }
    return status?.running || status?.sourceDown ? null : (
      <EmptyState
        icon="sword-cross"
        title={t('empty.title')}
        hint={t('empty.hint')}>
        <Button label={t('refresh')} onPress={refresh.start} />
      </EmptyState>
    );
  };

  return (
    <>
      {hasGames && (
        <Column gap="xs" style={styles.controls}>
          <SearchField
            label={t('search')}
            value={list.search}
            onChange={list.setSearch}
          />
          <FilterChips
            matches={list.known}
            filters={list.filters}
            onChange={list.setFilters}
            onHeroesNeeded={list.loadAll}
          />
          {list.narrowed && (
            <Row spread>
              <AppText aria-live="polite" color="textSecondary">
                {t('found', {count: list.shown.length})}
              </AppText>
              <Button
                kind="link"
                label={t('filter.clear')}
                onPress={list.clear}
              />
            </Row>
          )}
        </Column>
      )}
      <FlatList
        ref={scroller}
        data={list.shown}
        keyExtractor={match => String(match.id)}
        renderItem={({item, index}) => (
          <MatchListRow
            match={item}
            previousStart={list.shown[index - 1]?.startedAt}
          />
        )}
        ListHeaderComponent={
          <Column gap="sm">
            <SimulatedLabel />
            <ErrorNote error={refresh.error} />
            <ImportNotices />
            {showsProgress && <ImportProgress status={status} />}
            {!list.narrowed && !showsProgress && (
              <FirstReviewCard matches={list.known} />
            )}
          </Column>
        }
        ListFooterComponent={renderFooter()}
        onEndReached={list.loadOlder}
        refreshing={refresh.requested}
        onRefresh={refresh.start}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          hasGames && styles.underControls,
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: space.lg, paddingTop: space.md},
  content: {padding: space.lg},
  underControls: {paddingTop: space.xs},
});
