import type {ReadyReview} from '@gma/contract';
import {useCallback, useRef, type ReactElement} from 'react';
import {View, type ScrollView} from 'react-native';
import {ReviewFollowUp} from '@features/coach/components/ReviewFollowUp';
import {Column, PageScroll} from '@shared/components';
import {space} from '@shared/constants';
import {useReducedMotion} from '@shared/hooks/useReducedMotion';
import {useChartCursor} from '../hooks/useChartCursor';
import {BuildSection} from './BuildSection';
import {ChartCard} from './ChartCard';
import {FightSection} from './FightSection';
import {HabitCard} from './HabitCard';
import {LaneSection} from './LaneSection';
import {LeakSection} from './LeakSection';
import {MistakeSection} from './MistakeSection';
import {StrengthSection} from './StrengthSection';
import {TurningPointCard} from './TurningPointCard';
import {VerdictCard} from './VerdictCard';

export function ReviewBody({review}: {review: ReadyReview}): ReactElement {
  const reducedMotion = useReducedMotion();
  const page = useRef<ScrollView>(null);
  const aboveChart = useRef<View>(null);
  const timed = review.depth === 'full';

  const revealChart = useCallback(() => {
    aboveChart.current?.measure((_x, _y, _width, height) =>
      page.current?.scrollTo({y: height + space.lg, animated: !reducedMotion}),
    );
  }, [reducedMotion]);
  const cursor = useChartCursor(review, revealChart);

  return (
    <PageScroll ref={page}>
      <View ref={aboveChart} collapsable={false}>
        <Column gap="md">
          <VerdictCard review={review} />
          <HabitCard plan={review.habitPlan} />
          <ReviewFollowUp review={review} />
          <TurningPointCard review={review} />
        </Column>
      </View>
      {timed && <ChartCard review={review} cursor={cursor} />}
      {timed && <MistakeSection mistakes={review.mistakes} cursor={cursor} />}
      <StrengthSection strengths={review.strengths} cursor={cursor} />
      <LeakSection leaks={review.leaks} />
      <BuildSection review={review} />
      <LaneSection review={review} />
      <FightSection review={review} />
    </PageScroll>
  );
}
