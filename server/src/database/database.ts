import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';

import type { Tables } from './tables';

/** The pool or a transaction on it. Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

export function databaseOn(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
