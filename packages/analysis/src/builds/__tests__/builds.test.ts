import {ability_ids} from 'dotaconstants';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {clock, sayBuild} from '@gma/wording';
import {
  answersTo,
  buildChecksOf,
  heroBuildsOf,
  itemDelayOf,
  matchupsOf,
  ownsOrUpgraded,
  shownPurchases,
  usualPositionsOf,
} from '..';
import {HEROES, itemById, itemByKey} from '../..';
import {refreshBenchmarks} from '../../fitting';
import {FITTED_BENCHMARKS} from '../../peers';
import {
  anyMatch,
  heroId,
  IN_ORDER,
  plainMatch,
  SEEDED,
  studied,
  withTimeline,
} from '../../peers/__tests__/support';
import {THREATS} from '../../heroes/threats';

/** Juggernaut, who lost, with these purchases as `[item, second]`. */
function gameWith(...purchases) {
  const match = withTimeline(plainMatch());
  buy(match, 0, ...purchases);
  return match;
}

function buy(match, player, ...purchases) {
  match.timeline.players[player].purchases.push(
    ...purchases.map(([item, timeSec]) => ({item, timeSec})),
  );
}

const checks = (match, player = 0) =>
  buildChecksOf(studied(match, IN_ORDER), player);
const ofKind = (match, kind, player = 0) =>
  checks(match, player).find(finding => finding.kind === kind);
const notes = match => checks(match).map(sayBuild).join(' ');
const skillId = key =>
  Number(Object.keys(ability_ids).find(id => ability_ids[id] === key));

describe('item timings', () => {
  it.each([
    [600, 'itemEarly', 'good'],
    [870, 'itemOnTime', 'neutral'],
    [1320, 'itemLate', 'bad'],
  ])('judge a Battle Fury at %i s', (boughtSec, kind, tone) => {
    const [finding] = checks(gameWith(['bfury', boughtSec]));
    expect(finding).toMatchObject({kind, tone, item: 'bfury', boughtSec});
    expect(sayBuild(finding)).toContain(clock(boughtSec));
    expect(sayBuild(finding)).toContain(clock(finding.usualSec));
  });

  it('give a Crusader longer than an Immortal', () => {
    const usualAt = bracket => {
      const match = gameWith(['bfury', 900]);
      match.players[0].bracket = bracket;
      return itemDelayOf(studied(match, IN_ORDER), 0).usualSec;
    };
    expect(usualAt(3)).toBeGreaterThan(usualAt(8) + 60);
  });

  it('show both times of an item bought twice', () => {
    const match = gameWith(
      ['bfury', 900],
      ['manta', 1300],
      ['blink', 1400],
      ['black_king_bar', 1568],
      ['black_king_bar', 3182],
    );
    expect(notes(match)).toMatch(/Black King Bar at 26:08 \(again at 53:02\)/);
    expect(notes(gameWith(['bfury', 1568], ['bfury', 3182]))).toMatch(
      /26:08.*53:02/,
    );
    expect(
      shownPurchases(match, 0)
        .slice(-2)
        .map(shown => shown.timeSec),
    ).toEqual([1568, 3182]);
  });

  it('name the peers once', () => {
    const text = notes(gameWith(['bfury', 900], ['manta', 1900]));
    expect(text.match(/the usual \d/g)).toHaveLength(2);
    expect(text.match(/Legend rank/g)).toHaveLength(1);
  });

  it('miss no item that usually comes after the game had ended', () => {
    const lacking = durationSec =>
      ofKind({...plainMatch(), durationSec}, 'finalItems').staplesLacking;
    expect(lacking(2400)).toContain('manta');
    expect(lacking(1080)).not.toContain('manta');
  });

  it('blame the order, not the farm, when an odd item came first', () => {
    const finding = ofKind(
      gameWith(['radiance', 900], ['bfury', 1500]),
      'itemLate',
    );
    expect(finding).toMatchObject({tone: 'neutral', delayedBy: ['radiance']});
  });

  it('judge Turbo only once Turbo games have been seen', () => {
    const turbo = {...gameWith(['bfury', 420]), queue: 'turbo', gameMode: 23};
    expect(checks(turbo).map(finding => finding.kind)).toEqual(['itemsBought']);
    const refreshed = refreshBenchmarks(
      FITTED_BENCHMARKS,
      Array(80).fill(turbo),
    );
    expect(
      buildChecksOf(studied(turbo, IN_ORDER, refreshed), 0)[0],
    ).toMatchObject({kind: 'itemOnTime', peers: 'turbo'});
    expect(refreshed.itemTimings.builds).toEqual(
      expect.objectContaining({
        '8:1': FITTED_BENCHMARKS.itemTimings.builds['8:1'],
      }),
    );
  });

  it('are neutral for a hero, item or patch that the tables lack', () => {
    const newHero = gameWith(['bfury', 2000]);
    newHero.players[0].heroId = 999;
    const oldPatch = {...gameWith(['bfury', 2000]), startedAt: 1_400_000_000};
    for (const match of [newHero, oldPatch, gameWith(['new_item', 2000])]) {
      expect(checks(match).map(finding => finding.tone)).toEqual(['neutral']);
    }
  });
});

describe('answers to the line-up', () => {
  function against(key, ...purchases) {
    const match = gameWith(...purchases);
    match.players[5].heroId = heroId(key);
    match.players[0].gpm = 750;
    return match;
  }

  it('name the item and the enemy', () => {
    expect(ofKind(against('phantom_assassin'), 'missingAnswer')).toMatchObject({
      threat: 'evasion',
      items: ['monkey_king_bar'],
      enemyHeroIds: [heroId('phantom_assassin')],
    });
    expect(
      ofKind(against('phantom_assassin', ['monkey_king_bar', 2000]), 'answered')
        .item,
    ).toBe('monkey_king_bar');
  });

  it('earn neither praise nor blame when bought as the game ends', () => {
    const late = against('phantom_assassin', ['monkey_king_bar', 2390]);
    expect(ofKind(late, 'answered')).toBeUndefined();
    expect(ofKind(late, 'missingAnswer')).toBeUndefined();
  });

  it('are not asked for in a short game, a win, or without the gold', () => {
    const poor = against('phantom_assassin');
    poor.players[0].gpm = 300;
    for (const match of [
      poor,
      {...against('phantom_assassin'), durationSec: 1300},
      {...against('phantom_assassin'), winner: 'radiant'},
    ]) {
      expect(ofKind(match, 'missingAnswer')).toBeUndefined();
    }
  });

  it('judge detection for the team, and only from a log', () => {
    const match = against('riki');
    expect(ofKind(match, 'missingAnswer').threat).toBe('invisibility');
    expect(ofKind({...match, timeline: null}, 'missingAnswer')).toBeUndefined();
    buy(match, 4, ['dust', 700]);
    expect(ofKind(match, 'missingAnswer')).toBeUndefined();
  });

  it('know an upgrade when they see one', () => {
    expect(ownsOrUpgraded(['hurricane_pike'], 'force_staff')).toBe(true);
    expect(ownsOrUpgraded(['dagon_5'], 'dagon')).toBe(true);
    expect(ownsOrUpgraded(['force_staff'], 'hurricane_pike')).toBe(false);
  });

  it('suit the hero who asks', () => {
    const enemy = heroId('phantom_assassin');
    expect(answersTo(enemy, heroId('juggernaut'), 1)[0].items).toContain(
      'monkey_king_bar',
    );
    expect(answersTo(enemy, heroId('crystal_maiden'), 5)).toEqual([]);
  });

  it('list only heroes and items that exist', () => {
    for (const {heroes, counters, answers, alsoAnswers} of THREATS) {
      expect([...heroes.keys(), ...counters.keys()]).not.toContain(-1);
      expect(
        [...answers, ...alsoAnswers].filter(key => !itemByKey(key)),
      ).toEqual([]);
    }
  });
});

describe('skill order', () => {
  function learning(...skills) {
    const match = plainMatch();
    match.players[0].skills = skills;
    return ofKind(match, 'skillOrder');
  }
  const [fury, ward, ultimate] = [
    'blade_fury',
    'healing_ward',
    'omni_slash',
  ].map(key => skillId(`juggernaut_${key}`));

  it('claims no level when the ultimate is fifth in the list', () => {
    const finding = learning(fury, ward, fury, fury, ultimate, fury);
    expect(finding.tone).toBe('good');
    expect(sayBuild(finding)).toMatch(
      /^You maxed Blade Fury first.*\d+ of \d+/,
    );
    expect(sayBuild(finding)).not.toMatch(/level/i);
  });

  it('questions a rare choice, but not a skill that the tables lack', () => {
    expect(learning(ward, ward, ward, ward).tone).toBe('bad');
    expect(
      learning(...Array(4).fill(skillId('axe_berserkers_call'))),
    ).toMatchObject({tone: 'neutral', usual: null});
    expect(
      learning(...Array(4).fill(999_999), fury, fury, fury, fury),
    ).toBeUndefined();
  });
});

it('shows finished items without consumables, parts or echoes', () => {
  const match = gameWith(
    ['boots', 100],
    ['power_treads', 500],
    ['blink', 700],
    ['blink', 750],
    ['yasha', 900],
    ['ogre_axe', 950],
    ['manta', 1400],
    ['swift_blink', 2300],
  );
  expect(
    shownPurchases(match, 0).map(({itemId}) => itemById(itemId).key),
  ).toEqual(['power_treads', 'blink', 'manta', 'swift_blink']);
  expect(shownPurchases(plainMatch(), 0)).toEqual([{itemId: 1, timeSec: null}]);
});

it('never advises what is owned, invents a time, or prints a hole', () => {
  fc.assert(
    fc.property(anyMatch, match => {
      const study = studied(match);
      match.players.forEach((line, player) => {
        const findings = buildChecksOf(study, player);
        const owned = line.items.flatMap(id => itemById(id)?.key ?? []);
        const advised = findings.flatMap(finding =>
          finding.kind === 'missingAnswer'
            ? finding.items
            : (finding.staplesLacking ?? []),
        );
        expect(findings.length).toBeLessThanOrEqual(4);
        expect(advised.filter(key => ownsOrUpgraded(owned, key))).toEqual([]);
        expect(findings.map(sayBuild).join(' ')).not.toMatch(
          /\d:\d\d|undefined|NaN|null| \./,
        );
      });
    }),
    SEEDED,
  );
});

it('has hero tables that agree with themselves', () => {
  expect(heroBuildsOf(heroId('antimage'))[0]).toMatchObject({
    position: 1,
    items: expect.arrayContaining([expect.objectContaining({key: 'bfury'})]),
  });
  for (const id of [...HEROES.map(hero => hero.id), 999]) {
    expect(
      Object.values(usualPositionsOf(id)).reduce((a, b) => a + b),
    ).toBeCloseTo(1);
    for (const {heroId: enemy, advantage} of matchupsOf(id).slice(0, 2)) {
      expect(
        matchupsOf(enemy).find(matchup => matchup.heroId === id).advantage,
      ).toBeCloseTo(-advantage);
    }
  }
});
