import type {Place} from '@gma/contract';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {mapColors} from '@shared/constants';
import {
  circle,
  cross,
  diamond,
  eye,
  square,
  type Building,
} from '../../services/mapShapes';

// Marks are drawn in few paths, and only when they change, which keeps a drag along the chart smooth.

interface Props {
  places: Place[];
  color: string;
  /** In grid units. */
  size: number;
}

const drawn = <Mark extends Place>(
  places: Mark[],
  shape: (place: Mark) => string,
): string => places.map(shape).join('');

const OUTLINE = {stroke: mapColors.outline, strokeLinejoin: 'round'} as const;
const BUILDING_SIZES = {
  tower: 2,
  meleeBarracks: 1.2,
  rangedBarracks: 1.2,
  ancient: 3.8,
};

export const BuildingMarks = memo(function BuildingMarksView({
  places,
  color,
  size,
}: Omit<Props, 'places'> & {
  places: (Place & Pick<Building, 'kind' | 'tier'>)[];
}): ReactElement | null {
  const shapeOf = (
    building: Place & Pick<Building, 'kind' | 'tier'>,
  ): string => {
    const shape = building.kind === 'ancient' ? diamond : square;
    const scale = building.tier === 4 ? 0.6 : 1;
    return shape(building, BUILDING_SIZES[building.kind] * scale * size);
  };
  return places.length === 0 ? null : (
    <Path
      {...OUTLINE}
      d={drawn(places, shapeOf)}
      fill={color}
      strokeWidth={0.7}
    />
  );
}, isEqual);

/** Round for the player's team and a diamond for the enemy, so that colour is not the only sign. */
export const DeathMarks = memo(function DeathMarksView({
  places,
  color,
  size,
  isEnemy,
}: Props & {isEnemy?: boolean}): ReactElement | null {
  return places.length === 0 ? null : (
    <>
      <Path
        {...OUTLINE}
        d={drawn(places, place =>
          isEnemy ? diamond(place, size * 1.3) : circle(place, size),
        )}
        fill={color}
        strokeWidth={size / 5}
      />
      <Path
        {...OUTLINE}
        d={drawn(places, place => cross(place, size * 0.38))}
        strokeWidth={size / 4}
        strokeLinecap="round"
      />
    </>
  );
}, isEqual);

const spotOf = ({x, y}: Place): string => `${x},${y}`;

/** Each is a drawing of its own, as the crossing outlines of two on one spot would look dewarded. */
export const WardMarks = memo(function WardMarksView({
  places,
  ...look
}: Props & {isDewarded?: boolean}): ReactElement[] {
  return uniqBy(places, spotOf).map(place => (
    <Ward key={spotOf(place)} x={place.x} y={place.y} {...look} />
  ));
}, isEqual);

const Ward = memo(function WardView({
  color,
  size,
  isDewarded,
  ...place
}: Place & Omit<Props, 'places'> & {isDewarded?: boolean}): ReactElement {
  return isDewarded ? (
    <Path
      d={eye(place, size) + cross(place, size * 0.75)}
      fill={mapColors.outline}
      stroke={color}
      strokeWidth={size / 5}
      strokeLinecap="round"
    />
  ) : (
    <>
      <Path
        {...OUTLINE}
        d={eye(place, size)}
        fill={color}
        strokeWidth={size / 6}
      />
      <Path d={circle(place, size * 0.3)} fill={mapColors.outline} />
    </>
  );
});
