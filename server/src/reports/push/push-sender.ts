import type { Destination } from '@predictions/core';

export interface Push {
  message: string;
  destination: Destination;
}

/** "deadToken" means that the app was removed from that phone, or gave the token up. */
export type PushFailure = 'deadToken' | 'failed';

export type Ticket = { token: string } & (
  { status: 'queued'; id: string } | { status: PushFailure }
);

export interface Receipt {
  ticketId: string;
  status: 'delivered' | PushFailure;
}

/** Both calls reject when the push service cannot be reached. */
export interface PushSender {
  /** To one account's phones, with a ticket for each. */
  send(tokens: string[], push: Push): Promise<Ticket[]>;
  /** What became of queued pushes. One that is still on its way has no receipt. */
  receipts(ticketIds: string[]): Promise<Receipt[]>;
}
