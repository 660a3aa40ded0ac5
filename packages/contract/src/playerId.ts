/** Its message tells the person what to type instead. */
export class PlayerIdError extends Error {
  override name = 'PlayerIdError';
}

/** A SteamID64 is this plus the account ID, and too large for a number. */
const STEAM_ID_BASE = 76561197960265728n;
/** Valve's mark for an anonymous player, and one past the last account ID. */
const ANONYMOUS = 4294967295n;

const SHOWN_LENGTH = 40;
const BARE_ID = /^#?(\d{1,20})$/;
const STEAM_ID_3 = /^\[?U:1:(\d{1,10})\]?$/i;
const PROFILE_LINK =
  /\/(?:profiles|players|openid\/id)\/(\d{1,20})(?:[/?#]|$)/i;
const CUSTOM_LINK = /steamcommunity\.com\/id\//i;

/** The account ID in what a person typed or pasted: the ID itself, a SteamID64, or a profile link. */
export function parsePlayerId(input: string | number): number {
  const typed = String(input)
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '');
  if (CUSTOM_LINK.test(typed)) {
    throw new PlayerIdError(
      'That link holds a custom name, not an ID. Use the Friend ID from the Dota 2 profile.',
    );
  }
  const digits = (BARE_ID.exec(typed) ??
    STEAM_ID_3.exec(typed) ??
    PROFILE_LINK.exec(typed))?.[1];
  const id = BigInt(digits ?? 0);
  const accountId = id > STEAM_ID_BASE ? id - STEAM_ID_BASE : id;
  if (accountId <= 0n || accountId >= ANONYMOUS) {
    throw new PlayerIdError(
      `"${typed.slice(0, SHOWN_LENGTH)}" is not a player ID. Use the Friend ID from the Dota 2 profile, a SteamID64, or a profile link.`,
    );
  }
  return Number(accountId);
}

export function steamIdOf(accountId: number): string {
  return String(STEAM_ID_BASE + BigInt(accountId));
}

/** Null unless the digits are one person's SteamID64. */
export function accountOfSteamId(digits: string): number | null {
  const accountId = BigInt(digits) - STEAM_ID_BASE;
  return accountId > 0n && accountId < ANONYMOUS ? Number(accountId) : null;
}
