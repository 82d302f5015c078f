import { MAX_SYNC_BODY_BYTES, type Row, type WorryRow } from '@predictions/core';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { StoredRecord, StoredWorry } from './tables';

const MAX_ROWS_PER_PULL = 500;

export interface Pull {
  rows: Row[];
  cursor: number;
  remaining: number;
}

/** The account's rows, of any kind, that have one of these ids. */
export async function findRows(database: Database, userId: string, ids: string[]): Promise<Row[]> {
  if (ids.length === 0) return [];

  const { rows: records } = await sql<StoredRecord>`
    select * from records where user_id = ${userId} and id = any(${ids})
  `.execute(database);

  return records.map(toRow);
}

/** The next page of rows written past `cursor`, bounded both in rows and in bytes. */
export async function pullRows(
  database: Database,
  userId: string,
  cursor: number,
): Promise<Omit<Pull, 'remaining'>> {
  const { rows: records } = await sql<StoredRecord>`
    with page as (
      select * from records
      where user_id = ${userId} and version > ${cursor}
      order by version limit ${MAX_ROWS_PER_PULL}
    ), weighed as (
      select *, sum(sealed_bytes) over (order by version) as bytes_so_far from page
    )
    select * from weighed where bytes_so_far <= ${MAX_SYNC_BODY_BYTES} order by version
  `.execute(database);

  return { rows: records.map(toRow), cursor: records.at(-1)?.version ?? cursor };
}

/** The worries that are not deleted, in the order of their ids. */
export async function listWorries(
  database: Database,
  userId: string,
  page: { after: string; limit: number },
): Promise<WorryRow[]> {
  const { rows: records } = await sql<StoredWorry>`
    select * from worries
    where user_id = ${userId} and not deleted and id > ${page.after}
    order by id limit ${page.limit}
  `.execute(database);

  return records.map(toWorryRow);
}

export async function countRowsPast(
  database: Database,
  userId: string,
  cursor: number,
): Promise<number> {
  const { count } = await database
    .selectFrom('records')
    .select(({ fn }) => fn.countAll<string>().as('count'))
    .where('userId', '=', userId)
    .where('version', '>', cursor)
    .executeTakeFirstOrThrow();

  return Number(count);
}

function toRow(record: StoredRecord): Row {
  if (!record.deleted && record.kind === 'worry') return toWorryRow(record);

  const { id } = record;
  const updatedAt = record.updatedAt.toISOString();

  if (record.deleted) return { kind: record.kind, id, updatedAt, deleted: true };
  return { kind: record.kind, id, updatedAt, deleted: false, bodyEnc: record.bodyEnc };
}

function toWorryRow(record: StoredWorry): WorryRow {
  return {
    kind: 'worry',
    id: record.id,
    updatedAt: record.updatedAt.toISOString(),
    deleted: false,
    category: record.category,
    probability: record.probability,
    createdAt: record.createdAt.toISOString(),
    deadline: record.deadline.toISOString(),
    outcome: record.outcome,
    resolvedAt: record.resolvedAt?.toISOString() ?? null,
    textEnc: record.textEnc,
    noteEnc: record.noteEnc,
  };
}
