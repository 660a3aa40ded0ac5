import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg from 'react-native-svg';
import {AppText, Row} from '@shared/components';
import {mapColors} from '@shared/constants';
import {flipped} from '../../services/mapShapes';
import {REVIEW} from '../../strings';
import {BuildingMarks, DeathMarks, WardMarks} from './marks';

const places = [{x: 0, y: flipped(0), kind: 'tower' as const, tier: 1}];
const {you, ally, enemy} = mapColors;

const SIGNS = {
  you: <DeathMarks places={places} color={you} size={6.5} />,
  ally: <DeathMarks places={places} color={ally} size={6} />,
  enemy: <DeathMarks places={places} color={enemy} size={5.5} isEnemy />,
  tower: <BuildingMarks places={places} color={ally} size={2.4} />,
  observer: <WardMarks places={places} color={ally} size={7.5} />,
  dewarded: <WardMarks places={places} color={ally} size={7} isDewarded />,
};
export type Sign = keyof typeof SIGNS;

export const MapSign = memo(function MapSignView({
  sign,
}: {
  sign: Sign;
}): ReactElement {
  return (
    <Svg width={16} height={16} viewBox="-8 -8 16 16">
      {SIGNS[sign]}
    </Svg>
  );
});

/** Screen readers skip it: the map's own label has the facts. */
export function MapKey({signs}: {signs: Sign[]}): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Row aria-hidden wrap gap="md">
      {signs.map(sign => (
        <Row key={sign} gap="xs">
          <MapSign sign={sign} />
          <AppText variant="caption" color="textSecondary">
            {t(`map.key.${sign}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
