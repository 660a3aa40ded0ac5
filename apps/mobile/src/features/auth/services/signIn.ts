import {APP_SIGN_IN_LINK, Session} from '@gma/contract';
import {CryptoDigestAlgorithm, digestStringAsync} from 'expo-crypto';
import {openAuthSessionAsync} from 'expo-web-browser';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import {Linking} from 'react-native';
import {request} from '@core/api';
import {API_URL, SIGN_IN} from '@core/config';
import {beginSession} from '@core/session';
import {deviceTimeZone} from './timeZone';
import {eraseVerifier, readVerifier, renewVerifier} from './verifier';

/** Signs in through the platform's page. Closing or cancelling that page changes nothing. */
export async function signIn(): Promise<void> {
  const challenge = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    await renewVerifier(),
  );
  const result = await openAuthSessionAsync(
    `${API_URL}/auth/start?challenge=${challenge}&client=${SIGN_IN.client}`,
    SIGN_IN.returnUrl,
  );
  if (result.type === 'success') {
    await finishSignIn(result.url);
  }
}

/**
 * Hears of each return link, including one that started the app. On Android, `signIn` stops
 * waiting for its link as soon as the app is in front again. Returns how to stop.
 */
export function onReturnLink(listener: (link: string) => void): () => void {
  function hear(link: string | null): void {
    if (link?.startsWith(APP_SIGN_IN_LINK)) {
      listener(link);
    }
  }
  Linking.getInitialURL().then(hear, noop);
  const links = Linking.addEventListener('url', ({url}) => hear(url));
  return () => links.remove();
}

/** A link with no sign-in under way does nothing. */
export async function finishSignIn(link: string): Promise<void> {
  const verifier = await readVerifier();
  if (!verifier) {
    return;
  }
  const answer = new URL(link).searchParams;
  const code = answer.get('code');
  if (code) {
    await redeemOnce(code, verifier).catch(error => {
      // The page can send the same link again, once the network is back.
      redeemOnce.cache.delete(code);
      throw error;
    });
  } else if (answer.get('error') !== 'cancelled') {
    throw new Error(`Sign-in was refused: ${answer.get('error')}`);
  }
}

/** Android delivers one link both to `signIn` and to `onReturnLink`, and a code works once. */
const redeemOnce = memoize(
  async (code: string, verifier: string): Promise<void> => {
    const {token} = await request(Session, 'POST', '/session', {
      code,
      verifier,
      timeZone: deviceTimeZone(),
    });
    await beginSession(token);
    await eraseVerifier();
  },
);
