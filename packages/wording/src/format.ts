import {chance, clock, fixed} from '@gma/contract';

export {chance, clock, fixed};

/** A whole number with thousands separators; `Intl` is several times slower. */
export function whole(value: number): string {
  const rounded = Math.round(value);
  const digits = `${rounded + 0}`;
  return Math.abs(rounded) < 1000
    ? digits
    : `${whole(Math.trunc(rounded / 1000))},${digits.slice(-3)}`;
}

export function percent(share: number): string {
  return `${Math.round(100 * share)}%`;
}

const PLURAL_RULES = new Intl.PluralRules('en-GB');
const LISTS = {
  and: new Intl.ListFormat('en-GB'),
  or: new Intl.ListFormat('en-GB', {type: 'disjunction'}),
};

/** The form of a noun that goes with a count. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return PLURAL_RULES.select(count) === 'one' ? one : many;
}

/** `1 death`, `3 deaths`. */
export function counted(count: number, one: string, many?: string): string {
  return `${whole(count)} ${plural(Math.round(count), one, many)}`;
}

/** `a`, `a and b`, `a, b and c`. */
export function listed(
  parts: readonly string[],
  joiner: keyof typeof LISTS = 'and',
): string {
  return LISTS[joiner].format(parts);
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function uncapitalised(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
  'tenth',
];

export function ordinal(place: number): string {
  return ORDINALS[place - 1] ?? `number ${place}`;
}

/** A lead in gold or XP, to the nearest hundred: `1,200 behind`, or `level`. */
export function lead(amount: number): string {
  const rounded = Math.round(Math.abs(amount) / 100) * 100;
  return rounded === 0
    ? 'level'
    : `${whole(rounded)} ${amount > 0 ? 'ahead' : 'behind'}`;
}

/** Kills for and against: `1-4`. */
export function score({
  kills,
  losses,
}: {
  kills: number;
  losses: number;
}): string {
  return `${kills}-${losses}`;
}

export const OUTCOME_VERBS = {won: 'won', lost: 'lost', even: 'drew'} as const;

/** Joins the sentences that are there. */
export function sentences(...parts: (string | false | null)[]): string {
  let text = '';
  for (const part of parts) {
    if (part) {
      text = text ? `${text} ${part}` : part;
    }
  }
  return text;
}

const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five'];

/** A small count as a word, for the start of a sentence or a count of heroes. */
export function spelled(count: number): string {
  return NUMBER_WORDS[count] ?? whole(count);
}

const MAX_TIMES_LISTED = 4;

/** `at 12:10, 18:44 and 25:01`, shortened when there are many. */
export function atTimes(moments: readonly number[]): string {
  const times = moments.map(clock);
  return times.length > MAX_TIMES_LISTED
    ? `from ${times[0]} to ${times.at(-1)}`
    : `at ${listed(times)}`;
}

/** `once`, `twice`, `3 times`. */
export function times(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${count} times`;
}
