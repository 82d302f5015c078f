import type { Mail, Mailer } from '@predictions/server/src/reports/email/mailer';

export interface RecordingMailer extends Mailer {
  sent: Mail[];
}

/** Keeps every mail, and hands it on when there is a next mailer. */
export function createRecordingMailer(next?: Mailer): RecordingMailer {
  const sent: Mail[] = [];

  return {
    sent,
    send(mail) {
      sent.push(mail);
      return next?.send(mail) ?? Promise.resolve('sent');
    },
  };
}

export const consoleMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
    return Promise.resolve('sent');
  },
};
