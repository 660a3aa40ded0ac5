import {
  COUNTED_KINDS,
  FREE_REVIEWS_PER_MONTH,
  type GameKind,
} from '@gma/contract';
import {useQuery} from '@tanstack/react-query';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@shared/components';
import {meQuery} from '@shared/queries/me';
import {REVIEW} from '../strings';

const RESET_POLL_MS = 60_000;

/** What a review of this kind of game costs a free player. */
export function QuotaLine({kind}: {kind: GameKind}): ReactElement | null {
  const {t} = useTranslation(REVIEW);
  // The month turns by the backend's clock, and nothing announces it.
  const {data: me} = useQuery({
    ...meQuery,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: ({state: {data}}) =>
      data?.plan === 'free' && data.reviewsUsedThisMonth > 0 && RESET_POLL_MS,
  });
  return me?.plan === 'free' ? (
    <AppText variant="caption" color="textSecondary" centered>
      {COUNTED_KINDS.includes(kind)
        ? t('offer.left', {
            count: Math.max(
              0,
              FREE_REVIEWS_PER_MONTH - me.reviewsUsedThisMonth,
            ),
            date: moment.utc(me.quotaResetAt).format('D MMMM'),
          })
        : t('offer.free')}
    </AppText>
  ) : null;
}
