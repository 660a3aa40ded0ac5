import {LIVE_REFUSALS} from '@gma/wording';
import {and, eq, inArray, ne, sql} from 'drizzle-orm';
import {MINUTE_MS} from '../../core/clock';
import type {Context} from '../../core/context';
import {ApiError} from '../../core/http';
import {hashOf} from '../../core/secrets';
import {pairGuesses} from './tables';

const PERIOD_MS = 5 * MINUTE_MS;
const MOST_FROM_ONE_ADDRESS = 10;
/** However many addresses guess, one code's chance of being hit in a period is at most 1 in 1,000. */
const MOST_IN_ALL = 1000;
const EVERYONE = 'everyone';

function periodOf({clock}: Context): number {
  return Math.floor(clock.now().getTime() / PERIOD_MS);
}

/** Counts a guess before it is checked, so that parallel ones cannot pass the limit. Returns how to take a right one back. */
export async function countGuess(
  ctx: Context,
  address: string,
): Promise<() => Promise<void>> {
  const period = periodOf(ctx);
  const limits = new Map([
    [hashOf(address), MOST_FROM_ONE_ADDRESS],
    [EVERYONE, MOST_IN_ALL],
  ]);
  for (const [guesser, most] of limits) {
    const counted = await ctx.db
      .insert(pairGuesses)
      .values({guesser, period, count: 1})
      .onConflictDoUpdate({
        target: [pairGuesses.guesser, pairGuesses.period],
        set: {count: sql`${pairGuesses.count} + 1`},
        setWhere: sql`${pairGuesses.count} < ${most}`,
      })
      .returning();
    if (counted.length === 0) {
      throw new ApiError(429, 'too_many_guesses', LIVE_REFUSALS.tooManyGuesses);
    }
  }
  return async () => {
    await ctx.db
      .update(pairGuesses)
      .set({count: sql`${pairGuesses.count} - 1`})
      .where(
        and(
          eq(pairGuesses.period, period),
          inArray(pairGuesses.guesser, [...limits.keys()]),
        ),
      );
  };
}

export async function forgetOldGuesses(ctx: Context): Promise<void> {
  await ctx.db.delete(pairGuesses).where(ne(pairGuesses.period, periodOf(ctx)));
}
