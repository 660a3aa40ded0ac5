import type {HeroInfo} from '@gma/contract';
import {abilities, hero_abilities} from 'dotaconstants';
import {withoutPlaceholders} from './abilities';
import {HERO_UNIT_PREFIX, heroById, type Hero} from './heroes';
import {imageUrlOf} from './images';

type Values = string | string[];

interface AbilityRecord {
  dname?: string;
  desc?: string;
  img?: string;
  behavior?: Values;
  is_innate?: boolean;
  cd?: Values;
  mc?: Values;
}

interface Kit {
  abilities: Values[];
  talents: {name: string; level: number}[];
}

const RECORDS: Record<string, AbilityRecord | undefined> = abilities;
const KITS: Record<string, Kit | undefined> = hero_abilities;
const TALENT_LEVELS = [10, 15, 20, 25];
/** Where a stolen or invoked spell goes. */
const EMPTY_SLOT = /_empty\d?$/;

export function kitOf(hero: Hero): Pick<HeroInfo, 'abilities' | 'talents'> {
  const kit = KITS[HERO_UNIT_PREFIX + hero.key];
  const all = (kit?.abilities ?? []).flat().flatMap(describeAbility);
  return {
    abilities: all.filter(
      (own, index) => all.findIndex(({name}) => name === own.name) === index,
    ),
    talents: TALENT_LEVELS.map((level, tier) => ({
      level,
      choices: (kit?.talents ?? [])
        .filter(talent => talent.level === tier + 1)
        .map(({name}) => withoutPlaceholders(RECORDS[name]?.dname ?? ''))
        .filter(Boolean),
    })),
  };
}

/** The ability keys of the talents that exclude each other, the earliest pair first. */
export function talentPairsOf(heroId: number): string[][] {
  const talents = KITS[HERO_UNIT_PREFIX + heroById(heroId)?.key]?.talents ?? [];
  return TALENT_LEVELS.map((_, tier) =>
    talents.filter(({level}) => level === tier + 1).map(({name}) => name),
  );
}

/** Without its figures, which change from patch to patch: `Rage Duration`. */
export function talentName(key: string): string {
  return withoutPlaceholders(RECORDS[key]?.dname ?? '')
    .replace(/[+-]?\d[\d.]*[%sx]?\s*/g, '')
    .replace(/^\/+/, '')
    .trim();
}

function describeAbility(key: string): HeroInfo['abilities'] {
  const record = RECORDS[key];
  if (!record?.dname || EMPTY_SLOT.test(key)) {
    return [];
  }
  const behavior = [record.behavior].flat();
  const cooldownSec = levelsOf(record.cd);
  const manaCost = levelsOf(record.mc);
  // A hidden one that costs nothing only ends or steers another, such as Release Illuminate.
  if (behavior.includes('Hidden') && !record.is_innate && !manaCost.length) {
    return [];
  }
  const kind = behavior.includes('Passive') ? 'passive' : 'active';
  return [
    {
      name: record.dname,
      imageUrl: imageUrlOf(record.img),
      description: withoutPlaceholders(record.desc ?? '') || null,
      kind: record.is_innate ? 'innate' : kind,
      cooldownSec,
      manaCost,
    },
  ];
}

function levelsOf(values: Values = []): number[] {
  const levels = [values].flat().map(Number).filter(Number.isFinite);
  return new Set(levels).size > 1 ? levels : levels.slice(0, 1).filter(Boolean);
}
