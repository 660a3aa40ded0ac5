/** Valve's own art, on Steam's servers. */
export function imageUrlOf(path: string | undefined): string | null {
  return path ? `https://cdn.cloudflare.steamstatic.com${path}` : null;
}
