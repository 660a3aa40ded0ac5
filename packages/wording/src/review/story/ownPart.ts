import type {FightPartTold, OwnPart, Viewpoint} from '@gma/analysis';
import {
  capitalised,
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  whole,
} from '../../format';
import {heroAt, roleName} from '../../names';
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

/** Null in a win where the causes leave nothing of the player's to add. */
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
        `their ${roleName(you.position)}, ${heroAt(you, rival.player)}, went ${kda(rival)}${income(rival.gpm)}`,
    ].filter(line => line !== null);
    return lines.length > 0 ? `${capitalised(lines.join('; '))}.` : null;
  }
  const {lane, ownDeath, deaths, teamDeaths} = part;
  // Living through a fight says little beside a win, or beside a death that is itself a cause.
  const fights = part.fights.filter(fight =>
    won
      ? fight.part === 'dealt_most'
      : ownDeath === null || fight.part !== 'survived',
  );
  const [first, second] = fights;
  const deeds = [
    !won && lane && `${OUTCOME_VERBS[lane]} your lane`,
    ownDeath === 'pick_off' && !won && 'were picked off',
    ...(first && first.part === second?.part
      ? [`${FIGHT_PARTS[first.part]} both fights`]
      : fights.map(
          fight =>
            `${FIGHT_PARTS[fight.part]} the ${clock(fight.timeSec)} fight`,
        )),
    ownDeath === 'buyback_death' && !won && 'lost your buyback',
    !won &&
      !first &&
      ownDeath === null &&
      `had ${deaths || 'none'} of your team's ${counted(teamDeaths, 'death')}`,
  ].filter(deed => typeof deed === 'string');
  return deeds.length > 0 ? `Your part: you ${listed(deeds)}.` : null;
}
