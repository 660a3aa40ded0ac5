import {freeBuilding} from './alive/freeBuilding';
import {freeRoshan} from './alive/freeRoshan';
import {idleAegis} from './alive/idleAegis';
import {idleBuyback} from './alive/idleBuyback';
import {missedFight} from './alive/missedFight';
import {quietFight} from './alive/quietFight';
import {unconvertedFight} from './alive/unconvertedFight';
import {unconvertedPickOffs} from './alive/unconvertedPickOffs';
import {unusedSave} from './alive/unusedSave';
import {deathAfterBuyback} from './deaths/afterBuyback';
import {deathAfterRespawn} from './deaths/afterRespawn';
import {deathBadTrade} from './deaths/badTrade';
import {deathFirstInFight} from './deaths/firstInFight';
import {deathInFight} from './deaths/inFight';
import {deathInLane} from './deaths/inLane';
import {deathInLostFight} from './deaths/inLostFight';
import {deathInSiege} from './deaths/inSiege';
import {deathAfterFight, deathBeforeFight} from './deaths/nearFight';
import {deathOutnumbered} from './deaths/outnumbered';
import {deathPickedOff} from './deaths/pickedOff';
import {deathWithAegis} from './deaths/withAegis';
import {deathWithoutBkb} from './deaths/withoutBkb';
import type {Detector} from './detector';

/** Most telling first: of two that describe one moment, the earlier one names it. */
export const DETECTORS: readonly Detector[] = [
  deathAfterBuyback,
  deathWithAegis,
  deathWithoutBkb,
  deathInLane,
  deathOutnumbered,
  deathFirstInFight,
  deathInLostFight,
  deathAfterRespawn,
  deathInFight,
  deathInSiege,
  deathBeforeFight,
  deathAfterFight,
  deathPickedOff,
  deathBadTrade,
  idleBuyback,
  missedFight,
  quietFight,
  unusedSave,
  unconvertedFight,
  unconvertedPickOffs,
  idleAegis,
  freeRoshan,
  freeBuilding,
];
