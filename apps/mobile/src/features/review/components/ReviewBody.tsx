import type {ReadyReview} from '@gma/contract';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import {View} from 'react-native';
import {PageScroll} from '@shared/components';
import {useAfterFirstFrame} from '../hooks/useAfterFirstFrame';
import {usePageJumps} from '../hooks/usePageJumps';
import {BuildCard} from './evidence/BuildCard';
import {DamageCard} from './evidence/DamageCard';
import {FightCard} from './evidence/FightCard';
import {HeroPlayCard} from './evidence/HeroPlayCard';
import {LaneCard} from './evidence/LaneCard';
import {MapCard} from './evidence/MapCard';
import {MistakeCard} from './evidence/MistakeCard';
import {RecapCard} from './evidence/RecapCard';
import {StoryCard} from './evidence/StoryCard';
import {StrengthCard} from './evidence/StrengthCard';
import {HabitCard} from './summary/HabitCard';
import {SummaryCard} from './summary/SummaryCard';

export function ReviewBody({review}: {review: ReadyReview}): ReactElement {
  const {page, jumpTo} = usePageJumps();
  const story = useRef<View>(null);
  const strengths = useRef<View>(null);
  // A tap can come before the evidence is drawn, so the jump waits for it. An object, so that each tap is a new one.
  const [jump, setJump] = useState<{to: RefObject<View | null>}>();
  const showsEvidence = useAfterFirstFrame() || jump !== undefined;
  useEffect(() => {
    if (jump) {
      jumpTo(jump.to);
    }
  }, [jump, jumpTo]);
  // Nobody played a position in a walkover, so there is nothing to coach.
  const wasPlayed = review.position !== null;

  return (
    <PageScroll ref={page}>
      <SummaryCard
        review={review}
        onStrength={() => setJump({to: strengths})}
        onCause={() => setJump({to: story})}
      />
      {wasPlayed && <HabitCard review={review} />}
      {wasPlayed && showsEvidence && (
        <>
          <View ref={story} collapsable={false}>
            <StoryCard review={review} />
          </View>
          <HeroPlayCard review={review} />
          <MistakeCard review={review} />
          <RecapCard review={review} />
          {review.strengths.length > 0 && (
            <View ref={strengths} collapsable={false}>
              <StrengthCard review={review} />
            </View>
          )}
          {review.pictures && (
            <MapCard review={review} pictures={review.pictures} />
          )}
          <DamageCard review={review} />
          <BuildCard review={review} />
          <LaneCard review={review} />
          <FightCard review={review} />
        </>
      )}
    </PageScroll>
  );
}
