// Fails on an import cycle between files or folders, and on an import that goes round a package's exports.
import {resolve} from 'node:path';
import {alg, Graph} from '@dagrejs/graphlib';
import {cruise, type IForbiddenRuleType} from 'dependency-cruiser';

const RULES: IForbiddenRuleType[] = [
  // An import that is not followed could hide a cycle.
  {
    name: 'not found',
    from: {},
    to: {
      couldNotResolve: true,
      path: '^(\\.|@(gma|core|features|navigation|shared)/)',
    },
  },
  {name: 'cycle', from: {}, to: {circular: true}},
  {
    name: 'the product imports a tool',
    from: {path: '^(apps|packages)/'},
    to: {path: '^(tools|scripts)/'},
  },
  {
    name: 'deep import',
    from: {path: '^(apps/[^/]+|packages/[^/]+|tools|scripts)/'},
    to: {
      path: '^(apps|packages)/',
      pathNot: '^$1/',
      dependencyTypesNot: ['aliased-workspace', 'undetermined'],
    },
  },
];

/** A feature or a part of core; else a top folder of a workspace's source. Its subfolders count as it. */
const FOLDER =
  /^(apps|packages)\/[^/]+\/src\/((features|core)\/[^/]+|(?!features\/|core\/)[^/]+)(?=\/)/;
const APP_ALIASES = Object.fromEntries(
  ['core', 'features', 'navigation', 'shared'].map(layer => [
    `@${layer}`,
    resolve('apps/mobile/src', layer),
  ]),
);

const {output} = await cruise(
  ['apps', 'packages', 'tools', 'scripts'],
  {
    validate: true,
    ruleSet: {forbidden: RULES},
    exclude: {path: ['__tests__', 'node_modules', 'mobile/(android|ios)']},
    // A type import ties two modules together as much as any other.
    tsPreCompilationDeps: true,
  },
  {
    exportsFields: ['exports'],
    conditionNames: ['import', 'default'],
    alias: APP_ALIASES,
  },
);
if (typeof output === 'string') {
  throw new Error(output);
}

const folders = new Graph();
for (const {source, dependencies} of output.modules) {
  for (const {resolved} of dependencies) {
    const [from, to] = [source, resolved].map(path => FOLDER.exec(path)?.[0]);
    if (from && to && from !== to) {
      folders.setEdge(from, to);
    }
  }
}

const problems = [
  ...output.summary.violations.map(
    ({rule, from, to}) => `${rule.name}: ${from} -> ${to}`,
  ),
  ...alg.findCycles(folders).map(cycle => `cycle among ${cycle.join(', ')}`),
];
problems.forEach(problem => console.error(problem));
console.log(`${output.modules.length} files, ${problems.length} problems`);
process.exitCode = problems.length > 0 ? 1 : 0;
