import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Db } from './kysely';
import { migrations } from './migrations';

const migrationOf = (statements: string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

/** Brings the database up to date under an advisory lock, and names the migrations that it ran. */
export async function migrate(db: Db): Promise<string[]> {
  const all = Object.entries(migrations).map(([name, each]) => [name, migrationOf(each)] as const);
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => Object.fromEntries(all) },
  });
  const { error, results = [] } = await migrator.migrateToLatest();
  // Kysely calls this corruption, which would alarm an operator who has only gone back a version.
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    const advice = 'Run that version, or restore a backup from before the upgrade.';
    throw new Error(`A newer version has migrated this database. ${advice}`, { cause: error });
  }
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
