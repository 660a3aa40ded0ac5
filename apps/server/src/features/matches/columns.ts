import {at, sumBy} from '@gma/analysis';
import flatten from 'lodash/flatten.js';
import isPlainObject from 'lodash/isPlainObject.js';

// Regroups JSON so that like values stand together, which compresses to two thirds of the size.
// Stored matches depend on this layout: it can gain kinds of column, but none may change.

/** A list of JSON values. Every text and key is an index into one shared list of names. */
export type Column =
  | [kind: 'plain', values: unknown[]]
  /** Each number as its step from the one before, in units of `1 / scale`. */
  | [kind: 'steps', steps: number[], scale: number]
  | [kind: 'names', indexes: number[]]
  /** The values that are not null, and where they go. */
  | [kind: 'sparse', isPresent: boolean[], present: Column]
  | [kind: 'lists', lengths: number[], entries: Column]
  /** Objects that all have the same fields. */
  | [kind: 'rows', count: number, fields: number[], columns: Column[]]
  /** Objects whose keys differ. */
  | [kind: 'maps', keys: Column, values: Column];

type Fields = Record<string, unknown>;

/** Whole numbers, and tenths. */
const SCALES = [1, 10];
/** Steps repeat less than values do, so they are used only where they are clearly smaller. */
const MOST_STEP_SIZE = 0.8;

/** Adds to `names` each text that it has not met yet. */
export function toColumn(
  values: unknown[],
  names: Map<string, number>,
): Column {
  const indexOf = (name: string): number =>
    names.get(name) ?? names.set(name, names.size).size - 1;
  const inner = (list: unknown[]): Column => toColumn(list, names);
  if (values.every(value => typeof value === 'number')) {
    return numberColumn(values);
  }
  if (values.every(value => typeof value === 'string')) {
    return ['names', values.map(indexOf)];
  }
  if (values.includes(null)) {
    const present = values.filter(value => value !== null);
    return ['sparse', values.map(value => value !== null), inner(present)];
  }
  if (values.every(Array.isArray)) {
    return ['lists', values.map(list => list.length), inner(flatten(values))];
  }
  if (!values.every((value): value is Fields => isPlainObject(value))) {
    return ['plain', values];
  }
  const keys = values.map(value => Object.keys(value));
  const fields = at(keys, 0);
  const isAlike = keys.every(
    own =>
      own.length === fields.length &&
      own.every((key, index) => key === fields[index]),
  );
  return isAlike
    ? [
        'rows',
        values.length,
        fields.map(indexOf),
        fields.map(field => inner(values.map(value => value[field]))),
      ]
    : ['maps', inner(keys), inner(flatten(values.map(Object.values)))];
}

function numberColumn(values: number[]): Column {
  const scale = SCALES.find(each =>
    values.every(
      value =>
        Math.abs(value) < 2 ** 40 && Math.round(value * each) / each === value,
    ),
  );
  if (!scale) {
    return ['plain', values];
  }
  const steps = values.map(
    (value, index) =>
      Math.round(value * scale) - Math.round((values[index - 1] ?? 0) * scale),
  );
  const bits = (list: number[]): number =>
    sumBy(list, value => 32 - Math.clz32(Math.abs(value)));
  return scale > 1 || bits(steps) < MOST_STEP_SIZE * bits(values)
    ? ['steps', steps, scale]
    : ['plain', values];
}

export function fromColumn(
  column: Column,
  names: readonly string[],
): unknown[] {
  const inner = (each: Column): unknown[] => fromColumn(each, names);
  let next = 0;
  switch (column[0]) {
    case 'plain':
      return column[1];
    case 'steps': {
      const [, steps, scale] = column;
      let total = 0;
      return steps.map(step => (total += step) / scale);
    }
    case 'names':
      return column[1].map(index => at(names, index));
    case 'sparse': {
      const present = inner(column[2]);
      return column[1].map(isPresent => (isPresent ? present[next++] : null));
    }
    case 'lists': {
      const entries = inner(column[2]);
      return column[1].map(length => entries.slice(next, (next += length)));
    }
    case 'rows': {
      const [, count, fields, columns] = column;
      const rows = Array.from({length: count}, (): Fields => ({}));
      fields.forEach((field, index) => {
        const name = at(names, field);
        inner(at(columns, index)).forEach((value, row) => {
          at(rows, row)[name] = value;
        });
      });
      return rows;
    }
    case 'maps': {
      const values = inner(column[2]);
      return (inner(column[1]) as string[][]).map(keys =>
        Object.fromEntries(keys.map(key => [key, values[next++]])),
      );
    }
  }
}
