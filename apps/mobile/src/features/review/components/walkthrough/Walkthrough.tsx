import type {ReviewContent} from '@gma/contract';
import clamp from 'lodash/clamp';
import {useCallback, useMemo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Column} from '@shared/components';
import {colors, space} from '@shared/constants';
import {useWalkPosition} from '../../hooks/useWalkPosition';
import {chanceAt, momentsOf, nearestTo} from '../../services/moments';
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
  const {index, draggedSec, followedSec, choose, scrub} = useWalkPosition(
    moments,
    review.durationSec,
    {momentId, startSec},
  );
  const moment = draggedSec === undefined ? moments[index] : undefined;
  const timeSec = draggedSec ?? moment?.timeSec ?? 0;
  const p = moment?.price?.wpBefore ?? chanceAt(review.winProbability, timeSec);
  const reading = useMemo(() => ({timeSec, p}), [timeSec, p]);

  const chooseNear = useCallback(
    (sec: number) =>
      moments.length > 0 ? choose(nearestTo(moments, sec)) : scrub(sec),
    [moments, choose, scrub],
  );

  // A short phone, or large text, leaves more of the screen to the card.
  const {width, height, fontScale} = useWindowDimensions();
  const room = height / Math.sqrt(Math.max(1, fontScale));
  const chartHeight = clamp(Math.round(room * 0.13 - 24), 52, 110);
  const mapSize = Math.round(clamp(room * 0.28 - 52, 104, width * 0.52));

  return (
    <ChosenIndex value={index}>
      <CursorReading value={reading}>
        <Column gap="sm" style={styles.board}>
          <WinChanceChart
            review={review}
            moments={moments}
            height={chartHeight}
            onChoose={choose}
            onScrub={scrub}
            onTap={chooseNear}
          />
          <MapPanel
            review={review}
            size={mapSize}
            timeSec={followedSec ?? timeSec}
            moment={moment}
            onScrub={scrub}
          />
        </Column>
      </CursorReading>
      <MomentPager
        review={review}
        moments={moments}
        index={index}
        onChoose={choose}
      />
      <StepBar index={index} moments={moments} onChoose={choose} />
    </ChosenIndex>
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
