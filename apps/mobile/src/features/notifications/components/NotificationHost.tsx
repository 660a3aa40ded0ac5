import type {ReactElement, ReactNode} from 'react';
import {BannerProvider} from '@shared/components';
import {useBannerQueue} from '../hooks/useBannerQueue';
import {useCurrentRoute} from '../hooks/useCurrentRoute';
import {useDelivery} from '../hooks/useDelivery';
import {useReadOnScreen} from '../hooks/useReadOnScreen';
import {NewsBanner} from './NewsBanner';

/** Surrounds the signed-in screens with all that notifications need. */
export function NotificationHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const route = useCurrentRoute();
  const {shown, waiting, next} = useBannerQueue(route);
  useDelivery();
  useReadOnScreen(route);
  return (
    <BannerProvider
      banner={
        shown && (
          <NewsBanner
            key={shown.collapseId}
            news={shown}
            waiting={waiting}
            onClose={next}
          />
        )
      }>
      {children}
    </BannerProvider>
  );
}
