import {accountOfSteamId} from '@gma/contract';
import {z} from 'zod';
import {MINUTE_MS} from '../../core/clock';
import {HttpUrl, readSettings} from '../../core/config';
import {perServer, type Context} from '../../core/context';
import {send, UpstreamError, withRetries} from '../../core/upstream';

const NAMESPACE = 'http://specs.openid.net/auth/2.0';
const ANY_IDENTITY = `${NAMESPACE}/identifier_select`;
const CLAIMED_ID = /^https:\/\/steamcommunity\.com\/openid\/id\/(\d{17})$/;
const NONCE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ/;
const NONCE_LIFE_MS = 5 * MINUTE_MS;
const MAX_VERDICT_BYTES = 64 * 1024;
const MUST_BE_SIGNED = [
  'signed',
  'op_endpoint',
  'claimed_id',
  'identity',
  'return_to',
  'response_nonce',
  'assoc_handle',
];

const Settings = z.object({
  STEAM_OPENID_URL: HttpUrl.default('https://steamcommunity.com/openid/login'),
});

/** The only address that is ever contacted: none is taken from a callback. */
export const provider = perServer(({config}) => ({
  url: readSettings(Settings, config.env).STEAM_OPENID_URL,
}));

/** What a callback claims. Until Steam has confirmed it, anyone could have written it. */
export interface Claim {
  accountId: number;
  nonce: string;
  /** The values that were checked, which are the only ones sent on. */
  fields: Record<string, string>;
}

export function loginUrl(ctx: Context, returnTo: string): string {
  return `${provider(ctx).url}?${new URLSearchParams({
    'openid.ns': NAMESPACE,
    'openid.mode': 'checkid_setup',
    'openid.identity': ANY_IDENTITY,
    'openid.claimed_id': ANY_IDENTITY,
    'openid.realm': new URL(returnTo).origin,
    'openid.return_to': returnTo,
  })}`;
}

/** Null unless the callback is well-formed, fresh, and addressed to `returnTo`. */
export function readClaim(
  ctx: Context,
  query: URLSearchParams,
  returnTo: string,
): Claim | null {
  const field = (name: string): string => query.get(`openid.${name}`) ?? '';
  const nonce = field('response_nonce');
  const issuedAt = Date.parse(NONCE_TIME.exec(nonce)?.[0] ?? '');
  const steamId = CLAIMED_ID.exec(field('claimed_id'))?.[1];
  const accountId = steamId ? accountOfSteamId(steamId) : null;
  const signed = field('signed').split(',');
  const isSound =
    new Set(query.keys()).size === query.size &&
    [...query.values()].every(value => !/\p{Cc}/u.test(value)) &&
    field('ns') === NAMESPACE &&
    field('mode') === 'id_res' &&
    field('op_endpoint') === provider(ctx).url &&
    field('identity') === field('claimed_id') &&
    field('return_to') === returnTo &&
    MUST_BE_SIGNED.every(name => signed.includes(name)) &&
    Math.abs(ctx.clock.now().getTime() - issuedAt) <= NONCE_LIFE_MS;
  if (!isSound || accountId === null) {
    return null;
  }
  const fields = Object.fromEntries(
    ['ns', 'sig', ...MUST_BE_SIGNED].map(name => [
      `openid.${name}`,
      field(name),
    ]),
  );
  return {accountId, nonce, fields};
}

/** Asks Steam whether it signed the claim. Throws if Steam gives no verdict. */
export function isConfirmed(ctx: Context, {fields}: Claim): Promise<boolean> {
  const {url} = provider(ctx);
  const {origin} = new URL(url);
  const label = 'Steam sign-in';
  return withRetries(ctx, 'waiting', async () => {
    const {status, text} = await send(ctx, label, url, {
      method: 'POST',
      maxBytes: MAX_VERDICT_BYTES,
      headers: {origin, referer: `${origin}/`},
      form: {...fields, 'openid.mode': 'check_authentication'},
    });
    if (status !== 200) {
      throw new UpstreamError(`${label}: HTTP ${status}`, status);
    }
    const verdict = text.split('\n').find(line => line.startsWith('is_valid:'));
    if (!verdict) {
      throw new UpstreamError(`${label}: the reply holds no verdict`);
    }
    return verdict === 'is_valid:true';
  });
}
