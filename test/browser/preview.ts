import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { vi } from 'vitest';

import { createEmptyDatabase } from '../support/throwaway-database';

/** Runs what `npm run dev` runs, on free ports and a throwaway database. */
export async function startPreview() {
  const database = await createEmptyDatabase();
  const port = await freePort();
  const url = `http://localhost:${port}`;

  const dev = spawn(process.execPath, ['--import', 'tsx', 'dev/start.mts'], {
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      DATABASE_URL: database.url,
      PORT: '0',
      RCT_METRO_PORT: String(port),
      EXPO_OFFLINE: '1',
      CI: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(dev, 'exit');

  return {
    url,
    ready: () => vi.waitFor(() => fetch(`${url}/status`), { timeout: 120_000, interval: 500 }),
    async stop() {
      dev.kill();
      await exited;
      await database.drop();
    },
  };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');

  return port;
}
