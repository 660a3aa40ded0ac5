import {useIsMutating} from '@tanstack/react-query';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Column} from '@shared/components';
import {REVIEW_REQUEST} from '@shared/queries/keys';
import {useCurrentRoute} from '../hooks/useCurrentRoute';
import {useDelivery} from '../hooks/useDelivery';
import {useNews} from '../hooks/useNews';
import {useReadOnScreen} from '../hooks/useReadOnScreen';
import {isShowing} from '../services/targets';
import {NewsBanner} from './NewsBanner';

/** Surrounds the signed-in screens with all that notifications need. */
export function NotificationHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const route = useCurrentRoute();
  const [news, clearNews] = useNews();
  useDelivery();
  useReadOnScreen(route);

  // A quick review can be ready before the tap that asked for it has opened its screen.
  const isOpeningReview = useIsMutating(REVIEW_REQUEST) > 0;
  const isOnScreen = news !== null && isShowing(route, news.target);
  useEffect(() => {
    if (isOnScreen) {
      clearNews();
    }
  }, [isOnScreen, clearNews]);

  return (
    <Column fill>
      {children}
      {news && !isOnScreen && !isOpeningReview && (
        <NewsBanner news={news} onClose={clearNews} />
      )}
    </Column>
  );
}
