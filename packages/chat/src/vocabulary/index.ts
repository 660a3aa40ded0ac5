import {GRAMMAR} from './grammar';
import {QUALITIES} from './qualities';
import {MEASURES, ROLES, SUBJECTS, THREATS, UNRECORDED} from './subjects';

export {FILLER, GRAMMAR, SHORTHAND} from './grammar';
export * from './nicknames';
export {ORDINALS} from './qualities';
export {MEASURES, ROLES, THREATS, UNRECORDED} from './subjects';

/** Phrases by term, with commas between. The longest phrase wins, and endings such as -s, -ed and -ing do not matter. */
export const TERMS = {
  ...GRAMMAR,
  ...MEASURES,
  ...THREATS,
  ...UNRECORDED,
  ...SUBJECTS,
  ...ROLES,
  ...QUALITIES,
};

export type Term = keyof typeof TERMS;

export function termsOf<Table extends Partial<typeof TERMS>>(
  table: Table,
): (keyof Table)[] {
  return Object.keys(table) as (keyof Table)[];
}
