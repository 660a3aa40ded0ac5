import type {Pictures} from '@gma/contract';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {mapColors} from '@shared/constants';
import {
  circle,
  ROSHAN_PITS,
  TERRAIN,
  viewBoxOf,
} from '../../services/mapShapes';

const ROUNDED = {strokeLinejoin: 'round', strokeLinecap: 'round'} as const;

/** A drawing of its own, so that it is not drawn again when the marks over it change. */
export const Terrain = memo(function TerrainView({
  terrain,
}: Pick<Pictures, 'terrain'>): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBoxOf(terrain)}
      style={StyleSheet.absoluteFill}>
      <Path d={TERRAIN.radiantGround} fill={mapColors.radiantGround} />
      <Path d={TERRAIN.radiantWoods} fill={mapColors.radiantWoods} />
      <Path d={TERRAIN.direWoods} fill={mapColors.direWoods} />
      {(['radiantBase', 'direBase'] as const).map(base => (
        <Path
          key={base}
          {...ROUNDED}
          d={TERRAIN[base]}
          fill={mapColors[base]}
          stroke={mapColors[base]}
          strokeWidth={4}
        />
      ))}
      <Path
        {...ROUNDED}
        d={TERRAIN.lanes}
        fill="none"
        stroke={mapColors.lane}
        strokeWidth={4.5}
      />
      <Path
        {...ROUNDED}
        d={TERRAIN.river}
        fill="none"
        stroke={mapColors.river}
        strokeWidth={7}
      />
      {terrain === 'river_pits' && (
        <Path
          d={ROSHAN_PITS.map(pit => circle(pit, 3.6)).join('')}
          fill={mapColors.direWoods}
          stroke={mapColors.river}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
});
