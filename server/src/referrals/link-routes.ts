import { INVITE_PATH, readInviteCode } from '@predictions/core';
import { z } from 'zod';

import type { App } from '../http/app';
import { sendPage } from '../http/send-page';
import type { Services } from '../services';
import { invitePage } from './invite-page';

export function inviteLinkRoutes(app: App, { publishedApp }: Services): void {
  const { apple, google } = publishedApp;

  // It never looks the code up, so it cannot tell anyone whether an account exists.
  app.get(`${INVITE_PATH}:code`, {
    schema: { hide: true, params: z.object({ code: z.string() }) },
    handler(request, reply) {
      const code = readInviteCode(request.params.code);

      return sendPage(reply.status(code === null ? 404 : 200), invitePage(publishedApp, code));
    },
  });

  app.get('/.well-known/apple-app-site-association', { schema: { hide: true } }, () => ({
    applinks: {
      details: [
        { appIDs: [`${apple.teamId}.${apple.bundleId}`], components: [{ '/': `${INVITE_PATH}*` }] },
      ],
    },
  }));

  app.get('/.well-known/assetlinks.json', { schema: { hide: true } }, () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: google.packageName,
        sha256_cert_fingerprints: google.fingerprints,
      },
    },
  ]);
}
