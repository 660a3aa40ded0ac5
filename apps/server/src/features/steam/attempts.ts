import {SignInStart} from '@gma/contract';
import {lte} from 'drizzle-orm';
import {MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {hashOf, newSecret} from '../../core/secrets';
import {spentSignIns} from './tables';

export const CALLBACK_PATH = '/auth/steam/callback';
/** Long enough to find a password and a Steam Guard code. */
export const ATTEMPT_LIFE_MS = 30 * MINUTE_MS;

/**
 * A sign-in in progress lives in one cookie of the browser that began it. Steam signs its hash, as
 * the `state` in the return address, so it can be neither changed nor used from another browser.
 */
export function newAttempt(
  {clock}: Context,
  {challenge, client}: SignInStart,
): string {
  return [challenge, client, clock.now().getTime(), newSecret()].join('.');
}

/** Null for a missing or expired attempt. */
export function startOf({clock}: Context, attempt: string): SignInStart | null {
  const [challenge, client, begunAt] = attempt.split('.');
  const ageMs = clock.now().getTime() - Number(begunAt);
  return Math.abs(ageMs) <= ATTEMPT_LIFE_MS
    ? (SignInStart.safeParse({challenge, client}).data ?? null)
    : null;
}

/** It names the client, so that a browser without the cookie can still be sent back to its app. */
export function returnAddress(
  {config}: Context,
  attempt: string,
  {client}: SignInStart,
): string {
  const query = new URLSearchParams({client, state: hashOf(attempt)});
  return `${config.publicUrl}${CALLBACK_PATH}?${query}`;
}

/** False if the attempt or the nonce has been used before. */
export async function spendOnce(
  {db, clock}: Context,
  attempt: string,
  nonce: string,
): Promise<boolean> {
  const expiresAt = clock.after(2 * ATTEMPT_LIFE_MS);
  const rows = [attempt, nonce].map(each => ({hash: hashOf(each), expiresAt}));
  const added = await db
    .insert(spentSignIns)
    .values(rows)
    .onConflictDoNothing()
    .returning();
  return added.length === rows.length;
}

export async function dropSpentSignIns({db, clock}: Context): Promise<void> {
  await db.delete(spentSignIns).where(lte(spentSignIns.expiresAt, clock.now()));
}
