import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AskCoachButton} from '@features/chat/components/AskCoachButton';
import {PermissionPrompt} from '@features/notifications/components/PermissionPrompt';
import type {ScreenProps} from '@shared/routes';
import {IconButton, PageFrame, QueryState} from '@shared/components';
import {ReviewBody} from '../components/ReviewBody';
import {UnfinishedBody} from '../components/UnfinishedBody';
import {useOpenOrReturn} from '../hooks/useOpenOrReturn';
import {useReview} from '../queries/review';
import {REVIEW} from '../strings';

export function ReviewScreen({route}: ScreenProps<'Review'>): ReactElement {
  const {t} = useTranslation(REVIEW);
  const query = useReview(route.params.reviewId);
  const openOrReturn = useOpenOrReturn();
  const {data} = query;
  return (
    <PageFrame
      title={t('title')}
      actions={
        data && (
          <IconButton
            icon="scoreboard-outline"
            label={t('scoreboard')}
            onPress={() => openOrReturn('MatchDetail', {matchId: data.matchId})}
          />
        )
      }
      footer={data?.status === 'ready' && <AskCoachButton review={data} />}>
      {data && <PermissionPrompt />}
      <QueryState query={query}>
        {review =>
          review.status === 'ready' ? (
            <ReviewBody key={review.id} review={review} />
          ) : (
            <UnfinishedBody review={review} />
          )
        }
      </QueryState>
    </PageFrame>
  );
}
