import type {ReadyReview} from '@gma/contract';
import {useRef, type ReactElement} from 'react';
import {View, type ScrollView} from 'react-native';
import {Column, PageScroll} from '@shared/components';
import {space} from '@shared/constants';
import {useReducedMotion} from '@shared/hooks/useReducedMotion';
import {useChartCursor} from '../hooks/useChartCursor';
import type {Moment} from '../services/moments';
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
  const cursor = useChartCursor(review);
  const reducedMotion = useReducedMotion();
  const page = useRef<ScrollView>(null);
  const aboveChart = useRef<View>(null);
  const timed = review.depth === 'full';

  const showOnChart = (moment: Moment): void => {
    cursor.choose(moment);
    aboveChart.current?.measure((_x, _y, _width, height) =>
      page.current?.scrollTo({y: height + space.lg, animated: !reducedMotion}),
    );
  };

  return (
    <PageScroll ref={page}>
      <View ref={aboveChart} collapsable={false}>
        <Column gap="md">
          <VerdictCard review={review} />
          <HabitCard plan={review.habitPlan} />
          <TurningPointCard review={review} />
        </Column>
      </View>
      {timed && <ChartCard review={review} cursor={cursor} />}
      {timed && (
        <MistakeSection
          mistakes={review.mistakes}
          chosen={cursor.chosen}
          onShow={showOnChart}
        />
      )}
      <StrengthSection
        strengths={review.strengths}
        chosen={cursor.chosen}
        onShow={showOnChart}
      />
      <LeakSection leaks={review.leaks} />
      <BuildSection review={review} />
      <LaneSection review={review} />
      <FightSection review={review} />
    </PageScroll>
  );
}
