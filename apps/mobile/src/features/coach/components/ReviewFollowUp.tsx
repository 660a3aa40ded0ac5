import type {ReadyReview} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AddGoalButton} from '@features/goals/components/AddGoalButton';
import {CheckMark} from '@features/goals/components/GameChecks';
import {AppText, Card, Column, Row} from '@shared/components';
import {useFollowUp} from '../queries/coach';
import {COACH} from '../strings';

// What the coach adds to a review, which stands without it.

interface Props {
  review: ReadyReview;
}

export function HabitGoal({review}: Props): ReactElement | null {
  const goal = useFollowUp(review).data?.goal;
  return goal ? <AddGoalButton suggestion={goal} /> : null;
}

export function FocusCheck({review}: Props): ReactElement | null {
  const {t} = useTranslation(COACH);
  const focus = useFollowUp(review).data?.focus;
  if (!focus) {
    return null;
  }
  return (
    <Card role="region" aria-label={t('followUp.title')}>
      <Row top gap="md">
        <CheckMark passed={focus.passed} />
        <Column fill gap="xs">
          <AppText role="heading" variant="overline" color="textSecondary">
            {t('followUp.title')}
          </AppText>
          <AppText variant="row">
            {focus.title === review.habitPlan.title
              ? t('followUp.sameHabit')
              : focus.title}
          </AppText>
          <AppText color="textQuiet">{focus.text}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
