// Parses every Kotlin and Swift file of the app. It checks syntax only: names and types need the phones' SDKs.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {ROOT} from '../../scripts/lib/npm.js';
import {ktlintChecks, treeSitterChecks, type SyntaxCheck} from './parsers';

const folder = mkdtempSync(join(tmpdir(), 'gma-syntax-'));
process.on('exit', () => rmSync(folder, {recursive: true, force: true}));

function sourcesOf({extension}: SyntaxCheck): string[] {
  const listing = execFileSync(
    'git',
    ['ls-files', '-zco', '--exclude-standard', `apps/mobile/*${extension}`],
    {cwd: ROOT, encoding: 'utf8'},
  );
  return listing
    .split('\0')
    .filter(Boolean)
    .map(file => join(ROOT, file));
}

/** A parser proves itself on a copy of each file that lacks its last closing brace. */
function rejectsBrokenCopies(check: SyntaxCheck, files: string[]): boolean {
  const copies = files.map((file, index) => {
    const copy = join(folder, `Broken${index}${check.extension}`);
    writeFileSync(copy, readFileSync(file, 'utf8').replace(/\}[^}]*$/, ''));
    return copy;
  });
  return copies.length > 0 && check.faultsIn(copies).length === copies.length;
}

for (const check of [...treeSitterChecks(folder), ...ktlintChecks(folder)]) {
  const files = sourcesOf(check);
  const faults = check.faultsIn(files).map(fault => `bad syntax in ${fault}`);
  if (!rejectsBrokenCopies(check, files)) {
    faults.push('it did not reject every broken copy');
  }
  if (faults.length > 0) {
    faults.forEach(fault => console.error(`${check.name}: ${fault}`));
    process.exitCode = 1;
  } else {
    console.log(
      `${check.name}: ${files.length} files parse, and their broken copies do not`,
    );
  }
}
