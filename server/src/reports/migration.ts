import { type Migration, sql } from 'kysely';

export const reportsMigration: Migration = {
  async up(database) {
    await sql`
      create table weekly_emails (
        user_id uuid primary key references users on delete cascade,
        address text not null,
        unsubscribe_token text not null unique
      );

      create table email_codes (
        user_id uuid primary key references users on delete cascade,
        address text not null,
        code_hash text not null,
        tries integer not null,
        expires_at timestamptz not null
      );

      create table email_code_sends (
        id uuid primary key default gen_random_uuid(),
        user_id uuid references users on delete set null,
        address_group text not null,
        sent_at timestamptz not null
      );
      create index on email_code_sends (user_id);
      create index on email_code_sends (address_group);

      create table push_tokens (
        token text primary key,
        user_id uuid not null,
        session_id uuid not null,
        ticket_id text,
        pushed_at timestamptz,
        foreign key (user_id, session_id) references sessions on delete cascade
      );
      create index on push_tokens (user_id, session_id);
      create index on push_tokens (ticket_id) where ticket_id is not null;

      create table report_deliveries (
        user_id uuid not null references users on delete cascade,
        channel text not null check (channel in ('email', 'push')),
        monday text not null,
        attempts integer not null,
        due_at timestamptz,
        primary key (user_id, channel)
      );
      create index on report_deliveries (channel, due_at) where due_at is not null;
    `.execute(database);
  },
};
