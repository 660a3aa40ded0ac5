import fc from 'fast-check';
import {byTime} from '../../match/samples';
import type {Match, Timeline} from '../../match/types';
import {HEROES} from '../../game/heroes';

export const LENGTH_SEC = 3600;
const TIMES = Array.from(
  {length: LENGTH_SEC / 60 + 1},
  (_, minute) => minute * 60,
);
const ITEMS = [
  'tango',
  'boots',
  'blink',
  'black_king_bar',
  'rapier',
  'not_an_item',
];

export type Game = {match: Match; timeline: Timeline};

/** Gold and XP grow at a steady rate for each player. Only what the model may read is filled in. */
export function gameOf({
  heroIds = Array(10).fill(0),
  queue = 'ranked',
  rates = [1.4, 1.2, 1, 0.7, 0.6, 1.4, 1.2, 1, 0.7, 0.6],
  purchases = [],
  ...events
} = {}): Game {
  const totals = (perMinute, rate) =>
    TIMES.map((_, minute) => Math.round(minute * perMinute * rate));
  const timeline = {
    sampleTimes: TIMES,
    dataKinds: ['kills', 'purchases', 'wardTimes', 'fights'],
    cutOffAtSec: null,
    players: rates.map((rate, player) => ({
      gold: totals(450, rate),
      xp: totals(550, rate),
      lastHits: totals(5, rate),
      denies: totals(0.5, rate),
      observerTimes: [],
      purchases: purchases.filter(purchase => purchase.player === player),
    })),
    deaths: [],
    buybacks: [],
    buildings: [],
    roshanKills: [],
    tormentorKills: [],
    aegises: [],
    ...events,
  };
  return {
    match: {queue, players: heroIds.map(heroId => ({heroId})), timeline},
    timeline,
  };
}

export function deathOf(timeSec, player, possibleRevival = null) {
  return {timeSec, player, killer: (player + 5) % 10, possibleRevival};
}

export const anySecond = fc.integer({min: -90, max: LENGTH_SEC + 200});
export const anyPlayer = fc.integer({min: 0, max: 9});
const side = fc.constantFrom('radiant', 'dire');
const ten = entry => fc.array(entry, {minLength: 10, maxLength: 10});
const log = (fields, maxLength) =>
  fc
    .array(fc.record({timeSec: anySecond, ...fields}), {maxLength, size: 'max'})
    .map(events => events.sort(byTime));

export const anyGame = fc
  .record({
    heroIds: ten(fc.constantFrom(0, 9999, ...HEROES.map(hero => hero.id))),
    queue: fc.constantFrom('ranked', 'turbo'),
    rates: ten(fc.integer({min: 50, max: 150}).map(rate => rate / 100)),
    purchases: log({player: anyPlayer, item: fc.constantFrom(...ITEMS)}, 30),
    deaths: log(
      {
        player: anyPlayer,
        possibleRevival: fc.constantFrom(null, null, 'aegis', 'reincarnation'),
      },
      120,
    ).map(deaths =>
      deaths.map(death =>
        deathOf(death.timeSec, death.player, death.possibleRevival),
      ),
    ),
    buybacks: log({player: anyPlayer}, 20),
    aegises: log({player: anyPlayer}, 5),
    roshanKills: log({side}, 4),
    tormentorKills: log({side}, 3),
    buildings: log(
      {
        owner: side,
        kind: fc.constantFrom(
          'tower',
          'meleeBarracks',
          'rangedBarracks',
          'ancient',
        ),
        tier: fc.constantFrom(null, 1, 2, 3, 4),
      },
      25,
    ),
  })
  .map(gameOf);

export function changed(
  {match, timeline}: Game,
  changes: Partial<Timeline>,
): Game {
  return {match, timeline: {...timeline, ...changes}};
}

/** The same game with the teams' sides exchanged. */
export function mirrored({match, timeline}: Game): Game {
  const swap = list => [...list.slice(5), ...list.slice(0, 5)];
  const opposite = player => (player == null ? null : (player + 5) % 10);
  const other = name => (name === 'radiant' ? 'dire' : 'radiant');
  const moved = events =>
    events.map(event => ({
      ...event,
      player: opposite(event.player),
      killer: opposite(event.killer),
    }));
  const turned = events =>
    events.map(event => ({
      ...event,
      side: other(event.side),
      owner: other(event.owner),
    }));
  return changed(
    {match: {...match, players: swap(match.players)}, timeline},
    {
      players: swap(timeline.players),
      deaths: moved(timeline.deaths),
      buybacks: moved(timeline.buybacks),
      aegises: moved(timeline.aegises),
      buildings: turned(timeline.buildings),
      roshanKills: turned(timeline.roshanKills),
      tormentorKills: turned(timeline.tormentorKills),
    },
  );
}

/** What was known at one second, with the other winner and no scoreboard. */
export function cutAt({match, timeline}: Game, cutSec: number): Game {
  const past = events => events.filter(event => event.timeSec <= cutSec);
  const sampled = totals =>
    totals.filter((_, sample) => timeline.sampleTimes[sample] <= cutSec);
  return changed(
    {
      match: {
        queue: match.queue,
        startedAt: match.startedAt,
        durationSec: cutSec,
        winner: match.winner === 'dire' ? 'radiant' : 'dire',
        players: match.players.map(({heroId}) => ({heroId})),
      },
      timeline,
    },
    {
      sampleTimes: sampled(timeline.sampleTimes),
      players: timeline.players.map(player => ({
        gold: sampled(player.gold),
        xp: sampled(player.xp),
        lastHits: sampled(player.lastHits),
        denies: sampled(player.denies),
        observerTimes: player.observerTimes.filter(time => time <= cutSec),
        purchases: past(player.purchases),
      })),
      deaths: past(timeline.deaths),
      buybacks: past(timeline.buybacks),
      aegises: past(timeline.aegises),
      buildings: past(timeline.buildings),
      roshanKills: past(timeline.roshanKills),
      tormentorKills: past(timeline.tormentorKills),
      fights: [],
    },
  );
}

/** One player gains gold or XP at one second, and keeps it. */
export function enriched(game: Game, total, player, fromSec, amount): Game {
  const {players, sampleTimes} = game.timeline;
  return changed(game, {
    players: players.with(player, {
      ...players[player],
      [total]: players[player][total].map(
        (value, sample) =>
          value + (sampleTimes[sample] >= fromSec ? amount : 0),
      ),
    }),
  });
}
