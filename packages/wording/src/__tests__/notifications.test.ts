import {expect, it} from 'vitest';
import {sayFriendsFinished, sayReportReady, sayReviewReady} from '..';

const review = {
  heroName: 'Lina',
  result: 'loss',
  mainCause: 'Ursa snowballed: 9 kills by 25:00.',
  habitPlan: {title: 'Enter fights second'},
};
const focus = (passed, value, isInFocusWeek = true) => ({
  kind: 'caught_alone',
  check: {passed, value, target: 5},
  isInFocusWeek,
});

it('tells how a reviewed game went against the focus, only where it counts', () => {
  const habit =
    'Ursa snowballed: 9 kills by 25:00. Habit to fix: Enter fights second.';
  expect(
    [
      focus(true, 3),
      focus(false, 9),
      focus(true, 3, false),
      {kind: 'caught_alone', check: null},
      null,
    ].map(each => sayReviewReady(review, each).body),
  ).toEqual([
    `${habit} Weekly focus on target. Pick-offs: 3 (target: at most 5).`,
    `${habit} Weekly focus missed. Pick-offs: 9 (target: at most 5).`,
    habit,
    habit,
    habit,
  ]);
});

const verdict = grade => ({
  title: 'Die less',
  grade,
  games: [true, false, true].map(passed => ({passed})),
});

it.for([
  [
    {focusVerdict: verdict('met'), nextFocus: {step: 'raised'}},
    'focus met',
    'Die less: on target in 2 of 3 games. 3 wins, 1 loss. Coach score up 2. Same focus this week, with a tougher target.',
  ],
  [
    {focusVerdict: verdict('untested'), scoreChange: null},
    'focus not graded',
    "Die less: too few games could show it. 3 wins, 1 loss. This week's focus: Ward more.",
  ],
  [{}, '3 wins, 1 loss', "Coach score up 2. This week's focus: Ward more."],
  [
    {games: 0, wins: 0, focusVerdict: verdict('untested')},
    'no games',
    "This week's focus: Ward more.",
  ],
])(
  "leads a report with the focus's grade, where it has one: %#",
  ([change, title, body]) => {
    const report = {
      games: 4,
      wins: 3,
      scoreChange: 2,
      focusVerdict: null,
      nextFocus: {step: 'replaced', title: 'Ward more'},
    };
    expect(sayReportReady({...report, ...change})).toEqual({
      title: `Weekly report: ${title}`,
      body,
    });
  },
);

it("leads a friend's game with what stood out", () => {
  const mara = {
    name: 'Mara',
    hero: 2,
    result: 'win',
    kills: 9,
    deaths: 2,
    assists: 14,
    highlight: {kind: 'bestInGame', figure: 'heroDamage', value: 41_200},
  };
  expect(sayFriendsFinished([mara])).toEqual({
    title: 'Mara won as Axe',
    body: 'Most hero damage in the game: 41,200. KDA 9/2/14.',
  });
  expect(
    sayFriendsFinished([
      {...mara, highlight: {kind: 'winStreak', games: 4}},
      {...mara, name: 'Jo', hero: 25, highlight: null},
    ]),
  ).toEqual({
    title: 'Mara and Jo won together',
    body: 'Mara: Axe, 9/2/14. 4 wins in a row.\nJo: Lina, 9/2/14.',
  });
});
