import { SECOND } from '@predictions/core';
import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTIONS = 10;
const MAX_WAIT_FOR_CONNECTION = 10 * SECOND;

/** The pool, or one connection that is in a transaction. */
export type Connection = Pick<pg.Pool, 'query'>;

export function openPool(url: string, log: Pick<Logger, 'warn'>): pg.Pool {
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

  return pool;
}

export async function inTransaction<Result>(
  pool: pg.Pool,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();

  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');

    client.release();
    return result;
  } catch (error) {
    // Closes the connection, which rolls back whatever state it was left in.
    client.release(true);
    throw error;
  }
}
