import type {Route} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import noop from 'lodash/noop';
import {useEffect} from 'react';
import {push} from '@core/push';
import {inboxQuery} from '@shared/queries/inbox';
import {useMarkRead} from '../queries/reading';
import {isShowing} from '../services/targets';
import {useIsInView} from './useIsInView';

/** Whatever the player has in view is read, however they got there, and what is read leaves the lock screen. */
export function useReadOnScreen(route: Route<string> | undefined): void {
  const {data: inbox, isFetchedAfterMount} = useQuery(inboxQuery);
  const {mutate: markRead} = useMarkRead();
  const isInView = useIsInView();

  useEffect(() => {
    const ids = (inbox?.notifications ?? [])
      .filter(item => !item.read && isShowing(route, item.target))
      .map(item => item.id);
    if (isInView && ids.length > 0) {
      markRead(ids);
    }
  }, [inbox, route, isInView, markRead]);

  useEffect(() => {
    if (inbox && isFetchedAfterMount) {
      push
        .withdrawAllBut(inbox.alerts.map(alert => alert.collapseId))
        .catch(noop);
    }
  }, [inbox, isFetchedAfterMount]);
}
