import type {Plan} from '@gma/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The signed-in user behind a request. */
export interface Caller {
  id: string;
  sessionId: string;
  accountId: number;
  plan: Plan;
  bracket: number | null;
  timeZone: string;
}

/** A route's `config` when it needs no session. */
export const PUBLIC = {isPublic: true};

declare module 'fastify' {
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** Not set on a public route. */
    caller: Caller;
  }
}
