import type { Row } from '@predictions/core';
import type { Insertable } from 'kysely';

import type { User } from '../accounts/lock-user';
import type { Database } from '../database/database';
import type { SyncColumns, SyncTables } from './tables';

type WorryValues = Insertable<SyncTables['worries']>;
type SealedValues = Insertable<SyncTables['sealedRecords']>;

/** Stores rows that won their merge, numbered on from the user's last version. */
export async function writeRows(transaction: Database, user: User, rows: Row[]): Promise<void> {
  const worries: WorryValues[] = [];
  const deletedWorries: SyncColumns[] = [];
  const sealed: SealedValues[] = [];

  for (const [index, row] of rows.entries()) {
    const columns: SyncColumns = {
      userId: user.id,
      id: row.id,
      version: user.lastVersion + index + 1,
      updatedAt: new Date(row.updatedAt),
      deleted: row.deleted,
    };

    if (row.kind !== 'worry') {
      sealed.push({ ...columns, kind: row.kind, bodyEnc: row.deleted ? null : row.bodyEnc });
    } else if (row.deleted) {
      deletedWorries.push(columns);
    } else {
      worries.push({
        ...columns,
        category: row.category,
        probability: row.probability,
        createdAt: new Date(row.createdAt),
        deadline: new Date(row.deadline),
        outcome: row.outcome,
        resolvedAt: row.resolvedAt === null ? null : new Date(row.resolvedAt),
        textEnc: row.textEnc,
        noteEnc: row.noteEnc,
      });
    }
  }

  if (worries.length > 0) await saveWorries(transaction, worries);
  if (deletedWorries.length > 0) await emptyWorries(transaction, deletedWorries);
  if (sealed.length > 0) await saveSealed(transaction, sealed);
}

/** The update names no part of the prediction, so nothing can rewrite one. */
async function saveWorries(transaction: Database, values: WorryValues[]): Promise<void> {
  await transaction
    .insertInto('worries')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
        version: ref('excluded.version'),
        updatedAt: ref('excluded.updatedAt'),
        outcome: ref('excluded.outcome'),
        resolvedAt: ref('excluded.resolvedAt'),
        noteEnc: ref('excluded.noteEnc'),
      })),
    )
    .execute();
}

async function emptyWorries(transaction: Database, values: SyncColumns[]): Promise<void> {
  await transaction
    .insertInto('worries')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
        version: ref('excluded.version'),
        updatedAt: ref('excluded.updatedAt'),
        deleted: true,
        category: null,
        probability: null,
        createdAt: null,
        deadline: null,
        outcome: null,
        resolvedAt: null,
        textEnc: null,
        noteEnc: null,
      })),
    )
    .execute();
}

async function saveSealed(transaction: Database, values: SealedValues[]): Promise<void> {
  await transaction
    .insertInto('sealedRecords')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id', 'kind']).doUpdateSet(({ ref }) => ({
        version: ref('excluded.version'),
        updatedAt: ref('excluded.updatedAt'),
        deleted: ref('excluded.deleted'),
        bodyEnc: ref('excluded.bodyEnc'),
      })),
    )
    .execute();
}
