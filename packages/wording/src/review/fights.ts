import {maxBy, sumBy, type FightFacts} from '@gma/analysis';
import type {ReviewContent} from '@gma/contract';
import {
  clock,
  counted,
  listed,
  OUTCOME_VERBS,
  score,
  sentences,
  whole,
} from '../format';
import {sayObjectives} from '../objectives';

const NOTABLE_HEALING = 400;
const NOTABLE_SWING = 5;

/** How a sentence refers to the player whom it is about. */
export interface Person {
  name: string;
  was: string;
  /** As in "no part of yours". */
  theirs: string;
  team: string;
}

const YOU: Person = {
  name: 'You',
  was: 'were',
  theirs: 'yours',
  team: 'your team',
};

export function thirdPerson(hero: string, isAlly: boolean): Person {
  return {
    name: hero,
    was: 'was',
    theirs: `${hero}'s`,
    team: isAlly ? 'your team' : 'the enemy',
  };
}

export function sayFights(
  fights: readonly FightFacts[] | null,
): Pick<ReviewContent, 'fights' | 'fightNotes'> {
  return {
    fights: (fights ?? []).map(fight => {
      const {startSec, endSec, outcome, kills, losses, wpSwing} = fight;
      return {
        startSec,
        endSec,
        outcome,
        kills,
        losses,
        wpSwing,
        part: sayPartInFight(fight),
      };
    }),
    fightNotes: fights
      ? sayFightOverview(fights)
      : 'The scoreboard does not show single fights.',
  };
}

export function sayPartInFight(fight: FightFacts, person = YOU): string {
  const {decidedBy} = fight;
  return sentences(
    sayShare(fight, person),
    decidedBy &&
      (decidedBy.objectives.length > 0
        ? `Taking ${sayObjectives(decidedBy.objectives)} decided it.`
        : `A gap of ${whole(decidedBy.gold)} gold decided it.`),
  );
}

function sayShare({share, diedFirst}: FightFacts, {name, was}: Person): string {
  const {presence, kills, died, damage, healing, dealtMost} = share;
  switch (presence) {
    case 'absent':
      return `${name} took no part in it.`;
    case 'dead':
      return `${name} ${was} dead as it began.`;
    case 'unknown':
      return `${name} did not die; the replay has no damage figures for it.`;
    case 'present': {
      const deeds = [
        damage > 0 &&
          `dealt ${whole(damage)} damage${dealtMost ? ' (team best)' : ''}`,
        healing >= NOTABLE_HEALING && `healed ${whole(healing)}`,
        kills > 0 && `took ${counted(kills, 'kill')}`,
        died ? (diedFirst ? 'died first' : 'died') : 'survived',
      ];
      return `${name} ${listed(deeds.filter(deed => deed !== false))}.`;
    }
  }
}

export function sayFightOverview(
  fights: readonly FightFacts[],
  person = YOU,
): string {
  if (fights.length === 0) {
    return 'There was no teamfight: three heroes never died close together.';
  }
  const record = Object.entries(OUTCOME_VERBS)
    .map(([outcome, verb]) => {
      const count = sumBy(fights, fight => Number(fight.outcome === outcome));
      return count > 0 && `${verb} ${count}`;
    })
    .filter(part => part !== false);
  const biggest = (sign: number, name: string): string | false => {
    const fight = maxBy(fights, ({wpSwing}) => sign * wpSwing);
    return (
      fight !== undefined &&
      sign * fight.wpSwing >= NOTABLE_SWING &&
      `${name} was at ${clock(fight.startSec)}: ${score(fight)}, ${sign > 0 ? '+' : '-'}${whole(sign * fight.wpSwing)} points.`
    );
  };
  return sentences(
    `Of ${counted(fights.length, 'teamfight')}, ${person.team} ${listed(record)}.`,
    sayAttendance(fights, person),
    biggest(1, 'The best'),
    biggest(-1, 'The costliest'),
  );
}

function sayAttendance(
  fights: readonly FightFacts[],
  {name, was, theirs}: Person,
): string {
  const shares = fights.map(fight => fight.share);
  const present = shares.filter(share => share.presence === 'present');
  if (present.length === 0) {
    return `The replay shows no part of ${theirs} in them.`;
  }
  const atLeast = shares.some(share => share.presence === 'unknown')
    ? 'at least '
    : '';
  const teamDamage = sumBy(present, share => share.teamDamage);
  const dealing =
    teamDamage > 0
      ? `, dealing ${whole((100 * sumBy(present, share => share.damage)) / teamDamage)}% of the team's damage in them`
      : '';
  return `${name} ${was} in ${atLeast}${present.length} and died in ${present.filter(share => share.died).length || 'none'}${dealing}.`;
}
