const FIRST_STEAM_ID64 = 76561197960265728n;
const ACCOUNTS = 2n ** 32n;

export function accountIdOf(typed: string): number {
  const id = /^\d+$/.test(typed.trim()) ? BigInt(typed) : 0n;
  const accountId = id > FIRST_STEAM_ID64 ? id - FIRST_STEAM_ID64 : id;
  if (accountId === 0n || accountId >= ACCOUNTS) {
    throw new Error(`"${typed}" is not a Dota account ID or a SteamID64`);
  }
  return Number(accountId);
}
