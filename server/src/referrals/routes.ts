import { invitationsSchema, sentInvitationsSchema } from '@predictions/core';
import { z } from 'zod';

import { sessionOf } from '../accounts/require-session';
import type { App } from '../http/app';
import type { Services } from '../services';
import { invitationsOf, recordSent } from './inviter';

export function referralRoutes(app: App, { database }: Services): void {
  app.get('/invitations', {
    schema: {
      summary: "The account's invite code and counts",
      response: { 200: invitationsSchema },
    },
    handler: (request) => invitationsOf(database, sessionOf(request).userId),
  });

  app.post('/invitations/sent', {
    schema: {
      summary: 'Count the times that the invitation was shared',
      body: sentInvitationsSchema,
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      await recordSent(database, sessionOf(request).userId, request.body.ids);
      return reply.status(204).send();
    },
  });
}
