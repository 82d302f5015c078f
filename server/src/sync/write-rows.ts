import type { Row } from '@predictions/core';

import type { Connection } from '../database/pool';
import type { Account } from './read-rows';
import type { Usage } from './usage';

// Everything else hangs on `account`, which locks the user's row until the commit. So writes
// commit in the order of their numbers, and a cursor can never step over one.
const WRITE_ROWS = `
  with account as (
    update users set last_version = $3, record_count = $4, sealed_bytes = $5
    where id = $1 and last_version = $2
    returning id
  ),
  change as (
    select account.id as user_id, incoming.* from account, json_to_recordset($6) as incoming (
      kind text, id text, version integer, "updatedAt" bigint, deleted boolean,
      category text, probability smallint, "createdAt" bigint, deadline bigint,
      outcome text, "resolvedAt" bigint, "textEnc" text, "noteEnc" text, "bodyEnc" text
    )
  ),
  saved_worry as (
    insert into worries (user_id, id, version, updated_at, deleted,
      category, probability, created_at, deadline, text_enc,
      outcome, resolved_at, note_enc)
    select user_id, id, version, from_milliseconds("updatedAt"), deleted,
      category, probability, from_milliseconds("createdAt"), from_milliseconds(deadline), "textEnc",
      outcome, from_milliseconds("resolvedAt"), "noteEnc"
    from change where kind = 'worry' and not deleted
    -- This names no part of the prediction, so nothing can rewrite one.
    on conflict (user_id, id) do update set
      version = excluded.version, updated_at = excluded.updated_at,
      outcome = excluded.outcome, resolved_at = excluded.resolved_at, note_enc = excluded.note_enc
  ),
  deleted_worry as (
    insert into worries (user_id, id, version, updated_at, deleted)
    select user_id, id, version, from_milliseconds("updatedAt"), deleted
    from change where kind = 'worry' and deleted
    on conflict (user_id, id) do update set
      version = excluded.version, updated_at = excluded.updated_at, deleted = true,
      category = null, probability = null, created_at = null, deadline = null, text_enc = null,
      outcome = null, resolved_at = null, note_enc = null
  ),
  sealed_record as (
    insert into sealed_records (user_id, id, version, updated_at, deleted, kind, body_enc)
    select user_id, id, version, from_milliseconds("updatedAt"), deleted, kind, "bodyEnc"
    from change where kind <> 'worry'
    on conflict (user_id, id, kind) do update set
      version = excluded.version, updated_at = excluded.updated_at,
      deleted = excluded.deleted, body_enc = excluded.body_enc
  )
  select from account`;

/**
 * Stores rows that won their merge, numbered on from the account's last version. Stores nothing,
 * and returns false, if the account has been written to since it was read.
 */
export async function writeRows(
  connection: Connection,
  { id, lastVersion }: Account,
  { rows, usage }: { rows: Row[]; usage: Usage },
): Promise<boolean> {
  if (rows.length === 0) return true;

  const numbered = rows.map((row, index) => ({
    version: lastVersion + index + 1,
    ...row,
    ...timesOf(row),
  }));
  const { rowCount } = await connection.query({
    name: 'write-rows',
    text: WRITE_ROWS,
    values: [
      id,
      lastVersion,
      lastVersion + rows.length,
      usage.recordCount,
      usage.sealedBytes,
      JSON.stringify(numbered),
    ],
  });

  return rowCount === 1;
}

/** As numbers, because PostgreSQL refuses some offsets that ISO 8601 allows. */
function timesOf(row: Row): Record<string, number | null> {
  const updatedAt = Date.parse(row.updatedAt);
  if (row.deleted || row.kind !== 'worry') return { updatedAt };

  return {
    updatedAt,
    createdAt: Date.parse(row.createdAt),
    deadline: Date.parse(row.deadline),
    resolvedAt: row.resolvedAt === null ? null : Date.parse(row.resolvedAt),
  };
}
