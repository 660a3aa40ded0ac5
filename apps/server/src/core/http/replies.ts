import type {FastifyReply, FastifySerializerCompiler} from 'fastify';
import {z} from 'zod';

/** Checks each reply against its schema, which also drops any field that the contract lacks. */
export const serializeReply: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  // Compiled on first use, so that start-up does not pay for every route.
  let compiled: z.ZodType | undefined;
  return reply => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
};

/** Sends a reply that the database holds as JSON. Decoding and checking it again would be most of a read's cost. */
export function sendJson(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}
