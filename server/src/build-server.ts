import { requireSession } from './accounts/require-session';
import { accountRoutes, signInRoutes } from './accounts/routes';
import { billingRoutes, storeNotificationRoutes } from './billing/routes';
import { companionRoutes } from './companion/routes';
import { addScope, type App } from './http/app';
import { createApp } from './http/create-app';
import { healthRoutes } from './http/health-routes';
import { inviteLinkRoutes } from './referrals/link-routes';
import { referralRoutes } from './referrals/routes';
import { unsubscribeRoutes } from './reports/email/unsubscribe-routes';
import { reportRoutes } from './reports/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';
import { worryRoutes } from './sync/worry-routes';

/** The whole API, not yet listening. Whoever made the services closes them. */
export async function buildServer(services: Services): Promise<App> {
  const app = await createApp(services);
  await addAreas(app, services);

  return app;
}

export async function addAreas(app: App, services: Services): Promise<void> {
  healthRoutes(app, services);
  signInRoutes(app, services);
  inviteLinkRoutes(app, services);
  storeNotificationRoutes(app, services);
  await unsubscribeRoutes(app, services);

  await addScope(app, (signedIn) => {
    requireSession(signedIn, services);

    accountRoutes(signedIn, services);
    billingRoutes(signedIn, services);
    companionRoutes(signedIn, services);
    referralRoutes(signedIn, services);
    reportRoutes(signedIn, services);
    syncRoutes(signedIn, services);
    worryRoutes(signedIn, services);
  });
}
