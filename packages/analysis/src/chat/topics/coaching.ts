import {
  chance,
  clock,
  counted,
  listed,
  ordinal,
  score,
  sentences,
  whole,
} from '../../format';
import {otherSide, teamOf} from '../../match/sides';
import {at, maxBy, sumBy} from '../../numbers';
import {goldLeadAt, lead} from '../../review/story/account';
import {
  entryAt,
  fromReplay,
  type Asking,
  type Reply,
  type Topic,
} from '../topic';
import {adviceAt} from './deaths';
import {gameOf} from './players';

function resultInWords({review: {result, durationSec}, me}: Asking): string {
  const killsOf = (side: typeof me.side): number =>
    sumBy(teamOf(side), player => at(me.match.players, player).kills);
  const outcome =
    result === null
      ? 'This game was not scored. It ended'
      : `Your team ${result === 'win' ? 'won' : 'lost'}`;
  return `${outcome} at ${clock(durationSec)}, with the kills ${score({kills: killsOf(me.side), losses: killsOf(otherSide(me.side))})}.`;
}

function story(asking: Asking): Reply {
  const {result, whatLostTheGame, mistakes, turningPoint} = asking.review;
  const inside = mistakes.find(
    ({timeSec}) =>
      turningPoint &&
      timeSec >= turningPoint.fromSec &&
      timeSec <= turningPoint.toSec,
  );
  return {
    timeSec: inside?.timeSec,
    text: sentences(
      result === 'win' && 'You won this one.',
      result === 'loss' &&
        asking.has('win') &&
        asking.team === asking.me.side &&
        'You lost this one.',
      whatLostTheGame,
      inside !== undefined && adviceAt(asking, inside.timeSec),
    ),
  };
}

export const mistakes: Topic = {
  name: 'mistakes',
  fits: ({has, others, wording, place}) =>
    others.length === 0 &&
    ((has('mistake') && !has('lane', 'fight', 'teamfight')) ||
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
    const {review, place, has} = asking;
    const all = review.mistakes;
    if (all.length === 0 && place === null) {
      return sentences(
        review.depth === 'full'
          ? 'No single moment of yours cost your team enough to list.'
          : 'This match has only a scoreboard, so I cannot point to a moment.',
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
          `Your ${wanted === 1 ? '' : `${ordinal(wanted)} `}costliest moment was at ${clock(timeSec)}, when your team's chance fell from ${chance(wpBefore)} to ${chance(wpAfter)}.`,
          text,
          place === null &&
            (has('count') || !has('most', 'worst')) &&
            all.length > 1 &&
            `I list ${counted(all.length - 1, 'more', 'more')}, at ${listed(all.slice(1).map(other => clock(other.timeSec)))}.`,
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

export const turningPoint: Topic = {
  name: 'turningPoint',
  fits: ({has, others}) =>
    others.length === 0 &&
    (has('throwing') ||
      (has('when', 'where') && has('lose') && !has('tower', 'barracks'))),
  answer: asking =>
    fromReplay(asking, 'when the game turned', () =>
      (asking.review.result === 'win' &&
        !/thr[eo]w|chok|slip/.test(asking.wording)) ||
      (asking.review.result === 'win' &&
        asking.team === otherSide(asking.me.side))
        ? howItWasWon(asking)
        : story(asking),
    ),
};

export const chances: Topic = {
  name: 'chance',
  fits: ({has, others, wording}) =>
    others.length === 0 &&
    ((has('chance', 'lead') && !has('farm', 'xp', 'lastHits', 'level')) ||
      /\bwere we (\w+ )?win/.test(wording)),
  answer: asking =>
    fromReplay(asking, 'who was ahead when', view => {
      const {review, has} = asking;
      const points = review.winProbability.filter(
        ({timeSec}) => timeSec > 0 && timeSec < review.durationSec,
      );
      const isWin = review.result === 'win';
      const extreme = maxBy(points, ({p}) => (isWin ? -p : p));
      const leadAt = (sign: number): string | false => {
        const timeSec =
          maxBy(
            view.replay.timeline.sampleTimes,
            each => sign * goldLeadAt(view, each),
          ) ?? 0;
        const gold = goldLeadAt(view, timeSec);
        return sign * gold > 0 && lead(gold) !== 'level'
          ? `at ${sign > 0 ? 'best' : 'worst'} ${lead(gold)} (${clock(timeSec)})`
          : `never ${sign > 0 ? 'ahead' : 'behind'}`;
      };
      const odds =
        extreme !== undefined &&
        `Your team's ${isWin ? 'lowest' : 'best'} chance was ${chance(extreme.p)}, at ${clock(extreme.timeSec)}.`;
      const gold = `In gold earned you were ${leadAt(1)}, and ${leadAt(-1)}.`;
      return {
        timeSec: extreme?.timeSec,
        text: has('lead')
          ? sentences(gold, odds)
          : sentences(
              review.verdict.replace(/ Your numbers.*/, ''),
              odds,
              gold,
            ),
      };
    }),
};

function howItWasWon(asking: Asking): Reply {
  const {review} = asking;
  const best = maxBy(
    review.fights.filter(fight => fight.wpSwing >= 1),
    fight => fight.wpSwing,
  );
  return {
    timeSec: best?.startSec,
    text: sentences(
      resultInWords(asking),
      review.verdict,
      best !== undefined &&
        `The fight that helped most was at ${clock(best.startSec)}: ${score(best)}, worth ${whole(best.wpSwing)} points of win chance. ${best.part}`,
      best === undefined && (review.positives[0] ?? false),
    ),
  };
}

export const outcome: Topic = {
  name: 'outcome',
  fits: ({has, others, wording}) =>
    others.length === 0 &&
    has('lose', 'win', 'blame') &&
    !(has('self') && has('improve', 'instead')) &&
    !/^how (can|do) i /.test(wording),
  answer(asking) {
    const {has, review, wording, team, me} = asking;
    if (
      /^(so |and )?(did (we|i|they)|who|which (team|side)|was (it|this) a)\b/.test(
        wording,
      ) &&
      !has('why', 'blame')
    ) {
      return sentences(resultInWords(asking), review.verdict);
    }
    const isAboutOurLoss =
      has('lose', 'blame') !==
      (team === otherSide(me.side) && !wording.includes('beat'));
    return review.result === 'win' && !isAboutOurLoss
      ? howItWasWon(asking)
      : story(asking);
  },
};

export const result: Topic = {
  name: 'result',
  fits: ({has}) =>
    has('result') ||
    (has('duration') && (has('game') || !has('self'))) ||
    (has('when') && has('end')),
  answer: resultInWords,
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

export const summary: Topic = {
  name: 'summary',
  fits: ({has, wording}) =>
    has('summary', 'happen') ||
    /\b(how was|about) (the|this|that) (game|match)/.test(wording),
  answer: asking =>
    sentences(
      resultInWords(asking),
      asking.review.verdict,
      asking.review.whatLostTheGame,
      `To fix: ${asking.review.habitPlan.title}.`,
    ),
};
