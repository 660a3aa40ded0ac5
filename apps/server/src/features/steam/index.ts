import cookies from '@fastify/cookie';
import {SignInStart} from '@gma/contract';
import {SECOND_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Feature} from '../../core/feature';
import {PUBLIC} from '../../core/http';
import {issueCode, returnLink} from '../auth/signInCodes';
import {
  ATTEMPT_LIFE_MS,
  CALLBACK_PATH,
  dropSpentSignIns,
  newAttempt,
  returnAddress,
  spendOnce,
  startOf,
} from './attempts';
import {isConfirmed, loginUrl, provider, readClaim} from './openId';

/** Sign-in through Steam's OpenID page. Local mode has a page of its own instead. */
export const steamFeature: Feature = {
  name: 'steam',
  sweeps: [dropSpentSignIns],
  // Reads its setting now, so that a bad one stops the server.
  start: ctx => void provider(ctx),
  async routes(api, ctx) {
    const {publicUrl} = ctx.config;
    if (!publicUrl) {
      return;
    }
    await api.register(cookies);
    const secure = new URL(publicUrl).protocol === 'https:';
    // The prefix keeps neighbouring subdomains from planting one.
    const cookie = `${secure ? '__Host-' : ''}gma_sign_in`;

    api.get(
      '/auth/start',
      {
        config: PUBLIC,
        schema: {
          summary: "Send the browser to Steam's sign-in page",
          querystring: SignInStart,
        },
      },
      ({query}, reply) => {
        const attempt = newAttempt(ctx, query);
        return reply
          .header('cache-control', 'no-store')
          .setCookie(cookie, attempt, {
            path: '/',
            secure,
            httpOnly: true,
            sameSite: 'lax',
            maxAge: ATTEMPT_LIFE_MS / SECOND_MS,
          })
          .redirect(loginUrl(ctx, returnAddress(ctx, attempt, query)));
      },
    );

    api.get(
      CALLBACK_PATH,
      {config: PUBLIC, schema: {hide: true}},
      async (request, reply) => {
        const query = new URL(request.url, publicUrl).searchParams;
        const client = query.get('client') === 'phone' ? 'phone' : 'web';
        const outcome = await finish(ctx, query, request.cookies[cookie] ?? '');
        return reply
          .header('cache-control', 'no-store')
          .redirect(returnLink({client}, outcome));
      },
    );
  },
};

async function finish(
  ctx: Context,
  query: URLSearchParams,
  attempt: string,
): Promise<{code: string} | {error: string}> {
  if (query.get('openid.mode') === 'cancel') {
    return {error: 'cancelled'};
  }
  const start = startOf(ctx, attempt);
  const claim =
    start && readClaim(ctx, query, returnAddress(ctx, attempt, start));
  if (!start || !claim || query.get('client') !== start.client) {
    return {error: 'refused'};
  }
  const verdict = await isConfirmed(ctx, claim).catch(err => {
    ctx.log.warn({err}, 'Steam did not confirm a sign-in');
    return null;
  });
  if (verdict === null) {
    return {error: 'unavailable'};
  }
  return verdict && (await spendOnce(ctx, attempt, claim.nonce))
    ? {code: await issueCode(ctx, start, claim.accountId)}
    : {error: 'refused'};
}
