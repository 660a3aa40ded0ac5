import type {HeroState} from '@gma/contract';
import {z} from 'zod';
import {HERO_UNIT_PREFIX, HEROES} from '../game/heroes';
import {itemByKey} from '../game/items';
import {manaCostOf} from '../game/manaCosts';
import {clamp} from '../numbers';

export type Readiness = 'r' | 'c' | 'm' | '-';

/** A spell or item that can be pressed. */
export interface Active {
  readiness: Readiness;
  charges: number;
}

/** What a recording needs of one post of the game's feed. Names, Steam IDs and chat are not read. */
export interface Snapshot {
  matchId: number;
  heroId: number;
  clockSec: number;
  isPaused: boolean;
  isOver: boolean;
  isAlive: boolean;
  deaths: number;
  teamKills: number;
  x: number;
  y: number;
  health: number;
  mana: number;
  states: HeroState[];
  spells: Record<string, Active>;
  items: Record<string, Active>;
  canTeleport: boolean;
  hasFinishedInventory: boolean;
  gold: number;
  buybackCost: number;
  isBuybackCooling: boolean;
  /** Distances are in game units. */
  minimap: {
    allyDistance: number | null;
    enemies: {heroId: number; distance: number; isDead: boolean}[];
  } | null;
}

const UNITS_A_SQUARE = 128;
const MOST_GOLD = 1_000_000;
/** With fewer charges, a Magic Wand saves nobody. */
const WAND_CHARGES = 10;
const WANDS = ['magic_stick', 'magic_wand', 'holy_locket'];
const TELEPORTS = ['tpscroll', 'travel_boots', 'travel_boots_2'];
/** Five such items and boots leave little to buy. */
const FINISHED = {items: 5, cost: 3500};
const PLAYING = /_(PRE_GAME|GAME_IN_PROGRESS|POST_GAME)$/;

const Amount = z.number().min(0).max(MOST_GOLD).transform(Math.round).catch(0);
const Flag = z.boolean().catch(false);
const Position = z.number().min(-16_000).max(16_000);
/** A block of the feed. An entry of another shape is null, and an empty block can be a list. */
export const feedBlock = <Entry extends z.ZodType>(
  entry: Entry,
): z.ZodType<Record<string, z.output<Entry> | null>> =>
  z.record(z.string(), entry.nullable().catch(null)).catch({});

const Slot = z.object({
  name: z.string().regex(/^[a-z]\w{1,59}$/),
  level: z.number().optional(),
  can_cast: z.boolean().optional(),
  passive: z.boolean().optional(),
  ability_active: z.boolean().optional(),
  cooldown: z.number().optional(),
  charges: z.number().optional(),
});
type Slot = z.infer<typeof Slot>;

/** A menu, a draft and a spectated game each lack one of these. */
const Post = z.object({
  map: z.object({
    matchid: z.coerce.number().pipe(z.int().positive()),
    game_state: z.string().regex(PLAYING),
    clock_time: z.number().min(-3600).max(86_400),
    paused: Flag,
    win_team: z.string().catch('none'),
    radiant_score: Amount,
    dire_score: Amount,
  }),
  player: z.object({team_name: z.string(), deaths: Amount, gold: Amount}),
  hero: z.object({
    id: z.int().min(1).max(9999),
    xpos: Position,
    ypos: Position,
    alive: z.boolean(),
    health_percent: z.number(),
    mana: z.number().catch(Infinity),
    mana_percent: Amount,
    stunned: Flag,
    hexed: Flag,
    silenced: Flag,
    muted: Flag,
    magicimmune: Flag,
    buyback_cost: Amount,
    buyback_cooldown: Amount,
  }),
  abilities: feedBlock(Slot),
  items: feedBlock(Slot),
  minimap: feedBlock(
    z.object({
      image: z.string(),
      unitname: z.string(),
      xpos: Position,
      ypos: Position,
      visionrange: z.number().optional(),
    }),
  ),
});
type Post = z.infer<typeof Post>;

const HERO_IDS = new Map(
  HEROES.map(hero => [HERO_UNIT_PREFIX + hero.key, hero.id]),
);

export function heroIdOfUnit(unitName: string): number | undefined {
  return HERO_IDS.get(unitName);
}

/** Null unless the post shows the player's own hero in a match. */
export function readPost(body: unknown): Snapshot | null {
  const post = Post.safeParse(body).data;
  if (!post) {
    return null;
  }
  const {map, player, hero} = post;
  const itemsIn = (slots: RegExp): Slot[] =>
    Object.entries(post.items).flatMap(([slot, item]) =>
      item && slots.test(slot) && item.name.startsWith('item_')
        ? {...item, name: item.name.slice('item_'.length)}
        : [],
    );
  // What is in the backpack or the stash cannot be pressed.
  const carried = itemsIn(/^slot[0-5]$/);
  const spells = Object.values(post.abilities).flatMap(spell =>
    spell?.level && !/^(plus|seasonal)_/.test(spell.name) ? spell : [],
  );
  const states = {...hero, immune: hero.magicimmune};
  return {
    matchId: map.matchid,
    heroId: hero.id,
    clockSec: Math.round(map.clock_time),
    isPaused: map.paused,
    isOver: map.win_team !== 'none' || map.game_state.endsWith('POST_GAME'),
    isAlive: hero.alive,
    deaths: player.deaths,
    teamKills:
      player.team_name === 'radiant' ? map.radiant_score : map.dire_score,
    x: gridOf(hero.xpos),
    y: gridOf(hero.ypos),
    health: hero.alive ? clamp(Math.round(hero.health_percent), 1, 100) : 0,
    mana: Math.min(hero.mana_percent, 100),
    states: HERO_STATES.filter(state => states[state]),
    spells: activesOf(spells, false, hero.mana),
    items: activesOf(carried, true, hero.mana),
    canTeleport: itemsIn(/^(slot|teleport)\d/).some(({name}) =>
      TELEPORTS.includes(name),
    ),
    hasFinishedInventory:
      carried.filter(({name}) => (itemByKey(name)?.cost ?? 0) >= FINISHED.cost)
        .length >= FINISHED.items,
    gold: player.gold,
    buybackCost: hero.buyback_cost,
    isBuybackCooling: hero.buyback_cooldown > 0,
    minimap: minimapOf(post),
  };
}

/** The one that limits a hero most comes first. */
export const HERO_STATES: readonly HeroState[] = [
  'stunned',
  'hexed',
  'muted',
  'silenced',
  'immune',
];

function gridOf(units: number): number {
  return Math.round(units / UNITS_A_SQUARE) + UNITS_A_SQUARE;
}

function activesOf(
  slots: Slot[],
  isItem: boolean,
  mana: number,
): Record<string, Active> {
  return Object.fromEntries(
    slots
      .filter(slot => !slot.passive && slot.can_cast !== undefined)
      .map(slot => [
        slot.name,
        {
          readiness: readinessOf(slot, isItem, mana),
          charges: slot.charges ?? 0,
        },
      ]),
  );
}

/** `can_cast` stays true under a silence, and in death: the hero's states are judged apart. */
function readinessOf(slot: Slot, isItem: boolean, mana: number): Readiness {
  if (slot.cooldown) {
    return 'c';
  }
  if (mana < manaCostOf(slot.name, isItem, slot.level)) {
    return 'm';
  }
  const isEmpty =
    WANDS.includes(slot.name) && (slot.charges ?? 0) < WAND_CHARGES;
  return slot.can_cast && slot.ability_active !== false && !isEmpty ? 'r' : '-';
}

function minimapOf({minimap, hero}: Post): Snapshot['minimap'] {
  const units = Object.values(minimap).filter(unit => unit !== null);
  const heroes = (image: string): NonNullable<Snapshot['minimap']>['enemies'] =>
    units.flatMap(unit => {
      const heroId = unit.image === image && heroIdOfUnit(unit.unitname);
      return heroId && heroId !== hero.id
        ? {
            heroId,
            distance: Math.hypot(unit.xpos - hero.xpos, unit.ypos - hero.ypos),
            // A dead hero's icon stays where it fell, and sees nothing.
            isDead: unit.visionrange === 0,
          }
        : [];
    });
  const allies = heroes('minimap_herocircle').filter(ally => !ally.isDead);
  return units.length === 0
    ? null
    : {
        allyDistance:
          allies.length > 0
            ? Math.min(...allies.map(ally => ally.distance))
            : null,
        enemies: heroes('minimap_enemyicon'),
      };
}
