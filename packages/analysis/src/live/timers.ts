import type {FeedEvent, GameDigest, LiveTimer} from '@gma/contract';

interface Schedule {
  kind: LiveTimer['kind'];
  firstSec: number;
  everySec: number;
  lastSec?: number;
}

// The figures are those of patch 7.42.
const SCHEDULES: Schedule[] = [
  {kind: 'bounty', firstSec: 0, everySec: 240},
  {kind: 'water', firstSec: 120, everySec: 120, lastSec: 240},
  {kind: 'power', firstSec: 360, everySec: 120},
  {kind: 'wisdom', firstSec: 420, everySec: 420},
  {kind: 'lotus', firstSec: 180, everySec: 180},
];
const ROSHAN = {baseSec: 480, cutSec: 60, floorSec: 300, spreadSec: 180};
/** As players timed it in patch 7.38. */
const TURBO_ROSHAN = {earliestSec: 240, latestSec: 330};
const BY_MODE = {
  normal: {aegisSec: 300, tormentorFirstSec: 900, tormentorBackSec: 600},
  turbo: {aegisSec: 240, tormentorFirstSec: 450, tormentorBackSec: 300},
};

/** A timer stays this long past its moment, so that the player sees it arrive. */
const LINGER_SEC = 5;

/** The soonest first. */
export function timersOf(
  {clockSec, events}: Pick<GameDigest, 'clockSec' | 'events'>,
  turbo: boolean,
): LiveTimer[] {
  const mode = BY_MODE[turbo ? 'turbo' : 'normal'];
  const since = clockSec - LINGER_SEC;
  const timesOf = (kind: FeedEvent['kind']): number[] =>
    events.filter(event => event.kind === kind).map(event => event.clockSec);
  const tormentorKills = timesOf('tormentorKilled');

  return [
    ...SCHEDULES.flatMap(({kind, firstSec, everySec, lastSec = Infinity}) => {
      const passed = Math.max(0, Math.ceil((since - firstSec) / everySec));
      const atSec = firstSec + passed * everySec;
      return atSec <= lastSec ? [exactly(kind, atSec)] : [];
    }),
    exactly(
      'tormentor',
      tormentorKills.length > 0
        ? Math.max(...tormentorKills) + mode.tormentorBackSec
        : mode.tormentorFirstSec,
    ),
    // The feed does not say when an Aegis is used, so this is when it is gone at the latest.
    ...timesOf('aegisTaken').map(sec => exactly('aegis', sec + mode.aegisSec)),
    ...roshanWindow(timesOf('roshanKilled'), turbo),
  ]
    .filter(({atSec, latestSec}) => (latestSec ?? atSec) >= since)
    .sort((a, b) => a.atSec - b.atSec);
}

function exactly(kind: LiveTimer['kind'], atSec: number): LiveTimer {
  return {kind, atSec, latestSec: null};
}

/** The patch notes leave open whether the first kill already shortens the wait, so the window covers both readings. */
function roshanWindow(kills: number[], turbo: boolean): LiveTimer[] {
  if (kills.length === 0) {
    return [];
  }
  const killedAt = Math.max(...kills);
  if (turbo) {
    return [
      {
        kind: 'roshan',
        atSec: killedAt + TURBO_ROSHAN.earliestSec,
        latestSec: killedAt + TURBO_ROSHAN.latestSec,
        approximate: true,
      },
    ];
  }
  const baseAfter = (cuts: number): number =>
    killedAt + Math.max(ROSHAN.floorSec, ROSHAN.baseSec - cuts * ROSHAN.cutSec);
  return [
    {
      kind: 'roshan',
      atSec: baseAfter(kills.length),
      latestSec: baseAfter(kills.length - 1) + ROSHAN.spreadSec,
    },
  ];
}
