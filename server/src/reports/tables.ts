import type { Generated } from 'kysely';

interface WeeklyEmailsTable {
  userId: string;
  address: string;
  /** Kept as it is, since every email repeats it. All that it can do is unsubscribe. */
  unsubscribeToken: string;
}

/** The latest code that an account asked for. */
interface EmailCodesTable {
  userId: string;
  address: string;
  codeHash: string;
  tries: number;
  expiresAt: Date;
}

/** These outlast their account, or deleting it would lift the limit on an address. */
interface EmailCodeSendsTable {
  id: Generated<string>;
  userId: string | null;
  addressGroup: string;
  sentAt: Date;
}

/** A token goes when the session that gave it ends. */
interface PushTokensTable {
  token: string;
  userId: string;
  sessionId: string;
  /** Of the last push, until its receipt has been read. */
  ticketId: string | null;
  pushedAt: Date | null;
}

export type Channel = 'email' | 'push';

/** An account's latest weekly report on one channel. */
export interface Delivery {
  userId: string;
  channel: Channel;
  /** The local date on which it was queued, such as "2027-03-08". */
  monday: string;
  attempts: number;
  /** When to try next. Null once it is sent, or given up. */
  dueAt: Date | null;
}

export interface ReportTables {
  weeklyEmails: WeeklyEmailsTable;
  emailCodes: EmailCodesTable;
  emailCodeSends: EmailCodeSendsTable;
  pushTokens: PushTokensTable;
  reportDeliveries: Delivery;
}
