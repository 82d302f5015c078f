import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import { addScope, type App } from '../../http/app';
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

export function unsubscribeRoutes(app: App, { database }: Services): Promise<void> {
  const path = `${UNSUBSCRIBE_PATH}:token`;
  const schema = { hide: true, params: z.object({ token: z.string().regex(/^[\w-]+$/) }) };

  return addScope(app, (scope) => {
    // Mail apps post in either form encoding, and the body says nothing that the link does not.
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

    // Spam filters follow links, so opening this one only asks.
    scope.get(path, { schema }, (_request, reply) => sendPage(reply, QUESTION));

    scope.post(path, { schema }, async (request, reply) => {
      await unsubscribe(database, { unsubscribeToken: request.params.token });
      return sendPage(reply, DONE);
    });
  });
}

function sendPage(reply: FastifyReply, { html }: Part): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
    .send(html);
}
