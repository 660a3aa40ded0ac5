import {StatName, type Stats} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useBracketName} from '@features/meta/hooks/useBracketName';
import {AppText, Badge, Card, Column, Row} from '@shared/components';
import {fixed, grouped, percent, signed} from '@shared/utils/format';
import {STATS} from '../strings';

const DECIMALS = {imp: 1, kda: 2, gpm: 0, deaths: 1};

interface Props {
  stats: Stats;
  peers: NonNullable<Stats['peers']>;
}

export function StatCards({stats, peers}: Props): ReactElement {
  const {t} = useTranslation(STATS);
  const bracketName = useBracketName();

  // Each gap is between the rounded figures, so that the three add up as shown.
  const wordsFor = (
    name: StatName,
  ): Record<'value' | 'median' | 'delta', string> => {
    const {median} = peers.comparisons[name];
    const value = stats[name] ?? 0;
    if (name === 'winRate') {
      const [own, usual] = [percent(value), percent(median)];
      const gap = parseFloat(own) - parseFloat(usual);
      return {
        value: own,
        median: usual,
        delta: t('points', {value: signed(gap), count: Math.abs(gap)}),
      };
    }
    const decimals = DECIMALS[name];
    const [own, usual] = [fixed(value, decimals), fixed(median, decimals)];
    return {
      value: name === 'imp' ? signed(value, decimals) : own,
      median: name === 'imp' ? signed(median) : usual,
      delta: signed(Number(own) - Number(usual), decimals),
    };
  };

  return (
    <>
      <Column>
        <AppText role="heading" variant="title">
          {t('last', {count: stats.games})}
        </AppText>
        <AppText variant="chip" color="textSecondary">
          {t(`basis.${peers.basis}`, {
            bracket: bracketName(peers.bracket),
            samples: grouped(peers.samples),
          })}
          {stats.turboGames > 0 && ` ${t('turbo', {count: stats.turboGames})}`}
        </AppText>
      </Column>
      <Row wrap gap="md" style={styles.grid}>
        {StatName.options.map(name => {
          const {value, ...comparison} = wordsFor(name);
          const {tone} = peers.comparisons[name];
          return (
            <Card
              key={name}
              accessible
              testID={`stat-${name}`}
              style={[styles.card, name === 'winRate' && styles.wide]}>
              <Column gap="xs">
                <AppText variant="label" color="textSecondary">
                  {t(`name.${name}`)}
                </AppText>
                <Row spread wrap>
                  <AppText variant="headline">{value}</AppText>
                  <Badge accent={tone} label={t(`tone.${tone}`)} />
                </Row>
                <AppText variant="caption" color="textSecondary">
                  {t('delta', comparison)}
                </AppText>
              </Column>
            </Card>
          );
        })}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('legend')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  card: {flexGrow: 1, flexBasis: '40%'},
  wide: {flexBasis: '100%'},
});
