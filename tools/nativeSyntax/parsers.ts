import {spawnSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {npm} from '../../scripts/lib/npm.js';

export interface SyntaxCheck {
  name: string;
  extension: '.kt' | '.swift';
  /** One line for each file that does not parse. */
  faultsIn(files: string[]): string[];
}

interface SyntaxNode {
  hasError: boolean;
  children: SyntaxNode[];
  startPosition: {row: number};
}

const GRAMMARS = [
  {extension: '.swift', name: 'tree-sitter-swift', version: '0.7.1'},
  {
    extension: '.kt',
    name: '@tree-sitter-grammars/tree-sitter-kotlin',
    version: '1.1.0',
  },
] as const;

/** Installed apart from the project, and without scripts: one dependency's would download a program. */
export function treeSitterChecks(folder: string): SyntaxCheck[] {
  npm([
    'install',
    `--prefix=${folder}`,
    '--ignore-scripts',
    '--no-audit',
    'tree-sitter@0.22.4',
    ...GRAMMARS.map(({name, version}) => `${name}@${version}`),
  ]);
  const load = createRequire(join(folder, 'package.json'));
  const Parser = load('tree-sitter');
  return GRAMMARS.map(({name, extension}) => {
    const parser = new Parser();
    parser.setLanguage(load(name));
    return {
      name,
      extension,
      faultsIn: files =>
        files.flatMap(file => {
          const root: SyntaxNode = parser.parse(
            readFileSync(file, 'utf8'),
          ).rootNode;
          return root.hasError ? `${file}:${lineOfFault(root)}` : [];
        }),
    };
  });
}

function lineOfFault(node: SyntaxNode): number {
  const inner = node.children.find(child => child.hasError);
  return inner ? lineOfFault(inner) : node.startPosition.row + 1;
}

/** ktlint holds the Kotlin compiler's own parser. It comes from conda-forge, so it needs micromamba. */
export function ktlintChecks(folder: string): SyntaxCheck[] {
  const prefix = join(folder, 'ktlint');
  const install = spawnSync(
    'micromamba',
    ['create', '-yq', '-p', prefix, '-c', 'conda-forge', 'ktlint=1.8.0'],
    {stdio: 'inherit'},
  );
  if (install.error) {
    console.log('ktlint: skipped, as micromamba is not installed');
    return [];
  }
  if (install.status !== 0) {
    throw new Error('ktlint could not be installed');
  }
  const syntaxOnly = join(folder, '.editorconfig');
  writeFileSync(syntaxOnly, '[*.kt]\nktlint_standard = disabled\n');
  const command = ['run', '-p', prefix, 'ktlint', '--log-level=none'];
  const options = ['--reporter=json', `--editorconfig=${syntaxOnly}`];
  const faultsIn = (files: string[]): string[] => {
    const reports: {file: string; errors: {message: string}[]}[] = JSON.parse(
      spawnSync('micromamba', [...command, ...options, ...files], {
        encoding: 'utf8',
      }).stdout,
    );
    return reports.map(({file, errors}) => `${file}: ${errors[0]?.message}`);
  };
  return [{name: 'ktlint', extension: '.kt', faultsIn}];
}
