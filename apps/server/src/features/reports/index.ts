import {
  GameFollowUp,
  MatchId,
  ReportList,
  WeeklyReport,
  WeekStart,
} from '@gma/contract';
import {and, desc, eq, lt} from 'drizzle-orm';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {notFound} from '../../core/http';
import {
  amendForLateGames,
  amendForLateRecording,
  amendForLateReplay,
  amendReport,
} from './amending';
import {buildReports} from './building';
import {followUpOn} from './followUp';
import {buildPastReports} from './pastWeeks';
import {buildOnceImported, moveWithTimeZone, startDueReports} from './schedule';
import {reports, type ReportRow} from './tables';

const PAGE_SIZE = 52;

function toReport({
  id,
  weekStart,
  content,
  nextFocus,
}: ReportRow): WeeklyReport {
  // Fills in the fields that an earlier release did not store.
  return WeeklyReport.parse({id, weekStart, ...content, nextFocus});
}

export const reportsFeature: Feature = {
  name: 'reports',
  jobs: [buildReports, amendReport],
  sweeps: [startDueReports],
  hooks: [
    buildOnceImported,
    buildPastReports,
    moveWithTimeZone,
    amendForLateGames,
    amendForLateRecording,
    amendForLateReplay,
  ],
  routes(api, ctx) {
    api.get(
      '/reports',
      {
        schema: {
          summary: 'The weekly reports, newest first, a year at a time',
          querystring: z.object({
            before: WeekStart.regex(
              /^[12]/,
              'Expected a later year',
            ).optional(),
          }),
          response: {200: ReportList},
        },
      },
      async ({caller, query: {before}}) => {
        const rows = await ctx.db
          .select()
          .from(reports)
          .where(
            and(
              eq(reports.userId, caller.id),
              before ? lt(reports.weekStart, before) : undefined,
            ),
          )
          .orderBy(desc(reports.weekStart))
          .limit(PAGE_SIZE + 1);
        const page = rows.slice(0, PAGE_SIZE);
        const last = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
        return {
          reports: page.map(toReport),
          nextBefore: last?.weekStart ?? null,
        };
      },
    );

    api.get(
      '/reports/:id',
      {
        schema: {
          summary: 'One weekly report',
          params: z.object({id: z.guid()}),
          response: {200: WeeklyReport},
        },
      },
      async ({caller, params}) => {
        const [row] = await ctx.db
          .select()
          .from(reports)
          .where(and(eq(reports.id, params.id), eq(reports.userId, caller.id)));
        if (!row) {
          throw notFound('report');
        }
        return toReport(row);
      },
    );

    api.get(
      '/coach/games/:matchId',
      {
        schema: {
          summary:
            'How one game did against the weekly focus, and a goal for a habit',
          params: z.object({matchId: z.coerce.number().pipe(MatchId)}),
          querystring: z.object({habit: z.string().optional()}),
          response: {200: GameFollowUp},
        },
      },
      ({caller, params, query}) =>
        followUpOn(ctx.db, caller.id, params.matchId, query.habit),
    );
  },
};
