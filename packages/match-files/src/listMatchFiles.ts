import {readdirSync} from 'node:fs';
import {join} from 'node:path';

/** The `.json` and `.json.gz` files directly in a folder, by name. Hidden files are skipped. */
export function listMatchFiles(folder: string): string[] {
  return readdirSync(folder)
    .filter(name => /^[^.].*\.json(\.gz)?$/i.test(name))
    .sort()
    .map(name => join(folder, name));
}
