import fc from 'fast-check';
import {HEROES, sideOf, SLOTS} from '../..';
import {positionsOf} from '../../position';
import {FITTED_BENCHMARKS, impsOf, peerContextsOf, peerComparisonsOf} from '..';

export const SEEDED = {seed: 7, numRuns: 200};

export const heroId = key => HEROES.find(hero => hero.key === key).id;

const HERO_KEYS = `juggernaut puck axe rubick crystal_maiden
  ursa invoker beastmaster bane warlock`.split(/\s+/);
const GPM = [600, 540, 460, 340, 300];
const LAST_HITS = [330, 260, 210, 80, 50];

/** An even 40-minute Legend game without a timeline, each team in position order. */
export function plainMatch() {
  return {
    id: 1,
    startedAt: Date.UTC(2026, 3) / 1000,
    durationSec: 2400,
    queue: 'ranked',
    gameMode: 22,
    winner: 'dire',
    timeline: null,
    players: HERO_KEYS.map((key, player) => ({
      slot: SLOTS[player],
      side: sideOf(player),
      accountId: null,
      name: null,
      bracket: 5,
      heroId: heroId(key),
      abandoned: false,
      level: 22,
      kills: 9 - (player % 5) * 1,
      deaths: 5 + (player % 5),
      assists: 12 + (player % 5),
      lastHits: LAST_HITS[player % 5],
      denies: 8,
      gpm: GPM[player % 5],
      xpm: GPM[player % 5] + 170,
      netWorth: GPM[player % 5] * 36,
      heroDamage: GPM[player % 5] * 45,
      towerDamage: LAST_HITS[player % 5] * 12,
      healing: 0,
      items: [1],
      skills: [],
    })),
  };
}

/** Gives a match a timeline in which each player's totals grow evenly and nothing else happens. */
export function withTimeline(match) {
  const sampleTimes = Array.from(
    {length: Math.floor(match.durationSec / 60) + 1},
    (_, minute) => minute * 60,
  );
  const grown = total =>
    sampleTimes.map(time => Math.round((total * time) / match.durationSec));
  const lanes =
    'bottom middle top top bottom top middle bottom bottom top'.split(' ');
  const minutes = match.durationSec / 60;
  return {
    ...match,
    timeline: {
      sampleTimes,
      dataKinds: ['kills', 'purchases', 'wardTimes', 'fights'],
      cutOffAtSec: null,
      deaths: [],
      buybacks: [],
      buildings: [],
      roshanKills: [],
      tormentorKills: [],
      aegises: [],
      fights: [],
      players: match.players.map((line, player) => ({
        gold: grown(line.gpm * minutes),
        netWorth: null,
        xp: grown(line.xpm * minutes),
        lastHits: grown(line.lastHits),
        denies: grown(line.denies),
        lane: lanes[player],
        purchases: [{timeSec: -80, item: 'tango'}],
        observerTimes: [],
        sentryTimes: [],
        runeTimes: [],
        observersKilled: 0,
        campsStacked: 0,
        stunSec: 0,
        leftAtSec: null,
      })),
    },
  };
}

const anyLine = fc.record({
  heroId: fc.oneof(
    fc.constantFrom(...HEROES.map(hero => hero.id)),
    fc.constantFrom(0, 999),
  ),
  bracket: fc.option(fc.integer({min: 1, max: 8})),
  abandoned: fc.integer({min: 0, max: 30}).map(roll => roll === 15),
  kills: fc.nat(40),
  deaths: fc.nat(30),
  assists: fc.nat(50),
  lastHits: fc.nat(900),
  gpm: fc.nat(2500),
  xpm: fc.nat(3000),
  heroDamage: fc.option(fc.nat(120_000)),
  towerDamage: fc.option(fc.nat(30_000)),
  healing: fc.option(fc.nat(30_000)),
  items: fc.array(fc.nat(300), {maxLength: 9}),
  skills: fc.array(fc.integer({min: 5001, max: 5012}), {maxLength: 25}),
});

export const anyMatch = fc
  .record({
    lines: fc.array(anyLine, {minLength: 10, maxLength: 10}),
    durationSec: fc.integer({min: 30, max: 8000}),
    queue: fc.constantFrom('ranked', 'turbo'),
    parsed: fc.boolean(),
  })
  .map(({lines, parsed, ...rest}) => {
    const match = {...plainMatch(), ...rest};
    match.players.forEach((line, player) => Object.assign(line, lines[player]));
    return parsed ? withTimeline(match) : match;
  });

export const IN_ORDER = [1, 2, 3, 4, 5, 1, 2, 3, 4, 5];

export function studied(
  match,
  positions = positionsOf(match),
  benchmarks = FITTED_BENCHMARKS,
) {
  const contexts = peerContextsOf(match, positions);
  const comparisons = peerComparisonsOf(match, contexts, benchmarks);
  return {
    match,
    contexts,
    benchmarks,
    comparisons,
    imps: impsOf(match, contexts, comparisons),
  };
}
