import type {NotificationKind, NotificationTarget} from '@gma/contract';
import noop from 'lodash/noop';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {queryClient, readEverythingAgain} from '@core/api';
import {push, type PushMessage} from '@core/push';
import {meQuery} from '@shared/queries/me';
import {useMarkRead} from '../queries/reading';
import {openTarget} from '../services/targets';
import {watchUpdates} from '../services/updates';
import {NOTIFICATIONS} from '../strings';

/** What a banner says. */
export interface News {
  /** Later news with the same ID replaces it. */
  collapseId: string;
  /** A failed review has none. */
  kind?: NotificationKind;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Listens on every channel. It opens what was tapped outside the app, and passes on what arrives inside. */
export function useNews(onNews: (news: News) => void): void {
  const {t} = useTranslation(NOTIFICATIONS);
  const {mutate: markRead} = useMarkRead();

  useEffect(
    () =>
      watchUpdates(reviewId =>
        onNews({
          collapseId: reviewId,
          title: t('reviewFailed.title'),
          body: t('reviewFailed.body'),
          target: {type: 'review', reviewId},
        }),
      ),
    [t, onNews],
  );

  useEffect(() => {
    async function handle({alert, tapped}: PushMessage): Promise<void> {
      const me = await queryClient.ensureQueryData(meQuery);
      if (alert.userId !== me.id) {
        return;
      }
      if (tapped) {
        markRead([alert.id]);
        openTarget(alert.target);
      } else {
        onNews(alert);
        if (alert.kind === 'weekly_report') {
          readEverythingAgain();
        }
      }
    }
    // With no way to tell whose it is, nothing opens; the inbox still has it.
    return push.onMessage(message => void handle(message).catch(noop));
  }, [markRead, onNews]);
}
