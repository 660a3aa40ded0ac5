import {LANING_ENDS_SEC} from '@gma/analysis';
import type {Span} from '@gma/wording';
import type {Term} from '../vocabulary';
import {is, type Token} from './tokens';

export const LANING: Span = {fromSec: 0, toSec: LANING_ENDS_SEC};
export const LATE_GAME_SEC = 1500;

/** Either side of the time in "twice around 17". */
const RUN_SEC = 150;

const SPELLED: Record<string, number | undefined> = {
  five: 5,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
};
const UNIT = /^(m|mins?|minutes?|ish)$/;
const BEFORE_A_TIME =
  /^(at|around|near|about|min|minute|before|after|by|until|till?|past|between|from|pre|post|like)$/;

export function momentAt(timeSec: number): Span {
  return {fromSec: timeSec, toSec: timeSec};
}

function secondsOf(text: string): number | null {
  const parts = /^\d{1,3}([:.][0-5]\d){0,2}$/.test(text)
    ? text.split(/[:.]/).map(Number)
    : [SPELLED[text] ?? NaN];
  const seconds =
    parts.length === 1
      ? 60 * (parts[0] ?? 0)
      : parts.reduce((sum, part) => 60 * sum + part);
  return Number.isNaN(seconds) ? null : seconds;
}

/** The time that a clause names, and its other tokens. A bare number is a time only beside a word that makes it one. */
export function spanIn(
  tokens: Token[],
  endSec: number,
): {span: Span | null; rest: Token[]} {
  const textAt = (index: number): string => tokens[index]?.text ?? '';
  const has = (...anyOf: Term[]): boolean =>
    tokens.some(token => is(token, ...anyOf));
  // "It took 53 mins", "a 70 min game" and "good for 40 min" give the game's length.
  const isLength = (each: number): boolean =>
    (/^(take|took|lasted|for)$/.test(textAt(each - 1)) &&
      !is(tokens[each + 2], 'fight', 'die') &&
      !tokens[each + 2]?.item) ||
    (/^(game|match|stomp|loss|win)$/.test(textAt(each + 2)) &&
      UNIT.test(textAt(each + 1))) ||
    /^(it|game) (go|went|last)$/.test(
      `${textAt(each - 2)} ${textAt(each - 1)}`,
    ) ||
    (textAt(each - 1) === 'in' && has('won', 'lost'));
  const index = tokens.findIndex(({text}, each) => {
    const next = tokens[each + 1];
    const isAmount =
      is(next, 'lastHits', 'gpm', 'xpm', 'kill', 'assists', 'ward') ||
      /^(times|deaths|of|man|heroes|hp|sec.*|s)$/.test(textAt(each + 1));
    return (
      secondsOf(text) !== null &&
      !is(tokens[each - 1], 'level') &&
      !isLength(each) &&
      (text.includes(':') ||
        UNIT.test(textAt(each + 1)) ||
        (/^(th|st|nd|rd)$/.test(textAt(each + 1)) &&
          UNIT.test(textAt(each + 2))) ||
        (textAt(each - 1) === 'the' && is(next, 'fight', 'die') && !isAmount) ||
        (BEFORE_A_TIME.test(
          textAt(each - 1)
            .split(' ')
            .at(-1) ?? '',
        ) &&
          !isAmount))
    );
  });
  const timeSec = secondsOf(textAt(index));
  if (timeSec === null) {
    return {span: phaseIn(has, endSec), rest: tokens};
  }
  let lead = index - 1;
  while (/^(the|min|minute|like|about|around)$/.test(textAt(lead))) {
    lead--;
  }
  const second = [1, 2, 3]
    .map(step => index + step)
    .find(
      each =>
        secondsOf(textAt(each)) !== null &&
        /^(and|to|until|\d+)$/.test(textAt(each - 1)),
    );
  const otherSec = secondsOf(textAt(second ?? -1));
  // "I didn't die until 19" is about what came after.
  const word =
    /^(until|till?)$/.test(textAt(lead)) && has('not') && has('die')
      ? 'after'
      : textAt(lead);
  const isRun = tokens.some(({text}) => text === 'twice' || text === 'row');
  const [fromSec, toSec] =
    otherSec !== null
      ? [Math.min(timeSec, otherSec), Math.max(timeSec, otherSec)]
      : /^(before|by|until|till?|pre|first|opening)$/.test(word)
        ? [0, timeSec]
        : /^(after|past|post|from|since)$/.test(word)
          ? [timeSec, Math.max(timeSec, endSec)]
          : /^(last|final)$/.test(word)
            ? [Math.max(0, endSec - timeSec), endSec]
            : isRun
              ? [Math.max(0, timeSec - RUN_SEC), timeSec + RUN_SEC]
              : [timeSec, timeSec];
  const first = fromSec === toSec || isRun || otherSec !== null ? index : lead;
  return {
    span: {fromSec, toSec},
    rest: tokens.filter((_, each) => each < first || each > (second ?? index)),
  };
}

function phaseIn(has: (term: Term) => boolean, endSec: number): Span | null {
  if (has('earlyGame')) {
    return LANING;
  }
  if (has('midGame')) {
    return {fromSec: LANING_ENDS_SEC, toSec: Math.min(LATE_GAME_SEC, endSec)};
  }
  return has('lateGame') ? lateGameOf(endSec) : null;
}

/** In a short game, its last third. */
export function lateGameOf(endSec: number): Span {
  return {
    fromSec: Math.min(LATE_GAME_SEC, 60 * Math.floor(endSec / 90)),
    toSec: endSec,
  };
}
