import type {HeroMatchup, SpellThreat, Viewpoint} from '@gma/analysis';
import type {LineAim} from '../../heroes';
import {heroAt} from '../../names';
import {advise, spell, type Advice, type Choice, type Choices} from './advice';
import {sayCounter, sayHeldAnswer} from './counters';
import {against, playing} from './heroLines';
import {PIERCING_SPELLS} from './piercingSpells';

const DIVERS = ['assassin', 'initiator'];

export function goesFirst({jobs}: HeroMatchup): boolean {
  return jobs[0] === 'initiator' || jobs[0] === 'frontliner';
}

/** How this hero lives through a fight against these: the killer's spells first, then the other disables cast in it. */
export function survivingFight(
  matchup: HeroMatchup | null,
  you: Viewpoint,
): Choices {
  if (!matchup) {
    return [];
  }
  const {own, killer, others, threats} = matchup;
  const counter = (threat: SpellThreat): Advice | null =>
    sayCounter(threat, heroAt(you, threat.player), 'fight', goesFirst(matchup));
  const answer = (threat: SpellThreat): Advice | null =>
    sayHeldAnswer(threat, heroAt(you, threat.player));
  const danger = (threat: SpellThreat): Advice | false =>
    sayDanger(threat, matchup, you);
  const lines = (threat: SpellThreat): Choice[] => {
    const enemy = [killer, ...others].find(
      kit => kit?.player === threat.player,
    );
    const about = enemy
      ? against(enemy, own, 'fight').filter(({spells}) =>
          spells.includes(threat.spell),
        )
      : [];
    return about.length > 0 ? about : [sayPiercing(threat, you)];
  };
  const killers = threats.filter(({player}) => player === killer?.player);
  const rest = threats.filter(threat => !killers.includes(threat));
  return [
    () => killers.filter(isTelling).map(counter),
    () => killers.flatMap(lines),
    () => killers.map(threat => sayLostEscape(threat, matchup, you)),
    () => rest.filter(isTelling).map(counter),
    () => killers.map(answer),
    () => killers.map(counter),
    () => rest.filter(({isUltimate}) => isUltimate).flatMap(lines),
    () =>
      playing(own, 'fight', ({spells: [subject = '']}) =>
        matchup.defences.includes(subject),
      ),
    () => killers.filter(isDisable).map(danger),
    () => (killer ? against(killer, own, 'fight', aimsOf(matchup, you)) : []),
    () => rest.flatMap(lines),
    () => rest.map(counter),
    () => killers.map(danger),
    () => (you.support && !goesFirst(matchup) ? playing(own, 'safety') : []),
    () => rest.map(danger),
  ];
}

/** How this hero lives through the lane, or through a gank or an early skirmish. */
export function survivingLane(
  matchup: HeroMatchup,
  you: Viewpoint,
  wasGank: boolean,
  wasFight: boolean,
): Choices {
  const {own, killer, lanePartner, threats} = matchup;
  return [
    () => (killer && !wasGank ? against(killer, own, 'lane') : []),
    ...(wasFight ? survivingFight(matchup, you) : []),
    () => (killer ? against(killer, own, 'safety') : []),
    () =>
      threats
        .filter(
          threat =>
            threat.player === killer?.player &&
            (!wasGank || !['attacks', 'damage'].includes(threat.danger)),
        )
        .map(threat => sayCatch(threat, you)),
    () => (lanePartner ? against(lanePartner, own, 'lane') : []),
    () => (killer && !wasGank ? against(killer, own, 'lane', ['other']) : []),
  ];
}

/** How this hero avoids being caught by that one. */
export function avoidingCatch(
  matchup: HeroMatchup | null,
  you: Viewpoint,
): Choices {
  if (!matchup) {
    return [];
  }
  const {own, killer, threats} = matchup;
  const killers = threats.filter(({player}) => player === killer?.player);
  const counter = (threat: SpellThreat): Advice | null =>
    sayCounter(threat, heroAt(you, threat.player), 'alone', false);
  return [
    () =>
      killers
        .filter(
          ({counter, danger}) =>
            danger === 'hold' && counter?.result === 'fails',
        )
        .map(counter),
    () => (killer ? against(killer, own, 'safety') : []),
    () => playing(own, 'safety'),
    () => killers.map(counter),
    () =>
      killers.map(threat => sayHeldAnswer(threat, heroAt(you, threat.player))),
    () => killers.map(threat => sayCatch(threat, you)),
  ];
}

/** A defence that went unused, or that cannot work, says more than any line about the enemy alone. */
function isTelling({counter}: SpellThreat): boolean {
  return counter?.wasUsed === false || counter?.result === 'fails';
}

function isDisable({danger}: SpellThreat): boolean {
  return danger === 'hold' || danger === 'silence' || danger === 'root';
}

function aimsOf(
  {hasDisable, jobs}: HeroMatchup,
  {support}: Viewpoint,
): LineAim[] {
  return [
    hasDisable && ('disable' as const),
    !support && jobs.some(job => DIVERS.includes(job)) && ('jump' as const),
  ].filter(aim => aim !== false);
}

function sayPiercing(
  {spell: key, player}: SpellThreat,
  you: Viewpoint,
): Advice | null {
  const line = PIERCING_SPELLS[key];
  return line
    ? {...advise`${heroAt(you, player)}'s ${spell(key)} ${line}`, pattern: line}
    : null;
}

function sayLostEscape(
  {spell: key, player, danger}: SpellThreat,
  {escape}: HeroMatchup,
  you: Viewpoint,
): Advice | false {
  return (
    danger === 'silence' &&
    escape !== null &&
    !escape.isItem &&
    advise`${heroAt(you, player)}'s ${spell(key)} silences you out of ${escape}: commit only after it has been used.`
  );
}

function sayDanger(
  threat: SpellThreat,
  matchup: HeroMatchup,
  you: Viewpoint,
): Advice | false {
  const [hero, theirs] = [heroAt(you, threat.player), spell(threat.spell)];
  const {escape, fightSpells} = matchup;
  switch (threat.danger) {
    case 'hold':
      if (threat.isPassive) {
        return advise`${hero}'s ${theirs} can stun on any hit: do not stand and trade.`;
      }
      if (goesFirst(matchup)) {
        return advise`${hero}'s ${theirs} is their answer to your jump: catch ${hero} in it, or go once it is spent.`;
      }
      if (escape) {
        return advise`${escape} is no help once ${hero}'s ${theirs} lands: stay out of its range until it is spent.`;
      }
      return you.support
        ? advise`You have no way out of ${hero}'s ${theirs}: stay behind a core until it has been cast.`
        : advise`Let someone else draw ${hero}'s ${theirs}, and only then walk in.`;
    case 'silence':
      return fightSpells[0]
        ? advise`Get ${spell(fightSpells[0].spell)} out before ${hero}'s ${theirs} silences you, or wait beyond its range.`
        : advise`Back off for as long as ${hero}'s ${theirs} silences you.`;
    case 'root':
      return advise`${hero}'s ${theirs} keeps you where you stand: step only where your team can cover you.`;
    case 'displace':
      return advise`${hero}'s ${theirs} moves you out of position: stand where it cannot put you among them.`;
    case 'burst':
      return advise`Count ${hero}'s ${theirs} against your health, and leave before it would kill, not after one more spell.`;
    case 'attacks':
      return you.support
        ? advise`You cannot stand against ${hero}'s ${theirs}: cast from full range, and move as soon as ${hero} turns to you.`
        : advise`Do not trade hits into ${hero}'s ${theirs}: go in once a teammate has ${hero} disabled.`;
    case 'damage':
      return (
        threat.isUltimate &&
        advise`Do not stand and take ${hero}'s ${theirs}: step out, and come back when it has ended.`
      );
    case 'slow':
      return advise`You will not walk away from ${hero}'s ${theirs}: start back before it lands.`;
  }
}

function sayCatch(
  {spell: key, player, danger}: SpellThreat,
  you: Viewpoint,
): Advice {
  const [hero, theirs] = [heroAt(you, player), spell(key)];
  switch (danger) {
    case 'hold':
    case 'root':
      return advise`${hero}'s ${theirs} holds you for the kill: step up only while you can see ${hero}.`;
    case 'burst':
      return advise`${hero}'s ${theirs} punishes low health: heal before you show on a wave again.`;
    case 'attacks':
      return advise`Long trades favour ${hero}'s ${theirs}: back off at the first hit.`;
    case 'damage':
      return advise`${hero}'s ${theirs} wears you down for the kill: heal early, and leave while you still can.`;
    default:
      return advise`Once ${hero}'s ${theirs} lands it is too late to leave: stay near a tower while ${hero} is missing.`;
  }
}
