import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PageFrame, QueryState} from '@shared/components';
import type {ScreenProps} from '@shared/routes';
import {UnfinishedBody} from '../components/UnfinishedBody';
import {Walkthrough} from '../components/walkthrough/Walkthrough';
import {useReview} from '../queries/review';
import {REVIEW} from '../strings';

export function WalkthroughScreen({
  route: {
    params: {reviewId, momentId, startSec},
  },
}: ScreenProps<'Walkthrough'>): ReactElement {
  const {t} = useTranslation(REVIEW);
  return (
    <PageFrame title={t('walk.title')}>
      <QueryState query={useReview(reviewId)}>
        {review =>
          review.status === 'ready' ? (
            <Walkthrough
              review={review}
              momentId={momentId}
              startSec={startSec}
            />
          ) : (
            <UnfinishedBody review={review} />
          )
        }
      </QueryState>
    </PageFrame>
  );
}
