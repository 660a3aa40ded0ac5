import {NOTIFICATION_SOCKET_PATH, NotificationFrame} from '@gma/contract';
import noop from 'lodash/noop';
import {readAgain, readEverythingAgain} from '@core/api';
import {push} from '@core/push';
import {openSocket} from '@core/socket';
import {inboxQuery} from '@shared/queries/inbox';
import {matchDetailKey, reviewKey} from '@shared/queries/keys';
import {markReviewed} from '@shared/queries/markReviewed';
import {meQuery} from '@shared/queries/me';
import {setSocketConnected} from './socketStatus';

/** Keeps the open app up to date with the backend. Returns how to stop. */
export function watchUpdates(
  onReviewFailed: (reviewId: string) => void,
): () => void {
  let isFirstConnection = true;

  async function handle(frame: NotificationFrame): Promise<void> {
    switch (frame.type) {
      case 'connected': {
        const isLaunch = isFirstConnection;
        isFirstConnection = false;
        setSocketConnected(true);
        if (isLaunch) {
          // The screens have only just read their data, and the badge tells of what came while the app was closed.
          readAgain(inboxQuery.queryKey);
          readAgain(['reviews']);
        } else {
          readEverythingAgain();
        }
        return isLaunch || frame.wasPushed
          ? push.skip(frame.alerts)
          : push.receive(frame.alerts);
      }
      case 'inbox':
        readAgain(inboxQuery.queryKey);
        readAgain(['friends']);
        return push.receive(frame.alerts);
      case 'review':
        if (frame.status === 'failed') {
          onReviewFailed(frame.reviewId);
        } else if (frame.status === 'ready') {
          markReviewed(frame.matchId);
        }
        readAgain(meQuery.queryKey);
        readAgain(matchDetailKey(frame.matchId));
        return readAgain(reviewKey(frame.reviewId));
      case 'report':
        return readAgain(['reports']);
      case 'games':
        return readEverythingAgain();
    }
  }

  const close = openSocket({
    path: NOTIFICATION_SOCKET_PATH,
    frames: NotificationFrame,
    // An alert that the system would not show is still in the inbox.
    onFrame: frame => void handle(frame).catch(noop),
    onDown: () => setSocketConnected(false),
  });
  return () => {
    close();
    setSocketConnected(false);
  };
}
