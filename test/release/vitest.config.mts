import { defineConfig } from 'vitest/config';

// These checks build the app for both stores, which takes minutes, so `npm test` leaves them out.
export default defineConfig({
  test: { include: ['test/release/*.check.ts'], hookTimeout: 1_200_000, testTimeout: 60_000 },
});
