import type { PublishedApp } from '@predictions/server/src/referrals/published-app';

export const EXAMPLE_APP: PublishedApp = {
  apple: { teamId: 'EXAMPLE123', bundleId: 'com.example.predictions', appId: 1234567890 },
  google: { packageName: 'com.example.predictions', fingerprints: [`${'AB:'.repeat(31)}AB`] },
};
