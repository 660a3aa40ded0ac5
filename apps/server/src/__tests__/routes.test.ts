import fc from 'fast-check';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {clientOf} from './support/client';
import {OWNER, storedFacts, useEveryFeature} from './support/everyFeature';
import {AWKWARD, fitting} from './support/inputs';
import {operationOf, pathOf, withRoutes} from './support/routes';
import {ScriptedSource} from './support/ScriptedSource';
import {sharedServer} from './support/testServer';

/** Any other route must refuse a caller without a session. */
const OPEN = [
  /^GET \/(health|ready|metrics|openapi\.json|docs\b.*)$/,
  /^(POST \/session|GET \/auth\/.+|GET \/local\/sign-in.*|POST \/local\/clock)$/,
  // These check a token or a signature of their own.
  /^GET \/(live|notifications)\/socket$/,
  /^POST \/billing\/(apple|google)\/notifications$/,
  /^\w+ \/live\/(companion|feed)$/,
  /^\w+ \/recordings(\/demo)?$/,
];
/** What their parameters name belongs to nobody. */
const COMMON = ['GET /heroes/:id', 'GET /pro/:kind'];
const RUNS = 25;

const source = new ScriptedSource();
let server, routes, document, life;
beforeAll(async () => {
  ({server, routes} = await withRoutes(() => sharedServer({source})));
  document = await server.get('/openapi.json');
  life = await useEveryFeature(server, source);
});
afterAll(() => server.close());

const isOpen = ({name}) => OPEN.some(pattern => pattern.test(name));
const bodyOf = route =>
  operationOf(document, route)?.requestBody?.content['application/json'].schema;

test('every route but the open ones refuses no token, a made-up one and a pairing token', async () => {
  const closed = routes.filter(route => !isOpen(route));
  expect(closed.length).toBeGreaterThan(40);
  for (const token of [undefined, 'made-up', life.pairingToken]) {
    for (const route of closed) {
      const reply = await clientOf(() => server.url, token).send(
        route.method,
        pathOf(route, () => life.ids[0]),
      );
      expect(reply.status, route.name).toBe(401);
    }
  }
});

test("no route shows or changes another user's records", async () => {
  const before = await storedFacts(life.owner, life.pages);
  const stranger = await server.player(4999);
  await stranger.post('/local/plan', {plan: 'ultimate'});

  for (const route of routes) {
    if (
      route.params.length === 0 ||
      isOpen(route) ||
      COMMON.includes(route.name)
    ) {
      continue;
    }
    const schema = bodyOf(route);
    const bodies = schema
      ? fc.sample(fitting(schema), {seed: 1, numRuns: 4})
      : [undefined];
    const picks = route.params.reduce(
      (made, param) =>
        made.flatMap(pick => life.ids.map(id => ({...pick, [param]: id}))),
      [{}],
    );
    const statuses = new Set();
    for (const pick of picks) {
      for (const body of bodies) {
        const path = pathOf(route, param => pick[param]);
        statuses.add((await stranger.send(route.method, path, body)).status);
      }
    }
    // Some requests must pass validation, or nothing was tried. Deleting what one lacks may succeed.
    statuses.delete(400);
    expect([...statuses], route.name).toBeOneOf(
      route.method === 'DELETE' ? [[404], [204]] : [[404]],
    );
  }

  const uuids = life.ids.filter(id => typeof id === 'string');
  await stranger.post('/notifications/read', {ids: uuids});
  for (const matchId of life.ids.filter(id => typeof id === 'number')) {
    const reply = await stranger.send('POST', '/reviews', {matchId});
    expect(reply.status).toBe(404);
  }
  for (const page of life.pages) {
    const shown = JSON.stringify((await stranger.send('GET', page)).body);
    expect(
      uuids.filter(id => shown.includes(id)),
      page,
    ).toEqual([]);
  }
  expect(await storedFacts(life.owner, life.pages)).toEqual(before);
});

test('no input to any route causes a 500 or fails a job', async () => {
  const logged = vi.spyOn(server.ctx.log, 'error');
  const ownId = fc.constantFrom(...life.ids);
  const stray = fc.oneof(AWKWARD, AWKWARD, ownId);
  // What removes records, or moves the clock, goes last.
  const turn = ({method, url}) =>
    url === '/local/clock'
      ? 3
      : method === 'DELETE'
        ? url === '/me'
          ? 2
          : 1
        : 0;

  for (const route of routes.toSorted((a, b) => turn(a) - turn(b))) {
    const parameters = operationOf(document, route)?.parameters ?? [];
    const schema = bodyOf(route);
    const requests = fc.record({
      params: fc.record(
        Object.fromEntries(
          route.params.map(name => {
            const declared = parameters.find(each => each.name === name);
            return [
              name,
              fc.oneof(ownId, ownId, fitting(declared?.schema ?? {}, AWKWARD)),
            ];
          }),
        ),
      ),
      query: fc.record(
        Object.fromEntries(
          parameters
            .filter(each => each.in === 'query')
            .map(each => [each.name, fitting(each.schema, stray)]),
        ),
      ),
      body:
        route.method === 'GET'
          ? fc.constant(undefined)
          : fitting(schema ?? {}, stray),
    });
    const {token} = await server.signIn(OWNER);
    const client = clientOf(
      () => server.url,
      /^\/live\/(companion|feed)/.test(route.url) ? life.pairingToken : token,
    );
    const takesInput = schema || parameters.length > 0 || isOpen(route);
    const numRuns = takesInput && !route.url.startsWith('/docs') ? RUNS : 2;
    for (const {params, query, body} of fc.sample(requests, {
      seed: 1,
      numRuns,
    })) {
      const search = new URLSearchParams(
        Object.entries(query).map(([name, value]) => [name, asText(value)]),
      );
      const path = `${pathOf(route, name => asText(params[name]))}?${search}`;
      const {status} = await client.send(route.method, path, body);
      expect
        .soft(status, `${route.method} ${path} ${JSON.stringify(body)}`)
        .toBeLessThan(500);
    }
  }
  await server.settle();
  expect(logged.mock.calls).toEqual([]);
}, 120_000);

function asText(value: unknown) {
  return typeof value === 'string' ? value : JSON.stringify(value);
}
