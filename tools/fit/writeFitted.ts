import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

/** Writes one of the tables that ship in the analysis package. */
export function writeFitted(name: string, table: object): void {
  const path = join(
    import.meta.dirname,
    '../../packages/analysis/src/fitted',
    `${name}.json`,
  );
  writeFileSync(path, `${JSON.stringify(table)}\n`);
}
