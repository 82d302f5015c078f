import { type Migration, sql } from 'kysely';

export const billingMigration: Migration = {
  async up(database) {
    await sql`
      create table entitlements (
        store text not null check (store in ('apple', 'google')),
        purchase_id text not null,
        user_id uuid not null references users on delete cascade,
        product_id text not null,
        status text not null check (status in ('trial', 'active', 'expired')),
        renewal text not null check (
          renewal in ('automatic', 'cancelled', 'payment_failed', 'paused', 'refunded')
        ),
        expires_at timestamptz not null,
        checked_at timestamptz not null,
        primary key (store, purchase_id)
      );

      create index on entitlements (user_id);
    `.execute(database);
  },
};
