import type {MatchDetail} from '@gma/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOffline} from '@core/connectivity';
import {AppText, Button, ErrorNote, OfflineReason} from '@shared/components';
import {useOpenOrReturn} from '../hooks/useOpenOrReturn';
import {useReviewRequest} from '../queries/review';
import {REVIEW} from '../strings';
import {QuotaLine} from './QuotaLine';

/** The Review button, with all that the player should know before they spend one. */
export function ReviewOffer({match}: {match: MatchDetail}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const openOrReturn = useOpenOrReturn();
  const {mutate, isPending, error} = useReviewRequest();
  const isOffline = useOffline();
  const open = ({id}: {id: string}): void =>
    openOrReturn('Review', {reviewId: id});

  const {review, kind} = match;
  if (review && review.status !== 'failed') {
    return (
      <Button
        icon="whistle-outline"
        label={t('offer.open')}
        onPress={() => open(review)}
      />
    );
  }
  return (
    <>
      {match.depth === 'scoreboard' && (
        <AppText
          variant="chip"
          color="warning"
          centered
          maxFontSizeMultiplier={1.4}>
          {t(
            match.replayExpected
              ? 'offer.awaitsReplay'
              : 'offer.scoreboardOnly',
          )}
        </AppText>
      )}
      <ErrorNote error={error} />
      <Button
        icon="whistle-outline"
        label={t('offer.create')}
        busy={isPending}
        disabled={isOffline}
        onPress={() => mutate(match.id, {onSuccess: open})}
      />
      <OfflineReason text={t('offer.offline')} />
      {!isOffline && <QuotaLine kind={kind} />}
    </>
  );
}
