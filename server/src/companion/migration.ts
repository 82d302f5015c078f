import { type Migration, sql } from 'kysely';

export const companionMigration: Migration = {
  async up(database) {
    await sql`
      create table companion_usage (
        user_id uuid not null references users on delete cascade,
        kind text not null check (kind in ('message', 'lesson', 'report')),
        day text not null,
        used integer not null check (used >= 0),
        primary key (user_id, kind)
      );

      create table reply_reports (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        text text not null,
        reported_at timestamptz not null
      );

      create index on reply_reports (user_id);
    `.execute(database);
  },
};
