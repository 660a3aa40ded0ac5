import {ReviewContent} from '@gma/contract';

const BROKEN_TEXT =
  /NaN|undefined|Infinity|null|\bfalse\b|\[object| {2}| [.,;]|\.\./;

/** Rules about the form of the worded review. What it claims is checked in `factRules.ts`. */
export const TEXT_RULES: Record<string, (review: ReviewContent) => boolean[]> =
  {
    'fits the contract': review => [ReviewContent.safeParse(review).success],
    'has whole sentences': review =>
      [
        review.verdict,
        review.whatLostTheGame,
        review.habit,
        review.buildNotes,
        review.laneNotes,
        review.fightNotes,
        ...review.fights.map(fight => fight.part),
        ...review.leaks.map(leak => leak.text),
        ...review.caveats,
        ...review.positives,
        ...review.mistakes.map(mistake => mistake.text),
      ].map(text => text !== '' && !BROKEN_TEXT.test(text)),
    'gives each piece of advice once': ({mistakes}) =>
      mistakes.map(a => mistakes.every(b => a === b || a.advice !== b.advice)),
    'ranks its mistakes from 1': ({mistakes}) =>
      mistakes.map(({rank}, index) => rank === index + 1),
    'sets a target with a number': ({habitPlan: {target}}) =>
      target === null ? [] : [/\d|none/.test(target)],
  };
