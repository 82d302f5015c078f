import type { Environment } from '../environment/environment';

/** What the two platforms know the phone app by. */
export interface PublishedApp {
  apple: { teamId: string; bundleId: string; appId: number };
  google: { packageName: string; fingerprints: string[] };
}

export function publishedAppFrom(environment: Environment): PublishedApp {
  return {
    apple: {
      teamId: environment.APPLE_TEAM_ID,
      bundleId: environment.APPLE_BUNDLE_ID,
      appId: environment.APP_STORE_APP_ID,
    },
    google: {
      packageName: environment.GOOGLE_PLAY_PACKAGE,
      fingerprints: environment.GOOGLE_PLAY_FINGERPRINTS,
    },
  };
}
