import {eraseSecret, readSecret, writeSecret} from './keystore';

const NAME = 'gma.session';

export const readToken = (): Promise<string | null> => readSecret(NAME);
export const writeToken = (token: string): Promise<void> =>
  writeSecret(NAME, token);
export const eraseToken = (): Promise<void> => eraseSecret(NAME);
