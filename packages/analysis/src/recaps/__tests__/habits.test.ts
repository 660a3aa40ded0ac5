import {postOf} from '@gma/sample-matches';
import {sayFocus, sayReview} from '@gma/wording';
import {expect, test} from 'vitest';
import {
  recordingsOf,
  reviewOf,
  setOwnBaselines,
  summaryOf,
  withRecording,
} from '../..';
import {played} from '../../coach/__tests__/support';
import {firstFocus, focusOf} from '../../coach/focus';
import {CARRY, script} from '../../review/__tests__/script';
import {at, FAR, HERE, LICH, PUCK, PUDGE, SEAT, SVEN, TIDE} from './feed';

const THEIR_LANE = {x: 128, y: 175};
const between = (from, to, changes) => sec =>
  sec >= from && sec <= to ? changes : {};

/** A whole game, with a post every 3 s. Each of `deathsSec` takes 9 s from full health. */
function studyOf(change, deathsSec = []) {
  const game = script();
  deathsSec.forEach(sec => game.kill(sec, CARRY, 9));
  const posts = Array.from({length: 800}, (_, index) => 3 * index).flatMap(
    sec => {
      const left = (deathsSec.find(death => death >= sec) ?? Infinity) - sec;
      const changes = change(sec);
      return changes
        ? postOf({
            ...SEAT,
            clockSec: sec,
            health: Math.min(100, Math.round((100 * left) / 9)),
            deaths: deathsSec.filter(death => death <= sec).length,
            ...changes,
          })
        : [];
    },
  );
  return withRecording(game.study(), CARRY, recordingsOf(posts)[0]);
}
const valueOf = (kind, change, deathsSec?) =>
  summaryOf(studyOf(change, deathsSec), CARRY).habits[kind]?.value;

const showing =
  (ally, ...inSight) =>
  sec => ({
    minimap: {allies: at(ally, 25), enemies: at(FAR, ...inSight)},
    ...between(900, 960, THEIR_LANE)(sec),
  });
const SIX_SLOTTED = Object.fromEntries(
  ['butterfly', 'satanic', 'skadi', 'manta', 'bfury'].map(key => [key, null]),
);

test.each([
  ['no_scroll', 5, between(900, 1200, {hasScroll: false})],
  ['no_scroll', 0, between(900, 990, {hasScroll: false})],
  ['no_scroll', 0, between(0, 590, {hasScroll: false})],
  ['no_scroll', 0, () => ({hasScroll: false, items: {travel_boots: 0}})],
  [
    'no_scroll',
    0,
    sec =>
      sec > 960 && sec < 1140
        ? null
        : between(900, 1200, {hasScroll: false})(sec),
  ],
  ['no_scroll', undefined, sec => (sec < 1200 ? {hasScroll: false} : null)],
  ['unspent_gold', 4, between(900, 1140, {gold: 3500})],
  ['unspent_gold', 0, between(1900, 2300, {gold: 3500})],
  ['unspent_gold', 0, () => ({gold: 9000, items: SIX_SLOTTED})],
  ['showing_alone', 1, showing(FAR, SVEN, PUCK)],
  ['showing_alone', 0, showing(FAR, SVEN, PUCK, TIDE, PUDGE, LICH)],
  ['showing_alone', 0, showing(THEIR_LANE, SVEN, PUCK)],
  ['showing_alone', undefined, () => HERE],
])('%s reads %s (case %#)', (kind, value, change) => {
  expect(valueOf(kind, change)).toBe(value);
});

const DEATHS = [900, 1200, 1500, 1800];

test('dying with a save ready is the habit to fix, compared with own games only', () => {
  expect(valueOf('dying_with_save', () => ({items: {}}), DEATHS)).toBe(0);
  const lone = studyOf(() => ({}), DEATHS);
  const earlier = [summaryOf(lone, CARRY)];
  expect(earlier[0].habits.dying_with_save).toMatchObject({
    value: 4,
    moments: DEATHS,
  });
  const onlyRecorded = lone.habits[CARRY].filter(({habit}) => habit.recorded);
  const study = {...lone, habits: lone.habits.with(CARRY, onlyRecorded)};
  const {habitKind, habit} = sayReview(reviewOf(study, CARRY, earlier));
  expect(habitKind).toBe('dying_with_save');
  expect(habit).toContain(
    'compared with your own games, not your peers: you averaged 4.0',
  );
  expect(habit).toContain('that meant Black King Bar');
});

test('it can be the focus, judged only on recorded games', () => {
  const recorded = value => ({
    habits: {
      dying_with_save: {
        value,
        expected: 0,
        present: value > 1,
        cost: 3 * (value - 1),
        moments: [],
      },
    },
  });
  const history = played(
    [2, 4, 1, 5, 3, 2, 4, 3].flatMap(value => [recorded(value), {}]),
  );
  const week = played([recorded(0), {}, recorded(5)], 100);
  const games = setOwnBaselines([...week, ...history]);
  const plan = firstFocus(games.slice(week.length), week.at(-1).startedAt);
  const focus = sayFocus(focusOf(plan, games, Infinity));
  expect(focus).toMatchObject({
    kind: 'dying_with_save',
    isRecorded: true,
    peers: '1.6',
  });
  expect(focus.games.map(({passed}) => passed)).toEqual([true, false]);
  expect(focus.aim).toContain('Only recorded core games count.');
  expect(JSON.stringify(Object.values(focus))).not.toContain('peers');
});
