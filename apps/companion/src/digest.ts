import {feedBlock, heroIdOfUnit} from '@gma/analysis';
import {
  FeedDigest,
  LINEUP_LIMITS,
  Side,
  type FeedEvent,
  type GameDigest,
  type Lineup,
} from '@gma/contract';
import {z} from 'zod';

const Amount = z.number().nonnegative().transform(Math.round).catch(0);
const Flag = z.boolean().catch(false);

const GameEvent = z.object({
  event_type: z.string(),
  game_time: z.number(),
  data: z.string().optional(),
});
const EventData = z.object({type: z.string(), value: z.number().optional()});

/** The fields that we read. Names, Steam IDs and chat are not among them. */
const Post = z.object({
  map: z
    .object({
      game_state: z.string(),
      matchid: z.string().default('0'),
      game_time: z.number().default(0),
      clock_time: z.number().default(0),
      paused: Flag,
      customgamename: z.string().catch(''),
      win_team: Side.nullable().catch(null),
    })
    .optional(),
  player: z
    .object({team_name: Side, deaths: Amount, last_hits: Amount, gold: Amount})
    .nullable()
    .catch(null),
  hero: z
    .object({
      id: z.int().positive(),
      alive: z.boolean().catch(true),
      health_percent: z.int().min(0).max(100).catch(100),
      buyback_cost: Amount,
      aghanims_scepter: Flag,
      aghanims_shard: Flag,
    })
    .nullable()
    .catch(null),
  items: feedBlock(z.object({name: z.string().regex(/^item_\w{1,60}$/)})),
  draft: feedBlock(feedBlock(z.int().positive())),
  minimap: feedBlock(z.object({image: z.string(), unitname: z.string()})),
  events: z.array(GameEvent.nullable().catch(null)).catch([]),
});
type Post = z.infer<typeof Post>;

const PHASES: Record<string, GameDigest['phase'] | undefined> = {
  DOTA_GAMERULES_STATE_HERO_SELECTION: 'draft',
  DOTA_GAMERULES_STATE_STRATEGY_TIME: 'draft',
  DOTA_GAMERULES_STATE_TEAM_SHOWCASE: 'draft',
  DOTA_GAMERULES_STATE_WAIT_FOR_MAP_TO_LOAD: 'draft',
  DOTA_GAMERULES_STATE_PRE_GAME: 'in_game',
  DOTA_GAMERULES_STATE_GAME_IN_PROGRESS: 'in_game',
  DOTA_GAMERULES_STATE_POST_GAME: 'ended',
};
const EVENT_KINDS = new Map<string, FeedEvent['kind']>([
  ['roshan_killed', 'roshanKilled'],
  ['aegis_picked_up', 'aegisTaken'],
  ['CHAT_MESSAGE_MINIBOSS_KILL', 'tormentorKilled'],
]);

/** The little that the backend needs of one post of the game's feed. Throws a `ZodError` if it is malformed. */
export function digestOf(body: unknown): FeedDigest {
  const post = Post.parse(body);
  const {map, player, hero} = post;
  const phase = map?.win_team ? 'ended' : PHASES[map?.game_state ?? ''];
  if (!map || !player || !phase || isArcade(map.customgamename)) {
    return {game: null};
  }
  const events = post.events.flatMap(event =>
    event ? {...event, ...meaningOf(event)} : [],
  );
  const game: GameDigest = {
    phase,
    matchId: Number(map.matchid) || null,
    simulated: false,
    clockSec: Math.round(map.clock_time),
    paused: map.paused,
    result:
      map.win_team && (map.win_team === player.team_name ? 'win' : 'loss'),
    heroId: hero?.id ?? null,
    alive: hero?.alive ?? true,
    healthPercent: hero?.health_percent ?? 100,
    deaths: player.deaths,
    lastHits: player.last_hits,
    gold: player.gold,
    buybackCost: hero?.buyback_cost ?? 0,
    items: itemsOf(post),
    events: events.flatMap(({type, game_time}) => {
      const kind = EVENT_KINDS.get(type);
      const clockSec = Math.round(game_time - map.game_time + map.clock_time);
      return kind ? {kind, stamp: Math.round(game_time), clockSec} : [];
    }),
    ...lineupOf(
      post,
      player.team_name,
      events.flatMap(({type, value = 0}) =>
        type === 'CHAT_MESSAGE_HERO_BANNED' && value > 0 ? value : [],
      ),
    ),
  };
  return FeedDigest.parse({game});
}

/** An Arcade game has rules of its own, so no advice fits it. Demo Hero is built as one, but plays by Dota's. */
function isArcade(customGame: string): boolean {
  return customGame !== '' && !customGame.endsWith('hero_demo');
}

/** A generic event holds its real type in a JSON string. */
function meaningOf({
  event_type,
  data = '',
}: z.infer<typeof GameEvent>): z.infer<typeof EventData> {
  try {
    return event_type === 'generic_event'
      ? EventData.parse(JSON.parse(data))
      : {type: event_type};
  } catch {
    return {type: event_type};
  }
}

function itemsOf({items, hero}: Post): string[] {
  return [
    ...Object.entries(items).flatMap(([slot, item]) =>
      item && /^(slot|stash|teleport)\d/.test(slot)
        ? item.name.slice('item_'.length)
        : [],
    ),
    // Once consumed, they take no slot.
    ...(hero?.aghanims_scepter ? ['ultimate_scepter'] : []),
    ...(hero?.aghanims_shard ? ['aghanims_shard'] : []),
  ];
}

function lineupOf(
  {draft, minimap, hero}: Post,
  side: Side,
  announcedBans: number[],
): Lineup {
  const [ours, theirs] =
    side === 'radiant' ? ['team2', 'team3'] : ['team3', 'team2'];
  const drafted = (team: string, field: RegExp): number[] =>
    Object.entries(draft[team] ?? {}).flatMap(([name, id]) =>
      id && field.test(name) ? id : [],
    );
  // Before the game every hero is a plain circle on the Radiant side, so only these two icons tell sides.
  const onMap = (image: string): number[] =>
    Object.values(minimap).flatMap(unit =>
      unit?.image === image ? (heroIdOfUnit(unit.unitname) ?? []) : [],
    );
  const others = (list: keyof Lineup, ...ids: number[][]): number[] =>
    [...new Set(ids.flat())]
      .filter(id => id !== hero?.id)
      .slice(0, LINEUP_LIMITS[list]);
  const [pick, ban] = [/^pick\d+_id$/, /^ban\d+_id$/];
  return {
    allies: others('allies', drafted(ours, pick), onMap('minimap_herocircle')),
    enemies: others(
      'enemies',
      drafted(theirs, pick),
      onMap('minimap_enemyicon'),
    ),
    bans: others(
      'bans',
      drafted(ours, ban),
      drafted(theirs, ban),
      announcedBans,
    ),
  };
}
