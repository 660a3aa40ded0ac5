import {cleanName, GoalChange, GoalInput} from '@gma/contract';
import {samplePayload} from '@gma/sample-matches';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readPayload} from '..';

test.each([
  'Miracle-',
  '\u{1F468}\u200D\u{1F469}\u200D\u{1F467}',
  '\u2764\uFE0F\u200D\u{1F525} mid',
  '\u{1F3F4}\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
  'می\u200Cخواهم',
  'שלום',
  'क्\u200Dष',
  '天命 Папич',
])('the name %s stays as it is', name => {
  expect(cleanName(name)).toBe(name);
});

test.each([
  ['\u202Egnp.exe\u2066\u200F', 'gnp.exe'],
  ['\uFEFFa\u200B\u00ADb\u{E0041}\uD800', 'ab'],
  [' a\0\n\u2028 \u200B b ', 'a b'],
  ['\u3164\u2800\u200D\uFE0F\u115F', ''],
  ['\u{1F600}'.repeat(5000), '\u{1F600}'.repeat(64)],
])('a name loses what cannot be seen, case %#', (name, clean) => {
  expect(cleanName(name)).toBe(clean);
});

test('any cleaned name is short, well-formed and free of controls', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 300, size: 'max'}),
      name => {
        const clean = cleanName(name);
        expect(clean).not.toMatch(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/u);
        expect([...clean].length).toBeLessThan(100);
        expect(cleanName(clean)).toBe(clean);
      },
    ),
    {seed: 1},
  );
});

test("a match's players get clean names", () => {
  const payload = samplePayload(99_000_416_000);
  Object.assign(payload.players[0], {account_id: 1, personaname: '\u202EAxe'});
  Object.assign(payload.players[1], {account_id: 2, personaname: '\u200B'});
  const [named, unnamed] = readPayload(payload).players;
  expect([named.name, unnamed.name]).toEqual(['Axe', null]);
});

test('an invisible goal label is refused', () => {
  const goal = {metric: 'custom', windowGames: 5};
  expect(GoalInput.parse({...goal, label: ' Ward\u202E '}).label).toBe('Ward');
  for (const label of ['\u200B', '\u3164 \u2800', '\u202E\u200D']) {
    expect(GoalInput.safeParse({...goal, label}).success).toBe(false);
    expect(GoalChange.safeParse({label}).success).toBe(false);
  }
  expect(GoalChange.parse({label: ' '}).label).toBe('');
});
