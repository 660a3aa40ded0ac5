import {expect, test} from 'vitest';
import {itemByKey} from '../..';
import {heroId} from '../../peers/__tests__/support';
import {nextItemsOf} from '../nextItems';

const next = (hero, position, clockSec, ...items) =>
  nextItemsOf(
    {clockSec, items, everHeld: items},
    heroId(hero),
    position,
    [],
  ).map(({key}) => key);

test('a farming item is suggested only while it can still pay', () => {
  expect(next('juggernaut', 1, 600)[0]).toBe('bfury');
  expect(next('juggernaut', 1, 2100)).not.toContain('bfury');
  expect(next('juggernaut', 1, 1300, 'mjollnir', 'manta')).not.toContain(
    'bfury',
  );
});

test('six full slots leave only late items, or ones that need no slot', () => {
  const held = [
    'travel_boots',
    'black_king_bar',
    'sheepstick',
    'refresher',
    'octarine_core',
    'shivas_guard',
  ];
  const early = next('invoker', 2, 3000, ...held).filter(
    key => itemByKey(key).cost < 5000 && key !== 'aghanims_shard',
  );
  expect(early).toEqual([]);
});
