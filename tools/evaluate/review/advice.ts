import {
  heroName,
  itemName,
  spellNameOf,
  type Match,
  type ReviewFacts,
} from '@gma/analysis';
import {adviseOn} from '@gma/wording';
import {namesBearOn} from './mistakeRules';

export interface GivenAdvice {
  text: string;
  /** With every name and number blanked out. */
  blanked: string;
  /** It names a spell or an item, and each one was in that game by then. */
  isSpecific: boolean;
}

const MIN_SPECIFIC_SHARE = 0.6;
const MAX_ADVICE_SHARE = 0.02;
const NUMBERS_AND_TARGETS = /Roshan|(the \w+|a) tier \d tower|\d[\d,:.]*/g;

export function adviceIn(
  {mistakes, you}: ReviewFacts,
  match: Match,
): GivenAdvice[] {
  return adviseOn(mistakes, you).map(({advice, facts}) => {
    const names = [
      ...advice.spells.map(spell => spellNameOf(spell) ?? spell),
      ...advice.items.map(itemName),
      ...you.heroIds.map(heroName),
    ].sort((a, b) => b.length - a.length);
    const checks = namesBearOn(advice, match, facts.finding.timeSec);
    return {
      text: advice.text,
      blanked: names
        .reduce((text, name) => text.replaceAll(name, '_'), advice.text)
        .replace(NUMBERS_AND_TARGETS, '_'),
      isSpecific: checks.length > 0 && checks.every(Boolean),
    };
  });
}

/** Prints how specific and how varied each group's advice is. The first group must meet the targets. */
export function printAdvice(groups: Record<string, GivenAdvice[]>): boolean {
  const rows = Object.entries(groups).map(([group, advice]) => ({
    group,
    mistakes: advice.length,
    specific:
      advice.filter(({isSpecific}) => isSpecific).length / advice.length,
    exact: commonest(advice.map(({text}) => text)),
    blanked: commonest(advice.map(({blanked}) => blanked)),
  }));
  console.log('Advice, % of mistakes');
  console.table(
    rows.map(({group, mistakes, specific, exact, blanked}) => ({
      group,
      mistakes,
      'names a spell or item (floor 60)': percent(specific),
      'commonest (limit 2)': percent(exact[0]?.share ?? 0),
      'with names swapped (limit 2)': percent(blanked[0]?.share ?? 0),
    })),
  );
  const [all] = rows;
  for (const {text, share} of all?.blanked.slice(0, 5) ?? []) {
    console.log(`${percent(share)}%  ${text}`);
  }
  return (
    all !== undefined &&
    all.specific >= MIN_SPECIFIC_SHARE &&
    (all.blanked[0]?.share ?? 1) <= MAX_ADVICE_SHARE
  );
}

export function percent(share: number): number {
  return Math.round(share * 1000) / 10;
}

function commonest(texts: string[]): {text: string; share: number}[] {
  const counts = new Map<string, number>();
  for (const text of texts) {
    counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  return [...counts]
    .map(([text, count]) => ({text, share: count / texts.length}))
    .sort((a, b) => b.share - a.share);
}
