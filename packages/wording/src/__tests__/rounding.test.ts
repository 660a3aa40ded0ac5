import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {roundTo} from '@gma/analysis';
import {fixed} from '@gma/contract';
import {expect, test} from 'vitest';

test('every mean of twenty games is written as the analysis rounds it', () => {
  expect(fixed(121 / 20, 1)).toBe('6.1');
  for (let total = 0; total < 600; total++) {
    expect(Number(fixed(total / 20, 1))).toBe(roundTo(total / 20, 1));
  }
});

test.each(['packages/wording/src', 'apps/mobile/src/features'])(
  '%s rounds with `fixed`, never with `toFixed`',
  folder => {
    const root = join(import.meta.dirname, '../../../..', folder);
    const offenders = readdirSync(root, {recursive: true}).filter(
      file =>
        /(?<!\.test)\.tsx?$/.test(file) &&
        readFileSync(join(root, file), 'utf8').includes('.toFixed('),
    );
    expect(offenders).toEqual([]);
  },
);
