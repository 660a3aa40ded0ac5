import {
  at,
  itemByKey,
  type BuildingDamageCause,
  type CarryCause,
  type OutfarmedCause,
  type Viewpoint,
} from '@gma/analysis';
import type {Position} from '@gma/contract';
import {capitalised, listed, percent, whole} from '../../format';
import {roleName} from '../../names';
import {isOwn, who, whoAll} from './people';
import type {CauseWords} from './words';

export function kda(line: {
  kills: number;
  deaths: number;
  assists: number;
}): string {
  return `${line.kills}/${line.deaths}/${line.assists}`;
}

export function sayCarry(cause: CarryCause, you: Viewpoint): CauseWords {
  const {side, players, damageShare, items} = cause;
  const hero = capitalised(whoAll(you, players));
  const own = isOwn(you, side);
  // The best line of a team is not always a good one.
  const deed = cause.kills > cause.deaths ? 'carried' : 'did most for';
  const carried = `${hero} ${deed} ${own ? 'your team' : 'them'}`;
  const held = listed(items.flatMap(item => itemByKey(item)?.name ?? []));
  return {
    title: `${hero} ${deed === 'carried' ? deed : 'did most'}`,
    text: `${carried}: ${kda(cause)}${damageShare === null ? '' : ` and ${percent(damageShare)} of ${own ? 'its' : 'their'} hero damage`}${held && `, ending with ${held}`}.`,
    headline: `${carried}, going ${kda(cause)}.`,
  };
}

function roleAt(position: Position): string {
  return position === 3 ? 'offlane' : roleName(position);
}

export function sayOutfarmed(
  {gaps}: OutfarmedCause,
  you: Viewpoint,
): CauseWords {
  const pairs = gaps.map(
    ({player, rival, gpm, position}) =>
      `${who(you, player)} out-earned ${who(you, rival)} by ${whole(gpm)} GPM${position ? ` at ${roleAt(position)}` : ''}`,
  );
  const {position} = at(gaps, 0);
  return {
    title: position ? `Gold gap at ${roleAt(position)}` : 'Gold gap at the top',
    text: `${position ? 'By likely role' : "Of each team's richest heroes"}, ${pairs.join(', and ')}.`,
    headline: `${capitalised(at(pairs, 0))}.`,
  };
}

export function sayBuildingDamage(
  {side, players, damage, rivalDamage}: BuildingDamageCause,
  you: Viewpoint,
): CauseWords {
  const hero = whoAll(you, players);
  const [losers, theirs] = isOwn(you, side)
    ? ['They', 'their whole team']
    : ['Your team', 'your whole team'];
  return {
    title: 'Buildings, not kills',
    text: `${losers} had at least as many kills, but ${hero} dealt ${whole(damage)} building damage to ${theirs}'s ${whole(rivalDamage)}.`,
    headline: `${capitalised(hero)} dealt more building damage than ${theirs}.`,
  };
}
