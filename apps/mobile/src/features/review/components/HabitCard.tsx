import type {ReadyReview} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HabitGoal} from '@features/coach/components/ReviewFollowUp';
import {
  AppText,
  Badge,
  Card,
  CardHeading,
  Column,
  Drill,
  Row,
} from '@shared/components';
import {REVIEW} from '../strings';

export function HabitCard({review}: {review: ReadyReview}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const plan = review.habitPlan;
  return (
    <Card chosen role="region" aria-label={t('habit.title')}>
      <Column gap="xs">
        <CardHeading overline={t('habit.title')} title={plan.title} />
        <AppText color="textQuiet">{plan.evidence}</AppText>
      </Column>
      {plan.recurrence !== null && (
        <Row>
          <Badge accent="warning" icon="repeat" label={plan.recurrence} />
        </Row>
      )}
      <Drill
        label={t('habit.drill')}
        text={[plan.drill, plan.target].join(' ').trim()}
      />
      <HabitGoal review={review} />
    </Card>
  );
}
