import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {mapColors, radius} from '@shared/constants';
import {
  isOwn,
  type MapScene,
  type Mark,
  type Seat,
} from '../../services/mapScene';
import {flipped, viewBoxOf} from '../../services/mapShapes';
import {BuildingMarks, DeathMarks, WardMarks} from './marks';
import {Terrain} from './Terrain';

/** Marks are as large, in points, as on a map of the usual size. Beyond this range they scale with the map. */
const USUAL_SIZE = 190;
const MARK_SIZE_RANGE = [140, 280] as const;

interface Props {
  pictures: Seat;
  scene: MapScene;
  /** What a screen reader says for the whole picture. */
  label: string;
  size: number;
  /** For a whole game's marks, under which the buildings are only landmarks. */
  isCrowded?: boolean;
}

export const GameMap = memo(function GameMapView({
  pictures,
  scene,
  label,
  size,
  isCrowded,
}: Props): ReactElement {
  const unit = USUAL_SIZE / clamp(size, ...MARK_SIZE_RANGE);
  const {player, terrain} = pictures;
  const teams = [false, true].map(own => ({
    own,
    color: own ? mapColors.ally : mapColors.enemy,
    of: <Each extends Mark>(marks: Each[]): Each[] =>
      marks.filter(mark => isOwn(pictures, mark) === own),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.map, {width: size, height: size}]}>
      <Terrain terrain={terrain} />
      <Svg
        width={size}
        height={size}
        viewBox={viewBoxOf(terrain)}
        style={StyleSheet.absoluteFill}>
        <G opacity={isCrowded ? 0.45 : 1}>
          {teams.map(({color, of}) => (
            <BuildingMarks
              key={color}
              places={of(scene.standing ?? [])}
              color={color}
              size={1}
            />
          ))}
        </G>
        {scene.stays.map(({x, y, percent}) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={flipped(y)}
            r={2.5 + 1.1 * Math.sqrt(percent)}
            fill={mapColors.you}
            fillOpacity={Math.min(0.9, 0.3 + percent / 35)}
          />
        ))}
        {teams.map(({color, of}) => (
          <G key={color}>
            <WardMarks
              places={of(scene.observers)}
              color={color}
              size={5 * unit}
            />
            <WardMarks
              places={of(scene.dewarded)}
              color={color}
              size={5 * unit}
              isDewarded
            />
          </G>
        ))}
        {teams.map(({own, color, of}) => (
          <DeathMarks
            key={color}
            places={of(scene.deaths).filter(death => death.player !== player)}
            color={color}
            size={3.8 * unit}
            isEnemy={!own}
          />
        ))}
        <DeathMarks
          places={scene.deaths.filter(death => death.player === player)}
          color={mapColors.you}
          size={5 * unit}
        />
      </Svg>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    borderRadius: radius.group,
    backgroundColor: mapColors.direGround,
  },
});
