import type {ReadyReview} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AddGoalButton} from '@features/goals/components/AddGoalButton';
import {CheckMark} from '@features/goals/components/GameChecks';
import {AppText, Card, Column, Row} from '@shared/components';
import {useFollowUp} from '../queries/coach';
import {COACH} from '../strings';

/** Under a review's habit: its goal, and how the game did against the weekly focus. The review stands without it. */
export function ReviewFollowUp({review}: {review: ReadyReview}): ReactElement {
  const {t} = useTranslation(COACH);
  const {goal, focus} = useFollowUp(review).data ?? {};
  return (
    <>
      {goal && <AddGoalButton suggestion={goal} />}
      {focus && (
        <Card role="region" aria-label={t('followUp.title')}>
          <Row top gap="md">
            <CheckMark passed={focus.passed} />
            <Column fill gap="xs">
              <AppText role="heading" variant="overline" color="textSecondary">
                {t('followUp.title')}
              </AppText>
              <AppText variant="row">{focus.title}</AppText>
              <AppText color="textQuiet">{focus.text}</AppText>
            </Column>
          </Row>
        </Card>
      )}
    </>
  );
}
