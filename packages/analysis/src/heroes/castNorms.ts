import {abilityById} from '../game/abilities';
import {levelAtXp, ULTIMATE_LEVEL} from '../game/levels';
import {sampleIndexAt} from '../match/samples';
import type {FightPart, Match} from '../match/types';
import {at} from '../numbers';
import {ALL_PATCHES, HERO_TABLE} from './heroTable';
import {wasInPatch} from './inGame';
import {spellMechanicsOf} from './spellMechanics';

export interface CastRate {
  /** The share of those fights with at least one cast. */
  rate: number;
  fights: number;
}

export interface CastNorm {
  tookPart: CastRate;
  /** Null with too few deaths. */
  died: CastRate | null;
}

const LEAST_DEATHS = 40;

/** How often the hero's players cast a spell that they had learnt. Undefined with too few games in that patch. */
export function castNormOf(
  spell: string,
  patch: string | null,
): CastNorm | undefined {
  const byPatch = HERO_TABLE.casts[spell];
  const counts = byPatch?.[patch ?? ''] ?? byPatch?.[ALL_PATCHES];
  if (!counts || !wasInPatch(spell, patch)) {
    return undefined;
  }
  const rateFrom = (index: number): CastRate => ({
    rate: at(counts, index + 1) / at(counts, index),
    fights: at(counts, index),
  });
  return {
    tookPart: rateFrom(0),
    died: at(counts, 2) >= LEAST_DEATHS ? rateFrom(2) : null,
  };
}

/** The norms count a fight only where this holds. */
export function tookPartInFight({damage, healing, deaths}: FightPart): boolean {
  return damage > 0 || healing > 0 || deaths > 0;
}

/**
 * Whether the player's level had reached the spell's place in the skill order, which is an estimate.
 * False without a replay, and for a spell that takes no skill point.
 */
export function hadLearnt(
  match: Match,
  player: number,
  spell: string,
  timeSec: number,
): boolean {
  const {timeline} = match;
  const place = at(match.players, player).skills.findIndex(
    id => abilityById(id).key === spell,
  );
  if (!timeline || place < 0) {
    return false;
  }
  const {xp} = at(timeline.players, player);
  const level = levelAtXp(
    xp[sampleIndexAt(timeline.sampleTimes, timeSec)] ?? 0,
  );
  const isUltimate = spellMechanicsOf(spell)?.isUltimate;
  return level > place && (!isUltimate || level >= ULTIMATE_LEVEL);
}
