import type {Context, Subscription} from './context';
import type {Tx} from './database';

/**
 * Something that happens in one feature and matters to others. Subscribers run in the
 * transaction of the cause, so both are stored or neither is. Slow work belongs in a job.
 */
export class Hook<Event> {
  subscribe(
    run: (ctx: Context, tx: Tx, event: Event) => Promise<void>,
  ): Subscription {
    return {hook: this, run};
  }

  async run(ctx: Context, tx: Tx, event: Event): Promise<void> {
    for (const subscription of ctx.hooks) {
      if (subscription.hook === this) {
        await subscription.run(ctx, tx, event);
      }
    }
  }
}
