import {Session} from '@gma/contract';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import {openAuthSessionAsync} from 'expo-web-browser';
import {request} from '@core/api';
import {API_URL, SIGN_IN} from '@core/config';
import {beginSession} from '@core/session';
import {deviceTimeZone} from './timeZone';

/** Signs in through the platform's page. Closing or cancelling that page changes nothing. */
export async function signIn(): Promise<void> {
  // Another app could catch the return link, but its code is useless without this secret.
  const verifier = randomUUID() + randomUUID();
  const challenge = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    verifier,
  );
  const result = await openAuthSessionAsync(
    `${API_URL}/auth/start?challenge=${challenge}&client=${SIGN_IN.client}`,
    SIGN_IN.returnUrl,
  );
  if (result.type !== 'success') {
    return;
  }

  const answer = new URL(result.url).searchParams;
  const code = answer.get('code');
  if (code) {
    const {token} = await request(Session, 'POST', '/session', {
      code,
      verifier,
      timeZone: deviceTimeZone(),
    });
    await beginSession(token);
  } else if (answer.get('error') !== 'cancelled') {
    throw new Error(`Sign-in was refused: ${answer.get('error')}`);
  }
}
