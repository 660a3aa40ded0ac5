import {
  heroName,
  type FocusCause,
  type HabitKind,
  type Phase,
} from '@gma/analysis';
import {listed, sentences, times, uncapitalised} from '../format';
import {sayHabitAverage, sayHabitMeasure, sayPeersOf} from '../habits/figures';

const MANY_DEATHS = 6;
const PHASES: Record<Phase, string> = {
  lane: 'before 10:00',
  mid: 'between 10:00 and 30:00',
  late: 'after 30:00',
};

/** Names that would be misread away from the review's moments. */
const PLAIN_MEASURES: Partial<Record<HabitKind, string>> = {
  caught_alone: 'Deaths to pick-offs',
  missing_answer: 'Missing counter items',
};

export function sayPlainMeasure(kind: HabitKind): string {
  return PLAIN_MEASURES[kind] ?? sayHabitMeasure(kind);
}

/** `denies`, but `XP a minute`. */
export function sayMeasureInSentence(kind: HabitKind): string {
  const measure = sayPlainMeasure(kind);
  return /^[A-Z]{2}/.test(measure) ? measure : uncapitalised(measure);
}

/** `38 against your peers' 47`. */
export function sayBesidePeers(
  kind: HabitKind,
  {own, peers}: {own: number; peers: number},
): string {
  return `${sayHabitAverage(kind, own)} against ${sayPeersOf(kind)}' ${sayHabitAverage(kind, peers)}`;
}

function sayDeaths(kind: HabitKind, deaths: number): string {
  return `You died ${kind === 'dying_often' ? '' : 'this way '}${times(deaths)}`;
}

function sayKillers(
  kind: HabitKind,
  {killers, deaths}: FocusCause,
): string | null {
  const names = killers.map(
    ({heroId, kills}) => `${heroName(heroId)} (${kills})`,
  );
  return names.length > 0
    ? `${sayDeaths(kind, deaths)}, most often to ${listed(names)}.`
    : null;
}

function sayPhase({phase}: FocusCause): string | null {
  return (
    phase &&
    `${phase.moments === phase.of ? 'All' : `${phase.moments} of the`} ${phase.of} came ${PHASES[phase.name]}.`
  );
}

function sayLanes({laneOpponents}: FocusCause): string | null {
  const names = laneOpponents.map(
    ({heroId, games}) => `${heroName(heroId)} (${times(games)})`,
  );
  return names.length > 0
    ? `You fell behind in lanes against ${listed(names)}.`
    : null;
}

function sayParts({source, soundPart}: FocusCause): string | null {
  return (
    source &&
    sentences(
      `The gap is in ${sayPart(source)}.`,
      soundPart && `You keep up in ${sayPart(soundPart)}.`,
    )
  );
}

function sayPart(part: NonNullable<FocusCause['source']>): string {
  return `${sayMeasureInSentence(part.kind)}: ${sayBesidePeers(part.kind, part)}`;
}

function sayHeroes(
  kind: HabitKind,
  {worstHero: worst, bestHero: best}: FocusCause,
): string {
  return sentences(
    worst &&
      `It shows most on ${heroName(worst.heroId)}: ${sayBesidePeers(kind, worst)}, over ${worst.games} games.`,
    worst && best && `On ${heroName(best.heroId)} it is no problem.`,
  );
}

/** Who, when and on which hero: all of it in the first week, and a part each Monday from the third. Null when there is nothing new. */
export function sayFocusCause(
  kind: HabitKind,
  cause: FocusCause,
  mondays: number,
): string | null {
  // Any part would repeat what the week before said.
  if (mondays === 1) {
    return null;
  }
  const {inWins, source} = cause;
  const parts = [
    sayKillers(kind, cause) ??
      (cause.deaths >= MANY_DEATHS &&
        `${sayDeaths(kind, cause.deaths)}, to many different heroes, so it is the habit and not one matchup.`),
    sayPhase(cause),
    sayParts(cause),
    sayHeroes(kind, cause),
    sayLanes(cause),
    cause.deaths === 0 &&
      !source &&
      !cause.worstHero &&
      inWins &&
      `It shows when you win, too: in ${inWins.games} wins you averaged ${sayBesidePeers(kind, inWins)}.`,
  ].filter(Boolean);
  const turn = mondays % Math.max(2, parts.length);
  return (
    sentences(...(mondays === 0 ? parts : parts.slice(turn, turn + 1))) || null
  );
}

/** What the games that missed the target had in common, if anything. */
export function sayMisses(kind: HabitKind, misses: FocusCause): string | null {
  const {games, worstHero, source} = misses;
  if (games < 2) {
    return null;
  }
  const shared = sentences(
    worstHero &&
      `${worstHero.games === games ? (games === 2 ? 'Both' : 'All') : worstHero.games} of them were on ${heroName(worstHero.heroId)}.`,
    sayKillers(kind, misses),
    sayPhase(misses),
    sayLanes(misses),
    source && `In those, the gap was in ${sayPart(source)}.`,
    misses.losses === games &&
      `You lost ${games === 2 ? 'both' : 'all'} of them, so use the drill above all when you are behind.`,
  );
  return shared
    ? `By Monday, ${games} games had missed the target. ${shared}`
    : null;
}
