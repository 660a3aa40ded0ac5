import {resolve} from 'node:path';
import compress from '@fastify/compress';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import websocket from '@fastify/websocket';
import {ErrorReply, WEB_SIGN_IN_PATH} from '@gma/contract';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {SECOND_MS} from '../clock';
import type {Context} from '../context';
import type {Feature} from '../feature';
import {durations} from '../metrics';
import {signedOut} from './errors';
import {bearerToken} from './guards';
import {limitRates} from './rateLimits';
import {limitFrames, SOCKET_OPTIONS} from './socketLimits';
import type {Caller} from './types';

const HIDDEN = {schema: {hide: true}};

const requestDurations = durations(
  'gma_request_duration_seconds',
  'From a request to the end of its reply',
  ['method', 'route', 'status'],
);

interface Routes {
  features: readonly Feature[];
  findCaller(ctx: Context, token: string): Promise<Caller | null>;
  webRoot?: string;
  hasDocs?: boolean;
}

export async function mountRoutes(
  app: FastifyInstance,
  ctx: Context,
  {features, findCaller, webRoot, hasDocs}: Routes,
): Promise<void> {
  await app.register(websocket, {options: SOCKET_OPTIONS});
  app.websocketServer.on('connection', limitFrames);
  const countRequest = await limitRates(app, ctx.config.requestsPerMinute);
  if (!ctx.config.isLocal) {
    await app.register(compress, {globalDecompression: false});
  }
  if (hasDocs) {
    await mountDocs(app);
  }
  app.addHook('onResponse', async ({method, routeOptions}, reply) =>
    requestDurations(ctx).observe(
      {method, route: routeOptions.url ?? 'unknown', status: reply.statusCode},
      reply.elapsedTime / SECOND_MS,
    ),
  );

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
      scope.addHook('onRequest', async (request, reply) => {
        const {config} = request.routeOptions;
        const token = !config.isPublic && bearerToken(request);
        const caller = token && (await findCaller(ctx, token));
        if (caller) {
          request.caller = caller;
        }
        if (config.rateLimit !== false) {
          await countRequest(request, reply);
        }
        if (!caller && !config.isPublic) {
          throw signedOut();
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
