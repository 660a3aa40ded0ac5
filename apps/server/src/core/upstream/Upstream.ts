import {parseJson, TooManyValuesError} from '@gma/match-files';
import type {z} from 'zod';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../clock';
import {Budget} from './Budget';
import {
  CallDeferredError,
  nullIfMissing,
  ReplyTooLargeError,
  UpstreamError,
} from './errors';
import {isTransient, send, withRetries} from './send';
import {LONGEST_BACK_OFF_MS} from './spend';
import type {Limit, UpstreamContext, Urgency} from './types';

/** After so many failures in a row, background calls rest, so that an outage does not use up the day. */
const FAILURES_OF_AN_OUTAGE = 25;
const REST_MS = MINUTE_MS;
/** After a 429. It doubles with each one in a row. */
const FIRST_BACK_OFF_MS = 5 * SECOND_MS;
const MAX_LONG_LIST_BYTES = 16 * 1024 * 1024;

type Query = Record<string, string | number | undefined>;

interface UpstreamSettings {
  name: string;
  url: string;
  limits: readonly Limit[];
  /** Sent with every call. */
  query?: Query;
  headers?: Record<string, string>;
}

interface Call<Schema> {
  query?: Query;
  schema: Schema;
  urgency: Urgency;
  /** How many calls the upstream counts it as. */
  cost?: number;
  /** A limit of this path alone. */
  limit?: Limit;
  /** The player whose share of the day it draws on. */
  accountId?: number;
  /** Allows a reply of megabytes, such as every pro player. */
  isLongList?: boolean;
}

/** A JSON service with a budget. Never call it inside a transaction. */
export class Upstream {
  private readonly budget: Budget;
  private failuresInARow = 0;
  private failedAt = 0;
  /** Replies of 429 in a row, by the name of the limit. */
  private readonly refusals = new Map<string, number>();

  constructor(
    private readonly ctx: UpstreamContext,
    private readonly settings: UpstreamSettings,
  ) {
    this.budget = new Budget(ctx, settings.name);
  }

  get callsPerDay(): number {
    return Math.min(
      ...this.settings.limits.map(
        each => (each.calls * DAY_MS) / each.windowMs,
      ),
    );
  }

  budgetUsed(): ReturnType<Budget['used']> {
    return this.budget.used(this.settings.limits);
  }

  /** The validated reply. A transient failure is retried; then it throws an `UpstreamError`. */
  get<Schema extends z.ZodType>(
    path: string,
    call: Call<Schema>,
  ): Promise<z.output<Schema>> {
    return withRetries(this.ctx, call.urgency, () =>
      this.attempt('GET', path, call),
    );
  }

  /** Like `get`, but null for a 404. */
  find<Schema extends z.ZodType>(
    path: string,
    call: Call<Schema>,
  ): Promise<z.output<Schema> | null> {
    return this.get(path, call).catch(nullIfMissing);
  }

  /** Only for requests that are safe to repeat. */
  post<Schema extends z.ZodType>(
    path: string,
    call: Call<Schema>,
  ): Promise<z.output<Schema>> {
    return withRetries(this.ctx, call.urgency, () =>
      this.attempt('POST', path, call),
    );
  }

  private async attempt<Schema extends z.ZodType>(
    method: 'GET' | 'POST',
    path: string,
    call: Call<Schema>,
  ): Promise<z.output<Schema>> {
    const {name, limits} = this.settings;
    const {urgency, cost = 1, limit, accountId} = call;
    const sinceFailureMs = this.ctx.clock.now().getTime() - this.failedAt;
    if (
      urgency !== 'waiting' &&
      this.failuresInARow >= FAILURES_OF_AN_OUTAGE &&
      Math.abs(sinceFailureMs) < REST_MS
    ) {
      throw new CallDeferredError(`${name} is down`);
    }
    const charged = limit ? [limit, ...limits] : limits;
    await this.budget.take({limits: charged, cost, urgency, accountId});
    try {
      const reply = await this.exchange(method, path, call, charged);
      this.failuresInARow = 0;
      return reply;
    } catch (error) {
      this.failuresInARow = isTransient(error) ? this.failuresInARow + 1 : 0;
      this.failedAt = this.ctx.clock.now().getTime();
      throw error;
    }
  }

  private async exchange<Schema extends z.ZodType>(
    method: 'GET' | 'POST',
    path: string,
    {query, schema, isLongList}: Call<Schema>,
    limits: readonly Limit[],
  ): Promise<z.output<Schema>> {
    const {name, url, headers, query: always} = this.settings;
    const label = `${name} ${path.replace(/\/\d+/g, '/{id}')}`;
    const {status, text} = await send(this.ctx, label, url + path, {
      method,
      headers,
      maxBytes: isLongList ? MAX_LONG_LIST_BYTES : undefined,
      searchParams: Object.fromEntries(
        Object.entries({...query, ...always}).filter(
          ([, value]) => value !== undefined,
        ),
      ),
    });
    if (status === 429) {
      const daily = limits.find(each => each.windowMs === DAY_MS);
      const reached = (text.includes('daily') && daily) || limits[0];
      await (reached && this.backOff(reached));
    } else {
      limits.forEach(each => this.refusals.delete(each.name));
    }
    if (status >= 300) {
      throw new UpstreamError(`${label}: HTTP ${status}`, status);
    }
    const parsed = schema.safeParse(jsonIn(text, label));
    if (!parsed.success) {
      const field = parsed.error.issues[0]?.path.join('.') || 'shape';
      throw new UpstreamError(`${label}: the reply has a bad ${field}`);
    }
    return parsed.data;
  }

  private backOff(limit: Limit): Promise<void> {
    const before = this.refusals.get(limit.name) ?? 0;
    this.refusals.set(limit.name, before + 1);
    return this.budget.exhaust(
      limit,
      Math.min(FIRST_BACK_OFF_MS * 2 ** before, LONGEST_BACK_OFF_MS),
    );
  }
}

function jsonIn(text: string, label: string): unknown {
  try {
    return parseJson(text);
  } catch (error) {
    throw error instanceof TooManyValuesError
      ? new ReplyTooLargeError(label)
      : new UpstreamError(`${label}: the reply is not JSON`);
  }
}
