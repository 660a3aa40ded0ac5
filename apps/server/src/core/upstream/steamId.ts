/** A SteamID64 is this plus the account ID, and too large for a number. */
const STEAM_ID_BASE = 76561197960265728n;
/** Valve's mark for an anonymous player, and one past the last account ID. */
const ANONYMOUS = 4294967295n;

export function steamIdOf(accountId: number): string {
  return String(STEAM_ID_BASE + BigInt(accountId));
}

/** Null unless the digits are one person's SteamID64. */
export function accountOfSteamId(digits: string): number | null {
  const accountId = BigInt(digits) - STEAM_ID_BASE;
  return accountId > 0n && accountId < ANONYMOUS ? Number(accountId) : null;
}
