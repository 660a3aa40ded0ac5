import {
  APP_SIGN_IN_LINK,
  WEB_SIGN_IN_PATH,
  type SignInStart,
} from '@gma/contract';
import {and, eq, gt, lte} from 'drizzle-orm';
import {MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {ApiError} from '../../core/http';
import {hashOf, newSecret} from '../../core/secrets';
import {signInCodes} from './tables';

const CODE_LIFE_MS = 5 * MINUTE_MS;

/** Where the browser goes when a sign-in page is done. */
export function returnLink(
  {client}: Pick<SignInStart, 'client'>,
  outcome: {code: string} | {error: string},
): string {
  const base = client === 'phone' ? APP_SIGN_IN_LINK : WEB_SIGN_IN_PATH;
  return `${base}?${new URLSearchParams(outcome)}`;
}

/** A one-time code for a proven account. Only the app that began the sign-in can redeem it. */
export async function issueCode(
  ctx: Context,
  {challenge}: SignInStart,
  accountId: number,
): Promise<string> {
  const code = newSecret();
  await ctx.db.insert(signInCodes).values({
    codeHash: hashOf(code),
    challenge,
    accountId,
    expiresAt: ctx.clock.after(CODE_LIFE_MS),
  });
  return code;
}

/** Returns the account ID. */
export async function redeemCode(
  ctx: Context,
  code: string,
  verifier: string,
): Promise<number> {
  const [redeemed] = await ctx.db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.codeHash, hashOf(code)),
        eq(signInCodes.challenge, hashOf(verifier)),
        gt(signInCodes.expiresAt, ctx.clock.now()),
      ),
    )
    .returning();
  if (!redeemed) {
    throw new ApiError(
      401,
      'bad_code',
      'This sign-in has expired or was begun elsewhere. Sign in again.',
    );
  }
  return redeemed.accountId;
}

export async function dropExpiredCodes({db, clock}: Context): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
