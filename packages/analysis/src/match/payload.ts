// As a namespace, so that the bundle can leave out the parts that are not used.
import * as z from 'zod';

// Upstream field names stop in this folder. Absent and null fields are normal, so only
// what identifies a match is required.

const MAX_INT32 = 2 ** 31 - 1;
const MAX_DURATION_SEC = 12 * 3600;
const LAST_DATE_SEC = 2 ** 32;

const amount = z.number().min(-MAX_INT32).max(MAX_INT32).nullish();
const count = z.int().min(0).max(1_000_000).nullish();
const time = z.number().min(-MAX_DURATION_SEC).max(MAX_DURATION_SEC);
const totals = z.array(z.number().min(-MAX_INT32).max(MAX_INT32)).nullish();
const timed = z.array(z.object({time})).nullish();
const keyed = z.array(z.object({time, key: z.string().nullish()})).nullish();

/** A map whose values are checked as they are read: checking them here too would double the cost. */
const keyedObject = z
  .custom<Record<string, unknown>>(value => typeof value === 'object')
  .nullish();
/** Detail that a review can do without, so a bad one does not spoil the match. */
const extra = keyedObject.catch(null);

const WardEntry = z.object({
  time,
  x: amount,
  y: amount,
  key: z.unknown().optional(),
  ehandle: z.number().nullish(),
  attackername: z.string().nullish(),
});
export type WardPayload = z.infer<typeof WardEntry>;
const wardLog = z.array(WardEntry).nullish();

const inventory = {
  item_0: count,
  item_1: count,
  item_2: count,
  item_3: count,
  item_4: count,
  item_5: count,
  backpack_0: count,
  backpack_1: count,
  backpack_2: count,
};
const Inventory = z.object(inventory);
export type InventoryPayload = z.infer<typeof Inventory>;

const Player = z.object({
  ...inventory,
  player_slot: z.int(),
  account_id: z.int().min(0).nullish(),
  personaname: z.string().nullish(),
  // Some sources put an error object here.
  rank_tier: count.catch(null),
  hero_id: count,
  leaver_status: count,
  level: count,
  kills: count,
  deaths: count,
  assists: count,
  last_hits: count,
  denies: count,
  gold_per_min: count,
  xp_per_min: count,
  net_worth: amount,
  hero_damage: amount,
  tower_damage: amount,
  hero_healing: amount,
  aghanims_scepter: count,
  aghanims_shard: count,
  additional_units: z.array(Inventory).nullish(),
  ability_upgrades_arr: z.array(z.int()).nullish(),
  ability_upgrades: z.array(z.object({ability: z.int()})).nullish(),
  times: z.array(time).nullish(),
  gold_t: totals,
  networth_t: totals,
  xp_t: totals,
  lh_t: totals,
  dn_t: totals,
  lane: count,
  purchase_log: keyed,
  kills_log: keyed,
  deaths_log: keyed,
  buyback_log: timed,
  obs_log: wardLog,
  sen_log: wardLog,
  obs_left_log: wardLog.catch(null),
  sen_left_log: wardLog.catch(null),
  runes_log: timed,
  connection_log: z
    .array(z.object({time, event: z.string().nullish()}))
    .nullish(),
  observer_kills: count,
  camps_stacked: count,
  stuns: amount,
  ability_uses: extra,
  item_uses: extra,
  ability_targets: extra,
  damage_targets: extra,
  killed_by: extra,
  lane_pos: extra,
});
export type PlayerPayload = z.infer<typeof Player>;

const Objective = z.object({
  time,
  type: z.string(),
  key: z.union([z.string(), z.number()]).nullish(),
  team: amount,
  player_slot: amount,
});
export type ObjectivePayload = z.infer<typeof Objective>;

const FightPart = z.object({
  deaths: count,
  damage: amount,
  healing: amount,
  gold_delta: amount,
  item_uses: keyedObject,
  ability_uses: extra,
  killed: extra,
  deaths_pos: extra,
});
export type FightPartPayload = z.infer<typeof FightPart>;

export const MatchPayload = z.compile(
  z.object({
    match_id: z.int().positive(),
    start_time: z.int().min(0).max(LAST_DATE_SEC),
    duration: z.int().min(0).max(MAX_DURATION_SEC, 'longer than 12 hours'),
    radiant_win: z.boolean().nullish(),
    game_mode: amount,
    lobby_type: amount,
    human_players: count.catch(null),
    patch: count.catch(null),
    radiant_score: count.catch(null),
    dire_score: count.catch(null),
    picks_bans: z
      .array(
        z.object({
          is_pick: z.boolean(),
          hero_id: z.int(),
          team: z.int(),
          order: amount,
        }),
      )
      .nullish()
      .catch(null),
    players: z.array(Player),
    objectives: z.array(Objective).nullish(),
    teamfights: z
      .array(z.object({start: time, end: time, players: z.array(FightPart)}))
      .nullish(),
  }),
);
export type MatchPayload = z.infer<typeof MatchPayload>;
