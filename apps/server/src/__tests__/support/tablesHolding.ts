import {sql} from 'drizzle-orm';
import type {Db} from '../../core/database';

/** The tables, of any schema, in which some column of some row holds one of the texts. */
export async function tablesHolding(db: Db, texts: string[]) {
  const {rows: tables} = await db.execute<{schema: string; name: string}>(sql`
    select n.nspname as schema, c.relname as name
    from pg_class c join pg_namespace n on n.oid = c.relnamespace
    where c.relkind in ('r', 'p', 'm') and not c.relispartition
      and n.nspname not in ('pg_catalog', 'information_schema')`);
  const holding: string[] = [];
  for (const {schema, name} of tables) {
    const {rows} = await db.execute(sql`
      select 1 from ${sql.identifier(schema)}.${sql.identifier(name)} as whole
      where whole::text like any(${sql.param(texts.map(text => `%${text}%`))}::text[])
      limit 1`);
    if (rows.length > 0) {
      holding.push(`${schema}.${name}`);
    }
  }
  return holding;
}

/** The tables with a foreign key to the users. */
export async function userTables(db: Db) {
  const {rows} = await db.execute<{name: string}>(sql`
    select distinct 'public.' || conrelid::regclass::text as name
    from pg_constraint where confrelid = 'users'::regclass`);
  return rows.map(row => row.name);
}
