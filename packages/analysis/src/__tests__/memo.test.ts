import {expect, it, vi} from 'vitest';
import {memoised, memoisedLast} from '../memo';

it('works out each key once, also where the result is undefined', () => {
  const work = vi.fn(key => (key === 'blink' ? 2250 : undefined));
  expect(['blink', 'new', 'blink', 'new'].map(memoised(work))).toEqual([
    2250,
    undefined,
    2250,
    undefined,
  ]);
  expect(work).toHaveBeenCalledTimes(2);
});

it('forgets old keys when a flood of new ones comes', () => {
  const work = vi.fn(key => key);
  const resultOf = memoised(work);
  for (let key = 0; key < 20_000; key++) {
    resultOf(key);
  }
  work.mockClear();
  expect(resultOf(0)).toBe(0);
  expect(work).toHaveBeenCalledOnce();
});

it('never answers for one object with the result of another', () => {
  const [first, second] = [{id: 1}, {id: 2}];
  const work = vi.fn(({id}) => id);
  expect([first, first, second, first].map(memoisedLast(work))).toEqual([
    1, 1, 2, 1,
  ]);
  expect(work).toHaveBeenCalledTimes(3);
});
