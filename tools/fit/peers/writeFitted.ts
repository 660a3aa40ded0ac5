import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

const FITTED_DIR = join(
  import.meta.dirname,
  '../../../packages/analysis/src/fitted',
);

export function writeFitted(name: string, table: object): void {
  const json = JSON.stringify(table);
  writeFileSync(join(FITTED_DIR, `${name}.json`), `${json}\n`);
  console.log(`Wrote ${name}.json (${Math.round(json.length / 1024)} KB)`);
}
