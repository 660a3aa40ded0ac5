import {heroes} from 'dotaconstants';
import {imageUrlOf} from './images';

export interface Hero {
  id: number;
  /** Valve's name without `npc_dota_hero_`, such as `skeleton_king`. */
  key: string;
  name: string;
  aliases: readonly string[];
  roles: readonly string[];
  isMelee: boolean;
  imageUrl: string | null;
}

interface HeroRecord {
  id: number;
  name: string;
  localized_name: string;
  aliases?: string[];
  roles: string[];
  attack_type: string;
  img: string;
}

export const HERO_UNIT_PREFIX = 'npc_dota_hero_';

/** Where dotaconstants spells a name otherwise than the game does. */
const NAMES_IN_GAME: Partial<Record<string, string>> = {
  'Ring Master': 'Ringmaster',
};

export const HEROES: readonly Hero[] = Object.values<HeroRecord>(heroes).map(
  hero => ({
    id: hero.id,
    key: hero.name.slice(HERO_UNIT_PREFIX.length),
    name: NAMES_IN_GAME[hero.localized_name] ?? hero.localized_name,
    aliases: hero.aliases ?? [],
    roles: hero.roles,
    isMelee: hero.attack_type === 'Melee',
    imageUrl: imageUrlOf(hero.img),
  }),
);

const BY_ID = new Map(HEROES.map(hero => [hero.id, hero]));

/** Undefined for a hero newer than our tables. */
export function heroById(id: number): Hero | undefined {
  return BY_ID.get(id);
}

export function heroName(id: number): string {
  return BY_ID.get(id)?.name ?? `Hero ${id}`;
}
