import {freeBuilding} from './alive/freeBuilding';
import {freeRoshan} from './alive/freeRoshan';
import {idleAegis} from './alive/idleAegis';
import {idleBuyback} from './alive/idleBuyback';
import {missedFight} from './alive/missedFight';
import {quietFight} from './alive/quietFight';
import {stolenAegis} from './alive/stolenAegis';
import {unconvertedFight} from './alive/unconvertedFight';
import {unconvertedKill} from './alive/unconvertedKill';
import {unconvertedPickOffs} from './alive/unconvertedPickOffs';
import {unusedItem} from './alive/unusedItem';
import {unusedSave} from './alive/unusedSave';
import {unusedSpell} from './alive/unusedSpell';
import {deathAfterBuyback} from './deaths/afterBuyback';
import {deathAfterRespawn} from './deaths/afterRespawn';
import {deathBadTrade} from './deaths/badTrade';
import {deathFirstInFight} from './deaths/firstInFight';
import {deathInFight} from './deaths/inFight';
import {deathBeforeLanes, deathInLane} from './deaths/inLane';
import {deathInLostFight} from './deaths/inLostFight';
import {deathInSiege} from './deaths/inSiege';
import {deathAfterFight, deathBeforeFight} from './deaths/nearFight';
import {deathOutnumbered} from './deaths/outnumbered';
import {deathPickedOff} from './deaths/pickedOff';
import {deathSpellUncast} from './deaths/spellUncast';
import {deathWithAegis} from './deaths/withAegis';
import {deathWithoutBkb} from './deaths/withoutBkb';
import type {ReplayView} from '../study/playerView';

/** The most specific first: when two find the same moment, the earlier one is kept. */
export const DETECTORS = [
  deathAfterBuyback,
  deathWithAegis,
  deathWithoutBkb,
  deathSpellUncast,
  deathBeforeLanes,
  deathInLane,
  deathOutnumbered,
  deathFirstInFight,
  deathInLostFight,
  deathInFight,
  deathAfterRespawn,
  deathInSiege,
  deathBeforeFight,
  deathAfterFight,
  deathPickedOff,
  deathBadTrade,
  idleBuyback,
  stolenAegis,
  missedFight,
  unusedSpell,
  quietFight,
  unusedSave,
  unusedItem,
  unconvertedFight,
  unconvertedPickOffs,
  unconvertedKill,
  idleAegis,
  freeRoshan,
  freeBuilding,
] as const;

/** A union with one member for each detector, told apart by `kind`. */
export type Finding = ReturnType<(typeof DETECTORS)[number]>[number];
export type FindingKind = Finding['kind'];
export type EvidenceByKind = {
  [Each in Finding as Each['kind']]: Each['evidence'];
};

/** One finding for each second at which anything was found. */
export function findingsOf(view: ReplayView): Finding[] {
  const bySecond = new Map<number, Finding>();
  for (const detect of DETECTORS) {
    for (const finding of detect(view)) {
      if (!bySecond.has(finding.timeSec)) {
        bySecond.set(finding.timeSec, finding);
      }
    }
  }
  return [...bySecond.values()];
}
