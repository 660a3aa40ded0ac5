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

export function sayFarmingHere({item, other, otherSpell}: GameNames): string {
  return sentences(
    item && `${item} pays for itself only while you are on creeps.`,
    other &&
      `When ${otherSpell ?? other} makes the lanes unsafe, take camps instead of waiting.`,
  );
}

export function sayLevelsBring({ownSpell}: GameNames): string | null {
  return (
    ownSpell &&
    `Every level that you miss delays ${ownSpell} and its next point.`
  );
}

export function sayMissedSpell({
  ownSpell,
  otherSpell,
}: GameNames): string | null {
  return (
    ownSpell &&
    `Without you they have no ${ownSpell}${otherSpell ? `, and face ${otherSpell} a hero short` : ''}.`
  );
}

export function sayDefender({otherSpell}: GameNames): string | null {
  return (
    otherSpell &&
    `Here, keep apart as you push: they defend with ${otherSpell}.`
  );
}
