import {expect, test} from 'vitest';
import {MINUTE_MS} from '../core/clock';
import {hashOf} from '../core/secrets';
import {sourcedServer} from './support/sourcedServer';
import {callbackFor} from './support/upstreams/openIdProvider';

const PUBLIC_URL = 'https://coach.example.test';
const VERIFIER = 'the secret of this phone';
const ACCOUNT = 4_000_000_123;
const REFUSED = 'gma://sign-in?error=refused';

async function setUp() {
  const server = await sourcedServer('steam', {PUBLIC_URL});
  async function begin() {
    const {headers} = await server.send(
      'GET',
      `/auth/start?client=phone&challenge=${hashOf(VERIFIER)}`,
    );
    const login = new URL(headers.get('location'));
    const [cookie] = headers.get('set-cookie').split(';');
    return {
      login,
      cookie,
      setCookie: headers.get('set-cookie'),
      callback: (change = {}) =>
        callbackFor(login, ACCOUNT, server.clock.now(), change),
    };
  }
  /** Where the browser is sent next. */
  async function arrive({pathname, search}: URL, cookie: string) {
    const reply = await fetch(server.url() + pathname + search, {
      redirect: 'manual',
      headers: {cookie},
    });
    return reply.headers.get('location');
  }
  return {server, begin, arrive};
}

test('Steam proves the account, and only the app that began gets a session, once', async () => {
  const {server, begin, arrive} = await setUp();
  const {login, cookie, setCookie, callback} = await begin();
  expect(login.origin).toBe(server.openId.url);
  expect(login.searchParams.get('openid.realm')).toBe(PUBLIC_URL);
  expect(setCookie).toMatch(/^__Host-.*HttpOnly.*Secure/);

  let refusals = 2;
  server.openId.fault = () => (refusals-- > 0 ? {status: 403} : undefined);
  const link = await arrive(callback(), cookie);
  expect(link).toMatch(/^gma:\/\/sign-in\?code=[\w-]+$/);
  const code = new URL(link).searchParams.get('code');
  const redeem = (verifier: string) =>
    server.send('POST', '/session', {code, verifier});
  expect((await redeem('another app')).status).toBe(401);
  expect((await redeem(VERIFIER)).body.user).toMatchObject({
    playerId: String(ACCOUNT),
    displayName: `Name ${ACCOUNT}`,
    simulated: false,
  });
  expect((await redeem(VERIFIER)).status).toBe(401);

  expect((await server.send('POST', '/session', {playerId: 1})).status).toBe(
    400,
  );
  const {paths} = await server.get('/openapi.json');
  expect(Object.keys(paths).filter(path => path.includes('local'))).toEqual([]);

  const cancelled = await begin();
  expect(
    await arrive(cancelled.callback({mode: 'cancel'}), cancelled.cookie),
  ).toBe('gma://sign-in?error=cancelled');
  server.openId.fault = () => ({status: 503});
  expect(await arrive(cancelled.callback(), cancelled.cookie)).toBe(
    'gma://sign-in?error=unavailable',
  );
});

test('forged, replayed, expired and cross-device callbacks are refused', async () => {
  const {server, begin, arrive} = await setUp();
  const {cookie, callback} = await begin();
  const other = await begin();
  const both = (id: string) => ({claimed_id: id, identity: id});
  const someoneElse = 'https://steamcommunity.com/openid/id/76561197960265729';
  const edited = (edit: (query: URLSearchParams) => void) => {
    const url = callback();
    edit(url.searchParams);
    return url;
  };
  const nonceAt = (ms: number) => ({
    response_nonce: `${server.clock.after(ms).toISOString().slice(0, 19)}Zx`,
  });

  const forged = {
    'another player': edited(query => {
      query.set('openid.claimed_id', someoneElse);
      query.set('openid.identity', someoneElse);
    }),
    'a made-up signature': edited(query => query.set('openid.sig', 'AAAA')),
    'a repeated parameter': edited(query =>
      query.append('openid.claimed_id', someoneElse),
    ),
    'another provider': callback({
      op_endpoint: `${server.data.url}/openid/login`,
    }),
    'another namespace': callback({ns: 'http://openid.net/signon/1.1'}),
    'another mode': callback({mode: 'setup_needed'}),
    'a line break': callback({assoc_handle: '1\nis_valid:true'}),
    'two identities': callback({identity: someoneElse}),
    'an ID of another site': callback(
      both(someoneElse.replace('.com', '.com.example.test')),
    ),
    'an ID with a tail': callback(both(`${someoneElse}/x`)),
    'the ID of a group': callback(both(someoneElse.replace('765', '965'))),
    'an unsigned ID': callback({
      signed:
        'signed,op_endpoint,identity,return_to,response_nonce,assoc_handle',
    }),
    "another site's sign-in": callback({
      return_to: 'https://other.example.test/',
    }),
    'an old nonce': callback(nonceAt(-6 * MINUTE_MS)),
    'a nonce from the future': callback(nonceAt(6 * MINUTE_MS)),
    'a nonce without a time': callback({response_nonce: 'x'}),
    "another device's sign-in": other.callback(),
  };
  for (const [name, url] of Object.entries(forged)) {
    expect(await arrive(url, cookie), name).toBe(REFUSED);
  }
  expect(server.data.calls).toEqual([]);
  expect(await arrive(callback(), '')).toBe(REFUSED);
  const swapped = cookie.replace(hashOf(VERIFIER), hashOf('another app'));
  expect(await arrive(callback(), swapped)).toBe(REFUSED);

  const genuine = callback();
  const racing = await Promise.all([
    arrive(genuine, cookie),
    arrive(genuine, cookie),
  ]);
  expect(racing.filter(link => link.includes('code='))).toHaveLength(1);
  expect(await arrive(callback(), cookie), 'a used state').toBe(REFUSED);
  const response_nonce = genuine.searchParams.get('openid.response_nonce');
  expect(
    await arrive(other.callback({response_nonce}), other.cookie),
    'a used nonce',
  ).toBe(REFUSED);

  const slow = await begin();
  await server.advance(31 * MINUTE_MS);
  expect(await arrive(slow.callback(), slow.cookie)).toBe(REFUSED);
});
