import type {Route} from '@react-navigation/native';
import {useIsMutating} from '@tanstack/react-query';
import {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {REVIEW_REQUEST} from '@shared/queries/keys';
import {isShowing} from '../services/targets';
import {useIsInView} from './useIsInView';
import {useNews, type News} from './useNews';

const SHOWN_MS = 8000;
/** After a long absence only the newest wait their turn. The inbox has them all. */
const MOST_WAITING = 4;

interface BannerQueue {
  shown: News | undefined;
  waiting: number;
  next: () => void;
}

function withNews(queue: News[], news: News): News[] {
  const place = queue.findIndex(each => each.collapseId === news.collapseId);
  return place < 0
    ? [...queue.slice(0, 1), ...[...queue.slice(1), news].slice(-MOST_WAITING)]
    : queue.map((each, index) => (index === place ? news : each));
}

/** The inbox lists all news but a failed review. */
function isOnScreen(route: Route<string> | undefined, news: News): boolean {
  return (
    isShowing(route, news.target) ||
    (news.kind !== undefined && route?.name === 'Inbox')
  );
}

/** News in the order of arrival, each shown for long enough to read. What is on screen needs no banner. */
export function useBannerQueue(route: Route<string> | undefined): BannerQueue {
  const [queue, setQueue] = useState<News[]>([]);
  useNews(useCallback(news => setQueue(now => withNews(now, news)), []));

  const unseen = queue.filter(news => !isOnScreen(route, news));
  if (unseen.length < queue.length) {
    setQueue(unseen);
  }
  // A quick review can be ready before the tap that asked for it has opened its screen.
  const isOpeningReview = useIsMutating(REVIEW_REQUEST) > 0;
  const shown = useIsInView() && !isOpeningReview ? unseen[0] : undefined;
  const next = useCallback(
    () => setQueue(now => now.filter(news => news !== shown)),
    [shown],
  );

  useEffect(() => {
    if (shown) {
      AccessibilityInfo.announceForAccessibility(
        `${shown.title}. ${shown.body}`,
      );
      const timer = setTimeout(next, SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [shown, next]);

  return {shown, waiting: unseen.length - 1, next};
}
