import {createHash} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {readMigrationFiles, type MigrationMeta} from 'drizzle-orm/migrator';
import {SetupError} from '../config';
import type {Db} from './types';

/** drizzle compares only the last migration's date, and would build on tables that it does not know. */
export async function checkMigrationHistory(
  db: Db,
  migrationsFolder: string,
): Promise<void> {
  const known = readMigrationFiles({migrationsFolder});
  for (const [index, hash] of (await appliedHashes(db)).entries()) {
    const migration = known[index];
    if (!migration || !hashesOf(migration).includes(hash)) {
      const number = String(index).padStart(4, '0');
      const cause = migration
        ? `its migration ${number} differs from this release's, so another build made it`
        : `it has a migration ${number}, so a newer release has upgraded it`;
      throw new SetupError(
        `The database has an unknown migration history: ${cause}. Nothing was changed. Run the version that last used it, restore a backup, or choose another database with --data or DATABASE_URL.`,
      );
    }
  }
}

async function appliedHashes(db: Db): Promise<string[]> {
  const table = await db.execute(
    sql`select where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (table.rows.length === 0) {
    return [];
  }
  const {rows} = await db.execute<{hash: string}>(
    sql`select hash from drizzle.__drizzle_migrations order by id`,
  );
  return rows.map(row => row.hash);
}

/** A checkout on Windows may have had other line ends. */
function hashesOf(migration: MigrationMeta): string[] {
  const text = migration.sql.join('--> statement-breakpoint');
  return ['\n', '\r\n'].map(lineEnd =>
    createHash('sha256').update(text.replace(/\r?\n/g, lineEnd)).digest('hex'),
  );
}
