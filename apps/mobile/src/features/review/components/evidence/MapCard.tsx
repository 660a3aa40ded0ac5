import type {Pictures, ReviewContent} from '@gma/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Chip, Row} from '@shared/components';
import {useWidth} from '../../hooks/useWidth';
import {
  countsOf,
  sceneOfLayer,
  sharesSpot,
  sideOf,
  type MapLayer,
} from '../../services/mapScene';
import {REVIEW} from '../../strings';
import {GameMap} from '../map/GameMap';
import {MapKey, type Sign} from '../map/MapKey';
import {EvidenceCard} from './EvidenceCard';

const SIGNS: Record<MapLayer, Sign[]> = {
  deaths: ['you', 'ally', 'enemy'],
  wards: ['observer', 'dewarded'],
  lane: [],
};

interface Props {
  review: ReviewContent;
  pictures: Pictures;
}

/** The whole game on the map, a layer at a time. */
export function MapCard({
  review: {wardNotes},
  pictures,
}: Props): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  const [width, onLayout] = useWidth();
  const [chosen, setChosen] = useState<MapLayer>();
  const {player, unplacedDeaths} = pictures;
  const layers = (['deaths', 'wards', 'lane'] as const)
    .map(layer => ({layer, scene: sceneOfLayer(pictures, layer)}))
    .filter(({scene: {deaths, observers, dewarded, stays}}) =>
      [deaths, observers, dewarded, stays].some(marks => marks.length > 0),
    );
  const shown = layers.find(({layer}) => layer === chosen) ?? layers[0];
  const notes = wardNotes !== null && (
    <AppText color="textQuiet">{wardNotes}</AppText>
  );
  if (!shown) {
    return notes ? (
      <EvidenceCard title={t('map.layer.wards')}>{notes}</EvidenceCard>
    ) : null;
  }

  const {layer, scene} = shown;
  const hasDied =
    unplacedDeaths > 0 || scene.deaths.some(death => death.player === player);
  const wards = [...scene.observers, ...scene.dewarded];
  const sentence = {
    deaths: `${t('map.deaths', countsOf(pictures, scene.deaths))} ${
      hasDied ? t('map.unplaced', {count: unplacedDeaths}) : t('map.noDeaths')
    }`,
    wards: [
      t('map.wards', {count: wards.length}),
      t('map.dewarded', {count: scene.dewarded.length}),
      ...(sharesSpot(wards) ? [t('map.sameSpot')] : []),
    ].join(' '),
    lane: t('map.lane', {percent: scene.stays[0]?.percent ?? 0}),
  }[layer];
  return (
    <EvidenceCard title={t('map.title')} hint={t(`map.side.${sideOf(player)}`)}>
      {layers.length > 1 && (
        <Row wrap gap="xs">
          {layers.map(each => (
            <Chip
              key={each.layer}
              label={t(`map.layer.${each.layer}`)}
              chosen={each === shown}
              onPress={() => setChosen(each.layer)}
            />
          ))}
        </Row>
      )}
      <View onLayout={onLayout}>
        <GameMap
          pictures={pictures}
          scene={scene}
          label={sentence}
          size={width}
          isCrowded
        />
      </View>
      {SIGNS[layer].length > 0 && <MapKey signs={SIGNS[layer]} />}
      <AppText aria-hidden variant="chip" color="textSecondary">
        {sentence}
      </AppText>
      {notes}
    </EvidenceCard>
  );
}
