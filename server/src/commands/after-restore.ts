import { z } from 'zod';

import { readDeletionList } from '../accounts/deletion-list';
import { afterRestore } from '../database/after-restore';
import { databaseOn } from '../database/database';
import { migrate } from '../database/migrate';
import { openPool } from '../database/pool';
import { readEnvironmentOrExit } from '../environment/read-environment';
import { databaseUrlVariable } from '../environment/variables';
import { createLog } from '../monitoring/log';

const environment = readEnvironmentOrExit(z.object({ DATABASE_URL: databaseUrlVariable }));

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error("Name every server's DELETIONS_FILE, as in: after-restore FILE [FILE...]");
  process.exit(1);
}

const lists = await Promise.all(paths.map(readDeletionList));
const deletions = lists.flat();

const database = databaseOn(openPool(environment.DATABASE_URL, createLog()));
try {
  await migrate(database);
  await afterRestore(database, deletions);
} finally {
  await database.destroy();
}

console.log(`Every account has a new epoch. Deletions listed: ${deletions.length}.`);
