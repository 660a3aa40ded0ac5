import type {ReviewContent} from '@gma/contract';
import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Card,
  Column,
  Divider,
  IconButton,
  Row,
} from '@shared/components';
import {gameClock, winChance} from '@shared/utils/format';
import type {ChartCursor} from '../hooks/useChartCursor';
import {chanceAt, neighboursOf} from '../services/moments';
import {REVIEW} from '../strings';
import {MomentStory} from './MomentStory';
import {WinChanceChart} from './WinChanceChart';

const STEP_SEC = 60;

interface Props {
  review: ReviewContent;
  cursor: ChartCursor;
}

export function ChartCard({review, cursor}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const {moments, chosen, choose} = cursor;
  const {turningPoint} = review;
  // Kept here, so that a drag redraws this card alone. Any new choice of moment ends it.
  const [drag, setDrag] = useState<{timeSec: number; from: ChartCursor} | null>(
    null,
  );
  const draggedSec = drag?.from === cursor ? drag.timeSec : undefined;
  const timeSec = draggedSec ?? chosen?.timeSec ?? turningPoint?.fromSec ?? 0;
  const underCursor = draggedSec === undefined ? chosen : undefined;
  const p = underCursor?.wpBefore ?? chanceAt(review.winProbability, timeSec);
  const [earlier, later] = neighboursOf(moments, underCursor ?? timeSec);
  const reading = t('chart.reading', {
    chance: winChance(p),
    time: gameClock(timeSec),
  });
  const readAt = (sec: number): void =>
    setDrag({
      timeSec: clamp(Math.round(sec), 0, review.durationSec),
      from: cursor,
    });
  const pickNear = (sec: number): void => {
    const nearest = minBy(moments, moment => Math.abs(moment.timeSec - sec));
    return nearest ? choose(nearest) : readAt(sec);
  };

  return (
    <Card role="region" aria-label={t('chart.title')}>
      <Row>
        <Column
          fill
          accessible
          role="slider"
          aria-label={t('chart.title')}
          aria-valuetext={reading}
          accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
          onAccessibilityAction={({nativeEvent}) =>
            readAt(
              timeSec +
                (nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC),
            )
          }>
          <AppText variant="overline" color="textSecondary">
            {t('chart.title')}
          </AppText>
          <AppText variant="title">{reading}</AppText>
        </Column>
        <IconButton
          icon="chevron-left"
          label={t('chart.earlier')}
          disabled={!earlier}
          onPress={() => earlier && choose(earlier)}
        />
        <IconButton
          icon="chevron-right"
          label={t('chart.later')}
          disabled={!later}
          onPress={() => later && choose(later)}
        />
      </Row>
      <WinChanceChart
        review={review}
        cursor={cursor}
        reading={{timeSec, p}}
        onScrub={readAt}
        onTap={pickNear}
      />
      {chosen && (
        <>
          <Divider />
          <View testID="chosen-moment" aria-live="polite">
            <MomentStory moment={chosen} />
          </View>
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        {t(moments.length > 0 ? 'chart.hint' : 'chart.dragHint')}{' '}
        {turningPoint &&
          t('chart.band', {
            from: gameClock(turningPoint.fromSec),
            to: gameClock(turningPoint.toSec),
          })}
      </AppText>
    </Card>
  );
}
