import type {Config} from '../config';
import type {Log} from '../log';
import type {Database, EmbeddedPlace} from './types';

export {isOutage} from './isOutage';
export {checkMigrationHistory} from './migrationHistory';
export type {Database, Db, Tx} from './types';

export async function openDatabase(
  config: Config,
  place: EmbeddedPlace,
  log: Log,
): Promise<Database> {
  if (config.databaseUrl) {
    const {openPostgres} = await import('./postgres');
    return openPostgres(config.databaseUrl, log);
  }
  const {openEmbedded} = await import('./embedded');
  return openEmbedded(place, log);
}
