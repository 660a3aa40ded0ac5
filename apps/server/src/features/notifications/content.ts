import {at, type GameAgainstFocus} from '@gma/analysis';
import type {NotificationKind, ReviewContent} from '@gma/contract';
import {
  sayFriendsFinished,
  sayReportReady,
  sayReviewReady,
  sayTestNotification,
  type FriendGame,
} from '@gma/wording';
import type {ReportRow} from '../reports/tables';
import type {Content} from './tables';

export function reviewContent(
  reviewId: string,
  review: ReviewContent,
  focus: GameAgainstFocus | null,
): Content {
  return {...sayReviewReady(review, focus), target: {type: 'review', reviewId}};
}

export function reportContent({id, content, nextFocus}: ReportRow): Content {
  return {
    ...sayReportReady({...content, nextFocus}),
    target: {type: 'report', reportId: id},
  };
}

export interface FriendLine extends FriendGame {
  accountId: number;
  matchId: number;
}

/** For all the friends in one match. A tap opens it as the first of them played it. */
export function friendContent(lines: FriendLine[]): Content {
  const {accountId, matchId} = at(lines, 0);
  return {
    ...sayFriendsFinished(lines),
    target: {type: 'friendGame', playerId: String(accountId), matchId},
  };
}

export function testContent(kind: NotificationKind): Content {
  return {...sayTestNotification(kind), target: {type: 'inbox'}};
}
