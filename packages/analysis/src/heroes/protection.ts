import {heroKnowledgeOf, spellDoesAny} from './knowledge';
import {spellMechanicsOf} from './spellMechanics';
import type {Protection, SpellEffect} from './types';

/**
 * `stops`: used beforehand, the spell's disable or damage does not land. `removes`: used afterwards, it ends
 * the debuff. `reduces`: some of the damage still lands. `fails`: the spell goes through it, or stays on.
 */
export type ProtectionResult = 'stops' | 'removes' | 'reduces' | 'fails';

export interface DefenceResult {
  /** An ability key or an item key. */
  defence: string;
  protection: Protection;
  result: ProtectionResult;
}

/** The victim can press nothing meanwhile. */
export const HARD_DISABLES: readonly SpellEffect[] = [
  'stun',
  'hex',
  'taunt',
  'fear',
  'sleep',
  'banish',
];

export const DISABLES: readonly SpellEffect[] = [
  ...HARD_DISABLES,
  'silence',
  'root',
  'leash',
  'disarm',
  'displace',
];

/** Effects that stay on the victim, where a dispel may reach them. */
export const DEBUFFS: readonly SpellEffect[] = [
  'silence',
  'root',
  'disarm',
  'blind',
  'slow',
  'damage_over_time',
  'weaken',
  'break',
];

const DAMAGE: readonly SpellEffect[] = [
  'burst',
  'damage',
  'damage_over_time',
  'attacks',
];

export const ITEM_PROTECTIONS: Record<string, readonly Protection[]> = {
  black_king_bar: ['debuff_immunity', 'basic_dispel'],
  sphere: ['spell_block'],
  manta: ['basic_dispel'],
  cyclone: ['basic_dispel'],
  wind_waker: ['basic_dispel'],
  lotus_orb: ['basic_dispel'],
  guardian_greaves: ['basic_dispel'],
  satanic: ['basic_dispel'],
  disperser: ['basic_dispel'],
  ghost: ['physical_immunity'],
};

const BEST_FIRST: readonly ProtectionResult[] = [
  'stops',
  'removes',
  'reduces',
  'fails',
];

/** Undefined where the tables support no claim either way. */
export function protectionAgainst(
  protection: Protection,
  spell: string,
): ProtectionResult | undefined {
  switch (protection) {
    case 'debuff_immunity':
      return immunityAgainst(spell);
    case 'basic_dispel':
    case 'strong_dispel':
      return dispelAgainst(spell, protection === 'strong_dispel');
    case 'spell_block':
      return spellMechanicsOf(spell)?.isBlockable ? 'stops' : undefined;
    case 'physical_immunity':
      return spellMechanicsOf(spell)?.damageType === 'physical' &&
        spellDoesAny(spell, DAMAGE) &&
        !spellDoesAny(spell, DISABLES)
        ? 'stops'
        : undefined;
    default:
      return undefined;
  }
}

/** What the item does for its holder against an enemy's spell. */
export function itemAgainstSpell(
  item: string,
  spell: string,
): DefenceResult | undefined {
  return bestResult(item, ITEM_PROTECTIONS[item] ?? [], spell);
}

/** The protective items that work against a spell, the surest first. */
export function itemsThatStop(spell: string): DefenceResult[] {
  return Object.keys(ITEM_PROTECTIONS)
    .flatMap(item => itemAgainstSpell(item, spell) ?? [])
    .filter(({result}) => result !== 'fails')
    .sort(byResult);
}

/** What the hero's own spells do against an enemy's spell, such as Rage failing against Berserker's Call. */
export function ownDefencesAgainst(
  heroId: number,
  spell: string,
): DefenceResult[] | undefined {
  const defences = heroKnowledgeOf(heroId)?.defences;
  // A silenced hero cannot cast the spell that would dispel the silence.
  const usable = (protection: Protection): boolean =>
    !protection.endsWith('dispel') || !spellDoesAny(spell, ['silence']);
  return (
    defences &&
    Object.entries(defences)
      .map(([defence, protections]) =>
        bestResult(defence, protections.filter(usable), spell),
      )
      .filter(result => result !== undefined)
      .sort(byResult)
  );
}

/** Whether the hero's own spell is a defence, but none against this enemy spell. */
export function isWrongDefence(
  heroId: number,
  own: string,
  enemySpell: string,
): boolean {
  return (
    heroKnowledgeOf(heroId)?.defences[own] !== undefined &&
    !ownDefencesAgainst(heroId, enemySpell)?.some(
      ({defence, result}) => defence === own && result !== 'fails',
    )
  );
}

function byResult(a: DefenceResult, b: DefenceResult): number {
  return BEST_FIRST.indexOf(a.result) - BEST_FIRST.indexOf(b.result);
}

function bestResult(
  defence: string,
  protections: readonly Protection[],
  spell: string,
): DefenceResult | undefined {
  const results = protections
    .map(protection => {
      const result = protectionAgainst(protection, spell);
      return result && {defence, protection, result};
    })
    .filter(result => result !== undefined);
  const best = results.sort(byResult)[0];
  // A defence has failed only if its main protection has: one that cannot dispel may still stop.
  return best?.result === 'fails' && best.protection !== protections[0]
    ? undefined
    : best;
}

function immunityAgainst(spell: string): ProtectionResult | undefined {
  const mechanics = spellMechanicsOf(spell);
  if (mechanics?.piercesImmunity == null) {
    return undefined;
  }
  const disables = spellDoesAny(spell, DISABLES);
  const damages = spellDoesAny(spell, DAMAGE);
  if (mechanics.piercesImmunity) {
    // Magic resistance still counts against a piercing spell, and nobody expects immunity to stop attacks.
    const isPureDamage = damages && mechanics.damageType === 'pure';
    return disables || isPureDamage || spellDoesAny(spell, DEBUFFS)
      ? 'fails'
      : undefined;
  }
  if (disables) {
    return 'stops';
  }
  if (damages && mechanics.damageType !== null) {
    return ({magical: 'reduces', pure: 'stops', physical: undefined} as const)[
      mechanics.damageType
    ];
  }
  return spellDoesAny(spell, [...DEBUFFS, 'mana_burn']) ? 'stops' : undefined;
}

function dispelAgainst(
  spell: string,
  isStrong: boolean,
): ProtectionResult | undefined {
  const dispelledBy = spellMechanicsOf(spell)?.dispelledBy;
  if (
    !dispelledBy ||
    spellDoesAny(spell, HARD_DISABLES) ||
    !spellDoesAny(spell, DEBUFFS)
  ) {
    return undefined;
  }
  return dispelledBy === 'basic' || (dispelledBy === 'strong' && isStrong)
    ? 'removes'
    : 'fails';
}
