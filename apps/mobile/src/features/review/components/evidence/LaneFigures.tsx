import type {LaneReport} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Row} from '@shared/components';
import {grouped} from '@shared/utils/format';
import {REVIEW} from '../../strings';

export function LaneFigures({
  figures,
}: Pick<LaneReport, 'figures'>): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="overline" color="textSecondary" style={styles.name}>
          {t('lane.at')}
        </AppText>
        <AppText
          aria-hidden
          variant="overline"
          color="textSecondary"
          style={styles.number}>
          {t('lane.you')}
        </AppText>
        <AppText
          aria-hidden
          variant="overline"
          color="textSecondary"
          style={styles.number}>
          {t('lane.peers')}
        </AppText>
      </Row>
      {figures.map(({label, tone, ...figure}) => {
        const value = grouped(figure.value);
        const benchmark =
          figure.benchmark === null
            ? t('lane.noBenchmark')
            : grouped(figure.benchmark);
        return (
          <Row
            key={label}
            accessible
            aria-label={t('lane.figure', {label, value, benchmark})}>
            <AppText color="textQuiet" style={styles.name}>
              {label}
            </AppText>
            <AppText
              bold
              color={tone === 'neutral' ? 'text' : tone}
              style={styles.number}>
              {value}
            </AppText>
            <AppText color="textSecondary" style={styles.number}>
              {benchmark}
            </AppText>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: {flex: 3},
  number: {flex: 2, textAlign: 'right'},
});
