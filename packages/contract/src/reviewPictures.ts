import {z} from 'zod';
import {Side} from './game';

/** On OpenDota's grid, about 60 to 196 each way. Radiant's base is at low x and y. */
export const Place = z.object({x: z.number(), y: z.number()});
export type Place = z.infer<typeof Place>;

/** An index into `heroIds`: Radiant at 0 to 4, Dire at 5 to 9. */
const Player = z.int().min(0).max(9);

export const PlacedDeath = Place.extend({
  player: Player,
  /** Null where the hero died twice in the fight: the replay does not say which place is which. */
  timeSec: z.int().nullable(),
});
export type PlacedDeath = z.infer<typeof PlacedDeath>;

export const FightPicture = z.object({
  /** That of its entry in `fights`. */
  startSec: z.int(),
  endSec: z.int(),
  /** By player. Null where the replay has no figures for this fight. */
  damage: z.array(z.int()).nullable(),
  /** Once for each death. */
  fell: z.array(Player),
  /** Those of the deaths whose place is known. */
  places: z.array(PlacedDeath),
});
export type FightPicture = z.infer<typeof FightPicture>;

export const ObserverLife = Place.extend({
  player: Player,
  fromSec: z.int(),
  toSec: z.int(),
  /** The enemy took it down before its time was up. */
  dewarded: z.boolean(),
});
export type ObserverLife = z.infer<typeof ObserverLife>;

export const FallenBuilding = z.object({
  timeSec: z.int(),
  owner: Side,
  kind: z.enum(['tower', 'meleeBarracks', 'rangedBarracks', 'ancient']),
  tier: z.int().nullable(),
  lane: z.enum(['bottom', 'middle', 'top']).nullable(),
});
export type FallenBuilding = z.infer<typeof FallenBuilding>;

export const DamageType = z.enum(['physical', 'magical', 'pure', 'other']);
export type DamageType = z.infer<typeof DamageType>;

/** From enemy heroes, in the whole game. */
export const DamageTaken = z.object({
  byType: z.record(DamageType, z.int()),
  /** The largest few, largest first. */
  sources: z.array(
    z.object({
      heroId: z.int(),
      name: z.string(),
      type: DamageType,
      amount: z.int(),
    }),
  ),
});
export type DamageTaken = z.infer<typeof DamageTaken>;

const LaneCurve = z.object({
  heroIds: z.array(z.int()),
  /** Earned by each minute, from 0:00 to 10:00. */
  gold: z.array(z.int()),
});

/** What the app draws. */
export const Pictures = z.object({
  player: Player,
  heroIds: z.array(z.int()).length(10),
  /** `small` is the map before 7.33, `large` the one since, and `river_pits` that with Roshan's pits of 7.38. */
  terrain: z.enum(['small', 'large', 'river_pits']),
  /** Null where the replay does not say which tower fell. */
  buildings: z.array(FallenBuilding).nullable(),
  /** Both teams'. Null where the replay has no places for them. */
  observers: z.array(ObserverLife).nullable(),
  fights: z.array(FightPicture),
  /** The player's deaths that only their recording places. */
  recordedDeaths: z.array(PlacedDeath).default([]),
  /** The player's deaths that have no place at all. */
  unplacedDeaths: z.int(),
  /** Where the player spent the first ten minutes: centres of squares 8 wide, longest stay first. */
  lanePlaces: z.array(Place.extend({percent: z.int()})),
  laneCurves: z.object({own: LaneCurve, enemy: LaneCurve}).nullable(),
  damageTaken: DamageTaken.nullable(),
});
export type Pictures = z.infer<typeof Pictures>;

/** The defaults are for what an app has cached from 0.2.0. */
export const ReviewPictures = z.object({
  /** The player's own fight deaths and observers, as the replay places them; with a recording, every death that it saw. Null where nothing is placed. */
  map: z
    .object({deaths: z.array(Place), observers: z.array(Place)})
    .nullable()
    .default(null),
  /** Null without a replay, and in a walkover. */
  pictures: Pictures.nullable().default(null),
});
export type ReviewPictures = z.infer<typeof ReviewPictures>;
