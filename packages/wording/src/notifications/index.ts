export {sayFriendsFinished, type FriendGame} from './friends';
export {sayReportReady} from './report';
export {sayReviewReady} from './review';
export {sayBurstBody, sayTestNotification, type NotificationText} from './text';
