import type {Config} from '../config';
import type {Log} from '../log';
import type {Database} from './types';

export {isOutage} from './isOutage';
export type {Database, Db, Tx} from './types';

export async function openDatabase(
  config: Config,
  dataDir: string,
  log: Log,
): Promise<Database> {
  if (config.databaseUrl) {
    const {openPostgres} = await import('./postgres');
    return openPostgres(config.databaseUrl, log);
  }
  const {openEmbedded} = await import('./embedded');
  return openEmbedded(dataDir, log);
}
