import {z} from 'zod';

export type Env = Readonly<Record<string, string | undefined>>;

/** Its message tells the operator what to change. */
export class SetupError extends Error {
  override name = 'SetupError';
}

/** A base address, to which paths are added. */
export const HttpUrl = z
  .url({
    protocol: /^https?$/,
    error: 'expected an address that starts with https:// or http://',
  })
  .refine(url => !/[?#]/.test(url), 'expected an address with no ? or #')
  .transform(url => new URL(url).href.replace(/\/+$/, ''));

/** Digits alone, since 3.000 is three to some and three thousand to others. */
export const Count = z
  .string()
  .regex(/^0*[1-9]\d{0,14}$/, 'expected a number above zero, in digits alone')
  .transform(Number);

/** Where a proxy of one's own stands: on the same machine, or in a private network. */
const PRIVATE_NETWORKS = ['loopback', 'uniquelocal'];
const REQUESTS_PER_MINUTE = 6000;

const PublicUrl = HttpUrl.refine(
  url =>
    /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])([:/]|$))/.test(url),
  'sign-in needs an address that starts with https://',
).refine(
  url => !/^https?:\/\/[^/]*@/.test(url),
  'expected no user or password, which every player would see',
);

const Host = z
  .string()
  .transform(host => host.replace(/^\[(.*)\]$/, '$1'))
  .pipe(
    z.union([z.hostname(), z.ipv6()], {
      error: 'expected a name or an IP address alone, such as 0.0.0.0',
    }),
  );

const DatabaseUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//i, 'expected a postgres:// address')
  .refine(
    // The driver also takes a user without a host.
    url => URL.canParse(url.replace('@/', '@localhost/')),
    "expected a valid address; a password's #, ? and / must be percent-encoded",
  )
  .transform(url => url.replace(/(?<=\w)\/+$/, ''));

const Proxy = z
  .union(
    [z.enum(PRIVATE_NETWORKS), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    {error: 'expected none, or addresses and ranges such as 10.0.0.0/8'},
  )
  .refine(
    range => !range.endsWith('/0'),
    'a range of every address would let any client pass for another',
  );

const CoreSettings = z.object({
  PUBLIC_URL: PublicUrl.optional(),
  HOST: Host.optional(),
  DATABASE_URL: DatabaseUrl.optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .toLowerCase()
    .transform(list =>
      list === 'none' ? [] : list.split(/[\s,]+/).filter(Boolean),
    )
    .pipe(z.array(Proxy))
    .optional(),
  REQUESTS_PER_MINUTE: Count.optional(),
});

export interface Config {
  /** Local mode is the default; `PUBLIC_URL` chooses production. */
  isLocal: boolean;
  publicUrl: string | undefined;
  host: string;
  databaseUrl: string | undefined;
  logLevel: string;
  /** Only these may name the client's address, in X-Forwarded-For. */
  trustedProxies: string[];
  /** Local mode has no limit unless one is set. */
  requestsPerMinute: number | undefined;
  /** For settings that a feature reads itself, with `readSettings`. */
  env: Env;
}

/** Values are trimmed, and a blank one counts as unset. An error names the setting but never repeats its value. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Env,
): z.output<Schema> {
  const parsed = schema.safeParse(
    Object.fromEntries(
      Object.entries(env).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (!parsed.success) {
    throw new SetupError(
      parsed.error.issues
        .map(issue => `Bad setting ${String(issue.path[0])}: ${issue.message}`)
        .join('\n'),
    );
  }
  return parsed.data;
}

export function readConfig(env: Env): Config {
  const settings = readSettings(CoreSettings, env);
  const isLocal = settings.PUBLIC_URL === undefined;
  return {
    isLocal,
    publicUrl: settings.PUBLIC_URL,
    // Local mode signs anyone in, so no setting opens it to the network.
    host: isLocal ? '127.0.0.1' : (settings.HOST ?? '0.0.0.0'),
    databaseUrl: settings.DATABASE_URL,
    logLevel: settings.LOG_LEVEL ?? (isLocal ? 'warn' : 'info'),
    trustedProxies:
      settings.TRUSTED_PROXIES ?? (isLocal ? [] : PRIVATE_NETWORKS),
    requestsPerMinute:
      settings.REQUESTS_PER_MINUTE ??
      (isLocal ? undefined : REQUESTS_PER_MINUTE),
    env,
  };
}
