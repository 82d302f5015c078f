import { sql } from 'kysely';

import type { Database } from '../../src/database/database';

/** Searches every table in the database's own catalogue, so that a new one cannot be forgotten. */
export async function tablesHolding(database: Database, text: string) {
  const { rows: tables } = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name
  `.execute(database);

  const holding = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select from ${sql.raw(name)} as whole_row where strpos(whole_row::text, ${text}) > 0 limit 1
    `.execute(database);

    if (rows.length > 0) holding.push(name);
  }

  return holding;
}
