import {
  abilityById,
  at,
  HERO_UNIT_PREFIX,
  heroBuildsOf,
  levelAtXp,
  maxedFirstCountsOf,
  type Hero,
} from '@gma/analysis';
import type {Position} from '@gma/contract';
import {ability_ids, hero_abilities} from 'dotaconstants';
import type {Dice} from './dice';
import type {Player} from './game';

interface Kit {
  abilities: (string | string[])[];
  talents: {name: string; level: number}[];
}

const KITS: Record<string, Kit | undefined> = hero_abilities;
const IDS = new Map(
  Object.entries<string>(ability_ids).map(([id, key]) => [key, Number(id)]),
);
const ULTIMATE_PLACE = 5;
/** A stance that swaps skills is not simulated. */
const SWAPS_SKILLS = ['troll_warlord'];

/** A letter for each point: the three skills by priority, the ultimate, or a talent. */
const ORDER = 'abacaUabbTbUccTcUTT';

/** The hero's ultimate and three other skills, the one most often maxed first leading. Null for an unusual kit. */
export function skillsOf(
  hero: Hero,
  position: Position,
): {ultimate: number; basics: number[]} | null {
  const kit = (KITS[HERO_UNIT_PREFIX + hero.key]?.abilities ?? []).map(key =>
    abilityById(IDS.get(String(key)) ?? -1),
  );
  if (
    SWAPS_SKILLS.includes(hero.key) ||
    !heroBuildsOf(hero.id).some(build => build.position === position)
  ) {
    return null;
  }
  // The hero's other role fills in the skills that this one's games lack.
  const games = {
    ...maxedFirstCountsOf(hero.id, 1),
    ...maxedFirstCountsOf(hero.id, 5),
    ...maxedFirstCountsOf(hero.id, position),
  };
  const ultimate = kit.slice(ULTIMATE_PLACE).find(({key}) => key in games);
  const basics = kit
    .filter(skill => skill.key in games && skill !== ultimate)
    .slice(0, 3)
    .sort((a, b) => (games[b.key] ?? 0) - (games[a.key] ?? 0))
    .map(({id}) => id);
  return ultimate && basics.length === 3
    ? {ultimate: ultimate.id, basics}
    : null;
}

export function skillOrderOf(dice: Dice, player: Player): number[] {
  const {hero, position, xp} = player;
  const skills = skillsOf(hero, position);
  const talents = KITS[HERO_UNIT_PREFIX + hero.key]?.talents ?? [];
  if (!skills) {
    return [];
  }
  const level = levelAtXp(xp);
  // From 17 on, only some levels bring a point.
  const points =
    Math.min(level, 16) + [18, 20, 25].filter(next => next <= level).length;
  let tier = 0;
  return [...ORDER.slice(0, points)].flatMap(letter => {
    if (letter === 'T') {
      tier++;
      const talent = dice.pick(talents.filter(entry => entry.level === tier));
      return IDS.get(talent?.name ?? '') ?? [];
    }
    return letter === 'U'
      ? skills.ultimate
      : at(skills.basics, 'abc'.indexOf(letter));
  });
}
