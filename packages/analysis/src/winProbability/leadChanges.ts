import type {Queue} from '@gma/contract';
import {aegisLifeSec} from '../game/mechanics';
import {byTime} from '../match/samples';
import {signOf, type ModelInput} from './modelInput';
import {BUYBACK_COOLDOWN_SEC} from './events';
import {LEAD} from './leads';

const BARRACKS_PER_SIDE = 6;

/** A change in one lead that starts at an exact second, and may fade or be ended. */
export interface LeadChange {
  timeSec: number;
  endSec: number;
  /** It falls evenly to nothing over this time; Infinity where it stays. */
  fadeSec: number;
  lead: number;
  sign: number;
  /** Whose buyback caused it; null for any other cause. */
  buyer: number | null;
}

/** In time order. */
export function leadChangesOf(input: ModelInput, queue: Queue): LeadChange[] {
  const leadChanges: LeadChange[] = [];
  const add = (
    timeSec: number,
    lead: number,
    sign: number,
    fadeSec = Infinity,
    endSec = Infinity,
    buyer: number | null = null,
  ): void => {
    leadChanges.push({
      timeSec,
      endSec: Math.min(endSec, timeSec + fadeSec),
      fadeSec,
      lead,
      sign,
      buyer,
    });
  };
  const barracksLost = {radiant: 0, dire: 0};
  for (const {timeSec, owner, kind, tier} of input.buildings) {
    const sign = owner === 'radiant' ? -1 : 1;
    if (kind === 'tower') {
      add(timeSec, (tier ?? 1) > 2 ? LEAD.baseTowers : LEAD.outerTowers, sign);
    } else if (kind !== 'ancient') {
      add(timeSec, LEAD.barracks, sign);
      if (++barracksLost[owner] === BARRACKS_PER_SIDE) {
        add(timeSec, LEAD.megaCreeps, sign);
      }
    }
  }
  for (const {timeSec, player} of input.buybacks) {
    const sign = -signOf(player);
    add(timeSec, LEAD.buybacksSpent, sign, Infinity, Infinity, player);
    add(
      timeSec,
      LEAD.buybackCooldown,
      sign,
      BUYBACK_COOLDOWN_SEC,
      Infinity,
      player,
    );
  }
  for (const {timeSec, player} of input.aegises) {
    const death = input.deaths.find(
      next => next.player === player && next.timeSec >= timeSec,
    );
    add(
      timeSec,
      LEAD.aegis,
      signOf(player),
      aegisLifeSec(queue),
      death?.timeSec,
    );
  }
  return leadChanges.sort(byTime);
}
