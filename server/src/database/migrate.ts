import { type Migration, Migrator } from 'kysely';

import { accountsMigration } from '../accounts/migration';
import { billingMigration } from '../billing/migration';
import { companionMigration } from '../companion/migration';
import { referralsMigration } from '../referrals/migration';
import { reportsMigration } from '../reports/migration';
import { syncMigration } from '../sync/migration';
import type { Database } from './database';

/** They run in the order of their names. Once one is released, change it by adding another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-sync': syncMigration,
  '003-billing': billingMigration,
  '004-referrals': referralsMigration,
  '005-companion': companionMigration,
  '006-reports': reportsMigration,
};

/** Several processes can call this at once: the migrator holds an advisory lock. */
export async function migrate(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();

  if (error) throw new Error('The database could not be migrated.', { cause: error });
}
