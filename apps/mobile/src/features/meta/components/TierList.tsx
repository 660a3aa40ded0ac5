import type {HeroStat, Meta} from '@gma/contract';
import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  AppText,
  Callout,
  Column,
  EmptyState,
  Row,
  SearchField,
} from '@shared/components';
import {space} from '@shared/constants';
import {useHeroLookup} from '@shared/queries/heroes';
import {percent, signed} from '@shared/utils/format';
import {useBracketName} from '../hooks/useBracketName';
import {asksForHero} from '../services/heroSearch';
import {META} from '../strings';
import {DataNote} from './DataNote';
import {HeroRow} from './HeroRow';
import {LockedNote} from './LockedNote';

interface Props {
  meta: Meta;
  search: string;
  onSearch: (search: string) => void;
}

export function TierList({meta, search, onSearch}: Props): ReactElement {
  const {t} = useTranslation(META);
  const heroOf = useHeroLookup();
  const bracketName = useBracketName();
  const scroller = useRef<FlatList<HeroStat>>(null);
  useScrollToTop(scroller);
  const isWhole = meta.lockedHeroes === 0;
  const wanted = isWhole ? search : '';
  const shownBracket = meta.heroes[0]?.bracket ?? meta.bracket;
  const empty = meta.heroes.length > 0 ? 'noneFound' : 'noGames';

  const renderHero = ({item}: {item: HeroStat}): ReactElement => (
    <HeroRow
      testID={`hero-${item.heroId}`}
      heroId={item.heroId}
      caption={
        t('picked', {rate: percent(item.pickRate, 1)}) +
        (item.pickRateDelta === null
          ? ''
          : ` (${signed(item.pickRateDelta * 100, 1)})`)
      }
      figure={t('won', {rate: percent(item.winRate, 1)})}
      change={item.winRateDelta && item.winRateDelta * 100}
    />
  );

  return (
    <FlatList
      ref={scroller}
      data={meta.heroes.filter(({heroId}) =>
        asksForHero(wanted, heroOf(heroId).name),
      )}
      keyExtractor={hero => String(hero.heroId)}
      renderItem={renderHero}
      ListHeaderComponent={
        <Column gap="sm">
          <Row spread wrap>
            <AppText role="heading" variant="title">
              {t('patch', {patch: meta.patch})}
            </AppText>
            <DataNote status={meta} />
          </Row>
          <AppText variant="chip" color="textSecondary">
            {meta.previousPatch === null
              ? t('noChanges')
              : t('changes', {patch: meta.previousPatch})}
          </AppText>
          {meta.patchIsNew && <Callout text={t('newPatch')} />}
          {shownBracket !== meta.bracket && (
            <Callout
              text={t('standIn', {
                asked: bracketName(meta.bracket),
                shown: bracketName(shownBracket),
              })}
            />
          )}
          {isWhole && (
            <SearchField
              label={t('search')}
              value={search}
              onChange={onSearch}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t(`${empty}.title`)}
          hint={t(`${empty}.hint`)}
        />
      }
      ListFooterComponent={
        isWhole ? null : (
          <LockedNote text={t('more', {count: meta.lockedHeroes})} />
        )
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: space.lg, paddingTop: space.xs, gap: space.sm},
});
