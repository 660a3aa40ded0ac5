import {readFileSync} from 'node:fs';

const TABLE = /[\\/](dotaconstants[\\/]build|fitted)[\\/]\w+\.json$/;

/** Most of dotaconstants' bulk, and nothing that the coach reads. To use one, take it off this list. */
const TOOLTIP_FIELDS = [
  'attrib',
  'description',
  'facets',
  'hint',
  'lore',
  'notes',
];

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
