import {HERO_UNIT_PREFIX, heroById, type Place} from '@gma/analysis';
import type {HeroState, Side} from '@gma/contract';

export interface SeenHero extends Place {
  heroId: number;
  isDead?: boolean;
}

/** One moment of a game, from one player's seat. Places are on OpenDota's grid. */
export interface Seat extends SeenHero {
  matchId: number;
  side: Side;
  clockSec: number;
  isPaused?: boolean;
  winner?: Side | null;
  score: Record<Side, number>;
  deaths: number;
  lastHits: number;
  gold: number;
  buybackCost: number;
  /** Percentages. At no health, the hero is dead. */
  health: number;
  mana: number;
  states: readonly HeroState[];
  /** Seconds of cooldown by key; null for a passive. */
  spells: Record<string, number | null>;
  items: Record<string, number | null>;
  hasScroll: boolean;
  /** Null for a feed without the minimap. */
  minimap: {allies: SeenHero[]; enemies: SeenHero[]} | null;
  roshanKillsSec?: number[];
}

const MAX_MANA = 1000;
/** The game's own time starts this long before its clock. */
const DRAFT_SEC = 180;

/** In the shape of the game's own state feed. */
export function postOf(seat: Seat): Record<string, unknown> {
  const {clockSec, health, mana, states, winner, minimap} = seat;
  const stage = clockSec < 0 ? 'PRE_GAME' : 'GAME_IN_PROGRESS';
  const items = Object.entries(seat.items);
  const icons = (image: string, heroes: SeenHero[]): object[] =>
    heroes.map(hero => ({
      ...worldPlaceOf(hero),
      image,
      unitname: unitOf(hero),
      visionrange: hero.isDead ? 0 : 1800,
    }));
  return {
    map: {
      matchid: String(seat.matchId),
      game_time: clockSec + DRAFT_SEC,
      clock_time: clockSec,
      game_state: `DOTA_GAMERULES_STATE_${winner ? 'POST_GAME' : stage}`,
      paused: seat.isPaused ?? false,
      win_team: winner ?? 'none',
      radiant_score: seat.score.radiant,
      dire_score: seat.score.dire,
    },
    player: {
      team_name: seat.side,
      deaths: seat.deaths,
      last_hits: seat.lastHits,
      gold: seat.gold,
    },
    hero: {
      ...worldPlaceOf(seat),
      id: seat.heroId,
      name: unitOf(seat),
      alive: health > 0,
      health_percent: health,
      mana: (mana * MAX_MANA) / 100,
      mana_percent: mana,
      stunned: states.includes('stunned'),
      hexed: states.includes('hexed'),
      silenced: states.includes('silenced'),
      muted: states.includes('muted'),
      magicimmune: states.includes('immune'),
      buyback_cost: seat.buybackCost,
      buyback_cooldown: 0,
    },
    abilities: numbered(
      'ability',
      Object.entries(seat.spells).map(([name, cooldown]) => ({
        ...slotOf(name, cooldown),
        level: 1,
      })),
    ),
    items: {
      ...numbered(
        'slot',
        items.map(([key, cooldown]) => slotOf(`item_${key}`, cooldown)),
      ),
      teleport0: seat.hasScroll ? slotOf('item_tpscroll', 0) : {name: 'empty'},
    },
    events: (seat.roshanKillsSec ?? []).map(sec => ({
      event_type: 'roshan_killed',
      game_time: sec + DRAFT_SEC,
    })),
    ...(minimap && {
      minimap: numbered('o', [
        ...icons('minimap_herocircle_self', [seat]),
        ...icons('minimap_herocircle', minimap.allies),
        ...icons('minimap_enemyicon', minimap.enemies),
      ]),
    }),
  };
}

function unitOf({heroId}: SeenHero): string {
  return HERO_UNIT_PREFIX + heroById(heroId)?.key;
}

function worldPlaceOf({x, y}: Place): {xpos: number; ypos: number} {
  return {xpos: Math.round((x - 128) * 128), ypos: Math.round((y - 128) * 128)};
}

function slotOf(name: string, cooldown: number | null): object {
  return cooldown === null
    ? {name, passive: true}
    : {name, passive: false, can_cast: cooldown === 0, cooldown};
}

function numbered(prefix: string, entries: object[]): Record<string, object> {
  return Object.fromEntries(
    entries.map((entry, index) => [prefix + index, entry]),
  );
}
