import {User, UserChange} from '@gma/contract';
import type {Feature} from '../../core/feature';
import {lockCaller} from '../auth/userLocks';
import {requireTimeZone, setTimeZone} from '../auth/users';
import {deleteUser} from './deleteUser';
import {describeUser} from './describeUser';
import {sessionRoutes} from './sessionRoutes';

export const accountFeature: Feature = {
  name: 'account',
  routes(api, ctx) {
    sessionRoutes(api, ctx);

    api.get(
      '/me',
      {schema: {summary: 'The signed-in user', response: {200: User}}},
      ({caller}) => describeUser(ctx, caller.id),
    );

    api.patch(
      '/me',
      {
        schema: {
          summary: 'Change the time zone',
          body: UserChange,
          response: {200: User},
        },
      },
      async ({caller, body}) => {
        const timeZone = requireTimeZone(body.timeZone);
        await ctx.db.transaction(async tx =>
          setTimeZone(ctx, tx, await lockCaller(tx, caller.id), timeZone),
        );
        return describeUser(ctx, caller.id);
      },
    );

    api.delete(
      '/me',
      {
        schema: {
          summary: "Delete all of the user's data, and sign out every device",
        },
      },
      async ({caller}, reply) => {
        await deleteUser(ctx, caller.id);
        return reply.status(204).send();
      },
    );
  },
};
