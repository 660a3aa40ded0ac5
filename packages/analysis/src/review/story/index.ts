import type {Result, ReviewContent} from '@gma/contract';
import {chance, clock, sentences} from '../../format';
import {maxBy} from '../../numbers';
import type {Curve} from '../../study/curve';
import type {PlayerView, ReplayView} from '../../study/playerView';
import {abandonsInWords} from '../caveats';
import {accountOf, eventsInWords, partInWords, swingInWords} from './account';
import {fatalDecline, worstScare, type Decline} from './decline';
import {scoreboardStory} from './scoreboardStory';

type Story = Pick<ReviewContent, 'whatLostTheGame' | 'turningPoint'>;

const FAVOURED = 0.7;
const UNDERDOG = 0.42;
const REAL_SCARE = 0.15;
const IN_DANGER = 0.45;
const MIN_DIP = 0.05;

/** Both teams' players share a curve, so its declines are searched for once. */
const DECLINES = new WeakMap<Curve, Decline | null>();

/** What lost the game, or in a win what nearly did. */
export function storyOf(
  view: PlayerView,
  curve: Curve,
  result: Result | null,
): Story {
  const abandon = abandonsInWords(view);
  if (!view.replay) {
    return {
      whatLostTheGame: sentences(abandon, scoreboardStory(view, result)),
      turningPoint: null,
    };
  }
  const {judgedUntilSec} = view.replay;
  const atAbandon =
    abandon === null
      ? undefined
      : curve.findLast(point => point.timeSec <= judgedUntilSec);
  if (abandon !== null && (atAbandon === undefined || atAbandon.p > 0.15)) {
    const standing =
      atAbandon !== undefined &&
      `Your team's chance was ${chance(atAbandon.p)} until then.`;
    return {
      whatLostTheGame: sentences(
        abandon,
        standing,
        'What followed was not a fair game, so no other cause is named.',
      ),
      turningPoint: null,
    };
  }
  if (!DECLINES.has(curve)) {
    const judged = curve.filter(point => point.timeSec <= judgedUntilSec);
    DECLINES.set(
      curve,
      result === 'loss' && judged.length > 0
        ? fatalDecline(judged)
        : worstScare(judged),
    );
  }
  const decline = DECLINES.get(curve);
  if (!decline || decline.from.p - decline.to.p < MIN_DIP) {
    return {
      whatLostTheGame: sentences(noDecline(curve, result), abandon),
      turningPoint: null,
    };
  }
  const opening =
    result === 'loss'
      ? lossOpening(decline, curve)
      : scareOpening(decline, curve, result);
  return {
    whatLostTheGame: sentences(opening, ...details(decline, view), abandon),
    turningPoint: {fromSec: decline.from.timeSec, toSec: decline.to.timeSec},
  };
}

function details(decline: Decline, view: ReplayView): (string | false)[] {
  const account = accountOf(decline, view);
  return [eventsInWords(account), partInWords(account)];
}

function lossOpening(decline: Decline, curve: Curve): string {
  const peak = maxBy(curve, point =>
    point.timeSec <= decline.from.timeSec ? point.p : -1,
  );
  const start = curve.find(point => point.timeSec === 0);
  return sentences(
    peak !== undefined &&
      peak.p >= FAVOURED &&
      peak.p - decline.from.p >= 0.1 &&
      `Your team had been ${chance(peak.p)} to win at ${clock(peak.timeSec)}.`,
    decline.pace === 'slide' &&
      start !== undefined &&
      start.p <= UNDERDOG &&
      'The line-ups put your team behind from the horn.',
    decline.pace === 'turn'
      ? `The game turned when your chance fell ${swingInWords(decline)}.`
      : `No single moment lost it: your chance slid ${swingInWords(decline)}.`,
  );
}

function scareOpening(
  decline: Decline,
  curve: Curve,
  result: Result | null,
): string {
  const swing = `your chance ${decline.pace === 'turn' ? 'fell' : 'slid'} ${swingInWords(decline)}`;
  if (result === null) {
    return `This game has no result. In its worst stretch, ${swing}.`;
  }
  if (decline.to.p < IN_DANGER && decline.from.p - decline.to.p >= REAL_SCARE) {
    return `It was nearly lost when ${swing}.`;
  }
  const lowest = Math.min(...curve.map(point => point.p));
  return lowest >= IN_DANGER && decline.from.p - decline.to.p < REAL_SCARE
    ? `Nothing came close to losing it. In the worst stretch, ${swing}.`
    : `The one real scare came when ${swing}.`.replace(
        'The one real scare',
        decline.from.p - decline.to.p < REAL_SCARE
          ? 'The worst stretch'
          : 'The biggest scare',
      );
}

function noDecline(curve: Curve, result: Result | null): string {
  const last = curve.at(-1);
  if (result === 'win') {
    return `Nothing came close to losing it: your chance never fell below ${chance(Math.min(...curve.map(point => point.p)))}, and had no real dip.`;
  }
  return sentences(
    result === null && 'This game has no result.',
    last !== undefined &&
      `It ended at ${clock(last.timeSec)} with your chance at ${chance(last.p)}, and the timeline shows no fall that explains it.`,
  );
}
