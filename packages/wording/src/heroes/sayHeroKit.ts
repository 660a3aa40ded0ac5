import type {HeroInfo} from '@gma/contract';

type Kit = Pick<HeroInfo, 'abilities' | 'talents'>;

/**
 * For the abilities that dotaconstants has no text for, by name. They are model-written, from each
 * ability's figures there, and give no numbers, which change from patch to patch.
 */
const OWN_DESCRIPTIONS: Record<string, string | undefined> = {
  "Admiral's Rum":
    'When Kunkka is badly hurt, rum speeds him up and delays part of the damage that he takes.',
  'Ceaseless Dirge':
    'When Undying dies, he respawns almost at once. It has a long cooldown.',
  Colossal:
    'The more health Primal Beast has, the better he resists slows and the wider his spells reach.',
  'Dark Portrait':
    'Makes a fast, hard-hitting illusion of an enemy hero, which fights for Grimstroke.',
  'Dead Shot':
    'Fires at an enemy or a tree, then ricochets in a chosen direction. It damages and slows its target, and a hero hit by the ricochet runs away in fear.',
  Defilement: "Leshrac's intelligence widens the area of his spells.",
  'Deploy Turrets':
    'Drops turrets that fire at enemies. Their landing damages enemies, and knocks back both them and Tinker.',
  "Diviner's Deck":
    'Gives Oracle one of several bonuses for a time: spell damage, gold, intelligence, healing or a barrier.',
  'Dumb Luck': "Ogre Magi's mana and mana regeneration come from his strength.",
  "Eldwurm's Edda":
    'Winter Wyvern carries a book which, once it is finished, adds to her intelligence.',
  Gunslinger:
    "Muerta's attacks have a chance to fire a second shot at another target.",
  "Leviathan's Catch":
    'Tidehunter collects fish, which add to his health, attack range and damage block.',
  Luminosity:
    'After every few attacks, Dawnbreaker lands a critical hit that heals her and nearby allies.',
  'Midnight Feast':
    "Night Stalker's attacks heal him, and he can feed to restore health and mana.",
  'Mistwoods Wayfarer':
    'Attacks on Hoodwink have a chance to hit a nearby tree instead.',
  'Pierce the Veil':
    'Muerta transforms: she is immune to physical damage, and her attacks hit harder and deal magic damage.',
  Predator:
    "Viper's attacks deal more damage the more health the target has lost.",
  Prognosticate: 'Oracle foresees where the next power rune will spawn.',
  'Reverse Polarity':
    'Pulls nearby enemies in front of Magnus, then damages and stuns them.',
  'Side Gunner': 'A gunner fires at nearby enemies by itself.',
  'Spectral Slug':
    'A shot that damages, knocks back and slows its target, which then takes more damage from spells.',
  "Spinner's Snare":
    'Lays a hidden strand of web, which roots and damages enemy heroes who cross it.',
  Supernatural: 'Muerta gains spell damage from enemy heroes who die near her.',
  'The Calling':
    'Revenants circle an area, slowing the enemies inside. Those that they pass through are damaged and silenced.',
  'Unstable Current': 'Razor moves faster.',
  Zealot: 'A Zealot creep fights for Chen.',
};

export function sayHeroKit(kit: Kit): Kit {
  return {
    ...kit,
    abilities: kit.abilities.map(ability => ({
      ...ability,
      description:
        ability.description ?? OWN_DESCRIPTIONS[ability.name] ?? null,
    })),
  };
}
