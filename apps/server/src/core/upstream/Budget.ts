import PQueue from 'p-queue';
import {MINUTE_MS} from '../clock';
import {CallDeferredError} from './errors';
import {callsSpent, exhaust, spend, type Charge} from './spend';
import type {Limit, UpstreamContext} from './types';

/** A short window is waited out. A day is not. */
const LONGEST_WAIT_MS = MINUTE_MS;

/** One upstream's limiter, shared through the ledger by every worker of every process. */
export class Budget {
  /** Calls of one kind go in order, and only the first of them asks the ledger. */
  private readonly lines = new Map<string, PQueue>();

  constructor(
    private readonly ctx: UpstreamContext,
    private readonly upstream: string,
  ) {}

  async take(charge: Charge): Promise<void> {
    const kind = [charge.urgency, ...charge.limits.map(each => each.name)];
    const line = this.lines.get(kind.join()) ?? new PQueue({concurrency: 1});
    this.lines.set(kind.join(), line);
    await line.add(() => this.waitForRoom(charge));
  }

  async exhaust(limit: Limit): Promise<void> {
    await this.ctx.ledger(this.upstream, spending => ({
      spending: exhaust(spending, limit, this.ctx.clock.now().getTime()),
    }));
  }

  /** The share of each limit that is spent in its current window. */
  async used(
    limits: readonly Limit[],
  ): Promise<{window: string; share: number}[]> {
    const now = this.ctx.clock.now().getTime();
    const {spending} = await this.ctx.ledger(this.upstream, current => ({
      spending: current,
    }));
    return limits.map(limit => ({
      window: limit.name,
      share: callsSpent(spending, limit, now) / limit.calls,
    }));
  }

  private async waitForRoom(charge: Charge): Promise<void> {
    const {ledger, clock, closing, pause} = this.ctx;
    for (;;) {
      closing.throwIfAborted();
      const {waitMs} = await ledger(this.upstream, spending =>
        spend(spending, charge, clock.now().getTime()),
      );
      if (waitMs === 0) {
        return;
      }
      if (waitMs > LONGEST_WAIT_MS) {
        throw new CallDeferredError(
          `${this.upstream}: today's budget has no room for a ${charge.urgency} call yet`,
        );
      }
      await pause(waitMs);
    }
  }
}
