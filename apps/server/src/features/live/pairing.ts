import {randomInt} from 'node:crypto';
import {at} from '@gma/analysis';
import {LIVE_REFUSALS} from '@gma/wording';
import {and, between, eq, isNotNull, sql} from 'drizzle-orm';
import {MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import type {Tx} from '../../core/database';
import {ApiError} from '../../core/http';
import {hashOf, newSecret} from '../../core/secrets';
import {lockCaller} from '../auth/userLocks';
import {countGuess} from './guesses';
import {announceChange} from './news';
import {findSession, NO_CHOICES, requireUltimate, unpair} from './sessions';
import {liveSessions, type LiveSessionRow} from './tables';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const CODE_DIGITS = 6;
const CODE_LOCK = 570_002;

/** A paired companion stays paired until another uses the new code. */
export function issueCode(
  ctx: Context,
  userId: string,
): Promise<LiveSessionRow> {
  return ctx.db.transaction(async tx => {
    requireUltimate((await lockCaller(tx, userId)).plan);
    const code = {
      pairCode: await freeCode(tx),
      codeExpiresAt: ctx.clock.after(CODE_LIFE_MS),
    };
    const rows = await tx
      .insert(liveSessions)
      .values({userId, state: 'unpaired', choices: NO_CHOICES, ...code})
      .onConflictDoUpdate({target: liveSessions.userId, set: code})
      .returning();
    await announceChange(ctx, tx, userId);
    return at(rows, 0);
  });
}

async function freeCode(tx: Tx): Promise<string> {
  await tx.execute(sql`select pg_advisory_xact_lock(${CODE_LOCK})`);
  for (;;) {
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
      CODE_DIGITS,
      '0',
    );
    const isOpen = and(
      eq(liveSessions.pairCode, code),
      isNotNull(liveSessions.codeExpiresAt),
    );
    if ((await tx.$count(liveSessions, isOpen)) === 0) {
      return code;
    }
  }
}

/** Uses a code up, and returns the companion's token. */
export async function claimCode(
  ctx: Context,
  code: string,
  address: string,
): Promise<string> {
  const {clock, db} = ctx;
  const forgive = await countGuess(ctx, address);
  const token = newSecret();
  const [claimed] = await db
    .update(liveSessions)
    .set({
      codeExpiresAt: null,
      tokenHash: hashOf(token),
      state: 'waiting',
      lastEventAt: null,
    })
    .where(
      and(
        eq(liveSessions.pairCode, code),
        between(
          liveSessions.codeExpiresAt,
          clock.now(),
          clock.after(CODE_LIFE_MS + MINUTE_MS),
        ),
      ),
    )
    .returning({userId: liveSessions.userId});
  if (!claimed) {
    throw new ApiError(404, 'bad_code', LIVE_REFUSALS.wrongCode);
  }
  await forgive();
  await announceChange(ctx, db, claimed.userId);
  await sessionOfCompanion(ctx, `Bearer ${token}`);
  return token;
}

/** The one session that a companion's token can write to. */
export async function sessionOfCompanion(
  ctx: Context,
  authorization = '',
): Promise<LiveSessionRow> {
  const token = authorization.replace(/^Bearer +/i, '');
  const found = await findSession(ctx).byTokenHash(hashOf(token));
  if (!found) {
    throw new ApiError(401, 'unpaired', LIVE_REFUSALS.unpaired);
  }
  if (found.plan !== 'ultimate') {
    await unpair(ctx, found.session.userId);
  }
  requireUltimate(found.plan);
  return found.session;
}
