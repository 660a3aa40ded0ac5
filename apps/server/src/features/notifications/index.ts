import type {Feature} from '../../core/feature';
import {followAmendedReport, notifyOfReports, notifyOfReview} from './causes';
import {deliver, startDueDeliveries} from './deliveries';
import {push} from './devices';
import {forgetFormerFriends, notifyFollowers} from './friendGames';
import {dropOldNotifications} from './inbox';
import {refreshOpenApps, serveOpenApps} from './openApps';
import {inboxRoutes, settingsRoutes, testRoute} from './routes';

export const notificationsFeature: Feature = {
  name: 'notifications',
  jobs: [deliver],
  sweeps: [startDueDeliveries, dropOldNotifications],
  hooks: [
    ...refreshOpenApps,
    notifyOfReview,
    notifyOfReports,
    followAmendedReport,
    notifyFollowers,
    ...forgetFormerFriends,
  ],
  // Reads the APNs settings now, so that a bad one stops the server.
  start: ctx => void push(ctx),
  stop: ctx => push(ctx).gateway?.close(),
  routes(api, ctx) {
    inboxRoutes(api, ctx);
    settingsRoutes(api, ctx);
    serveOpenApps(api, ctx);
    if (ctx.config.isLocal) {
      testRoute(api, ctx);
    }
  },
};
