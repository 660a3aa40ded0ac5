import {DrizzleQueryError} from 'drizzle-orm';
import fastify, {type FastifyInstance} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {SECOND_MS} from '../clock';
import type {Config} from '../config';
import {notFound, refuseConnection, sendError} from './errors';
import {refuseForeignCallers, screenInput} from './guards';
import {serializeReply} from './replies';

const BODY_LIMIT_BYTES = 64 * 1024;
const RECEIVE_TIMEOUT_MS = 30 * SECOND_MS;

/** The HTTP server without routes. Its logger serves the whole process. */
export function createApp(config: Config): FastifyInstance {
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    // Node's own are 60 and 30 seconds, which would let a request take three times as long.
    http: {
      headersTimeout: RECEIVE_TIMEOUT_MS,
      connectionsCheckingInterval: SECOND_MS,
    },
    clientErrorHandler: refuseConnection,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: sendError,
    logger: {
      level: config.logLevel,
      stream: process.stderr,
      serializers: {
        // No headers and no query: they carry tokens and sign-in codes.
        req: ({method, url}) => ({method, url: url.split('?')[0]}),
        err: loggedError,
      },
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializeReply);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });
  if (config.isLocal) {
    app.addHook('onRequest', refuseForeignCallers);
  }
  screenInput(app);
  return app;
}

/** A failed query's own message lists its values, which can be secrets or whole matches. */
function loggedError(error: Error): {
  type: string;
  message: string;
  stack: string;
} {
  const shown =
    error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  return {type: shown.name, message: shown.message, stack: shown.stack ?? ''};
}
