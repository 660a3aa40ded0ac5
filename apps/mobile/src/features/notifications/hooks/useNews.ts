import type {NotificationTarget} from '@gma/contract';
import noop from 'lodash/noop';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {queryClient, readEverythingAgain} from '@core/api';
import {push, type PushMessage} from '@core/push';
import {meQuery} from '@shared/queries/me';
import {useMarkRead} from '../queries/reading';
import {watchUpdates} from '../services/updates';
import {openTarget} from '../services/targets';
import {NOTIFICATIONS} from '../strings';

export interface News {
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Listens on every channel. It opens what was tapped outside the app, and returns the latest that arrived inside. */
export function useNews(): [News | null, () => void] {
  const {t} = useTranslation(NOTIFICATIONS);
  const [news, setNews] = useState<News | null>(null);
  const {mutate: markRead} = useMarkRead();

  useEffect(
    () =>
      watchUpdates(reviewId =>
        setNews({
          title: t('reviewFailed.title'),
          body: t('reviewFailed.body'),
          target: {type: 'review', reviewId},
        }),
      ),
    [t],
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
        setNews(alert);
        if (alert.kind === 'weekly_report') {
          readEverythingAgain();
        }
      }
    }
    // With no way to tell whose it is, nothing opens; the inbox still has it.
    return push.onMessage(message => void handle(message).catch(noop));
  }, [markRead]);

  return [news, useCallback(() => setNews(null), [])];
}
