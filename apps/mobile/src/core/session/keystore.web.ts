// A browser has no keystore; its per-origin storage is the nearest thing.

export async function readSecret(name: string): Promise<string | null> {
  return localStorage.getItem(name);
}

export async function writeSecret(name: string, value: string): Promise<void> {
  localStorage.setItem(name, value);
}

export async function eraseSecret(name: string): Promise<void> {
  localStorage.removeItem(name);
}
