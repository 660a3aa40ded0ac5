import fc from 'fast-check';

/** Values that have broken servers before. */
export const AWKWARD = fc.oneof(
  fc.constantFrom(
    ...[null, true, [], {}, [[]], 0, -1, 0.5, 32_768, 2 ** 31, 2 ** 53, 1e308],
    ...[
      '',
      ' ',
      'NaN',
      '1e999',
      '٣',
      '\ud800',
      '\ufeff1',
      'a\0',
      "'; --",
      '%_\\',
    ],
    ...[
      'constructor',
      '0000-01-01',
      '2026-02-30',
      '9'.repeat(30),
      'é'.repeat(3000),
    ],
  ),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

/** Values that fit a JSON schema. Each part is `instead` one time in six, if that is given. */
export function fitting(schema, instead?: fc.Arbitrary<unknown>) {
  const fits = ofKind(schema, part => fitting(part, instead));
  return instead
    ? fc.oneof({weight: 5, arbitrary: fits}, {weight: 1, arbitrary: instead})
    : fits;
}

function ofKind(schema, part) {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) &&
      schema.type.map(type => ({...schema, type})));
  if (choices) {
    return fc.oneof(...choices.map(part));
  }
  if (schema.prefixItems) {
    return fc.tuple(...schema.prefixItems.map(part));
  }
  if (schema.enum || 'const' in schema) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, each]) => [
            name,
            part(each),
          ]),
        ),
        {requiredKeys: schema.required ?? []},
      );
    case 'array':
      return fc.array(part(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: Math.min(schema.maxItems ?? 3, (schema.minItems ?? 0) + 3),
      });
    case 'integer':
    case 'number':
      return numberIn(schema);
    case 'string':
      return textOf(schema);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Mostly small, and often an end of the range. */
function numberIn({
  exclusiveMinimum = Number.MIN_SAFE_INTEGER,
  minimum: min = exclusiveMinimum + 1,
  maximum: max = Number.MAX_SAFE_INTEGER,
}) {
  const small = fc.nat(20).map(n => Math.min(Math.max(n, min), max));
  return fc.oneof(small, small, fc.constantFrom(min, max));
}

function textOf({format, pattern, minLength, maxLength}) {
  const day = fc.date({noInvalidDate: true}).map(date => date.toISOString());
  if (format) {
    return (
      {uuid: fc.uuid(), date: day.map(text => text.slice(0, 10))}[format] ?? day
    );
  }
  return pattern
    ? fc.stringMatching(new RegExp(pattern))
    : fc.string({unit: 'grapheme', minLength, maxLength});
}
