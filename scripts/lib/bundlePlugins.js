import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT} from './npm.js';

const TABLE = /[\\/](dotaconstants[\\/]build|fitted)[\\/]\w+\.json$/;

/** Most of dotaconstants' bulk, and nothing that the coach reads. To use one, take it off this list. */
const TOOLTIP_FIELDS = ['attrib', 'description', 'hint', 'lore', 'notes'];

/**
 * V8 reads a large table several times faster as JSON than as code. Marked pure, an unused table is left out.
 * @type {import('esbuild').Plugin}
 */
export const tablesAsJson = {
  name: 'tables-as-json',
  setup(bundler) {
    bundler.onLoad({filter: TABLE}, ({path}) => {
      const unread = path.includes('dotaconstants') ? TOOLTIP_FIELDS : [];
      const compact = JSON.stringify(
        JSON.parse(readFileSync(path, 'utf8')),
        (field, value) => (unread.includes(field) ? undefined : value),
      );
      return {
        contents: `export default /* @__PURE__ */ JSON.parse(${JSON.stringify(compact)})`,
      };
    });
  },
};

/**
 * The analysis and the contract are pure, so a command need load only the files that it uses, not all that an index names.
 * @type {import('esbuild').Plugin}
 */
export const purePackages = {
  name: 'pure-packages',
  setup(bundler) {
    const folders = ['analysis', 'contract'].map(name =>
      join(ROOT, 'packages', name),
    );
    bundler.onResolve(
      {filter: /^(@gma\/(analysis|contract)$|dotaconstants$|\.)/},
      async ({path, importer, resolveDir, kind, pluginData: isInner}) => {
        const isPure =
          !path.startsWith('.') ||
          folders.some(folder => importer.startsWith(folder));
        if (isInner || !isPure) {
          return undefined;
        }
        const options = {resolveDir, kind, pluginData: true};
        const found = await bundler.resolve(path, options);
        return {errors: found.errors, path: found.path, sideEffects: false};
      },
    );
  },
};
