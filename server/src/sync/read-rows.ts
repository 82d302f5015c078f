import { MAX_SYNC_BODY_BYTES, type Row, type WorryRow } from '@predictions/core';

import type { User } from '../accounts/lock-user';
import type { Connection } from '../database/pool';
import { unauthorized } from '../http/refusal';

const MAX_VERSIONS_PER_PAGE = 1000;

export type Account = Pick<
  User,
  | 'id'
  | 'epoch'
  | 'keyId'
  | 'preferences'
  | 'timeZone'
  | 'hasSynced'
  | 'lastVersion'
  | 'recordCount'
  | 'sealedBytes'
>;

/** The versions above `after`, up to and including `upTo`. */
interface VersionRange {
  after: number;
  upTo: number;
}

/** The account and its rows with these ids, of any kind, as they stood at one moment. */
export async function readAccount(
  connection: Connection,
  userId: string,
  ids: string[],
): Promise<Account & { stored: Row[] }> {
  const { rows } = await connection.query<Account & { stored: Row[] }>({
    name: 'read-account',
    text: `
      select id, epoch, key_id "keyId", preferences, time_zone "timeZone", has_synced "hasSynced",
        last_version "lastVersion", record_count "recordCount", sealed_bytes "sealedBytes",
        (
          -- "offset 0" forces one index lookup for each id. Otherwise the plan is made for the
          -- average account, and reads every row of a large one.
          select coalesce(json_agg(wire_row), '[]') from unnest($2::text[]) as wanted, lateral (
            select wire_row from records where user_id = $1 and records.id = wanted offset 0
          ) as found
        ) as stored
      from users where id = $1`,
    values: [userId, ids],
  });

  if (!rows[0]) throw unauthorized();
  return rows[0];
}

/** The first page of the rows in this range, bounded both in versions and in bytes. */
export async function readPage(
  connection: Connection,
  userId: string,
  { after, upTo }: VersionRange,
): Promise<{ rows: Row[]; cursor: number }> {
  const end = Math.min(upTo, after + MAX_VERSIONS_PER_PAGE);
  const { rows } = await connection.query<{ row: Row; readUpTo: number }>({
    name: 'read-page',
    text: `
      with page as (
        select version, wire_row, sum(sealed_bytes) over in_order as bytes_so_far,
          coalesce(lead(version) over in_order - 1, $3) as read_up_to
        from records where user_id = $1 and version > $2 and version <= $3
        window in_order as (order by version)
      )
      select wire_row as row, read_up_to "readUpTo" from page
      where bytes_so_far <= ${MAX_SYNC_BODY_BYTES} order by version`,
    values: [userId, after, end],
  });

  return { rows: rows.map(({ row }) => row), cursor: rows.at(-1)?.readUpTo ?? end };
}

export async function countRows(
  connection: Connection,
  userId: string,
  { after, upTo }: VersionRange,
): Promise<number> {
  if (after === upTo) return 0;

  const { rows } = await connection.query<{ count: string }>(
    'select count(*) from records where user_id = $1 and version > $2 and version <= $3',
    [userId, after, upTo],
  );

  return Number(rows[0]?.count);
}

/** The worries that are not deleted, in the order of their ids. */
export async function listWorries(
  connection: Connection,
  userId: string,
  page: { after: string; limit: number },
): Promise<WorryRow[]> {
  const { rows } = await connection.query<{ row: WorryRow }>(
    `with page as (
      select id from worries where user_id = $1 and not deleted and id > $2 order by id limit $3
    )
    select (select wire_row from records where user_id = $1 and kind = 'worry' and id = page.id) as row
    from page order by id`,
    [userId, page.after, page.limit],
  );

  return rows.map(({ row }) => row);
}
