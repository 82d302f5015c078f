import { type Migration, sql } from 'kysely';

export const referralsMigration: Migration = {
  async up(database) {
    await sql`
      create table invite_codes (
        user_id uuid primary key references users on delete cascade,
        code text not null unique
      );

      create table referrals (
        inviter_id uuid not null references users on delete cascade,
        id uuid not null default gen_random_uuid(),
        invitee_id uuid unique references users on delete set null,
        status text not null check (status in ('sent', 'joined', 'credited')),
        primary key (inviter_id, id),
        check (invitee_id <> inviter_id)
      );
    `.execute(database);
  },
};
