import {createPrivateKey, type KeyObject} from 'node:crypto';
import {z} from 'zod';
import {HttpUrl, readSettings, SetupError, type Env} from '../config';
import {ApnsGateway} from './ApnsGateway';
import type {PushGateway} from './types';

export type * from './types';

const ApnsSettings = z.object({
  APNS_KEY: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().default('app.matchcoach'),
  APNS_URL: HttpUrl.default('https://api.push.apple.com'),
});

/** The one place where an adapter is chosen. Null while APNs has no settings. */
export function choosePushGateway(env: Env): PushGateway | null {
  const {
    APNS_KEY: pem,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_TOPIC: topic,
    APNS_URL: url,
  } = readSettings(ApnsSettings, env);
  if (!pem && !keyId && !teamId) {
    return null;
  }
  if (!pem || !keyId || !teamId) {
    throw new SetupError(
      'APNs needs all three of APNS_KEY, APNS_KEY_ID and APNS_TEAM_ID.',
    );
  }
  return new ApnsGateway({key: signingKey(pem), keyId, teamId, topic, url});
}

/** An environment file often holds the key on one line, with `\n` for its line ends. */
function signingKey(pem: string): KeyObject {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    z.literal('prime256v1').parse(key.asymmetricKeyDetails?.namedCurve);
    return key;
  } catch {
    throw new SetupError(
      "Bad setting APNS_KEY: expected the text of Apple's .p8 key file.",
    );
  }
}
