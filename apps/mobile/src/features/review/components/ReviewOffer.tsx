import {
  COUNTED_KINDS,
  FREE_REVIEWS_PER_MONTH,
  type MatchDetail,
} from '@gma/contract';
import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOffline} from '@core/connectivity';
import {AppText, Button, ErrorNote, OfflineReason} from '@shared/components';
import {meQuery} from '@shared/queries/me';
import {useReviewRequest} from '../queries/review';
import {REVIEW} from '../strings';

/** The Review button, with all that the player should know before they spend one. */
export function ReviewOffer({match}: {match: MatchDetail}): ReactElement {
  const {t} = useTranslation(REVIEW);
  const navigation = useNavigation();
  const {data: me} = useQuery(meQuery);
  const {mutate, isPending, error} = useReviewRequest();
  const isOffline = useOffline();
  const open = ({id}: {id: string}): void =>
    navigation.navigate('Review', {reviewId: id});

  const {review, kind} = match;
  const isFree = !COUNTED_KINDS.includes(kind);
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
      {me?.plan === 'free' && !isOffline && (
        <AppText variant="caption" color="textSecondary" centered>
          {isFree
            ? t('offer.free')
            : t('offer.left', {
                count: Math.max(
                  0,
                  FREE_REVIEWS_PER_MONTH - me.reviewsUsedThisMonth,
                ),
                date: moment.utc(me.quotaResetAt).format('D MMMM'),
              })}
        </AppText>
      )}
    </>
  );
}
