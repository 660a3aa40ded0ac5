import {DamageType, type DamageTaken, type ReviewContent} from '@gma/contract';
import sum from 'lodash/sum';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Column, Divider, HeroImage, Row} from '@shared/components';
import {damageColors, radius, space} from '@shared/constants';
import {useHeroLookup} from '@shared/queries/heroes';
import {grouped, percent} from '@shared/utils/format';
import {REVIEW} from '../../strings';
import {EvidenceCard} from './EvidenceCard';

/** A smaller share would read as 0%. */
const LEAST_SHARE = 0.005;

export function DamageCard({
  review: {pictures, topKiller},
}: {
  review: ReviewContent;
}): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  const taken = pictures?.damageTaken;
  if (!taken && !topKiller) {
    return null;
  }
  const total = sum(Object.values(taken?.byType ?? {}));
  return (
    <EvidenceCard
      title={t('damage.title')}
      hint={taken && t('damage.hint', {total: grouped(total)})}>
      {taken && <TypeBar byType={taken.byType} total={total} />}
      {taken && <SourceBars sources={taken.sources} />}
      {taken && topKiller && <Divider />}
      {topKiller && (
        <Row top gap="md">
          <HeroImage heroId={topKiller.heroId} size={32} />
          <AppText color="textQuiet">{topKiller.text}</AppText>
        </Row>
      )}
    </EvidenceCard>
  );
}

function TypeBar({
  byType,
  total,
}: Pick<DamageTaken, 'byType'> & {total: number}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const parts = DamageType.options
    .filter(type => byType[type] / total >= LEAST_SHARE)
    .map(type => ({
      type,
      backgroundColor: damageColors[type],
      label: `${t(`damage.type.${type}`)} ${percent(byType[type] / total)}`,
    }));
  return (
    <Column
      accessible
      role="img"
      aria-label={parts.map(({label}) => label).join(', ')}
      gap="sm">
      <View style={styles.stack}>
        {parts.map(({type, backgroundColor}) => (
          <View key={type} style={{flex: byType[type], backgroundColor}} />
        ))}
      </View>
      <View style={styles.key}>
        {parts.map(({type, backgroundColor, label}) => (
          <Row key={type} gap="xs">
            <View style={[styles.dot, {backgroundColor}]} />
            <AppText variant="caption" color="textQuiet">
              {label}
            </AppText>
          </Row>
        ))}
      </View>
    </Column>
  );
}

function SourceBars({sources}: Pick<DamageTaken, 'sources'>): ReactElement {
  const {t} = useTranslation(REVIEW);
  const heroOf = useHeroLookup();
  const most = sources[0]?.amount || 1;
  return (
    <Column gap="sm">
      {sources.map(({heroId, name, type, amount}, index) => {
        const hero = heroOf(heroId).name;
        return (
          <Row
            key={index}
            accessible
            role="img"
            aria-label={t('damage.source', {
              hero,
              name,
              amount: grouped(amount),
              type: t(`damage.type.${type}`),
            })}
            gap="md">
            <HeroImage heroId={heroId} size={32} />
            <Column fill gap="xs">
              <Row spread top>
                <AppText variant="chip" color="textSecondary">
                  <AppText variant="chip" bold>
                    {name}
                  </AppText>{' '}
                  {hero}
                </AppText>
                <AppText variant="chip" bold style={styles.amount}>
                  {grouped(amount)}
                </AppText>
              </Row>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * amount) / most}%`,
                    backgroundColor: damageColors[type],
                  },
                ]}
              />
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: {
    flexDirection: 'row',
    gap: 2,
    height: 14,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  key: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md},
  dot: {width: 8, height: 8, borderRadius: radius.pill},
  amount: {flexShrink: 0},
  bar: {height: 6, borderRadius: radius.pill},
});
