import type {Feature} from '../../core/feature';
import {deleteUser} from './deleteUser';

export const accountFeature: Feature = {
  name: 'account',
  routes(api, ctx) {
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
