// Apart from realMatches.ts, as Playwright's loader refuses the analysis package's JSON imports.
import {existsSync} from 'node:fs';
import {join, resolve} from 'node:path';

/** Real matches are not ours to ship, so they live outside the repository. */
export const REAL_DATA_DIR = resolve(
  process.env.GMA_REAL_DATA ??
    join(import.meta.dirname, '../../../shared/data'),
);
export const HAS_REAL_DATA = existsSync(join(REAL_DATA_DIR, 'index.csv'));

export type RealFolder = 'matches' | 'training' | 'unparsed';

export function realMatchPath(folder: RealFolder, matchId: number): string {
  return join(REAL_DATA_DIR, folder, `${matchId}.json.gz`);
}
