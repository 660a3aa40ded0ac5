import type {ReadyReview} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {coachQuery, useFollowUp} from '@features/coach/queries/coach';
import {AddGoalButton} from '@features/goals/components/AddGoalButton';
import {CheckMark} from '@features/goals/components/GameChecks';
import {AppText, Card, CardHeading, Drill, Row} from '@shared/components';
import {space} from '@shared/constants';
import {REVIEW} from '../../strings';

/** The review's one instruction. The weekly focus gets only a tick or a cross. */
export function HabitCard({review}: {review: ReadyReview}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const plan = review.habitPlan;
  const {focus, goal} = useFollowUp(review).data ?? {};
  const coach = useQuery(coachQuery);
  const openFocus = coach.data?.focus;
  const ownRow = openFocus?.targets.find(
    ({heroId, position}) =>
      (heroId ?? review.heroId) === review.heroId &&
      (position ?? review.position) === review.position,
  );
  // One habit never has two targets, so none shows until the focus is known.
  const target =
    openFocus?.kind === review.habitKind
      ? t('habit.target', {
          measure: openFocus.measure,
          target: (ownRow ?? openFocus).target,
        })
      : plan.target;
  return (
    <Card
      chosen
      role="region"
      aria-label={t('habit.title')}
      style={styles.card}>
      <CardHeading overline={t('habit.title')} title={plan.title} />
      <Drill
        label={t('habit.drill')}
        text={plan.drill}
        target={coach.isLoading ? null : target}
      />
      {focus && (
        <Row role="region" aria-label={t('habit.focus')}>
          <CheckMark passed={focus.passed} />
          <AppText variant="chip" color="textQuiet">
            {focus.title === plan.title
              ? t('habit.sameFocus')
              : t('habit.otherFocus', {title: focus.title})}
          </AppText>
        </Row>
      )}
      <AppText variant="chip" color="textQuiet">
        {plan.evidence}
        {plan.recurrence !== null && (
          <AppText variant="chip" bold color="warning">
            {` ${plan.recurrence}`}
          </AppText>
        )}
      </AppText>
      {goal && <AddGoalButton suggestion={goal} />}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: space.sm}});
