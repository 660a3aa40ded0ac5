import {
  Goal,
  GoalChange,
  GoalInput,
  GoalList,
  GoalTick,
  MatchId,
} from '@gma/contract';
import {desc, eq} from 'drizzle-orm';
import {z} from 'zod';
import type {Feature} from '../../core/feature';
import {changeGoal, createGoal, deleteGoal, tickGoal} from './changes';
import {
  advanceOnImport,
  advanceOnRecording,
  advanceOnTimeline,
  completeOldGoals,
} from './progress';
import {ownGoal, toGoal} from './queries';
import {goals} from './tables';

const GoalParams = z.object({id: z.guid()});

export const goalsFeature: Feature = {
  name: 'goals',
  hooks: [
    advanceOnImport,
    advanceOnRecording,
    advanceOnTimeline,
    completeOldGoals,
  ],
  routes(api, ctx) {
    api.get(
      '/goals',
      {
        schema: {
          summary: 'Every goal, newest first',
          response: {200: GoalList},
        },
      },
      async ({caller}) => {
        const rows = await ctx.db
          .select()
          .from(goals)
          .where(eq(goals.userId, caller.id))
          .orderBy(desc(goals.createdAt), goals.id);
        return {goals: rows.map(toGoal)};
      },
    );

    api.post(
      '/goals',
      {
        schema: {
          summary: 'Set a goal, or return the open one that is the same',
          body: GoalInput,
          response: {200: Goal},
        },
      },
      async ({caller, body}) => toGoal(await createGoal(ctx, caller.id, body)),
    );

    api.get(
      '/goals/:id',
      {
        schema: {
          summary: 'One goal',
          params: GoalParams,
          response: {200: Goal},
        },
      },
      async ({caller, params}) =>
        toGoal(await ownGoal(ctx.db, caller.id, params.id)),
    );

    api.route({
      method: ['PATCH', 'PUT'],
      url: '/goals/:id',
      schema: {
        summary: 'Edit, archive or restore a goal',
        params: GoalParams,
        body: GoalChange,
        response: {200: Goal},
      },
      handler: async ({caller, params, body}) =>
        toGoal(await changeGoal(ctx, caller.id, params.id, body)),
    });

    api.put(
      '/goals/:id/games/:matchId',
      {
        schema: {
          summary: 'Say whether a yes-or-no goal was kept in one game',
          params: GoalParams.extend({matchId: z.coerce.number().pipe(MatchId)}),
          body: GoalTick,
          response: {200: Goal},
        },
      },
      async ({caller, params, body}) =>
        toGoal(await tickGoal(ctx, caller.id, params, body.passed)),
    );

    api.delete(
      '/goals/:id',
      {schema: {summary: 'Delete a goal', params: GoalParams}},
      async ({caller, params}, reply) => {
        await deleteGoal(ctx, caller.id, params.id);
        return reply.status(204).send();
      },
    );
  },
};
