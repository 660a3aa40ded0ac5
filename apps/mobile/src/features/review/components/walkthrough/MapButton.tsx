import type {Pictures} from '@gma/contract';
import isEqual from 'lodash/isEqual';
import {memo, useContext, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {AppText, Sheet, Touchable} from '@shared/components';
import {space} from '@shared/constants';
import {gameClock} from '@shared/utils/format';
import {sideOf, type MapScene} from '../../services/mapScene';
import {REVIEW} from '../../strings';
import {GameMap} from '../map/GameMap';
import {MapKey} from '../map/MapKey';
import {CursorReading} from './cursor';

/** How many of one kind of mark each team has. */
export interface Count {
  sign: 'tower' | 'observer' | 'ally';
  own: number;
  enemy: number;
}

interface MapButtonProps {
  pictures: Pictures;
  scene: MapScene;
  counts: Count[];
  size: number;
}

/** The small map, which opens a large one with its key. */
export const MapButton = memo(function MapButtonView({
  pictures,
  scene,
  counts,
  size,
}: MapButtonProps): ReactElement {
  const {t} = useTranslation(REVIEW);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const label = [
    t(`map.side.${sideOf(pictures.player)}`),
    ...counts.map(({sign, own, enemy}) =>
      t('map.counted', {name: t(`map.count.${sign}`), own, enemy}),
    ),
  ].join(' ');
  const map = {pictures, scene, label};
  return (
    <>
      <Touchable
        testID="moment-map"
        aria-label={`${t('map.enlarge')}. ${label}`}
        onPress={() => setIsEnlarged(true)}>
        <GameMap {...map} size={size} />
      </Touchable>
      {isEnlarged && (
        <EnlargedMap {...map} onClose={() => setIsEnlarged(false)} />
      )}
    </>
  );
}, isEqual);

function EnlargedMap({
  onClose,
  ...map
}: Pick<MapButtonProps, 'pictures' | 'scene'> & {
  label: string;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const time = gameClock(useContext(CursorReading).timeSec);
  const {width, height} = useWindowDimensions();
  return (
    <Sheet visible title={t('map.at', {time})} onClose={onClose}>
      <GameMap {...map} size={Math.min(width, height) - 2 * space.xxl} />
      <MapKey
        signs={['you', 'ally', 'enemy', 'tower', 'observer', 'dewarded']}
      />
      <AppText aria-hidden variant="chip" color="textSecondary">
        {map.label}
      </AppText>
    </Sheet>
  );
}
