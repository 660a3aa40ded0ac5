import {basename, dirname} from 'node:path';
import {reviewOf, studyMatch} from '@gma/analysis';
import {sayReview} from '@gma/wording';
import type {RealMatch} from '../../data/realMatches';
import {adviceIn, percent, printAdvice, type GivenAdvice} from './advice';
import {checksOf} from './faults';
import {lengthOf, printLength} from './length';
import {evaluatePictures} from './pictures';

const MAX_HABIT_SHARE = 0.25;
const MAX_SCOREBOARD_HABIT_SHARE = 0.2;
const MIN_NON_DEATH_SHARE = 0.15;

interface Reviewed {
  group: RealMatch['kind'] | 'scoreboard';
  habitKind: string;
  mistakeKinds: string[];
  advice: GivenAdvice[];
  /** Null outside `matches/`, whose files alone hold all that a review can use. */
  length: number[] | null;
}

interface RuleTally {
  claims: number;
  brokenIn: string[];
}

/** Reviews every player of every match, checks each review, and shows how varied they are. */
export function evaluateReview(real: RealMatch[]): boolean {
  const rules = new Map<string, RuleTally>();
  const reviews = real.flatMap(({match, kind, path}) => {
    const study = studyMatch(match);
    return match.players.flatMap((line, player): Reviewed | [] => {
      if (line.heroId === 0) {
        return [];
      }
      const review = reviewOf(study, player, []);
      for (const {rule, results} of checksOf(review, match)) {
        const tally = rules.get(rule) ?? {claims: 0, brokenIn: []};
        rules.set(rule, tally);
        tally.claims += results.length;
        if (results.includes(false)) {
          tally.brokenIn.push(`${match.id}/${line.slot}`);
        }
      }
      return {
        group: match.timeline ? kind : 'scoreboard',
        habitKind: review.habits.chosen.kind,
        mistakeKinds: review.mistakes.map(({finding}) => finding.kind),
        advice: adviceIn(review, match),
        length:
          match.timeline && basename(dirname(path)) === 'matches'
            ? lengthOf(sayReview(review))
            : null,
      };
    });
  });
  console.log(`${reviews.length} reviews`);
  console.table(
    [...rules].map(([rule, {claims, brokenIn}]) => ({
      rule,
      claims,
      broken: brokenIn.length,
      examples: brokenIn.slice(0, 3).join(', '),
    })),
  );
  // A rule that met no claim has proved nothing.
  const isSound =
    rules.size > 0 &&
    [...rules.values()].every(
      ({claims, brokenIn}) => claims > 0 && brokenIn.length === 0,
    );
  const parsed = reviews.filter(review => review.group !== 'scoreboard');
  const groups = {
    parsed,
    amateur: parsed.filter(review => review.group === 'amateur'),
    public: parsed.filter(review => review.group === 'pub'),
  };
  const habits = printShares(
    'Habit, % of players',
    {
      ...groups,
      scoreboard: reviews.filter(review => review.group === 'scoreboard'),
    },
    review => [review.habitKind],
  );
  const kinds = printShares(
    'Mistake, % of those listed',
    groups,
    review => review.mistakeKinds,
  );
  const met = Object.entries(groups).map(([name, group]) => {
    const topHabit = Math.max(...(habits[name]?.values() ?? []));
    const nonDeaths = [...(kinds[name] ?? [])].reduce(
      (total, [kind, share]) => total + (kind.startsWith('death') ? 0 : share),
      0,
    );
    const listed =
      group.reduce((total, review) => total + review.mistakeKinds.length, 0) /
      group.length;
    console.log(
      `${name}: ${group.length} players, commonest habit ${percent(topHabit)}%, ${listed.toFixed(1)} mistakes a review, ${percent(nonDeaths)}% of them not deaths`,
    );
    // The public games are too few to hold to a share.
    return (
      name === 'public' ||
      (topHabit <= MAX_HABIT_SHARE && nonDeaths >= MIN_NON_DEATH_SHARE)
    );
  });
  const isSpecific = printAdvice(
    Object.fromEntries(
      Object.entries(groups).map(([name, group]) => [
        name,
        group.flatMap(({advice}) => advice),
      ]),
    ),
  );
  const isShort = printLength(
    reviews.map(({length}) => length).filter(length => length !== null),
  );
  const isVaried = [...(habits.scoreboard?.values() ?? [])].every(
    share => share <= MAX_SCOREBOARD_HABIT_SHARE,
  );
  const isDrawnTrue = evaluatePictures(real);
  return (
    isSound &&
    isDrawnTrue &&
    isVaried &&
    isSpecific &&
    isShort &&
    met.every(Boolean)
  );
}

function printShares(
  title: string,
  groups: Record<string, Reviewed[]>,
  kindsOf: (review: Reviewed) => string[],
): Record<string, Map<string, number>> {
  const table: Record<string, Record<string, number>> = {};
  const shares = Object.entries(groups).map(([name, reviews]) => {
    const kinds = reviews.flatMap(kindsOf);
    const byKind = new Map<string, number>();
    for (const kind of kinds) {
      byKind.set(kind, (byKind.get(kind) ?? 0) + 1 / kinds.length);
    }
    for (const [kind, share] of [...byKind].sort((a, b) => b[1] - a[1])) {
      (table[kind] ??= {})[name] = percent(share);
    }
    return [name, byKind] as const;
  });
  console.log(title);
  console.table(table);
  return Object.fromEntries(shares);
}
