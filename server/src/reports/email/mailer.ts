export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** A POST to it unsubscribes. Mail apps offer that as a button of their own. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Rejects when the same mail may get through later. */
  send(mail: Mail): Promise<'sent' | 'addressRefused'>;
}
