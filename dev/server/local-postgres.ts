import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

const LINUX_SOCKET_FOLDER = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL, or else this machine's PostgreSQL, reached as `psql` would reach it. */
export function developmentDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const url = `postgresql://${encodeURIComponent(userInfo().username)}@localhost/predictions_dev`;
  // Linux packages ask for a password over TCP, but not on their socket. On macOS neither does.
  const hasSocket = existsSync(`${LINUX_SOCKET_FOLDER}/.s.PGSQL.5432`);

  return hasSocket ? `${url}?host=${LINUX_SOCKET_FOLDER}` : url;
}

/** The address of another database on the same server. */
export function withDatabaseName(url: string, name: string): string {
  const other = new URL(url);
  other.pathname = `/${name}`;

  return other.href;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await run(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;

    await run(withDatabaseName(url, 'postgres'), `create database ${quotedName(url)}`);
  }
}

export async function dropDatabase(url: string): Promise<void> {
  await run(withDatabaseName(url, 'postgres'), `drop database ${quotedName(url)} with (force)`);
}

/** One line that says what to start or set. */
export function adviceFor(error: unknown): string {
  const orSet = 'or set DATABASE_URL, as in postgresql://user:password@localhost/predictions_dev';

  if (error instanceof pg.DatabaseError) {
    const addRole = `sudo -u postgres createuser --createdb ${userInfo().username}`;
    return `PostgreSQL refused (${error.message}): add your role with "${addRole}", ${orSet}`;
  }

  const start = '"brew services start postgresql" or "sudo service postgresql start"';
  return `Could not connect to PostgreSQL: start it with ${start}, ${orSet}`;
}

function quotedName(url: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });

  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
