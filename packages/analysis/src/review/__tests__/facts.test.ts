import {sayReview} from '@gma/wording';
import {describe, expect, test} from 'vitest';
import {findingsOf, outlookAt, reviewOf} from '../..';
import {faultsOf} from '../../../../../tools/evaluate/review/faults';
import {CARRY, HARD, MID, script, SOFT} from './script';

const PUDGE = 8;
const eventful = () =>
  script()
    .kill(900, CARRY, PUDGE)
    .building(910, 'goodguys_tower1_top')
    .fight(1800, [HARD, SOFT, CARRY, MID]);
const factsOf = game => reviewOf(game.study(), CARRY, []);
const pickOffIn = facts =>
  facts.mistakes.find(({finding}) => finding.timeSec === 900);

test('facts are plain JSON, and all that the wording needs', () => {
  const facts = factsOf(eventful());
  const stored = JSON.parse(JSON.stringify(facts));
  expect(stored).toStrictEqual(facts);
  expect(sayReview(stored)).toEqual(eventful().review(CARRY));
});

test('a killer is a player, named only by the wording', () => {
  const facts = factsOf(eventful());
  expect(pickOffIn(facts).finding.evidence).toMatchObject({
    killer: PUDGE,
    conceded: [{kind: 'tower', lane: 'top', tier: 1}],
  });
  expect(JSON.stringify(facts)).not.toContain('Pudge');
  expect(JSON.stringify(sayReview(facts))).toContain('Pudge killed you');
});

test('without a log of kills, no buyback is said to have killed nobody', () => {
  const game = script().building(1820, 'goodguys_tower3_mid');
  game.players[CARRY].buyback_log.push({time: 1810});
  const kinds = () =>
    findingsOf(game.study().views[CARRY]).map(({kind}) => kind);
  expect(kinds()).toContain('idle_buyback');
  game.players.forEach(player => delete player.kills_log);
  expect(kinds()).not.toContain('idle_buyback');
});

test('one team is behind exactly when the other is ahead', () => {
  expect([0.3, 0.31, 0.69, 0.7].map(outlookAt)).toEqual([
    'behind',
    'even',
    'even',
    'ahead',
  ]);
});

describe('the evaluation catches', () => {
  test.each([
    ['a wrong killer', ({finding}) => (finding.evidence.killer = 5), /killers/],
    ['a wrong price', mistake => (mistake.wpAfter -= 0.1), /model's drop/],
    [
      'a teammate who did not die',
      ({finding}) => finding.evidence.alliesLost.push(MID),
      /died around/,
    ],
    [
      'a tower that did not fall',
      ({finding}) => finding.evidence.conceded[0].timeSec++,
      /objectives/,
    ],
  ])('%s', (_, falsify, rule) => {
    const game = eventful();
    const {match} = game.study();
    const facts = factsOf(game);
    expect(faultsOf(facts, match)).toEqual([]);
    falsify(pickOffIn(facts));
    expect(faultsOf(facts, match)).toEqual([expect.stringMatching(rule)]);
  });
});
