import {memo, useContext, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Touchable, type ChartScale} from '@shared/components';
import {accents, colors, radius, TOUCH_TARGET} from '@shared/constants';
import {gameClock} from '@shared/utils/format';
import {foremost, spreadOut, type Moment} from '../../services/moments';
import {REVIEW} from '../../strings';
import {MomentDisc} from '../MomentDisc';
import {ChosenIndex} from './cursor';

export const STEM_OPACITY = 0.45;

export const RAIL_HEIGHT = 48;
const EDGE = 12;

interface Props {
  scale: ChartScale;
  moments: Moment[];
  onChoose: (index: number) => void;
}

interface MarkerPlace {
  moment: Moment;
  index: number;
  left: number;
  /** Where its stem meets the plot. */
  foot: number;
}

/** As many as leave each a thumb's width. The rest keep their dots on the plot, where a tap picks the nearest. */
function placeMarkers(moments: Moment[], scale: ChartScale): MarkerPlace[] {
  const room = Math.floor((scale.width - 2 * EDGE) / TOUCH_TARGET) + 1;
  const marked = foremost(moments, room);
  const places = spreadOut(
    marked.map(({timeSec}) => scale.x(timeSec)),
    TOUCH_TARGET,
    EDGE,
    scale.width - EDGE,
  );
  return marked.map((moment, place) => ({
    moment,
    index: moments.indexOf(moment),
    left: places[place] ?? 0,
    foot: scale.x(moment.timeSec),
  }));
}

/** Moments can be seconds apart, so their markers stand above the plot with room for a thumb, each on a stem to its time. */
export function MarkerRail({scale, moments, onChoose}: Props): ReactElement {
  const chosen = useContext(ChosenIndex);
  const markers = useMemo(() => placeMarkers(moments, scale), [moments, scale]);
  return (
    <View style={styles.rail}>
      <Stems markers={markers} width={scale.width} />
      {markers.map(marker => (
        <Marker
          key={marker.moment.id}
          {...marker}
          isChosen={marker.index === chosen}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

const Stems = memo(function StemsView({
  markers,
  width,
}: {
  markers: MarkerPlace[];
  width: number;
}): ReactElement {
  return (
    <Svg width={width} height={RAIL_HEIGHT}>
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
  );
});

interface MarkerProps extends MarkerPlace, Pick<Props, 'onChoose'> {
  isChosen: boolean;
}

const Marker = memo(function MarkerView({
  moment,
  index,
  left,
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
      style={[styles.marker, {left: left - TOUCH_TARGET / 2}]}>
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
