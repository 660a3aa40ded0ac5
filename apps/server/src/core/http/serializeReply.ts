import type {FastifySerializerCompiler} from 'fastify';
import {z} from 'zod';

/** Checks each reply against its schema, which also drops any field that the contract lacks. */
export const serializeReply: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  // Compiled on first use, so that start-up does not pay for every route.
  let compiled: z.ZodType | undefined;
  return reply => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
};
