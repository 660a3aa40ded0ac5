import {DAY_MS} from '../../core/clock';
import {oneGame} from '../matches/coachGames';
import {gameAgainstItsFocus} from '../reports/followUp';
import {reportAmended, reportsBuilt} from '../reports/hooks';
import {reviewReady} from '../reviews/hooks';
import {notify, reword} from './notify';
import {reportContent, reviewContent} from './content';

const REVIEW_LIFE_MS = DAY_MS;
const REPORT_LIFE_MS = 3 * DAY_MS;

export const notifyOfReview = reviewReady.subscribe(
  async (ctx, tx, {user, reviewId, matchId, content, isUpgrade}) => {
    const game = await oneGame(tx, user.id, matchId);
    const focus = game ? await gameAgainstItsFocus(tx, user.id, game) : null;
    const news = {
      userId: user.id,
      cause: reviewId,
      content: reviewContent(reviewId, content, focus),
    };
    if (isUpgrade) {
      await reword(ctx, tx, 'review_ready', news);
    } else {
      const expiresAt = ctx.clock.after(REVIEW_LIFE_MS);
      await notify(ctx, tx, 'review_ready', [{...news, expiresAt}]);
    }
  },
);

export const notifyOfReports = reportsBuilt.subscribe(
  async (ctx, tx, built) => {
    const news = built.map(report => ({
      userId: report.userId,
      cause: report.weekStart,
      content: reportContent(report),
      expiresAt: ctx.clock.after(REPORT_LIFE_MS),
    }));
    await notify(ctx, tx, 'weekly_report', news);
  },
);

export const followAmendedReport = reportAmended.subscribe((ctx, tx, report) =>
  reword(ctx, tx, 'weekly_report', {
    userId: report.userId,
    cause: report.weekStart,
    content: reportContent(report),
  }),
);
