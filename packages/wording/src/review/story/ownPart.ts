import {
  sumBy,
  type FightPartTold,
  type OwnPart,
  type ReviewFacts,
  type Viewpoint,
} from '@gma/analysis';
import {
  capitalised,
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  whole,
} from '../../format';
import {heroAt, heroList, roleName} from '../../names';
import {kda} from './scoreboard';

const FIGHT_PARTS: Record<FightPartTold['part'], string> = {
  died_first: 'died first in',
  died: 'died in',
  died_after: 'died just after',
  absent: 'were alive but not in',
  dead: 'were dead for the start of',
  dealt_most: "led your team's damage in",
  survived: 'survived',
};

/** Less than this of the player's own is no part of why a game was lost. */
const TELLING_POINTS = 4;
const DEATHS_NAMED = 3;

/** What the player could have done otherwise, and what it was worth. */
export function sayInOwnHands({
  you,
  mistakes,
  habits: {chosen},
}: ReviewFacts): string {
  const ownFirst = mistakes.toSorted((a, b) => b.ownDelta - a.ownDelta);
  const deaths = ownFirst
    .filter(({finding}) => finding.kind.startsWith('death_'))
    .slice(0, DEATHS_NAMED);
  const [worst] = ownFirst;
  const told = !worst || deaths.includes(worst) ? deaths : [worst];
  const points = sumBy(told, ({ownDelta}) => Math.round(ownDelta));
  if (points < TELLING_POINTS) {
    return `No single moment of yours cost much${'heroes' in chosen && chosen.isClear ? ': the habit is what you can change' : ''}.`;
  }
  const moments = told
    .toSorted((a, b) => a.finding.timeSec - b.finding.timeSec)
    .map(({finding}) => clock(finding.timeSec));
  const killers = [
    ...new Set(told.flatMap(({matchup}) => matchup?.killer?.player ?? [])),
  ];
  const against =
    killers.length > 0 ? ` against ${heroList(you, killers)}` : '';
  return `Most in your own hands: ${told === deaths ? `staying alive${against}` : 'your choice'} at ${listed(moments)} (${counted(points, 'point')} of yours).`;
}

/** Null where the causes leave nothing of the player's to add. */
export function sayOwnPart(
  part: OwnPart,
  won: boolean,
  you: Viewpoint,
): string | null {
  if (part.kind === 'scoreboard') {
    const {own, rival, isGapTold} = part;
    const income = (gpm: number): string =>
      isGapTold ? '' : ` at ${whole(gpm)} GPM`;
    const lines = [
      own && `you went ${kda(own)}${income(own.gpm)}`,
      rival &&
        `their likely ${roleName(you.position)}, ${heroAt(you, rival.player)}, went ${kda(rival)}${income(rival.gpm)}`,
    ].filter(line => line !== null);
    return lines.length > 0 ? `${capitalised(lines.join('; '))}.` : null;
  }
  const {lane, ownDeath} = part;
  // Living through a fight says little beside a win, or beside a death that is itself a cause.
  const fights = part.fights.filter(fight =>
    won
      ? fight.part === 'dealt_most'
      : ownDeath === null || fight.part !== 'survived',
  );
  const [first, second] = fights;
  const deeds = [
    !won && lane && lane !== 'even' && `${OUTCOME_VERBS[lane]} your lane`,
    ownDeath === 'pick_off' && !won && 'were picked off',
    ...(first && first.part === second?.part
      ? [`${FIGHT_PARTS[first.part]} both fights`]
      : fights.map(
          fight =>
            `${FIGHT_PARTS[fight.part]} the ${clock(fight.timeSec)} fight`,
        )),
    ownDeath === 'buyback_death' && !won && 'lost your buyback',
  ].filter(deed => typeof deed === 'string');
  return deeds.length > 0 ? `Your part: you ${listed(deeds)}.` : null;
}
