import {z} from 'zod';
import {Timestamp} from './common';
import {MatchId, Position, Result} from './game';
import {SocketHello} from './notifications';

export const LIVE_SOCKET_PATH = '/live/socket';
/** With no event for this long, a session shows as disconnected. */
export const LIVE_SILENCE_MS = 20_000;
/** With none for this long, its game is no longer shown as going on. */
export const LIVE_ABANDONED_MS = 30 * 60_000;
export const LINEUP_LIMITS = {allies: 4, enemies: 5, bans: 40} as const;

const HeroId = z.int().min(1).max(9999);
const ClockSec = z.int().min(-3600).max(86_400);
const Count = z.int().min(0).max(1_000_000);

/** As people type it: `123456`, `123 456` or `123-456`. */
export const PairCode = z
  .string()
  .max(40)
  .transform(text => text.normalize('NFKC').replace(/[\s\p{Pd}]/gu, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'expected the 6 digits on the phone'));

/** Body and reply of `POST /live/companion`. */
export const PairingClaim = z.object({code: PairCode});
export const PairingGrant = z.object({token: z.string()});

/** Hero IDs. The player's own hero is in none of them. */
export const Lineup = z.object({
  allies: z.array(HeroId).max(LINEUP_LIMITS.allies),
  enemies: z.array(HeroId).max(LINEUP_LIMITS.enemies),
  bans: z.array(HeroId).max(LINEUP_LIMITS.bans),
});
export type Lineup = z.infer<typeof Lineup>;

export const FeedEvent = z.object({
  kind: z.enum(['roshanKilled', 'aegisTaken', 'tormentorKilled']),
  /** The feed repeats an event for a while, always with this stamp. */
  stamp: z.int(),
  clockSec: ClockSec,
});
export type FeedEvent = z.infer<typeof FeedEvent>;

export const GameDigest = Lineup.extend({
  phase: z.enum(['draft', 'in_game', 'ended']),
  /** Null where there will be no match to import, as in hero demo mode. */
  matchId: MatchId.nullable(),
  simulated: z.boolean(),
  clockSec: ClockSec,
  paused: z.boolean(),
  result: Result.nullable(),
  heroId: HeroId.nullable(),
  alive: z.boolean(),
  healthPercent: z.int().min(0).max(100),
  deaths: Count,
  lastHits: Count,
  gold: Count,
  buybackCost: Count,
  /** Valve's names without `item_`. */
  items: z.array(z.string().regex(/^\w{1,60}$/)).max(40),
  events: z.array(FeedEvent).max(20),
});
export type GameDigest = z.infer<typeof GameDigest>;

/** Body of `POST /live/feed`: all that leaves the player's computer. No game means a menu, spectating or an Arcade game. */
export const FeedDigest = z.object({game: GameDigest.nullable()});
export type FeedDigest = z.infer<typeof FeedDigest>;

/** Body of `PUT /live/choices`: what the feed does not reveal, so the player taps it in. */
export const LiveChoices = Lineup.extend({
  position: Position.nullable(),
  turbo: z.boolean(),
});
export type LiveChoices = z.infer<typeof LiveChoices>;

export const LiveSession = z.object({
  id: z.uuid(),
  pairCode: z.string(),
  /** Null once a companion has used the code. */
  codeExpiresAt: Timestamp.nullable(),
  state: z.enum(['unpaired', 'waiting', 'draft', 'in_game', 'ended']),
  lastEventAt: Timestamp.nullable(),
});
export type LiveSession = z.infer<typeof LiveSession>;

/** Reply of `GET /live`. */
export const CurrentLiveSession = z.object({session: LiveSession.nullable()});

const HeroAdvice = z.object({heroId: HeroId, reason: z.string()});
export type HeroAdvice = z.infer<typeof HeroAdvice>;

export const LiveDraft = z.object({
  heroId: HeroId.nullable(),
  /** The chosen one, or else our guess. */
  position: Position,
  choices: LiveChoices,
  /** What the feed has shown. It goes before the player's taps. */
  seen: Lineup,
  /** Empty once the player has a hero. */
  suggestions: z.array(HeroAdvice),
  threats: z.array(HeroAdvice),
});
export type LiveDraft = z.infer<typeof LiveDraft>;

export const LiveTip = z.object({
  id: z.string(),
  clockSec: ClockSec,
  text: z.string(),
  onFocus: z.boolean(),
});
export type LiveTip = z.infer<typeof LiveTip>;

export const NextItem = z.object({
  key: z.string(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  /** Its price, less the parts that the player holds. */
  goldLeft: z.int(),
  reason: z.string(),
});
export type NextItem = z.infer<typeof NextItem>;

export const LiveTimer = z.object({
  kind: z.enum([
    'bounty',
    'water',
    'power',
    'wisdom',
    'lotus',
    'tormentor',
    'roshan',
    'aegis',
  ]),
  /** On the game clock, which stands still in a pause. */
  atSec: z.int(),
  /** Set where the moment is only known to lie between the two. */
  latestSec: z.int().nullable(),
  /** Valve publishes no figure for it, so it comes from players' timings. */
  approximate: z.boolean().optional(),
});
export type LiveTimer = z.infer<typeof LiveTimer>;

export const LiveEnd = z.object({
  matchId: MatchId.nullable(),
  result: Result.nullable(),
});
export type LiveEnd = z.infer<typeof LiveEnd>;

/** What changes every second. */
export const LivePulse = GameDigest.pick({
  clockSec: true,
  paused: true,
  gold: true,
});
export type LivePulse = z.infer<typeof LivePulse>;

/** Times are spans, so that a phone with a wrong clock still counts right. */
const LiveStanding = z.object({
  session: LiveSession,
  codeLeftMs: z.number().nullable(),
  silentMs: z.number().nullable(),
  pulse: LivePulse.nullable(),
  simulated: z.boolean(),
});
export type LiveStanding = z.infer<typeof LiveStanding>;

export const LiveHello = SocketHello.extend({code: PairCode});
export type LiveHello = z.infer<typeof LiveHello>;

/** On the socket, each also has `sessionId` and `at`. */
export const LiveEvent = z.discriminatedUnion('type', [
  /** Comes first, and at each change of state. It clears the screen: all that is current follows. */
  z.object({type: z.literal('state'), payload: LiveStanding}),
  z.object({type: z.literal('draft'), payload: LiveDraft}),
  z.object({type: z.literal('tip'), payload: LiveTip}),
  z.object({type: z.literal('items'), payload: z.array(NextItem)}),
  z.object({type: z.literal('timer'), payload: z.array(LiveTimer)}),
  z.object({type: z.literal('end'), payload: LiveEnd}),
  /** One for each post of the game's feed. */
  z.object({type: z.literal('heartbeat'), payload: LivePulse.nullable()}),
]);
export type LiveEvent = z.infer<typeof LiveEvent>;
