import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AskCoachButton} from '@features/chat/components/AskCoachButton';
import type {ScreenProps} from '@navigation/routes';
import {PageFrame, QueryState} from '@shared/components';
import {ReviewBody} from '../components/ReviewBody';
import {UnfinishedBody} from '../components/UnfinishedBody';
import {useReview} from '../queries/review';
import {REVIEW} from '../strings';

export function ReviewScreen({route}: ScreenProps<'Review'>): ReactElement {
  const {t} = useTranslation(REVIEW);
  const query = useReview(route.params.reviewId);
  return (
    <PageFrame
      title={t('title')}
      footer={
        query.data?.status === 'ready' && <AskCoachButton review={query.data} />
      }>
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
