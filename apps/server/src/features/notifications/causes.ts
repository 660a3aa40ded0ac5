import {DAY_MS} from '../../core/clock';
import {reportBuilt} from '../reports/hooks';
import {reviewReady} from '../reviews/hooks';
import {notify} from './notify';
import {reportContent, reviewContent} from './wording';

const REVIEW_LIFE_MS = DAY_MS;
const REPORT_LIFE_MS = 3 * DAY_MS;

export const notifyOfReview = reviewReady.subscribe(
  async (ctx, tx, {user, reviewId, content, isUpgrade}) => {
    if (!isUpgrade) {
      await notify(ctx, tx, [user.id], {
        kind: 'review_ready',
        cause: reviewId,
        content: reviewContent(reviewId, content),
        expiresAt: ctx.clock.after(REVIEW_LIFE_MS),
      });
    }
  },
);

export const notifyOfReport = reportBuilt.subscribe(async (ctx, tx, report) => {
  if (!report.isCatchUp) {
    await notify(ctx, tx, [report.user.id], {
      kind: 'weekly_report',
      cause: report.weekStart,
      content: reportContent(report),
      expiresAt: ctx.clock.after(REPORT_LIFE_MS),
    });
  }
});
