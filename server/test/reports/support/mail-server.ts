import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { createSmtpMailer } from '../../../src/reports/email/smtp-mailer';

/** A real SMTP server on loopback, until the running test ends, with the real mailer aimed at it. */
export async function startMailServer() {
  const inbox: (ParsedMail & { recipient?: string })[] = [];
  /** `replies` gives an address an SMTP error code in place of acceptance. */
  const faults = { isDown: false, refusesToRelay: false, replies: new Map<string, number>() };
  const recipientsTried: string[] = [];

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(faults.isDown ? smtpError(421, 'Closed') : undefined),
    onRcptTo({ address }, _session, done) {
      if (faults.refusesToRelay) return done(smtpError(554, '5.7.1 Relay access denied'));

      const code = faults.replies.get(address);
      recipientsTried.push(address);
      done(code ? smtpError(code, `Not for ${address}`) : undefined);
    },
    async onData(stream, { envelope }, done) {
      inbox.push({ ...(await simpleParser(stream)), recipient: envelope.rcptTo[0]?.address });
      done();
    },
  });
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));

  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    MAIL_FROM: 'reports@example.com',
  });

  return {
    mailer,
    inbox,
    faults,
    recipientsTried,
    fillMailboxes(...readers: { address: string }[]) {
      for (const { address } of readers) faults.replies.set(address, 452);
    },
    lastCode: () => inbox.at(-1)?.text?.match(/\d{6}/)?.[0] ?? 'none',
  };
}

function smtpError(responseCode: number, message: string) {
  return Object.assign(new Error(message), { responseCode });
}
