import {memo, useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Touchable, type ChartScale} from '@shared/components';
import {accents, colors, radius, TOUCH_TARGET} from '@shared/constants';
import {gameClock} from '@shared/utils/format';
import {spreadOut, type Moment} from '../../services/moments';
import {REVIEW} from '../../strings';
import {MomentDisc} from '../MomentDisc';
import {ChosenIndex} from './cursor';

export const STEM_OPACITY = 0.45;

export const RAIL_HEIGHT = 48;
const EDGE = 14;

interface Props {
  scale: ChartScale;
  moments: Moment[];
  onChoose: (index: number) => void;
}

/** Moments can be seconds apart, so their markers stand above the plot with room for a thumb, each on a stem to its time. */
export function MarkerRail({scale, moments, onChoose}: Props): ReactElement {
  const chosen = useContext(ChosenIndex);
  const places = spreadOut(
    moments.map(({timeSec}) => scale.x(timeSec)),
    TOUCH_TARGET,
    EDGE,
    scale.width - EDGE,
  );
  // On a narrow screen, many markers share the width rather than cover each other. A tap on the plot also picks one.
  const minWidth = Math.min(
    TOUCH_TARGET,
    Math.max(0, scale.width - 2 * EDGE) / Math.max(1, places.length - 1),
  );
  const markers = moments.map((moment, index) => ({
    moment,
    left: places[index] ?? 0,
    foot: scale.x(moment.timeSec),
  }));

  return (
    <View style={styles.rail}>
      <Svg width={scale.width} height={RAIL_HEIGHT}>
        {markers.map(({moment, left, foot}) => (
          <Path
            key={moment.id}
            d={`M${left} 30C${left} 44 ${foot} 36 ${foot} ${RAIL_HEIGHT}`}
            fill="none"
            stroke={colors[accents[moment.accent].strong]}
            strokeOpacity={STEM_OPACITY}
          />
        ))}
      </Svg>
      {markers.map(({moment, left}, index) => (
        <Marker
          key={moment.id}
          moment={moment}
          index={index}
          left={left}
          width={minWidth}
          isChosen={index === chosen}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

interface MarkerProps extends Pick<Props, 'onChoose'> {
  moment: Moment;
  index: number;
  left: number;
  width: number;
  isChosen: boolean;
}

const Marker = memo(function MarkerView({
  moment,
  index,
  left,
  width,
  isChosen,
  onChoose,
}: MarkerProps): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Touchable
      aria-label={t(`chart.marker.${moment.kind}`, {
        time: gameClock(moment.timeSec),
        title: moment.title,
        rank: moment.mark,
      })}
      aria-selected={isChosen}
      onPress={() => onChoose(index)}
      style={[styles.marker, {minWidth: width, width, left: left - width / 2}]}>
      <View style={[styles.ring, isChosen && styles.chosen]}>
        <MomentDisc moment={moment} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  rail: {height: RAIL_HEIGHT},
  marker: {position: 'absolute', top: -6, alignItems: 'center'},
  ring: {
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: {borderColor: colors.text, backgroundColor: colors.card},
});
