import {resolve} from 'node:path';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import websocket from '@fastify/websocket';
import {ErrorReply, WEB_SIGN_IN_PATH} from '@gma/contract';
import {sql} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import type {Context} from '../context';
import type {Feature} from '../feature';
import {signedOut} from './errors';
import type {Caller} from './types';

const SOCKET_FRAME_LIMIT_BYTES = 64 * 1024;
const HIDDEN = {schema: {hide: true}};

interface Routes {
  features: readonly Feature[];
  findCaller(ctx: Context, token: string): Promise<Caller | null>;
  webRoot: string | undefined;
}

export async function mountRoutes(
  app: FastifyInstance,
  ctx: Context,
  {features, findCaller, webRoot}: Routes,
): Promise<void> {
  await app.register(websocket, {
    options: {maxPayload: SOCKET_FRAME_LIMIT_BYTES},
  });
  await app.register(rateLimit, {global: false});
  if (!ctx.config.isLocal) {
    await app.register(compress, {globalDecompression: false});
  }
  await mountDocs(app);
  app.get('/health', async () => {
    await ctx.db.execute(sql`select 1`);
    return {ok: true};
  });

  app.decorateRequest('caller');
  for (const feature of features) {
    await app.register(async scope => {
      scope.addHook('onRoute', route => {
        route.schema = {
          tags: [feature.name],
          security: route.config?.isPublic ? [] : [{session: []}],
          ...route.schema,
          response: {'4xx': ErrorReply, ...(route.schema?.response ?? {})},
        };
      });
      scope.addHook('onRequest', async request => {
        if (!request.routeOptions.config.isPublic) {
          const token = /^Bearer +(\S+)$/i.exec(
            request.headers.authorization ?? '',
          )?.[1];
          const caller = token && (await findCaller(ctx, token));
          if (!caller) {
            throw signedOut();
          }
          request.caller = caller;
        }
      });
      await feature.routes?.(scope.withTypeProvider(), ctx);
    });
  }

  if (webRoot) {
    await app.register(staticFiles, {root: resolve(webRoot)});
    app.get(WEB_SIGN_IN_PATH, HIDDEN, (_request, reply) =>
      reply.sendFile('index.html'),
    );
  }
}

async function mountDocs(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Game Match Analysis', version: '1'},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, {routePrefix: '/docs'});
  app.get('/openapi.json', HIDDEN, async () => app.swagger());
}
