import { type Migration, sql } from 'kysely';

export const accountsMigration: Migration = {
  async up(database) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        provider text not null check (provider in ('apple', 'google')),
        auth_sub text not null,
        created_at timestamptz not null,
        apple_refresh_token text,
        preferences jsonb not null default '{}',
        time_zone text not null default 'utc',
        key_id text,
        epoch uuid not null default gen_random_uuid(),
        last_version integer not null default 0,
        record_count integer not null default 0,
        sealed_bytes integer not null default 0,
        has_synced boolean not null default false,
        unique (provider, auth_sub)
      );

      create table sessions (
        user_id uuid not null references users on delete cascade,
        id uuid not null default gen_random_uuid(),
        token_hashes text[] not null,
        refresh_hash text not null,
        successor_hashes text[] not null default '{}',
        expires_at timestamptz not null,
        primary key (user_id, id)
      );

      create table deleted_accounts (
        id uuid primary key
      );

      create table apple_revocations (
        id uuid primary key default gen_random_uuid(),
        token text not null,
        give_up_at timestamptz not null
      );
    `.execute(database);
  },
};
