import type {UnfinishedReview} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOffline} from '@core/connectivity';
import {NotifyPromise} from '@features/notifications/components/NotifyPromise';
import {
  AppText,
  Button,
  EmptyState,
  ErrorNote,
  OfflineReason,
  PageScroll,
  ProgressCard,
} from '@shared/components';
import {COMMON} from '@shared/strings';
import {useReviewRequest} from '../queries/review';
import {REVIEW} from '../strings';

export function UnfinishedBody({
  review,
}: {
  review: UnfinishedReview;
}): ReactElement {
  const {t} = useTranslation([REVIEW, COMMON]);
  const retry = useReviewRequest();
  const isOffline = useOffline();
  const wait = review.waitingForReplay ? 'replay' : 'analysing';
  return (
    <PageScroll>
      <ErrorNote error={retry.error} />
      {review.status === 'pending' ? (
        <ProgressCard title={t(`pending.${wait}`)}>
          <AppText color="textQuiet">{t(`pending.${wait}Text`)}</AppText>
          <NotifyPromise />
        </ProgressCard>
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          title={t('failed.title')}
          hint={review.error ?? t('common:error.unexpected')}>
          <Button
            label={t('common:retry')}
            busy={retry.isPending}
            disabled={isOffline}
            onPress={() => retry.mutate(review.matchId)}
          />
          <OfflineReason text={t('offer.offline')} />
          <AppText variant="caption" color="textSecondary" centered>
            {t('failed.free')}
          </AppText>
        </EmptyState>
      )}
    </PageScroll>
  );
}
