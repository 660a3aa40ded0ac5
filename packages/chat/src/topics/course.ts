import {
  killsOf,
  maxBy,
  otherSide,
  teamLeadAt,
  verdictOf,
  type ReplayView,
} from '@gma/analysis';
import {
  chance,
  clock,
  lead,
  sayHowItWent,
  score,
  sentences,
  whole,
} from '@gma/wording';
import {
  fromReplay,
  teamAsked,
  type Asking,
  type Reply,
  type Topic,
} from '../topic';
import {adviceAt} from './deaths';

const SAFE_CHANCE = 0.9;
/** Less rounds to level. */
const LEAST_LEAD = 50;

export function leadName({has}: Asking): string {
  return has('xp', 'level') ? 'XP' : 'gold earned';
}

/** The asker's team's lead, in what `leadName` says. */
export function ownLeadAt(
  {has, me}: Asking,
  {match, replay}: ReplayView,
  timeSec: number,
): number {
  const total = has('xp', 'level') ? 'xp' : 'gold';
  return teamLeadAt({match, replay, side: me.side}, timeSec, total);
}

function resultInWords({review: {result, durationSec}, me}: Asking): string {
  const kills = killsOf(me.match, me.side);
  const losses = killsOf(me.match, otherSide(me.side));
  const outcome =
    result === null
      ? 'This game was not scored. It ended'
      : `Your team ${result === 'win' ? 'won' : 'lost'}`;
  return `${outcome} at ${clock(durationSec)}, with the kills ${score({kills, losses})}.`;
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

export const turningPoint: Topic = {
  name: 'turningPoint',
  fits: ({has, others, review, wording}) =>
    others.length === 0 &&
    (has('throwing') ||
      (review.result === 'win' && /^how .*(come|came) ?back/.test(wording)) ||
      (has('when', 'where') && has('lose') && !has('tower', 'barracks'))),
  answer: asking =>
    fromReplay(asking, 'when the game turned', () =>
      (asking.review.result === 'win' &&
        !/thr[eo]w|chok|slip|los[et]|wrong/.test(asking.wording)) ||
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
    ((has('chance', 'lead') &&
      !has('farm', 'lastHits') &&
      !(has('xp', 'level') && /\bi\b/.test(wording))) ||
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
            each => sign * ownLeadAt(asking, view, each),
          ) ?? 0;
        const margin = ownLeadAt(asking, view, timeSec);
        return sign * margin > 0 && Math.abs(margin) >= LEAST_LEAD
          ? `at ${sign > 0 ? 'best' : 'worst'} ${lead(margin)} (${clock(timeSec)})`
          : `never ${sign > 0 ? 'ahead' : 'behind'}`;
      };
      const odds =
        extreme !== undefined &&
        `Your team's ${isWin ? 'lowest' : 'best'} chance was ${chance(extreme.p)}, at ${clock(extreme.timeSec)}.`;
      const leads = `In ${leadName(asking)} your team was ${leadAt(1)}, and ${leadAt(-1)}; it ended ${lead(ownLeadAt(asking, view, review.durationSec))}.`;
      return {
        timeSec: extreme?.timeSec,
        text: has('lead')
          ? sentences(leads, odds)
          : sentences(sayHowItWent(verdictOf(asking.me)), odds, leads),
      };
    }),
};

export const closing: Topic = {
  name: 'closing',
  fits: ({has}) => has('closing'),
  answer: asking =>
    fromReplay(asking, 'when the game could have ended', () => {
      const {winProbability, durationSec, mistakes, result} = asking.review;
      const safe = winProbability.find(
        ({p, timeSec}) => p >= SAFE_CHANCE && timeSec < durationSec,
      );
      const wasted = mistakes.find(({kind}) =>
        /unconverted|idle_aegis/.test(kind),
      );
      return {
        timeSec: wasted?.timeSec,
        text: sentences(
          safe
            ? `Your team first reached ${chance(SAFE_CHANCE)} to win at ${clock(safe.timeSec)}, and ${result === 'loss' ? 'lost' : 'the game ended'} at ${clock(durationSec)}.`
            : `Your team was never ${chance(SAFE_CHANCE)} to win before the game ended at ${clock(durationSec)}.`,
          wasted
            ? `At ${clock(wasted.timeSec)}: ${wasted.text}`
            : 'No wasted fight or Aegis is among your costliest moments.',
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

/** "What did we do wrong" asks for the team's story, not the asker's habit. */
export const teamFault: Topic = {
  name: 'outcome',
  fits: asking =>
    teamAsked(asking) === asking.me.side &&
    (!asking.has('self') || /my (team|ally)/.test(asking.wording)) &&
    (asking.has('instead', 'mistake') ||
      /\b(do|did) wrong|done better/.test(asking.wording)),
  answer: story,
};

export const outcome: Topic = {
  name: 'outcome',
  fits: ({has, others, wording}) =>
    others.length === 0 &&
    (has('lose', 'win', 'blame') ||
      (has('them') && !has('self') && wording.includes('better'))) &&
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
