import {describe, expect, it} from 'vitest';
import {missingAnswerOf} from '..';
import {itemByKey} from '../..';
import {heroId} from '../../peers/__tests__/support';
import {buildOf, buy, gameWith, notes, ofKind, studyOf} from './support';

function lineUp(match, own, ...enemies) {
  match.players[0].heroId = heroId(own);
  enemies.forEach((key, index) => {
    match.players[5 + index].heroId = heroId(key);
  });
  return match;
}

function die(match, killer, ...times) {
  match.players[0].deaths = times.length;
  match.timeline.deaths = times.map(timeSec => ({player: 0, killer, timeSec}));
  return match;
}

const DEATHS = [400, 700, 1000, 1300, 1650, 1750, 1900, 2000, 2200];
const verdictsOf = match =>
  Object.fromEntries(
    buildOf(match).items.map(({item, verdict}) => [item, verdict]),
  );

describe('a carry who keeps dying to disables', () => {
  const luna = (...purchases) =>
    die(
      lineUp(
        gameWith(['mask_of_madness', 660], ['manta', 1100], ...purchases),
        'luna',
        'lina',
        'lion',
        'puck',
      ),
      5,
      ...DEATHS,
    );

  it('is told of Black King Bar, the spells it stops, and what to give up', () => {
    const match = luna(['octarine_core', 1600]);
    expect(notes(match)).toMatch(
      /^You died 9 times and never bought Black King Bar\. It protects you from Lina's Light Strike Array and Lion's Hex, and Lina killed you 9 times\. Buy it in place of Octarine Core \(26:40\): 5 deaths came after that\./,
    );
    expect(buildOf(match).items.at(-1)).toMatchObject({
      verdict: 'wrong',
      instead: 'black_king_bar',
    });
  });

  it("is not told that the hero's usual items were wrong", () => {
    expect(Object.values(verdictsOf(luna(['butterfly', 1600])))).not.toContain(
      'wrong',
    );
  });

  it('bought it right on time, and late after more deaths', () => {
    expect(verdictsOf(luna(['black_king_bar', 1500])).black_king_bar).toBe(
      'right',
    );
    const late = luna(['black_king_bar', 2250]);
    expect(verdictsOf(late).black_king_bar).toBe('late');
    const {usualSec, deaths} = ofKind(late, 'lateAnswer');
    expect(deaths).toBe(DEATHS.filter(sec => sec > usualSec).length);
  });

  it('is judged from the final items without a replay', () => {
    const match = {...luna(), timeline: null};
    expect(notes(match)).toContain('ended without Black King Bar');
    match.players[0].items = [itemByKey('black_king_bar').id];
    expect(buildOf(match).items).toMatchObject([
      {verdict: 'right', timeSec: null, usualSec: null},
    ]);
  });

  it('is given the share of magic damage where the replay has it', () => {
    const match = luna();
    match.timeline.dataKinds.push('damage');
    match.timeline.players.forEach(own => (own.damageDealt = {}));
    match.timeline.players[5].damageDealt = {
      lina_laguna_blade: [6000],
      attacks: [4000],
    };
    expect(notes(match)).toContain('60% of their damage to you was magical');
  });

  it('lacks nothing in a short game or without the gold', () => {
    const poor = luna();
    poor.players[0].gpm = 200;
    for (const match of [poor, {...luna(), durationSec: 1300}]) {
      expect(missingAnswerOf(studyOf(match), 0)).toBeNull();
    }
  });

  it.each([{gameMode: 18}, {hasBots: true}])('gets no advice with %o', kind => {
    const match = {...luna(), ...kind};
    expect(buildOf(match).findings).toBeNull();
    expect(verdictsOf(match)).toEqual({mask_of_madness: null, manta: null});
    expect(missingAnswerOf(studyOf(match), 0)).toBeNull();
  });
});

describe("the enemy's items", () => {
  it('count only once they were bought', () => {
    const dangersWith = butterflySec => {
      const match = gameWith(['monkey_king_bar', 1800]);
      buy(match, 5, ['butterfly', butterflySec]);
      return ofKind(match, 'answered')?.dangers.map(({key}) => key);
    };
    expect(dangersWith(1500)).toEqual(['butterfly']);
    expect(dangersWith(2100)).toBeUndefined();
  });

  it('make a Butterfly wrong after a Monkey King Bar, but not before it', () => {
    const verdictWith = barSec => {
      const match = gameWith(['butterfly', 1800]);
      buy(match, 5, ['monkey_king_bar', barSec]);
      return verdictsOf(match).butterfly;
    };
    expect(verdictWith(1400)).toBe('wrong');
    expect(verdictWith(1900)).toBe('right');
  });
});

it('asks for true strike only of a loser who had none', () => {
  const against = (...purchases) => {
    const match = lineUp(
      gameWith(...purchases),
      'juggernaut',
      'phantom_assassin',
    );
    Object.assign(match.players[5], {kills: 25, heroDamage: 60_000});
    match.players[0].gpm = 750;
    return die(match, 5, 900, 1500);
  };
  const lacked = match => missingAnswerOf(studyOf(match), 0)?.item;
  expect(lacked(against())).toBe('monkey_king_bar');
  expect(lacked({...against(), winner: 'radiant'})).toBeUndefined();
  expect(lacked(against(['monkey_king_bar', 2390]))).toBeUndefined();
  expect(verdictsOf(against(['monkey_king_bar', 2390]))).toEqual({
    monkey_king_bar: null,
  });
});

it('judges detection for the team, and only from a log', () => {
  const match = lineUp(gameWith(), 'juggernaut', 'riki');
  const lacked = own => missingAnswerOf(studyOf(own), 0)?.item;
  expect(lacked(match)).toBe('dust');
  expect(lacked({...match, timeline: null})).not.toBe('dust');
  buy(match, 4, ['dust', 700]);
  expect(lacked(match)).not.toBe('dust');
});
