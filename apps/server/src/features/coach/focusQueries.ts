import {eq} from 'drizzle-orm';
import type {Db} from '../../core/database';
import {coachings} from './tables';

/** The habit that this week's focus is on. */
export async function currentFocusKind(
  db: Db,
  userId: string,
): Promise<string | null> {
  const [row] = await db
    .select({focus: coachings.focus})
    .from(coachings)
    .where(eq(coachings.userId, userId));
  return row?.focus?.kind ?? null;
}
