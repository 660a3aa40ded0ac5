import type {FastifyInstance, FastifyRequest} from 'fastify';
import {ApiError, badRequest} from './errors';

const LOOPBACK_HOST = /^(?:127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/i;
const ESCAPED_NUL = /(?<!\\)(?:\\\\)*\\u0000/;
const NUL_MESSAGE = 'Text cannot hold a NUL character.';

export function bearerToken({headers}: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/** Local mode signs anyone in, so no web page but its own may reach it, by a request or by DNS rebinding. */
export async function refuseForeignCallers({
  headers,
}: FastifyRequest): Promise<void> {
  const host = LOOPBACK_HOST.exec(headers.host ?? '');
  if (!host) {
    throw new ApiError(
      403,
      'foreign_host',
      'Local mode answers only to localhost. Set PUBLIC_URL to serve others.',
    );
  }
  if (headers.origin !== undefined) {
    const origin = LOOPBACK_HOST.exec(headers.origin.replace('http://', ''));
    if (!origin || origin[1] !== host[1]) {
      throw new ApiError(
        403,
        'foreign_origin',
        'Local mode answers only to its own pages.',
      );
    }
  }
}

/** PostgreSQL cannot store NUL, so it is refused once, here. An empty JSON body counts as none. */
export function screenInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => {
      if (text === '') {
        done(null, undefined);
      } else if (ESCAPED_NUL.test(text)) {
        done(badRequest(NUL_MESSAGE));
      } else {
        void parseJson(request, text, done);
      }
    },
  );
  app.addContentTypeParser<string>(
    '*',
    {parseAs: 'string'},
    (_request, text, done) =>
      done(
        text === ''
          ? null
          : new ApiError(
              415,
              'unsupported_media_type',
              'Send the body as application/json.',
            ),
      ),
  );
  app.addHook('onRequest', async request => {
    if (request.url.includes('%00')) {
      throw badRequest(NUL_MESSAGE);
    }
  });
}
