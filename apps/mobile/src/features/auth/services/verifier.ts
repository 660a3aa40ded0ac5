import {randomUUID} from 'expo-crypto';
import {eraseSecret, readSecret, writeSecret} from '@core/session/keystore';

/**
 * The secret of a sign-in under way. Another app could catch the return link, but its code is
 * useless without this. It is in the keystore because Android may end the app meanwhile.
 */
const NAME = 'gma.signInVerifier';
/** The backend gives Steam's page 30 minutes, and its code 5 more. */
const LIFE_MS = 35 * 60_000;

/** A second try keeps the first one's secret, as the player may yet finish on either page. */
export async function renewVerifier(): Promise<string> {
  const verifier = (await readVerifier()) ?? randomUUID() + randomUUID();
  await writeSecret(NAME, `${verifier} ${Date.now() + LIFE_MS}`);
  return verifier;
}

/** Null unless a sign-in was begun lately. */
export async function readVerifier(): Promise<string | null> {
  const [verifier, expiresAt] = (await readSecret(NAME))?.split(' ') ?? [];
  return verifier && Date.now() < Number(expiresAt) ? verifier : null;
}

export function eraseVerifier(): Promise<void> {
  return eraseSecret(NAME);
}
