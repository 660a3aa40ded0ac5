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

/** `pick-offs`, but `XP a minute`. */
export function sayMeasureInSentence(kind: HabitKind): string {
  const measure = sayHabitMeasure(kind);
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

/** Who, when and on which hero. Null when the games agree on none of them. */
export function sayFocusCause(
  kind: HabitKind,
  cause: FocusCause,
): string | null {
  const {inWins, source} = cause;
  return (
    sentences(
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
        `It is not only the losses: in ${inWins.games} wins it was ${sayBesidePeers(kind, inWins)}.`,
    ) || null
  );
}

/** What the games that missed the target had in common. */
export function sayMisses(kind: HabitKind, misses: FocusCause): string | null {
  const {games, worstHero, source} = misses;
  if (games < 2) {
    return null;
  }
  const shared = sentences(
    worstHero &&
      `${worstHero.games === games ? 'All' : worstHero.games} of them were on ${heroName(worstHero.heroId)}.`,
    sayKillers(kind, misses),
    sayPhase(misses),
    sayLanes(misses),
    source && `In those, the gap was in ${sayPart(source)}.`,
    misses.losses === games &&
      `You lost ${games === 2 ? 'both' : 'all'} of them, so use the drill above all when you are behind.`,
    misses.losses === 0 &&
      `You won ${games === 2 ? 'both' : 'all'} of them, but a closer game will punish it.`,
  );
  return `Last week ${games} games missed the target. ${shared || 'They shared no hero, enemy or result.'}`;
}
