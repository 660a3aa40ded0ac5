import {existsSync} from 'node:fs';
import {join, resolve} from 'node:path';

// Not from tools/data: that loads the analysis package, whose JSON imports Playwright's loader refuses.
export const REAL_MATCHES_DIR = resolve(
  process.env.GMA_REAL_DATA ??
    join(import.meta.dirname, '../../../shared/data'),
  'matches',
);
export const HAS_REAL_MATCHES = existsSync(REAL_MATCHES_DIR);
