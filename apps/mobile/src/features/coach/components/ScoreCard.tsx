import type {ScoreStory} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';
import {
  AppText,
  Badge,
  Card,
  Column,
  Disclosure,
  Row,
} from '@shared/components';
import {colors, motionMs} from '@shared/constants';
import {useReducedMotion} from '@shared/hooks/useReducedMotion';
import {signed} from '@shared/utils/format';
import {COACH} from '../strings';
import {ScoreParts} from './ScoreParts';

const TRENDS = {
  up: {accent: 'good', icon: 'trending-up'},
  down: {accent: 'bad', icon: 'trending-down'},
  steady: {accent: 'neutral', icon: 'trending-neutral'},
} as const;

interface Props {
  score: number;
  story: ScoreStory;
}

export function ScoreCard({score, story}: Props): ReactElement {
  const {t} = useTranslation(COACH);
  const reducedMotion = useReducedMotion();
  const {trend, games} = story;
  return (
    <Card role="region" aria-label={t('score.title')}>
      <Row gap="lg">
        <View accessible role="img" aria-label={t('score.ring', {score})}>
          <AnimatedCircularProgress
            size={92}
            width={10}
            fill={score}
            rotation={0}
            lineCap="round"
            duration={reducedMotion ? 0 : motionMs.normal}
            tintColor={colors.primary}
            backgroundColor={colors.primaryBorder}>
            {() => (
              <AppText variant="headline" maxFontSizeMultiplier={1.2}>
                {score}
              </AppText>
            )}
          </AnimatedCircularProgress>
        </View>
        <Column fill gap="xs">
          <AppText role="heading" variant="title">
            {t('score.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('score.basis', {games})}
          </AppText>
          {trend && (
            <Row>
              <Badge
                {...TRENDS[trend.direction]}
                label={t(`score.trend.${trend.direction}`, {
                  change: signed(trend.change),
                })}
              />
            </Row>
          )}
        </Column>
      </Row>
      {trend && <AppText color="textQuiet">{trend.text}</AppText>}
      <Disclosure label={t('score.parts')}>
        <ScoreParts story={story} />
      </Disclosure>
    </Card>
  );
}
