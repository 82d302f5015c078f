import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { createThrowawayDatabase } from '../../../test/support/throwaway-database';

/** A folder that is removed when the running test ends. */
export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'predictions-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  return folder;
}

/** For a test that would disturb the shared database. Returns its address. */
export async function scratchDatabase(create = createThrowawayDatabase) {
  const { url, drop } = await create();
  onTestFinished(drop);

  return url;
}
