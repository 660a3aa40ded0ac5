import {abilityById} from '@gma/analysis';
import {abilities} from 'dotaconstants';

type Values = string | string[];

const ABILITIES: Record<
  string,
  | {
      img?: string;
      dname?: string;
      behavior?: Values;
      cd?: Values;
      dmg_type?: Values;
      target_team?: Values;
    }
  | undefined
> = abilities;

export interface Spell {
  key: string;
  /** The level at which the player took its first point. */
  level: number;
  isActive: boolean;
  dealsDamage: boolean;
  /** Null for a spell that is not cast on a unit. */
  target: 'ally' | 'enemy' | null;
  cooldownSec: number;
}

/** Toggles and attack modifiers have no cooldown, and mana limits the rest. */
const LEAST_COOLDOWN_SEC = 12;

/** The spells that the player learnt. */
export function spellsOf(skills: number[]): Spell[] {
  return [...new Set(skills)].flatMap(id => {
    const {key, isTalent} = abilityById(id);
    const record = ABILITIES[key];
    if (isTalent || !record) {
      return [];
    }
    const behavior = [record.behavior].flat();
    const team = record.target_team === 'Friendly' ? 'ally' : 'enemy';
    return {
      key,
      level: skills.indexOf(id) + 1,
      isActive: !behavior.includes('Passive'),
      dealsDamage: typeof record.dmg_type === 'string' && team === 'enemy',
      target: behavior.includes('Unit Target') ? team : null,
      cooldownSec: Math.max(
        LEAST_COOLDOWN_SEC,
        Number([record.cd].flat().at(-1)) || 0,
      ),
    };
  });
}
