import type {NotificationTarget} from '@gma/contract';
import {StackActions, type Route} from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import {readAgain} from '@core/api';
import {navigationRef, type StackParams} from '@shared/routes';

/** A target's other fields are its screen's parameters. */
const SCREENS = {
  review: 'Review',
  report: 'ReportDetail',
  friendGame: 'FriendGame',
  inbox: 'Inbox',
} satisfies Record<NotificationTarget['type'], keyof StackParams>;

/** How the key of each screen's query begins. */
const RESOURCES: Record<NotificationTarget['type'], string> = {
  review: 'reviews',
  report: 'reports',
  friendGame: 'friends',
  inbox: 'notifications',
};

export function isShowing(
  route: Route<string> | undefined,
  {type, ...params}: NotificationTarget,
): boolean {
  return route?.name === SCREENS[type] && isMatch(route.params ?? {}, params);
}

/** What the screen has cached may be older than the notification. */
export function openTarget(target: NotificationTarget): void {
  const {type, ...params} = target;
  readAgain([RESOURCES[type]]);
  if (!isShowing(navigationRef.getCurrentRoute(), target)) {
    navigationRef.dispatch(StackActions.push(SCREENS[type], params));
  }
}
