import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { productionEnvironment } from './production-environment';

const SERVER_FOLDER = new URL('../..', import.meta.url);

/** Runs a script of the server's with only these variables. Rejects if it exits with a failure. */
export function runScript(args: string[], env: NodeJS.ProcessEnv) {
  return promisify(execFile)(process.execPath, args, { cwd: SERVER_FOLDER, env });
}

export async function buildForProduction() {
  await runScript(['build.mjs'], process.env);
}

/** The built server with its real services, in a process of its own on loopback. */
export async function startProductionProcess(databaseUrl: string) {
  const scratchFolder = await mkdtemp(join(tmpdir(), 'predictions-'));
  const environment = productionEnvironment(databaseUrl, scratchFolder);
  const child = spawn(process.execPath, ['--enable-source-maps', 'dist/main.js'], {
    cwd: SERVER_FOLDER,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const address = await addressIn(child.stdout);
  // An unread pipe fills up and stalls the server.
  child.stdout.resume();

  return {
    address,
    environment,
    pid: child.pid,
    /** Asks it to shut down, and returns its exit code. */
    async stop() {
      child.kill('SIGTERM');
      await exited;
      await rm(scratchFolder, { recursive: true, force: true });

      return child.exitCode;
    },
  };
}

async function addressIn(log: Readable) {
  for await (const line of createInterface(log)) {
    const address = /listening at (http:[^"\s]+)/.exec(line)?.[1];
    if (address) return address;
  }

  throw new Error('The server exited before it listened.');
}
