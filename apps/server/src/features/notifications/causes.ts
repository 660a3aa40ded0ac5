import {DAY_MS} from '../../core/clock';
import {reportsBuilt} from '../reports/hooks';
import {reviewReady} from '../reviews/hooks';
import {notify} from './notify';
import {reportContent, reviewContent} from './content';

const REVIEW_LIFE_MS = DAY_MS;
const REPORT_LIFE_MS = 3 * DAY_MS;

export const notifyOfReview = reviewReady.subscribe(
  async (ctx, tx, {user, reviewId, content, isUpgrade}) => {
    if (!isUpgrade) {
      await notify(ctx, tx, 'review_ready', [
        {
          userId: user.id,
          cause: reviewId,
          content: reviewContent(reviewId, content),
          expiresAt: ctx.clock.after(REVIEW_LIFE_MS),
        },
      ]);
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
