import {z} from 'zod';
import {DAY_MS, MINUTE_MS} from '../clock';
import {Count, HttpUrl, readSettings, type Env} from '../config';
import type {Limit, UpstreamContext} from './types';
import {Upstream} from './Upstream';

const Key = z.string().regex(/^[!-~]+$/, 'expected the key alone');

const Settings = z.object({
  MATCH_DATA_URL: HttpUrl.optional(),
  MATCH_DATA_KEY: Key.optional(),
  MATCH_DATA_CALLS_PER_MINUTE: Count.optional(),
  MATCH_DATA_CALLS_PER_DAY: Count.optional(),
  STEAM_API_KEY: Key.optional(),
  STEAM_API_URL: HttpUrl.default('https://api.steampowered.com'),
  STEAM_MATCH_CALLS_PER_MINUTE: Count.default(20),
});

export function upstreamSettings(env: Env): z.output<typeof Settings> {
  return readSettings(Settings, env);
}

const perMinute = (calls: number): Limit => ({
  name: 'minute',
  windowMs: MINUTE_MS,
  calls,
});
const perDay = (calls: number): Limit => ({
  name: 'day',
  windowMs: DAY_MS,
  calls,
});

/** Null without MATCH_DATA_URL. The default limits are those of OpenDota's software. */
export const matchDataServer = oncePerServer(ctx => {
  const {
    MATCH_DATA_URL: url,
    MATCH_DATA_KEY: key,
    MATCH_DATA_CALLS_PER_MINUTE: minute = key ? 300 : 60,
    MATCH_DATA_CALLS_PER_DAY: day = key ? undefined : 3000,
  } = upstreamSettings(ctx.config.env);
  return url
    ? new Upstream(ctx, {
        name: 'The match-data server',
        url,
        headers: key ? {authorization: `Bearer ${key}`} : {},
        limits: [perMinute(minute), ...(day ? [perDay(day)] : [])],
      })
    : null;
});

/** Null without STEAM_API_KEY. Steam publishes no burst limit, so the minute's is our own caution. */
export const steamApi = oncePerServer(ctx => {
  const {STEAM_API_URL: url, STEAM_API_KEY: key} = upstreamSettings(
    ctx.config.env,
  );
  return key
    ? new Upstream(ctx, {
        name: 'Steam',
        url,
        query: {key},
        limits: [perMinute(200), perDay(100_000)],
      })
    : null;
});

/** Told apart by `updateSpending`, since the match source is built before the whole context exists. */
function oncePerServer(
  create: (ctx: UpstreamContext) => Upstream | null,
): (ctx: UpstreamContext) => Upstream | null {
  const made = new WeakMap<object, Upstream | null>();
  return ctx => {
    const upstream = made.get(ctx.updateSpending) ?? create(ctx);
    made.set(ctx.updateSpending, upstream);
    return upstream;
  };
}
