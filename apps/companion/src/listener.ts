import type {AddressInfo} from 'node:net';
import type {FeedDigest} from '@gma/contract';
import fastify from 'fastify';
import {z} from 'zod';
import {digestOf} from './digest';

/** A spectator's post, the largest that the game makes, is a fraction of this. */
const POST_LIMIT_BYTES = 1024 * 1024;

export interface Listener {
  url: string;
  close(): Promise<void>;
}

/** Takes the game's posts, from this computer only. A bad one is refused, and changes nothing. */
export async function listenToGame(
  port: number,
  token: string,
  onPost: (digest: FeedDigest, post: unknown) => void,
): Promise<Listener> {
  const Signed = z.object({auth: z.object({token: z.literal(token)})});
  const app = fastify({
    bodyLimit: POST_LIMIT_BYTES,
    forceCloseConnections: true,
  });
  app.post('/gsi', ({body}, reply) => {
    if (!Signed.safeParse(body).success) {
      return reply.status(401).send('The token is not the one in the config.');
    }
    try {
      onPost(digestOf(body), body);
      return reply.send();
    } catch (error) {
      if (error instanceof z.ZodError) {
        return reply.status(400).send(z.prettifyError(error));
      }
      throw error;
    }
  });
  await app
    .listen({host: '127.0.0.1', port})
    .catch((cause: NodeJS.ErrnoException) => {
      throw cause.code === 'EADDRINUSE'
        ? new Error(
            `Port ${port} is in use. Close the other companion, or choose another port with --port.`,
          )
        : cause;
    });
  const bound = app.server.address() as AddressInfo;
  return {url: `http://127.0.0.1:${bound.port}/gsi`, close: () => app.close()};
}
