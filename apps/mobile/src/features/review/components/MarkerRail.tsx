import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Touchable, type ChartScale} from '@shared/components';
import {accents, colors, radius, TOUCH_TARGET} from '@shared/constants';
import {gameClock} from '@shared/utils/format';
import type {ChartCursor} from '../hooks/useChartCursor';
import {spreadOut} from '../services/moments';
import {REVIEW} from '../strings';
import {MomentDisc} from './MomentDisc';

export const STEM_OPACITY = 0.45;

const HEIGHT = 58;
const EDGE = 14;

interface Props {
  scale: ChartScale;
  cursor: ChartCursor;
}

/** Moments can be seconds apart, so their markers stand above the plot with room for a thumb, each on a stem to its time. */
export function MarkerRail({scale, cursor}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const places = spreadOut(
    cursor.moments.map(({timeSec}) => scale.x(timeSec)),
    TOUCH_TARGET,
    EDGE,
    scale.width - EDGE,
  );
  // On a narrow screen, many markers share the width rather than cover each other. A tap on the plot also picks one.
  const minWidth = Math.min(
    TOUCH_TARGET,
    Math.max(0, scale.width - 2 * EDGE) / Math.max(1, places.length - 1),
  );
  const markers = cursor.moments.map((moment, index) => ({
    moment,
    left: places[index] ?? 0,
    foot: scale.x(moment.timeSec),
    chosen: moment.id === cursor.chosen?.id,
  }));

  return (
    <View style={styles.rail}>
      <Svg width={scale.width} height={HEIGHT}>
        {markers.map(({moment, left, foot}) => (
          <Path
            key={moment.id}
            d={`M${left} 32C${left} 50 ${foot} 42 ${foot} ${HEIGHT}`}
            fill="none"
            stroke={colors[accents[moment.accent].strong]}
            strokeOpacity={STEM_OPACITY}
          />
        ))}
      </Svg>
      {markers.map(({moment, left, chosen}) => {
        const facts = {time: gameClock(moment.timeSec), title: moment.title};
        return (
          <Touchable
            key={moment.id}
            aria-label={
              moment.mistake
                ? t('chart.mistakeMarker', {
                    ...facts,
                    rank: moment.mistake.rank,
                  })
                : t('chart.bestMarker', facts)
            }
            aria-selected={chosen}
            onPress={() => cursor.choose(moment)}
            style={[
              styles.marker,
              {minWidth, width: minWidth, left: left - minWidth / 2},
            ]}>
            <View style={[styles.ring, chosen && styles.chosen]}>
              <MomentDisc moment={moment} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {height: HEIGHT},
  marker: {position: 'absolute', top: 0, alignItems: 'center'},
  ring: {
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: {borderColor: colors.text, backgroundColor: colors.card},
});
