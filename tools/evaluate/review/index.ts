import {reviewOf, studyMatch} from '@gma/analysis';

import type {RealMatch} from '../../data/realMatches';
import {checksOf} from './faults';

const MAX_HABIT_SHARE = 0.25;
const MIN_NON_DEATH_SHARE = 0.15;

interface Reviewed {
  group: 'amateur' | 'other parsed' | 'scoreboard';
  habitKind: string;
  mistakeKinds: string[];
}

interface RuleTally {
  claims: number;
  brokenIn: string[];
}

/** Reviews every player of every match, checks each review, and shows how varied they are. */
export function evaluateReview(real: RealMatch[]): boolean {
  const rules = new Map<string, RuleTally>();
  const reviews = real.flatMap(({match, kind}) => {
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
        group: !match.timeline
          ? 'scoreboard'
          : kind === 'amateur'
            ? 'amateur'
            : 'other parsed',
        habitKind: review.habits.chosen.kind,
        mistakeKinds: review.mistakes.map(({finding}) => finding.kind),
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
    return topHabit <= MAX_HABIT_SHARE && nonDeaths >= MIN_NON_DEATH_SHARE;
  });
  return isSound && met.every(Boolean);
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

function percent(share: number): number {
  return Math.round(share * 1000) / 10;
}
