import {at} from '@gma/analysis';

// Regroups JSON so that like values stand together, which a compressor packs into two thirds of the space.
// Stored matches depend on this layout: it can gain kinds of column, but never change one.

/** A list of JSON values. Every text is an index into one shared list of names. */
export type Column =
  | [kind: 'plain', values: unknown[]]
  /** Each number as the step from the one before, in units of `1 / scale`. */
  | [kind: 'steps', steps: number[], scale: number]
  | [kind: 'names', indexes: number[]]
  /** The values that are not null, and where they go. */
  | [kind: 'sparse', isPresent: boolean[], present: Column]
  | [kind: 'lists', lengths: number[], entries: Column]
  /** Objects that all have the same fields. */
  | [kind: 'rows', count: number, fields: number[], columns: Column[]]
  /** Objects with differing keys. */
  | [kind: 'maps', keys: Column, values: Column];

type Fields = Record<string, unknown>;

export function toColumn(
  values: unknown[],
  names: Map<string, number>,
): Column {
  const indexOf = (name: string): number =>
    names.get(name) ?? names.set(name, names.size).size - 1;
  if (values.every(value => typeof value === 'number')) {
    return numberColumn(values);
  }
  if (values.every(value => typeof value === 'string')) {
    return ['names', values.map(indexOf)];
  }
  if (values.includes(null)) {
    const present = values.filter(value => value !== null);
    return [
      'sparse',
      values.map(value => value !== null),
      toColumn(present, names),
    ];
  }
  if (values.every(Array.isArray)) {
    return [
      'lists',
      values.map(list => list.length),
      toColumn(values.flat(), names),
    ];
  }
  if (!values.every(isObject)) {
    return ['plain', values];
  }
  const keys = values.map(value => Object.keys(value));
  const fields = at(keys, 0);
  return keys.every(
    own =>
      own.length === fields.length &&
      own.every((key, index) => key === fields[index]),
  )
    ? [
        'rows',
        values.length,
        fields.map(indexOf),
        fields.map(field =>
          toColumn(
            values.map(value => value[field]),
            names,
          ),
        ),
      ]
    : [
        'maps',
        toColumn(keys, names),
        toColumn(values.flatMap(Object.values), names),
      ];
}

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && !Array.isArray(value);
}

function numberColumn(values: number[]): Column {
  const scale = [1, 10].find(each =>
    values.every(value => Math.round(value * each) / each === value),
  );
  if (!scale) return ['plain', values];
  const steps = values.map(
    (value, index) =>
      Math.round(value * scale) - Math.round((values[index - 1] ?? 0) * scale),
  );
  const bits = (list: number[]): number =>
    list.reduce((sum, value) => sum + Math.log2(1 + Math.abs(value)), 0);
  return scale > 1 || bits(steps) < 0.8 * bits(values)
    ? ['steps', steps, scale]
    : ['plain', values];
}
