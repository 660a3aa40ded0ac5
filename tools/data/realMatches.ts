import {existsSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import type {Match} from '@gma/analysis';
import {listMatchFiles, MatchFileError, readMatchFile} from '@gma/match-files';

/** Real matches are not ours to ship, so they live outside the repository. */
export const REAL_DATA_DIR = resolve(
  process.env.GMA_REAL_DATA ??
    join(import.meta.dirname, '../../../shared/data'),
);
export const HAS_REAL_DATA = existsSync(join(REAL_DATA_DIR, 'index.csv'));

export type RealFolder = 'matches' | 'training' | 'unparsed';

export interface RealMatch {
  match: Match;
  path: string;
  /** `amateur` is the amateur league: the nearest thing in the data to ordinary play. */
  kind: 'amateur' | 'pub' | 'pro';
}

export function listRealFiles(folder: RealFolder): string[] {
  if (!HAS_REAL_DATA) {
    throw new Error(
      `No real matches in ${REAL_DATA_DIR}. Set GMA_REAL_DATA to the folder that holds index.csv.`,
    );
  }
  return listMatchFiles(join(REAL_DATA_DIR, folder));
}

/** Every usable match in the given folders. */
export function loadRealMatches(...folders: RealFolder[]): RealMatch[] {
  const paths = folders.flatMap(listRealFiles);
  const kinds = readKinds();
  return paths.flatMap(path => {
    try {
      const match = readMatchFile(path);
      return [{match, path, kind: kinds.get(match.id) ?? 'pro'}];
    } catch (error) {
      if (error instanceof MatchFileError) {
        return [];
      }
      throw error;
    }
  });
}

export function realMatchPath(folder: RealFolder, matchId: number): string {
  return join(REAL_DATA_DIR, folder, `${matchId}.json.gz`);
}

function readKinds(): Map<number, RealMatch['kind']> {
  const kinds = new Map<number, RealMatch['kind']>();
  for (const row of readFileSync(
    join(REAL_DATA_DIR, 'index.csv'),
    'utf8',
  ).split('\n')) {
    const [, matchId, , , kind] = row.split(',');
    if (kind === 'amateur' || kind === 'pub') {
      kinds.set(Number(matchId), kind);
    }
  }
  return kinds;
}
