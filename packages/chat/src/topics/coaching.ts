import {chance, clock, counted, ordinal, sentences} from '@gma/wording';
import {isWithin} from '../reading/times';
import {decline, entryAt, type Topic} from '../topic';
import {gameOf} from './players';

const NO_MOMENTS =
  'This match has only a scoreboard, so I cannot point to a moment.';
const OF_MINE = /\b(i|me|mine|my(?! team| ally))\b/;

export const mistakes: Topic = {
  name: 'mistakes',
  fits: ({has, others, wording, place, team}) =>
    others.length === 0 &&
    (place !== null || team === null || OF_MINE.test(wording)) &&
    ((has('worst') && /\bmy (play|move|decision)/.test(wording)) ||
      (has('mistake') && !has('lane', 'fight', 'teamfight')) ||
      (place !== null &&
        place > 1 &&
        has('throwing', 'lose', 'blame') &&
        !has('fight', 'teamfight')) ||
      (has('self') &&
        (has('worst') || wording.includes('wrong')) &&
        !has(
          'lose',
          'blame',
          'improve',
          'build',
          'buy',
          'skills',
          'die',
          'fight',
          'teamfight',
          'who',
          'us',
          'hero',
          'lane',
        ))),
  answer(asking) {
    const {review, place, has, span} = asking;
    const all = review.mistakes.filter(
      ({timeSec}) => span === null || isWithin(span, timeSec),
    );
    if (review.depth !== 'full' && place !== null) {
      return decline(NO_MOMENTS);
    }
    if (all.length === 0 && place === null) {
      return sentences(
        review.depth === 'full'
          ? `No single moment of yours${span ? ' in that stretch' : ''} cost your team enough to list.`
          : NO_MOMENTS,
        `What I would fix: ${review.habit}`,
      );
    }
    return entryAt(
      all,
      place ?? 1,
      'mistake',
      ({timeSec, wpBefore, wpAfter, text}, wanted) => ({
        timeSec,
        text: sentences(
          `Your ${wanted === 1 ? '' : `${ordinal(wanted)} `}costliest moment${span ? ' in that stretch' : ''} was at ${clock(timeSec)}, when your team's chance fell from ${chance(wpBefore)} to ${chance(wpAfter)}.`,
          text,
          place === null &&
            (has('count') ||
              !has('most', 'worst') ||
              /\b(\d|three|five)\b/.test(asking.wording)) &&
            all.length > 1 &&
            `I list ${counted(all.length - 1, 'more', 'more')}: ${all
              .slice(1)
              .map(other => `${other.title} (${clock(other.timeSec)})`)
              .join('; ')}.`,
        ),
      }),
    );
  },
};

export const blame: Topic = {
  name: 'blame',
  fits: ({has, others, wording}) =>
    others.length === 0 &&
    has('blame') &&
    !has('win') &&
    (has('self', 'who') || /fault|blame/.test(wording)),
  answer: asking =>
    sentences(
      asking.review.result === 'win'
        ? 'You won, so there is no blame to share.'
        : 'No game comes down to one player, so here is what the match shows.',
      asking.review.whatLostTheGame,
      gameOf(asking, asking.me.player),
    ),
};

export const strengths: Topic = {
  name: 'strengths',
  fits: ({has, others, wording}) =>
    others.length === 0 &&
    (has('strength') ||
      (has('self') &&
        (has('best') ||
          /\b(what|which|any|anything|something|where) .*\b(well|right|good|solid|strong|great|fine)$/.test(
            wording,
          )))),
  answer({review, place}) {
    if (review.positives.length === 0) {
      return `Nothing in this game stood above what is usual. ${review.verdict}`;
    }
    return place === null
      ? {place: 2, text: review.positives.slice(0, 2).join(' ')}
      : entryAt(review.positives, place, 'strength', text => ({text}));
  },
};

export const habit: Topic = {
  name: 'habit',
  fits: ({has, others, wording}) =>
    others.length === 0 &&
    (has('improve', 'instead') ||
      /^how (can|do) i (win|not lose|stop)/.test(wording)),
  answer: ({review, place}) =>
    place === null || place === 1
      ? review.habit
      : entryAt(
          [
            review.habit,
            ...review.leaks.map(leak => `${leak.title}. ${leak.text}`),
          ],
          place,
          'habit',
          text => ({text}),
        ),
};
