import type {Pictures} from '@gma/contract';
import isEqual from 'lodash/isEqual';
import {memo, useContext, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText, Column, Row, Sheet, Touchable} from '@shared/components';
import {space} from '@shared/constants';
import {gameClock, winChance} from '@shared/utils/format';
import {
  countsOf,
  fightAt,
  sceneAt,
  sideOf,
  type MapScene,
} from '../../services/mapScene';
import type {Moment} from '../../services/moments';
import {REVIEW} from '../../strings';
import {GameMap} from '../map/GameMap';
import {MapKey, MapSign} from '../map/MapKey';
import {CursorReading} from './cursor';

const STEP_SEC = 60;
/** The panel cannot grow, and the enlarged map repeats its words at any size. */
const CAPPED = {maxFontSizeMultiplier: 1.15} as const;
/** Beside a smaller map there is room for the counts or a note, but not both. */
const ROOMY_MAP = 150;

interface Props {
  pictures: Pictures | null;
  size: number;
  /** The one under the cursor. */
  moment: Moment | undefined;
  onScrub: (timeSec: number) => void;
}

/** The map under the cursor, beside its clock and win chance. */
export function MapPanel({
  pictures,
  size,
  moment,
  onScrub,
}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const {timeSec, p} = useContext(CursorReading);
  const [time, chance] = [gameClock(timeSec), winChance(p)];
  const isRoomy = size >= ROOMY_MAP;
  const clock = (
    <Column
      accessible
      role="slider"
      aria-label={t('chart.title')}
      aria-valuetext={t('chart.reading', {chance, time})}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        onScrub(timeSec + (actionName === 'increment' ? STEP_SEC : -STEP_SEC))
      }
      style={!(isRoomy && pictures) && styles.inLine}>
      <AppText {...CAPPED} variant={isRoomy ? 'headline' : 'title'}>
        {time}
      </AppText>
      <AppText {...CAPPED} variant="label" color="textQuiet">
        {t('chart.chance', {chance})}
      </AppText>
    </Column>
  );
  if (!pictures) {
    return clock;
  }
  const scene = sceneAt(pictures, timeSec);
  const lacksPlace =
    moment?.mistake?.kind.startsWith('death') === true &&
    !scene.deaths.some(
      death =>
        death.player === pictures.player &&
        (death.timeSec ?? timeSec) === timeSec,
    );
  const counts = countsIn(pictures, scene, timeSec);
  return (
    <Row gap="md" top>
      <MapButton
        pictures={pictures}
        scene={scene}
        counts={counts}
        size={size}
      />
      <Column fill gap={isRoomy ? 'sm' : 'xs'}>
        {clock}
        {(isRoomy || !lacksPlace) && <Counts counts={counts} />}
        {lacksPlace && (
          <AppText {...CAPPED} variant="caption" color="textSecondary">
            {t('map.noPlace')}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

interface Count {
  sign: 'tower' | 'observer' | 'ally';
  own: number;
  enemy: number;
}

function countsIn(
  pictures: Pictures,
  scene: MapScene,
  timeSec: number,
): Count[] {
  const marks = [
    ['tower', scene.standing?.filter(({kind}) => kind === 'tower')],
    ['observer', pictures.observers && scene.observers],
    ['ally', fightAt(pictures, timeSec)?.fell.map(player => ({player}))],
  ] as const;
  return marks.flatMap(([sign, found]) =>
    found ? {sign, ...countsOf(pictures, found)} : [],
  );
}

const Counts = memo(function CountsView({
  counts,
}: {
  counts: Count[];
}): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Column aria-hidden>
      <Row gap="xs" style={styles.heads}>
        {(['own', 'enemy'] as const).map(team => (
          <AppText
            key={team}
            allowFontScaling={false}
            variant="tag"
            color="textSecondary"
            style={styles.number}>
            {t(`map.${team}`)}
          </AppText>
        ))}
      </Row>
      {counts.map(({sign, own, enemy}) => (
        <Row key={sign} gap="xs">
          <MapSign sign={sign} />
          <AppText
            {...CAPPED}
            variant="chip"
            color="textQuiet"
            numberOfLines={1}
            style={styles.name}>
            {t(`map.count.${sign}`)}
          </AppText>
          <AppText {...CAPPED} bold color="primary" style={styles.number}>
            {own}
          </AppText>
          <AppText {...CAPPED} bold color="bad" style={styles.number}>
            {enemy}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}, isEqual);

interface MapButtonProps {
  pictures: Pictures;
  scene: MapScene;
  counts: Count[];
  size: number;
}

const MapButton = memo(function MapButtonView({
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

const styles = StyleSheet.create({
  inLine: {flexDirection: 'row', alignItems: 'baseline', gap: space.sm},
  heads: {justifyContent: 'flex-end'},
  name: {flex: 1},
  number: {width: 32, flexShrink: 0, textAlign: 'center'},
});
