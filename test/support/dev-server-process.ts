import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createThrowawayDatabase } from './throwaway-database';

/** The dev server in a process of its own, on a free port and a throwaway database. */
export async function startDevServerProcess() {
  const database = await createThrowawayDatabase();
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    // Nothing else is passed on, so that tests never reach a developer's own mail or model server.
    env: { PATH: process.env.PATH, PORT: '0', DATABASE_URL: database.url },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  async function stop() {
    server.kill();
    await exited;
    await database.drop();
  }

  const [firstLine] = await Promise.race([once(server.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(firstLine))?.[0];
  if (url === undefined) {
    await stop();
    throw new Error('The dev server did not start.');
  }

  return { url, databaseUrl: database.url, stop };
}
