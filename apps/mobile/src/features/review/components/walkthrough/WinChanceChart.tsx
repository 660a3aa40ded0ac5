import type {ReviewContent} from '@gma/contract';
import range from 'lodash/range';
import {memo, type ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {Circle, G, Line, Rect} from 'react-native-svg';
import {LineChart, type ChartScale} from '@shared/components';
import {accents, colors, radius} from '@shared/constants';
import {gameClock} from '@shared/utils/format';
import {useChartLabel} from '../../hooks/useChartLabel';
import {chanceAt, type Moment} from '../../services/moments';
import {OWN_LAYER} from './cursor';
import {MarkerRail, RAIL_HEIGHT, STEM_OPACITY} from './MarkerRail';

const CHANCE_TICKS = [0, 0.5, 1].map(value => ({
  value,
  label: `${value * 100}%`,
}));
const MOST_TIME_TICKS = 5;
const TICK_UNIT_SEC = 300;
const KNOB = 14;

interface Props {
  review: ReviewContent;
  moments: Moment[];
  height: number;
  /** The second as `x`, and the win chance as `y`. */
  cursor: Animated.ValueXY;
  onChoose: (index: number) => void;
  onScrub: (timeSec: number) => void;
  onTap: (timeSec: number) => void;
}

/** The cursor is animated and the chosen marker comes by context, so that a drag never draws the plot again. */
export const WinChanceChart = memo(function WinChanceChartView({
  review,
  moments,
  height,
  cursor,
  onChoose,
  onScrub,
  onTap,
}: Props): ReactElement {
  const {winProbability: curve, turningPoint, durationSec} = review;
  const label = useChartLabel(curve);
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

  const drawMarks = ({x, y}: ChartScale): ReactElement[] =>
    moments.map(({id, timeSec, price, accent}) => {
      const ink = colors[accents[accent].strong];
      const top = y(price?.wpBefore ?? chanceAt(curve, timeSec));
      return (
        <G key={id}>
          <Line
            x1={x(timeSec)}
            x2={x(timeSec)}
            y1={0}
            y2={top}
            stroke={ink}
            strokeOpacity={STEM_OPACITY}
          />
          <Circle
            cx={x(timeSec)}
            cy={top}
            r={4}
            fill={ink}
            stroke={colors.card}
            strokeWidth={1.5}
          />
        </G>
      );
    });
  const drawAbove = (scale: ChartScale): ReactElement => (
    <>
      <MarkerRail scale={scale} moments={moments} onChoose={onChoose} />
      <Cursor scale={scale} at={cursor} curve={curve} />
    </>
  );

  return (
    <LineChart
      label={label}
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
      above={drawAbove}
      onScrub={onScrub}
      onTap={onTap}
    />
  );
});

interface CursorProps {
  scale: ChartScale;
  at: Animated.ValueXY;
  curve: ReviewContent['winProbability'];
}

function Cursor({scale, at, curve}: CursorProps): ReactElement {
  const ends = [curve[0]?.timeSec ?? 0, curve.at(-1)?.timeSec ?? 0];
  const translateX = at.x.interpolate({
    inputRange: ends,
    outputRange: ends.map(scale.x),
    extrapolate: 'clamp',
  });
  const translateY = at.y.interpolate({
    inputRange: [0, 1],
    outputRange: [0, 1].map(scale.y),
  });
  return (
    <Animated.View
      testID="chart-cursor"
      style={[
        styles.cursor,
        {height: scale.y(0), transform: [OWN_LAYER, {translateX}]},
      ]}>
      <Animated.View
        style={[styles.knob, {transform: [OWN_LAYER, {translateY}]}]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: 'absolute',
    top: RAIL_HEIGHT,
    left: -1,
    width: 2,
    zIndex: 1,
    pointerEvents: 'none',
    backgroundColor: colors.text,
  },
  knob: {
    width: KNOB,
    height: KNOB,
    marginTop: -KNOB / 2,
    marginLeft: 1 - KNOB / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
});
