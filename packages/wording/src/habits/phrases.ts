import {capitalised, sentences, whole} from '../format';
import type {EvidenceWords, GameNames} from './habitWords';

/** `An Archon Lion dies that way about one game in ten.` */
export function sayPeersDo(
  {peers, often}: EvidenceWords,
  deed: string,
): string {
  return `${capitalised(peers)} ${deed} ${often}.`;
}

export function sayKillers({culprits}: GameNames): string | null {
  return culprits && `You fell to ${culprits}.`;
}

export function sayLaneOpponents({laneOpponents}: GameNames): string | null {
  return laneOpponents && `You laned against ${laneOpponents}.`;
}

/** `Their Lina took 310.` */
export function sayCounterpart(
  verb: string,
): (names: GameNames) => string | null {
  return ({counterpart}) =>
    counterpart &&
    `Their ${counterpart.name} ${verb} ${whole(counterpart.value)}.`;
}

export function sayFarmingHere({item, otherSpell}: GameNames): string | null {
  return item
    ? `${item} pays for itself only while you are on creeps.`
    : otherSpell &&
        `While you cannot rule out ${otherSpell} on a far wave, take the camps behind your team instead of waiting.`;
}

/** How not to be caught by the enemy to watch, or at least the spell that does it. */
export function sayCatcher({catchLine, otherSpell}: GameNames): string | null {
  return (
    catchLine ??
    (otherSpell && `Here, the catch to watch for was ${otherSpell}.`)
  );
}

export function sayLevelsBring({ownSpell}: GameNames): string | null {
  return (
    ownSpell &&
    `Every level that you miss delays ${ownSpell} and its next point.`
  );
}

export function sayMissedSpell({ownSpell, fightLine}: GameNames): string {
  return sentences(
    ownSpell && `A fight without you is a fight without ${ownSpell}.`,
    fightLine && `Once there: ${fightLine}`,
  );
}
