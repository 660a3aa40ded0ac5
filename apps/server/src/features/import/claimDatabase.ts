import {SetupError} from '../../core/config';
import type {Db} from '../../core/database';
import type {Population} from '../../core/matchSource';
import {databaseClaim} from './tables';

const DESCRIPTIONS: Record<Population, string> = {
  offline: 'sample or folder players',
  'local-real': 'real players in local mode',
  production: 'production',
};

/**
 * Made-up IDs must never be sent upstream, made-up games must never join real ones, and a session
 * that local mode gave without a password must never work in production.
 */
export async function claimDatabase(
  db: Db,
  population: Population,
): Promise<void> {
  const [claim] = await db.select().from(databaseClaim);
  if (!claim) {
    await db.insert(databaseClaim).values({population});
  } else if (claim.population !== population) {
    throw new SetupError(
      `This database was made for ${DESCRIPTIONS[claim.population]}, and cannot serve ${DESCRIPTIONS[population]}. Point DATABASE_URL or --data at another.`,
    );
  }
}
