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

      create view records as
        select user_id, id, version, updated_at, deleted, 'worry'::text as kind,
          category, probability, created_at, deadline, outcome, resolved_at, text_enc, note_enc,
          null::text as body_enc,
          coalesce(octet_length(text_enc), 0) + coalesce(octet_length(note_enc), 0) as sealed_bytes
        from worries
        union all
        select user_id, id, version, updated_at, deleted, kind,
          null, null, null, null, null, null, null, null,
          body_enc,
          coalesce(octet_length(body_enc), 0)
        from sealed_records;
    `.execute(database);
  },
};
