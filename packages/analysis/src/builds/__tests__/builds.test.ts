import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {clock, sayBuild} from '@gma/wording';
import {
  answersTo,
  buildFactsOf,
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
} from '../../peers/__tests__/support';
import {THREATS} from '../../heroes/threats';
import {checks, gameWith, notes, ofKind, scoreboard} from './support';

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

  it('miss no item that usually comes after the game had ended', () => {
    const lacking = durationSec =>
      ofKind({...scoreboard(), winner: 'radiant', durationSec}, 'finalItems')
        .staplesLacking;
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
    const turbo = {
      ...gameWith(['bfury', 420]),
      queue: 'turbo',
      gameMode: 23,
      winner: 'radiant',
    };
    expect(checks(turbo).map(finding => finding.kind)).toEqual(['itemsBought']);
    const refreshed = refreshBenchmarks(
      FITTED_BENCHMARKS,
      Array(80).fill(turbo),
    );
    expect(
      buildFactsOf(studied(turbo, IN_ORDER, refreshed), 0).findings[0],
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
        const findings = buildFactsOf(study, player).findings ?? [];
        const owned = line.items.flatMap(id => itemById(id)?.key ?? []);
        const advised = findings.flatMap(finding =>
          finding.kind === 'missingAnswer'
            ? finding.item
            : (finding.staplesLacking ?? []),
        );
        expect(findings.length).toBeLessThanOrEqual(3);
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
