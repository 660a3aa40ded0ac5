import type {ReviewContent} from '@gma/contract';
import range from 'lodash/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Circle, G, Line, Rect} from 'react-native-svg';
import {LineChart, type ChartScale} from '@shared/components';
import {accents, colors} from '@shared/constants';
import {gameClock, winChance} from '@shared/utils/format';
import type {ChartCursor} from '../hooks/useChartCursor';
import {REVIEW} from '../strings';
import {MarkerRail, STEM_OPACITY} from './MarkerRail';

const CHANCE_TICKS = [0, 0.5, 1].map(value => ({
  value,
  label: `${value * 100}%`,
}));
const TALLEST = 180;
const SCREEN_SHARE = 0.22;
const MOST_TIME_TICKS = 5;
const TICK_UNIT_SEC = 300;

interface Props {
  review: ReviewContent;
  cursor: ChartCursor;
  reading: {timeSec: number; p: number};
  onScrub: (timeSec: number) => void;
  onTap: (timeSec: number) => void;
}

export function WinChanceChart({
  review,
  cursor,
  reading,
  onScrub,
  onTap,
}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const {winProbability: curve, turningPoint, durationSec} = review;
  // A short phone keeps room under the chart for the chosen moment's story.
  const height = Math.min(TALLEST, useWindowDimensions().height * SCREEN_SHARE);
  const chances = curve.map(({p}) => p);
  const tickSec =
    Math.ceil(durationSec / MOST_TIME_TICKS / TICK_UNIT_SEC) * TICK_UNIT_SEC;

  const drawBand = ({x, y}: ChartScale): ReactElement | null =>
    turningPoint && (
      <Rect
        x={x(turningPoint.fromSec)}
        width={Math.max(3, x(turningPoint.toSec) - x(turningPoint.fromSec))}
        y={y(1)}
        height={y(0) - y(1)}
        fill={colors.band}
      />
    );

  const drawMarks = ({x, y}: ChartScale): ReactElement => (
    <>
      {cursor.moments.map(({id, timeSec, wpBefore, accent}) => {
        const ink = colors[accents[accent].strong];
        return (
          <G key={id}>
            <Line
              x1={x(timeSec)}
              x2={x(timeSec)}
              y1={0}
              y2={y(wpBefore)}
              stroke={ink}
              strokeOpacity={STEM_OPACITY}
            />
            <Circle
              cx={x(timeSec)}
              cy={y(wpBefore)}
              r={4.5}
              fill={ink}
              stroke={colors.card}
              strokeWidth={1.5}
            />
          </G>
        );
      })}
      <Line
        x1={x(reading.timeSec)}
        x2={x(reading.timeSec)}
        y1={0}
        y2={y(0)}
        stroke={colors.text}
      />
      <Circle
        cx={x(reading.timeSec)}
        cy={y(reading.p)}
        r={6}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
      />
    </>
  );
  const drawRail = (scale: ChartScale): ReactElement => (
    <MarkerRail scale={scale} cursor={cursor} />
  );

  return (
    <LineChart
      label={t('chart.label', {
        start: winChance(chances[0] ?? 0.5),
        low: winChance(Math.min(...chances)),
        high: winChance(Math.max(...chances)),
        end: winChance(chances.at(-1) ?? 0.5),
      })}
      points={curve.map(({timeSec, p}) => ({x: timeSec, y: p}))}
      height={height}
      yRange={[0, 1]}
      baseline={0.5}
      yTicks={CHANCE_TICKS}
      xTicks={range(0, durationSec, tickSec).map(value => ({
        value,
        label: gameClock(value),
      }))}
      behind={drawBand}
      inFront={drawMarks}
      above={cursor.moments.length > 0 ? drawRail : undefined}
      onScrub={onScrub}
      onTap={onTap}
    />
  );
}
