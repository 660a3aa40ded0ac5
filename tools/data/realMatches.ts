import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Match} from '@gma/analysis';
import {listMatchFiles, MatchFileError, readMatchFile} from '@gma/match-files';
import {HAS_REAL_DATA, REAL_DATA_DIR, type RealFolder} from './location';

export * from './location';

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
  return loadRealSample(Infinity, ...folders);
}

/** At most `size` matches of each folder, spread evenly over it. */
export function loadRealSample(
  size: number,
  ...folders: RealFolder[]
): RealMatch[] {
  const paths = folders.flatMap(folder => {
    const all = listRealFiles(folder);
    const step = Math.max(1, Math.ceil(all.length / size));
    return all.filter((_, index) => index % step === 0);
  });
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
