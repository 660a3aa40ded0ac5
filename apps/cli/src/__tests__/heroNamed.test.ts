import {HEROES} from '@gma/analysis';
import {expect, it} from 'vitest';
import {heroNamed} from '../review/heroNamed';

it.each([
  ['antimage', 'Anti-Mage'],
  [' anti  mage ', 'Anti-Mage'],
  ['AM', 'Anti-Mage'],
  ['natures prophet', "Nature's Prophet"],
  ['Nature’s Prophet', "Nature's Prophet"],
  ['furion', "Nature's Prophet"],
  ['npc_dota_hero_furion', "Nature's Prophet"],
  ['2', 'Axe'],
  ['jugg', 'Juggernaut'],
  ['maiden', 'Crystal Maiden'],
  ['ringmaster', 'Ringmaster'],
])('takes "%s" for %s', (typed, name) => {
  expect(heroNamed(typed).name).toBe(name);
});

it('finds every hero by its own name', () => {
  expect(HEROES.map(hero => heroNamed(hero.name))).toEqual(HEROES);
});

it.each([
  ['es', /could be Earthshaker, Ember Spirit or Earth Spirit/],
  ['phantom', /could be Phantom Lancer or Phantom Assassin/],
  ['void', /could be .*Faceless Void/],
  ['teemo', /no hero is called "teemo"/],
  ['', /no hero/],
])('refuses "%s"', (typed, message) => {
  expect(() => heroNamed(typed)).toThrow(message);
});
