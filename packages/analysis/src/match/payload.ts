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
  obs_log: timed,
  sen_log: timed,
  runes_log: timed,
  connection_log: z
    .array(z.object({time, event: z.string().nullish()}))
    .nullish(),
  observer_kills: count,
  camps_stacked: count,
  stuns: amount,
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
  // Only its keys are read, and checking every value would double the cost of a fight.
  item_uses: z.custom<object>(value => typeof value === 'object').optional(),
});

export const MatchPayload = z.compile(
  z.object({
    match_id: z.int().positive(),
    start_time: z.int().min(0).max(LAST_DATE_SEC),
    duration: z.int().min(0).max(MAX_DURATION_SEC, 'longer than 12 hours'),
    radiant_win: z.boolean().nullish(),
    game_mode: amount,
    lobby_type: amount,
    players: z.array(Player),
    objectives: z.array(Objective).nullish(),
    teamfights: z
      .array(z.object({start: time, end: time, players: z.array(FightPart)}))
      .nullish(),
  }),
);
export type MatchPayload = z.infer<typeof MatchPayload>;
