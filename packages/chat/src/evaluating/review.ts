import {outlookAt} from '@gma/analysis';
import {
  heroLines,
  isWithin,
  judged,
  momentOf,
  note,
  section,
  type Answer,
  type Asking,
  type Facts,
} from './answer';
import {moment} from './moments';
import {scoreLineOf} from './players';
import {missingItemOf} from './purchases';
import {extremesOf, WINNABLE} from './standing';

export function result(asking: Asking): Answer {
  const {review, want, claim, has, who} = asking;
  const isWon = review.result === 'win';
  const range = extremesOf(asking);
  const truths = {
    won: isWon !== (who === 'them'),
    lost: isWon === (who === 'them'),
  };
  if (want === 'advice' || claim === 'possible' || want === 'whatIf') {
    const wasWinnable =
      isWon || (range ? range.high.chance >= WINNABLE : undefined);
    return {
      truths: {
        possible: has('lost') ? undefined : wasWinnable,
        should:
          has('won') && range && !isWon
            ? outlookAt(range.high.chance) === 'ahead'
            : undefined,
      },
      focus: {timeSec: review.mistakes[0]?.timeSec},
      facts: [
        isWon
          ? {kind: 'outcome'}
          : range
            ? {kind: 'extremes', high: range.high, low: null}
            : claim !== null && note('noChance'),
        section('mainCause'),
        review.mistakes.length > 0
          ? {kind: 'mistake', index: 0, part: 'all'}
          : section('habit'),
        ...missingItemOf(asking),
      ],
    };
  }
  const isLookup =
    (claim === 'won' || claim === 'lost' || want === 'who') && !has('hopeless');
  return {
    truths: has('hopeless')
      ? {lost: range ? range.high.chance < WINNABLE : undefined}
      : truths,
    focus: {
      timeSec: review.turningPoint
        ? review.turningPoint.fromSec + 1
        : undefined,
    },
    facts: [
      {kind: 'outcome'},
      has('hopeless') &&
        range && {kind: 'extremes', high: range.high, low: null},
      (has('biggest') || (isWon && review.causes[0]?.tone === 'bad')) &&
        section('mainCause'),
      section(isLookup ? 'mainCause' : 'story'),
      has('summary') && section('habit'),
      ...asking.heroes.map(hero => scoreLineOf(asking, hero)),
    ],
  };
}

export function mistakes(asking: Asking): Answer {
  const {review, span, place, has, me} = asking;
  if (momentOf(asking) !== null) {
    return moment({...asking, want: 'advice'});
  }
  const indexes = review.mistakes.flatMap(({timeSec}, index) =>
    isWithin(span, timeSec) ? index : [],
  );
  const index = indexes.at(place === null ? 0 : place > 0 ? place - 1 : place);
  if (index === undefined) {
    return {
      facts: [
        note(
          !me.replay
            ? 'scoreboardOnly'
            : indexes.length > 0
              ? 'noMoreMistakes'
              : 'noMistake',
        ),
        section('habit'),
        ...missingItemOf(asking),
      ],
    };
  }
  const isList =
    place === null && !span && !has('biggest', 'worst') && indexes.length > 1;
  return {
    truths: {happened: true, bad: true, possible: true, should: true},
    focus: {timeSec: review.mistakes[index]?.timeSec, place: index + 1},
    facts: [
      {kind: 'mistake', index, part: 'all'},
      isList && {kind: 'otherMistakes', from: 1},
    ],
  };
}

export function strengths(asking: Asking): Answer {
  const {review, has, me} = asking;
  const index = review.strengths.findIndex(
    strength => strength.moment !== null,
  );
  return has('best') && index >= 0
    ? {
        facts: [{kind: 'quote', list: 'strengths', index}],
        focus: {timeSec: review.strengths[index]?.moment?.timeSec},
      }
    : {
        truths: {
          happened: review.strengths.length > 0,
          ...judged(review.strengths.length > 0),
        },
        facts: [
          section('strengths'),
          review.strengths.length === 0 && scoreLineOf(asking, me.player),
        ],
      };
}

export function habit(asking: Asking): Answer {
  const {review, has} = asking;
  const others: Facts = [
    ...review.leaks.map(
      (_, index) => ({kind: 'quote', list: 'leaks', index}) as const,
    ),
    review.mistakes.length > 0 && {kind: 'mistake', index: 0, part: 'advice'},
    ...missingItemOf(asking),
    heroLines(asking, asking.me.player, ['playing', 'safety']),
  ];
  return {
    facts:
      has('next') && others.some(Boolean)
        ? others
        : [
            section('habit'),
            ...(has('several') ? others.filter(Boolean).slice(0, 2) : []),
          ],
  };
}
