import { z } from 'zod';

import { addScope, type App } from '../../http/app';
import { sendPage } from '../../http/send-page';
import type { Services } from '../../services';
import { mailBody, paragraph, type Part } from './mail-body';
import { unsubscribe } from './subscription';

export const UNSUBSCRIBE_PATH = '/unsubscribe/';

const BUTTON: Part = {
  text: 'Unsubscribe',
  html: '<form method="post"><button style="width:100%;margin-top:20px;padding:14px;border:0;border-radius:28px;background:#2f6b4f;color:#fff;font:inherit;font-weight:600">Unsubscribe</button></form>',
};
const QUESTION = mailBody('Stop the weekly email?', [
  paragraph('Your weekly report will still be in the app.'),
  BUTTON,
]);
const DONE = mailBody("You're unsubscribed", [
  paragraph("We've forgotten your address. You can turn the email on again in Settings."),
]);
const OUT_OF_DATE = mailBody('This link is no longer in use', [
  paragraph(
    'You may have unsubscribed already. If the email still comes, use the link in the latest one, or turn it off in Settings.',
  ),
]);

export function unsubscribeRoutes(app: App, services: Services): Promise<void> {
  const path = `${UNSUBSCRIBE_PATH}:token`;
  const schema = { hide: true, params: z.object({ token: z.string().regex(/^[\w-]+$/) }) };

  return addScope(app, (scope) => {
    // Mail apps post in either form encoding, and the body says nothing that the link does not.
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

    // Spam filters follow links, so opening this one only asks.
    scope.get(path, { schema }, (_request, reply) => sendPage(reply, QUESTION.html));

    scope.post(path, { schema }, async (request, reply) => {
      const wasOn = await unsubscribe(services, { unsubscribeToken: request.params.token });
      return sendPage(reply, wasOn ? DONE.html : OUT_OF_DATE.html);
    });
  });
}
