import {sayBuild} from '@gma/wording';
import {ability_ids} from 'dotaconstants';
import {describe, expect, it} from 'vitest';
import {buildsWithSkillOf, rareTalentOf, skillCheck, usualItemOf} from '..';
import {HEROES, isMadeFrom, itemByKey, sumBy, talentPairsOf} from '../..';
import {heroId} from '../../peers/__tests__/support';
import {TALENTS} from '../choiceTables';
import {scoreboard, studyOf} from './support';

const idOf = key =>
  Number(Object.keys(ability_ids).find(id => ability_ids[id] === key));

function learning(hero, patch, ...keys) {
  const match = {...scoreboard(), patch};
  Object.assign(match.players[0], {heroId: hero, skills: keys.map(idOf)});
  return studyOf(match);
}

describe('skill order', () => {
  const check = (patch, ...skills) =>
    skillCheck(
      learning(
        heroId('life_stealer'),
        patch,
        ...skills.map(key => `life_stealer_${key}`),
      ),
      0,
    );
  const maxing = key => Array(4).fill(key);

  it("is compared within the match's patch, and claims no level", () => {
    const feast = check(
      '7.41',
      'feast',
      'rage',
      'feast',
      'feast',
      'infest',
      'feast',
    );
    expect(feast.tone).toBe('good');
    expect(sayBuild(feast)).toMatch(/^You maxed Feast first.*\d+ of \d+/);
    expect(sayBuild(feast)).not.toMatch(/level/i);
    expect(check('7.40', ...maxing('ghoul_frenzy')).tone).toBe('good');
    expect(check('7.41', ...maxing('open_wounds'), 'feast').tone).toBe('bad');
  });

  it('has no norm in an old patch, nor in a new one just after a shift', () => {
    for (const patch of ['7.06', '7.42', null]) {
      expect(check(patch, ...maxing('rage'), 'feast').usual).toBeNull();
    }
  });
});

it('questions only the rare talent of a pair, and only if it came first', () => {
  const [key, patches] = Object.entries(TALENTS).find(
    ([own, byPatch]) => own.endsWith('core') && byPatch['7.40'],
  );
  const hero = parseInt(key, 10);
  const counts = patches['7.40'];
  const [rare, usual] = talentPairsOf(hero)
    .find(pair => pair[0] in counts)
    .toSorted((a, b) => counts[a] - counts[b]);
  const taking = (patch, ...keys) =>
    rareTalentOf(learning(hero, patch, ...keys), 0);
  expect(taking('7.40', rare)).toMatchObject({
    talent: rare,
    usual: {key: usual},
  });
  expect(taking('7.40', usual, rare)).toBeNull();
  expect(taking('7.06', rare)).toBeNull();
});

it("gives an item's share in a patch where it differed", () => {
  const build = {
    games: 100,
    items: {manta: [80, 1300, 4000]},
    shifts: {7.39: {manta: 0.1}},
  };
  expect(usualItemOf(build, 'manta', '7.39').share).toBe(0.1);
  expect(usualItemOf(build, 'manta', '7.41').share).toBe(0.8);
});

it('gives every Meta build a start within the starting gold, and several items', () => {
  const builds = HEROES.flatMap(({id}) => buildsWithSkillOf(id));
  for (const {startingItems, items} of builds) {
    expect(startingItems.length).toBeGreaterThan(0);
    expect(
      sumBy(startingItems, key => itemByKey(key).cost),
    ).toBeLessThanOrEqual(600);
    expect(items.length).toBeGreaterThanOrEqual(4);
  }
  const shod = builds.filter(({items}) =>
    items.some(({key}) => key === 'boots' || isMadeFrom(key, 'boots')),
  );
  expect(shod.length / builds.length).toBeGreaterThan(0.95);
});
