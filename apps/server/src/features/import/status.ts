import type {ImportStatus} from '@gma/contract';
import {eq, sql} from 'drizzle-orm';
import {perServer, type Context} from '../../core/context';
import {imports, type ImportRow} from './tables';

const statusQuery = perServer(({db}) =>
  db
    .select()
    .from(imports)
    .where(eq(imports.userId, sql.placeholder('userId')))
    .prepare('import_status'),
);

/** `imported` counts all of the user's games, and `total` adds those still to come in this check. */
export async function importStatus(
  ctx: Context,
  userId: string,
): Promise<ImportStatus> {
  const [state] = await statusQuery(ctx).execute({userId});
  const running = state ? isRunning(state) : false;
  const imported = state?.imported ?? 0;
  return {
    running,
    imported,
    total: imported + (state?.remaining ?? 0),
    private: state?.isPrivate ?? false,
    sourceDown: state?.sourceDown ?? false,
    backfilling: Boolean(state?.backfillCursor && !state.isBackfillResting),
  };
}

/** A first check that ended with no outcome met a fault of our own, such as a database outage, and is about to be repeated. */
function isRunning(state: ImportRow): boolean {
  const hasOutcome = state.checkedAt || state.isPrivate || state.sourceDown;
  return state.checksAsked > state.checksDone || !hasOutcome;
}
