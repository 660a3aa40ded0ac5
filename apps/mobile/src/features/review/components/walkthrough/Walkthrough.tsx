import type {ReviewContent} from '@gma/contract';
import clamp from 'lodash/clamp';
import {useCallback, useMemo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Column} from '@shared/components';
import {colors, space} from '@shared/constants';
import {useWalkPosition} from '../../hooks/useWalkPosition';
import {momentsOf, nearestTo} from '../../services/moments';
import {ChosenIndex, CursorReading} from './cursor';
import {MapPanel} from './MapPanel';
import {MomentPager} from './MomentPager';
import {StepBar} from './StepBar';
import {WinChanceChart} from './WinChanceChart';

interface Props {
  review: ReviewContent;
  momentId: string | undefined;
  /** Opens at this time instead, on its moment if it has one. */
  startSec?: number;
}

/** The chart and the map stay in view over the cards, and all three show the same moment. */
export function Walkthrough({review, momentId, startSec}: Props): ReactElement {
  const moments = useMemo(() => momentsOf(review), [review]);
  const {index, moment, reading, cursor, choose, scrub, jumpTo} =
    useWalkPosition(review, moments, {momentId, startSec});

  const chooseNear = useCallback(
    (sec: number) =>
      moments.length > 0 ? choose(nearestTo(moments, sec)) : jumpTo(sec),
    [moments, choose, jumpTo],
  );

  // A short phone, or large text, leaves more of the screen to the card.
  const {width, height, fontScale} = useWindowDimensions();
  const room = height / Math.sqrt(Math.max(1, fontScale));
  const chartHeight = clamp(Math.round(room * 0.13 - 24), 52, 110);
  const mapSize = Math.round(clamp(room * 0.28 - 52, 104, width * 0.52));

  return (
    <>
      <Column gap="sm" style={styles.board}>
        <ChosenIndex value={index}>
          <WinChanceChart
            review={review}
            moments={moments}
            height={chartHeight}
            cursor={cursor}
            onChoose={choose}
            onScrub={scrub}
            onTap={chooseNear}
          />
        </ChosenIndex>
        <CursorReading value={reading}>
          <MapPanel
            review={review}
            size={mapSize}
            timeSec={reading.timeSec}
            moment={moment}
            onScrub={jumpTo}
          />
        </CursorReading>
      </Column>
      <MomentPager
        review={review}
        moments={moments}
        index={index}
        slides={moment !== undefined}
        onChoose={choose}
      />
      <StepBar index={index} moments={moments} onChoose={choose} />
    </>
  );
}

const styles = StyleSheet.create({
  board: {
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
