import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Row} from '@shared/components';
import {accents} from '@shared/constants';
import {dotted, gameClock, signed, winChance} from '@shared/utils/format';
import type {Moment} from '../services/moments';
import {REVIEW} from '../strings';
import {MomentDisc} from './MomentDisc';

/** What happened at a moment, what it was worth and, for a mistake, what to do instead. */
export function MomentStory({moment}: {moment: Moment}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const {mistake} = moment;
  const ink = accents[moment.accent].strong;
  return (
    <Column gap="sm">
      <Row top>
        <MomentDisc moment={moment} />
        <Column fill>
          <Row top wrap gap="xs">
            <AppText variant="row" style={styles.title}>
              {moment.title}
            </AppText>
            <AppText testID="points" variant="row" bold color={ink}>
              {t('points', {points: signed(moment.points, 1)})}
            </AppText>
          </Row>
          <AppText variant="caption" color="textSecondary">
            {dotted(
              gameClock(moment.timeSec),
              mistake && t(`mistakes.severity.${mistake.severity}`),
              t('swing', {
                before: winChance(moment.wpBefore),
                after: winChance(moment.wpAfter),
              }),
            )}
          </AppText>
        </Column>
      </Row>
      <AppText color="textQuiet">{moment.text}</AppText>
      {mistake && (
        <AppText color="primaryDeep">
          <AppText bold color="primaryDeep">
            {t('mistakes.instead')}
          </AppText>{' '}
          {mistake.advice}
        </AppText>
      )}
    </Column>
  );
}

// With large text the points drop under the title, rather than squeeze it.
const styles = StyleSheet.create({title: {flex: 1, minWidth: '55%'}});
