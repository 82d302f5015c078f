import { randomBytes } from 'node:crypto';

import {
  adviceFor,
  createDatabaseIfMissing,
  developmentDatabaseUrl,
  dropDatabase,
  withDatabaseName,
} from '@predictions/dev-server/local-postgres';
import { databaseOn } from '@predictions/server/src/database/database';
import { migrate } from '@predictions/server/src/database/migrate';
import { openPool } from '@predictions/server/src/database/pool';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

/** A database with a random name and no tables, beside the development one. */
export async function createEmptyDatabase() {
  const name = `predictions_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(developmentDatabaseUrl(), name);

  try {
    await createDatabaseIfMissing(url);
  } catch (cause) {
    throw new Error(adviceFor(cause), { cause });
  }

  return { url, drop: () => dropDatabase(url) };
}

export async function createThrowawayDatabase() {
  const { url, drop } = await createEmptyDatabase();
  const database = databaseOn(openPool(url, console));

  try {
    await migrate(database).finally(() => database.destroy());
  } catch (error) {
    await drop();
    throw error;
  }

  return { url, drop };
}

/** Vitest's global set-up. Test files share this database, and keep apart by using fresh users. */
export async function setup(project: TestProject) {
  const { url, drop } = await createThrowawayDatabase();
  project.provide('databaseUrl', url);

  return drop;
}
