import type {Pictures, ReviewContent} from '@gma/contract';
import {memo, useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Row} from '@shared/components';
import {colors, radius, space} from '@shared/constants';
import {gameClock, winChance} from '@shared/utils/format';
import {
  countsOf,
  fightAt,
  sceneAt,
  type MapScene,
} from '../../services/mapScene';
import type {Moment} from '../../services/moments';
import {REVIEW} from '../../strings';
import {MapSign} from '../map/MapKey';
import {CursorReading} from './cursor';
import {MapButton, type Count} from './MapButton';

const STEP_SEC = 60;
/** The panel cannot grow, and the enlarged map repeats its words at any size. */
const CAPPED = {maxFontSizeMultiplier: 1.15} as const;
/** Beside a smaller map there is room for the counts or a note, but not both. */
const ROOMY_MAP = 150;

interface Props {
  review: ReviewContent;
  size: number;
  timeSec: number;
  /** The one under the cursor. */
  moment: Moment | undefined;
  onScrub: (timeSec: number) => void;
}

/** The map under the cursor, beside its clock and win chance. */
export const MapPanel = memo(function MapPanelView({
  review: {pictures, turningPoint},
  size,
  timeSec,
  moment,
  onScrub,
}: Props): ReactElement {
  const {t} = useTranslation(REVIEW);
  const isRoomy = size >= ROOMY_MAP;
  const clock = (
    <Clock
      isLarge={isRoomy}
      isStacked={isRoomy && pictures !== null}
      onScrub={onScrub}
    />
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
  const isTurning =
    turningPoint !== null &&
    timeSec >= turningPoint.fromSec &&
    timeSec <= turningPoint.toSec;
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
        {isRoomy && isTurning && !lacksPlace && (
          <AppText {...CAPPED} variant="caption" centered style={styles.band}>
            {t('walk.band')}
          </AppText>
        )}
        {lacksPlace && (
          <AppText {...CAPPED} variant="caption" color="textSecondary">
            {t('map.noPlace')}
          </AppText>
        )}
      </Column>
    </Row>
  );
});

interface ClockProps extends Pick<Props, 'onScrub'> {
  isLarge: boolean;
  isStacked: boolean;
}

/** For a screen reader, it also steps through the game by the minute. */
function Clock({isLarge, isStacked, onScrub}: ClockProps): ReactElement {
  const {t} = useTranslation(REVIEW);
  const {timeSec, p} = useContext(CursorReading);
  const [time, chance] = [gameClock(timeSec), winChance(p)];
  return (
    <Column
      accessible
      role="slider"
      aria-label={t('chart.title')}
      aria-valuetext={t('chart.reading', {chance, time})}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        onScrub(timeSec + (actionName === 'increment' ? STEP_SEC : -STEP_SEC))
      }
      style={!isStacked && styles.inLine}>
      <AppText {...CAPPED} variant={isLarge ? 'headline' : 'title'}>
        {time}
      </AppText>
      <AppText {...CAPPED} variant="label" color="textQuiet">
        {t('chart.chance', {chance})}
      </AppText>
    </Column>
  );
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

function Counts({counts}: {counts: Count[]}): ReactElement {
  return (
    <Column aria-hidden>
      <TeamHeads />
      {counts.map(count => (
        <CountRow key={count.sign} {...count} />
      ))}
    </Column>
  );
}

const TeamHeads = memo(function TeamHeadsView(): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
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
  );
});

const CountRow = memo(function CountRowView({
  sign,
  own,
  enemy,
}: Count): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <Row gap="xs">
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
  );
});

const styles = StyleSheet.create({
  inLine: {flexDirection: 'row', alignItems: 'baseline', gap: space.sm},
  band: {
    padding: space.xs,
    borderRadius: radius.input,
    backgroundColor: colors.band,
  },
  heads: {justifyContent: 'flex-end'},
  name: {flex: 1},
  number: {width: 29, flexShrink: 0, textAlign: 'center'},
});
