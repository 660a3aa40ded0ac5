import {
  bigint,
  timestamp,
  type PgBigInt53BuilderInitial,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

/** A moment by the server's `Clock`. Never default one to the database's `now()`. */
export function instant(columnName = ''): PgTimestampBuilderInitial<string> {
  return timestamp(columnName, {withTimezone: true, precision: 3});
}

/** Match and account IDs pass 32 bits, but stay safe as numbers. */
export function wideId(): PgBigInt53BuilderInitial<''> {
  return bigint({mode: 'number'});
}
