import {EventEmitter, once} from 'node:events';
import {existsSync, readFileSync} from 'node:fs';
import {bytesOf, Recorders, withinLimits} from '@gma/analysis';
import {
  Recording,
  RECORDING_LIMIT_BYTES,
  RECORDING_LIMITS,
} from '@gma/contract';
import {writeFile} from 'atomically';
import {z} from 'zod';
import {BackendError} from './backend';

const KEPT_GAMES = 20;
const RETRY_MS = 5000;
/** With no post for this long, Dota 2 has been closed. */
const SILENCE_MS = 30_000;
/** The backend has read the recording, and will never take it. */
const REFUSALS = [400, 413];

const Stored = z.object({
  /** What has not been sent yet. */
  recordings: z.array(
    Recording.extend({
      deaths: z.array(Recording.shape.deaths.element),
      path: z.array(Recording.shape.path.element),
    }),
  ),
  /** By match ID. */
  sentBytes: z.record(z.string(), z.number()),
});
type Stored = z.infer<typeof Stored>;

/** Records each game, and keeps it on disk until the backend has it. A game is sent once it is over or left, so Live never waits for it. */
export class RecordingStore {
  private recorders: Recorders;
  private sentBytes: Stored['sentBytes'];
  private playing: {recording: Recording; heardAt: number} | null = null;
  private savedEntries = 0;
  private readonly changes = new EventEmitter();

  constructor(
    private readonly path: string,
    private readonly say: (line: string) => void,
  ) {
    const {recordings, sentBytes} = this.read();
    this.recorders = new Recorders(recordings);
    this.sentBytes = sentBytes;
  }

  add(post: unknown): void {
    const added = this.recorders.add(post);
    const before = this.playing?.recording;
    this.playing =
      added && !added.isOver
        ? {recording: added.recording, heardAt: Date.now()}
        : null;
    if (added && entriesIn(added.recording) !== this.savedEntries) {
      this.savedEntries = entriesIn(added.recording);
      void this.save();
    }
    if (before !== this.playing?.recording) {
      this.changes.emit('game');
    }
  }

  /** For when a pairing ends: what one user recorded must not reach the next, nor outlive their account. */
  async discard(): Promise<void> {
    this.recorders = new Recorders();
    this.sentBytes = {};
    this.playing = null;
    await this.save();
  }

  async sendUntil(
    signal: AbortSignal,
    send: (recording: Recording) => Promise<void>,
  ): Promise<void> {
    while (!signal.aborted) {
      const playing =
        this.playing && Date.now() - this.playing.heardAt < SILENCE_MS
          ? this.playing.recording
          : null;
      const due = this.recorders.recordings.find(
        recording => recording !== playing && entriesIn(recording) > 0,
      );
      if (!due || !(await this.trySending(due, send))) {
        const retry = setTimeout(() => this.changes.emit('game'), RETRY_MS);
        await once(this.changes, 'game', {signal}).catch(() => {});
        clearTimeout(retry);
      }
    }
  }

  /** False while the backend is away. */
  private async trySending(
    recording: Recording,
    send: (recording: Recording) => Promise<void>,
  ): Promise<boolean> {
    const {matchId, deaths, path} = recording;
    const [deathCount, sampleCount] = [deaths.length, path.length];
    const sent = this.sentBytes[matchId] ?? 0;
    const part = withinLimits(recording, {
      ...RECORDING_LIMITS,
      bytes: RECORDING_LIMIT_BYTES - sent,
    });
    try {
      if (part) {
        await send(part);
        this.sentBytes[matchId] = sent + bytesOf(part);
        this.say(`Sent the recording of match ${matchId}.`);
      }
    } catch (error) {
      if (!(error instanceof BackendError)) {
        throw error;
      }
      if (!REFUSALS.includes(error.status)) {
        return false;
      }
      this.say(
        `The recording of match ${matchId} was refused: ${error.message}`,
      );
    }
    // A player who has rejoined the game may have added more meanwhile.
    deaths.splice(0, deathCount);
    path.splice(0, sampleCount);
    await this.save();
    return true;
  }

  private async save(): Promise<void> {
    const stored: Stored = {
      recordings: this.recorders.recordings
        .filter(recording => entriesIn(recording) > 0)
        .slice(-KEPT_GAMES),
      sentBytes: Object.fromEntries(
        Object.entries(this.sentBytes).slice(-KEPT_GAMES),
      ),
    };
    await writeFile(this.path, JSON.stringify(stored), {mode: 0o600}).catch(
      (error: Error) =>
        this.say(`The recording could not be saved: ${error.message}`),
    );
  }

  private read(): Stored {
    try {
      if (existsSync(this.path)) {
        return Stored.parse(JSON.parse(readFileSync(this.path, 'utf8')));
      }
    } catch {
      this.say(`${this.path} is damaged, so its recordings cannot be sent.`);
    }
    return {recordings: [], sentBytes: {}};
  }
}

function entriesIn({deaths, path}: Recording): number {
  return deaths.length + path.length;
}
