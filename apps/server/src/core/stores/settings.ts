import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {HttpUrl, readSettings, type Env} from '../config';

const APP_ID = 'app.matchcoach';
export const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';

const required = z.string({
  error: 'missing, while its store has other settings',
});

/** A setting that names files. Its error never quotes them, as they hold keys. */
function fromFiles<Value>(
  expected: string,
  read: (setting: string) => Value,
): z.ZodType<Value> {
  return required.transform((setting, {addIssue}) => {
    try {
      return read(setting);
    } catch {
      addIssue(`expected ${expected}`);
      return z.NEVER;
    }
  });
}

function checkedKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

const APPLE_ACCOUNT = {
  APP_STORE_APP_ID: required
    .regex(/^\d+$/, "expected the app's numeric Apple ID")
    .transform(Number),
  APP_STORE_ISSUER_ID: required,
  APP_STORE_KEY_ID: required,
  APP_STORE_KEY_FILE: fromFiles('the path of a .p8 private key', path =>
    checkedKey(readFileSync(path, 'utf8')),
  ),
  APP_STORE_ROOT_CERTS: fromFiles(
    'the paths of certificates, separated by commas',
    paths =>
      paths
        .split(',')
        .map(path => new X509Certificate(readFileSync(path.trim())).raw),
  ),
};

const AppleSettings = z.object({
  ...APPLE_ACCOUNT,
  APP_STORE_BUNDLE_ID: z.string().default(APP_ID),
  APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
  APP_STORE_URL: HttpUrl.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: HttpUrl.default(
    'https://api.storekit-sandbox.apple.com',
  ),
  /** Unset, it accepts what App Review needs and no more. */
  STORE_SANDBOX: z.stringbool().optional(),
});
export type AppleSettings = z.output<typeof AppleSettings>;

const ServiceAccount = z.object({
  client_email: z.string(),
  private_key: z.string().transform(checkedKey),
});

const GOOGLE_ACCOUNT = {
  PLAY_KEY_FILE: fromFiles("the path of a service account's JSON key", path =>
    ServiceAccount.parse(JSON.parse(readFileSync(path, 'utf8').trim())),
  ),
  PLAY_PUSH_ACCOUNT: required.toLowerCase().pipe(z.email()),
};

const GoogleSettings = z.object({
  ...GOOGLE_ACCOUNT,
  PLAY_PACKAGE: z.string().default(APP_ID),
  PLAY_URL: HttpUrl.default('https://androidpublisher.googleapis.com'),
  PLAY_TOKEN_URL: HttpUrl.default(GOOGLE_TOKEN_URL),
  PLAY_CERTS_URL: HttpUrl.default('https://www.googleapis.com/oauth2/v1/certs'),
  STORE_SANDBOX: AppleSettings.shape.STORE_SANDBOX,
});
export type GoogleSettings = z.output<typeof GoogleSettings>;

/** A store with none of its account's settings is off. One with only some is a mistake, and throws. */
export function readStoreSettings(env: Env): {
  apple: AppleSettings | null;
  google: GoogleSettings | null;
} {
  const anySet = (account: object): boolean =>
    Object.keys(account).some(name => env[name]?.trim());
  return {
    apple: anySet(APPLE_ACCOUNT) ? readSettings(AppleSettings, env) : null,
    google: anySet(GOOGLE_ACCOUNT) ? readSettings(GoogleSettings, env) : null,
  };
}
