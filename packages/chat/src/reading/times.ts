import {LANING_ENDS_SEC} from '@gma/analysis';

/** A moment when its ends are equal. */
export interface Span {
  fromSec: number;
  toSec: number;
}

/** A stretch from 0:00 takes in what came before the horn. */
export function isWithin({fromSec, toSec}: Span, timeSec: number): boolean {
  return (timeSec >= fromSec || fromSec === 0) && timeSec <= toSec;
}

const LATE_GAME_SEC = 1500;
const SPELLED: Record<string, number | undefined> = {
  five: 5,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
};
const UNIT = String.raw`(?:(?:st|nd|rd|th)?[ -]?(?:minutes?|mins?|m)\b)`;
const TIME = String.raw`(\d{1,3}(?:[:.][0-5]\d){0,2})(?![\d%k])`;

type Reading = [
  pattern: string,
  span: (first: number, second: number, endSec: number) => [number, number],
];

const READINGS: Reading[] = [
  [
    `(?:between|from) (?:minutes? )?${TIME}${UNIT}? ?(?:and|to|-) ?${TIME}${UNIT}?`,
    (a, b) => [Math.min(a, b), Math.max(a, b)],
  ],
  [`(?:first|opening) ${TIME}${UNIT}`, a => [0, a]],
  [`(?:last|final) ${TIME}${UNIT}`, (a, _, end) => [Math.max(0, end - a), end]],
  [`(?:before|by|until) (?:the |minute |min )?${TIME}${UNIT}?`, a => [0, a]],
  [`(?:after|past) (?:the |minute )?${TIME}${UNIT}?`, (a, _, end) => [a, end]],
  [String.raw`(\d{1,3}(?::[0-5]\d){1,2})`, a => [a, a]],
  [`${TIME}${UNIT}(?: mark)?`, a => [a, a]],
  [`(?:minute|min|at|around|near) ${TIME}`, a => [a, a]],
  [
    'mid[ -]?game',
    (_a, _b, end) => [
      Math.min(LANING_ENDS_SEC, end),
      Math.min(LATE_GAME_SEC, end),
    ],
  ],
  ['late[ -]?game', (_a, _b, end) => [LATE_GAME_SEC, end]],
];

/** The time or stretch that a lower-case question names, and the question without it. */
export function spanIn(
  typed: string,
  endSec: number,
): {span: Span | null; rest: string} {
  const text = typed
    .replace('@', ' at ')
    .replace(/\s+/g, ' ')
    .replace(
      /\b(an|\d) ?(hours?|hrs?)\b/,
      (_, hours: string) => `${60 * (hours === 'an' ? 1 : Number(hours))} min`,
    )
    .replace(
      /\b(twenty|thirty|forty|fifty)[ -]five\b|\b(five(?= min)|ten|fifteen|twenty|thirty|forty|fifty)\b/g,
      (_, tens?: string, word?: string) =>
        String((SPELLED[tens ?? word ?? ''] ?? 0) + (tens ? 5 : 0)),
    );
  for (const [pattern, spanOf] of READINGS) {
    const found = new RegExp(String.raw`\b${pattern}`).exec(text);
    if (found) {
      const [fromSec, toSec] = spanOf(
        secondsOf(found[1]),
        secondsOf(found[2]),
        endSec,
      );
      return {span: {fromSec, toSec}, rest: text.replace(found[0], ' ')};
    }
  }
  return {span: null, rest: text};
}

/** `20` is minutes; `23:40` and `1:02:10` are the game clock. */
function secondsOf(time = '0'): number {
  const parts = time.split(/[:.]/).map(Number);
  return (
    parts.reduce((total, part) => total * 60 + part) *
    (parts.length === 1 ? 60 : 1)
  );
}
