import type {
  ScoreFigures,
  ScoreOpportunity,
  ScorePart,
  ScoreStoryFacts,
  ScoreTrend,
} from '@gma/analysis';
import type {ScoreStory} from '@gma/contract';
import {capitalised, counted, fixed, percent, sentences} from '../format';
import {ofGames, points, signed} from './numbers';

type PartWords = Record<ScorePart, (figures: ScoreFigures) => string>;

const NAMES: Record<ScorePart, string> = {
  winRate: 'win rate',
  imp: 'IMP',
  deaths: 'deaths',
  goals: 'goals',
};

const FIGURES: PartWords = {
  winRate: ({wins, games}) => percent(wins / games),
  imp: ({imp}) => signed(imp),
  // The median follows the heroes played, so the part can rise with more deaths.
  deaths: ({deaths, medianDeaths}) =>
    `${fixed(deaths, 1)} a game (where ${fixed(medianDeaths, 1)} is usual)`,
  goals: ({goals}) => `${goals.met} of ${goals.counted} met`,
};

const DETAILS: PartWords = {
  winRate: ({wins, games}) => `Won ${ofGames(wins, games)}`,
  imp: ({imp}) => `${signed(imp)} on average; 0 is a typical game`,
  deaths: ({deaths, medianDeaths}) =>
    `${fixed(deaths, 1)} a game; the median is ${fixed(medianDeaths, 1)}`,
  goals: figures =>
    figures.goals.counted === 0
      ? 'No met goal counts now'
      : FIGURES.goals(figures),
};

export function sayScoreStory({
  figures,
  breakdown,
  history,
  trend,
  trendGames,
  opportunity,
}: ScoreStoryFacts): ScoreStory {
  return {
    games: figures.games,
    breakdown: breakdown.map(row => ({
      ...row,
      detail: DETAILS[row.part](figures),
    })),
    history,
    trend: trend && {
      change: trend.change,
      direction: trend.direction,
      text: sayScoreTrend(
        trend,
        trendGames === 1
          ? 'in your last game'
          : `over your last ${trendGames} games`,
      ),
    },
    opportunity: sayOpportunity(opportunity),
  };
}

/** `period` finishes "Up 3 …". */
export function sayScoreTrend(trend: ScoreTrend, period: string): string {
  const {mainPart, mainPartChange, before, after} = trend;
  return sentences(
    sayChange(trend, period),
    mainPartChange !== null &&
      (mainPart === 'goals' && after.goals.met < before.goals.met
        ? `A met goal stopped counting, which cost ${points(mainPartChange)}. Set a new one to earn them back.`
        : `${capitalised(NAMES[mainPart])} went from ${FIGURES[mainPart](before)} to ${FIGURES[mainPart](after)}, which ${mainPartChange > 0 ? 'added' : 'cost'} ${points(mainPartChange)}.`),
  );
}

function sayChange(
  {change, direction, mainPart, mainPartChange}: ScoreTrend,
  period: string,
): string {
  if (change === 0) {
    return mainPartChange === null
      ? `No change ${period}.`
      : `Gains and losses cancelled out ${period}.`;
  }
  const size = `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} ${period}`;
  if (direction !== 'steady') {
    return `${size}: more than luck explains.`;
  }
  return mainPart === 'goals' ? `${size}.` : `${size}: within normal swings.`;
}

function sayOpportunity(open: ScoreOpportunity): string {
  if (open.part === null) {
    return 'There are no points left to earn.';
  }
  const left = counted(open.points, 'point');
  if (open.part === 'winRate') {
    return `Only win rate has points left: ${left}.`;
  }
  return open.winRatePoints === null
    ? `You have most to gain in ${NAMES[open.part]}, with ${left} still to earn: ${sayHowToGain(open)}.`
    : `Win rate offers the most, ${counted(open.winRatePoints, 'point')}, but it follows from your play. Start with ${NAMES[open.part]} (${left} to earn): ${sayHowToGain(open)}.`;
}

function sayHowToGain(
  open: Exclude<ScoreOpportunity, {part: null | 'winRate'}>,
): string {
  switch (open.part) {
    case 'imp':
      return `${open.impStep} more IMP a game adds ${points(open.pointsPerStep)}`;
    case 'deaths':
      return `one death fewer a game adds ${points(open.pointsPerDeath)}`;
    case 'goals':
      return open.hasGoals
        ? 'meet the ones that you have set'
        : 'meeting one earns them all';
  }
}
