import {memoised} from '../memo';
import {spellDoesAny} from './knowledge';
import {DISABLES, HARD_DISABLES} from './protection';
import {spellMechanicsOf} from './spellMechanics';

/** An ultimate that is back sooner, such as Chakram, is cast as often as any other spell. */
const FIGHT_ULTIMATE_COOLDOWN_SEC = 35;
/** They disable only for a moment, or after a delay. */
const MINOR_DISABLES = [
  'ancient_apparition_cold_feet',
  'doom_bringer_infernal_blade',
  'enigma_malefice',
  'gyrocopter_homing_missile',
  'invoker_cold_snap',
  'luna_lucent_beam',
  'morphling_adaptive_strike_agi',
  'rattletrap_battery_assault',
  'silencer_last_word',
  'tusk_walrus_punch',
];

export function isFightUltimate(spell: string): boolean {
  const {isUltimate = false, cooldownSec = 0} = spellMechanicsOf(spell) ?? {};
  return isUltimate && cooldownSec >= FIGHT_ULTIMATE_COOLDOWN_SEC;
}

export function isMinorDisable(spell: string): boolean {
  return MINOR_DISABLES.includes(spell);
}

/** How much a spell does to decide a death, from 0 for sustained damage to 4 for an ultimate that disables. */
export const spellWeightOf = memoised((spell: string): number => {
  if (isMinorDisable(spell)) {
    return 1;
  }
  if (spellDoesAny(spell, [...HARD_DISABLES, 'silence'])) {
    return isFightUltimate(spell)
      ? 4
      : spellDoesAny(spell, HARD_DISABLES)
        ? 3
        : 2;
  }
  if (isFightUltimate(spell) || spellDoesAny(spell, DISABLES)) {
    return 2;
  }
  return Number(spellDoesAny(spell, ['burst']));
});
