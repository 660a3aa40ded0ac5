import {statSync} from 'node:fs';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Match} from '@gma/analysis';
import {listMatchFiles, MatchFileError, readMatchFile} from '@gma/match-files';
import type {Log} from '../log';
import {UpstreamError} from '../upstream';

const LONGEST_BLOCK_MS = 10;

/** The little that is kept in memory of each file. */
export interface IndexedMatch {
  path: string;
  matchId: number;
  startedAt: number;
  endedAt: number;
  hasTimeline: boolean;
  players: {accountId: number; name: string | null; bracket: number | null}[];
}

/** Knows which matches a folder holds. Each file is read once, and again when it changes. */
export class FolderIndex {
  byId = new Map<number, IndexedMatch>();
  /** Newest first. */
  byAccount = new Map<number, IndexedMatch[]>();

  private files = new Map<
    string,
    {version: string; match: IndexedMatch | null}
  >();
  private lastScan: Promise<unknown> = Promise.resolve();
  private nextScan: Promise<void> | null = null;

  constructor(
    private readonly folder: string,
    private readonly log: Log,
    private readonly closing: AbortSignal,
  ) {}

  /** Resolves after a scan that began after the call. Callers who wait together share one. */
  refresh(): Promise<void> {
    if (!this.nextScan) {
      this.nextScan = this.lastScan.then(() => {
        this.nextScan = null;
        return this.scan();
      });
      this.lastScan = this.nextScan.catch(() => {});
    }
    return this.nextScan;
  }

  read(path: string): Match | null {
    try {
      return readMatchFile(path);
    } catch (error) {
      if (!(error instanceof MatchFileError)) {
        throw error;
      }
      this.log.warn(`Skipped ${error.message}`);
      return null;
    }
  }

  private async scan(): Promise<void> {
    const files: typeof this.files = new Map();
    let changed = false;
    let pauseAt = performance.now() + LONGEST_BLOCK_MS;
    for (const path of this.listFiles()) {
      const version = versionOf(path);
      let file = this.files.get(path);
      if (file?.version !== version) {
        const match = this.read(path);
        file = {version, match: match && indexed(path, match)};
        changed = true;
      }
      files.set(path, file);
      if (performance.now() > pauseAt) {
        await nextTurn(undefined, {signal: this.closing});
        pauseAt = performance.now() + LONGEST_BLOCK_MS;
      }
    }
    changed ||= files.size !== this.files.size;
    this.files = files;
    if (changed) {
      this.regroup();
    }
  }

  private listFiles(): string[] {
    try {
      return listMatchFiles(this.folder);
    } catch (error) {
      throw new UpstreamError(
        `The match folder cannot be read (${String(error)})`,
      );
    }
  }

  private regroup(): void {
    this.byId = new Map();
    for (const {match} of this.files.values()) {
      // Of two files for one match, the parsed one wins.
      if (match && !this.byId.get(match.matchId)?.hasTimeline) {
        this.byId.set(match.matchId, match);
      }
    }
    this.byAccount = new Map();
    for (const match of [...this.byId.values()].sort(
      (a, b) => b.startedAt - a.startedAt || b.matchId - a.matchId,
    )) {
      for (const {accountId} of match.players) {
        const games = this.byAccount.get(accountId) ?? [];
        games.push(match);
        this.byAccount.set(accountId, games);
      }
    }
  }
}

function versionOf(path: string): string {
  try {
    const {size, mtimeMs, ctimeMs} = statSync(path);
    return `${size}/${mtimeMs}/${ctimeMs}`;
  } catch {
    return 'unreadable';
  }
}

function indexed(path: string, match: Match): IndexedMatch {
  return {
    path,
    matchId: match.id,
    startedAt: match.startedAt,
    endedAt: match.startedAt + match.durationSec,
    hasTimeline: match.timeline !== null,
    players: match.players.flatMap(({accountId, name, bracket}) =>
      accountId === null ? [] : [{accountId, name, bracket}],
    ),
  };
}
