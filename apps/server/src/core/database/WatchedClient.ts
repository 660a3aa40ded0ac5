import type {Socket} from 'node:net';
import pg from 'pg';
import {DatabaseOutage, noteSocketError} from './isOutage';

const CONNECT_TIMEOUT_MS = 3000;

/** A connection to PostgreSQL that can tell how long it has waited in silence. */
export class WatchedClient extends pg.Client {
  /** Its process in PostgreSQL and that one's start time, since process IDs are used again. */
  backend: string | undefined;
  isIdleInPool = false;
  private isWaiting = false;
  private bytesMoved = 0;
  private silentChecks = 0;

  constructor(config?: pg.ClientConfig) {
    super({
      ...config,
      keepAlive: true,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    this.connection.on('error', noteSocketError);
    this.on('drain', () => (this.isWaiting = false));
    // Queries get the error too. Without a listener, it would end this process.
    this.on('error', () => {});
    const query = this.query.bind(this) as (...args: unknown[]) => never;
    this.query = (...args: unknown[]) => {
      this.isWaiting = true;
      return query(...args);
    };
  }

  /** Counts the calls in a row at which it was waiting, and no byte had moved since the last. */
  checkSilence(): number {
    const socket = this.connection.stream as Socket;
    const bytesMoved =
      socket.bytesRead + socket.bytesWritten - socket.writableLength;
    const isSilent = this.isWaiting && bytesMoved === this.bytesMoved;
    this.bytesMoved = bytesMoved;
    this.silentChecks = isSilent ? this.silentChecks + 1 : 0;
    return this.silentChecks;
  }

  /** Fails its queries at once. */
  drop(): void {
    this.connection.stream.destroy(
      new DatabaseOutage('The database does not answer'),
    );
  }

  /** Does not wait for PostgreSQL to close its side, which a silent one never does. */
  override end(): Promise<void>;
  override end(callback: (error: Error) => void): void;
  override end(callback?: (error: Error) => void): Promise<void> | void {
    const {stream} = this.connection;
    stream.once('finish', () => stream.destroy());
    return callback ? super.end(callback) : super.end();
  }
}
