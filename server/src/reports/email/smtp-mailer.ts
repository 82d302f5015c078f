import { SECOND } from '@predictions/core';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { MailEnvironment } from '../environment';
import type { Mailer } from './mailer';

// Nodemailer would wait minutes, and a phone is waiting for its code.
const TIMEOUT = 10 * SECOND;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

const refusedAddressSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int().min(500),
  // Status 5.7 is about our right to send, such as "Relay access denied", and not about the address.
  response: z.string().refine((reply) => !/^\d{3}[ -]5\.7\./.test(reply)),
});

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: MailEnvironment): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !THIS_MACHINE.includes(new URL(SMTP_URL).hostname),
    dnsTimeout: TIMEOUT,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    // Longer, since giving up on a server that is about to accept a mail sends it twice.
    socketTimeout: 6 * TIMEOUT,
  });

  return {
    async send({ unsubscribeUrl, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from: { name: 'Predictions', address: MAIL_FROM },
          headers: unsubscribeUrl ? oneClickHeaders(unsubscribeUrl) : {},
        });
        return 'sent';
      } catch (error) {
        if (refusedAddressSchema.safeParse(error).success) return 'addressRefused';
        throw error;
      }
    },
  };
}

/** RFC 8058. */
function oneClickHeaders(url: string): Record<string, string> {
  return { 'List-Unsubscribe': `<${url}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' };
}
