import { type Migration, sql } from 'kysely';

export const syncMigration: Migration = {
  async up(database) {
    await sql`
      create table worries (
        user_id uuid not null references users on delete cascade,
        id text collate "C" not null,
        version integer not null,
        updated_at timestamptz not null,
        deleted boolean not null,
        category text check (category in ('health', 'work', 'relationships', 'finances', 'social')),
        probability smallint check (probability between 0 and 100),
        created_at timestamptz,
        deadline timestamptz,
        outcome text check (outcome in ('happened', 'partial', 'not')),
        resolved_at timestamptz,
        text_enc text,
        note_enc text,
        primary key (user_id, id),
        constraint outcome_has_a_time check ((outcome is null) = (resolved_at is null)),
        constraint whole_or_empty check (
          case when deleted
            then num_nonnulls(category, probability, created_at, deadline, text_enc, outcome, note_enc) = 0
            else num_nulls(category, probability, created_at, deadline, text_enc) = 0
          end
        )
      );
      create index on worries (user_id, version);

      create table sealed_records (
        user_id uuid not null references users on delete cascade,
        id text collate "C" not null,
        version integer not null,
        updated_at timestamptz not null,
        deleted boolean not null,
        kind text not null,
        body_enc text,
        primary key (user_id, id, kind),
        constraint whole_or_empty check (deleted = (body_enc is null))
      );
      create index on sealed_records (user_id, version);

      create function from_milliseconds(milliseconds bigint) returns timestamptz immutable
        return to_timestamp(milliseconds::float8 / 1000)::timestamptz(3);

      create function to_iso_time(moment timestamptz) returns text stable
        return to_char(moment at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

      -- Both tables, with each row as it travels to a phone.
      create view records as
        select user_id, id, version, deleted, 'worry'::text as kind,
          coalesce(octet_length(text_enc), 0) + coalesce(octet_length(note_enc), 0) as sealed_bytes,
          case when deleted
            then json_build_object('kind', 'worry', 'id', id,
              'updatedAt', to_iso_time(updated_at), 'deleted', true)
            else json_build_object('kind', 'worry', 'id', id,
              'updatedAt', to_iso_time(updated_at), 'deleted', false,
              'category', category, 'probability', probability,
              'createdAt', to_iso_time(created_at), 'deadline', to_iso_time(deadline),
              'outcome', outcome, 'resolvedAt', to_iso_time(resolved_at),
              'textEnc', text_enc, 'noteEnc', note_enc)
          end as wire_row
        from worries
        union all
        select user_id, id, version, deleted, kind,
          coalesce(octet_length(body_enc), 0),
          json_strip_nulls(json_build_object('kind', kind, 'id', id,
            'updatedAt', to_iso_time(updated_at), 'deleted', deleted, 'bodyEnc', body_enc))
        from sealed_records;
    `.execute(database);
  },
};
