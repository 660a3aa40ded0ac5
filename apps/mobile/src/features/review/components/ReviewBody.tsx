import type {ReadyReview} from '@gma/contract';
import {useCallback, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {FocusCheck} from '@features/coach/components/ReviewFollowUp';
import {PageScroll} from '@shared/components';
import {useChartCursor} from '../hooks/useChartCursor';
import {usePageJumps} from '../hooks/usePageJumps';
import {BuildSection} from './BuildSection';
import {ChartCard} from './ChartCard';
import {FightSection} from './FightSection';
import {HabitCard} from './HabitCard';
import {Highlights} from './Highlights';
import {LaneSection} from './LaneSection';
import {LeakSection} from './LeakSection';
import {MistakeSection} from './MistakeSection';
import {StrengthSection} from './StrengthSection';
import {TurningPointCard} from './TurningPointCard';
import {VerdictCard} from './VerdictCard';

export function ReviewBody({review}: {review: ReadyReview}): ReactElement {
  const {page, jumpTo} = usePageJumps();
  const chart = useRef<View>(null);
  const mistakes = useRef<View>(null);
  const strengths = useRef<View>(null);
  const revealChart = useCallback(() => jumpTo(chart), [jumpTo]);
  const cursor = useChartCursor(review, revealChart);

  return (
    <PageScroll ref={page}>
      <VerdictCard review={review}>
        <Highlights
          review={review}
          onMistake={() => jumpTo(mistakes)}
          onStrength={() => jumpTo(strengths)}
        />
      </VerdictCard>
      <HabitCard review={review} />
      <FocusCheck review={review} />
      <TurningPointCard review={review} />
      {review.depth === 'full' && (
        <>
          <View ref={chart} collapsable={false}>
            <ChartCard review={review} cursor={cursor} />
          </View>
          <View ref={mistakes} collapsable={false}>
            <MistakeSection mistakes={review.mistakes} cursor={cursor} />
          </View>
        </>
      )}
      {review.strengths.length > 0 && (
        <View ref={strengths} collapsable={false}>
          <StrengthSection strengths={review.strengths} cursor={cursor} />
        </View>
      )}
      <LeakSection leaks={review.leaks} />
      <BuildSection review={review} />
      <LaneSection review={review} />
      <FightSection review={review} />
    </PageScroll>
  );
}
