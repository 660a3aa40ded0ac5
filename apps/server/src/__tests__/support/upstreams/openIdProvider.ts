import {createHmac, randomUUID} from 'node:crypto';
import type {Answer, Call} from './loopback';
import {STEAM_ID_BASE} from './steamApi';

const NAMESPACE = 'http://specs.openid.net/auth/2.0';
const SIGNED =
  'signed,op_endpoint,claimed_id,identity,return_to,response_nonce,assoc_handle';
const SECRET = randomUUID();

function signatureOf(fields: URLSearchParams) {
  const lines = (fields.get('openid.signed') ?? '')
    .split(',')
    .map(name => `${name}:${fields.get(`openid.${name}`)}\n`);
  return createHmac('sha1', SECRET).update(lines.join('')).digest('base64');
}

/** Where Steam sends the browser once a player has signed in at `login`. `change` is applied before signing. */
export function callbackFor(
  login: URL,
  accountId: number,
  now: Date,
  change: Record<string, string> = {},
) {
  const return_to = login.searchParams.get('openid.return_to') ?? '';
  const identity = `https://steamcommunity.com/openid/id/${STEAM_ID_BASE + BigInt(accountId)}`;
  const callback = new URL(return_to);
  for (const [name, value] of Object.entries({
    ns: NAMESPACE,
    mode: 'id_res',
    op_endpoint: login.origin + login.pathname,
    claimed_id: identity,
    identity,
    return_to,
    response_nonce: `${now.toISOString().slice(0, 19)}Z${randomUUID()}`,
    assoc_handle: '1234567890',
    signed: SIGNED,
    ...change,
  })) {
    callback.searchParams.set(`openid.${name}`, value);
  }
  callback.searchParams.set('openid.sig', signatureOf(callback.searchParams));
  return callback;
}

/** Steam's sign-in page, for one player. It confirms a signature any number of times, so that only our own guards stop a replay. */
export function openIdAnswer(
  {method, url, body}: Call,
  accountId: number,
): Answer {
  if (method === 'POST') {
    const form = new URLSearchParams(body);
    const isValid =
      form.get('openid.mode') === 'check_authentication' &&
      form.get('openid.sig') === signatureOf(form);
    return {body: `ns:${NAMESPACE}\nis_valid:${isValid}\n`};
  }
  const returnTo = url.searchParams.get('openid.return_to') ?? '';
  if (
    url.searchParams.get('openid.mode') !== 'checkid_setup' ||
    !returnTo.startsWith(`${url.searchParams.get('openid.realm')}/`)
  ) {
    return {status: 400};
  }
  return {
    headers: {'content-type': 'text/html'},
    body: `<a href="${callbackFor(url, accountId, new Date())}">Sign In</a>
      <a href="${returnTo}&openid.mode=cancel">Cancel</a>`,
  };
}
