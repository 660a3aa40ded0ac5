import PQueue from 'p-queue';
import {MINUTE_MS} from '../clock';
import {CallDeferredError, ShareSpentError} from './errors';
import {playerShareOf} from './playerShare';
import {callsSpent, exhaust, spend, type Charge} from './spend';
import type {Limit, UpstreamContext} from './types';

/** A short window is waited out. A day is not. */
const LONGEST_WAIT_MS = MINUTE_MS;

/** One upstream's rate limiter. Every worker of every process shares its counts. */
export class Budget {
  /** Calls of one kind go in order, and only the first of them reads the counts. */
  private readonly queues = new Map<string, PQueue>();

  constructor(
    private readonly ctx: UpstreamContext,
    private readonly upstream: string,
  ) {}

  /** Waits until the call may be made, and counts it. Throws a `CallDeferredError` if that is not soon. */
  async take(charge: Charge): Promise<void> {
    const kind = [
      charge.urgency,
      // So the match stream never queues behind players' imports.
      charge.accountId === undefined,
      ...charge.limits.map(each => each.name),
    ].join();
    const queue = this.queues.get(kind) ?? new PQueue({concurrency: 1});
    this.queues.set(kind, queue);
    await queue.add(async () => {
      await this.usePlayerShare(charge, 'check');
      await this.waitForRoom(charge);
      await this.usePlayerShare(charge, 'count');
    });
  }

  async exhaust(limit: Limit, backOffMs: number): Promise<void> {
    const now = this.ctx.clock.now().getTime();
    await this.ctx.updateSpending(this.upstream, spending => ({
      spending: exhaust(spending, limit, now, backOffMs),
    }));
  }

  /** The share of each limit that is spent in its current window. */
  async used(
    limits: readonly Limit[],
  ): Promise<{window: string; share: number}[]> {
    const now = this.ctx.clock.now().getTime();
    const {spending} = await this.ctx.updateSpending(
      this.upstream,
      current => ({
        spending: current,
      }),
    );
    return limits.map(limit => ({
      window: limit.name,
      share: callsSpent(spending, limit, now) / limit.calls,
    }));
  }

  private async usePlayerShare(
    charge: Charge,
    step: 'check' | 'count',
  ): Promise<void> {
    const share = playerShareOf(this.upstream, charge);
    if (!share) {
      return;
    }
    const {waitMs} = await this.ctx.updateSpending(share.budget, spending => {
      const outcome = spend(
        spending,
        // The share is already that of one urgency, so all of it is open.
        {limits: [share.limit], cost: charge.cost, urgency: 'waiting'},
        this.ctx.clock.now().getTime(),
      );
      return {
        ...outcome,
        spending: step === 'count' ? outcome.spending : undefined,
      };
    });
    if (waitMs > 0) {
      throw new ShareSpentError(
        `${this.upstream}: a player has spent their share of today's budget`,
      );
    }
  }

  private async waitForRoom(charge: Charge): Promise<void> {
    const {updateSpending, clock, closing, pause} = this.ctx;
    for (;;) {
      closing.throwIfAborted();
      const {waitMs} = await updateSpending(this.upstream, spending =>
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
