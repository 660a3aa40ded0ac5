/** A browser has no keystore; its per-origin storage is the nearest thing. */
const KEY = 'gma.session';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
}

export async function eraseToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
