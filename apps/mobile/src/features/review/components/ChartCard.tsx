import type {ReviewContent} from '@gma/contract';
import clamp from 'lodash/clamp';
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
import {chanceAt} from '../services/moments';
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
  const {chosen, earlier, later, choose} = cursor;
  // Kept here, so that a drag redraws this card alone. Any new choice of moment ends it.
  const [drag, setDrag] = useState<{timeSec: number; from: ChartCursor} | null>(
    null,
  );
  const draggedSec = drag?.from === cursor ? drag.timeSec : undefined;
  const timeSec =
    draggedSec ?? chosen?.timeSec ?? review.turningPoint?.fromSec ?? 0;
  const p =
    draggedSec === undefined && chosen
      ? chosen.wpBefore
      : chanceAt(review.winProbability, timeSec);
  const reading = t('chart.reading', {
    chance: winChance(p),
    time: gameClock(timeSec),
  });
  const readAt = (sec: number): void =>
    setDrag({
      timeSec: clamp(Math.round(sec), 0, review.durationSec),
      from: cursor,
    });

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
      />
      <AppText variant="caption" color="textSecondary">
        {t(review.turningPoint ? 'chart.hintWithBand' : 'chart.hint')}
      </AppText>
      {chosen && (
        <>
          <Divider />
          <View testID="chosen-moment" aria-live="polite">
            <MomentStory moment={chosen} />
          </View>
        </>
      )}
    </Card>
  );
}
