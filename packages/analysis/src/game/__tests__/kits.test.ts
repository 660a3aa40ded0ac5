import {expect, test} from 'vitest';
import {heroById, HEROES, kitOf, patchAt} from '..';

test('every hero has readable abilities and four pairs of talents', () => {
  for (const hero of HEROES) {
    const kit = kitOf(hero);
    expect(kit.abilities.length, hero.name).toBeGreaterThanOrEqual(4);
    expect(
      kit.talents.map(({choices}) => choices.length),
      hero.name,
    ).toEqual([2, 2, 2, 2]);
    expect(JSON.stringify(kit), hero.name).not.toMatch(/\{s:|generic_hidden/);
  }
});

test('a kit has its hidden spells, but no empty slots or repeats', () => {
  const names = id => kitOf(heroById(id)).abilities.map(({name}) => name);
  const [shadowFiend, invoker] = [names(11), names(74)];
  expect(invoker).toContain('Sun Strike');
  expect(invoker).not.toContain('Invoked Spell');
  expect(shadowFiend.filter(name => name === 'Shadowraze')).toHaveLength(1);
});

test('a moment has the patch then in force', () => {
  expect(patchAt(new Date('2026-03-23'))).toMatchObject({name: '7.40'});
  expect(patchAt(new Date('2026-03-25'))).toMatchObject({
    name: '7.41',
    previous: '7.40',
  });
  expect(patchAt(new Date(0)).previous).toBeNull();
});
