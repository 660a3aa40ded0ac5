import clamp from 'lodash/clamp';
import {useId, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {ClipPath, Defs, Line, Path, Rect} from 'react-native-svg';
import {colors} from '../constants';
import {AppText} from './AppText';

interface Tick {
  value: number;
  label: string;
}

/** Turns data into points on the chart. */
export interface ChartScale {
  x: (value: number) => number;
  y: (value: number) => number;
  width: number;
  height: number;
}

interface Props {
  /** In order of `x`. */
  points: {x: number; y: number}[];
  yRange: [number, number];
  yTicks: Tick[];
  xTicks?: Tick[];
  /** What a screen reader says for the whole picture. */
  label: string;
  height?: number;
  /** The area is green above this value and red below. Without it the area is blue. */
  baseline?: number;
  /** SVG drawn behind the line, and in front of it. */
  behind?: (scale: ChartScale) => ReactNode;
  inFront?: (scale: ChartScale) => ReactNode;
  /** Views above the plot, in line with it. */
  above?: (scale: ChartScale) => ReactNode;
  /** Gets the `x` under a sideways drag. An upward drag still scrolls the page. */
  onScrub?: (x: number) => void;
  onTap?: (x: number) => void;
}

const INSET = {left: 34, right: 8, top: 8, bottom: 8};
const X_LABEL_WIDTH = 56;
const DRAG_SLOP = 8;

export function LineChart({
  points,
  yRange: [low, high],
  yTicks,
  xTicks = [],
  label,
  height = 160,
  baseline,
  behind,
  inFront,
  above,
  onScrub,
  onTap,
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const clipId = useId().replace(/\W/g, '');
  const first = points[0]?.x ?? 0;
  const last = points.at(-1)?.x ?? 0;
  const span = last - first || 1;
  const plotWidth = Math.max(1, width - INSET.left - INSET.right);
  const scale: ChartScale = {
    x: value => INSET.left + clamp((value - first) / span, 0, 1) * plotWidth,
    y: value =>
      INSET.top +
      ((high - value) / (high - low || 1)) *
        (height - INSET.top - INSET.bottom),
    width,
    height,
  };

  const valueAt = (x: number): number =>
    clamp(first + ((x - INSET.left) / plotWidth) * span, first, last);
  const scrub = ({x}: {x: number}): void => onScrub?.(valueAt(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .enabled(!!onScrub)
      .runOnJS(true)
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
      .onStart(scrub)
      .onUpdate(scrub),
    Gesture.Tap()
      .enabled(!!onTap)
      .runOnJS(true)
      .maxDistance(DRAG_SLOP)
      .onStart(({x}) => onTap?.(valueAt(x))),
  );

  const floor = scale.y(baseline ?? low);
  const trace = points
    .map(
      point => `${scale.x(point.x).toFixed(1)},${scale.y(point.y).toFixed(1)}`,
    )
    .join(' ');
  const area = `M${scale.x(first)},${floor} ${trace} ${scale.x(last)},${floor}Z`;
  const measured = width > 0 && points.length > 0;

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
      {above?.(scale)}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={{height}}>
          {measured && (
            <Svg width={width} height={height}>
              <Defs>
                <ClipPath id={`${clipId}over`}>
                  <Rect width={width} height={floor} />
                </ClipPath>
                <ClipPath id={`${clipId}under`}>
                  <Rect y={floor} width={width} height={height} />
                </ClipPath>
              </Defs>
              {behind?.(scale)}
              {yTicks.map(({value}) => (
                <Line
                  key={value}
                  x1={INSET.left}
                  x2={width - INSET.right}
                  y1={scale.y(value)}
                  y2={scale.y(value)}
                  stroke={
                    value === baseline ? colors.borderStrong : colors.border
                  }
                />
              ))}
              <Path
                d={area}
                clipPath={`url(#${clipId}over)`}
                fill={baseline === undefined ? colors.primary : colors.good}
                fillOpacity={0.16}
              />
              <Path
                d={area}
                clipPath={`url(#${clipId}under)`}
                fill={colors.bad}
                fillOpacity={0.16}
              />
              <Path
                d={`M${trace}`}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {inFront?.(scale)}
            </Svg>
          )}
          {yTicks.map(tick => (
            <AppText
              key={tick.value}
              variant="tag"
              color="textSecondary"
              allowFontScaling={false}
              style={[styles.yLabel, {top: scale.y(tick.value) - 7}]}>
              {tick.label}
            </AppText>
          ))}
        </View>
      </GestureDetector>
      {xTicks.length > 0 && (
        <View aria-hidden style={styles.xAxis}>
          {xTicks.map(tick => (
            <AppText
              key={tick.value}
              variant="tag"
              color="textSecondary"
              centered
              allowFontScaling={false}
              style={[
                styles.xLabel,
                {left: scale.x(tick.value) - X_LABEL_WIDTH / 2},
              ]}>
              {tick.label}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  yLabel: {position: 'absolute', left: 0},
  xAxis: {height: 16},
  xLabel: {position: 'absolute', width: X_LABEL_WIDTH},
});
