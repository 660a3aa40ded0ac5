import type {Recording} from '@gma/contract';
import {readPost, type Snapshot} from './readPost';
import {recordedDeathOf, type Frame} from './recordedDeath';
import {missingCount, sightAt} from './sight';

export const PATH_STEP_SEC = 15;
const KEPT_SEC = 20;
/** Posts come about a second apart, and the clock often skips one. Any longer is a gap. */
const LONGEST_STEP_SEC = 3;

/** Turns one game's posts, in order, into its recording. */
class Recorder {
  private last: Frame | null = null;
  /** The latest seconds of this life, without a gap. */
  private living: Frame[] = [];
  private followsGap = true;
  /** The first post without life. It is a revival unless the count of deaths rises. */
  private fall: Frame | null = null;
  private sampledSec = -Infinity;

  constructor(readonly recording: Recording) {}

  add(snapshot: Snapshot): void {
    const stepSec = snapshot.clockSec - (this.last?.clockSec ?? -Infinity);
    // The clock stands still in a pause, so the posts on either side of one join up.
    if (stepSec < 0 || (snapshot.isPaused && stepSec === 0)) {
      return;
    }
    const before = stepSec > LONGEST_STEP_SEC ? null : this.last;
    const {minimap: _, ...rest} = snapshot;
    const hasScored = before !== null && snapshot.teamKills > before.teamKills;
    const frame = {
      ...rest,
      sight: sightAt(snapshot, before?.sight ?? null, hasScored),
    };
    this.last = frame;
    if (!before) {
      this.startLife(true);
    } else if (frame.deaths > before.deaths) {
      if (this.living.length > 0) {
        this.recording.deaths.push(
          recordedDeathOf(this.living, this.fall ?? frame, this.followsGap),
        );
      }
      this.startLife(false);
      return;
    }
    if (frame.isAlive) {
      this.keep(frame);
      this.sample(frame);
    } else {
      this.fall ??= frame;
    }
  }

  private startLife(followsGap: boolean): void {
    this.living = [];
    this.fall = null;
    this.followsGap = followsGap;
  }

  private keep(frame: Frame): void {
    if (this.fall) {
      this.startLife(false);
    }
    const twin = this.living.find(({clockSec}) => clockSec === frame.clockSec);
    const recent = this.living.filter(
      ({clockSec}) => clockSec > frame.clockSec - KEPT_SEC,
    );
    this.followsGap &&= recent.length === this.living.length;
    this.living = [
      ...recent.filter(each => each !== twin),
      // A disable in either post of one second counts for the whole of it.
      {...frame, states: [...frame.states, ...(twin?.states ?? [])]},
    ];
  }

  private sample(frame: Frame): void {
    const {clockSec, sight} = frame;
    if (clockSec >= 0 && clockSec >= this.sampledSec + PATH_STEP_SEC) {
      this.sampledSec = clockSec;
      this.recording.path.push([
        clockSec,
        frame.x,
        frame.y,
        frame.gold,
        frame.buybackCost,
        (frame.canTeleport ? 't' : '') +
          (frame.hasFinishedInventory ? 'f' : ''),
        sight?.ally ?? null,
        sight && missingCount(sight, clockSec),
      ]);
    }
  }
}

/** Records each game that a stream of posts shows. */
export class Recorders {
  private readonly byGame = new Map<string, Recorder>();

  /** Goes on from what was recorded before a restart. */
  constructor(earlier: Recording[] = []) {
    for (const recording of earlier) {
      this.byGame.set(gameOf(recording), new Recorder(recording));
    }
  }

  get recordings(): Recording[] {
    return [...this.byGame.values()].map(({recording}) => recording);
  }

  /** Returns the recording that the post went into, and whether its game is over. Null for a menu, a draft or a spectated game. */
  add(post: unknown): {recording: Recording; isOver: boolean} | null {
    const snapshot = readPost(post);
    if (!snapshot) {
      return null;
    }
    const {matchId, heroId, isOver} = snapshot;
    const recorder =
      this.byGame.get(gameOf(snapshot)) ??
      new Recorder({matchId, heroId, deaths: [], path: []});
    this.byGame.set(gameOf(snapshot), recorder);
    recorder.add(snapshot);
    return {recording: recorder.recording, isOver};
  }
}

export function recordingsOf(posts: Iterable<unknown>): Recording[] {
  const recorders = new Recorders();
  for (const post of posts) {
    recorders.add(post);
  }
  return recorders.recordings;
}

function gameOf({
  matchId,
  heroId,
}: Pick<Recording, 'matchId' | 'heroId'>): string {
  return `${matchId} ${heroId}`;
}
