import { SECOND } from '@predictions/core';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Tables } from './tables';

const MAX_CONNECTIONS = 10;
const MAX_WAIT_FOR_CONNECTION = 10 * SECOND;

/** The pool or a transaction on it. Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

export function openDatabase(url: string, log: Pick<Logger, 'warn'>): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: MAX_WAIT_FOR_CONNECTION,
    keepAlive: true,
  });

  // Unheard, a dropped connection ends the process. The pool reports only the idle ones.
  const reportLoss = (err: Error): void => log.warn({ err }, 'Lost a database connection');
  pool.on('error', reportLoss);
  pool.on('acquire', (client) => client.on('error', reportLoss));
  pool.on('release', (_error, client) => client.off('error', reportLoss));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
