import { EMAIL_CODE_MINUTES } from '@predictions/core';

import { figure, footnote, mailBody, paragraph } from './mail-body';
import type { Mail } from './mailer';

export function codeMail(to: string, code: string): Mail {
  const body = mailBody('Your code', [
    paragraph(
      `Type it in Predictions to turn on your weekly email. It works for ${EMAIL_CODE_MINUTES} minutes.`,
    ),
    figure(code),
    footnote("If you didn't ask for this, there's nothing to do. No reports will be sent."),
  ]);

  return { to, subject: 'Your Predictions code', ...body };
}
